import type { Aggregation, SortRule } from '@/engine/configuration';
import { getTotal } from '@/engine/pipeline/aggregate';
import type { ChartGroup } from '@/engine/pipeline/chart-groups';
import { createRowComparator } from '@/engine/pipeline/compare-rows';
import type { ViewRules } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { selectFirstItems } from '@/engine/pipeline/select-first-items';
import { sortGroups, sortRows } from '@/engine/pipeline/sort-rows';
import type { Column, Row, Table } from '@/engine/table/table';

export function isPieChart(view: ViewRules): boolean {
  return view.chartType === 'pie' || view.chartType === 'doughnut';
}

function hasDateAxis(view: ResolvedView): boolean {
  return view.slots.x?.column?.type === 'date';
}

/** A pie keeps every slice, a date series its latest points, and any other chart its first. */
function getPointLimitPolicy(view: ResolvedView): 'all' | 'latest' | 'first' {
  if (isPieChart(view)) {
    return 'all';
  }
  return hasDateAxis(view) ? 'latest' : 'first';
}

/** Groups without a day come last. */
function compareDays({ day: first }: ChartGroup, { day: second }: ChartGroup): number {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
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

function sortByValue(
  groups: readonly ChartGroup[],
  aggregation: Aggregation,
  dir: SortRule['dir'],
  limit: number,
): ChartGroup[] {
  const sign = dir === 'asc' ? 1 : -1;
  const entries = groups.map((group) => ({
    group,
    value: getTotal(group, aggregation).value ?? 0,
  }));
  const firstEntries = selectFirstItems(
    entries,
    (first, second) => sign * (first.value - second.value),
    limit,
  );
  return firstEntries.map(({ group }) => group);
}

/** Orders the groups of a chart with an aggregation. It may omit those beyond the limit. */
export function sortChartGroups(
  groups: readonly ChartGroup[],
  view: ResolvedView,
  { columns, aggregation, locale }: { columns: Column[]; aggregation: Aggregation; locale: string },
): ChartGroup[] {
  const { valueSort, rowSorts } = splitSorts(view);
  const rows = rowSorts.length > 0 ? groups.flatMap((group) => group.rows) : [];
  const sortedGroups = sortGroups(groups, createRowComparator({ columns, rows }, rowSorts, locale));
  const valueDirection = isPieChart(view) ? 'desc' : valueSort?.dir;
  if (valueDirection) {
    const limit = getPointLimitPolicy(view) === 'first' ? view.rowLimit : Infinity;
    return sortByValue(sortedGroups, aggregation, valueDirection, limit);
  }
  return hasDateAxis(view) && rowSorts.length === 0 ? sortedGroups.sort(compareDays) : sortedGroups;
}

/** Orders the rows of a chart without an aggregation. Dates are chronological unless it sorts. */
export function sortChartRows(table: Table, view: ResolvedView, locale: string): Row[] {
  const xColumn = view.slots.x?.column;
  const isChronological = xColumn?.type === 'date' && view.sorts.length === 0;
  const sorts = isChronological ? [{ column: xColumn.name, dir: 'asc' as const }] : view.sorts;
  return sortRows(table, sorts, locale);
}

export function limitChartGroups(groups: ChartGroup[], view: ResolvedView): ChartGroup[] {
  const policy = getPointLimitPolicy(view);
  if (groups.length <= view.rowLimit || policy === 'all') {
    return groups;
  }
  if (policy === 'first') {
    return groups.slice(0, view.rowLimit);
  }
  const datedGroups = groups.filter((group) => group.day !== null);
  const latestGroups = new Set(datedGroups.sort(compareDays).slice(-view.rowLimit));
  return groups.filter((group) => latestGroups.has(group));
}
