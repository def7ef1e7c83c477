import type { StoredCell } from '@/dev/provider-servers/store';
import { memoizeByKey } from '@/engine/table/memoize';
import { evaluateFormula, parseFormula } from '@/engine/templates/template-formula';
import { parseColumnLetters } from '@/services/sources/spreadsheet/a1-notation';

const TEMPLATE_FORMULA_PATTERN = /^=IF\(COUNT\([^)]*\)=\d+[,;](.+)[,;]NA\(\)\)$/;
const CELL_ADDRESS_PATTERN = /(?<!:)\b([A-Z]{1,2})\d+\b(?!:)/g;

const getNumberFormatter = memoizeByKey(
  (digitCount: number) =>
    new Intl.NumberFormat('en-GB', {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

/** The fakes read every cell address outside a range as a cell of the formula's own row. */
export function replaceAddresses(
  formula: string,
  getAddress: (columnIndex: number) => string,
): string {
  return formula.replace(CELL_ADDRESS_PATTERN, (_, letters) =>
    getAddress(parseColumnLetters(letters)),
  );
}

/** Computes the formulas that templates write. Any other formula keeps its stored value. */
export function computeCell(cell: StoredCell, rowCells: readonly StoredCell[]): StoredCell {
  const expression = TEMPLATE_FORMULA_PATTERN.exec(cell.formula ?? '')?.[1];
  if (expression === undefined) {
    return cell;
  }
  const formula = parseFormula(replaceAddresses(expression, String), /(\d+)/);
  const valuesByIndex = Object.fromEntries(rowCells.map(({ value }, index) => [index, value]));
  const value = evaluateFormula(formula, valuesByIndex);
  return { ...cell, value, error: value === null ? '#N/A' : undefined };
}

/** What a spreadsheet with British settings displays. */
export function formatCell({ value, type, decimalCount, currency, error }: StoredCell): string {
  if (error !== undefined || value === null) {
    return error ?? '';
  }
  if (typeof value === 'boolean') {
    return value ? 'TRUE' : 'FALSE';
  }
  if (typeof value === 'string') {
    return type === 'date' ? value.replace(/^(\d+)-(\d+)-(\d+)T?/, '$3/$2/$1 ').trim() : value;
  }
  if (type === 'percent') {
    return `${getNumberFormatter(decimalCount ?? 0).format(value * 100)}%`;
  }
  if (decimalCount === undefined && currency === undefined) {
    return String(value);
  }
  const digits = getNumberFormatter(decimalCount ?? 2).format(Math.abs(value));
  return `${value < 0 ? '-' : ''}${currency?.symbol ?? ''}${digits}`;
}

/** Reads a pattern such as `"£"#,##0.00` or `#,##0.00 "€"`. */
export function parseNumberPattern(pattern: string): Partial<StoredCell> {
  const symbol = /"([^"]*)"/.exec(pattern)?.[1];
  const decimalCount = /\.(0+)/.exec(pattern)?.[1].length ?? 0;
  return symbol === undefined
    ? { type: 'number', decimalCount }
    : { type: 'currency', decimalCount, currency: { code: '', symbol } };
}
