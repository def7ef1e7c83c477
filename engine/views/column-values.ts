import { groupRows } from '@/engine/pipeline/group-rows';
import { getDisplayText } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { CellValue, Table } from '@/engine/table/table';

export interface DistinctValue {
  readonly value: CellValue;
  readonly label: string;
  readonly rowCount: number;
}

const DEFAULT_VALUE_LIMIT = 50;
const DEFAULT_SAMPLE_SIZE = 3;

/** Returns a column's filled values, the most frequent first, merged as grouping merges them. */
export function getDistinctValues(
  table: Table,
  columnName: string,
  limit = DEFAULT_VALUE_LIMIT,
): DistinctValue[] {
  const column = findColumn(table.columns, columnName);
  return (column ? groupRows(table.rows, column) : [])
    .filter((group) => group.value !== null)
    .sort((first, second) => second.rows.length - first.rows.length)
    .slice(0, limit)
    .map(({ value, label, rows }) => ({ value, label, rowCount: rows.length }));
}

/** Returns the first distinct texts of a column's filled cells. */
export function getSampleTexts(
  table: Table,
  columnName: string,
  sampleSize = DEFAULT_SAMPLE_SIZE,
): string[] {
  const column = findColumn(table.columns, columnName);
  if (!column) {
    return [];
  }
  const texts = new Set<string>();
  for (let index = 0; index < table.rows.length && texts.size < sampleSize; index++) {
    const text = getDisplayText(table.rows[index], column.name);
    if (text !== '') {
      texts.add(text);
    }
  }
  return Array.from(texts);
}
