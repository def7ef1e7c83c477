import { addDays, getLocalDay } from '@/engine/table/calendar-days';

/** The calendar day `dayOffset` days after `date`, in the device's time zone. */
export function getOffsetDay(date: Date, dayOffset: number): string {
  return addDays(getLocalDay(date), dayOffset);
}

/** The calendar day `dayCount` days before `date`, or the first of its month if that is later. */
export function getEarlierDayInMonth(date: Date, dayCount: number): string {
  return getOffsetDay(date, -Math.min(dayCount, date.getDate() - 1));
}
