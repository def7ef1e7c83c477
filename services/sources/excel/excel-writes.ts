import type { CellValue } from '@/engine/table/table';
import { getRangeUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import type { SheetCell } from '@/services/sources/spreadsheet/spreadsheet-api';

/**
 * Excel parses a written string as if it were typed. An apostrophe keeps text literal. A date is
 * left to be parsed, which gives it a date format and a serial in the workbook's own date system.
 */
export function encodeValue({ value, isDate }: SheetCell): CellValue {
  if (value === null || value === '') {
    // Null would leave the cell unchanged.
    return '';
  }
  if (typeof value !== 'string') {
    return value;
  }
  return isDate ? value.replace('T', ' ') : `'${value}`;
}

export async function writeExcelCell(
  api: GraphApi,
  location: SourceLocation,
  cell: SheetCell & { rowIndex: number },
  limits: RequestLimits,
): Promise<void> {
  const url = getRangeUrl(api, location, getCellAddress(cell.rowIndex, cell.columnIndex));
  await api.client.sendWrite(
    { method: 'PATCH', url, data: { values: [[encodeValue(cell)]] } },
    limits,
  );
}
