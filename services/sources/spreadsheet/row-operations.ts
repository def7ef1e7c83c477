import { getCalendarDay } from '@/engine/table/cell-values';
import { createCellLocator } from '@/engine/table/cell-locator';
import type { CheckboxVocabulary } from '@/engine/table/checkbox-vocabulary';
import { findColumn } from '@/engine/table/columns';
import type { Grid, GridOptions } from '@/engine/table/grid';
import { normalizeGrid } from '@/engine/table/normalize-grid';
import { createSheetLayoutReader } from '@/engine/table/sheet-layout';
import type { CellValue, Table } from '@/engine/table/table';
import { createTableBuilder, type TableBuilder } from '@/engine/table/table-builder';
import { TableTooLargeError } from '@/engine/table/table-limits';
import { SourceError } from '@/services/sources/source-error';
import { assertAtMost } from '@/services/sources/source-limits';
import type {
  CellUpdate,
  FetchRowsOptions,
  NewCell,
  RequestLimits,
  RowOperations,
  SourceLocation,
} from '@/services/sources/source-provider';
import type {
  RowInsertion,
  SheetCell,
  SpreadsheetApi,
} from '@/services/sources/spreadsheet/spreadsheet-api';
import type { PlatformServices } from '@/services/widget-services';

function rejectAsSourceError(error: unknown): never {
  throw error instanceof TableTooLargeError ? new SourceError('tooLarge', error.message) : error;
}

function applyVocabulary(value: CellValue, { checked, unchecked }: CheckboxVocabulary): CellValue {
  if (typeof value !== 'boolean') {
    return value;
  }
  return value ? checked : unchecked;
}

function planInsertion(
  grid: Grid,
  options: GridOptions,
  newCells: readonly NewCell[],
): RowInsertion {
  const layoutReader = createSheetLayoutReader(options);
  layoutReader.appendRows(grid);
  const {
    columns,
    headerRowIndex,
    nextRowIndex: rowIndex,
    totalRowIndexes,
  } = layoutReader.getResult();
  const tableColumns = normalizeGrid(grid, options).columns;
  const followsDataRow = rowIndex > headerRowIndex + 1;
  const rowAbove = followsDataRow ? grid[rowIndex - 1] : [];

  const cells = newCells
    .filter(({ value }) => value !== null && value !== '')
    .map(({ column: name, value, isDate = false }): SheetCell => {
      const column = findColumn(columns, name);
      if (!column) {
        throw new SourceError('valueRejected', 'cells names a column that the sheet does not have');
      }
      if (findColumn(tableColumns, name)?.isComputed) {
        throw new SourceError('cellComputed', 'cells names a column that holds formulas');
      }
      const { columnIndex, vocabulary } = column;
      const hasDateFormat = rowAbove[columnIndex]?.kind === 'date';
      return { columnIndex, value: applyVocabulary(value, vocabulary), isDate, hasDateFormat };
    });
  const formulaColumnIndexes = columns
    .map(({ columnIndex }) => columnIndex)
    .filter(
      (index) => rowAbove[index]?.isFormula && !cells.some((cell) => cell.columnIndex === index),
    );
  const columnCount = Math.max(0, ...columns.map(({ columnIndex }) => columnIndex)) + 1;
  return { rowIndex, columnCount, cells, followsDataRow, formulaColumnIndexes, totalRowIndexes };
}

/** The reads and writes that work alike on Google Sheets and Excel. */
export function createRowOperations(
  { locale }: PlatformServices,
  api: SpreadsheetApi,
): RowOperations {
  async function fetchRows(
    location: SourceLocation,
    options: FetchRowsOptions = {},
  ): Promise<Table> {
    const { keepColumns, toggleColumns, maxCellCount = Infinity } = options;
    const gridOptions = { headerRowIndex: location.headerRowIndex, keepColumns, toggleColumns };
    let builder: TableBuilder | undefined;
    await api.readPages(location, options, (page) => {
      // The spreadsheet's own locale arrives with its first page.
      builder ??= createTableBuilder({ ...gridOptions, locale: page.locale ?? locale });
      builder.appendRows(page.rows);
      if (!page.isLast) {
        builder.releasePages();
      }
      assertAtMost('cellCount', builder.getCellCount(), maxCellCount);
      options.onProgress?.(builder.getRowCount());
    });
    return builder?.build() ?? { columns: [], rows: [] };
  }

  /** A row has no stable address, so the sheet is read again just before the write. */
  async function updateCell(
    location: SourceLocation,
    update: CellUpdate,
    limits: RequestLimits = {},
  ): Promise<void> {
    const { headerRowIndex } = location;
    const { toggleColumns } = update;
    const locator = createCellLocator({ locale, headerRowIndex, toggleColumns }, update);
    await api.readPages(location, limits, (page) => locator.appendRows(page.rows));
    const result = locator.getResult();
    if (result.status !== 'found') {
      const code = result.status === 'columnMissing' ? 'valueRejected' : result.status;
      throw new SourceError(code, `Locating row ${update.rowId} gave status "${result.status}"`);
    }
    const { rowIndex, columnIndex, cell, vocabulary } = result;
    if (cell?.isFormula) {
      throw new SourceError('cellComputed', `The cell of row ${update.rowId} holds a formula`);
    }
    const value = applyVocabulary(update.value, vocabulary);
    const isDate = getCalendarDay(update.value) !== null;
    const hasDateFormat = cell?.kind === 'date';
    await api.writeCell(location, { rowIndex, columnIndex, value, isDate, hasDateFormat }, limits);
  }

  async function appendRow(location: SourceLocation, cells: readonly NewCell[]): Promise<void> {
    const pages: Grid[] = [];
    await api.readPages(location, {}, (page) => pages.push(page.rows));
    const options = { locale, headerRowIndex: location.headerRowIndex };
    await api.insertRow(location, planInsertion(pages.flat(), options, cells));
  }

  return {
    fetchRows: (location, options) => fetchRows(location, options).catch(rejectAsSourceError),
    updateCell: (location, update, limits) =>
      updateCell(location, update, limits).catch(rejectAsSourceError),
    appendRow: (location, cells) => appendRow(location, cells).catch(rejectAsSourceError),
  };
}
