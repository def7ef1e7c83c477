import { formatCellValue } from '@/engine/table/cell-values';
import type { GridCell } from '@/engine/table/grid';
import type { CellValue, ColumnType } from '@/engine/table/table';

const NUMBER_START_CHARACTERS = '-0123456789';

/** One column's cells before its type is known. Flat arrays need far less memory than cells. */
export interface ColumnBuffer {
  /** By row index. A blank cell has no entry. */
  readonly values: (CellValue | undefined)[];
  /** By row index. Only a cell that displays something other than its value has an entry. */
  readonly displayTexts: (string | undefined)[];
  /** The rows whose cell the provider typed as plain text. */
  readonly textRowIndexes: number[];
  /** The number of cells of each type other than plain text. */
  readonly typeCounts: Record<Exclude<ColumnType, 'text'>, number>;
  hasFormula: boolean;
  hasLiteral: boolean;
}

export function createColumnBuffer(): ColumnBuffer {
  return {
    values: [],
    displayTexts: [],
    textRowIndexes: [],
    typeCounts: { number: 0, date: 0, boolean: 0, image: 0 },
    hasFormula: false,
    hasLiteral: false,
  };
}

/** Printing a fraction is slow, so a text that starts with a symbol is ruled out first. */
function isValueText(text: string, value: CellValue): boolean {
  if (typeof value === 'number') {
    return NUMBER_START_CHARACTERS.includes(text[0]) && text === `${value}`;
  }
  return text === (typeof value === 'string' ? value : formatCellValue(value));
}

export function bufferCell(buffer: ColumnBuffer, rowIndex: number, cell: GridCell): void {
  const { kind, text } = cell;
  let { value } = cell;
  if (typeof value === 'string') {
    if (kind === undefined || kind === 'error') {
      value = value.trim();
      if (!value) {
        return;
      }
      buffer.textRowIndexes.push(rowIndex);
    } else {
      buffer.typeCounts[kind]++;
    }
  } else if (typeof value === 'number') {
    buffer.typeCounts.number++;
  } else if (typeof value === 'boolean') {
    buffer.typeCounts.boolean++;
  } else if (kind !== 'error') {
    return;
  }

  buffer.values[rowIndex] = value;
  if (text !== undefined && text !== value) {
    const displayText = text.trim();
    if (displayText !== '' && !isValueText(displayText, value)) {
      buffer.displayTexts[rowIndex] = displayText;
    }
  }
  if (!cell.isFormula) {
    buffer.hasLiteral = true;
  }
}
