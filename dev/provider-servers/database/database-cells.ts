import type { StoredColumn, StoredRow, StoredSheet } from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';
import { evaluateFormula } from '@/engine/templates/template-formula';
import type { TemplateFormula } from '@/engine/templates/template-table';

const OPERATORS = ['*', '-', '(', ')'] as const;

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

/** `split` puts each captured column name at an odd index. */
function parseArithmetic(expression: string, referencePattern: RegExp): TemplateFormula {
  return expression.split(referencePattern).flatMap((part, index): TemplateFormula => {
    if (index % 2 === 1) {
      return [{ column: part }];
    }
    return [...part].flatMap((character) => OPERATORS.filter((operator) => operator === character));
  });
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
  const value = evaluateFormula(parseArithmetic(parts.arithmetic, referencePattern), operands);
  return { value, isError: value === null };
}
