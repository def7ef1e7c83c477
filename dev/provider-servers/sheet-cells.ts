import { isSpreadsheetProvider } from '@/constants/providers';
import {
  createRow,
  createSheet,
  type StoredCell,
  type StoredColumn,
  type StoredFormat,
  type StoredSheet,
  type StoredType,
} from '@/dev/provider-servers/store';
import type { Provider } from '@/engine/configuration';
import type { CellValue } from '@/engine/table/table';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}(T\d{2}:\d{2}.*)?$/;

/** An ISO date string becomes a date cell. `{ value: '2027-01-09' }` stays text. */
export type CellInput = CellValue | StoredCell;

export interface SheetInput {
  name: string;
  /** Starts with the header row, for every provider. */
  rows: CellInput[][];
  /** By header. Other columns take their type from their values. */
  formats?: Record<string, StoredFormat>;
}

export function createCell(input: CellInput, format?: Partial<StoredFormat>): StoredCell {
  if (typeof input === 'object' && input !== null) {
    return { ...format, ...input };
  }
  if (typeof input === 'string' && ISO_DATE_PATTERN.test(input)) {
    return { value: input, type: 'date' };
  }
  const fitsFormat = format?.type !== 'date' || input === null;
  return fitsFormat ? { ...format, value: input } : { value: input };
}

function inferColumnType(cells: StoredCell[]): StoredType {
  const filledCell = cells.find((cell) => cell.value !== null);
  if (filledCell?.type) {
    return filledCell.type;
  }
  if (typeof filledCell?.value === 'boolean') {
    return 'checkbox';
  }
  return typeof filledCell?.value === 'number' ? 'number' : 'text';
}

function createColumn(
  name: string,
  cells: StoredCell[],
  format: StoredFormat = { type: inferColumnType(cells) },
): Omit<StoredColumn, 'id'> {
  const formula = cells.find((cell) => cell.formula)?.formula;
  if (format.type !== 'select') {
    return { ...format, name, formula };
  }
  const values = cells.flatMap((cell) => (cell.value === null ? [] : [String(cell.value)]));
  return { ...format, name, options: [...new Set(values)] };
}

export function createSheetFromRows(provider: Provider, input: SheetInput): StoredSheet {
  const [headerInputs = [], ...rowInputs] = input.rows;
  const headers = headerInputs.map((header) => createCell(header));
  const formatsByName = new Map(Object.entries(input.formats ?? {}));
  const formats = headers.map((header) => formatsByName.get(String(header.value)));
  const rows = rowInputs.map((row) => row.map((cell, index) => createCell(cell, formats[index])));

  if (isSpreadsheetProvider(provider)) {
    return createSheet(provider, { name: input.name, columns: [], rows: [headers, ...rows] });
  }
  const fullRows = rows.map((row) => headers.map((_, index) => row[index] ?? { value: null }));
  const columns = headers.map((header, index) => {
    const cells = fullRows.map((row) => row[index]);
    return createColumn(String(header.value), cells, formats[index]);
  });
  return createSheet(provider, { name: input.name, columns, rows: fullRows });
}

/** The number of leading rows in `readSheetCells` that are not in `sheet.rows`. */
export function getSchemaRowCount(provider: Provider): number {
  return isSpreadsheetProvider(provider) ? 0 : 1;
}

/** Reads any provider's sheet as a grid. A database's column names become row 0. */
export function readSheetCells(provider: Provider, sheet: StoredSheet): StoredCell[][] {
  const rows = sheet.rows.map((row) => row.cells);
  const headers = sheet.columns.map((column) => ({ value: column.name }));
  return isSpreadsheetProvider(provider) ? rows : [headers, ...rows];
}

/** Writes the cell at the indexes of `readSheetCells`, and extends the sheet to reach it. */
export function writeSheetCell(
  provider: Provider,
  sheet: StoredSheet,
  { rowIndex, columnIndex }: { rowIndex: number; columnIndex: number },
  cell: StoredCell,
): void {
  const storedRowIndex = rowIndex - getSchemaRowCount(provider);
  if (storedRowIndex < 0) {
    sheet.columns[columnIndex].name = String(cell.value);
    return;
  }
  while (sheet.rows.length <= storedRowIndex) {
    sheet.rows.push(createRow(provider, []));
  }
  const { cells } = sheet.rows[storedRowIndex];
  while (cells.length <= columnIndex) {
    cells.push({ value: null });
  }
  cells[columnIndex] = cell;
}

export function getCellFormat(cell: StoredCell | undefined): Partial<StoredFormat> {
  return { type: cell?.type, decimalCount: cell?.decimalCount, currency: cell?.currency };
}

/** Inserts an empty row that has the cell formats of the row at `formatRowIndex`. */
export function insertFormattedRow(
  provider: Provider,
  sheet: StoredSheet,
  { rowIndex, formatRowIndex }: { rowIndex: number; formatRowIndex: number },
): void {
  const formats = sheet.rows[formatRowIndex]?.cells.map(getCellFormat) ?? [];
  const cells = formats.map((format) => ({ ...format, value: null }));
  sheet.rows.splice(rowIndex, 0, createRow(provider, cells));
}

/** Converts text as a spreadsheet does when it is typed. A leading apostrophe keeps it text. */
export function parseTypedText(text: string, format?: Partial<StoredFormat>): StoredCell {
  if (text.startsWith("'")) {
    return { value: text.slice(1) };
  }
  if (/^(true|false)$/i.test(text)) {
    return createCell(text.toLowerCase() === 'true', format);
  }
  if (/^[+-]?\d+(\.\d+)?$/.test(text)) {
    return createCell(Number(text), format);
  }
  return createCell(text === '' ? null : text.replace(/^([\d-]{10}) (?=\d\d:)/, '$1T'), format);
}
