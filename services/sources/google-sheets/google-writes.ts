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
  await api.client.write(createBatchRequest(api, sourceRef, [update]), limits);
}

async function findRowFormulaColumns(
  api: GoogleApi,
  location: SourceLocation,
  { rowIndex, formulaColumnIndexes }: RowInsertion,
): Promise<number[]> {
  if (formulaColumnIndexes.length === 0) {
    return [];
  }
  const { sheets } = await fetchRowRange(api, location, {
    fields: 'sheets/data/rowData/values/userEnteredValue',
    startRowIndex: rowIndex - 1,
    endRowIndex: rowIndex,
  });
  const cells = sheets[0].data?.[0]?.rowData?.[0]?.values ?? [];
  // The one-based number of the row above equals rowIndex.
  const ownRowPattern = new RegExp(`\\b[A-Z]{1,3}${rowIndex}\\b`);
  return formulaColumnIndexes.filter((index) => {
    const formula = cells[index]?.userEnteredValue?.formulaValue ?? '';
    // An array formula fills the new row itself, and a copy would block it.
    return ownRowPattern.test(formula) && !/ARRAYFORMULA/i.test(formula);
  });
}

/** `appendCells` would put the row below any unchecked checkboxes that fill the column. */
export async function insertGoogleRow(
  api: GoogleApi,
  location: SourceLocation,
  insertion: RowInsertion,
): Promise<void> {
  const { rowIndex, cells, followsDataRow } = insertion;
  const formulaColumnIndexes = await findRowFormulaColumns(api, location, insertion);
  const sheetId = Number(location.sheetId);
  const range = { sheetId, dimension: 'ROWS', startIndex: rowIndex, endIndex: rowIndex + 1 };
  // A row can inherit its format from the row below only when the grid has one.
  const gridExtension = { appendDimension: { sheetId, dimension: 'ROWS', length: 1 } };
  const requests = [
    ...(followsDataRow ? [] : [gridExtension]),
    { insertDimension: { range, inheritFromBefore: followsDataRow } },
    ...formulaColumnIndexes.map((index) => createFormulaCopy(sheetId, rowIndex, index)),
    ...cells.map((cell) => createCellUpdate(sheetId, rowIndex, cell)),
  ];
  await api.client.append(createBatchRequest(api, location.sourceRef, requests));
}
