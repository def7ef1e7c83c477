import { hashText } from '@/engine/table/hash-text';
import type { TemplateColumn, TemplateTable } from '@/engine/templates/template-table';
import { removeExtensions } from '@/locales/device-locale';
import type {
  CellData,
  CellFormat,
  DataValidation,
  GoogleApi,
  Spreadsheet,
} from '@/services/sources/google-sheets/google-api';
import { createExtendedValue } from '@/services/sources/google-sheets/google-cells';
import {
  listGoogleSheets,
  quoteDriveString,
  searchSpreadsheets,
} from '@/services/sources/google-sheets/google-files';
import { SourceResponseError } from '@/services/sources/source-error';
import type {
  SourceFile,
  SourceProvider,
  TemplateTableRequest,
} from '@/services/sources/source-provider';
import {
  getNumberPattern,
  getTemplateFormula,
  getTemplateValue,
} from '@/services/sources/spreadsheet/template-cells';
import { deduplicateFileCreation } from '@/services/sources/template-attempts';

const MAX_SHEET_ID = 2 ** 31 - 1;
const EARLIER_ATTEMPT_SEARCH_SIZE = 3;
const COLUMN_WIDTH_PIXELS = 160;

/** The Drive scope is read-only, so the sheet's id is what marks a file as made for this key. */
function deriveSheetId(idempotencyKey: string): number {
  return parseInt(hashText(idempotencyKey), 36) % MAX_SHEET_ID;
}

function getNumberFormat(table: TemplateTable, column: TemplateColumn): CellFormat['numberFormat'] {
  const pattern = getNumberPattern(table, column);
  if (pattern !== null) {
    return { type: column.type === 'currency' ? 'CURRENCY' : 'NUMBER', pattern };
  }
  if (column.type === 'date') {
    return { type: 'DATE' };
  }
  // Otherwise a number that the user later types as +44… would become a formula.
  return column.type === 'phone' ? { type: 'TEXT' } : undefined;
}

function getDataValidation(column: TemplateColumn): DataValidation | undefined {
  if (column.type === 'select') {
    const values = column.options.map((option) => ({ userEnteredValue: option }));
    return { condition: { type: 'ONE_OF_LIST', values }, showCustomUi: true };
  }
  return column.type === 'checkbox' ? { condition: { type: 'BOOLEAN' } } : undefined;
}

function createCell(table: TemplateTable, rowIndex: number, column: TemplateColumn): CellData {
  const formula = getTemplateFormula(table, rowIndex, column);
  // Every locale accepts `;` between arguments, while those with a decimal comma reject `,`.
  const userEnteredValue =
    formula === null
      ? createExtendedValue(getTemplateValue(table, rowIndex, column))
      : { formulaValue: `=${formula.replace(/,/g, ';')}` };
  return {
    userEnteredValue,
    userEnteredFormat: { numberFormat: getNumberFormat(table, column) },
    dataValidation: getDataValidation(column),
  };
}

function createSheet(table: TemplateTable, sheetId: number): object {
  const headerCells = table.columns.map(({ name }): CellData => ({
    userEnteredValue: { stringValue: name },
    userEnteredFormat: { textFormat: { bold: true } },
  }));
  const rows = table.rows.map((_, rowIndex) => ({
    values: table.columns.map((column) => createCell(table, rowIndex, column)),
  }));
  const columnMetadata = table.columns.map(() => ({ pixelSize: COLUMN_WIDTH_PIXELS }));
  return {
    properties: { sheetId, title: table.sheetName, gridProperties: { frozenRowCount: 1 } },
    data: [{ rowData: [{ values: headerCells }, ...rows], columnMetadata }],
  };
}

async function findEarlierAttempt(
  api: GoogleApi,
  { table, idempotencyKey }: TemplateTableRequest,
): Promise<SourceFile | null> {
  const sheetId = deriveSheetId(idempotencyKey);
  const terms = [`name = ${quoteDriveString(table.title)}`, "'me' in owners"];
  const parameters = { orderBy: 'createdTime desc', pageSize: EARLIER_ATTEMPT_SEARCH_SIZE };
  for (const file of (await searchSpreadsheets(api, terms, parameters)).files) {
    const sheets = await listGoogleSheets(api, file.sourceRef);
    if (sheets.some((sheet) => sheet.sheetId === String(sheetId))) {
      return file;
    }
  }
  return null;
}

async function createSpreadsheet(
  { platform, client }: GoogleApi,
  { table, idempotencyKey }: TemplateTableRequest,
): Promise<SourceFile> {
  function sendRequest(region?: { locale: string; timeZone: string }): Promise<Spreadsheet> {
    return client.sendWrite({
      method: 'POST',
      url: platform.endpoints.gsheets.sheetsUrl,
      params: { fields: 'spreadsheetId' },
      data: {
        properties: { title: table.title, ...region },
        sheets: [createSheet(table, deriveSheetId(idempotencyKey))],
      },
    });
  }

  const locale = removeExtensions(platform.locale).replace(/-/g, '_');
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { spreadsheetId } = await sendRequest({ locale, timeZone }).catch((error: unknown) => {
    // Sheets publishes no list of the locales and time zones that it supports.
    const isRejected = error instanceof SourceResponseError && error.status === 400;
    return isRejected ? sendRequest() : Promise.reject(error);
  });
  return { sourceRef: spreadsheetId, name: table.title, modifiedAt: null };
}

export function createTemplateOperation(api: GoogleApi): SourceProvider['createTemplateTable'] {
  const findOrCreateFile = deduplicateFileCreation(api.platform, {
    findFile: (request) => findEarlierAttempt(api, request),
    createFile: (request) => createSpreadsheet(api, request),
  });
  return async (request) => {
    const sheetId = String(deriveSheetId(request.idempotencyKey));
    const file = await findOrCreateFile(request);
    return { file, sheet: { sheetId, name: request.table.sheetName } };
  };
}
