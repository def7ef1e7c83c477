import { createColumnSums } from '@/engine/table/column-sums';
import type { GridRow } from '@/engine/table/grid';
import { getContentCells, hasContent } from '@/engine/table/grid-cells';
import { getTotalEvidence, isAmountCell, isLabelCell } from '@/engine/table/total-rows';

/** An `unused` row holds only formulas that were filled down beyond the data. */
type RowKind = 'data' | 'total' | 'possibleTotal' | 'unused';

interface RowClassifier {
  /** Takes the non-blank rows below the header, in order. */
  classifyRow(row: GridRow): RowKind;
  /** Tests whether a sheet of amounts alone ends with their sum, which no label can confirm. */
  endsWithPossibleTotal(): boolean;
  /** Releases the rows so far, which are retained for their sums. */
  flushRows(): void;
}

export function createRowClassifier(locale: string): RowClassifier {
  const sums = createColumnSums(locale);
  let lastDataRow: GridRow = [];
  /** The first filled column of a typical data row. */
  let startColumnIndex = -1;
  /** The column of that row's first label, or else `startColumnIndex`. */
  let labelColumnIndex = -1;

  function classifyUnlabelledRow(row: GridRow): RowKind {
    const cells = getContentCells(row);
    if (
      !hasContent(row[startColumnIndex]) &&
      cells.every((cell) => cell.isFormula && isAmountCell(cell))
    ) {
      return cells.some((cell) => cell.value) ? 'total' : 'unused';
    }
    const match = sums.compareRow(row);
    // Below another row without a label, a blank label can mean "the same as above".
    if (!lastDataRow.some(isLabelCell)) {
      return match === 'equal' ? 'possibleTotal' : 'data';
    }
    if (match === 'none') {
      return 'data';
    }
    return match === 'equal' ? 'total' : 'possibleTotal';
  }

  function classifyLabelledRow(row: GridRow): RowKind {
    const evidence = getTotalEvidence(row);
    if (evidence === 'none') {
      return 'data';
    }
    const match = sums.compareRow(row);
    if (evidence === 'conclusive' || match === 'equal') {
      return 'total';
    }
    const isPossible = evidence === 'strong' || (evidence === 'moderate' && match === 'near');
    return isPossible ? 'possibleTotal' : 'data';
  }

  function classifyRow(row: GridRow): RowKind {
    const hasUsualLabel = hasContent(row[labelColumnIndex]);
    const isUnlabelled = !hasUsualLabel && labelColumnIndex >= 0 && !row.some(isLabelCell);
    const kind = isUnlabelled ? classifyUnlabelledRow(row) : classifyLabelledRow(row);
    if (kind === 'data') {
      sums.addRow(row);
      lastDataRow = row;
      if (!hasUsualLabel && !isUnlabelled) {
        startColumnIndex = row.findIndex(hasContent);
        labelColumnIndex = Math.max(startColumnIndex, row.findIndex(isLabelCell));
      }
    } else if (kind !== 'unused') {
      sums.endSection();
    }
    return kind;
  }

  return {
    classifyRow,
    flushRows: sums.flushRows,
    endsWithPossibleTotal: () => !lastDataRow.some(isLabelCell) && sums.endsWithSum(lastDataRow),
  };
}
