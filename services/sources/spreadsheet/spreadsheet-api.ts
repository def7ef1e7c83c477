import type { GridRow } from '@/engine/table/grid';
import type { CellValue } from '@/engine/table/table';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';

/** The default of `PlatformServices.pageByteCount`. */
export const PAGE_BYTE_COUNT = 1_000_000;

export interface SheetPage {
  /** Pages follow each other from row 1 without a gap, so they include the empty rows. */
  readonly rows: readonly GridRow[];
  /** The spreadsheet's BCP 47 tag, where the provider reports one. */
  readonly locale: string | null;
  readonly isLast: boolean;
}

export interface SheetCell {
  readonly columnIndex: number;
  /** A string is written as literal text unless `isDate` is set. Null clears the cell. */
  readonly value: CellValue;
  readonly isDate: boolean;
  /** The cell already displays dates, so a write keeps its format. */
  readonly hasDateFormat: boolean;
}

export interface RowInsertion {
  /** The rows from this index on move down. */
  readonly rowIndex: number;
  /** The width of the table, from column A. */
  readonly columnCount: number;
  readonly cells: readonly SheetCell[];
  /** False when the row above is the header, whose format the new row must not inherit. */
  readonly followsDataRow: boolean;
  /**
   * The columns without a new value in which the row above is computed. A formula is copied only
   * when it refers to its own row, unlike a typed sum or an `IMAGE()` of a URL.
   */
  readonly formulaColumnIndexes: readonly number[];
  /** The indexes, before the insertion, of the Total rows that must include the new row. */
  readonly totalRowIndexes: readonly number[];
}

/** The requests in which Google Sheets and Excel differ. */
export interface SpreadsheetApi {
  readPages(
    location: SourceLocation,
    limits: RequestLimits,
    onPage: (page: SheetPage) => void,
  ): Promise<void>;
  writeCell(
    location: SourceLocation,
    cell: SheetCell & { rowIndex: number },
    limits: RequestLimits,
  ): Promise<void>;
  insertRow(location: SourceLocation, insertion: RowInsertion): Promise<void>;
}
