import { setOwnProperty } from '@/engine/table/cell-values';
import type { ColumnBuffer } from '@/engine/table/column-buffer';
import { appendCurrencies, findCurrencies } from '@/engine/table/currencies';
import { inferColumnType } from '@/engine/table/infer-column-type';
import { inferNumberFormat } from '@/engine/table/number-format';
import { type ColumnReading, parseColumnTexts } from '@/engine/table/parse-column';
import type { Column, ColumnType, Row } from '@/engine/table/table';
import { findColumnUnit } from '@/engine/table/units';
import { isYearlessColumn } from '@/engine/table/yearless-dates';

export interface ColumnDefinition {
  readonly name: string;
  /** When omitted, the cells decide the type, and text that spells a value is parsed. */
  readonly type?: ColumnType;
  readonly isComputed?: boolean;
  readonly options?: readonly string[];
  /** The cells of the table's Currency column, by row index. */
  readonly rowCurrencies?: readonly string[];
}

function inferColumnReading(buffer: ColumnBuffer): ColumnReading {
  const unit = findColumnUnit(buffer);
  if (unit) {
    return { type: 'number', unit };
  }
  return isYearlessColumn(buffer)
    ? { type: 'date', isYearless: true }
    : { type: inferColumnType(buffer) };
}

/** Decides the column's type, parses the texts in `buffer` and writes its cells into `rows`. */
export function buildColumn(
  definition: ColumnDefinition,
  buffer: ColumnBuffer,
  rows: readonly Row[],
  locale: string,
): Column {
  const { name, isComputed, options, rowCurrencies = [] } = definition;
  const reading: ColumnReading = definition.type
    ? { type: definition.type }
    : inferColumnReading(buffer);
  const { type, isYearless } = reading;
  const assumedReading = parseColumnTexts(buffer, reading, locale);
  appendCurrencies(name, buffer, rowCurrencies);
  const hasMixedCurrencies = type === 'number' && findCurrencies(buffer.displayTexts).length > 1;
  const numberFormat = type === 'number' && !hasMixedCurrencies ? inferNumberFormat(buffer) : null;

  // Airtable omits an unchecked checkbox from its record.
  const blankValue = definition.type === 'boolean' ? false : null;
  const { values, displayTexts } = buffer;
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    const value = values[rowIndex];
    const displayText = displayTexts[rowIndex];
    setOwnProperty(row.cells, name, value === undefined ? blankValue : value);
    if (displayText !== undefined) {
      row.displayText ??= {};
      setOwnProperty(row.displayText, name, displayText);
    }
  }

  return {
    name,
    type,
    ...(isComputed && { isComputed }),
    ...(numberFormat && { numberFormat }),
    ...(assumedReading && { assumedReading }),
    ...(hasMixedCurrencies && { hasMixedCurrencies }),
    ...(isYearless && { isYearless }),
    ...(options && { options: [...options] }),
  };
}
