import { formatCellValue, setDisplayText } from '@/engine/table/cell-values';
import type { GridCell } from '@/engine/table/grid';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { CellValue, ColumnType, Row } from '@/engine/table/table';

/** A column whose cells are in `rows`, but whose type is undecided and whose texts are unparsed. */
export interface ColumnDraft {
  readonly name: string;
  readonly rows: readonly Row[];
  /** The rows whose cell the provider typed as plain text. */
  readonly textRows: Row[];
  /** Every display text that a number was given, in any order. Currency detection reads it. */
  readonly numberTexts: string[];
  /** The number of cells of each type other than plain text. Only type inference reads it. */
  readonly typeCounts: Record<Exclude<ColumnType, 'text'>, number>;
  /** The provider gave some cell, of any type, a display text. Otherwise parsing looks for none. */
  hasProviderDisplayText: boolean;
}

export function createColumnDraft(name: string, rows: readonly Row[]): ColumnDraft {
  const typeCounts = { number: 0, date: 0, boolean: 0, image: 0 };
  return { name, rows, textRows: [], numberTexts: [], typeCounts, hasProviderDisplayText: false };
}

/** Stores the trimmed `text` as the cell's display text, unless `value` already prints as it. */
export function writeDisplayText(
  draft: ColumnDraft,
  row: Row,
  value: CellValue,
  text: string,
): void {
  if (typeof value === 'number') {
    // Printing a fraction is slow, so a text such as `£5.20` is ruled out first.
    if (Number(text) === value && text === `${value}`) {
      return;
    }
    draft.numberTexts.push(text);
  } else if (text === (typeof value === 'string' ? value : formatCellValue(value))) {
    return;
  }
  setDisplayText(row, draft.name, text);
}

/** Writes `cells` to consecutive rows from `firstRowIndex` on. A text of spaces stays blank. */
export function writeCells(
  draft: ColumnDraft,
  cells: readonly (GridCell | null)[],
  firstRowIndex = 0,
): void {
  const { name, rows, textRows, typeCounts } = draft;
  const cellCount = cells.length;
  for (let index = 0; index < cellCount; index++) {
    const cell = cells[index];
    if (!cell) {
      continue;
    }
    const row = rows[firstRowIndex + index];
    const { text, kind } = cell;
    let { value } = cell;
    if (typeof value === 'string' && !kind) {
      value = value.trim();
      if (!value) {
        continue;
      }
      textRows.push(row);
    } else if (typeof value === 'number') {
      typeCounts.number++;
    } else if (typeof value === 'boolean') {
      typeCounts.boolean++;
    } else if (kind === 'date') {
      typeCounts.date++;
    } else if (kind === 'image') {
      typeCounts.image++;
    } else if (kind !== 'error') {
      continue;
    }
    row.cells[name] = value;
    const displayText = text !== value && text?.trim();
    if (displayText) {
      draft.hasProviderDisplayText = true;
      writeDisplayText(draft, row, value, displayText);
    }
  }
}

/** Returns at most `sampleSize` of the plain texts, evenly spaced. */
export function sampleTexts({ name, textRows }: ColumnDraft, sampleSize: number): string[] {
  return sampleEvenly(textRows, sampleSize).map((row) => `${row.cells[name]}`);
}

/** Returns the plain texts in the order of `textRows`. */
export function listTexts({ name, textRows }: ColumnDraft): string[] {
  return textRows.map((row) => `${row.cells[name]}`);
}

/** Counts the numbers, dates, checkboxes and images. */
export function countTypedCells({ typeCounts }: ColumnDraft): number {
  return typeCounts.number + typeCounts.date + typeCounts.boolean + typeCounts.image;
}
