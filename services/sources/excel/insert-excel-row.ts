import type { CellValue } from '@/engine/table/table';
import { isFormulaCell } from '@/services/sources/excel/excel-pages';
import { encodeValue } from '@/services/sources/excel/excel-writes';
import { getRangeUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import { SourceError } from '@/services/sources/source-error';
import type { SourceLocation } from '@/services/sources/source-provider';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import type { RowInsertion } from '@/services/sources/spreadsheet/spreadsheet-api';
import { applyReplacement, getRangeExtensions } from '@/services/sources/spreadsheet/total-ranges';

/** `RC[-1]`, or `[@Price]` in an Excel table. */
const OWN_ROW_PATTERN = /\bRC[[\d]|\[@|\[#This Row\]/;
const MAX_INSERT_ATTEMPT_COUNT = 3;
/** The time that another device has to finish a write to a row that it, too, found empty. */
const READ_BACK_DELAY_MS = 1000;
/** Other insertions can move the new row down before it is read back. */
const READ_BACK_ROW_COUNT = 10;

interface InsertionContext extends RowInsertion {
  readonly api: GraphApi;
  readonly location: SourceLocation;
}

type RangeMatrices = Record<'values' | 'formulas' | 'formulasR1C1', CellValue[][]>;

interface RowCell {
  readonly value: CellValue;
  readonly formula: string | null;
}

function getRowsUrl(context: InsertionContext, rowIndex: number, rowCount = 1): string {
  const endAddress = getCellAddress(rowIndex + rowCount - 1, context.columnCount - 1);
  return getRangeUrl(context.api, context.location, `${getCellAddress(rowIndex, 0)}:${endAddress}`);
}

async function fetchRow(
  context: InsertionContext,
  rowIndex: number,
  notation: 'formulas' | 'formulasR1C1' = 'formulas',
): Promise<RowCell[]> {
  const range = await context.api.client.sendRead<RangeMatrices>({
    url: getRowsUrl(context, rowIndex),
    params: { $select: `values,${notation}` },
  });
  return range.values[0].map((value, columnIndex) => {
    const formula = range[notation][0][columnIndex];
    return { value, formula: isFormulaCell(formula, value) ? formula : null };
  });
}

/** R1C1 references are relative, so the formulas of the row above also fit the new row. */
async function fetchCopiedFormulas(context: InsertionContext): Promise<CellValue[] | undefined> {
  const { rowIndex, formulaColumnIndexes } = context;
  if (formulaColumnIndexes.length === 0) {
    return undefined;
  }
  const rowAbove = await fetchRow(context, rowIndex - 1, 'formulasR1C1');
  return rowAbove.map(({ formula }, index) =>
    formulaColumnIndexes.includes(index) && OWN_ROW_PATTERN.test(formula ?? '') ? formula : null,
  );
}

async function extendTotalRanges(context: InsertionContext, totalRowIndex: number): Promise<void> {
  const totalRow = await fetchRow(context, totalRowIndex);
  const formulas = totalRow.map(({ formula }) => {
    const extensions = getRangeExtensions(formula ?? '', context.rowIndex);
    return formula && extensions.length > 0 ? extensions.reduce(applyReplacement, formula) : null;
  });
  if (formulas.some((formula) => formula !== null)) {
    const url = getRowsUrl(context, totalRowIndex);
    await context.api.client.sendWrite({ method: 'PATCH', url, data: { formulas: [formulas] } });
  }
}

/** Inserts again when someone else has filled the inserted row. Resolves to its cells. */
async function insertEmptyRow(context: InsertionContext): Promise<RowCell[]> {
  const { api, location, rowIndex, totalRowIndexes } = context;
  const url = `${getRangeUrl(api, location, `${rowIndex + 1}:${rowIndex + 1}`)}/insert`;
  for (let attemptCount = 1; attemptCount <= MAX_INSERT_ATTEMPT_COUNT; attemptCount += 1) {
    await api.client.sendWrite({ method: 'POST', url, data: { shift: 'Down' } });
    for (const totalRowIndex of totalRowIndexes) {
      await extendTotalRanges(context, totalRowIndex + attemptCount);
    }
    const row = await fetchRow(context, rowIndex);
    // An Excel table fills its calculated columns itself.
    if (row.every(({ value, formula }) => value === '' || formula !== null)) {
      return row;
    }
  }
  throw new SourceError(
    'unavailable',
    `Other writers kept filling the row at rowIndex ${rowIndex}`,
  );
}

/** Whether a row near the inserted one has the `expectedValues` of the written columns. */
async function isRowPresent(
  context: InsertionContext,
  expectedValues: readonly CellValue[],
): Promise<boolean> {
  const { values } = await context.api.client.sendRead<RangeMatrices>({
    url: getRowsUrl(context, context.rowIndex, READ_BACK_ROW_COUNT),
    params: { $select: 'values' },
  });
  return values.some((row) =>
    context.cells.every(({ columnIndex }) => row[columnIndex] === expectedValues[columnIndex]),
  );
}

/**
 * Graph has no conditional write, and no request that both inserts and fills a row. So the row is
 * checked to be empty just before the write, and read back after it: of two devices that pass the
 * check together, the one whose cells were replaced rejects with `unconfirmed`.
 */
export async function insertExcelRow(
  api: GraphApi,
  location: SourceLocation,
  insertion: RowInsertion,
): Promise<void> {
  const context = { ...insertion, api, location };
  const copiedFormulas = await fetchCopiedFormulas(context);
  const emptyRow = await insertEmptyRow(context);
  const values = emptyRow.map(({ formula }, index) => {
    const cell = insertion.cells.find(({ columnIndex }) => columnIndex === index);
    if (cell) {
      return encodeValue(cell);
    }
    // Null skips a cell. Clearing the others keeps two simultaneous rows from merging into one.
    return formula || copiedFormulas?.[index] ? null : '';
  });
  const writtenRange = await api.client.sendAppend<RangeMatrices>({
    method: 'PATCH',
    url: getRowsUrl(context, insertion.rowIndex),
    data: { values: [values], formulasR1C1: copiedFormulas && [copiedFormulas] },
  });

  await api.platform.clock.sleep(READ_BACK_DELAY_MS);
  const isConfirmed = await isRowPresent(context, writtenRange.values[0]).catch(() => false);
  if (!isConfirmed) {
    throw new SourceError('unconfirmed', `Reading back rowIndex ${insertion.rowIndex} failed`);
  }
}
