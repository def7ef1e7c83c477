import { createGoogleError } from '@/dev/provider-servers/google/google-errors';
import {
  computeCell,
  formatCell,
  parseNumberPattern,
  replaceAddresses,
} from '@/dev/provider-servers/spreadsheet-cells';
import type {
  StoredCell,
  StoredFile,
  StoredFormat,
  StoredSheet,
  StoredType,
} from '@/dev/provider-servers/store';
import type { CellData, CellFormat, RowData } from '@/services/sources/google-sheets/google-api';
import { createExtendedValue } from '@/services/sources/google-sheets/google-cells';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import { convertIsoToSerial, convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

const DEFAULT_GRID_ROW_COUNT = 1000;
const FORMAT_TYPES: Partial<Record<StoredType, string>> = {
  date: 'DATE',
  currency: 'CURRENCY',
  percent: 'PERCENT',
  number: 'NUMBER',
};

export interface GridRange {
  sheetId: number;
  startRowIndex: number;
  endRowIndex: number;
  startColumnIndex: number;
}

export function getGridSheet(file: StoredFile, sheetId: number): StoredSheet {
  const sheet = file.sheets.find(({ id }) => id === String(sheetId));
  if (!sheet) {
    throw createGoogleError(400, `No sheet with id: ${sheetId}`);
  }
  return sheet;
}

/** The grid's capacity, which says nothing about how many rows hold data. */
function getGridRowCount(sheet: StoredSheet): number {
  return Math.max(DEFAULT_GRID_ROW_COUNT, sheet.rows.length);
}

export function renderSheetProperties(sheet: StoredSheet): object {
  const gridProperties = { rowCount: getGridRowCount(sheet) };
  return { sheetId: Number(sheet.id), title: sheet.name, sheetType: 'GRID', gridProperties };
}

function renderCell(cell: StoredCell, rowIndex: number): CellData {
  const { value, type, error } = cell;
  if (type === 'image' && value !== null) {
    return { userEnteredValue: { formulaValue: `=IMAGE("${value}")` } };
  }
  const isDate = type === 'date' && typeof value === 'string';
  const typedValue = createExtendedValue(isDate ? convertIsoToSerial(value) : value);
  const effectiveValue = error === undefined ? typedValue : { errorValue: { type: 'N_A' } };
  const formulaValue =
    cell.formula && replaceAddresses(cell.formula, (index) => getCellAddress(rowIndex, index));
  const formatType = type && FORMAT_TYPES[type];
  return {
    userEnteredValue: formulaValue ? { formulaValue } : effectiveValue,
    effectiveValue,
    formattedValue: effectiveValue && formatCell(cell),
    effectiveFormat: formatType ? { numberFormat: { type: formatType } } : undefined,
  };
}

/** A range may end beyond the grid, but not start there. Empty rows and data are omitted. */
export function renderGridData(sheet: StoredSheet, range: GridRange): { rowData?: RowData[] } {
  const { startRowIndex, endRowIndex } = range;
  if (startRowIndex >= getGridRowCount(sheet)) {
    const message = `Range (${sheet.name}!${startRowIndex + 1}:) exceeds grid limits.`;
    throw createGoogleError(400, message);
  }
  const rowData = sheet.rows.slice(startRowIndex, endRowIndex).map(({ cells }, index) => {
    const values = cells.map((cell) => renderCell(computeCell(cell, cells), startRowIndex + index));
    return values.length > 0 ? { values } : {};
  });
  return rowData.length > 0 ? { rowData } : {};
}

export function parseFormat({ numberFormat }: CellFormat = {}): Partial<StoredFormat> {
  if (numberFormat?.type.startsWith('DATE')) {
    return { type: 'date' };
  }
  return numberFormat?.pattern ? parseNumberPattern(numberFormat.pattern) : {};
}

/** A number is a date only in a cell with a date format, and a string is never parsed. */
export function parseCell(
  { userEnteredValue = {} }: CellData,
  format: Partial<StoredFormat>,
): StoredCell {
  const { numberValue, stringValue, boolValue, formulaValue } = userEnteredValue;
  if (stringValue !== undefined) {
    return { value: stringValue };
  }
  const isDate = format.type === 'date' && numberValue !== undefined;
  const value = isDate ? convertSerialToIso(numberValue) : (numberValue ?? boolValue ?? null);
  return { ...format, value, formula: formulaValue };
}
