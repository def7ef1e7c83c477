import type { StoredColumn, StoredRow, StoredSheet } from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';
import { evaluateFormula, parseFormula } from '@/engine/templates/template-formula';

export interface FormulaSyntax {
  /** Captures the `guard` that tests for blank cells, and the `arithmetic`. */
  formulaPattern: RegExp;
  /** Captures the column name of one reference. */
  referencePattern: RegExp;
}

export function readValue(sheet: StoredSheet, row: StoredRow, column: StoredColumn): CellValue {
  return row.cells[sheet.columns.indexOf(column)]?.value ?? null;
}

export function writeValues(
  sheet: StoredSheet,
  row: StoredRow,
  values: ReadonlyMap<StoredColumn, CellValue>,
): void {
  row.cells = sheet.columns.map((column, index) =>
    values.has(column)
      ? { value: values.get(column) ?? null }
      : (row.cells[index] ?? { value: null }),
  );
}

/**
 * Computes the templates' formulas; any other formula keeps its stored value. As at the real
 * providers, a blank operand counts as zero unless the formula's guard tests it.
 */
export function computeFormula(
  sheet: StoredSheet,
  row: StoredRow,
  column: StoredColumn,
  { formulaPattern, referencePattern }: FormulaSyntax,
): { value: CellValue; isError: boolean } {
  const parts = column.formula?.match(formulaPattern)?.groups;
  if (!parts) {
    const cell = row.cells[sheet.columns.indexOf(column)];
    return { value: cell?.value ?? null, isError: cell?.error !== undefined };
  }
  const values = new Map(
    sheet.columns.map((operand) => [operand.name, readValue(sheet, row, operand)]),
  );
  if (parts.guard.split(referencePattern).some((name) => values.get(name) === null)) {
    return { value: null, isError: true };
  }
  const operands = Object.fromEntries([...values].map(([name, value]) => [name, value ?? 0]));
  const value = evaluateFormula(parseFormula(parts.arithmetic, referencePattern), operands);
  return { value, isError: value === null };
}
