import { getCalendarDay, setDisplayText } from '@/engine/table/cell-values';
import type { ColumnDraft } from '@/engine/table/column-draft';
import { appendCurrencies, hasMixedCurrencies } from '@/engine/table/currencies';
import { inferColumnType, isPlainTextColumn } from '@/engine/table/infer-column-type';
import { inferNumberFormat } from '@/engine/table/number-format';
import { type ColumnReading, parseColumnTexts } from '@/engine/table/parse-column';
import type { Column, ColumnType, NumberFormat } from '@/engine/table/table';
import { findColumnUnit } from '@/engine/table/units';
import { isYearlessColumn } from '@/engine/table/yearless-dates';

export interface ColumnDefinition {
  readonly name: string;
  /** When omitted, the cells decide the type, and text that spells a value is parsed. */
  readonly type?: ColumnType;
  readonly isComputed?: boolean;
  readonly options?: readonly string[];
  readonly isMultiSelect?: boolean;
  /** The format of every cell. When omitted, the displayed cells decide it. */
  readonly numberFormat?: NumberFormat;
}

interface TableContext {
  readonly locale: string;
  /** The cells of the table's Currency column, by row index. Empty without such a column. */
  readonly rowCurrencies: readonly string[];
}

function inferColumnReading(draft: ColumnDraft): ColumnReading {
  if (draft.textRows.length === 0) {
    return { type: inferColumnType(draft) };
  }
  if (isPlainTextColumn(draft)) {
    return { type: 'text' };
  }
  const unit = findColumnUnit(draft);
  if (unit) {
    return { type: 'number', unit };
  }
  return isYearlessColumn(draft)
    ? { type: 'date', isYearless: true }
    : { type: inferColumnType(draft) };
}

function describeNumbers(
  { numberFormat }: ColumnDefinition,
  draft: ColumnDraft,
  rowCurrencies: readonly string[],
): Pick<Column, 'numberFormat' | 'hasMixedCurrencies'> {
  // A Currency column can add a currency to each display text, which `numberFormat` lacks.
  if (numberFormat && !rowCurrencies.some(Boolean)) {
    return { numberFormat };
  }
  if (hasMixedCurrencies(draft.numberTexts)) {
    return { hasMixedCurrencies: true };
  }
  const inferredFormat = inferNumberFormat(draft);
  return inferredFormat ? { numberFormat: inferredFormat } : {};
}

/** Rules read every string in a date column as a date, so an image keeps only its URL as text. */
function clearImages({ name, rows }: ColumnDraft): void {
  for (const row of rows) {
    const value = row.cells[name];
    if (typeof value === 'string' && getCalendarDay(value) === null) {
      row.cells[name] = null;
      setDisplayText(row, name, value);
    }
  }
}

/** Decides the column's type, and parses its texts in the rows of `draft`. */
export function buildColumn(
  definition: ColumnDefinition,
  draft: ColumnDraft,
  { locale, rowCurrencies }: TableContext,
): Column {
  const { name, isComputed, options, isMultiSelect } = definition;
  const reading: ColumnReading = definition.type
    ? { type: definition.type }
    : inferColumnReading(draft);
  const { type, isYearless } = reading;
  const assumedReading = parseColumnTexts(draft, reading, locale);
  if (type === 'date' && draft.typeCounts.image > 0) {
    clearImages(draft);
  }
  appendCurrencies(draft, rowCurrencies);

  return {
    name,
    type,
    ...(isComputed && { isComputed }),
    ...(type === 'number' && describeNumbers(definition, draft, rowCurrencies)),
    ...(assumedReading && { assumedReading }),
    ...(isYearless && { isYearless }),
    ...(options && { options: [...options] }),
    ...(isMultiSelect && { isMultiSelect }),
  };
}
