import type { SortRule } from '@/engine/configuration';
import { createRowComparator, type RowComparator } from '@/engine/pipeline/compare-rows';
import { getSortedPartitions, narrowByDate } from '@/engine/pipeline/first-sort-rule';
import type { Group } from '@/engine/pipeline/group-rows';
import { findColumn } from '@/engine/table/columns';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { Row, Table } from '@/engine/table/table';

/** Up to this multiple of the limit, sorting every row costs less than partitioning first. */
const MAX_SURPLUS_FACTOR = 1.5;

/**
 * Returns the first `limit` rows in stable order, by a partial quicksort. The pivot is the row of a
 * sorted sample that should fall just after index `limit`.
 */
export function selectFirstRows(
  rows: readonly Row[],
  compare: RowComparator | null,
  limit: number,
): Row[] {
  if (!compare || limit <= 0) {
    return rows.slice(0, Math.max(0, limit));
  }
  if (rows.length <= limit * MAX_SURPLUS_FACTOR) {
    return rows.slice().sort(compare).slice(0, limit);
  }
  const sample = sampleEvenly(rows, Math.ceil(Math.sqrt(rows.length))).sort(compare);
  const pivotIndex = Math.ceil((sample.length * limit) / rows.length) + 1;
  const pivot = sample[Math.min(pivotIndex, sample.length - 1)];
  const candidates = rows.filter((row) => compare(row, pivot) <= 0);
  // Ties with the pivot can keep every row, in which case partitioning again would not end.
  const firstRows =
    candidates.length < rows.length
      ? selectFirstRows(candidates, compare, limit)
      : candidates.sort(compare).slice(0, limit);
  if (firstRows.length === limit) {
    return firstRows;
  }
  const laterRows = rows.filter((row) => compare(row, pivot) > 0);
  return firstRows.concat(selectFirstRows(laterRows, compare, limit - firstRows.length));
}

/** Sorts and joins the partitions that hold the first `limit` rows. */
function joinPartitions(
  partitions: readonly (readonly Row[])[],
  compare: RowComparator | null,
  limit: number,
): Row[] {
  const rows: Row[] = [];
  for (let index = 0; index < partitions.length && rows.length < limit; index++) {
    const partition = partitions[index];
    if (partition.length === 1) {
      rows.push(partition[0]);
    } else {
      rows.push(...selectFirstRows(partition, compare, limit - rows.length));
    }
  }
  return rows;
}

/** Sorts stably and returns the first `limit` rows. A rule on a missing column is skipped. */
export function sortRows(
  { columns, rows }: Table,
  sorts: readonly Pick<SortRule, 'column' | 'dir'>[],
  locale: string,
  limit = Infinity,
): Row[] {
  const column = sorts.length > 0 && limit > 0 ? findColumn(columns, sorts[0].column) : null;
  if (!column) {
    return selectFirstRows(rows, createRowComparator({ columns, rows }, sorts, locale), limit);
  }
  const firstSort = { column, dir: sorts[0].dir };
  const canNarrow = column.type === 'date' && rows.length > limit * MAX_SURPLUS_FACTOR;
  const table = { columns, rows: canNarrow ? narrowByDate(rows, firstSort, limit) : rows };
  const partitions = getSortedPartitions(table.rows, firstSort, locale);
  return partitions
    ? joinPartitions(partitions, createRowComparator(table, sorts.slice(1), locale), limit)
    : selectFirstRows(table.rows, createRowComparator(table, sorts, locale), limit);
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
