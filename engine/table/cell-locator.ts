import {
  addVocabularyCell,
  type CheckboxVocabulary,
  createVocabularySample,
  getVocabulary,
} from '@/engine/table/checkbox-vocabulary';
import { findColumn } from '@/engine/table/columns';
import type { Grid, GridCell, GridOptions, GridRow } from '@/engine/table/grid';
import { isRepeatedRowId } from '@/engine/table/row-ids';
import { createSheetReader, type SheetColumn } from '@/engine/table/sheet-reader';

interface LocatedCell {
  readonly status: 'found';
  /** Zero-based, in the sheet. */
  readonly rowIndex: number;
  readonly columnIndex: number;
  readonly cell: GridCell | null;
  readonly vocabulary: CheckboxVocabulary;
}

type CellLocation =
  LocatedCell | { readonly status: 'rowMissing' | 'rowAmbiguous' | 'columnMissing' };

interface CellLocator {
  /** Pages arrive in order, blank rows included. */
  appendRows(rows: Grid): void;
  getResult(): CellLocation;
}

/** Finds a cell in a re-read sheet. `options` must be those of the fetch that produced `rowId`. */
export function createCellLocator(
  options: GridOptions,
  target: { readonly rowId: string; readonly column: string },
): CellLocator {
  const matches: { rowIndex: number; row: GridRow }[] = [];
  const vocabularySample = createVocabularySample();
  let column: SheetColumn | null = null;

  const reader = createSheetReader(options, (row, rowIndex, columns) => {
    column ??= findColumn(columns, target.column);
    addVocabularyCell(vocabularySample, column && row[column.columnIndex]);
    if (matches.length < 2 && reader.getRowId(row) === target.rowId) {
      matches.push({ rowIndex, row });
    }
  });

  function getResult(): CellLocation {
    const columnIndex = findColumn(reader.finish().columns, target.column)?.columnIndex;
    if (columnIndex === undefined) {
      return { status: 'columnMissing' };
    }
    // Of two identical rows, the one that remains may not be the one that the user toggled.
    if (matches.length > 1 || isRepeatedRowId(target.rowId)) {
      return { status: 'rowAmbiguous' };
    }
    if (matches.length === 0) {
      return { status: 'rowMissing' };
    }
    const [{ rowIndex, row }] = matches;
    const vocabulary = getVocabulary(vocabularySample);
    return { status: 'found', rowIndex, columnIndex, cell: row[columnIndex] ?? null, vocabulary };
  }

  return { appendRows: reader.appendRows, getResult };
}
