import {
  getCalendarDay,
  getCell,
  getDisplayText,
  isChecked,
  isEmptyCell,
} from '@/engine/table/cell-values';
import { foldText } from '@/engine/table/fold-text';
import type { Column, NewCell, Row, Table } from '@/engine/table/table';
import { type ColumnProfile, getColumnProfiles } from '@/engine/views/column-profiles';
import { parseNumberInput } from '@/engine/views/operands';

/** Notion's limit for one text, which is the lowest of the four providers'. */
export const MAX_CELL_TEXT_LENGTH = 2000;
/** The text of a checked `checkbox` field. An unchecked one is empty. */
export const CHECKED_TEXT = 'checked';

/** A `code` is a number that is not a quantity, such as a postcode, and may start with a zero. */
export type FieldKind =
  'text' | 'email' | 'phone' | 'url' | 'code' | 'number' | 'date' | 'checkbox' | 'select';

type FieldError = 'invalidNumber' | 'tooLong';

/** An input of the form. Every kind holds text; a date holds a calendar day. */
export interface NewRowField {
  readonly column: Column;
  readonly kind: FieldKind;
  readonly defaultText: string;
  readonly hasRepeats: boolean;
  readonly isUsuallyFilled: boolean;
}

const PLAIN_INTEGER = /^(?:0|[1-9]\d{0,14})$/;

function getFieldKind(column: Column, profile: ColumnProfile): FieldKind {
  if (column.options?.length) {
    return 'select';
  }
  if (profile.type === 'boolean') {
    return 'checkbox';
  }
  if (profile.type === 'date') {
    return 'date';
  }
  if (profile.type === 'number') {
    return profile.isQuantity || column.numberFormat?.decimalCount || profile.hasRole('amount')
      ? 'number'
      : 'code';
  }
  if (profile.type === 'image' || profile.isLink) {
    return 'url';
  }
  const contactKind = (['email', 'phone'] as const).find((role) => profile.hasRole(role));
  return contactKind && !profile.isCategory ? contactKind : 'text';
}

/** Lists an input for each writable column. `today` is a calendar day. */
export function listNewRowFields(table: Table, today: string): NewRowField[] {
  const profiles = getColumnProfiles(table);
  // A spreadsheet's empty column is typed by its name. A database enforces its declared types.
  const isSpreadsheet = table.headerRowIndex !== undefined;
  const fields = table.columns.map((column, index): NewRowField => {
    const profile = isSpreadsheet ? profiles[index] : { ...profiles[index], type: column.type };
    const kind = getFieldKind(column, profile);
    const emptyCellCount = table.rows.filter((row) => isEmptyCell(row, column.name)).length;
    const isUsuallyFilled = emptyCellCount <= table.rows.length / 2;
    // A new regular task was never done, which makes it due today.
    const isPastEvent = profile.hasRole('birthday') || profile.hasRole('lastDone');
    const defaultTexts: Partial<Record<FieldKind, string>> = {
      date: isUsuallyFilled && !isPastEvent ? today : '',
      // A bank export records spending as negative amounts.
      number: profile.isMostlyNegative ? '-' : '',
    };
    return {
      column,
      kind,
      defaultText: defaultTexts[kind] ?? '',
      hasRepeats: profile.hasRepeats,
      isUsuallyFilled,
    };
  });
  return fields.filter(({ column }) => !column.isComputed);
}

function isBlankText({ kind }: NewRowField, text: string): boolean {
  return text.trim() === '' || (kind === 'number' && text.trim() === '-');
}

/** Accepts a trailing decimal separator, which a keypad leaves easily. */
export function parseAmount(text: string, column: Column, locale: string): number | null {
  return parseNumberInput(text.trim().replace(/(\d)[.,]$/, '$1'), column, locale);
}

export function toggleSign(text: string): string {
  return text.startsWith('-') ? text.slice(1) : `-${text}`;
}

export function findFieldError(
  field: NewRowField,
  text: string,
  locale: string,
): FieldError | null {
  if (text.length > MAX_CELL_TEXT_LENGTH) {
    return 'tooLong';
  }
  const needsNumber = field.kind === 'number' && !isBlankText(field, text);
  return needsNumber && parseAmount(text, field.column, locale) === null ? 'invalidNumber' : null;
}

/** A default date is a whole row only in a table whose other columns are usually empty. */
export function isBlankNewRow(fields: readonly NewRowField[], texts: readonly string[]): boolean {
  const hasContentColumn = fields.some(
    ({ kind, isUsuallyFilled }) => isUsuallyFilled && kind !== 'date' && kind !== 'checkbox',
  );
  return fields.every(
    (field, index) =>
      isBlankText(field, texts[index]) || (hasContentColumn && texts[index] === field.defaultText),
  );
}

function createCell({ column, kind }: NewRowField, input: string, locale: string): NewCell {
  const text = input.trim();
  switch (kind) {
    // An option's name can have outer spaces, and Airtable accepts only the exact name.
    case 'select':
      return { column: column.name, value: input };
    case 'checkbox':
      return { column: column.name, value: text === CHECKED_TEXT };
    case 'date':
      return { column: column.name, value: text, isDate: true };
    case 'number':
      return { column: column.name, value: parseAmount(text, column, locale) };
    case 'code':
      return { column: column.name, value: PLAIN_INTEGER.test(text) ? Number(text) : text };
    default:
      return { column: column.name, value: text };
  }
}

/** Converts validated `texts`, one for each field. A blank field gives no cell. */
export function createNewCells(
  fields: readonly NewRowField[],
  texts: readonly string[],
  locale: string,
): NewCell[] {
  return fields.flatMap((field, index) =>
    field.kind !== 'checkbox' && isBlankText(field, texts[index])
      ? []
      : createCell(field, texts[index], locale),
  );
}

function matchesCell(row: Row, { column, value, isDate }: NewCell): boolean {
  const cell = getCell(row, column);
  if (isDate) {
    return getCalendarDay(cell) === value;
  }
  if (typeof value === 'string') {
    return foldText(getDisplayText(row, column)) === foldText(value);
  }
  return (typeof value === 'boolean' ? isChecked(cell) : cell) === value;
}

/** Counts the rows that hold all of `cells`. A higher count after an append shows that it arrived. */
export function countMatchingRows(table: Table, cells: readonly NewCell[]): number {
  return table.rows.filter((row) => cells.every((cell) => matchesCell(row, cell))).length;
}
