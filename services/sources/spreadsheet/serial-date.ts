const SECONDS_PER_DAY = 86_400;
/** The serial of 1970-01-01. Serials count days from 1899-12-30, and the fraction is the time. */
const UNIX_EPOCH_SERIAL = 25_569;
const YEAR_1_SERIAL = -693_593;
const YEAR_10000_SERIAL = 2_958_466;
const ISO_DAY_LENGTH = 10;
const ISO_TIME_LENGTH = 19;

/**
 * A serial has no offset, so the result is a calendar day or a wall-clock time.
 * Returns null when `serial` is outside the years 1 to 9999.
 */
export function convertSerialToIso(serial: number): string | null {
  if (serial < YEAR_1_SERIAL || serial >= YEAR_10000_SERIAL) {
    return null;
  }
  const seconds = Math.round((serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY);
  const length = seconds % SECONDS_PER_DAY === 0 ? ISO_DAY_LENGTH : ISO_TIME_LENGTH;
  return new Date(seconds * 1000).toISOString().slice(0, length);
}

/** Takes a calendar day or a wall-clock time. */
export function convertIsoToSerial(isoDate: string): number {
  const hasTime = isoDate.length > ISO_DAY_LENGTH;
  const epochMs = Date.parse(hasTime ? `${isoDate.slice(0, ISO_TIME_LENGTH)}Z` : isoDate);
  return epochMs / 1000 / SECONDS_PER_DAY + UNIX_EPOCH_SERIAL;
}
