import { foldAccents } from '@/engine/table/fold-text';
import type { GridCell, GridRow } from '@/engine/table/grid';
import { getGridCellType, hasContent } from '@/engine/table/grid-cells';

const MAX_LABEL_LENGTH = 40;
/** A cheap test that rejects nearly every row before any text is folded. */
const TOTAL_STEM = /tota|s[uo]m|gesamt/i;
const TOTAL_WORD =
  '(?:total(?:s|es|e|i)?|totaux|sum|suma|somme|somma|summe|gesamt(?:summe|betrag)?)';
const QUALIFIER =
  '(?:grand|gran|overall|sum|net|general|generale|complessivo|monthly|weekly|yearly|annual|amount|costs?|spent|spending|expenses?|income|due|gastos|depenses|spese|ttc|ht)';
const CERTAIN_LABEL = new RegExp(
  `^(?:${QUALIFIER} )?${TOTAL_WORD}(?: ${QUALIFIER})?(?: ?\\(.*\\))?[ :=.]*$|\\b(?:(?:sub|sous)[ -]?${TOTAL_WORD}|zwischensumme)\\b`,
);
const POSSIBLE_LABEL = new RegExp(`^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}[ :]*$`);
const DASHES = /^[\s–—-]+$/;

function isAmountCell(cell: GridCell): boolean {
  const type = getGridCellType(cell);
  return type === 'number' || type === 'error';
}

/**
 * Tests for a Total or Subtotal label followed by amounts alone. A label with other words, such as
 * `Total Recall`, counts only when every amount is a formula.
 */
export function isTotalRow(row: GridRow): boolean {
  const label = row.find(hasContent)?.value;
  if (typeof label !== 'string' || label.length > MAX_LABEL_LENGTH || !TOTAL_STEM.test(label)) {
    return false;
  }
  const amounts = row
    .filter(hasContent)
    .slice(1)
    .filter((cell) => !DASHES.test(String(cell.value)));
  if (amounts.length === 0 || !amounts.every(isAmountCell)) {
    return false;
  }
  const foldedLabel = foldAccents(label);
  return (
    CERTAIN_LABEL.test(foldedLabel) ||
    (POSSIBLE_LABEL.test(foldedLabel) && amounts.every((cell) => cell.isFormula))
  );
}
