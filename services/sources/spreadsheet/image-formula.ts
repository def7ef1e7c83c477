import type { GridCell } from '@/engine/table/grid';
import { parseColumnLetters } from '@/services/sources/spreadsheet/a1-notation';

// The first argument is a quoted URL or a cell address. Some locales separate arguments with `;`.
const IMAGE_FORMULA_PATTERN =
  /^=\s*(?:_xlfn\.)?IMAGE\s*\(\s*(?:"([^"]+)"|\$?([A-Z]+)\$?(\d+))\s*[,;)]/i;

/**
 * Neither provider gives an `IMAGE()` cell a value, so its URL is taken from the formula, or from
 * the cell of the same row that it names. Returns null for any other formula.
 */
export function readImageFormula(
  formula: string,
  rowIndex: number,
  getRowValue: (columnIndex: number) => unknown,
): GridCell | null {
  const match = IMAGE_FORMULA_PATTERN.exec(formula);
  if (match === null) {
    return null;
  }
  const [, quotedUrl, columnLetters, rowNumber] = match;
  const isInSameRow = Number(rowNumber) === rowIndex + 1;
  const url = isInSameRow ? getRowValue(parseColumnLetters(columnLetters)) : quotedUrl;
  const hasUrl = typeof url === 'string' && url !== '';
  return hasUrl ? { value: url, kind: 'image', isFormula: true } : { value: null, isFormula: true };
}
