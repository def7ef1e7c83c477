import type { CellValue } from '@/engine/table/table';
import { getRangeUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import type { RowInsertion, SheetCell } from '@/services/sources/spreadsheet/spreadsheet-api';

/** `RC[-1]`, or `[@Price]` in an Excel table. */
const OWN_ROW_PATTERN = /\bRC[[\d]|\[@|\[#This Row\]/;

/**
 * Excel parses a written string as if it were typed. An apostrophe keeps text literal. A date is
 * left to be parsed, which gives it a date format and a serial in the workbook's own date system.
 */
function encodeValue({ value, isDate }: SheetCell): CellValue {
  if (value === null || value === '') {
    // Null would leave the cell unchanged.
    return '';
  }
  if (typeof value !== 'string') {
    return value;
  }
  return isDate ? value.replace('T', ' ') : `'${value}`;
}

function getRowAddress(rowIndex: number, columnCount: number): string {
  return `${getCellAddress(rowIndex, 0)}:${getCellAddress(rowIndex, columnCount - 1)}`;
}

export async function writeExcelCell(
  api: GraphApi,
  location: SourceLocation,
  cell: SheetCell & { rowIndex: number },
  limits: RequestLimits,
): Promise<void> {
  const url = getRangeUrl(api, location, getCellAddress(cell.rowIndex, cell.columnIndex));
  await api.client.write({ method: 'PATCH', url, data: { values: [[encodeValue(cell)]] } }, limits);
}

/** R1C1 references are relative, so the formulas of the row above also fit the new row. */
async function readFormulasAbove(
  api: GraphApi,
  location: SourceLocation,
  { rowIndex, formulaColumnIndexes }: RowInsertion,
  columnCount: number,
): Promise<CellValue[]> {
  const { formulasR1C1 } = await api.client.read<{ formulasR1C1: CellValue[][] }>({
    url: getRangeUrl(api, location, getRowAddress(rowIndex - 1, columnCount)),
    params: { $select: 'formulasR1C1' },
  });
  return formulasR1C1[0].map((formula, index) => {
    const isCopied = formulaColumnIndexes.includes(index) && OWN_ROW_PATTERN.test(String(formula));
    return isCopied ? formula : null;
  });
}

/** Inserts an empty row first, so that no cell that someone else has just filled is overwritten. */
export async function insertExcelRow(
  api: GraphApi,
  location: SourceLocation,
  insertion: RowInsertion,
): Promise<void> {
  const { rowIndex, cells, formulaColumnIndexes } = insertion;
  const valuesByIndex = new Map(cells.map((cell) => [cell.columnIndex, encodeValue(cell)]));
  const columnCount = Math.max(0, ...valuesByIndex.keys(), ...formulaColumnIndexes) + 1;
  const values = [
    Array.from({ length: columnCount }, (_, index) => valuesByIndex.get(index) ?? null),
  ];
  const formulasR1C1 =
    formulaColumnIndexes.length > 0
      ? [await readFormulasAbove(api, location, insertion, columnCount)]
      : undefined;

  const entireRowUrl = getRangeUrl(api, location, `${rowIndex + 1}:${rowIndex + 1}`);
  await api.client.write({
    method: 'POST',
    url: `${entireRowUrl}/insert`,
    data: { shift: 'Down' },
  });
  const url = getRangeUrl(api, location, getRowAddress(rowIndex, columnCount));
  await api.client.append({ method: 'PATCH', url, data: { values, formulasR1C1 } });
}
