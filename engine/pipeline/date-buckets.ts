import type { Aggregation } from '@/engine/configuration';
import { getDateCellDayNumber, WALL_CLOCK_LENGTH } from '@/engine/pipeline/date-ranges';
import { getDayNumber, getLocalDayNumber, getWeekStartNumber } from '@/engine/table/calendar-days';
import { memoizeByKey } from '@/engine/table/memoize';

const MONTH_PREFIX_LENGTH = '2027-01-'.length;

interface Month {
  readonly firstDayNumber: number;
  /** The dates from `innerStart` up to `innerEnd` are within the month in every time zone. */
  readonly innerStart: string;
  readonly innerEnd: string;
}

/** A time zone moves a date by two days at most, and the shortest month has 28. */
function describeMonth(prefix: string): Month {
  return {
    firstDayNumber: getDayNumber(`${prefix}01`),
    innerStart: `${prefix}03`,
    innerEnd: `${prefix}27`,
  };
}

/** Conversion to the device's time zone is slow, so it runs only where it can change the month. */
function createMonthReader(): (date: string) => number {
  const getMonth = memoizeByKey(describeMonth);
  return (date) => {
    const { firstDayNumber, innerStart, innerEnd } = getMonth(date.slice(0, MONTH_PREFIX_LENGTH));
    if ((date >= innerStart && date < innerEnd) || date.length <= WALL_CLOCK_LENGTH) {
      return firstDayNumber;
    }
    const localDate = new Date(date);
    return getLocalDayNumber(localDate) - localDate.getDate() + 1;
  };
}

/** Returns a function from a date cell to the day number of its bucket's first day. */
export function createBucketReader(bucket: Aggregation['dateBucket']): (date: string) => number {
  if (bucket === 'week') {
    return (date) => getWeekStartNumber(getDateCellDayNumber(date));
  }
  return bucket === 'month' ? createMonthReader() : getDateCellDayNumber;
}
