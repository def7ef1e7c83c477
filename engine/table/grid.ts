import type { CellValue } from '@/engine/table/table';

/** A spreadsheet cell as its provider typed it. */
export interface GridCell {
  /** An ISO string when `kind` is `date`, a URL when it is `image`, null when it is `error`. */
  readonly value: CellValue;
  /** What the source displays. A plain text cell can omit it. */
  readonly text?: string;
  readonly kind?: 'date' | 'image' | 'error';
  readonly isFormula?: boolean;
}

/** Starts at column A. Rows differ in length, and a blank cell is null. */
export type GridRow = readonly (GridCell | null)[];

/** Starts at row 1. */
export type Grid = readonly GridRow[];

export interface GridOptions {
  /** The BCP 47 tag that decides ambiguous text: the source's locale, else the device's. */
  readonly locale: string;
  /** Null detects the header row. */
  readonly headerRowIndex: number | null;
  /** Keeps only these columns, whatever their letter case. The default keeps every column. */
  readonly keepColumns?: readonly string[];
  /** The columns that a toggle writes. Row ids ignore them, so a toggled row keeps its id. */
  readonly toggleColumns?: readonly string[];
}
