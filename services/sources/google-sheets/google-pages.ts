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
/** The JSON around a cell's text, which a response holds three times. */
const CELL_OVERHEAD_BYTE_COUNT = 110;
const CELL_FIELDS =
  'userEnteredValue,effectiveValue,formattedValue,effectiveFormat/numberFormat/type';
const PAGE_FIELDS = `properties/locale,sheets(properties/gridProperties/rowCount,data/rowData/values(${CELL_FIELDS}))`;

/**
 * No request reveals how wide a sheet is without reading it. So a sheet whose first page proved too
 * large is listed here, and the widget process then starts with a smaller one.
 */
const PAGE_SIZES_FILE: StoredFile = { name: 'google-page-sizes.json', version: 1 };

type PageSizes = Partial<Record<string, number>>;

async function readPageSizes(fileStorage: FileStorage): Promise<PageSizes> {
  return (await readStoredFile<PageSizes>(fileStorage, PAGE_SIZES_FILE)) ?? {};
}

function estimateByteCount(rows: readonly RowData[]): number {
  let byteCount = 0;
  for (const row of rows) {
    for (const cell of row.values ?? []) {
      byteCount += CELL_OVERHEAD_BYTE_COUNT + 3 * (cell.formattedValue?.length ?? 0);
    }
  }
  return byteCount;
}

/** Scales `pageRowCount` so that a page like `rows` would fill `PAGE_BYTE_COUNT`. */
function fitPageRowCount(pageRowCount: number, rows: readonly RowData[]): number {
  const scale = Math.min(MAX_PAGE_GROWTH, PAGE_BYTE_COUNT / estimateByteCount(rows));
  return Math.ceil((scale < 1 ? rows.length : pageRowCount) * scale);
}

export async function readGooglePages(
  api: GoogleApi,
  location: SourceLocation,
  limits: RequestLimits,
  onPage: (page: SheetPage) => void,
): Promise<void> {
  const { fileStorage } = api.platform;
  const sheetKey = `${location.sourceRef}/${location.sheetId}`;
  const pageSizes = await readPageSizes(fileStorage);

  async function storeFirstPageSize(rowCount: number): Promise<void> {
    const size = rowCount < DEFAULT_PAGE_ROW_COUNT ? rowCount : undefined;
    if (size !== pageSizes[sheetKey]) {
      const sizes = { ...pageSizes, [sheetKey]: size };
      // The size is only a hint, so a full disk must not fail the read.
      await writeStoredFile(fileStorage, PAGE_SIZES_FILE, sizes).catch(() => null);
    }
  }

  let pageRowCount = pageSizes[sheetKey] ?? DEFAULT_PAGE_ROW_COUNT;
  let gridRowCount = Infinity;
  let startRowIndex = 0;
  while (startRowIndex < gridRowCount) {
    const endRowIndex = startRowIndex + pageRowCount;
    const range = { fields: PAGE_FIELDS, startRowIndex, endRowIndex };
    const { properties, sheets } = await fetchRowRange(api, location, range, limits);
    // The response omits the page's trailing empty rows.
    const rowData = sheets[0].data?.[0]?.rowData ?? [];
    gridRowCount = sheets[0].properties.gridProperties?.rowCount ?? 0;
    pageRowCount = fitPageRowCount(pageRowCount, rowData);
    if (startRowIndex === 0) {
      await storeFirstPageSize(pageRowCount);
    }
    const length = Math.min(endRowIndex, gridRowCount) - startRowIndex;
    const rows = Array.from({ length }, (_, index) =>
      readGoogleRow(rowData[index] ?? {}, range.startRowIndex + index),
    );
    onPage({ rows, locale: properties.locale?.replace(/_/g, '-') ?? null });
    startRowIndex = endRowIndex;
  }
}
