// A pie keeps every slice, a date series its latest points, and any other chart its first.

import { computeAggregate, MAX_ROUNDING_RATIO } from '@/engine/pipeline/aggregate';
import type { ChartGroup } from '@/engine/pipeline/chart-groups';
import {
  compareDays,
  getValueSortSign,
  hasDateAxis,
  isPieChart,
} from '@/engine/pipeline/chart-order';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';

export function getPointLimit(view: ResolvedView): number {
  return isPieChart(view) ? Infinity : view.rowLimit;
}

/** Keeps the `count` groups of lowest key in their order, and any that rounding can tie with one. */
function selectLowestGroups(
  groups: ChartGroup[],
  getKey: (group: ChartGroup) => number,
  count: number,
): ChartGroup[] {
  if (groups.length <= count) {
    return groups;
  }
  const keys = groups.map(getKey);
  // A typed array sorts without a comparator, whose calls would dominate the time.
  const lastKey = new Float64Array(keys).sort()[count - 1];
  const maxKey = lastKey + Math.abs(lastKey) * MAX_ROUNDING_RATIO;
  return groups.filter((_, index) => keys[index] <= maxKey);
}

function selectLatestGroups(groups: ChartGroup[], count: number): ChartGroup[] {
  const datedGroups = groups.filter((group) => group.dayNumber !== null);
  const candidates = selectLowestGroups(datedGroups, (group) => -(group.dayNumber ?? 0), count);
  if (candidates.length <= count) {
    return candidates;
  }
  // Without an aggregation, several groups can share the earliest day.
  const latestGroups = new Set(candidates.slice().sort(compareDays).slice(-count));
  return candidates.filter((group) => latestGroups.has(group));
}

/**
 * Drops the groups whose date or value puts them beyond the limit, so that few are sorted.
 * `createChartPoints` applies the limit to the rest, once they are in order.
 */
export function selectCandidateGroups(groups: ChartGroup[], view: ResolvedView): ChartGroup[] {
  const limit = getPointLimit(view);
  if (groups.length <= limit) {
    return groups;
  }
  if (hasDateAxis(view)) {
    return selectLatestGroups(groups, limit);
  }
  const { aggregation } = view;
  const sign = getValueSortSign(view);
  return aggregation && sign !== null
    ? selectLowestGroups(groups, (group) => sign * computeAggregate(group, aggregation), limit)
    : groups;
}
