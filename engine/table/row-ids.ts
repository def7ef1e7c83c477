import { foldText } from '@/engine/table/fold-text';
import type { GridRow } from '@/engine/table/grid';
import { addNumberHash, addTextHash, formatHash } from '@/engine/table/hash-text';
import type { Row } from '@/engine/table/table';

const TEXT_TERMINATOR = '\0';
const REPEATED_ROW_ID = /^[0-9a-z]+-\d+$/;

/** A column whose cells identify a row. */
export interface IdColumn {
  /** Zero-based, in the sheet. */
  readonly columnIndex: number;
  readonly seed: number;
}

/** Seeds and order follow the names, not the indexes, so moving a column changes no row id. */
export function addIdColumn(columns: IdColumn[], name: string, columnIndex: number): void {
  const sum = { low: 0, high: 0 };
  addTextHash(sum, foldText(name), 1);
  columns.push({ columnIndex, seed: sum.low });
  columns.sort((first, second) => first.seed - second.seed);
}

function hashCells(
  row: GridRow,
  columns: readonly IdColumn[],
  includesFormulas: boolean,
): string | null {
  const sum = { low: 0, high: 0 };
  let hasNumber = false;
  // Each text hash has a fixed cost, so the row's texts share one.
  let text = '';
  let textSeed = 0;
  const columnCount = columns.length;
  for (let index = 0; index < columnCount; index++) {
    const { columnIndex, seed } = columns[index];
    const cell = row[columnIndex];
    if (!cell || (cell.isFormula && !includesFormulas)) {
      continue;
    }
    const { value } = cell;
    if (typeof value === 'string') {
      if (value) {
        // `value + TEXT_TERMINATOR` would copy a short value before it is appended.
        text = text + value + TEXT_TERMINATOR;
        textSeed ^= seed;
      }
    } else if (value !== null) {
      addNumberHash(sum, +value, seed);
      hasNumber = true;
    }
  }
  addTextHash(sum, text, textSeed);
  return text || hasNumber ? formatHash(sum) : null;
}

/**
 * Hashes the row's cells in `columns`. Formula results can change without an edit, so they count
 * only in a row that has nothing else.
 */
export function hashRow(row: GridRow, columns: readonly IdColumn[]): string {
  return hashCells(row, columns, false) ?? hashCells(row, columns, true) ?? 'blank';
}

/** Suffixes every row of a repeated id, the first included, so that the id shows the ambiguity. */
export function suffixRepeatedIds(rows: readonly Row[]): void {
  const distinctIds = new Set(rows.map((row) => row.id));
  if (distinctIds.size === rows.length) {
    return;
  }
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
