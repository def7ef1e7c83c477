import type { TextAlign } from '@/engine/configuration';
import { type Cell, readCells } from '@/engine/layouts/cell';
import { COMPACT_RATING_WIDTH_EMS } from '@/engine/layouts/cell-graphics';
import {
  drawCell,
  measureCellHeight,
  measureCellWidth,
  THUMBNAIL_SIZE_EMS,
} from '@/engine/layouts/draw-cell';
import { type LayoutContext, type LayoutOutput, limitFontSize } from '@/engine/layouts/layout';
import { drawSections, type Line } from '@/engine/layouts/sections';
import {
  insetFrame,
  isTall,
  isWide,
  shrinkLengths,
  splitColumns,
  splitTop,
  sumNumbers,
} from '@/engine/scene/frames';
import type { Frame, SceneNode } from '@/engine/scene/scene';
import { drawDivider } from '@/engine/scene/shapes';
import {
  drawFittedText,
  getBodyStyle,
  getCaptionStyle,
  getLineHeight,
  type TextStyle,
} from '@/engine/scene/text';
import { measureText } from '@/engine/scene/text-metrics';

interface TableColumn {
  readonly header: string;
  readonly align: TextAlign;
  /** Text columns take any spare width, and may be truncated. */
  readonly isText: boolean;
  readonly minWidth: number;
  readonly naturalWidth: number;
}

interface ColumnLayout {
  readonly columns: readonly TableColumn[];
  readonly widths: readonly number[];
  readonly gap: number;
}

const COLUMN_GAP_EMS = 0.5;
const WIDE_COLUMN_GAP_EMS = 0.9;
const WIDE_COLUMN_WIDTH_EMS = 4.8;
const MIN_TEXT_WIDTH_EMS = 4.6;
const MAX_FIGURE_WIDTH_EMS = 8;
const ROW_PADDING_EMS = 0.36;
const TALL_ROW_PADDING_EMS = 0.8;
const HEADER_PADDING_EMS = 0.4;
const MAX_STRETCH_EMS = 0.7;
const IMAGE_INSET = 2;
const WIDE_FONT_SCALE = 0.96;
const NARROW_FONT_SCALE = 0.88;

function measureColumn(context: LayoutContext, cells: readonly Cell[]): TableColumn {
  const { theme, result } = context;
  const { render, label, slot } = cells[0];
  const columnType = result.slots[slot]?.column?.type;
  const style = getBodyStyle(theme);
  const header = render === 'image' ? '' : label.toUpperCase();
  const contentWidth = Math.max(...cells.map((cell) => measureCellWidth(cell, style)));
  const naturalWidth = Math.max(contentWidth, measureText(header, getCaptionStyle(theme)));
  const column = { header, naturalWidth, align: theme.align, isText: false };

  if (render === 'checkbox' || render === 'image') {
    return { ...column, align: 'center', minWidth: contentWidth };
  }
  if (render === 'rating') {
    return { ...column, minWidth: COMPACT_RATING_WIDTH_EMS * theme.fontSize };
  }
  if (columnType === 'number' || columnType === 'date') {
    const minWidth = Math.min(contentWidth, MAX_FIGURE_WIDTH_EMS * theme.fontSize);
    return { ...column, align: columnType === 'number' ? 'right' : theme.align, minWidth };
  }
  const minWidth = Math.min(naturalWidth, MIN_TEXT_WIDTH_EMS * theme.fontSize);
  return { ...column, isText: true, minWidth };
}

/** Keeps the leading columns whose minimum widths fit, and shares the remaining width among them. */
function fitColumns(allColumns: readonly TableColumn[], width: number, gap: number): ColumnLayout {
  const getSpareWidth = (widths: readonly number[]): number =>
    width - sumNumbers(widths) - gap * (widths.length - 1);
  const allMinWidths = allColumns.map((column) => column.minWidth);
  const columns = allColumns.filter(
    (_, index) => index === 0 || getSpareWidth(allMinWidths.slice(0, index + 1)) >= 0,
  );

  const extraWidths = shrinkLengths(
    columns.map((column) => column.naturalWidth - column.minWidth),
    getSpareWidth(columns.map((column) => column.minWidth)),
  );
  const fittedWidths = columns.map((column, index) => column.minWidth + extraWidths[index]);
  const textColumns = columns.filter((column) => column.isText);
  const growingColumns = textColumns.length > 0 ? textColumns : columns;
  const growth = getSpareWidth(fittedWidths) / growingColumns.length;
  const widths = columns.map(
    (column, index) => fittedWidths[index] + (growingColumns.includes(column) ? growth : 0),
  );
  return { columns, widths, gap };
}

function getRowPadding({ theme, size }: LayoutContext): number {
  return (isTall(size) ? TALL_ROW_PADDING_EMS : ROW_PADDING_EMS) * theme.fontSize;
}

function createRowLine(
  context: LayoutContext,
  { columns, widths, gap }: ColumnLayout,
  cells: readonly Cell[],
  maxHeight: number,
): Line {
  const { theme, size } = context;
  const padding = getRowPadding(context);
  const nameColumn = columns.find((column) => column.isText);
  const styles = columns.map((column): TextStyle => ({
    ...getBodyStyle(theme, cells[0].row.textColor),
    align: column.align,
    fontWeight: column === nameColumn ? 'medium' : 'regular',
  }));
  const heights = widths.map((width, index) =>
    cells[index].render === 'image' && isTall(size)
      ? THUMBNAIL_SIZE_EMS * theme.fontSize
      : measureCellHeight(cells[index], styles[index], { width, height: maxHeight - padding }),
  );
  const draw = (frame: Frame): SceneNode[] =>
    splitColumns(frame, widths, gap).flatMap((cellFrame, index) => {
      const inset = cells[index].render === 'image' ? IMAGE_INSET : 0;
      return drawCell(context, cells[index], insetFrame(cellFrame, 0, inset), styles[index]);
    });
  return { height: Math.max(...heights) + padding, rowCount: 1, draw };
}

export function drawTable(baseContext: LayoutContext): LayoutOutput {
  const scale = isWide(baseContext.size) ? WIDE_FONT_SCALE : NARROW_FONT_SCALE;
  const lineCount = isTall(baseContext.size) ? 3.6 : 2.7;
  const context = limitFontSize(baseContext, { lineCount, emCount: 4, scale });
  const { theme, frame, result } = context;

  const maxRowCount = Math.ceil(frame.height / (getLineHeight(theme) + getRowPadding(context)));
  const cellsByRow = result.rows.slice(0, maxRowCount + 1).map((row) => readCells(context, row));
  const allColumns = cellsByRow[0].map((_, index) =>
    measureColumn(
      context,
      cellsByRow.map((cells) => cells[index]),
    ),
  );
  const hasWideColumns =
    isWide(context.size) &&
    frame.width / allColumns.length >= WIDE_COLUMN_WIDTH_EMS * theme.fontSize;
  const gap = (hasWideColumns ? WIDE_COLUMN_GAP_EMS : COLUMN_GAP_EMS) * theme.fontSize;
  const layout = fitColumns(allColumns, frame.width, gap);

  const headerStyle = getCaptionStyle(theme);
  const headerHeight = getLineHeight(headerStyle) + HEADER_PADDING_EMS * theme.fontSize;
  const [headerFrame, rowsFrame] = splitTop(frame, headerHeight);
  const headerFrames = splitColumns(headerFrame, layout.widths, layout.gap);
  const headerNodes = layout.columns.flatMap(({ header, align }, index) =>
    drawFittedText(header, headerFrames[index], { ...headerStyle, align }),
  );
  const rows = drawSections(
    { ...context, frame: rowsFrame },
    {
      createLine: (_, index, maxHeight) =>
        createRowLine(context, layout, cellsByRow[index], maxHeight),
      gap: 0,
      maxStretch: MAX_STRETCH_EMS * theme.fontSize,
      hasDividers: true,
    },
  );
  return {
    ...rows,
    nodes: [...headerNodes, drawDivider(theme, headerFrame), ...rows.nodes],
    hiddenColumnCount: allColumns.length - layout.columns.length,
  };
}
