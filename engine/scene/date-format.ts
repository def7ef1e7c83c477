import { fillLabel } from '@/engine/scene/labels';
import type { FormatContext } from '@/engine/scene/scene-input';
import { countDaysBetween, getLocalDay, splitDay } from '@/engine/table/calendar-days';
import { memoizeByKey } from '@/engine/table/memoize';

const DATE_STYLES = {
  time12Hour: { hour: 'numeric', minute: '2-digit' },
  time24Hour: { hour: '2-digit', minute: '2-digit' },
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDayMonth: { day: 'numeric', month: 'long' },
  longDayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  longMonth: { month: 'long' },
  monthYear: { month: 'short', year: 'numeric' },
  longMonthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Days up to this far from today are named relative to it. */
const NEAR_DAY_COUNT = 6;

const COMMON_OPTIONS: Intl.DateTimeFormatOptions = {
  // A formatter keeps the time zone of its construction. UTC stays right when the device's changes.
  timeZone: 'UTC',
  // Hermes on Android resolves a tag that it has no data for, such as `fr-US`, to the device's
  // locale with 'best fit'. With 'lookup' it resolves to `fr` and keeps the hour cycle.
  localeMatcher: 'lookup',
};

// Constructing a formatter costs far more than building a whole scene.
const getFormatters = memoizeByKey((locale: string) =>
  memoizeByKey(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], ...COMMON_OPTIONS }),
  ),
);

// `timeStyle: 'short'` would choose the padding, but Hermes on iOS then ignores the hour cycle.
const getTimeFormatter = memoizeByKey((locale: string) => {
  const formatter = getFormatters(locale)('time24Hour');
  return formatter.resolvedOptions().hour12 ? getFormatters(locale)('time12Hour') : formatter;
});

export function formatCalendarDay(day: string, style: DateStyle, locale: string): string {
  return getFormatters(locale)(style).format(Date.parse(day));
}

/** Formats the time of `date` in the device's time zone. */
export function formatTime(date: Date, locale: string): string {
  return getTimeFormatter(locale).format(Date.UTC(1970, 0, 1, date.getHours(), date.getMinutes()));
}

/** Includes the year only when it is not the current one. */
export function formatShortDay(day: string, { now, locale }: FormatContext): string {
  const isThisYear = splitDay(day).year === now.getFullYear();
  return formatCalendarDay(day, isThisYear ? 'dayMonth' : 'dayMonthYear', locale);
}

/** Returns "Yesterday", "Today", "In 3 days" and so on, or null for a day that is not near. */
export function formatRelativeDay(
  day: string,
  { now, labels }: FormatContext,
  maxFutureDayCount: number = NEAR_DAY_COUNT,
): string | null {
  const offset = countDaysBetween(getLocalDay(now), day);
  if (offset < -NEAR_DAY_COUNT || offset > maxFutureDayCount) {
    return null;
  }
  if (Math.abs(offset) <= 1) {
    return [labels.yesterday, labels.today, labels.tomorrow][offset + 1];
  }
  return fillLabel(offset > 0 ? labels.inDays : labels.daysAgo, { number: Math.abs(offset) });
}

/**
 * Formats the time in "Updated 09:41", with the day when it is not today. The short form then has
 * the day alone.
 */
export function formatFetchTime(
  fetchedAt: Date,
  context: FormatContext,
  length: 'long' | 'short' = 'long',
): string {
  const { now, locale, labels } = context;
  const day = getLocalDay(fetchedAt);
  const age = countDaysBetween(day, getLocalDay(now));
  const time = formatTime(fetchedAt, locale);
  if (age <= 0) {
    return time;
  }
  const dayText =
    age <= NEAR_DAY_COUNT
      ? formatCalendarDay(day, 'weekday', locale)
      : formatShortDay(day, context);
  if (length === 'short') {
    return age === 1 ? labels.yesterday : dayText;
  }
  return age === 1 ? fillLabel(labels.yesterdayAt, { time }) : `${dayText} ${time}`;
}
