import { setOwnProperty } from '@/engine/table/cell-values';
import type { ColumnBuffer } from '@/engine/table/column-buffer';
import { appendCurrencies, hasMixedCurrencies } from '@/engine/table/currencies';
import { inferColumnType, isPlainTextColumn } from '@/engine/table/infer-column-type';
import { inferNumberFormat } from '@/engine/table/number-format';
import { type ColumnReading, parseColumnTexts } from '@/engine/table/parse-column';
import type { CellValue, Column, ColumnType, NumberFormat, Row } from '@/engine/table/table';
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
  /** The cells of the table's Currency column, by row index. */
  readonly rowCurrencies?: readonly string[];
}

function inferColumnReading(buffer: ColumnBuffer): ColumnReading {
  if (isPlainTextColumn(buffer)) {
    return { type: 'text' };
  }
  const unit = findColumnUnit(buffer);
  if (unit) {
    return { type: 'number', unit };
  }
  return isYearlessColumn(buffer)
    ? { type: 'date', isYearless: true }
    : { type: inferColumnType(buffer) };
}

function describeNumbers(
  { numberFormat, rowCurrencies = [] }: ColumnDefinition,
  buffer: ColumnBuffer,
): Pick<Column, 'numberFormat' | 'hasMixedCurrencies'> {
  // A Currency column can add a currency to each display text, which `numberFormat` lacks.
  if (numberFormat && rowCurrencies.length === 0) {
    return { numberFormat };
  }
  if (hasMixedCurrencies(buffer.displayTexts)) {
    return { hasMixedCurrencies: true };
  }
  const inferredFormat = inferNumberFormat(buffer);
  return inferredFormat ? { numberFormat: inferredFormat } : {};
}

/** Rows start as copies of the result, which is quicker than adding each property to each row. */
export function createBlankCells(definitions: readonly ColumnDefinition[]): Row['cells'] {
  return Object.fromEntries(
    definitions.map((definition) => [definition.name, getBlankValue(definition)]),
  );
}

/** Airtable omits an unchecked checkbox from its record. */
function getBlankValue({ type }: ColumnDefinition): CellValue {
  return type === 'boolean' ? false : null;
}

function writeCells(
  rows: readonly Row[],
  columnName: string,
  { values, displayTexts }: ColumnBuffer,
  blankValue: CellValue,
): void {
  if (columnName === '__proto__') {
    // Babel compiles a spread to `Object.assign`, which does not copy a property of this name.
    rows.forEach((row) => setOwnProperty(row.cells, columnName, blankValue));
  }
  values.forEach((value, rowIndex) => {
    if (value !== undefined) {
      rows[rowIndex].cells[columnName] = value;
    }
  });
  displayTexts.forEach((displayText, rowIndex) => {
    if (displayText !== undefined) {
      setOwnProperty((rows[rowIndex].displayText ??= {}), columnName, displayText);
    }
  });
}

/**
 * Decides the column's type, parses the texts in `buffer` and writes its cells into `rows`,
 * whose cells are copies of `createBlankCells`.
 */
export function buildColumn(
  definition: ColumnDefinition,
  buffer: ColumnBuffer,
  rows: readonly Row[],
  locale: string,
): Column {
  const { name, isComputed, options, isMultiSelect, rowCurrencies = [] } = definition;
  const reading: ColumnReading = definition.type
    ? { type: definition.type }
    : inferColumnReading(buffer);
  const { type, isYearless } = reading;
  const assumedReading = parseColumnTexts(buffer, reading, locale);
  appendCurrencies(name, buffer, rowCurrencies);
  writeCells(rows, name, buffer, getBlankValue(definition));

  return {
    name,
    type,
    ...(isComputed && { isComputed }),
    ...(type === 'number' && describeNumbers(definition, buffer)),
    ...(assumedReading && { assumedReading }),
    ...(isYearless && { isYearless }),
    ...(options && { options: [...options] }),
    ...(isMultiSelect && { isMultiSelect }),
  };
}
