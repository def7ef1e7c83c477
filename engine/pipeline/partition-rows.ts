import { foldText } from '@/engine/table/fold-text';
import type { CellValue, Row } from '@/engine/table/table';

/** Null is the key of empty cells. */
export type PartitionKey = string | number | null;

export function getTextKey(value: CellValue): string | null {
  return foldText(`${value ?? ''}`) || null;
}

/**
 * Splits `rows` by the key of one cell, keeping their order. Partitions are in order of first
 * appearance. `getKey` runs once for each distinct value.
 */
export function partitionRows(
  rows: readonly Row[],
  columnName: string,
  getKey: (value: CellValue) => PartitionKey,
): Map<PartitionKey, Row[]> {
  const partitionsByKey = new Map<PartitionKey, Row[]>();
  const partitionsByValue = new Map<CellValue, Row[]>();
  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    const value = row.cells[columnName];
    let partition = partitionsByValue.get(value);
    if (!partition) {
      const key = getKey(value);
      partition = partitionsByKey.get(key) ?? [];
      partitionsByKey.set(key, partition);
      partitionsByValue.set(value, partition);
    }
    partition.push(row);
  }
  return partitionsByKey;
}
