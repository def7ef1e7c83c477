import { type Cell, readCells, readText } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import { drawCell, fitCellStyle, measureCellHeight } from '@/engine/layouts/draw-cell';
import {
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
} from '@/engine/layouts/layout';
import { countSkippedCells, getTotalColor } from '@/engine/layouts/totals';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import {
  alignFrame,
  clampNumber,
  insetFrame,
  isWide,
  splitBottom,
  splitGrid,
  splitLeft,
  splitTop,
} from '@/engine/scene/frames';
import { fillLabel } from '@/engine/scene/labels';
import { formatTotal } from '@/engine/scene/number-format';
import type { Frame, SceneNode, Size } from '@/engine/scene/scene';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawText,
  fitTextStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';
import { CARD_GRIDS, DEFAULT_CARD_ARRANGEMENT } from '@/engine/slots';

const TEXT_SCALE = 1.35;
const FIGURE_SCALE = 1.9;
const GRAPHIC_SCALE = 1.1;
/** Values grow with their cell, from this size up to `MAX_GROWTH` times. */
const BASE_CELL_SIZE = { width: 115, height: 46 };
const MAX_GROWTH = 1.9;
const MIN_TEXT_SCALE = 0.85;
const MIN_TEXT_WIDTH_EMS = 7;
const MAX_LABEL_SHARE = 0.38;
/** A lower cell shows its value alone. */
const MIN_LABELLED_CELL_HEIGHT = 22;
const MIN_TILE_HEIGHT = 44;
const MIN_INLINE_ASPECT_RATIO = 5.6;
const MAX_INLINE_LABEL_HEIGHT_SHARE = 0.7;
const TILE_PADDING_SHARE = 0.12;
const TILE_PADDING = 12;
const CELL_GAP = 4;
const NARROW_COLUMN_GAP = 10;
const MAX_IMAGE_ASPECT_RATIO = 1.6;

const TOTALS_ROW: FormattedRow = { id: 'totals', cells: {} };
const MAX_LISTED_VALUE_COUNT = 3;

/** A text column has no total, so its cell names the values that the other totals cover. */
function listValues(context: LayoutContext, slot: string): string {
  const { rows, filteredRowCount } = context.result;
  const values = Array.from(new Set(rows.map((row) => readText(context, row, slot)))).filter(
    Boolean,
  );
  const isComplete = values.length <= MAX_LISTED_VALUE_COUNT && rows.length === filteredRowCount;
  const text = values.slice(0, MAX_LISTED_VALUE_COUNT).join(', ');
  return isComplete || text === '' ? text : `${text}…`;
}

function readTotalCells(context: LayoutContext): Cell[] {
  const { view, result, labels, locale } = context;
  return readCells(context, TOTALS_ROW).map((cell) => {
    const total = result.totals?.[cell.slot];
    if (!total || !view.aggregation) {
      return { ...cell, render: 'text', text: listValues(context, cell.slot) };
    }
    return {
      ...cell,
      row: { ...TOTALS_ROW, textColor: getTotalColor(context, cell.slot) },
      render: 'text',
      isFigure: true,
      label: fillLabel(labels.totals[view.aggregation.function], { column: cell.label }),
      text: formatTotal(total.value, result.slots[cell.slot]?.column, view.aggregation, locale),
    };
  });
}

function getValueScale({ render, isFigure }: Cell): number {
  if (render === 'checkbox' || render === 'rating') {
    return GRAPHIC_SCALE;
  }
  return isFigure ? FIGURE_SCALE : TEXT_SCALE;
}

function getGrowth(length: number, baseLength: number): number {
  return clampNumber(length / baseLength, 1, MAX_GROWTH);
}

function fitValueStyle(
  { theme }: LayoutContext,
  cell: Cell,
  cellSize: Size,
  maxSize: Size,
): TextStyle {
  const heightGrowth = getGrowth(cellSize.height, BASE_CELL_SIZE.height);
  const widthGrowth = getGrowth(cellSize.width, BASE_CELL_SIZE.width);
  const growth = cell.isFigure ? heightGrowth : Math.min(heightGrowth, widthGrowth);
  const style = getHeadlineStyle(theme, getValueScale(cell) * growth, cell.row.textColor);
  // A truncated figure would be a wrong figure, so it shrinks further than text does.
  const minTextFontSize = Math.min(
    theme.fontSize * MIN_TEXT_SCALE,
    maxSize.width / MIN_TEXT_WIDTH_EMS,
  );
  return fitCellStyle(cell, maxSize, style, cell.isFigure ? undefined : minTextFontSize);
}

/** A long, low cell has its label at one end and its value at the other. */
function drawInlineValue(context: LayoutContext, cell: Cell, frame: Frame): SceneNode[] {
  const label = cell.label.toUpperCase();
  const maxLabelSize = {
    width: frame.width * MAX_LABEL_SHARE,
    height: frame.height * MAX_INLINE_LABEL_HEIGHT_SHARE,
  };
  const labelStyle = fitTextStyle(label, maxLabelSize, getCaptionStyle(context.theme));
  const labelWidth = Math.min(measureText(label, labelStyle), maxLabelSize.width);
  const [labelFrame, valueFrame] = splitLeft(frame, labelWidth, CELL_GAP);
  const valueStyle = fitValueStyle(context, cell, frame, valueFrame);
  return [
    ...drawText(label, labelFrame, labelStyle),
    ...drawCell(context, cell, valueFrame, { ...valueStyle, align: 'right' }),
  ];
}

function drawLabelledValue(
  context: LayoutContext,
  cell: Cell,
  frame: Frame,
  isTile: boolean,
): SceneNode[] {
  const { theme } = context;
  const label = frame.height < MIN_LABELLED_CELL_HEIGHT ? '' : cell.label.toUpperCase();
  const maxLabelSize = { width: frame.width, height: frame.height * MAX_LABEL_SHARE };
  const labelStyle = fitTextStyle(label, maxLabelSize, getCaptionStyle(theme));
  const labelHeight = label === '' ? 0 : getLineHeight(labelStyle);

  const maxValueSize = { width: frame.width, height: frame.height - labelHeight };
  const valueStyle = fitValueStyle(context, cell, frame, maxValueSize);
  const valueHeight = measureCellHeight(cell, valueStyle, maxValueSize);

  // Every cell reserves the same height, which keeps neighbouring labels on one line.
  const canWrap = theme.lineLimit > 1 && !context.result.totals;
  const maxScale = canWrap ? 2 * TEXT_SCALE : FIGURE_SCALE;
  const usualHeight =
    getLineHeight(theme) * maxScale * getGrowth(frame.height, BASE_CELL_SIZE.height);
  const reservedHeight = isTile ? frame.height : labelHeight + Math.max(usualHeight, valueHeight);
  const [labelFrame, valueArea] = splitTop(
    alignFrame(frame, { height: reservedHeight }),
    labelHeight,
  );
  const [valueFrame] = (isTile ? splitBottom : splitTop)(valueArea, valueHeight);
  return [
    ...drawText(label, labelFrame, labelStyle),
    ...drawCell(context, cell, valueFrame, valueStyle),
  ];
}

function drawCardCell(context: LayoutContext, cell: Cell, frame: Frame): SceneNode[] {
  const { theme, size } = context;
  const isInline =
    isWide(size) && theme.align === 'left' && frame.width >= frame.height * MIN_INLINE_ASPECT_RATIO;
  const isTile = isWide(size) && (isInline || frame.height >= MIN_TILE_HEIGHT);
  if (cell.render === 'image') {
    const width = isTile && !isInline ? frame.width : frame.height * MAX_IMAGE_ASPECT_RATIO;
    return drawImage(theme, cell.image, alignFrame(frame, { width }, theme.align));
  }
  if (!isTile) {
    return drawLabelledValue(context, cell, frame, isTile);
  }
  const verticalPadding = Math.min(frame.height * TILE_PADDING_SHARE, TILE_PADDING);
  const contentFrame = insetFrame(frame, TILE_PADDING, verticalPadding);
  const draw = isInline ? drawInlineValue : drawLabelledValue;
  return [drawSurface(theme, frame), ...draw(context, cell, contentFrame, isTile)];
}

export function drawCard(context: LayoutContext): LayoutOutput {
  const { view, result, frame, size } = context;
  const { columnCount } = CARD_GRIDS[view.cardArrangement ?? DEFAULT_CARD_ARRANGEMENT];
  const cells = result.totals ? readTotalCells(context) : readCells(context, getCurrentRow(result));
  // Rows of the arrangement that have no mapped cell give their height to the others.
  const rowCount = Math.ceil(cells.length / columnCount);
  const [rowGap, columnGap] = isWide(size) ? [TILE_GAP, TILE_GAP] : [CELL_GAP, NARROW_COLUMN_GAP];
  const frames = splitGrid(frame, rowCount, 1, rowGap).flatMap((rowFrame) =>
    splitGrid(rowFrame, 1, columnCount, columnGap),
  );
  const nodes = cells.flatMap((cell, index) => drawCardCell(context, cell, frames[index]));
  return result.totals
    ? { nodes, skippedCellCount: countSkippedCells(result) }
    : { nodes, paging: getPaging(result) };
}
