import { foldText } from '@/engine/table/fold-text';
import type { GridRow } from '@/engine/table/grid';
import { addNumberHash, addTextHash, formatHash } from '@/engine/table/hash-text';
import type { Row } from '@/engine/table/table';

const REPEATED_ROW_ID = /^[0-9a-z]+-\d+$/;

export interface HashedColumn {
  /** Zero-based, in the sheet. */
  readonly columnIndex: number;
  /** Null for a toggle column, which row ids ignore. */
  readonly hashSeed: number | null;
}

/** Seeding by name, not by index, keeps row ids stable when columns move. */
export function getHashSeed(columnName: string): number {
  const sum = { low: 0, high: 0 };
  addTextHash(sum, foldText(columnName), 1);
  return sum.low;
}

function hashCells(
  row: GridRow,
  columns: readonly HashedColumn[],
  includesFormulas: boolean,
): string | null {
  const sum = { low: 0, high: 0 };
  let hasCell = false;
  const columnCount = columns.length;
  for (let index = 0; index < columnCount; index++) {
    const { columnIndex, hashSeed } = columns[index];
    const cell = row[columnIndex];
    if (!cell || hashSeed === null || (cell.isFormula && !includesFormulas)) {
      continue;
    }
    const { value } = cell;
    if (typeof value === 'string') {
      if (value) {
        addTextHash(sum, value, hashSeed);
        hasCell = true;
      }
    } else if (value !== null) {
      addNumberHash(sum, +value, hashSeed);
      hasCell = true;
    }
  }
  return hasCell ? formatHash(sum) : null;
}

/**
 * Hashes the row's cells outside the toggle columns. Formula results can change without an edit, so
 * they count only in a row that has nothing else.
 */
export function hashRow(row: GridRow, columns: readonly HashedColumn[]): string {
  return hashCells(row, columns, false) ?? hashCells(row, columns, true) ?? 'blank';
}

/** Suffixes every row of a repeated id, the first included, so that the id shows the ambiguity. */
export function suffixRepeatedIds(rows: readonly Row[]): void {
  const firstRows = new Map<string, Row>();
  const repeatCounts = new Map<string, number>();
  rows.forEach((row) => {
    const hash = row.id;
    const firstRow = firstRows.get(hash);
    if (!firstRow) {
      firstRows.set(hash, row);
      return;
    }
    const repeatCount = (repeatCounts.get(hash) ?? 1) + 1;
    repeatCounts.set(hash, repeatCount);
    firstRow.id = `${hash}-1`;
    row.id = `${hash}-${repeatCount}`;
  });
}

export function isRepeatedRowId(rowId: string): boolean {
  return REPEATED_ROW_ID.test(rowId);
}
