import type { SortRule } from '@/engine/configuration';
import { createRowComparator, type RowComparator } from '@/engine/pipeline/compare-rows';
import type { Group } from '@/engine/pipeline/group-rows';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { Row, Table } from '@/engine/table/table';

/**
 * Returns the first `limit` rows in stable order without sorting them all. A sorted sample gives a
 * cut-off row, and only the rows up to it are sorted. If they are too few, the rest follow likewise.
 */
export function selectFirstRows(
  rows: readonly Row[],
  compare: RowComparator | null,
  limit: number,
): Row[] {
  if (!compare || limit <= 0) {
    return rows.slice(0, Math.max(0, limit));
  }
  if (rows.length < 2 * limit) {
    return rows.slice().sort(compare).slice(0, limit);
  }
  const sample = sampleEvenly(rows, Math.ceil(Math.sqrt(rows.length))).sort(compare);
  const cutoff = sample[Math.ceil((sample.length * limit) / rows.length)];
  const firstRows: Row[] = [];
  const laterRows: Row[] = [];
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    (compare(row, cutoff) <= 0 ? firstRows : laterRows).push(row);
  }
  const nextRows = selectFirstRows(laterRows, compare, limit - firstRows.length);
  return firstRows.sort(compare).slice(0, limit).concat(nextRows);
}

/** Sorts stably and returns the first `limit` rows. A rule on a missing column is skipped. */
export function sortRows(
  table: Table,
  sorts: readonly Pick<SortRule, 'column' | 'dir'>[],
  locale: string,
  limit = Infinity,
): Row[] {
  return selectFirstRows(table.rows, createRowComparator(table, sorts, locale), limit);
}

/** Orders groups by the row of each that sorts first. The group of empty cells comes last. */
export function sortGroups<Item extends Group>(
  groups: readonly Item[],
  compare: RowComparator | null,
): Item[] {
  const emptyGroups = groups.filter((group) => group.value === null);
  const filledGroups = groups.filter((group) => group.value !== null);
  if (!compare) {
    return filledGroups.concat(emptyGroups);
  }
  return filledGroups
    .map((group) => ({
      group,
      firstRow: group.rows.reduce((first, row) => (compare(row, first) < 0 ? row : first)),
    }))
    .sort((first, second) => compare(first.firstRow, second.firstRow))
    .map(({ group }) => group)
    .concat(emptyGroups);
}
