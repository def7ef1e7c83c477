import { buildColumn, createBlankCells } from '@/engine/table/build-column';
import { createRowClassifier } from '@/engine/table/classify-rows';
import { bufferCell, type ColumnBuffer, createColumnBuffer } from '@/engine/table/column-buffer';
import { isCurrencyHeader } from '@/engine/table/currencies';
import type { Grid, GridOptions } from '@/engine/table/grid';
import { getGridCellText } from '@/engine/table/grid-cells';
import { suffixRepeatedIds } from '@/engine/table/row-ids';
import { createSheetReader } from '@/engine/table/sheet-reader';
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
  /** By sheet column index. */
  const buffers: (ColumnBuffer | undefined)[] = [];
  const { classifyRow, endsWithPossibleTotal } = createRowClassifier(options.locale);
  /** By row index. A Currency column qualifies the amounts even when it is not kept. */
  const rowCurrencies: string[] = [];
  let currencyColumnIndex: number | undefined;

  const reader = createSheetReader(options, (gridRow, _, columns) => {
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
    currencyColumnIndex ??= columns.find(({ name }) => isCurrencyHeader(name))?.columnIndex ?? -1;
    if (currencyColumnIndex >= 0) {
      rowCurrencies.push(getGridCellText(gridRow[currencyColumnIndex]));
    }
    const rowIndex = rows.length;
    const columnCount = columns.length;
    for (let index = 0; index < columnCount; index++) {
      const { columnIndex, isKept } = columns[index];
      const cell = gridRow[columnIndex];
      if (cell && isKept) {
        const buffer = (buffers[columnIndex] ??= createColumnBuffer());
        bufferCell(buffer, rowIndex, cell);
        if (cell.isFormula && !row.isTotal) {
          buffer.hasFormula = true;
        }
      }
    }
    rows.push(row);
  });

  return {
    appendRows: reader.appendRows,
    getRowCount: () => reader.getProgress().rowCount,
    getCellCount: () => {
      const { rowCount, columns } = reader.getProgress();
      return rowCount * columns.filter((column) => column.isKept).length;
    },
    build: () => {
      const { headerRowIndex, columns: sheetColumns } = reader.finish();
      suffixRepeatedIds(rows);
      if (endsWithPossibleTotal()) {
        rows[rows.length - 1].isPossibleTotal = true;
      }
      const keptColumns = sheetColumns.filter((column) => column.isKept);
      const blankCells = createBlankCells(keptColumns);
      rows.forEach((row) => {
        row.cells = { ...blankCells };
      });
      const columns = keptColumns.map(({ name, columnIndex }) => {
        const buffer = buffers[columnIndex] ?? createColumnBuffer();
        // Releasing each buffer as it is copied lowers the peak memory.
        buffers[columnIndex] = undefined;
        const isComputed = buffer.hasFormula && !buffer.hasLiteral;
        return buildColumn({ name, isComputed, rowCurrencies }, buffer, rows, options.locale);
      });
      return { columns, rows, headerRowIndex };
    },
  };
}
