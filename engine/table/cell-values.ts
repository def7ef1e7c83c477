import { DAY_LENGTH, getLocalDay, isValidDay, splitDay } from '@/engine/table/calendar-days';
import { parseCheckboxText } from '@/engine/table/checkbox-words';
import type { CellValue, Row } from '@/engine/table/table';

export const MAX_RATING = 5;

const ISO_DATE =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8]|(29|3[01]))(?:T(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d+)?)?(Z|[+-][01]\d:[0-5]\d)?)?$/;
const PLAIN_NUMBER = /^\s*-?(?:0|[1-9]\d*)(?:\.\d+)?\s*$/;
const WEB_URL = /^https?:\/\/[^\s/]\S*$/i;

/** Assigns an own property. Plain assignment would lose a column named `__proto__`. */
export function setOwnProperty<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value,
): void {
  if (key === '__proto__') {
    Object.defineProperty(record, key, {
      value,
      enumerable: true,
      writable: true,
      configurable: true,
    });
  } else {
    record[key] = value;
  }
}

/** `columnName` is the exact `Column.name`. An unknown column gives null. */
export function getCell(row: Row, columnName: string): CellValue {
  const value = row.cells[columnName];
  // The type test excludes inherited properties such as `constructor`.
  return typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean'
    ? value
    : null;
}

/** Returns the text of a cell that has no display text. */
export function formatCellValue(value: CellValue): string {
  if (typeof value === 'boolean') {
    return value ? 'TRUE' : 'FALSE';
  }
  return value === null ? '' : `${value}`;
}

/** Returns undefined for a cell that displays its value. */
export function findDisplayText(row: Row, columnName: string): string | undefined {
  const text = row.displayText?.[columnName];
  return typeof text === 'string' ? text : undefined;
}

export function getDisplayText(row: Row, columnName: string): string {
  const text = row.displayText && findDisplayText(row, columnName);
  if (text !== undefined) {
    return text;
  }
  const value = row.cells[columnName];
  return typeof value === 'string' ? value : formatCellValue(getCell(row, columnName));
}

export function setDisplayText(row: Row, columnName: string, text: string): void {
  setOwnProperty((row.displayText ??= {}), columnName, text);
}

/** An error cell is null but not empty: it displays its error text. */
export function isEmptyCell(row: Row, columnName: string): boolean {
  const value = getCell(row, columnName);
  return value === '' || (value === null && getDisplayText(row, columnName) === '');
}

/** Returns a copy of `row` with one cell replaced and that cell's display text removed. */
export function replaceCell(row: Row, columnName: string, value: CellValue): Row {
  const copy = { ...row, cells: { ...row.cells } };
  setOwnProperty(copy.cells, columnName, value);
  if (row.displayText) {
    copy.displayText = { ...row.displayText };
    delete copy.displayText[columnName];
  }
  return copy;
}

export function isChecked(value: CellValue): boolean {
  if (typeof value === 'string') {
    return parseCheckboxText(value) === true;
  }
  return value === true || value === 1;
}

export function getNumber(value: CellValue): number | null {
  if (typeof value === 'string') {
    return PLAIN_NUMBER.test(value) ? getNumber(Number(value)) : null;
  }
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** Rounds and clamps a number to 0 to `MAX_RATING`. */
export function getRating(value: CellValue): number | null {
  const number = getNumber(value);
  return number === null ? null : Math.min(MAX_RATING, Math.max(0, Math.round(number)));
}

/** Returns a date cell's day. Only a timestamp with an offset depends on the device's time zone. */
export function getCalendarDay(value: CellValue): string | null {
  const match = typeof value === 'string' ? ISO_DATE.exec(value) : null;
  if (!match) {
    return null;
  }
  const text = match[0];
  const isAfter28th = match[1] !== undefined;
  const hasOffset = match[2] !== undefined;
  if (isAfter28th) {
    const { year, month, dayOfMonth } = splitDay(text);
    if (!isValidDay(year, month, dayOfMonth)) {
      return null;
    }
  }
  return hasOffset ? getLocalDay(new Date(text)) : text.slice(0, DAY_LENGTH);
}

/** Returns a date cell's epoch milliseconds. A calendar day starts at local midnight. */
export function getTimestamp(value: CellValue): number | null {
  if (typeof value !== 'string' || !ISO_DATE.test(value)) {
    return null;
  }
  const timestamp = Date.parse(value.length === DAY_LENGTH ? `${value}T00:00:00` : value);
  return Number.isNaN(timestamp) ? null : timestamp;
}

/** Accepts only http and https URLs. */
export function getImageUrl(value: CellValue): string | null {
  const url = typeof value === 'string' ? value.trim() : '';
  return WEB_URL.test(url) ? url : null;
}
