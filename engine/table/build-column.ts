import { setOwnProperty } from '@/engine/table/cell-values';
import type { ColumnBuffer } from '@/engine/table/column-buffer';
import { inferColumnType } from '@/engine/table/infer-column-type';
import { inferNumberFormat } from '@/engine/table/number-format';
import { parseColumnTexts } from '@/engine/table/parse-column';
import type { Column, ColumnType, Row } from '@/engine/table/table';
import { findColumnUnit } from '@/engine/table/units';

export interface ColumnDefinition {
  readonly name: string;
  /** When omitted, the cells decide the type, and text that spells a value is parsed. */
  readonly type?: ColumnType;
  readonly isComputed?: boolean;
  readonly options?: readonly string[];
}

/** Decides the column's type, parses the texts in `buffer` and writes its cells into `rows`. */
export function buildColumn(
  definition: ColumnDefinition,
  buffer: ColumnBuffer,
  rows: readonly Row[],
  locale: string,
): Column {
  const { name, isComputed, options } = definition;
  const unit = definition.type ? null : findColumnUnit(buffer);
  const type = definition.type ?? (unit ? 'number' : inferColumnType(buffer));
  const assumedReading = parseColumnTexts(buffer, { type, unit }, locale);
  const numberFormat = type === 'number' ? inferNumberFormat(buffer) : null;

  // Airtable omits an unchecked checkbox from its record.
  const blankValue = definition.type === 'boolean' ? false : null;
  const { values, displayTexts } = buffer;
  rows.forEach((row, rowIndex) => {
    const value = values[rowIndex];
    const displayText = displayTexts[rowIndex];
    setOwnProperty(row.cells, name, value === undefined ? blankValue : value);
    if (displayText !== undefined) {
      row.displayText ??= {};
      setOwnProperty(row.displayText, name, displayText);
    }
  });

  return {
    name,
    type,
    ...(isComputed && { isComputed }),
    ...(numberFormat && { numberFormat }),
    ...(assumedReading && { assumedReading }),
    ...(options && { options: [...options] }),
  };
}
