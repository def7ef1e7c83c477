import type { Aggregation } from '@/engine/configuration';
import { computeAggregate, roundAggregate } from '@/engine/pipeline/aggregate';
import type { ChartGroup, ChartGroupOptions } from '@/engine/pipeline/chart-groups';
import { getPointLimit } from '@/engine/pipeline/chart-limit';
import { getValueSortSign } from '@/engine/pipeline/chart-order';
import type { CompiledFormat } from '@/engine/pipeline/format-rules';
import { getGroupLabel } from '@/engine/pipeline/group-rows';
import type { ChartPoint } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { DAY_LENGTH, formatDayNumber } from '@/engine/table/calendar-days';
import { replaceCell } from '@/engine/table/cell-values';
import type { Column } from '@/engine/table/table';

/** A rule on `aggregatedColumn` tests the point's value. Any other must match all of its rows. */
function getPointColor(
  { firstRow, rows }: ChartGroup,
  value: number,
  aggregatedColumn: Column | null,
  formats: readonly CompiledFormat[],
): string | undefined {
  const match = formats.find(({ column, matchesRow }) =>
    column === aggregatedColumn
      ? matchesRow(replaceCell(firstRow, column.name, value))
      : (rows ?? [firstRow]).every(matchesRow),
  );
  return match?.textColor;
}

function getPointDay({ dayNumber, value }: ChartGroup, { dateBucket }: Aggregation): string | null {
  if (dayNumber === null) {
    return null;
  }
  // Formatting is slow, and in a daily series the cell usually holds the result.
  const isDaily = dateBucket === null || dateBucket === 'day';
  return isDaily && typeof value === 'string' && value.length === DAY_LENGTH
    ? value
    : formatDayNumber(dayNumber);
}

function createPoints(
  groups: readonly ChartGroup[],
  view: ResolvedView,
  { xColumn, yColumn, aggregation }: ChartGroupOptions,
): ChartPoint[] {
  const aggregatedColumn = view.aggregation ? yColumn : null;
  const formats = view.compiledFormats;
  const hasFormats = formats.length > 0;
  return groups.map((group) => {
    const value = roundAggregate(computeAggregate(group, aggregation));
    return {
      label: getGroupLabel(group.firstRow, xColumn.name),
      day: getPointDay(group, aggregation),
      value,
      textColor: hasFormats ? getPointColor(group, value, aggregatedColumn, formats) : undefined,
    };
  });
}

/** Applies the sort on the points' values and the limit. Equal values keep the order of `groups`. */
export function createChartPoints(
  groups: readonly ChartGroup[],
  view: ResolvedView,
  options: ChartGroupOptions,
): ChartPoint[] {
  const limit = getPointLimit(view);
  const sign = getValueSortSign(view);
  if (sign === null) {
    return createPoints(groups.slice(0, limit), view, options);
  }
  return createPoints(groups, view, options)
    .sort((first, second) => sign * (first.value - second.value))
    .slice(0, limit);
}
