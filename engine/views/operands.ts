import type { Operator } from '@/engine/configuration';
import { MAX_TEXT_LENGTH } from '@/engine/configuration-limits';
import { getNumberLocale } from '@/engine/number-locale';
import { MAX_DAY_COUNT } from '@/engine/pipeline/date-ranges';
import { formatDay, isValidDay } from '@/engine/table/calendar-days';
import { parseNumberText } from '@/engine/table/parse-number';
import type { Column } from '@/engine/table/table';
import { needsValue } from '@/engine/views/operators';

export type OperandKind = 'text' | 'number' | 'date' | 'dayCount';

/** A date that starts with its year has one reading in every locale. */
const YEAR_FIRST_DATE_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;

/** Returns null when `op` takes no value. */
export function getOperandKind(op: Operator, { type }: Column): OperandKind | null {
  if (!needsValue(op)) {
    return null;
  }
  if (op === 'withinNextDays') {
    return 'dayCount';
  }
  if (op !== 'contains' && (type === 'date' || type === 'number')) {
    return type;
  }
  return op === 'gt' || op === 'lt' ? 'number' : 'text';
}

/** In a percent column, "50" means 50%, as it does in a spreadsheet. */
export function parseNumberInput(
  text: string,
  column: Column | null,
  locale: string,
): number | null {
  const needsPercentSign = column?.numberFormat?.isPercent && !text.includes('%');
  return parseNumberText(needsPercentSign ? `${text}%` : text, locale);
}

/** The inverse of `parseNumberInput`, which reads a percent sign only after the digits. */
export function formatNumberInput(value: number, column: Column | null, locale: string): string {
  const formatDigits = (number: number): string =>
    number.toLocaleString(getNumberLocale(locale), {
      useGrouping: false,
      maximumSignificantDigits: 15,
    });
  return column?.numberFormat?.isPercent ? `${formatDigits(value * 100)}%` : formatDigits(value);
}

function parseDayInput(text: string): string | null {
  const match = YEAR_FIRST_DATE_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [year, month, dayOfMonth] = match.slice(1).map(Number);
  return isValidDay(year, month, dayOfMonth) ? formatDay(year, month, dayOfMonth) : null;
}

/** Returns the locale-independent `value` of a rule, or null when `input` is not valid for `op`. */
export function parseOperand(
  input: string,
  op: Operator,
  column: Column,
  locale: string,
): string | null {
  const text = input.trim();
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  switch (getOperandKind(op, column)) {
    case null:
      return null;
    case 'text':
      return text;
    case 'date':
      return parseDayInput(text);
    case 'dayCount':
      return /^\d+$/.test(text) && Number(text) <= MAX_DAY_COUNT ? String(Number(text)) : null;
    case 'number': {
      // A number column can also hold text, such as "n/a", which equality can test.
      const fallback = op === 'eq' || op === 'neq' ? text : null;
      return parseNumberInput(text, column, locale)?.toString() ?? fallback;
    }
  }
}

/** The inverse of `parseOperand`. */
export function formatOperand(
  value: string | null,
  op: Operator,
  column: Column,
  locale: string,
): string {
  const isNumber = getOperandKind(op, column) === 'number' && String(Number(value)) === value;
  return isNumber ? formatNumberInput(Number(value), column, locale) : (value ?? '');
}
