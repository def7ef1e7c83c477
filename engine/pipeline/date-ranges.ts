import type { Operator } from '@/engine/configuration';
import {
  addDays,
  DAY_LENGTH,
  DAYS_PER_WEEK,
  getLocalDay,
  getMonthStart,
  getWeekStart,
} from '@/engine/table/calendar-days';

/** The days from `start` up to, but excluding, `end`. An omitted bound is open. */
export interface DayRange {
  readonly start?: string;
  readonly end?: string;
}

/** Keeps day arithmetic on a typed count within four-digit years. */
export const MAX_DAY_COUNT = 365_000;
/** UTC offsets span 26 hours, so conversion moves a timestamp by two days at most. */
export const MAX_ZONE_SHIFT_DAYS = 2;
/** A longer date cell is a timestamp with a time zone. */
export const WALL_CLOCK_LENGTH = '2027-01-09T08:30:00'.length;
// As strings, these precede and follow every ISO date.
export const MIN_DATE_KEY = '';
export const MAX_DATE_KEY = '~';

/** `getCalendarDay` without the validation, since every string of a date column is an ISO date. */
export function getDateCellDay(date: string): string {
  return date.length > WALL_CLOCK_LENGTH ? getLocalDay(new Date(date)) : date.slice(0, DAY_LENGTH);
}

export function getWeekRange(day: string): Required<DayRange> {
  const start = getWeekStart(day);
  return { start, end: addDays(start, DAYS_PER_WEEK) };
}

export function getMonthRange(day: string): Required<DayRange> {
  return { start: getMonthStart(day), end: getMonthStart(day, 1) };
}

/** The operators whose result depends on today's date. */
export const RELATIVE_DAY_RANGES: Partial<
  Record<Operator, (today: string, dayCount: number | null) => DayRange>
> = {
  today: (today) => ({ start: today, end: addDays(today, 1) }),
  thisWeek: getWeekRange,
  nextWeek: (today) => getWeekRange(addDays(today, DAYS_PER_WEEK)),
  beforeToday: (today) => ({ end: today }),
  onOrBeforeToday: (today) => ({ end: addDays(today, 1) }),
  withinNextDays: (today, dayCount) => {
    const isValid = dayCount !== null && dayCount >= 0;
    const length = isValid ? Math.min(Math.floor(dayCount), MAX_DAY_COUNT) + 1 : 0;
    return { start: today, end: addDays(today, length) };
  },
  thisMonth: getMonthRange,
  lastMonth: (today) => getMonthRange(getMonthStart(today, -1)),
};
