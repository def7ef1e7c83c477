// Comparator calls dominate a sort, so these functions apply its first rule with few or none.

import type { SortRule } from '@/engine/configuration';
import { createValueComparator, canSortAsStrings } from '@/engine/pipeline/compare-rows';
import { MAX_DATE_KEY, MAX_ZONE_SHIFT_DAYS, MIN_DATE_KEY } from '@/engine/pipeline/date-ranges';
import { addDays } from '@/engine/table/calendar-days';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { CellValue, Column, Row } from '@/engine/table/table';

export interface ColumnSort {
  readonly column: Column;
  readonly dir: SortRule['dir'];
}

const DATE_SAMPLE_FACTOR = 3;
/** In standard deviations, so that the pivot rarely leaves fewer rows than the limit. */
const PIVOT_MARGIN = 1.5;
const VALUE_SAMPLE_SIZE = 31;

function sortDateStrings(values: readonly CellValue[], dir: SortRule['dir']): string[] {
  const dates = values.filter((value) => typeof value === 'string').sort();
  return dir === 'asc' ? dates : dates.reverse();
}

function selectUpToDate(rows: readonly Row[], { column, dir }: ColumnSort, bound: string): Row[] {
  const { name } = column;
  return dir === 'asc'
    ? rows.filter((row) => (row.cells[name] ?? MAX_DATE_KEY) <= bound)
    : rows.filter((row) => (row.cells[name] ?? MIN_DATE_KEY) >= bound);
}

/** Drops rows whose date cannot be among the first `limit`, whatever its time zone. */
export function narrowByDate(rows: Row[], sort: ColumnSort, limit: number): Row[] {
  const sample = sampleEvenly(rows, Math.ceil(DATE_SAMPLE_FACTOR * Math.sqrt(rows.length)));
  const values = sample.map((row) => row.cells[sort.column.name]);
  const dates = sortDateStrings(values, sort.dir);
  const limitIndex = (sample.length * limit) / rows.length;
  const pivotIndex = Math.ceil(limitIndex + PIVOT_MARGIN * Math.sqrt(limitIndex));
  if (pivotIndex >= dates.length) {
    return rows;
  }
  const pivot = dates[pivotIndex];
  const [pivotDay] = pivot.split('T');
  const marginDayCount = sort.dir === 'asc' ? MAX_ZONE_SHIFT_DAYS + 1 : -MAX_ZONE_SHIFT_DAYS;
  const candidates = selectUpToDate(rows, sort, addDays(pivotDay, marginDayCount));
  return selectUpToDate(candidates, sort, pivot).length >= limit ? candidates : rows;
}

function partitionByValue(rows: readonly Row[], columnName: string): Map<CellValue, Row[]> {
  const partitions = new Map<CellValue, Row[]>();
  rows.forEach((row) => {
    const value = row.cells[columnName];
    const partition = partitions.get(value);
    if (partition) {
      partition.push(row);
    } else {
      partitions.set(value, [row]);
    }
  });
  return partitions;
}

/** The dates of one time zone sort as strings, without a comparator. Empty cells come last. */
function partitionByDate(rows: readonly Row[], { column, dir }: ColumnSort): Row[][] {
  const partitions = partitionByValue(rows, column.name);
  const dates = sortDateStrings(Array.from(partitions.keys()), dir);
  return [...dates, null].map((date) => partitions.get(date) ?? []);
}

/**
 * Splits `rows` into partitions of equal cells, in sort order. Returns null when that saves no
 * comparisons, or when different cells tie, as `Food` and `food` do.
 */
export function getSortedPartitions(
  rows: Row[],
  { column, dir }: ColumnSort,
  locale: string,
): Row[][] | null {
  const { name } = column;
  if (column.type === 'date' && canSortAsStrings(rows, name)) {
    return partitionByDate(rows, { column, dir });
  }
  const sample = sampleEvenly(rows, VALUE_SAMPLE_SIZE).map((row) => row.cells[name]);
  if (new Set(sample).size > sample.length / 2) {
    return null;
  }
  const partitions = partitionByValue(rows, name);
  const compare = createValueComparator(column.type, dir === 'asc' ? 1 : -1, locale);
  const values = Array.from(partitions.keys()).sort(compare);
  const hasTie = values.some(
    (value, index) => index > 0 && compare(values[index - 1], value) === 0,
  );
  return hasTie ? null : values.map((value) => partitions.get(value) ?? []);
}
