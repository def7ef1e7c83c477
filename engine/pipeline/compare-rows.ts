import type { SortRule } from '@/engine/configuration';
import { MAX_DATE_KEY, MIN_DATE_KEY, WALL_CLOCK_LENGTH } from '@/engine/pipeline/date-ranges';
import { getTimestamp, isChecked } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import { memoizeByKey } from '@/engine/table/memoize';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { CellValue, Column, ColumnType, Row, Table } from '@/engine/table/table';

export type RowComparator = (first: Row, second: Row) => number;
type ValueComparator = (first: CellValue, second: CellValue) => number;

// A timestamp with a numeric offset is longer than either.
const UTC_SECONDS_LENGTH = '2027-01-09T08:30:00Z'.length;
const UTC_MILLISECONDS_LENGTH = '2027-01-09T08:30:00.000Z'.length;
const RANK_SAMPLE_SIZE = 31;

const keepOrder: RowComparator = () => 0;

// Texts that differ only in letter case tie, so the next rule orders them.
const getCollator = memoizeByKey(
  (locale: string) => new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' }),
);

/** Each returns a number for a cell of the column's own type, and null for any other. */
const SORT_KEY_GETTERS: Partial<Record<ColumnType, (value: CellValue) => number | null>> = {
  number: (value) => (typeof value === 'number' ? value : null),
  date: getTimestamp,
  // A blank checkbox is unchecked.
  boolean: (value) => (typeof value === 'string' ? null : Number(isChecked(value))),
};

/** Orders cells of the column's type, then other cells as text, then empty cells. */
export function createValueComparator(
  type: ColumnType,
  sign: number,
  locale: string,
): ValueComparator {
  const { compare } = getCollator(locale);
  const compareAsText: ValueComparator = (first, second) =>
    first === null || second === null
      ? Number(first === null) - Number(second === null)
      : sign * compare(`${first}`, `${second}`);
  const getUncachedKey = SORT_KEY_GETTERS[type];
  if (!getUncachedKey) {
    return compareAsText;
  }
  const getKey = memoizeByKey(getUncachedKey);
  return (first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey !== null && secondKey !== null) {
      return sign * (firstKey - secondKey);
    }
    return Number(firstKey === null) - Number(secondKey === null) || compareAsText(first, second);
  };
}

/** Dates order as strings when all are local, or all are UTC timestamps of one precision. */
export function canSortAsStrings(rows: readonly Row[], columnName: string): boolean {
  const hasLengthsBetween = (minLength: number, maxLength: number): boolean =>
    rows.every((row) => {
      const value = row.cells[columnName];
      return typeof value === 'string'
        ? value.length >= minLength && value.length <= maxLength
        : value === null;
    });
  return (
    hasLengthsBetween(0, WALL_CLOCK_LENGTH) ||
    hasLengthsBetween(UTC_SECONDS_LENGTH, UTC_SECONDS_LENGTH) ||
    hasLengthsBetween(UTC_MILLISECONDS_LENGTH, UTC_MILLISECONDS_LENGTH)
  );
}

/** A collator call is slow, so a column of few distinct texts compares them by cached ranks. */
function createTextComparator(
  rows: readonly Row[],
  columnName: string,
  locale: string,
): (first: string, second: string) => number {
  const { compare } = getCollator(locale);
  const sample = sampleEvenly(rows, RANK_SAMPLE_SIZE).map((row) => `${row.cells[columnName]}`);
  const texts = Array.from(new Set(sample));
  if (texts.length > sample.length / 2) {
    return compare;
  }
  const ranks = new Map<string, number>();
  let rank = 0;
  texts.sort(compare).forEach((text, index) => {
    rank += index > 0 && compare(texts[index - 1], text) === 0 ? 0 : 1;
    ranks.set(text, rank);
  });
  return (first, second) => {
    const firstRank = ranks.get(first);
    const secondRank = ranks.get(second);
    return firstRank && secondRank ? firstRank - secondRank : compare(first, second);
  };
}

function createRuleComparator(
  rows: readonly Row[],
  { name, type }: Column,
  sign: number,
  locale: string,
  compareTies: RowComparator,
): RowComparator {
  const compareValues = createValueComparator(type, sign, locale);
  const compareAnyRows: RowComparator = (firstRow, secondRow) =>
    compareValues(firstRow.cells[name], secondRow.cells[name]) || compareTies(firstRow, secondRow);

  // Each comparator below handles two cells of its own type without the general comparison.
  if (type === 'number') {
    return (firstRow, secondRow) => {
      const first = firstRow.cells[name];
      const second = secondRow.cells[name];
      return typeof first === 'number' && typeof second === 'number'
        ? sign * (first - second) || compareTies(firstRow, secondRow)
        : compareAnyRows(firstRow, secondRow);
    };
  }
  if (type === 'text') {
    const compareText = createTextComparator(rows, name, locale);
    return (firstRow, secondRow) => {
      const first = firstRow.cells[name];
      const second = secondRow.cells[name];
      if (first === second) {
        return compareTies(firstRow, secondRow);
      }
      return typeof first === 'string' && typeof second === 'string'
        ? sign * compareText(first, second) || compareTies(firstRow, secondRow)
        : compareAnyRows(firstRow, secondRow);
    };
  }
  if (type === 'date' && canSortAsStrings(rows, name)) {
    // An empty cell is last in both directions.
    const emptyKey = sign > 0 ? MAX_DATE_KEY : MIN_DATE_KEY;
    return (firstRow, secondRow) => {
      const first = firstRow.cells[name] ?? emptyKey;
      const second = secondRow.cells[name] ?? emptyKey;
      if (first < second) {
        return -sign;
      }
      return first === second ? compareTies(firstRow, secondRow) : sign;
    };
  }
  return compareAnyRows;
}

/** Returns a comparator for the rows of `table`, or null when no rule names one of its columns. */
export function createRowComparator(
  { columns, rows }: Table,
  sorts: readonly Pick<SortRule, 'column' | 'dir'>[],
  locale: string,
): RowComparator | null {
  return sorts.reduceRight<RowComparator | null>((compareTies, sort) => {
    const column = findColumn(columns, sort.column);
    const sign = sort.dir === 'asc' ? 1 : -1;
    return column
      ? createRuleComparator(rows, column, sign, locale, compareTies ?? keepOrder)
      : compareTies;
  }, null);
}
