import {
  type DayRange,
  getDateCellDay,
  MAX_DATE_KEY,
  MAX_ZONE_SHIFT_DAYS,
  MIN_DATE_KEY,
} from '@/engine/pipeline/date-ranges';
import { addDays } from '@/engine/table/calendar-days';
import { getCalendarDay } from '@/engine/table/cell-values';
import type { Column, Row } from '@/engine/table/table';

function isInDayRange(day: string | null, { start, end }: DayRange): boolean {
  return day !== null && (!start || day >= start) && (!end || day < end);
}

/** Moves both bounds outward by `dayCount` days, or inward when it is negative. */
function widenRange({ start, end }: DayRange, dayCount: number): Required<DayRange> {
  return {
    start: start ? addDays(start, -dayCount) : MIN_DATE_KEY,
    end: end ? addDays(end, dayCount) : MAX_DATE_KEY,
  };
}

export function compileDayRange({ name, type }: Column, range: DayRange): (row: Row) => boolean {
  if (type !== 'date') {
    return (row) => isInDayRange(getCalendarDay(row.cells[name]), range);
  }
  // ISO strings compare in date order, so only the dates near a bound are parsed.
  const { start } = range;
  const { start: outerStart, end: outerEnd } = widenRange(range, MAX_ZONE_SHIFT_DAYS);
  const { start: innerStart, end: innerEnd } = widenRange(range, -MAX_ZONE_SHIFT_DAYS);
  return (row) => {
    const value = row.cells[name];
    if (typeof value !== 'string') {
      return false;
    }
    if (value >= innerEnd) {
      return value < outerEnd && isInDayRange(getDateCellDay(value), range);
    }
    if (start && value < innerStart) {
      return value >= outerStart && isInDayRange(getDateCellDay(value), range);
    }
    return true;
  };
}

/** Drops the rows whose date is outside `range` in every time zone. Rows with a null cell stay. */
export function dropDistantDates(rows: readonly Row[], columnName: string, range: DayRange): Row[] {
  const { start, end } = widenRange(range, MAX_ZONE_SHIFT_DAYS);
  return rows.filter((row) => {
    const value = row.cells[columnName];
    return value === null || (value >= start && value < end);
  });
}
