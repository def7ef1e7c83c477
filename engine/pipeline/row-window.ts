import { selectCalendarWindow } from '@/engine/pipeline/calendar-window';
import { createRowComparator } from '@/engine/pipeline/compare-rows';
import { type Group, groupRows } from '@/engine/pipeline/group-rows';
import { orderKanbanGroups } from '@/engine/pipeline/kanban-order';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { allocateEvenly, allocateInOrder } from '@/engine/pipeline/row-quotas';
import { selectFirstItems } from '@/engine/pipeline/select-first-items';
import { sortGroups, sortRows } from '@/engine/pipeline/sort-rows';
import { getLocalDay } from '@/engine/table/calendar-days';
import { getCalendarDay } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import { memoizeByKey } from '@/engine/table/memoize';
import type { Column, Row, Table } from '@/engine/table/table';
import { canGroup, isPagedLayout } from '@/engine/views/layout-features';

/** The sorted rows that reach a layout. See `PipelineResult` for the fields. */
interface RowWindow {
  readonly rows: readonly Row[];
  readonly groups: readonly (Group & { readonly rowCount: number })[] | null;
  readonly rowOffset: number;
  readonly pageIndex: number;
  readonly filteredRowCount: number;
}

function getGroupColumn(columns: readonly Column[], view: ResolvedView): Column | null {
  if (view.layout === 'kanban') {
    return view.slots.kanbanColumn?.column ?? null;
  }
  return view.group && canGroup(view.layout) ? findColumn(columns, view.group.column) : null;
}

function selectGroups(
  table: Table,
  view: ResolvedView,
  column: Column,
  locale: string,
): Pick<RowWindow, 'rows' | 'groups'> {
  const isKanban = view.layout === 'kanban';
  const compare = createRowComparator(table, view.sorts, locale);
  let allGroups = sortGroups(groupRows(table.rows, column), compare);
  if (isKanban && view.sorts[0]?.column !== column.name) {
    allGroups = orderKanbanGroups(allGroups, column);
  }
  const allocateRows = isKanban ? allocateEvenly : allocateInOrder;
  const groups = allocateRows(allGroups, view.rowLimit).flatMap((quota, index) => {
    const { value, label, rows } = allGroups[index];
    const firstRows = selectFirstItems(rows, compare, quota);
    return quota === 0 ? [] : { value, label, rowCount: rows.length, rows: firstRows };
  });
  return { rows: groups.flatMap((group) => group.rows), groups };
}

function selectCalendarRows(
  { columns, rows }: Table,
  view: ResolvedView,
  dateColumn: Column,
  { now, locale }: PipelineContext,
): Pick<RowWindow, 'rows' | 'rowOffset' | 'filteredRowCount'> {
  const getDay = memoizeByKey(getCalendarDay);
  const datedRows = rows.filter((row) => getDay(row.cells[dateColumn.name]) !== null);
  const sorts = [{ column: dateColumn.name, dir: 'asc' as const }, ...view.sorts];
  const sortedRows = sortRows({ columns, rows: datedRows }, sorts, locale);
  return {
    ...selectCalendarWindow(sortedRows, dateColumn, getLocalDay(now), view.rowLimit),
    filteredRowCount: datedRows.length,
  };
}

function selectPage(
  table: Table,
  { layout, sorts, rowLimit }: ResolvedView,
  context: PipelineContext,
): Pick<RowWindow, 'rows' | 'rowOffset' | 'pageIndex'> {
  const pageCount = isPagedLayout(layout) ? Math.max(1, table.rows.length) : 1;
  const pageIndex = (((context.pageIndex ?? 0) % pageCount) + pageCount) % pageCount;
  const rowOffset = rowLimit > 0 ? pageIndex - (pageIndex % rowLimit) : 0;
  const rows = sortRows(table, sorts, context.locale, rowOffset + rowLimit).slice(rowOffset);
  return { rows, rowOffset, pageIndex };
}

/** Sorts, groups and caps the rows of `table`, which are already filtered. */
export function selectRowWindow(
  table: Table,
  view: ResolvedView,
  context: PipelineContext,
): RowWindow {
  const defaults = {
    groups: null,
    rowOffset: 0,
    pageIndex: 0,
    filteredRowCount: table.rows.length,
  };
  // A chart draws no rows, so they are sorted only for the app's row list.
  if (view.layout === 'chart' && context.rowLimit === undefined) {
    return { ...defaults, rows: [] };
  }
  const groupColumn = getGroupColumn(table.columns, view);
  if (groupColumn) {
    return { ...defaults, ...selectGroups(table, view, groupColumn, context.locale) };
  }
  const dateColumn = view.layout === 'calendar' ? view.slots.date?.column : null;
  if (dateColumn) {
    return { ...defaults, ...selectCalendarRows(table, view, dateColumn, context) };
  }
  return { ...defaults, ...selectPage(table, view, context) };
}
