/** A range on the formula's own sheet, with its delimiters: `(B2:B9)`, but not `(Tax!B2:B9)`. */
const RANGE_PATTERN = /([^\w$!]\$?[A-Z]{1,3}\$?\d+:\$?[A-Z]{1,3}\$?)(\d+)(?=(\W))/g;

interface TextReplacement {
  readonly find: string;
  readonly replacement: string;
}

/**
 * A Total row's `SUM(B2:B9)` does not grow when a row is inserted just below row 9. Returns the
 * replacements in `formula` that extend each such range to the new row at `rowIndex`.
 */
export function getRangeExtensions(formula: string, rowIndex: number): TextReplacement[] {
  const newRowNumber = rowIndex + 1;
  return [...formula.matchAll(RANGE_PATTERN)]
    .filter(([, , endRowNumber]) => Number(endRowNumber) === newRowNumber - 1)
    .map(([range, prefix, , delimiter]) => ({
      find: `${range}${delimiter}`,
      replacement: `${prefix}${newRowNumber}${delimiter}`,
    }));
}

export function applyReplacement(text: string, { find, replacement }: TextReplacement): string {
  // `replaceAll` would interpret the `$` of an absolute address.
  return text.split(find).join(replacement);
}
