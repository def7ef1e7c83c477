import { formatCellValue } from '@/engine/table/cell-values';
import type { GridCell } from '@/engine/table/grid';
import type { CellValue, ColumnType } from '@/engine/table/table';

const NUMBER_START_CHARACTERS = '-0123456789';

/** One column's cells before its type is known. Flat arrays need far less memory than cells. */
export interface ColumnBuffer {
  /** By row index. A blank cell is undefined. */
  readonly values: (CellValue | undefined)[];
  /** By row index. A cell that displays its value needs no entry. */
  readonly displayTexts: (string | undefined)[];
  /** The rows whose cell the provider typed as plain text. */
  readonly textRowIndexes: number[];
  /** The number of cells of each type other than plain text. Only type inference reads it. */
  readonly typeCounts: Record<Exclude<ColumnType, 'text'>, number>;
}

export function createColumnBuffer(): ColumnBuffer {
  return {
    values: [],
    displayTexts: [],
    textRowIndexes: [],
    typeCounts: { number: 0, date: 0, boolean: 0, image: 0 },
  };
}

/** Printing a fraction is slow, so a text that starts with a symbol is ruled out first. */
function isValueText(text: string, value: CellValue): boolean {
  if (typeof value === 'number') {
    return NUMBER_START_CHARACTERS.includes(text[0]) && text === `${value}`;
  }
  return text === (typeof value === 'string' ? value : formatCellValue(value));
}

/** A text of spaces is a blank cell. */
export function bufferText(buffer: ColumnBuffer, rowIndex: number, text: string): void {
  const value = text.trim();
  if (value) {
    buffer.values[rowIndex] = value;
    buffer.textRowIndexes.push(rowIndex);
  }
}

export function bufferCell(buffer: ColumnBuffer, rowIndex: number, cell: GridCell): void {
  const { value, text, kind } = cell;
  const { values } = buffer;
  if (typeof value === 'number') {
    values[rowIndex] = value;
    buffer.typeCounts.number++;
  } else if (typeof value === 'boolean') {
    values[rowIndex] = value;
    buffer.typeCounts.boolean++;
  } else if (value === null) {
    values[rowIndex] = kind === 'error' ? null : undefined;
  } else if (kind === undefined || kind === 'error') {
    bufferText(buffer, rowIndex, value);
  } else {
    values[rowIndex] = value;
    buffer.typeCounts[kind]++;
  }

  if (text !== undefined && text !== value) {
    const storedValue = values[rowIndex];
    const displayText = text.trim();
    if (storedValue !== undefined && displayText && !isValueText(displayText, storedValue)) {
      buffer.displayTexts[rowIndex] = displayText;
    }
  }
}

/** Stores `cells`, which belong to consecutive rows from `firstRowIndex` on. */
export function bufferCells(
  buffer: ColumnBuffer,
  cells: readonly (GridCell | null)[],
  firstRowIndex = 0,
): void {
  cells.forEach((cell, index) => {
    if (cell) {
      bufferCell(buffer, firstRowIndex + index, cell);
    }
  });
}
