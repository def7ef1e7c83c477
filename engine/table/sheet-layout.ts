import {
  addVocabularyCell,
  type CheckboxVocabulary,
  createVocabularySample,
  getVocabulary,
  type VocabularySample,
} from '@/engine/table/checkbox-vocabulary';
import { createRowClassifier } from '@/engine/table/classify-rows';
import type { Grid, GridCell, GridOptions, GridRow } from '@/engine/table/grid';
import { getContentCells, hasContent } from '@/engine/table/grid-cells';
import { memoizeByKey } from '@/engine/table/memoize';
import { createSheetReader } from '@/engine/table/sheet-reader';
import { isTotalRow } from '@/engine/table/total-rows';

interface SheetLayoutColumn {
  readonly name: string;
  /** Zero-based, in the sheet. */
  readonly columnIndex: number;
  readonly vocabulary: CheckboxVocabulary;
}

interface SheetLayout {
  readonly columns: readonly SheetLayoutColumn[];
  readonly headerRowIndex: number;
  /** The zero-based index after the last data row. */
  readonly nextRowIndex: number;
  /** The Total rows at or below `nextRowIndex`. */
  readonly totalRowIndexes: readonly number[];
}

interface SheetLayoutReader {
  /** Pages arrive in order, blank rows included. */
  appendRows(rows: Grid): void;
  getResult(): SheetLayout;
}

/** A formula that is filled down over unused rows gives '', 0 or an error there. */
function isDataCell(cell: GridCell | null): boolean {
  return hasContent(cell) && (!cell.isFormula || Boolean(cell.value));
}

/** A typed sum that only its value identifies would become data if a row were added above it. */
function staysTotalAfterInsertion(totalRow: GridRow): boolean {
  return isTotalRow(totalRow) || getContentCells(totalRow).some((cell) => cell.isFormula);
}

/** Finds where a new row belongs in a sheet. */
export function createSheetLayoutReader(options: GridOptions): SheetLayoutReader {
  const getColumnSample = memoizeByKey<number, VocabularySample>(createVocabularySample);
  let lastDataRowIndex = -1;
  const totalRowIndexes: number[] = [];
  const { classifyRow } = createRowClassifier(options.locale);

  const reader = createSheetReader(options, (row, rowIndex, columns) => {
    if (classifyRow(row) === 'total' && staysTotalAfterInsertion(row)) {
      totalRowIndexes.push(rowIndex);
    } else if (row.some(isDataCell)) {
      lastDataRowIndex = rowIndex;
      for (const { columnIndex } of columns) {
        addVocabularyCell(getColumnSample(columnIndex), row[columnIndex]);
      }
    }
  });

  function getResult(): SheetLayout {
    const { headerRowIndex, columns } = reader.finish();
    return {
      columns: columns.map(({ name, columnIndex }) => ({
        name,
        columnIndex,
        vocabulary: getVocabulary(getColumnSample(columnIndex)),
      })),
      headerRowIndex,
      nextRowIndex: Math.max(headerRowIndex, lastDataRowIndex) + 1,
      totalRowIndexes: totalRowIndexes.filter((rowIndex) => rowIndex > lastDataRowIndex),
    };
  }

  return { appendRows: reader.appendRows, getResult };
}
