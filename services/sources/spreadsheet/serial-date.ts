import { padTwoDigits } from '@/engine/table/calendar-days';
import { memoizeByKey } from '@/engine/table/memoize';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const SECONDS_PER_DAY = 86_400;
/** The serial of 1970-01-01. Serials count days from 1899-12-30, and the fraction is the time. */
const UNIX_EPOCH_SERIAL = 25_569;
const YEAR_1_SERIAL = -693_593;
const YEAR_10000_SERIAL = 2_958_466;
const ISO_DAY_LENGTH = 10;
const ISO_TIME_LENGTH = 19;

// `toISOString` is slow, and sheets repeat their days.
const formatDaySerial = memoizeByKey((serial: number) => {
  const epochMs = (serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY * 1000;
  return new Date(epochMs).toISOString().slice(0, ISO_DAY_LENGTH);
});
const formatMinuteSuffix = memoizeByKey(
  (minute: number) =>
    `T${padTwoDigits(Math.floor(minute / MINUTES_PER_HOUR))}:${padTwoDigits(minute % MINUTES_PER_HOUR)}`,
);
const SECOND_SUFFIXES = Array.from(
  { length: SECONDS_PER_MINUTE },
  (_, second) => `:${padTwoDigits(second)}`,
);

/**
 * A serial has no offset, so the result is a calendar day or a wall-clock time.
 * Returns null when `serial` is outside the years 1 to 9999.
 */
export function convertSerialToIso(serial: number): string | null {
  if (serial < YEAR_1_SERIAL || serial >= YEAR_10000_SERIAL) {
    return null;
  }
  if (Number.isInteger(serial)) {
    return formatDaySerial(serial);
  }
  const daySerial = Math.floor(serial);
  const secondOfDay = Math.round((serial - daySerial) * SECONDS_PER_DAY);
  if (secondOfDay === 0 || secondOfDay === SECONDS_PER_DAY) {
    return convertSerialToIso(Math.round(serial));
  }
  const second = secondOfDay % SECONDS_PER_MINUTE;
  const minuteOfDay = (secondOfDay - second) / SECONDS_PER_MINUTE;
  const timeSuffix = formatMinuteSuffix(minuteOfDay) + SECOND_SUFFIXES[second];
  return formatDaySerial(daySerial) + timeSuffix;
}

/** Takes a calendar day or a wall-clock time. */
export function convertIsoToSerial(isoDate: string): number {
  const hasTime = isoDate.length > ISO_DAY_LENGTH;
  const epochMs = Date.parse(hasTime ? `${isoDate.slice(0, ISO_TIME_LENGTH)}Z` : isoDate);
  return epochMs / 1000 / SECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
}
