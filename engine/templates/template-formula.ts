import type { CellValue } from '@/engine/table/table';
import type { TemplateColumn, TemplateFormula } from '@/engine/templates/template-table';

export function getColumnFormula(column: TemplateColumn): TemplateFormula | null {
  return column.type === 'currency' ? (column.formula ?? null) : null;
}

/** The distinct columns that `formula` reads. */
export function getFormulaColumns(formula: TemplateFormula): string[] {
  return [...new Set(formula.flatMap((token) => (typeof token === 'string' ? [] : token.column)))];
}

/** Writes `formula` as an expression, with a provider's own syntax for a column reference. */
export function formatFormula(
  formula: TemplateFormula,
  formatReference: (column: string) => string,
): string {
  return formula
    .map((token) => (typeof token === 'string' ? token : formatReference(token.column)))
    .join('');
}

/** Returns null unless every operand in `cells` is a number. */
export function evaluateFormula(
  formula: TemplateFormula,
  cells: Readonly<Record<string, CellValue>>,
): number | null {
  const tokens = [...formula];

  function readOperand(): number {
    const token = tokens.shift();
    if (token === '(') {
      const value = readDifference();
      tokens.shift();
      return value;
    }
    const cell = typeof token === 'object' ? cells[token.column] : null;
    return typeof cell === 'number' ? cell : NaN;
  }

  function readProduct(): number {
    let product = readOperand();
    while (tokens[0] === '*') {
      tokens.shift();
      product *= readOperand();
    }
    return product;
  }

  function readDifference(): number {
    let difference = readProduct();
    while (tokens[0] === '-') {
      tokens.shift();
      difference -= readProduct();
    }
    return difference;
  }

  const result = readDifference();
  return Number.isNaN(result) ? null : result;
}
