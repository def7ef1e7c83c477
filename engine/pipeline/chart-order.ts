import type { SortRule } from '@/engine/configuration';
import type { ChartGroup } from '@/engine/pipeline/chart-groups';
import { createRowComparator } from '@/engine/pipeline/compare-rows';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { moveEmptyGroupLast, sortGroups, sortRows } from '@/engine/pipeline/sort-rows';
import type { Column, Row, Table } from '@/engine/table/table';

/** Follows every day number. */
const UNDATED_SORT_KEY = 1e9;

export function isPieChart(view: ViewRules): boolean {
  return view.chartType === 'pie' || view.chartType === 'doughnut';
}

export function hasDateAxis(view: ResolvedView): boolean {
  return view.slots.x?.column?.type === 'date';
}

export function compareDays(first: ChartGroup, second: ChartGroup): number {
  return (first.dayNumber ?? UNDATED_SORT_KEY) - (second.dayNumber ?? UNDATED_SORT_KEY);
}

/** A first sort on the y column reads each point's aggregate. The other sorts read its rows. */
export function splitSorts({ sorts, slots }: ResolvedView): {
  valueSort: SortRule | null;
  rowSorts: readonly SortRule[];
} {
  const isValueSorted = sorts.length > 0 && sorts[0].column === slots.y?.column?.name;
  return isValueSorted
    ? { valueSort: sorts[0], rowSorts: sorts.slice(1) }
    : { valueSort: null, rowSorts: sorts };
}

/** Returns 1 or -1 when the points ascend or descend by their aggregate, and null otherwise. */
export function getValueSortSign(view: ResolvedView): number | null {
  const direction = isPieChart(view) ? 'desc' : splitSorts(view).valueSort?.dir;
  if (!view.aggregation || !direction) {
    return null;
  }
  return direction === 'asc' ? 1 : -1;
}

/** Orders the groups of a chart with an aggregation, by every rule but the sort on their value. */
export function sortChartGroups(
  groups: readonly ChartGroup[],
  view: ResolvedView,
  { columns, locale }: { columns: Column[]; locale: string },
): ChartGroup[] {
  const { rowSorts } = splitSorts(view);
  if (rowSorts.length === 0) {
    const isChronological = hasDateAxis(view) && getValueSortSign(view) === null;
    const orderedGroups = moveEmptyGroupLast(groups);
    return isChronological ? orderedGroups.sort(compareDays) : orderedGroups;
  }
  const rowGroups = groups.map((group) => ({
    group,
    value: group.value,
    rows: group.rows ?? [group.firstRow],
  }));
  const rows = rowGroups.flatMap((rowGroup) => rowGroup.rows);
  const compare = createRowComparator({ columns, rows }, rowSorts, locale);
  return sortGroups(rowGroups, compare).map(({ group }) => group);
}

/** Orders the rows of a chart without an aggregation. Dates are chronological unless it sorts. */
export function sortChartRows(table: Table, view: ResolvedView, locale: string): Row[] {
  const xColumn = view.slots.x?.column;
  const isChronological = xColumn?.type === 'date' && view.sorts.length === 0;
  const sorts = isChronological ? [{ column: xColumn.name, dir: 'asc' as const }] : view.sorts;
  return sortRows(table, sorts, locale);
}
