import type { SortRule } from '@/engine/configuration';
import { createRowComparator, type RowComparator } from '@/engine/pipeline/compare-rows';
import { getSortedPartitions, narrowByDate } from '@/engine/pipeline/first-sort-rule';
import type { Group } from '@/engine/pipeline/group-rows';
import { MAX_SURPLUS_FACTOR, selectFirstItems } from '@/engine/pipeline/select-first-items';
import { findColumn } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';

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
      rows.push(...selectFirstItems(partition, compare, limit - rows.length));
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
    return selectFirstItems(rows, createRowComparator({ columns, rows }, sorts, locale), limit);
  }
  const firstSort = { column, dir: sorts[0].dir };
  const canNarrow = column.type === 'date' && rows.length > limit * MAX_SURPLUS_FACTOR;
  const table = { columns, rows: canNarrow ? narrowByDate(rows, firstSort, limit) : rows };
  const partitions = getSortedPartitions(table.rows, firstSort, locale);
  return partitions
    ? joinPartitions(partitions, createRowComparator(table, sorts.slice(1), locale), limit)
    : selectFirstItems(table.rows, createRowComparator(table, sorts, locale), limit);
}

/** Returns a copy in which the group of empty cells is last. */
export function moveEmptyGroupLast<Item extends Pick<Group, 'value'>>(
  groups: readonly Item[],
): Item[] {
  const filledGroups = groups.filter((group) => group.value !== null);
  return filledGroups.concat(groups.filter((group) => group.value === null));
}

/** Orders groups by the row of each that sorts first. The group of empty cells comes last. */
export function sortGroups<Item extends Omit<Group, 'label'>>(
  groups: readonly Item[],
  compare: RowComparator | null,
): Item[] {
  if (!compare) {
    return moveEmptyGroupLast(groups);
  }
  const sortedGroups = groups
    .map((group) => ({
      group,
      firstRow: group.rows.reduce((first, row) => (compare(row, first) < 0 ? row : first)),
    }))
    .sort((first, second) => compare(first.firstRow, second.firstRow))
    .map(({ group }) => group);
  return moveEmptyGroupLast(sortedGroups);
}
