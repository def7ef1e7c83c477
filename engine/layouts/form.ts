import { type Cell, readCells } from '@/engine/layouts/cell';
import { drawImage } from '@/engine/layouts/cell-graphics';
import { drawCell, measureCellHeight } from '@/engine/layouts/draw-cell';
import {
  getCurrentRow,
  getPaging,
  type LayoutContext,
  type LayoutOutput,
  limitFontSize,
} from '@/engine/layouts/layout';
import {
  alignSquare,
  clampNumber,
  countFittingItems,
  insetFrame,
  isTall,
  isWide,
  shrinkLengths,
  splitGrid,
  splitLeft,
  splitRight,
  splitTop,
  stackRows,
  sumNumbers,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawDivider } from '@/engine/scene/shapes';
import {
  drawText,
  getBodyStyle,
  getCaptionStyle,
  getLineHeight,
  getSecondaryStyle,
  type TextStyle,
} from '@/engine/scene/text';
import { measureWidestText } from '@/engine/scene/text-metrics';

const ROW_PADDING_EMS = 0.25;
const MAX_STRETCH_EMS = 3.2;
const MAX_ENLARGED_FIELD_COUNT = 5;
const ENLARGED_FONT_SCALE = 1.25;
const COLUMN_GAP_EMS = 0.7;
const MAX_LABEL_SHARE = 0.36;
const MIN_INLINE_WIDTH_EMS = 14;
const MIN_STACKED_WIDTH_EMS = 6.5;
const IMAGE_SIZE_EMS = 5;
const IMAGE_INSET_SHARE = 0.1;

function getValueStyle({ theme }: LayoutContext, cell: Cell): TextStyle {
  const fontWeight = cell.slot === 'field1' ? 'bold' : 'medium';
  return { ...getBodyStyle(theme, cell.row.textColor), fontWeight };
}

/** Gives each field `minHeight`, then shares the spare height among those that can use more. */
function splitFieldFrames(
  context: LayoutContext,
  cells: readonly Cell[],
  frame: Frame,
  { minHeight, valueWidth }: { minHeight: number; valueWidth: number },
): Frame[] {
  const { theme } = context;
  const lineHeight = getLineHeight(theme);
  const spareHeight = frame.height - cells.length * minHeight;
  const naturalHeights = cells.map((cell) =>
    cell.render === 'image'
      ? IMAGE_SIZE_EMS * theme.fontSize
      : measureCellHeight(cell, getValueStyle(context, cell), {
          width: valueWidth,
          height: frame.height,
        }),
  );
  const extraHeights = shrinkLengths(
    naturalHeights.map((height) => height - lineHeight),
    spareHeight,
  ).map((height) => countFittingItems(height, lineHeight) * lineHeight);
  const stretch = Math.min(
    (spareHeight - sumNumbers(extraHeights)) / cells.length,
    MAX_STRETCH_EMS * theme.fontSize,
  );
  const heights = extraHeights.map((extraHeight) => minHeight + extraHeight + stretch);
  const [usedFrame] = splitTop(frame, sumNumbers(heights));
  return stackRows(usedFrame, heights);
}

function drawValue(
  context: LayoutContext,
  cell: Cell,
  frame: Frame,
  style: TextStyle,
): SceneNode[] {
  if (cell.render !== 'image') {
    return drawCell(context, cell, frame, style);
  }
  const imageFrame = insetFrame(frame, 0, frame.height * IMAGE_INSET_SHARE);
  return drawImage(context.theme, cell.image, alignSquare(imageFrame, Infinity, style.align));
}

/** One field to a line. Right alignment swaps label and value; centring brings them together. */
function drawInlineFields(
  context: LayoutContext,
  cells: readonly Cell[],
  minHeight: number,
): SceneNode[] {
  const { theme, frame } = context;
  const labelAlign = theme.align === 'left' ? 'left' : 'right';
  const valueAlign = theme.align === 'left' ? 'right' : 'left';
  const labelStyle: TextStyle = { ...getSecondaryStyle(theme), align: labelAlign };
  const maxLabelWidth = frame.width * MAX_LABEL_SHARE;
  const naturalLabelWidth = measureWidestText(
    cells.map((cell) => cell.label),
    labelStyle,
  );
  const labelWidth =
    theme.align === 'center' ? maxLabelWidth : Math.min(naturalLabelWidth, maxLabelWidth);
  const gap = COLUMN_GAP_EMS * theme.fontSize;
  const splitLabel = theme.align === 'right' ? splitRight : splitLeft;

  const valueWidth = frame.width - labelWidth - gap;
  const frames = splitFieldFrames(context, cells, frame, { minHeight, valueWidth });
  return cells.flatMap((cell, index) => {
    const [labelFrame, valueFrame] = splitLabel(frames[index], labelWidth, gap);
    return [
      ...drawText(cell.label, labelFrame, labelStyle),
      ...drawValue(context, cell, valueFrame, {
        ...getValueStyle(context, cell),
        align: valueAlign,
      }),
      ...(index < cells.length - 1 ? [drawDivider(theme, frames[index])] : []),
    ];
  });
}

function getStackedLabelStyle({ theme }: LayoutContext): TextStyle {
  return { ...getCaptionStyle(theme), fontWeight: 'regular' };
}

/** One column of fields, each with its label above its value. */
function drawStackedFields(
  context: LayoutContext,
  cells: readonly Cell[],
  frame: Frame,
): SceneNode[] {
  const labelStyle = getStackedLabelStyle(context);
  const labelHeight = getLineHeight(labelStyle);
  const minHeight = labelHeight + getLineHeight(context.theme);
  const frames = splitFieldFrames(context, cells, frame, { minHeight, valueWidth: frame.width });
  return cells.flatMap((cell, index) => {
    const style = getValueStyle(context, cell);
    const [, maxValueFrame] = splitTop(frames[index], labelHeight);
    const valueHeight =
      cell.render === 'image'
        ? maxValueFrame.height
        : measureCellHeight(cell, style, maxValueFrame);
    const [labelFrame, valueFrame] = stackRows(frames[index], [labelHeight, valueHeight]);
    return [
      ...drawText(cell.label, labelFrame, labelStyle),
      ...drawValue(context, cell, valueFrame, style),
    ];
  });
}

export function drawForm(baseContext: LayoutContext): LayoutOutput {
  const isEnlarged =
    isTall(baseContext.size) &&
    baseContext.frame.width >=
      MIN_INLINE_WIDTH_EMS * ENLARGED_FONT_SCALE * baseContext.theme.fontSize &&
    Object.keys(baseContext.result.slots).length <= MAX_ENLARGED_FIELD_COUNT;
  const context = limitFontSize(baseContext, {
    lineCount: 2,
    emCount: 5,
    scale: isEnlarged ? ENLARGED_FONT_SCALE : 1,
  });
  const { theme, frame, size, result } = context;
  const cells = readCells(context, getCurrentRow(result));
  const paging = getPaging(result);

  const inlineHeight = getLineHeight(theme) + ROW_PADDING_EMS * theme.fontSize;
  const hasRoomInline = isWide(size) && frame.width >= MIN_INLINE_WIDTH_EMS * theme.fontSize;
  if (hasRoomInline && countFittingItems(frame.height, inlineHeight) >= cells.length) {
    return { nodes: drawInlineFields(context, cells, inlineHeight), paging };
  }

  const gap = COLUMN_GAP_EMS * theme.fontSize;
  const stackedHeight = getLineHeight(getStackedLabelStyle(context)) + getLineHeight(theme);
  const maxRowCount = Math.max(1, countFittingItems(frame.height, stackedHeight));
  const maxColumnCount = countFittingItems(
    frame.width,
    MIN_STACKED_WIDTH_EMS * theme.fontSize,
    gap,
  );
  const columnCount = clampNumber(maxColumnCount, 1, Math.ceil(cells.length / maxRowCount));
  const rowCount = Math.min(maxRowCount, Math.ceil(cells.length / columnCount));
  const nodes = splitGrid(frame, 1, columnCount, gap).flatMap((columnFrame, index) => {
    const columnCells = cells.slice(index * rowCount, (index + 1) * rowCount);
    const [usedFrame] = splitTop(columnFrame, (frame.height * columnCells.length) / rowCount);
    return drawStackedFields(context, columnCells, usedFrame);
  });
  return { nodes, paging, hiddenColumnCount: Math.max(0, cells.length - rowCount * columnCount) };
}
