import type { Aggregation } from '@/engine/configuration';
import { getTotal, mergeSummaries } from '@/engine/pipeline/aggregate';
import {
  type ChartGroup,
  type ChartGroupOptions,
  summarizeByRow,
  summarizeByValue,
} from '@/engine/pipeline/chart-groups';
import { selectCandidateGroups } from '@/engine/pipeline/chart-limit';
import {
  isPieChart,
  sortChartGroups,
  sortChartRows,
  splitSorts,
} from '@/engine/pipeline/chart-order';
import { createChartPoints } from '@/engine/pipeline/chart-points';
import type { ChartData, TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import type { Table } from '@/engine/table/table';

/** The largest finite number of 15 digits. A larger one can round to infinity. */
const MAX_MAGNITUDE = 1.79769313486231e308;
const PLAIN_SUM: Aggregation = { function: 'sum', dateBucket: null, invertSign: false };
const EMPTY_CHART: ChartData = {
  points: [],
  pointCount: 0,
  total: { value: null, skippedCellCount: 0 },
};

/** The first row of a group is enough for a sort on x and for a format rule on the aggregate. */
function needsAllRows(view: ResolvedView, { xColumn, yColumn }: ChartGroupOptions): boolean {
  const { rowSorts } = splitSorts(view);
  const sortsOtherColumn = rowSorts.some(({ column }) => column !== xColumn.name);
  return sortsOtherColumn || view.compiledFormats.some(({ column }) => column !== yColumn);
}

/** A pie cannot draw a negative value, so such a group keeps only its count of skipped cells. */
function clearIfNegative(group: ChartGroup, aggregation: Aggregation): ChartGroup {
  const { value } = getTotal(group, aggregation);
  return value !== null && value < 0 ? { ...group, count: 0, accumulator: 0 } : group;
}

/** `table` holds every filtered row. */
export function computeChartData(
  table: Table,
  view: ResolvedView,
  locale: string,
): TotalRowCounts & { chart: ChartData } {
  const aggregation = view.aggregation ?? PLAIN_SUM;
  const isCount = aggregation.function === 'count';
  const xColumn = view.slots.x?.column;
  const yColumn = isCount ? null : (view.slots.y?.column ?? null);
  if (!xColumn || (!yColumn && !isCount)) {
    return { chart: EMPTY_CHART, excludedTotalRowCount: 0, possibleTotalRowCount: 0 };
  }
  const options = { columns: table.columns, xColumn, yColumn, aggregation, locale };
  const { groups, ...counts } = view.aggregation
    ? summarizeByValue(table.rows, { ...options, keepsAllRows: needsAllRows(view, options) })
    : summarizeByRow(sortChartRows(table, view, locale), options);

  const countedGroups = isPieChart(view)
    ? groups.map((group) => clearIfNegative(group, aggregation))
    : groups;
  const filledGroups = countedGroups.filter(
    (group) => group.count > 0 && Math.abs(group.accumulator) <= MAX_MAGNITUDE,
  );
  const candidates = selectCandidateGroups(filledGroups, view);
  const sortedGroups = view.aggregation ? sortChartGroups(candidates, view, options) : candidates;
  return {
    chart: {
      points: createChartPoints(sortedGroups, view, options),
      pointCount: filledGroups.length,
      total: getTotal(mergeSummaries(countedGroups, aggregation), aggregation),
    },
    ...counts,
  };
}
