// A day is an ISO string (`2027-01-09`), so days compare as strings. Arithmetic runs in UTC, where
// every day has 24 hours, on day numbers, which count the days since 1970-01-01.

export const DAY_LENGTH = '2027-01-09'.length;
export const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;
const SHORTEST_MONTH_DAY_COUNT = 28;
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
const MIN_DAY_NUMBER = getDayNumber('0000-01-01');
const MAX_DAY_NUMBER = getDayNumber('9999-12-31');
const FIRST_MONDAY_NUMBER = getDayNumber('1970-01-05');

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `-00` to `-31`. Reading them is quicker than padding each month and day. */
const DATE_SEGMENTS = Array.from({ length: 32 }, (_, value) => `-${padTwoDigits(value)}`);

/** `month` is 1 to 12, and `dayOfMonth` is 1 to 31. */
export function formatDay(year: number, month: number, dayOfMonth: number): string {
  return `${year}`.padStart(4, '0') + DATE_SEGMENTS[month] + DATE_SEGMENTS[dayOfMonth];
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

export function getDayNumber(day: string): number {
  return Date.parse(day) / MILLISECONDS_PER_DAY;
}

/** Rejects NaN, and a day whose year does not have four digits. */
export function isValidDayNumber(dayNumber: number): boolean {
  return dayNumber >= MIN_DAY_NUMBER && dayNumber <= MAX_DAY_NUMBER;
}

/** Returns the day number of `date` in the device's time zone. */
export function getLocalDayNumber(date: Date): number {
  const wallClockTime = date.getTime() - date.getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return Math.floor(wallClockTime / MILLISECONDS_PER_DAY);
}

export function formatDayNumber(dayNumber: number): string {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return formatDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** The result stops at 9999-12-31, since a longer year would not compare as a string. */
export function addDays(day: string, dayCount: number): string {
  return formatDayNumber(Math.min(getDayNumber(day) + dayCount, MAX_DAY_NUMBER));
}

/** The result is negative when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return getDayNumber(endDay) - getDayNumber(startDay);
}

/** Returns the day number of the Monday on or before `dayNumber`. */
export function getWeekStartNumber(dayNumber: number): number {
  const weekIndex = Math.floor((dayNumber - FIRST_MONDAY_NUMBER) / DAYS_PER_WEEK);
  return FIRST_MONDAY_NUMBER + weekIndex * DAYS_PER_WEEK;
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: string): string {
  return formatDayNumber(getWeekStartNumber(getDayNumber(day)));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: string, monthOffset = 0): string {
  const { year, month } = splitDay(day);
  const monthIndex = year * MONTHS_PER_YEAR + month - 1 + monthOffset;
  return formatDay(Math.floor(monthIndex / MONTHS_PER_YEAR), (monthIndex % MONTHS_PER_YEAR) + 1, 1);
}
