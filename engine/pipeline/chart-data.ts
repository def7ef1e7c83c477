import type { Aggregation } from '@/engine/configuration';
import { getTotal, mergeSummaries } from '@/engine/pipeline/aggregate';
import {
  type ChartGroup,
  type ChartGroupOptions,
  summarizeByRow,
  summarizeByValue,
} from '@/engine/pipeline/chart-groups';
import {
  isPieChart,
  limitChartGroups,
  sortChartGroups,
  sortChartRows,
  splitSorts,
} from '@/engine/pipeline/chart-order';
import type { CompiledFormat } from '@/engine/pipeline/format-rules';
import { getGroupLabel } from '@/engine/pipeline/group-rows';
import type { ChartData, ChartPoint, TotalRowCounts } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { replaceCell } from '@/engine/table/cell-values';
import type { Column, Table } from '@/engine/table/table';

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

/** A rule on `aggregatedColumn` tests the point's value. Any other must match all of its rows. */
function getPointColor(
  { rows }: ChartGroup,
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

function createPoints(
  groups: readonly ChartGroup[],
  view: ResolvedView,
  { xColumn, yColumn, aggregation }: ChartGroupOptions,
): ChartPoint[] {
  const aggregatedColumn = view.aggregation ? yColumn : null;
  const points: ChartPoint[] = [];
  for (const group of groups) {
    const { value } = getTotal(group, aggregation);
    if (value !== null) {
      points.push({
        label: getGroupLabel(group.rows[0], xColumn.name),
        day: group.day,
        value,
        textColor: getPointColor(group, value, aggregatedColumn, view.compiledFormats),
      });
    }
  }
  return points;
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
    (group) => group.count > 0 && Number.isFinite(group.accumulator),
  );
  const sortedGroups = view.aggregation
    ? sortChartGroups(filledGroups, view, options)
    : filledGroups;
  return {
    chart: {
      points: createPoints(limitChartGroups(sortedGroups, view), view, options),
      pointCount: filledGroups.length,
      total: getTotal(mergeSummaries(countedGroups, aggregation), aggregation),
    },
    ...counts,
  };
}
