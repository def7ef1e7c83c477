import type { SortRule } from '@/engine/configuration';
import { getTextKey, type PartitionKey, partitionRows } from '@/engine/pipeline/partition-rows';
import { getTimestamp, isChecked } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import { memoize } from '@/engine/table/memoize';
import type { CellValue, ColumnType, Row, Table } from '@/engine/table/table';

type TextComparator = (first: string, second: string) => number;

const getCollator = memoize((locale: string) => new Intl.Collator(locale, { numeric: true }));

// A cell of the column's own type gets a numeric key. Any other gets a text key, and sorts later.
const SORT_KEY_GETTERS: Record<ColumnType, (value: CellValue) => PartitionKey> = {
  text: getTextKey,
  image: getTextKey,
  number: (value) => (typeof value === 'number' ? value : getTextKey(value)),
  date: (value) => getTimestamp(value) ?? getTextKey(value),
  boolean: (value) => (typeof value === 'string' ? getTextKey(value) : Number(isChecked(value))),
};

/** Returns the first `limit` texts in order. A text past the current cut-off costs one comparison. */
function selectFirstTexts(texts: string[], compare: TextComparator, limit: number): string[] {
  let selection: string[] = [];
  let cutoff: string | null = null;
  for (const text of texts) {
    if (cutoff === null || compare(text, cutoff) < 0) {
      selection.push(text);
    }
    if (selection.length >= 2 * limit) {
      selection = selection.sort(compare).slice(0, limit);
      cutoff = selection[limit - 1];
    }
  }
  return selection.sort(compare).slice(0, limit);
}

/** Returns the first `limit` keys: numbers, then texts, then null, in either direction. */
function sortKeys(
  keys: readonly PartitionKey[],
  dir: SortRule['dir'],
  locale: string,
  limit: number,
): PartitionKey[] {
  // A typed array sorts natively, without calling a comparator.
  const numbers = new Float64Array(keys.filter((key) => typeof key === 'number')).sort();
  if (dir === 'desc') {
    numbers.reverse();
  }
  const { compare } = getCollator(locale);
  const texts = selectFirstTexts(
    keys.filter((key) => typeof key === 'string'),
    dir === 'asc' ? compare : (first, second) => compare(second, first),
    limit,
  );
  return [...numbers.subarray(0, limit), ...texts, null].slice(0, Math.min(limit, keys.length));
}

/**
 * Returns the first `limit` rows in stable order. Each rule sorts distinct values only, and a later
 * rule runs only on the ties that fall within `limit`. A rule on a missing column is skipped.
 */
export function sortRows(
  table: Table,
  sorts: readonly Pick<SortRule, 'column' | 'dir'>[],
  locale: string,
  limit = Infinity,
): Row[] {
  const rules = sorts.flatMap(({ column: name, dir }) => {
    const column = findColumn(table.columns, name);
    return column ? { column, dir } : [];
  });
  if (rules.length === 0) {
    return table.rows.slice(0, limit);
  }
  const sortedRows: Row[] = [];

  function appendSorted(rows: readonly Row[], ruleIndex: number): void {
    if (rows.length === 1 || ruleIndex === rules.length) {
      rows.forEach((row) => sortedRows.push(row));
      return;
    }
    const { column, dir } = rules[ruleIndex];
    const partitions = partitionRows(rows, column.name, SORT_KEY_GETTERS[column.type]);
    const keys = sortKeys(Array.from(partitions.keys()), dir, locale, limit - sortedRows.length);
    for (let index = 0; index < keys.length && sortedRows.length < limit; index++) {
      appendSorted(partitions.get(keys[index]) ?? [], ruleIndex + 1);
    }
  }

  appendSorted(table.rows, 0);
  return sortedRows.slice(0, limit);
}
