import { buildColumn } from '@/engine/table/build-column';
import { createRowClassifier } from '@/engine/table/classify-rows';
import { type ColumnDraft, writeCells } from '@/engine/table/column-draft';
import { isCurrencyHeader } from '@/engine/table/currencies';
import type { Grid, GridCell, GridOptions, GridRow } from '@/engine/table/grid';
import { getGridCellText, isFilledCell } from '@/engine/table/grid-cells';
import { suffixRepeatedIds } from '@/engine/table/row-ids';
import { createSheetReader, type SheetColumn } from '@/engine/table/sheet-reader';
import type { Table } from '@/engine/table/table';
import { createTableDraft } from '@/engine/table/table-draft';

export interface TableBuilder {
  /** Pages arrive in order, blank rows included. Throws `TableTooLargeError` past a limit. */
  appendRows(rows: Grid): void;
  /** Releases the pages so far. Call it before fetching another one, to lower the peak memory. */
  releasePages(): void;
  /** Counts the data rows so far. */
  getRowCount(): number;
  /** Returns data rows × retained columns. */
  getCellCount(): number;
  /** Call it once, after the last page. */
  build(): Table;
}

/** Rows are written column by column, in batches that fit the processor's cache. */
const BATCH_ROW_COUNT = 100;

interface KeptColumn {
  /** Zero-based, in the sheet. */
  readonly columnIndex: number;
  readonly draft: ColumnDraft;
  hasLiteral: boolean;
  /** A total row's formula does not count. */
  hasFormula: boolean;
}

function getColumnCells(gridRows: Grid, columnIndex: number): (GridCell | null)[] {
  return gridRows.map((gridRow) => gridRow[columnIndex]);
}

function writeColumn(column: KeptColumn, gridRows: Grid, firstRowIndex: number): void {
  const { columnIndex, draft } = column;
  const cells = getColumnCells(gridRows, columnIndex);
  writeCells(draft, cells, firstRowIndex);
  column.hasLiteral ||= cells.some((cell) => isFilledCell(cell) && !cell?.isFormula);
  if (!column.hasLiteral) {
    column.hasFormula ||= cells.some(
      (cell, index) => cell?.isFormula && !draft.rows[firstRowIndex + index].isTotal,
    );
  }
}

/** Builds a table page by page, retaining only the cells of `options.keepColumns`. */
export function createTableBuilder(options: GridOptions): TableBuilder {
  const { locale } = options;
  const { rows, addColumns, addRow } = createTableDraft();
  const { classifyRow, endsWithPossibleTotal, flushRows } = createRowClassifier(locale);
  const keptColumns: KeptColumn[] = [];
  let sheetColumnCount = 0;
  let currencyIndex: number | undefined;
  /** The grid rows whose cells are not written yet. They align with the end of `rows`. */
  let batch: GridRow[] = [];
  /** By row index. A Currency column qualifies the amounts even when it is not kept. */
  const rowCurrencies: string[] = [];

  function updateColumns(sheetColumns: readonly SheetColumn[]): void {
    const newColumns = sheetColumns.filter(
      ({ isKept, columnIndex }) =>
        isKept && !keptColumns.some((column) => column.columnIndex === columnIndex),
    );
    addColumns(newColumns).forEach((draft, index) => {
      const { columnIndex } = newColumns[index];
      keptColumns.push({ columnIndex, draft, hasLiteral: false, hasFormula: false });
    });
    currencyIndex = sheetColumns.find(({ name }) => isCurrencyHeader(name))?.columnIndex;
    sheetColumnCount = sheetColumns.length;
  }

  function writeBatch(): void {
    const firstRowIndex = rows.length - batch.length;
    keptColumns.forEach((column) => writeColumn(column, batch, firstRowIndex));
    if (currencyIndex !== undefined) {
      rowCurrencies.push(...getColumnCells(batch, currencyIndex).map(getGridCellText));
    }
    batch = [];
  }

  const reader = createSheetReader(options, (gridRow, _, sheetColumns) => {
    const kind = classifyRow(gridRow);
    if (kind === 'unused') {
      return;
    }
    if (sheetColumns.length > sheetColumnCount) {
      updateColumns(sheetColumns);
    }
    const row = addRow(reader.getRowId(gridRow));
    if (kind === 'total') {
      row.isTotal = true;
    } else if (kind === 'possibleTotal') {
      row.isPossibleTotal = true;
    }
    batch.push(gridRow);
    if (batch.length === BATCH_ROW_COUNT) {
      writeBatch();
    }
  });

  return {
    appendRows: reader.appendRows,
    releasePages: () => {
      writeBatch();
      flushRows();
    },
    getRowCount: () => reader.getProgress().rowCount,
    getCellCount: () => {
      const { rowCount, columns } = reader.getProgress();
      return rowCount * columns.filter((column) => column.isKept).length;
    },
    build: () => {
      const { headerRowIndex, columns: sheetColumns } = reader.finish();
      if (sheetColumns.length > sheetColumnCount) {
        updateColumns(sheetColumns);
      }
      writeBatch();
      suffixRepeatedIds(rows);
      if (endsWithPossibleTotal()) {
        rows[rows.length - 1].isPossibleTotal = true;
      }
      keptColumns.sort((first, second) => first.columnIndex - second.columnIndex);
      const columns = keptColumns.map(({ draft, hasFormula, hasLiteral }) => {
        const definition = { name: draft.name, isComputed: hasFormula && !hasLiteral };
        return buildColumn(definition, draft, { locale, rowCurrencies });
      });
      return { columns, rows, headerRowIndex };
    },
  };
}
