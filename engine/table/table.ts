export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 100;

/**
 * A date is an ISO string: a calendar day (`2027-01-09`), a wall-clock time
 * (`2027-01-09T08:30:00`) or a timestamp with an offset, which is read in the device's time zone.
 */
export type CellValue = string | number | boolean | null;

export type ColumnType = 'text' | 'number' | 'date' | 'boolean' | 'image';

/** How the source displays a column's numbers, so that computed totals can look the same. */
export interface NumberFormat {
  prefix: string;
  suffix: string;
  decimalCount: number;
  isPercent: boolean;
}

export type AssumedReading = 'dayFirst' | 'monthFirst' | 'decimalPoint' | 'decimalComma';

export interface Column {
  name: string;
  type: ColumnType;
  /** The source computes this column, so it cannot be written. */
  isComputed?: boolean;
  numberFormat?: NumberFormat;
  /** Present when the column's text fits two readings and only the locale decided. */
  assumedReading?: AssumedReading;
  /** The displayed amounts name more than one currency. */
  hasMixedCurrencies?: boolean;
  /** Most dates were typed without a year, and are stored in `PLACEHOLDER_YEAR`. */
  isYearless?: boolean;
  /** The values that a Notion or Airtable select column accepts. */
  options?: string[];
  /** A cell can hold several of `options`. */
  isMultiSelect?: boolean;
}

export interface Row {
  id: string;
  cells: Record<string, CellValue>;
  /** What the source shows, for the cells where that differs from the value. */
  displayText?: Record<string, string>;
  /** The user's own Total or Subtotal row, which charts and aggregation leave out. */
  isTotal?: boolean;
  /** The row can be a total or data. It is counted, and the widget says so. */
  isPossibleTotal?: boolean;
}

export interface Table {
  columns: Column[];
  rows: Row[];
  /** The zero-based sheet row that holds the headers. Spreadsheets only. */
  headerRowIndex?: number;
}

/** A cell of a row to append. */
export interface NewCell {
  readonly column: string;
  /** A string is written as literal text unless `isDate` is set. */
  readonly value: CellValue;
  readonly isDate?: boolean;
}
