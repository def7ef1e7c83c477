import {
  type CellData,
  fetchRowRange,
  getSpreadsheetUrl,
  type GoogleApi,
} from '@/services/sources/google-sheets/google-api';
import { createExtendedValue } from '@/services/sources/google-sheets/google-cells';
import type { SourceRequest } from '@/services/sources/http-request';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import { convertIsoToSerial } from '@/services/sources/spreadsheet/serial-date';
import type { RowInsertion, SheetCell } from '@/services/sources/spreadsheet/spreadsheet-api';
import { getRangeExtensions } from '@/services/sources/spreadsheet/total-ranges';

function createCellData({ value, isDate, hasDateFormat }: SheetCell): CellData {
  if (!isDate || typeof value !== 'string') {
    return { userEnteredValue: createExtendedValue(value) };
  }
  const userEnteredValue = { numberValue: convertIsoToSerial(value) };
  if (hasDateFormat) {
    return { userEnteredValue };
  }
  const type = Number.isInteger(userEnteredValue.numberValue) ? 'DATE' : 'DATE_TIME';
  return { userEnteredValue, userEnteredFormat: { numberFormat: { type } } };
}

function createCellUpdate(sheetId: number, rowIndex: number, cell: SheetCell): object {
  const cellData = createCellData(cell);
  const formatField = cellData.userEnteredFormat ? ',userEnteredFormat.numberFormat' : '';
  return {
    updateCells: {
      start: { sheetId, rowIndex, columnIndex: cell.columnIndex },
      rows: [{ values: [cellData] }],
      fields: `userEnteredValue${formatField}`,
    },
  };
}

function createFormulaCopy(sheetId: number, rowIndex: number, columnIndex: number): object {
  const column = { sheetId, startColumnIndex: columnIndex, endColumnIndex: columnIndex + 1 };
  return {
    copyPaste: {
      source: { ...column, startRowIndex: rowIndex - 1, endRowIndex: rowIndex },
      destination: { ...column, startRowIndex: rowIndex, endRowIndex: rowIndex + 1 },
      pasteType: 'PASTE_FORMULA',
    },
  };
}

/** Sheets applies all of a batch's requests, or none. */
function createBatchRequest(api: GoogleApi, sourceRef: string, requests: object[]): SourceRequest {
  return {
    method: 'POST',
    url: `${getSpreadsheetUrl(api, sourceRef)}:batchUpdate`,
    data: { requests },
  };
}

export async function writeGoogleCell(
  api: GoogleApi,
  { sourceRef, sheetId }: SourceLocation,
  cell: SheetCell & { rowIndex: number },
  limits: RequestLimits,
): Promise<void> {
  const update = createCellUpdate(Number(sheetId), cell.rowIndex, cell);
  await api.client.sendWrite(createBatchRequest(api, sourceRef, [update]), limits);
}

/** Resolves to the row's formulas by column index, with '' for a cell that has none. */
async function fetchFormulas(
  api: GoogleApi,
  location: SourceLocation,
  rowIndex: number,
): Promise<string[]> {
  const range = { startRowIndex: rowIndex, endRowIndex: rowIndex + 1 };
  const cells = (await fetchRowRange(api, location, range)).rows[0]?.values ?? [];
  return cells.map((cell) => cell.userEnteredValue?.formulaValue ?? '');
}

async function planFormulaCopies(
  api: GoogleApi,
  location: SourceLocation,
  { rowIndex, formulaColumnIndexes }: RowInsertion,
): Promise<object[]> {
  if (formulaColumnIndexes.length === 0) {
    return [];
  }
  const formulas = await fetchFormulas(api, location, rowIndex - 1);
  // The one-based number of the row above equals rowIndex.
  const ownRowPattern = new RegExp(`\\b[A-Z]{1,3}${rowIndex}\\b`);
  // An array formula fills the new row itself, and a copy would block it.
  const isCopied = (formula = ''): boolean =>
    ownRowPattern.test(formula) && !/ARRAYFORMULA/i.test(formula);
  return formulaColumnIndexes
    .filter((index) => isCopied(formulas[index]))
    .map((index) => createFormulaCopy(Number(location.sheetId), rowIndex, index));
}

/** Unlike a write to the Total row's address, `findReplace` overwrites nothing if that row moved. */
async function planRangeExtensions(
  api: GoogleApi,
  location: SourceLocation,
  { rowIndex, totalRowIndexes }: RowInsertion,
): Promise<object[]> {
  const requests: object[] = [];
  for (const totalRowIndex of totalRowIndexes) {
    const formulas = await fetchFormulas(api, location, totalRowIndex);
    // The insertion moves the Total row down.
    const startRowIndex = totalRowIndex + 1;
    const range = {
      sheetId: Number(location.sheetId),
      startRowIndex,
      endRowIndex: startRowIndex + 1,
    };
    for (const extension of formulas.flatMap((formula) => getRangeExtensions(formula, rowIndex))) {
      requests.push({ findReplace: { ...extension, range, includeFormulas: true } });
    }
  }
  return requests;
}

/** `appendCells` would put the row below any unchecked checkboxes that fill the column. */
export async function insertGoogleRow(
  api: GoogleApi,
  location: SourceLocation,
  insertion: RowInsertion,
): Promise<void> {
  const { rowIndex, cells, followsDataRow } = insertion;
  const sheetId = Number(location.sheetId);
  const range = { sheetId, dimension: 'ROWS', startIndex: rowIndex, endIndex: rowIndex + 1 };
  // A row can inherit its format from the row below only when the grid has one.
  const gridExtension = { appendDimension: { sheetId, dimension: 'ROWS', length: 1 } };
  const requests = [
    ...(followsDataRow ? [] : [gridExtension]),
    { insertDimension: { range, inheritFromBefore: followsDataRow } },
    ...(await planFormulaCopies(api, location, insertion)),
    ...(await planRangeExtensions(api, location, insertion)),
    ...cells.map((cell) => createCellUpdate(sheetId, rowIndex, cell)),
  ];
  await api.client.sendAppend(createBatchRequest(api, location.sourceRef, requests));
}
