import type { CellValue } from '@/engine/table/table';
import {
  formatFormula,
  getColumnFormula,
  getFormulaColumns,
} from '@/engine/templates/template-formula';
import type { TemplateColumn, TemplateTable } from '@/engine/templates/template-table';
import { getCellAddress } from '@/services/sources/spreadsheet/a1-notation';
import { convertIsoToSerial } from '@/services/sources/spreadsheet/serial-date';

/** The value of an example row's cell. A date becomes a serial. */
export function getTemplateValue(
  table: TemplateTable,
  rowIndex: number,
  column: TemplateColumn,
): CellValue {
  const value = table.rows[rowIndex][column.name] ?? null;
  return column.type === 'date' && typeof value === 'string' ? convertIsoToSerial(value) : value;
}

/**
 * The formula of an example row's cell, without its `=`; null when the column has none.
 * It gives `#N/A` unless every operand is a number, so that a blank price does not count as 0.
 */
export function getTemplateFormula(
  table: TemplateTable,
  rowIndex: number,
  column: TemplateColumn,
): string | null {
  const formula = getColumnFormula(column);
  if (formula === null) {
    return null;
  }
  const columnNames = table.columns.map(({ name }) => name);
  // The header row precedes the example rows.
  const getAddress = (name: string): string =>
    getCellAddress(rowIndex + 1, columnNames.indexOf(name));
  const operands = getFormulaColumns(formula).map(getAddress);
  const expression = formatFormula(formula, getAddress);
  return `IF(COUNT(${operands.join(',')})=${operands.length},${expression},NA())`;
}

/** The number format of a number or currency column, in the syntax that both providers share. */
export function getNumberPattern(table: TemplateTable, column: TemplateColumn): string | null {
  if (column.type === 'currency') {
    const { symbol, isSuffix } = table.currency;
    return isSuffix ? `#,##0.00 "${symbol}"` : `"${symbol}"#,##0.00`;
  }
  return column.type === 'number' ? `#,##${(0).toFixed(column.decimalCount)}` : null;
}
