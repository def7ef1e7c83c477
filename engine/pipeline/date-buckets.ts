import type { Aggregation } from '@/engine/configuration';
import { WALL_CLOCK_LENGTH } from '@/engine/pipeline/date-ranges';
import {
  DAY_LENGTH,
  getDayNumber,
  getLocalDayNumber,
  getWeekStartNumber,
} from '@/engine/table/calendar-days';
import { createTextCache, memoizeByKey } from '@/engine/table/memoize';

/** Maps a date cell to the day number of its bucket's first day. */
type BucketReader = (date: string) => number;

interface MonthBounds {
  readonly firstDayNumber: number;
  /** The dates from `innerStart` up to `innerEnd` are within the month in every time zone. */
  readonly innerStart: string;
  readonly innerEnd: string;
}

const MONTH_PREFIX_LENGTH = '2027-01-'.length;

function createDayReader(): BucketReader {
  const getCachedDayNumber = memoizeByKey(getDayNumber);
  return (date) => {
    const { length } = date;
    if (length > WALL_CLOCK_LENGTH) {
      return getLocalDayNumber(new Date(date));
    }
    return length > DAY_LENGTH ? getCachedDayNumber(date.slice(0, DAY_LENGTH)) : getDayNumber(date);
  };
}

function createWeekReader(): BucketReader {
  const readDayNumber = createDayReader();
  return (date) => getWeekStartNumber(readDayNumber(date));
}

/** A time zone moves a date by two days at most, and the shortest month has 28. */
function getMonthBounds(prefix: string): MonthBounds {
  return {
    firstDayNumber: getDayNumber(`${prefix}01`),
    innerStart: `${prefix}03`,
    innerEnd: `${prefix}27`,
  };
}

/** Conversion to the device's time zone is slow, so it runs only where it can change the month. */
function createMonthReader(): BucketReader {
  const boundsByPrefix = createTextCache<MonthBounds>();
  return (date) => {
    const prefix = date.slice(0, MONTH_PREFIX_LENGTH);
    const bounds = (boundsByPrefix[prefix] ??= getMonthBounds(prefix));
    if (date.length <= WALL_CLOCK_LENGTH || (date >= bounds.innerStart && date < bounds.innerEnd)) {
      return bounds.firstDayNumber;
    }
    const localDate = new Date(date);
    return getLocalDayNumber(localDate) - localDate.getDate() + 1;
  };
}

export function createBucketReader(bucket: Aggregation['dateBucket']): BucketReader {
  if (bucket === 'month') {
    return createMonthReader();
  }
  return bucket === 'week' ? createWeekReader() : createDayReader();
}
