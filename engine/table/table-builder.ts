import { buildColumn, createBlankCells } from '@/engine/table/build-column';
import { createRowClassifier } from '@/engine/table/classify-rows';
import { bufferCell, type ColumnBuffer, createColumnBuffer } from '@/engine/table/column-buffer';
import { isCurrencyHeader } from '@/engine/table/currencies';
import type { Grid, GridOptions, GridRow } from '@/engine/table/grid';
import { getGridCellText, isFilledCell } from '@/engine/table/grid-cells';
import { suffixRepeatedIds } from '@/engine/table/row-ids';
import { createSheetReader, type SheetColumn } from '@/engine/table/sheet-reader';
import type { Row, Table } from '@/engine/table/table';

export interface TableBuilder {
  /** Pages arrive in order, blank rows included. Throws `TableTooLargeError` past a limit. */
  appendRows(rows: Grid): void;
  /** Counts the data rows so far. */
  getRowCount(): number;
  /** Returns data rows × retained columns. */
  getCellCount(): number;
  /** Call it once, after the last page. */
  build(): Table;
}

/** Every row shares it until the columns are known. */
const NO_CELLS = Object.freeze({});

/** Builds a table page by page, retaining only the cells of `options.keepColumns`. */
export function createTableBuilder(options: GridOptions): TableBuilder {
  const rows: Row[] = [];
  /** The grid rows that are not in `buffers` yet. They align with the end of `rows`. */
  let pendingRows: GridRow[] = [];
  /** By sheet column index. */
  const buffers: (ColumnBuffer | undefined)[] = [];
  const formulaColumns = new Set<SheetColumn>();
  const literalColumns = new Set<SheetColumn>();
  const { classifyRow, endsWithPossibleTotal } = createRowClassifier(options.locale);
  /** By row index. A Currency column qualifies the amounts even when it is not kept. */
  const rowCurrencies: string[] = [];

  const reader = createSheetReader(options, (gridRow) => {
    const kind = classifyRow(gridRow);
    if (kind === 'unused') {
      return;
    }
    const row: Row = { id: reader.getRowId(gridRow), cells: NO_CELLS };
    if (kind === 'total') {
      row.isTotal = true;
    } else if (kind === 'possibleTotal') {
      row.isPossibleTotal = true;
    }
    rows.push(row);
    pendingRows.push(gridRow);
  });

  function bufferColumn({ columnIndex }: SheetColumn, firstRowIndex: number): void {
    const buffer = (buffers[columnIndex] ??= createColumnBuffer());
    pendingRows.forEach((gridRow, index) => {
      const cell = gridRow[columnIndex];
      if (cell) {
        bufferCell(buffer, firstRowIndex + index, cell);
      }
    });
  }

  function detectFormulas(column: SheetColumn, firstRowIndex: number): void {
    const { columnIndex } = column;
    const hasLiteral = (gridRow: GridRow): boolean =>
      isFilledCell(gridRow[columnIndex]) && !gridRow[columnIndex]?.isFormula;
    const hasDataFormula = (gridRow: GridRow, index: number): boolean =>
      gridRow[columnIndex]?.isFormula === true && !rows[firstRowIndex + index].isTotal;
    if (pendingRows.some(hasLiteral)) {
      literalColumns.add(column);
    } else if (pendingRows.some(hasDataFormula)) {
      formulaColumns.add(column);
    }
  }

  function bufferPendingRows(columns: readonly SheetColumn[]): void {
    const firstRowIndex = rows.length - pendingRows.length;
    for (const column of columns.filter(({ isKept }) => isKept)) {
      bufferColumn(column, firstRowIndex);
      detectFormulas(column, firstRowIndex);
    }
    const currencyIndex = columns.find(({ name }) => isCurrencyHeader(name))?.columnIndex;
    if (currencyIndex !== undefined) {
      pendingRows.forEach((gridRow) => rowCurrencies.push(getGridCellText(gridRow[currencyIndex])));
    }
    pendingRows = [];
  }

  return {
    appendRows: (page) => {
      reader.appendRows(page);
      if (pendingRows.length > 0) {
        bufferPendingRows(reader.getProgress().columns);
      }
    },
    getRowCount: () => reader.getProgress().rowCount,
    getCellCount: () => {
      const { rowCount, columns } = reader.getProgress();
      return rowCount * columns.filter((column) => column.isKept).length;
    },
    build: () => {
      const { headerRowIndex, columns: sheetColumns } = reader.finish();
      bufferPendingRows(sheetColumns);
      suffixRepeatedIds(rows);
      if (endsWithPossibleTotal()) {
        rows[rows.length - 1].isPossibleTotal = true;
      }
      const keptColumns = sheetColumns.filter((column) => column.isKept);
      const blankCells = createBlankCells(keptColumns);
      rows.forEach((row) => {
        row.cells = { ...blankCells };
      });
      const columns = keptColumns.map((column) => {
        const { name, columnIndex } = column;
        const buffer = buffers[columnIndex] ?? createColumnBuffer();
        // Releasing each buffer as it is copied lowers the peak memory.
        buffers[columnIndex] = undefined;
        const isComputed = formulaColumns.has(column) && !literalColumns.has(column);
        return buildColumn({ name, isComputed, rowCurrencies }, buffer, rows, options.locale);
      });
      return { columns, rows, headerRowIndex };
    },
  };
}
