// A day is an ISO string (`2027-01-09`), so days compare as strings. Arithmetic runs in UTC, where
// every day has 24 hours.

export const DAY_LENGTH = '2027-01-09'.length;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const SHORTEST_MONTH_DAY_COUNT = 28;
const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_TIMESTAMP = Date.parse('9999-12-31');

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `month` is 1 to 12. */
export function formatDay(year: number, month: number, dayOfMonth: number): string {
  return `${String(year).padStart(4, '0')}-${padTwoDigits(month)}-${padTwoDigits(dayOfMonth)}`;
}

/** `month` is 1 to 12. */
function getMonthDayCount(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isValidDay(year: number, month: number, dayOfMonth: number): boolean {
  if (month < 1 || month > MONTHS_PER_YEAR || dayOfMonth < 1) {
    return false;
  }
  return dayOfMonth <= SHORTEST_MONTH_DAY_COUNT || dayOfMonth <= getMonthDayCount(year, month);
}

export function splitDay(day: string): { year: number; month: number; dayOfMonth: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

/** 29 February falls on 28 February in other years. */
export function getAnniversary(day: string, year: number): string {
  const { month, dayOfMonth } = splitDay(day);
  return formatDay(year, month, Math.min(dayOfMonth, getMonthDayCount(year, month)));
}

/** Returns the day of `date` in the device's time zone. */
export function getLocalDay(date: Date): string {
  return formatDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the start of `day` in the device's time zone. */
export function getLocalMidnight(day: string): Date {
  const { year, month, dayOfMonth } = splitDay(day);
  return new Date(year, month - 1, dayOfMonth);
}

/** The result stops at 9999-12-31, since a longer year would not compare as a string. */
export function addDays(day: string, dayCount: number): string {
  const date = new Date(Math.min(Date.parse(day) + dayCount * MILLISECONDS_PER_DAY, MAX_TIMESTAMP));
  return formatDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** The result is negative when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / MILLISECONDS_PER_DAY;
}

/** Monday is 0 and Sunday is 6. */
function getWeekdayIndex(day: string): number {
  return (new Date(day).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: string): string {
  return addDays(day, -getWeekdayIndex(day));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: string, monthOffset = 0): string {
  const { year, month } = splitDay(day);
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthOffset;
  return formatDay(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1, 1);
}
