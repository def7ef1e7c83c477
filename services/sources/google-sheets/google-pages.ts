import { sampleEvenly } from '@/engine/table/sample-evenly';
import {
  fetchRowRange,
  type GoogleApi,
  type RowData,
} from '@/services/sources/google-sheets/google-api';
import { readGoogleRow } from '@/services/sources/google-sheets/google-cells';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import { PAGE_BYTE_COUNT, type SheetPage } from '@/services/sources/spreadsheet/spreadsheet-api';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { FileStorage } from '@/services/widget-services';

/** The size of a new sheet's grid, so that most sheets need one request. */
const DEFAULT_PAGE_ROW_COUNT = 1000;
const MAX_PAGE_GROWTH = 4;
const SAMPLE_ROW_COUNT = 101;
/** The JSON around a cell's text, which a response holds three times. */
const CELL_OVERHEAD_BYTE_COUNT = 110;

/**
 * No request reveals a sheet's size without reading it. So each read records it here, and the
 * widget process starts a large sheet with a page that it has the memory for.
 */
const SHEET_SIZES_FILE: StoredFile = { name: 'google-sheet-sizes.json', version: 1 };

interface SheetSize {
  rowCount: number;
  byteCount: number;
}

type SheetSizes = Partial<Record<string, SheetSize>>;

async function readSheetSizes(fileStorage: FileStorage): Promise<SheetSizes> {
  return (await readStoredFile<SheetSizes>(fileStorage, SHEET_SIZES_FILE)) ?? {};
}

async function storeSheetSize(
  fileStorage: FileStorage,
  sheetKey: string,
  size: SheetSize,
): Promise<void> {
  const sizes = await readSheetSizes(fileStorage);
  if (sizes[sheetKey]?.byteCount !== size.byteCount) {
    await writeStoredFile(fileStorage, SHEET_SIZES_FILE, { ...sizes, [sheetKey]: size });
  }
}

function estimateRowByteCount({ values = [] }: RowData): number {
  const textLength = values.reduce(
    (length, cell) => length + (cell.formattedValue?.length ?? 0),
    0,
  );
  return CELL_OVERHEAD_BYTE_COUNT * values.length + 3 * textLength;
}

function estimateByteCount(rows: readonly RowData[]): number {
  const sample = sampleEvenly(rows, SAMPLE_ROW_COUNT);
  const byteCount = sample.reduce((count, row) => count + estimateRowByteCount(row), 0);
  return Math.round((byteCount * rows.length) / Math.max(1, sample.length));
}

/** Scales `pageRowCount` so that a page of rows like those of `sample` fills `pageByteCount`. */
function fitPageRowCount(pageRowCount: number, sample: SheetSize, pageByteCount: number): number {
  const scale = Math.min(MAX_PAGE_GROWTH, pageByteCount / sample.byteCount);
  return Math.ceil((scale < 1 ? sample.rowCount : pageRowCount) * scale);
}

/** A page that is the whole sheet may exceed `pageByteCount`, because no other rows are in memory. */
function getFirstPageRowCount(previousSize: SheetSize, pageByteCount: number): number {
  if (previousSize.byteCount <= PAGE_BYTE_COUNT) {
    return DEFAULT_PAGE_ROW_COUNT;
  }
  return Math.min(
    DEFAULT_PAGE_ROW_COUNT,
    fitPageRowCount(DEFAULT_PAGE_ROW_COUNT, previousSize, pageByteCount),
  );
}

export async function readGooglePages(
  api: GoogleApi,
  location: SourceLocation,
  limits: RequestLimits,
  onPage: (page: SheetPage) => void,
): Promise<void> {
  const { fileStorage, pageByteCount = PAGE_BYTE_COUNT } = api.platform;
  const sheetKey = `${location.sourceRef}/${location.sheetId}`;
  const size: SheetSize = { rowCount: 0, byteCount: 0 };
  const previousSize = (await readSheetSizes(fileStorage))[sheetKey] ?? size;

  let pageRowCount = getFirstPageRowCount(previousSize, pageByteCount);
  let gridRowCount = Infinity;
  let startRowIndex = 0;

  // A suspended loop would keep its last page in memory while the next one is parsed.
  async function readNextPage(): Promise<void> {
    const endRowIndex = startRowIndex + pageRowCount;
    const range = { startRowIndex, endRowIndex };
    const page = await fetchRowRange(api, location, range, limits);
    gridRowCount = page.gridRowCount;
    const pageSize = { rowCount: page.rows.length, byteCount: estimateByteCount(page.rows) };
    pageRowCount = fitPageRowCount(pageRowCount, pageSize, pageByteCount);
    size.rowCount += pageSize.rowCount;
    size.byteCount += pageSize.byteCount;
    const length = Math.min(endRowIndex, gridRowCount) - startRowIndex;
    const filledRows = page.rows.map((row, index) => readGoogleRow(row, startRowIndex + index));
    // A response omits its trailing blank rows.
    const rows = filledRows.concat(Array.from({ length: length - filledRows.length }, () => []));
    onPage({ rows, locale: page.locale, isLast: endRowIndex >= gridRowCount });
    startRowIndex = endRowIndex;
  }

  while (startRowIndex < gridRowCount) {
    await readNextPage();
  }
  // The size is only a hint, so a full disk must not fail the read.
  await storeSheetSize(fileStorage, sheetKey, size).catch(() => null);
}
