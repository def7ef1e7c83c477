import type { GridCell, GridRow } from '@/engine/table/grid';
import { type CellValue, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '@/engine/table/table';
import { createDateReader, type DateReader } from '@/services/sources/excel/excel-dates';
import { getRangeUrl, getWorksheetUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import { SourceError } from '@/services/sources/source-error';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import { readImageFormula } from '@/services/sources/spreadsheet/image-formula';
import { PAGE_BYTE_COUNT, type SheetPage } from '@/services/sources/spreadsheet/spreadsheet-api';

const TYPICAL_CELL_BYTE_COUNT = 70;
/**
 * A used range can include rows that the table drops, such as those with only an unchecked
 * checkbox. So only one this many times over a limit is refused without being read.
 */
const USED_RANGE_TOLERANCE = 3;

interface RangeBounds {
  readonly rowIndex: number;
  readonly columnIndex: number;
  readonly rowCount: number;
  readonly columnCount: number;
}

type RangeValue = string | number | boolean;

interface RangeCells {
  readonly values: readonly RangeValue[][];
  readonly valueTypes: readonly string[][];
  readonly text: readonly string[][];
  readonly numberFormat: readonly string[][];
  /** Repeats the value of a cell that has no formula. */
  readonly formulas: readonly RangeValue[][];
}

/** Literal text such as `=1+1` is its own value. */
export function isFormulaCell(formula: CellValue, value: CellValue): formula is `=${string}` {
  return formula !== value && typeof formula === 'string' && formula.startsWith('=');
}

function readRow(
  range: RangeCells,
  pageRowIndex: number,
  sheetRowIndex: number,
  readDate: DateReader,
): GridRow {
  const values = range.values[pageRowIndex];
  const formulas = range.formulas[pageRowIndex];
  const texts = range.text[pageRowIndex];
  const valueTypes = range.valueTypes[pageRowIndex];
  const numberFormats = range.numberFormat[pageRowIndex];
  return values.map((value, columnIndex): GridCell | null => {
    const formula = formulas[columnIndex];
    // The first comparison saves a call for each cell that has no formula.
    const isFormula = formula !== value && isFormulaCell(formula, value);
    const image = isFormula && readImageFormula(formula, sheetRowIndex, (index) => values[index]);
    if (image) {
      return image;
    }
    const text = texts[columnIndex];
    if (typeof value === 'number') {
      const isoDate = readDate(value, numberFormats[columnIndex], text);
      if (isoDate !== null) {
        return { value: isoDate, text, kind: 'date', isFormula };
      }
    } else if (value === '') {
      return isFormula ? { value: null, isFormula } : null;
    } else if (valueTypes[columnIndex] === 'Error') {
      return { value: null, text, kind: 'error', isFormula };
    }
    // `kind` gives this cell the object shape of a date cell, which keeps property reads fast.
    return { value, text, kind: undefined, isFormula };
  });
}

function assertReadable({ rowCount, columnCount }: RangeBounds): void {
  if (Math.max(rowCount / MAX_ROW_COUNT, columnCount / MAX_COLUMN_COUNT) > USED_RANGE_TOLERANCE) {
    throw new SourceError(
      'tooLarge',
      `The used range has ${rowCount} rows and ${columnCount} columns`,
    );
  }
}

export async function readExcelPages(
  api: GraphApi,
  location: SourceLocation,
  limits: RequestLimits,
  onPage: (page: SheetPage) => void,
): Promise<void> {
  const boundsRequest = {
    url: `${getWorksheetUrl(api, location)}/usedRange(valuesOnly=true)`,
    params: { $select: 'rowIndex,columnIndex,rowCount,columnCount' },
  };
  const bounds = await api.client.sendRead<RangeBounds>(boundsRequest, limits);
  assertReadable(bounds);

  // Pages start at column A, so that a cell's index in its row is its column in the sheet.
  const columnCount = bounds.columnIndex + bounds.columnCount;
  const endRowIndex = bounds.rowIndex + bounds.rowCount;
  const { pageByteCount = PAGE_BYTE_COUNT } = api.platform;
  const pageRowCount = Math.ceil(pageByteCount / TYPICAL_CELL_BYTE_COUNT / columnCount);
  const readDate = createDateReader();
  if (bounds.rowIndex > 0) {
    onPage({
      rows: Array.from({ length: bounds.rowIndex }, () => []),
      locale: null,
      isLast: false,
    });
  }

  // A suspended loop would keep its last page in memory while the next one is parsed.
  async function readPage(startIndex: number): Promise<void> {
    const lastRowIndex = Math.min(startIndex + pageRowCount, endRowIndex) - 1;
    const address = `${getCellAddress(startIndex, 0)}:${getCellAddress(lastRowIndex, columnCount - 1)}`;
    const params = { $select: 'values,valueTypes,text,numberFormat,formulas' };
    const url = getRangeUrl(api, location, address);
    const range = await api.client.sendRead<RangeCells>({ url, params }, limits);
    const rows = range.values.map((_, pageRowIndex) =>
      readRow(range, pageRowIndex, startIndex + pageRowIndex, readDate),
    );
    onPage({ rows, locale: null, isLast: lastRowIndex === endRowIndex - 1 });
  }

  for (let startIndex = bounds.rowIndex; startIndex < endRowIndex; startIndex += pageRowCount) {
    await readPage(startIndex);
  }
}
