import type { RenderType, View } from '@/engine/configuration';
import type { PipelineResult, ResolvedMapping } from '@/engine/pipeline/pipeline-result';
import { formatCell } from '@/engine/scene/cell-format';
import type { FormatContext } from '@/engine/scene/scene-input';
import { sanitizeText } from '@/engine/scene/text';
import { getSlots } from '@/engine/slots';
import { findColumn } from '@/engine/table/columns';
import type { Column, Row } from '@/engine/table/table';
import { hasRole } from '@/engine/views/column-roles';
import { canGroup } from '@/engine/views/layout-features';
import { getToggleColumn, getViewColumns } from '@/engine/views/used-columns';

type Slots = PipelineResult['slots'];

/** The columns and slots that represent a row of any layout as a list item. */
export interface RowOutline {
  readonly titleColumn?: Column;
  readonly valueColumn?: Column;
  readonly subtitleColumns: readonly Column[];
  readonly imageColumn?: Column;
  readonly ratingColumn?: Column;
  readonly checkboxSlot?: string;
  readonly speechSlot?: string;
}

type RowTexts = Readonly<Record<'title' | 'subtitle' | 'value', string>>;

const MAX_SUBTITLE_COLUMN_COUNT = 3;

function findSlot(slots: Slots, render: RenderType): ResolvedMapping | undefined {
  return Object.values(slots).find((slot) => slot?.column && slot.mapping.render === render);
}

function isTextColumn(column: Column): boolean {
  return column.type === 'text';
}

function selectTitleColumn(
  view: View,
  slots: Slots,
  viewColumns: readonly Column[],
  columns: readonly Column[],
): Column | undefined {
  const mappedColumns = Object.values(slots).map((slot) => slot?.column);
  const mappedColumn = viewColumns
    .filter(isTextColumn)
    .find((column) => mappedColumns.includes(column));
  const nameColumn = columns
    .filter(isTextColumn)
    .find(({ name }) => hasRole(name, 'title') || hasRole(name, 'description'));
  // A chart maps a category, which many rows share.
  const preferredColumn =
    view.layout === 'chart' ? (nameColumn ?? mappedColumn) : (mappedColumn ?? nameColumn);
  return slots.title?.column ?? preferredColumn ?? columns.find(isTextColumn) ?? viewColumns.at(0);
}

export function getRowOutline(view: View, slots: Slots, columns: readonly Column[]): RowOutline {
  const imageColumn = findSlot(slots, 'image')?.column ?? undefined;
  const ratingColumn = findSlot(slots, 'rating')?.column ?? undefined;
  const groupColumn =
    view.group && canGroup(view.layout)
      ? findColumn(columns, view.group.column)
      : slots.kanbanColumn?.column;
  const excludedColumns = [
    imageColumn,
    ratingColumn,
    groupColumn,
    findSlot(slots, 'checkbox')?.column,
  ];
  const viewColumns = getViewColumns(view)
    .flatMap((name) => findColumn(columns, name) ?? [])
    .filter((column) => column.type !== 'boolean' && !excludedColumns.includes(column));

  const titleColumn = selectTitleColumn(view, slots, viewColumns, columns);
  const otherColumns = viewColumns.filter((column) => column !== titleColumn);
  const valueColumn =
    otherColumns.find((column) => column === (slots.value ?? slots.y ?? slots.date)?.column) ??
    otherColumns.findLast((column) => column.type === 'number') ??
    otherColumns.find((column) => column.type === 'date');
  return {
    titleColumn,
    valueColumn,
    subtitleColumns: otherColumns
      .filter((column) => column !== valueColumn)
      .slice(0, MAX_SUBTITLE_COLUMN_COUNT),
    imageColumn,
    ratingColumn,
    checkboxSlot: getSlots(view).find(({ name }) => getToggleColumn(view, name) !== null)?.name,
    speechSlot: findSlot(slots, 'speech')?.mapping.slot,
  };
}

export function formatRowTexts(
  row: Row,
  outline: RowOutline,
  view: View,
  context: FormatContext,
): RowTexts {
  const formatColumn = (column?: Column): string =>
    column ? sanitizeText(formatCell(row, column, context, view.recurrence)) : '';
  const subtitleParts = outline.subtitleColumns.map((column) => {
    const text = formatColumn(column);
    return column.type === 'number' && text !== '' ? `${column.name} ${text}` : text;
  });
  return {
    title: formatColumn(outline.titleColumn),
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    value: formatColumn(outline.valueColumn),
  };
}
