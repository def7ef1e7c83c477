import { type Cell, readCell } from '@/engine/layouts/cell';
import { drawCell, measureCellHeight, measureCellWidth } from '@/engine/layouts/draw-cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import { drawSections, type Line } from '@/engine/layouts/sections';
import type { FormattedRow } from '@/engine/pipeline/pipeline-result';
import {
  alignSquare,
  isTall,
  isWide,
  splitLeft,
  splitRight,
  stackRows,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import {
  getBodyStyle,
  getLineHeight,
  getSecondaryStyle,
  type TextStyle,
} from '@/engine/scene/text';

const CHECKBOX_WIDTH_EMS = 1.95;
const IMAGE_SIZE_EMS = 2.05;
const COLUMN_GAP_EMS = 0.6;
const MIN_ROW_HEIGHT_EMS = 1.95;
const MIN_TALL_ROW_HEIGHT_EMS = 2.15;
const ROW_PADDING_EMS = 0.3;
const TALL_ROW_PADDING_EMS = 0.75;
const MAX_STRETCH_EMS = 0.55;
const MIN_CONTENT_WIDTH_EMS = 5;
const NARROW_FONT_SCALE = 0.93;
const MAX_VALUE_SHARE = 0.45;
/** A value that would leave the title less than this moves below the title. */
const MIN_TITLE_WIDTH_EMS = 8.5;

interface RowCells {
  readonly checkbox: Cell | null;
  readonly image: Cell | null;
  readonly title: Cell | null;
  readonly subtitle: Cell | null;
  readonly value: Cell | null;
}

function splitLeadingFrames(
  { theme }: LayoutContext,
  cells: RowCells,
  frame: Frame,
): { checkboxFrame: Frame; imageFrame: Frame; contentFrame: Frame } {
  const { fontSize } = theme;
  const imageSize = cells.image ? IMAGE_SIZE_EMS * fontSize : 0;
  const imageGap = cells.image ? COLUMN_GAP_EMS * fontSize : 0;
  const [checkboxFrame, rest] = splitLeft(
    frame,
    cells.checkbox ? CHECKBOX_WIDTH_EMS * fontSize : 0,
  );
  const [imageColumn, contentFrame] = splitLeft(rest, imageSize, imageGap);
  return { checkboxFrame, imageFrame: alignSquare(imageColumn, imageSize), contentFrame };
}

function extendTapTargetToEdge(node: SceneNode): SceneNode {
  const { frame } = node;
  return node.type === 'tapTarget'
    ? { ...node, frame: { ...frame, x: 0, width: frame.x + frame.width } }
    : node;
}

function readRowCells(context: LayoutContext, row: FormattedRow): RowCells {
  return {
    checkbox: readCell(context, row, 'checkbox'),
    image: readCell(context, row, 'image'),
    title: readCell(context, row, 'title'),
    subtitle: readCell(context, row, 'subtitle'),
    value: readCell(context, row, 'value'),
  };
}

/** Reads the most rows that the frame could hold. */
function readVisibleRows(context: LayoutContext): RowCells[] {
  const { theme, frame, result } = context;
  const maxRowCount = Math.ceil(frame.height / (MIN_ROW_HEIGHT_EMS * theme.fontSize));
  return result.rows.slice(0, maxRowCount).map((row) => readRowCells(context, row));
}

/** Centred or right-aligned titles line up only when every row's value takes the same width. */
function getMinValueWidth(context: LayoutContext): number {
  const { theme } = context;
  if (theme.align === 'left') {
    return 0;
  }
  const style = getSecondaryStyle(theme);
  return Math.max(
    0,
    ...readVisibleRows(context).map(({ value }) => measureCellWidth(value, style)),
  );
}

/** Decides once for all rows, so that a narrow list does not mix two row shapes. */
function hasRoomForValues(context: LayoutContext): boolean {
  const { theme, frame } = context;
  const minTitleWidth = MIN_TITLE_WIDTH_EMS * theme.fontSize;
  return readVisibleRows(context).every((cells) => {
    const { width } = splitLeadingFrames(context, cells, frame).contentFrame;
    const titleWidth = Math.min(measureCellWidth(cells.title, getBodyStyle(theme)), minTitleWidth);
    const valueWidth = measureCellWidth(cells.value, getSecondaryStyle(theme));
    const hasRoomForTitle = width * (1 - MAX_VALUE_SHARE) >= minTitleWidth;
    return hasRoomForTitle || titleWidth + COLUMN_GAP_EMS * theme.fontSize + valueWidth <= width;
  });
}

function createRowLine(
  context: LayoutContext,
  row: FormattedRow,
  cells: RowCells,
  { maxHeight, minValueWidth }: Record<'maxHeight' | 'minValueWidth', number>,
): Line {
  const { theme, size } = context;
  const { fontSize } = theme;
  const secondaryStyle = getSecondaryStyle(theme, row.textColor);
  const titleStyle: TextStyle = {
    ...getBodyStyle(theme, row.textColor),
    opacity: cells.checkbox?.isChecked ? secondaryStyle.opacity : 1,
    fontWeight: cells.checkbox?.isChecked ? 'regular' : 'medium',
  };

  const contentWidth = splitLeadingFrames(context, cells, context.frame).contentFrame.width;
  const naturalValueWidth = Math.max(measureCellWidth(cells.value, secondaryStyle), minValueWidth);
  const valueGap = naturalValueWidth > 0 ? COLUMN_GAP_EMS * fontSize : 0;
  const widthBesideTitle = contentWidth - valueGap - measureCellWidth(cells.title, titleStyle);
  const maxValueWidth = Math.max(contentWidth * MAX_VALUE_SHARE, widthBesideTitle);
  const valueWidth = Math.min(naturalValueWidth, maxValueWidth);

  const padding = (isTall(size) ? TALL_ROW_PADDING_EMS : ROW_PADDING_EMS) * fontSize;
  const subtitleHeight = cells.subtitle?.text ? getLineHeight(secondaryStyle) : 0;
  const titleHeight = measureCellHeight(cells.title, titleStyle, {
    width: contentWidth - valueWidth - valueGap,
    height: maxHeight - padding - subtitleHeight,
  });
  const imageHeight = cells.image ? IMAGE_SIZE_EMS * fontSize : 0;
  const minHeight = (isTall(size) ? MIN_TALL_ROW_HEIGHT_EMS : MIN_ROW_HEIGHT_EMS) * fontSize;

  const draw = (frame: Frame): SceneNode[] => {
    const { checkboxFrame, imageFrame, contentFrame } = splitLeadingFrames(context, cells, frame);
    // The value takes half of the gap, in case the platform draws it wider than its estimate.
    const halfGap = valueGap / 2;
    const [valueFrame, textFrame] = splitRight(contentFrame, valueWidth + halfGap, halfGap);
    const [titleFrame, subtitleFrame] = stackRows(textFrame, [titleHeight, subtitleHeight]);
    return [
      ...drawCell(context, cells.checkbox, checkboxFrame, { ...titleStyle, align: 'left' }).map(
        extendTapTargetToEdge,
      ),
      ...drawCell(context, cells.image, imageFrame, titleStyle),
      ...drawCell(context, cells.title, subtitleHeight > 0 ? titleFrame : textFrame, titleStyle),
      ...drawCell(
        context,
        subtitleHeight > 0 ? cells.subtitle : null,
        subtitleFrame,
        secondaryStyle,
      ),
      ...drawCell(context, cells.value, valueFrame, { ...secondaryStyle, align: 'right' }),
    ];
  };
  const contentHeight = Math.max(titleHeight + subtitleHeight, imageHeight);
  return { height: Math.max(contentHeight + padding, minHeight), rowCount: 1, draw };
}

export function drawList(baseContext: LayoutContext): LayoutOutput {
  const { checkbox, image } = readRowCells(baseContext, baseContext.result.rows[0]);
  const leadingEms = (checkbox ? CHECKBOX_WIDTH_EMS : 0) + (image ? IMAGE_SIZE_EMS : 0);
  const context = limitFontSize(baseContext, {
    lineCount: 2.5,
    emCount: leadingEms + MIN_CONTENT_WIDTH_EMS,
    scale: isWide(baseContext.size) ? 1 : NARROW_FONT_SCALE,
  });
  const isValueInline = hasRoomForValues(context);
  const minValueWidth = isValueInline ? getMinValueWidth(context) : 0;

  return drawSections(context, {
    createLine: (rows, index, maxHeight) => {
      const cells = readRowCells(context, rows[index]);
      const stackedCells = { ...cells, subtitle: cells.value ?? cells.subtitle, value: null };
      return createRowLine(context, rows[index], isValueInline ? cells : stackedCells, {
        maxHeight,
        minValueWidth,
      });
    },
    gap: 0,
    maxStretch: MAX_STRETCH_EMS * context.theme.fontSize,
    hasDividers: true,
  });
}
