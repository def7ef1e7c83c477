import type { FilterRule } from '@/engine/configuration';
import { compileDayRange } from '@/engine/pipeline/date-conditions';
import { type DayRange, RELATIVE_DAY_RANGES } from '@/engine/pipeline/date-ranges';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import { addDays, getLocalDay } from '@/engine/table/calendar-days';
import { getCalendarDay, getDisplayText, isChecked, isEmptyCell } from '@/engine/table/cell-values';
import { parseCheckboxText } from '@/engine/table/checkbox-words';
import { foldFinalSigma, foldText } from '@/engine/table/fold-text';
import { createTextCache } from '@/engine/table/memoize';
import { parseDateText } from '@/engine/table/parse-date';
import { parseNumberText } from '@/engine/table/parse-number';
import type { CellValue, Column, Row } from '@/engine/table/table';

export type RowPredicate = (row: Row) => boolean;

/** Absorbs binary rounding, so that a formula's 0.1 + 0.2 equals 0.3. */
const RELATIVE_TOLERANCE = 4 * Number.EPSILON;

/** Returns a number cell's value, or the number that a text cell spells. */
export function readNumber(value: CellValue, locale: string): number | null {
  if (typeof value === 'number') {
    return value;
  }
  return typeof value === 'string' ? parseNumberText(value, locale) : null;
}

/** The editor stores a number as JavaScript prints it, so that every locale reads it alike. */
function parseNumberOperand(operand: string, locale: string): number | null {
  const number = Number(operand);
  const isCanonical = Number.isFinite(number) && String(number) === operand;
  return isCanonical ? number : parseNumberText(operand, locale);
}

/** Returns the days that a rule such as `thisWeek` accepts, or null for any other operator. */
export function getRelativeRange(
  { op, value }: Pick<FilterRule, 'op' | 'value'>,
  { now, locale }: PipelineContext,
): DayRange | null {
  const getRange = RELATIVE_DAY_RANGES[op];
  return getRange ? getRange(getLocalDay(now), parseNumberOperand(value ?? '', locale)) : null;
}

function compileEquals(columnName: string, operand: string, locale: string): RowPredicate {
  const text = foldText(operand);
  const number = parseNumberOperand(operand, locale);
  const day = getCalendarDay(parseDateText(operand, locale));
  const checkboxState = parseCheckboxText(operand);
  const resultsByText = createTextCache<boolean>();
  const matchesText = (value: string): boolean =>
    (resultsByText[value] ??=
      foldText(value) === text || (day !== null && getCalendarDay(value) === day));
  return (row) => {
    const value = row.cells[columnName];
    if (typeof value === 'string') {
      // Reading the cache here saves a call for most rows.
      return resultsByText[value] ?? matchesText(value);
    }
    if (typeof value === 'number' && number !== null) {
      return Math.abs(value - number) <= Math.abs(number) * RELATIVE_TOLERANCE;
    }
    if (typeof value === 'boolean' && checkboxState !== null) {
      return value === checkboxState;
    }
    return matchesText(getDisplayText(row, columnName));
  };
}

function foldSearchText(text: string): string {
  return foldFinalSigma(text.normalize('NFKC').toLowerCase());
}

function compileContains({ name, type }: Column, operand: string): RowPredicate {
  const text = foldSearchText(operand).trim();
  const matchesDisplayText: RowPredicate = (row) =>
    foldSearchText(getDisplayText(row, name)).includes(text);
  // The fast path below reads only plain text, and folds no sigma.
  if (type !== 'text' || text.includes('σ')) {
    return matchesDisplayText;
  }
  // Letter case cannot affect a search for digits or for a script without it, such as Japanese.
  const isCaseless = text === text.toUpperCase();
  return (row) => {
    const value = row.cells[name];
    if (typeof value !== 'string') {
      return matchesDisplayText(row);
    }
    const cellText = value.normalize('NFKC');
    return (isCaseless ? cellText : cellText.toLowerCase()).includes(text);
  };
}

function compileCheckboxState(columnName: string, expectedState: boolean): RowPredicate {
  return (row) => {
    const value = row.cells[columnName];
    return typeof value === 'boolean'
      ? value === expectedState
      : isChecked(value) === expectedState;
  };
}

function compileGreaterThan(columnName: string, bound: number, locale: string): RowPredicate {
  return (row) => {
    const value = row.cells[columnName];
    return typeof value === 'number' ? value > bound : (readNumber(value, locale) ?? NaN) > bound;
  };
}

function compileLessThan(columnName: string, bound: number, locale: string): RowPredicate {
  return (row) => {
    const value = row.cells[columnName];
    return typeof value === 'number' ? value < bound : (readNumber(value, locale) ?? NaN) < bound;
  };
}

function compileComparison(
  column: Column,
  op: 'gt' | 'lt',
  operand: string,
  locale: string,
): RowPredicate {
  const isGreater = op === 'gt';
  const bound = parseNumberOperand(operand, locale);
  if (bound !== null) {
    const compileBound = isGreater ? compileGreaterThan : compileLessThan;
    return compileBound(column.name, bound, locale);
  }
  const day = getCalendarDay(parseDateText(operand, locale));
  if (day === null) {
    return () => false;
  }
  return compileDayRange(column, isGreater ? { start: addDays(day, 1) } : { end: day });
}

/** Parses the rule's operand once and returns its test. */
export function compileCondition(
  rule: Pick<FilterRule, 'op' | 'value'>,
  column: Column,
  context: PipelineContext,
): RowPredicate {
  const { locale } = context;
  const columnName = column.name;
  const operand = rule.value ?? '';
  switch (rule.op) {
    case 'eq':
      return compileEquals(columnName, operand, locale);
    case 'neq': {
      const isEqual = compileEquals(columnName, operand, locale);
      return (row) => !isEqual(row);
    }
    case 'contains':
      return compileContains(column, operand);
    case 'gt':
    case 'lt':
      return compileComparison(column, rule.op, operand, locale);
    case 'empty':
      return (row) => isEmptyCell(row, columnName);
    case 'notEmpty':
      return (row) => !isEmptyCell(row, columnName);
    case 'checked':
    case 'unchecked':
      return compileCheckboxState(columnName, rule.op === 'checked');
    default: {
      const range = getRelativeRange(rule, context);
      // An operator from a later release matches nothing, so it cannot reveal hidden rows.
      return range ? compileDayRange(column, range) : () => false;
    }
  }
}
