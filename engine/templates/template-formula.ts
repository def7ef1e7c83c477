import type { TemplateColumn, TemplateFormula } from '@/engine/templates/template-table';

const OPERATORS = ['*', '-', '(', ')'] as const;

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

/** The inverse of `formatFormula`. `referencePattern` captures the column of one reference. */
export function parseFormula(expression: string, referencePattern: RegExp): TemplateFormula {
  return expression.split(referencePattern).flatMap((part, index): TemplateFormula => {
    // `split` puts each capture at an odd index.
    if (index % 2 === 1) {
      return [{ column: part }];
    }
    return [...part].flatMap((character) => OPERATORS.filter((operator) => operator === character));
  });
}

/** Returns null unless every operand in `cells` is a number. */
export function evaluateFormula(
  formula: TemplateFormula,
  cells: Readonly<Record<string, unknown>>,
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
