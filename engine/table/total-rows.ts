import { MONTHS_BY_WORD } from '@/engine/table/date-words';
import { foldAccents } from '@/engine/table/fold-text';
import type { GridCell, GridRow } from '@/engine/table/grid';
import { getContentCells, getGridCellType } from '@/engine/table/grid-cells';
import { isUnitLabel } from '@/engine/table/units';

const MAX_LABEL_LENGTH = 40;
/** A label is among a row's first text cells. */
const MAX_LABEL_CELL_COUNT = 3;
/** A cheap test that rejects nearly every row before any text is folded. */
const TOTAL_STEM = /tota|s(?:um(?:a|me)?\b|omm[ae]\b|amt)/i;
const TOTAL_WORD =
  '(?:total(?:s|es|e|i)?|totaux|sum|suma|somme|somma|summe|gesamt(?:summe|betrag)?)';
const QUALIFIER =
  '(?:grand|gran|overall|sum|net|general|generale|complessivo|monthly|weekly|yearly|annual|amount|costs?|spent|spending|expenses?|income|due|gastos|depenses|spese|ttc|ht)';
const TOTAL_LABEL = new RegExp(
  `^(?:${QUALIFIER} )?${TOTAL_WORD}(?: ${QUALIFIER})?(?: ?\\(.*\\))?[ :=.]*$`,
);
const SUBTOTAL_LABEL = new RegExp(`\\b(?:(?:sub|sous)[ -]?${TOTAL_WORD}|zwischensumme)\\b`);
const AVERAGE_LABEL = /^(?:average|avg|promedio|moyenne|durchschnitt)[ :.]*$/i;
const TOTAL_STEM_OR_AVERAGE = new RegExp(`${TOTAL_STEM.source}|${AVERAGE_LABEL.source}`, 'i');
const POSSIBLE_LABEL = new RegExp(`^${TOTAL_WORD}\\b|\\b${TOTAL_WORD}[ :]*$`);
const LABEL_PATTERNS = [TOTAL_LABEL, SUBTOTAL_LABEL, AVERAGE_LABEL, POSSIBLE_LABEL];
const PERIOD_WORD = /^(?:q[1-4]|20\d\d|week|month|year)$/;

/**
 * How clearly a label marks a total: `Subtotal`, `Total` beside other words, `Total January` and
 * `Total Recall`, in that order. All but the first need the sum of the rows above to confirm them.
 */
type TotalEvidence = 'conclusive' | 'strong' | 'moderate' | 'weak' | 'none';

export function isAmountCell(cell: GridCell): boolean {
  const type = getGridCellType(cell);
  return type === 'number' || type === 'error';
}

/** Tests for content other than an amount, a unit or a dash. */
export function isLabelCell(cell: GridCell | null): boolean {
  return getContentCells([cell]).some(
    (contentCell) => !isAmountCell(contentCell) && !isUnitLabel(String(contentCell.value)),
  );
}

function isPeriodWord(word: string): boolean {
  return MONTHS_BY_WORD.has(word) || PERIOD_WORD.test(word);
}

function isLabelText(text: string): boolean {
  const label = foldAccents(text);
  return LABEL_PATTERNS.some((pattern) => pattern.test(label));
}

/** The label can follow the name of its group, as in `January, Total`. */
function findLabelIndex(row: GridRow, minIndex: number): number {
  let textCount = 0;
  const cellCount = row.length;
  for (let index = 0; index < cellCount; index++) {
    const cell = row[index];
    const text = cell?.value;
    if (typeof text !== 'string' || !text || cell?.kind) {
      continue;
    }
    const pattern = textCount === 0 ? TOTAL_STEM_OR_AVERAGE : TOTAL_STEM;
    if (
      text.length <= MAX_LABEL_LENGTH &&
      pattern.test(text) &&
      index >= minIndex &&
      isLabelText(text)
    ) {
      return index;
    }
    textCount++;
    if (textCount === MAX_LABEL_CELL_COUNT) {
      break;
    }
  }
  return -1;
}

/**
 * Looks for a Total, Subtotal or Average label with amounts. `Total Recall` is a film and `Total`
 * is a petrol station, so with other words in the row, only formulas are conclusive.
 */
export function getTotalEvidence(row: GridRow): TotalEvidence {
  const labelIndex = findLabelIndex(row, 0);
  const evidence = labelIndex < 0 ? 'none' : getLabelEvidence(row, labelIndex);
  // A weak label can be the name of a group, as in `Dim sum, Subtotal`.
  const nextIndex = evidence === 'weak' ? findLabelIndex(row, labelIndex + 1) : -1;
  const nextEvidence = nextIndex < 0 ? 'none' : getLabelEvidence(row, nextIndex);
  return nextEvidence === 'none' ? evidence : nextEvidence;
}

function getLabelEvidence(row: GridRow, labelIndex: number): TotalEvidence {
  const labelCell = row[labelIndex];
  const otherCells = getContentCells(row).filter(
    (cell) => cell !== labelCell && !isUnitLabel(String(cell.value)),
  );
  const amounts = getContentCells(row.slice(labelIndex)).filter(isAmountCell);
  const label = foldAccents(String(labelCell?.value));
  if (amounts.length === 0) {
    // The amounts can precede the label.
    return TOTAL_LABEL.test(label) || SUBTOTAL_LABEL.test(label) ? 'weak' : 'none';
  }
  if (SUBTOTAL_LABEL.test(label)) {
    return 'conclusive';
  }
  const hasOnlyAmounts = amounts.length === otherCells.length;
  const isComputed = amounts.every((cell) => cell.isFormula);
  if (TOTAL_LABEL.test(label)) {
    if (otherCells.some((cell) => getGridCellType(cell) === 'date')) {
      return 'weak';
    }
    return hasOnlyAmounts || isComputed ? 'conclusive' : 'strong';
  }
  const isPossibleLabel = POSSIBLE_LABEL.test(label);
  if (hasOnlyAmounts && isComputed && (isPossibleLabel || AVERAGE_LABEL.test(label))) {
    return 'conclusive';
  }
  if (!isPossibleLabel) {
    return 'none';
  }
  return label.split(/[ :]+/).some(isPeriodWord) ? 'moderate' : 'weak';
}

/** Tests for a row that is a total whatever the rows above it hold. */
export function isTotalRow(row: GridRow): boolean {
  return getTotalEvidence(row) === 'conclusive';
}
