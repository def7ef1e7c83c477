import type { Aggregation } from '@/engine/configuration';
import {
  createCellAccumulator,
  createSummary,
  getTotal,
  mergeSummaries,
  type Summary,
} from '@/engine/pipeline/aggregate';
import { summarizeByRow, summarizeByValue } from '@/engine/pipeline/chart-groups';
import type { CompiledFormat } from '@/engine/pipeline/format-rules';
import { getBucketDay, type Group } from '@/engine/pipeline/group-rows';
import type { ChartData, ChartPoint, ViewRules } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { replaceCell } from '@/engine/table/cell-values';
import type { Column, Table } from '@/engine/table/table';

const PLAIN_SUM: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };
const EMPTY_CHART: ChartData = {
  points: [],
  pointCount: 0,
  total: { value: null, skippedCellCount: 0 },
};

function isPieChart(view: ViewRules): boolean {
  return view.chartType === 'pie' || view.chartType === 'doughnut';
}

/** A rule on `aggregatedColumn` tests the point's value. Any other must match all of its rows. */
function getPointColor(
  { rows }: Group,
  value: number,
  aggregatedColumn: Column | null,
  formats: readonly CompiledFormat[],
): string | undefined {
  const match = formats.find(({ column, matchesRow }) =>
    column === aggregatedColumn
      ? matchesRow(replaceCell(rows[0], column.name, value))
      : rows.every(matchesRow),
  );
  return match?.textColor;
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

function countRow(summary: Summary): void {
  summary.count++;
}

/** `table` holds every filtered row. */
export function computeChartData(
  table: Table,
  view: ResolvedView,
  locale: string,
): { chart: ChartData; excludedTotalRowCount: number; possibleTotalRowCount: number } {
  const aggregation = view.aggregation ?? PLAIN_SUM;
  const isCount = aggregation.function === 'count';
  const xColumn = view.slots.x?.column;
  const yColumn = isCount ? null : (view.slots.y?.column ?? null);
  if (!xColumn || (!yColumn && !isCount)) {
    return { chart: EMPTY_CHART, excludedTotalRowCount: 0, possibleTotalRowCount: 0 };
  }
  const aggregatedColumn = view.aggregation ? yColumn : null;
  const addRow = yColumn ? createCellAccumulator(yColumn.name, aggregation, locale) : countRow;
  const isSummed = aggregation.function === 'sum' || aggregation.function === 'average';
  const summedColumnName = yColumn && isSummed ? yColumn.name : null;
  const summarizeRows = view.aggregation ? summarizeByValue : summarizeByRow;
  const { groups, ...counts } = summarizeRows(table, {
    view,
    xColumn,
    addRow,
    summedColumnName,
    locale,
  });

  const points: ChartPoint[] = [];
  let chartSummary = createSummary();
  for (const group of groups) {
    const { value } = getTotal(group.summary, aggregation);
    if (value !== null && value < 0 && isPieChart(view)) {
      chartSummary.skippedCellCount += group.summary.skippedCellCount;
      continue;
    }
    chartSummary = mergeSummaries(chartSummary, group.summary, aggregation);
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
  return {
    chart: {
      points: limitPoints(orderedPoints, view),
      pointCount: points.length,
      total: getTotal(chartSummary, aggregation),
    },
    ...counts,
  };
}
