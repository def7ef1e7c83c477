import { getCell } from '@/engine/table/cell-values';
import type { Grid, GridCell, GridOptions } from '@/engine/table/grid';
import { normalizeGrid } from '@/engine/table/normalize-grid';
import { normalizeRecords } from '@/engine/table/normalize-records';
import type { CellValue, Row, Table } from '@/engine/table/table';

export type CellInput = CellValue | GridCell;

export const GRID_OPTIONS: GridOptions = { locale: 'en-US', headerRowIndex: null };

export const ERROR_CELL: GridCell = { value: null, text: '#N/A', kind: 'error', isFormula: true };

function createGridCell(input: CellInput = null): GridCell | null {
  return typeof input === 'object' ? input : { value: input };
}

export function createFormulaCell(value: CellValue): GridCell {
  return { value, isFormula: true };
}

export function createGrid(rows: readonly (readonly CellInput[])[]): Grid {
  return rows.map((row) => row.map((input) => createGridCell(input)));
}

/** Reads `rows` as a sheet, header included. Row ids are hashes. */
export function createSheetTable(
  rows: readonly (readonly CellInput[])[],
  options: Partial<GridOptions> = {},
): Table {
  return normalizeGrid(createGrid(rows), { ...GRID_OPTIONS, ...options });
}

/** Creates a table from each column's cells, with inferred types and the ids `row-1`, `row-2`… */
export function createTable(
  cellsByColumn: Record<string, readonly CellInput[]>,
  locale = 'en-US',
): Table {
  const columnCells = Object.values(cellsByColumn);
  const rowCount = Math.max(0, ...columnCells.map((cells) => cells.length));
  const records = Array.from({ length: rowCount }, (_, rowIndex) => ({
    id: `row-${rowIndex + 1}`,
    cells: columnCells.map((cells) => createGridCell(cells[rowIndex])),
  }));
  const definitions = Object.keys(cellsByColumn).map((name) => ({ name }));
  return normalizeRecords(definitions, records, { locale });
}

export function getColumnValues(rows: readonly Row[], columnName: string): CellValue[] {
  return rows.map((row) => getCell(row, columnName));
}

export function getColumnNames(table: Table): string[] {
  return table.columns.map((column) => column.name);
}
