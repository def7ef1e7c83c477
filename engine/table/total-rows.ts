import { foldAccents } from '@/engine/table/fold-text';
import type { GridCell, GridRow } from '@/engine/table/grid';
import { getContentCells, getGridCellType, hasContent } from '@/engine/table/grid-cells';
import { isUnitLabel } from '@/engine/table/units';

const MAX_LABEL_LENGTH = 40;
/** A cheap test that rejects nearly every row before any text is folded. */
const TOTAL_STEM = /tota|s[uo]m|gesamt|av(?:g|erage)|promedio|moyenne|durchschnitt/i;
const TOTAL_WORD =
  '(?:total(?:s|es|e|i)?|totaux|sum|suma|somme|somma|summe|gesamt(?:summe|betrag)?)';
const QUALIFIER =
  '(?:grand|gran|overall|sum|net|general|generale|complessivo|monthly|weekly|yearly|annual|amount|costs?|spent|spending|expenses?|income|due|gastos|depenses|spese|ttc|ht)';
const TOTAL_LABEL = new RegExp(
  `^(?:${QUALIFIER} )?${TOTAL_WORD}(?: ${QUALIFIER})?(?: ?\\(.*\\))?[ :=.]*$`,
);
const SUBTOTAL_LABEL = new RegExp(`\\b(?:(?:sub|sous)[ -]?${TOTAL_WORD}|zwischensumme)\\b`);
const AVERAGE_LABEL = /^(?:average|avg|promedio|moyenne|durchschnitt)[ :.]*$/;
const POSSIBLE_LABEL = new RegExp(`^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}[ :]*$`);

function isAmountCell(cell: GridCell): boolean {
  const type = getGridCellType(cell);
  return type === 'number' || type === 'error';
}

function hasTotalStem(cell: GridCell | null | undefined): cell is GridCell {
  const value = cell?.value;
  return typeof value === 'string' && value.length <= MAX_LABEL_LENGTH && TOTAL_STEM.test(value);
}

/**
 * Tests for a Total, Subtotal or Average label with amounts. `Total Recall` is a film and `Total`
 * is a petrol station, so with other words in the row, every amount must be a formula.
 */
export function isTotalRow(row: GridRow): boolean {
  // The label can follow the name of its group, as in `January, Total`.
  const startIndex = row.findIndex(hasContent);
  const labelCell = hasTotalStem(row[startIndex]) ? row[startIndex] : row[startIndex + 1];
  if (!hasTotalStem(labelCell)) {
    return false;
  }
  const otherCells = getContentCells(row).filter(
    (cell) => cell !== labelCell && !isUnitLabel(String(cell.value)),
  );
  const amounts = getContentCells(row.slice(row.indexOf(labelCell))).filter(isAmountCell);
  if (amounts.length === 0) {
    return false;
  }
  const label = foldAccents(String(labelCell.value));
  if (SUBTOTAL_LABEL.test(label)) {
    return true;
  }
  const hasOnlyAmounts = amounts.length === otherCells.length;
  const isComputed = amounts.every((cell) => cell.isFormula);
  if (TOTAL_LABEL.test(label)) {
    const isDated = otherCells.some((cell) => getGridCellType(cell) === 'date');
    return hasOnlyAmounts || (isComputed && !isDated);
  }
  return hasOnlyAmounts && isComputed && (POSSIBLE_LABEL.test(label) || AVERAGE_LABEL.test(label));
}

/**
 * Tests for a row of computed amounts alone, blank in the column at which data rows start. It is a
 * sum without a label, or a formula that is filled down over an unused row.
 */
export function isUnlabelledFormulaRow(row: GridRow, labelColumnIndex: number): boolean {
  return (
    !hasContent(row[labelColumnIndex]) &&
    getContentCells(row).every((cell) => cell.isFormula && isAmountCell(cell))
  );
}
