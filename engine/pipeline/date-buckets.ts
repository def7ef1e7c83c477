import type { Aggregation } from '@/engine/configuration';
import { getDateCellDay, WALL_CLOCK_LENGTH } from '@/engine/pipeline/date-ranges';
import { DAY_LENGTH, getWeekStart } from '@/engine/table/calendar-days';
import { memoizeByKey } from '@/engine/table/memoize';

const MONTH_PREFIX_LENGTH = '2027-01-'.length;

/** A time zone moves a date by two days at most, and the shortest month has 28. */
function isNearMonthBoundary(date: string): boolean {
  const dayOfMonth = date.slice(MONTH_PREFIX_LENGTH, DAY_LENGTH);
  return dayOfMonth <= '02' || dayOfMonth >= '27';
}

/** Conversion to the device's time zone is slow, so it runs only where it can change the month. */
function getFirstDayOfMonth(date: string): string {
  const needsConversion = date.length > WALL_CLOCK_LENGTH && isNearMonthBoundary(date);
  const dateInMonth = needsConversion ? getDateCellDay(date) : date;
  return `${dateInMonth.slice(0, MONTH_PREFIX_LENGTH)}01`;
}

/** Returns a function from a date cell to the first day of its bucket. */
export function createBucketReader(bucket: Aggregation['dateBucket']): (date: string) => string {
  if (bucket === 'week') {
    const getCachedWeekStart = memoizeByKey(getWeekStart);
    return (date) => getCachedWeekStart(getDateCellDay(date));
  }
  return bucket === 'month' ? getFirstDayOfMonth : getDateCellDay;
}
