import type { Aggregation } from '@/engine/configuration';
import type { ChartPoint } from '@/engine/pipeline/pipeline-result';
import { ensureContrast } from '@/engine/scene/colors';
import { formatCalendarDay, formatShortDay } from '@/engine/scene/date-format';
import { sumNumbers } from '@/engine/scene/frames';
import type { FormatContext } from '@/engine/scene/scene-input';

export const SERIES_COLORS = [
  '#1592B4',
  '#F5B92E',
  '#EE7860',
  '#5DB877',
  '#8C7AE0',
  '#E06FA8',
  '#8A98A0',
] as const;

/** Enough to tell a slice from the background. The legend carries the values. */
const MIN_SERIES_CONTRAST = 1.7;

export function getSeriesColor(index: number, background: string): string {
  return ensureContrast(
    SERIES_COLORS[index % SERIES_COLORS.length],
    background,
    MIN_SERIES_CONTRAST,
  );
}

/** A pie can have a point for every row, so only the largest go through the slower object sort. */
function findLargestPoints(points: readonly ChartPoint[], count: number): ChartPoint[] {
  const threshold =
    new Float64Array(points.map((point) => point.value)).sort().at(-count) ?? -Infinity;
  return points
    .filter((point) => point.value >= threshold)
    .sort((first, second) => second.value - first.value)
    .slice(0, count);
}

/** Returns at most `maxSliceCount` slices, largest first. The last one sums those that do not fit. */
export function mergeSlices(
  points: readonly ChartPoint[],
  maxSliceCount: number,
  otherLabel: string,
): ChartPoint[] {
  const largestPoints = findLargestPoints(points, maxSliceCount);
  if (points.length <= maxSliceCount) {
    return largestPoints;
  }
  // The user's own "Other" category joins the merged slice, so that the legend has only one.
  const slices = largestPoints
    .filter((point) => point.label.toLowerCase() !== otherLabel.toLowerCase())
    .slice(0, maxSliceCount - 1);
  const value = sumNumbers(points.map((point) => (slices.includes(point) ? 0 : point.value)));
  return [...slices, { label: otherLabel, day: null, value }];
}

export function formatPointLabel(
  { day, label }: ChartPoint,
  aggregation: Aggregation | null,
  context: FormatContext,
): string {
  if (day === null) {
    return label === '' ? context.labels.noValue : label;
  }
  return aggregation?.dateBucket === 'month'
    ? formatCalendarDay(day, 'monthYear', context.locale)
    : formatShortDay(day, context);
}
