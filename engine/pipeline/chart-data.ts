import type { Aggregation } from '@/engine/configuration';
import {
  EMPTY_SUMMARY,
  getTotal,
  mergeSummaries,
  summarizeNumbers,
} from '@/engine/pipeline/aggregate';
import type { CompiledFormat } from '@/engine/pipeline/format-rules';
import { createGroup, getBucketDay, type Group, groupRows } from '@/engine/pipeline/group-rows';
import type { ChartData, ChartPoint, ViewRules } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { sortRows } from '@/engine/pipeline/sort-rows';
import { replaceCell } from '@/engine/table/cell-values';
import type { Column, Table } from '@/engine/table/table';

const PLAIN_SUM: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };
const EMPTY_CHART: ChartData = { points: [], total: { value: null, skippedCellCount: 0 } };

function isPieChart(view: ViewRules): boolean {
  return view.chartType === 'pie' || view.chartType === 'doughnut';
}

/** A rule on `aggregatedColumn` tests the point's value. Any other must match all of its rows. */
function getPointColor(
  { rows }: Group,
  value: number,
  aggregatedColumn: Column | null,
  formats: readonly CompiledFormat[],
): string | null {
  const match = formats.find(({ column, matchesRow }) =>
    column === aggregatedColumn
      ? matchesRow(replaceCell(rows[0], column.name, value))
      : rows.every(matchesRow),
  );
  return match?.textColor ?? null;
}

/** Points without a day come last. */
function compareDays(first: ChartPoint, second: ChartPoint): number {
  if (first.day === second.day) {
    return 0;
  }
  return second.day === null || (first.day !== null && first.day < second.day) ? -1 : 1;
}

function orderAggregatedPoints(points: ChartPoint[], view: ResolvedView): ChartPoint[] {
  const [firstSort] = view.sorts;
  const valueDirection = firstSort?.column === view.slots.y?.column?.name ? firstSort?.dir : null;
  if (isPieChart(view) || valueDirection === 'desc') {
    return points.sort((first, second) => second.value - first.value);
  }
  if (valueDirection === 'asc') {
    return points.sort((first, second) => first.value - second.value);
  }
  return firstSort ? points : points.sort(compareDays);
}

/** A pie keeps every slice, a date series its latest points, and any other chart its first. */
function limitPoints(points: ChartPoint[], view: ResolvedView): ChartPoint[] {
  if (points.length <= view.rowLimit || isPieChart(view)) {
    return points;
  }
  if (view.slots.x?.column?.type !== 'date') {
    return points.slice(0, view.rowLimit);
  }
  const datedPoints = points.filter((point) => point.day !== null);
  const latestPoints = new Set(datedPoints.sort(compareDays).slice(-view.rowLimit));
  return points.filter((point) => latestPoints.has(point));
}

/** Returns the rows of each point: one row, or with an aggregation all rows of one x value. */
function getPointGroups(
  table: Table,
  view: ResolvedView,
  xColumn: Column,
  locale: string,
): Group[] {
  if (view.aggregation) {
    return groupRows(sortRows(table, view.sorts, locale), xColumn, view.aggregation.dateBucket);
  }
  const isChronological = xColumn.type === 'date' && view.sorts.length === 0;
  const sorts = isChronological ? [{ column: xColumn.name, dir: 'asc' as const }] : view.sorts;
  return sortRows(table, sorts, locale).map((row) => createGroup([row], xColumn.name));
}

/** `table` holds every filtered row except the user's Total rows. */
export function computeChartData(table: Table, view: ResolvedView, locale: string): ChartData {
  const aggregation = view.aggregation ?? PLAIN_SUM;
  const isCount = aggregation.function === 'count';
  const xColumn = view.slots.x?.column;
  const yColumn = isCount ? null : (view.slots.y?.column ?? null);
  if (!xColumn || (!yColumn && !isCount)) {
    return EMPTY_CHART;
  }
  const aggregatedColumn = view.aggregation ? yColumn : null;

  const points: ChartPoint[] = [];
  let chartSummary = EMPTY_SUMMARY;
  for (const group of getPointGroups(table, view, xColumn, locale)) {
    const summary = yColumn
      ? summarizeNumbers(group.rows, yColumn.name, locale)
      : { ...EMPTY_SUMMARY, count: group.rows.length };
    const { value } = getTotal(summary, aggregation);
    if (value !== null && value < 0 && isPieChart(view)) {
      continue;
    }
    chartSummary = mergeSummaries(chartSummary, summary);
    if (value !== null) {
      points.push({
        label: group.label,
        day: xColumn.type === 'date' ? getBucketDay(group.value, aggregation.dateBucket) : null,
        value,
        textColor: getPointColor(group, value, aggregatedColumn, view.compiledFormats),
      });
    }
  }

  const orderedPoints = view.aggregation ? orderAggregatedPoints(points, view) : points;
  return { points: limitPoints(orderedPoints, view), total: getTotal(chartSummary, aggregation) };
}
