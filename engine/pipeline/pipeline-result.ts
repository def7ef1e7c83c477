import type { Mapping, View } from '@/engine/configuration';
import type { CellValue, Column, Row } from '@/engine/table/table';

export const MAX_LAYOUT_ROW_COUNT = 200;

/** The part of a view that decides its data. A style edit leaves it unchanged. */
export type ViewRules = Omit<View, 'id' | 'name' | 'style'>;

export interface PipelineContext {
  readonly now: Date;
  readonly locale: string;
  /** The current row of a layout that shows one row at a time. It wraps around. Default 0. */
  readonly pageIndex?: number;
  /** Default `MAX_LAYOUT_ROW_COUNT`. The app's full row list passes `Infinity`. */
  readonly rowLimit?: number;
  /**
   * Recently toggled rows as they were before the toggle, by row id. Filters, sorts and groups read
   * these versions, so a toggled row stays at its index and a second tap can undo the toggle.
   */
  readonly rowsBeforeToggle?: ReadonlyMap<string, Row>;
}

export interface FormattedRow extends Row {
  /** The colour of the first format rule that matches, if any. */
  readonly textColor?: string;
}

export interface RowGroup {
  /** The first row's value and its text. Empty cells form a group with null and ''. */
  readonly value: CellValue;
  readonly label: string;
  /** Counts every filtered row, including those beyond the row limit. */
  readonly rowCount: number;
  readonly rows: readonly FormattedRow[];
}

export interface ResolvedMapping {
  readonly mapping: Mapping;
  /** Null when the table has no such column. Cells are keyed by this column's name. */
  readonly column: Column | null;
}

export interface Total {
  /** Null when there was no number to aggregate. */
  readonly value: number | null;
  /** Amounts or dates that were not readable. The total is incomplete when this is above zero. */
  readonly skippedCellCount: number;
}

export interface ChartPoint {
  /** The x cell's text; '' for an empty cell. */
  readonly label: string;
  /** The calendar day, or the first day of the date bucket, when x is a date. */
  readonly day: string | null;
  readonly value: number;
  readonly textColor?: string;
}

export interface ChartData {
  readonly points: readonly ChartPoint[];
  /** Counts every point, including those beyond the row limit. */
  readonly pointCount: number;
  /** The aggregate of every charted row; their sum when the view has no aggregation. */
  readonly total: Total;
}

export interface MixedCurrencies {
  readonly column: string;
  readonly currencies: readonly string[];
}

export interface TotalRowCounts {
  /** The user's Total and Subtotal rows that the chart or the totals left out. */
  readonly excludedTotalRowCount: number;
  /** The rows that the chart or the totals count, although they may be the user's own totals. */
  readonly possibleTotalRowCount: number;
}

export interface PipelineResult extends TotalRowCounts {
  /** The view's mappings, by slot name. */
  readonly slots: Readonly<Partial<Record<string, ResolvedMapping>>>;
  /** At most `rowLimit` rows, from `rowOffset`. Empty for a Chart without `context.rowLimit`. */
  readonly rows: readonly FormattedRow[];
  readonly rowOffset: number;
  /** The wrapped page index. The current row is `rows[pageIndex - rowOffset]`. */
  readonly pageIndex: number;
  readonly filteredRowCount: number;
  /** Set for a grouped List, Grid or Flow, and for Kanban. */
  readonly groups: readonly RowGroup[] | null;
  /** Set for Chart. */
  readonly chart: ChartData | null;
  /** By slot name. Set for a Card or Gauge that has an aggregation. */
  readonly totals: Readonly<Partial<Record<string, Total>>> | null;
  /** Set when the chart or the totals combine currencies, in which case they must not be shown. */
  readonly mixedCurrencies: MixedCurrencies | null;
  /** The first column that a rule or a calendar reads as dates, and that holds none. */
  readonly datelessColumn: string | null;
  /** The first filter column that the table lacks. No row matches while it is set. */
  readonly missingFilterColumn: string | null;
}
