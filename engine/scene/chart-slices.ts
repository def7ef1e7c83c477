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

/** Returns at most `maxSliceCount` slices, largest first. The last one sums those that do not fit. */
export function mergeSlices(
  points: readonly ChartPoint[],
  maxSliceCount: number,
  otherLabel: string,
): ChartPoint[] {
  const slices = [...points].sort((first, second) => second.value - first.value);
  if (slices.length <= maxSliceCount) {
    return slices;
  }
  // The user's own "Other" category joins the merged slice, so that the legend has only one.
  const isOther = (slice: ChartPoint): boolean =>
    slice.label.toLowerCase() === otherLabel.toLowerCase();
  const keptSlices = slices
    .slice(0, maxSliceCount)
    .filter((slice) => !isOther(slice))
    .slice(0, maxSliceCount - 1);
  const mergedValues = slices
    .filter((slice) => !keptSlices.includes(slice))
    .map((slice) => slice.value);
  return [
    ...keptSlices,
    { label: otherLabel, day: null, value: sumNumbers(mergedValues), textColor: null },
  ];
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
