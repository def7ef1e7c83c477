import { createGoogleError } from '@/dev/provider-servers/google/google-errors';
import {
  getGridSheet,
  type GridRange,
  parseCell,
  parseFormat,
} from '@/dev/provider-servers/google/google-grid';
import {
  getCellFormat,
  insertFormattedRow,
  writeSheetCell,
} from '@/dev/provider-servers/sheet-cells';
import type { StoredFile } from '@/dev/provider-servers/store';
import type { RowData } from '@/services/sources/google-sheets/google-api';

interface UpdateCells {
  start: { sheetId: number; rowIndex: number; columnIndex: number };
  rows: RowData[];
  fields: string;
}

interface CopyPaste {
  source: GridRange;
  destination: GridRange;
  pasteType: string;
}

interface FindReplace {
  find: string;
  replacement: string;
  range: GridRange;
  includeFormulas?: boolean;
}

export interface BatchRequest {
  findReplace?: FindReplace;
  updateCells?: UpdateCells;
  copyPaste?: CopyPaste;
  insertDimension?: { range: { sheetId: number; startIndex: number }; inheritFromBefore: boolean };
  appendDimension?: object;
}

function updateCells(file: StoredFile, { start, rows, fields }: UpdateCells): void {
  const sheet = getGridSheet(file, start.sheetId);
  rows.forEach((row, rowOffset) => {
    row.values?.forEach((cellData, columnOffset) => {
      const rowIndex = start.rowIndex + rowOffset;
      const columnIndex = start.columnIndex + columnOffset;
      const format = fields.includes('userEnteredFormat')
        ? parseFormat(cellData.userEnteredFormat)
        : getCellFormat(sheet.rows[rowIndex]?.cells[columnIndex]);
      writeSheetCell('gsheets', sheet, { rowIndex, columnIndex }, parseCell(cellData, format));
    });
  });
}

function copyFormula(file: StoredFile, { source, destination }: CopyPaste): void {
  const sheet = getGridSheet(file, source.sheetId);
  const cell = sheet.rows[source.startRowIndex].cells[source.startColumnIndex];
  const position = {
    rowIndex: destination.startRowIndex,
    columnIndex: destination.startColumnIndex,
  };
  writeSheetCell('gsheets', sheet, position, { ...cell });
}

function replaceInFormulas(file: StoredFile, { find, replacement, range }: FindReplace): void {
  const rows = getGridSheet(file, range.sheetId).rows.slice(range.startRowIndex, range.endRowIndex);
  for (const cell of rows.flatMap(({ cells }) => cells)) {
    cell.formula = cell.formula?.replaceAll(find, () => replacement);
  }
}

export function applyBatchRequest(file: StoredFile, request: BatchRequest): void {
  if (request.updateCells) {
    updateCells(file, request.updateCells);
  } else if (request.copyPaste?.pasteType === 'PASTE_FORMULA') {
    copyFormula(file, request.copyPaste);
  } else if (request.findReplace?.includeFormulas) {
    replaceInFormulas(file, request.findReplace);
  } else if (request.insertDimension) {
    const { range, inheritFromBefore } = request.insertDimension;
    const formatRowIndex = inheritFromBefore ? range.startIndex - 1 : range.startIndex;
    const sheet = getGridSheet(file, range.sheetId);
    insertFormattedRow('gsheets', sheet, { rowIndex: range.startIndex, formatRowIndex });
  } else if (!request.appendDimension) {
    // appendDimension needs no work, because this grid grows with its rows.
    throw createGoogleError(400, `Unknown request "${Object.keys(request)}"`);
  }
}
