import { memoizeByKey } from '@/engine/table/memoize';
import { convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

/** A workbook in the 1904 date system has serials that are lower by this many days. */
const DATE_SYSTEM_1904_OFFSET = 1462;
/** Excel counts a 29 February 1900, which did not exist. */
const FICTITIOUS_LEAP_DAY_SERIAL = 60;

/** Excel types a date as a number, so only its format identifies it. A time alone is no date. */
export function isDateFormat(numberFormat: string): boolean {
  const [firstSection] = numberFormat.replace(/"[^"]*"|[\\_*]./g, '').split(';');
  const isDuration = /\[(h+|m+|s+)\]/i.test(firstSection);
  const codes = firstSection.replace(/\[[^\]]*\]/g, '');
  // Beside hours or seconds, `m` means minutes.
  const hasMonth = /m/i.test(codes) && !/[hs]/i.test(codes);
  return !isDuration && (hasMonth || /[dy]/i.test(codes));
}

function showsDayAndYear(text: string, serial: number): boolean {
  const [year, , day] = (convertSerialToIso(serial) ?? '').split(/\D/).map(Number);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  return numbers.includes(day) && (numbers.includes(year) || numbers.includes(year % 100));
}

/** Graph does not expose the date system. Returns null when `text` fits both or neither. */
function detectSerialOffset(serial: number, text: string): number | null {
  const fits1904 = showsDayAndYear(text, serial + DATE_SYSTEM_1904_OFFSET);
  if (fits1904 === showsDayAndYear(text, serial)) {
    return null;
  }
  return fits1904 ? DATE_SYSTEM_1904_OFFSET : 0;
}

/** Returns the ISO date of a number cell, or null when its format is not a date's. */
export type DateReader = (serial: number, numberFormat: string, text: string) => string | null;

/** One reader serves one worksheet, because it remembers the workbook's date system. */
export function createDateReader(): DateReader {
  const isCachedDateFormat = memoizeByKey(isDateFormat);
  let serialOffset: number | null = null;

  return (serial, numberFormat, text) => {
    if (!isCachedDateFormat(numberFormat)) {
      return null;
    }
    serialOffset ??= detectSerialOffset(serial, text);
    const serial1900 = serial + (serialOffset ?? 0);
    return convertSerialToIso(
      serial1900 < FICTITIOUS_LEAP_DAY_SERIAL ? serial1900 + 1 : serial1900,
    );
  };
}
