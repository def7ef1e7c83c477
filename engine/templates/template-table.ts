import type { CellValue } from '@/engine/table/table';
import type { Currency } from '@/engine/templates/currency';

export type TemplateColumn =
  | { readonly name: string; readonly type: 'text' | 'date' | 'checkbox' | 'rating' }
  | { readonly name: string; readonly type: 'email' | 'phone' }
  | { readonly name: string; readonly type: 'select'; readonly options: readonly string[] }
  | { readonly name: string; readonly type: 'number'; readonly decimalCount: number }
  | { readonly name: string; readonly type: 'currency'; readonly formula?: TemplateFormula };

/**
 * Arithmetic on columns of the same row: `[{ column: 'Shares' }, '*', { column: 'Price' }]`.
 * Its result is an error unless every operand is a number, so a blank cell never counts as zero.
 */
export type TemplateFormula = readonly ({ readonly column: string } | '*' | '-' | '(' | ')')[];

/** The table that a template creates in the user's account. Its first column is text. */
export interface TemplateTable {
  readonly title: string;
  readonly sheetName: string;
  readonly currency: Currency;
  readonly columns: readonly TemplateColumn[];
  /** Cells by column name. Dates are calendar days. A formula column has no cell. */
  readonly rows: readonly Readonly<Record<string, CellValue>>[];
}
