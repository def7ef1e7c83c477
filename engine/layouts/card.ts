import { type Cell, readCells } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import { drawCell, fitCellStyle, measureCellHeight } from '@/engine/layouts/draw-cell';
import {
  countSkippedCells,
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
} from '@/engine/layouts/layout';
import type { FormattedRow, PipelineResult } from '@/engine/pipeline/pipeline-result';
import { clampNumber, insetFrame, isTall, splitGrid, stackRows } from '@/engine/scene/frames';
import { fillLabel } from '@/engine/scene/labels';
import { formatTotal } from '@/engine/scene/number-format';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawSurface, TILE_GAP } from '@/engine/scene/shapes';
import {
  drawText,
  fitTextStyle,
  getCaptionStyle,
  getHeadlineStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { CARD_GRIDS, DEFAULT_CARD_ARRANGEMENT } from '@/engine/slots';

const TEXT_SCALE = 1.35;
const FIGURE_SCALE = 1.9;
/** Values grow with their cell, from this height up to `MAX_GROWTH` times. */
const BASE_CELL_HEIGHT = 52;
const MAX_GROWTH = 1.9;
const MIN_TEXT_SCALE = 0.85;
const MIN_TEXT_WIDTH_EMS = 6;
const MAX_LABEL_SHARE = 0.42;
/** A lower cell shows its value alone. */
const MIN_LABELLED_CELL_HEIGHT = 22;
const MIN_TILE_WIDTH = 96;
const TILE_PADDING = 12;
const CELL_GAP = 3;

const TOTALS_ROW: FormattedRow = { id: 'totals', cells: {}, textColor: null };

function readTotalCells(
  context: LayoutContext,
  totals: NonNullable<PipelineResult['totals']>,
): Cell[] {
  const { view, result, labels, locale } = context;
  const label = labels.totals[view.aggregation?.function ?? 'sum'];
  return readCells(context, TOTALS_ROW).map((cell) => ({
    ...cell,
    render: 'text',
    isFigure: true,
    label: fillLabel(label, { column: cell.label }),
    text: formatTotal(
      totals[cell.slot]?.value ?? null,
      result.slots[cell.slot]?.column,
      view.aggregation,
      locale,
    ),
  }));
}

function getValueStyle({ theme }: LayoutContext, cell: Cell, frame: Frame): TextStyle {
  const growth = clampNumber(frame.height / BASE_CELL_HEIGHT, 1, MAX_GROWTH);
  const scale = (cell.isFigure ? FIGURE_SCALE : TEXT_SCALE) * growth;
  return getHeadlineStyle(theme, scale, cell.row.textColor);
}

function drawLabelledValue(context: LayoutContext, cell: Cell, frame: Frame): SceneNode[] {
  const { theme } = context;
  const label = frame.height < MIN_LABELLED_CELL_HEIGHT ? '' : cell.label.toUpperCase();
  const maxLabelSize = { width: frame.width, height: frame.height * MAX_LABEL_SHARE };
  const labelStyle = fitTextStyle(label, maxLabelSize, getCaptionStyle(theme));
  const labelHeight = label === '' ? 0 : getLineHeight(labelStyle);

  const maxValueSize = { width: frame.width, height: frame.height - labelHeight };
  // A truncated figure would be a wrong figure, so it shrinks further than text does.
  const minFontSize = cell.isFigure
    ? undefined
    : Math.min(theme.fontSize * MIN_TEXT_SCALE, frame.width / MIN_TEXT_WIDTH_EMS);
  const valueStyle = fitCellStyle(
    cell,
    maxValueSize,
    getValueStyle(context, cell, frame),
    minFontSize,
  );
  // Reserving the unshrunk height keeps the labels of neighbouring cells on one line.
  const figureHeight = getLineHeight(getValueStyle(context, { ...cell, isFigure: true }, frame));
  const valueHeight = measureCellHeight(cell, valueStyle, maxValueSize);
  const spareHeight = Math.max(0, Math.min(figureHeight, maxValueSize.height) - valueHeight);

  const [labelFrame, valueFrame] = stackRows(frame, [labelHeight, valueHeight, spareHeight]);
  return [
    ...drawText(label, labelFrame, labelStyle),
    ...drawCell(context, cell, valueFrame, valueStyle),
  ];
}

function drawCardCell(context: LayoutContext, cell: Cell, frame: Frame): SceneNode[] {
  const { theme, size } = context;
  if (cell.render === 'image') {
    return drawImage(theme, cell.image, frame);
  }
  if (!isTall(size) || frame.width < MIN_TILE_WIDTH) {
    return drawLabelledValue(context, cell, frame);
  }
  const contentFrame = insetFrame(frame, TILE_PADDING, TILE_PADDING / 2);
  return [drawSurface(theme, frame), ...drawLabelledValue(context, cell, contentFrame)];
}

export function drawCard(context: LayoutContext): LayoutOutput {
  const { view, result, frame, size } = context;
  const { columnCount } = CARD_GRIDS[view.cardArrangement ?? DEFAULT_CARD_ARRANGEMENT];
  const cells = result.totals
    ? readTotalCells(context, result.totals)
    : readCells(context, getCurrentRow(result));
  // Rows of the arrangement that have no mapped cell give their height to the others.
  const rowCount = Math.ceil(cells.length / columnCount);
  const frames = splitGrid(frame, rowCount, columnCount, isTall(size) ? TILE_GAP : CELL_GAP);
  const nodes = cells.flatMap((cell, index) => drawCardCell(context, cell, frames[index]));
  return result.totals
    ? { nodes, skippedCellCount: countSkippedCells(result) }
    : { nodes, paging: getPaging(result) };
}
