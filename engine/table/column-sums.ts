import type { GridCell, GridRow } from '@/engine/table/grid';
import { parseNumberText } from '@/engine/table/parse-number';

/** A column with this many texts that are not numbers is not parsed any further. */
const MAX_TEXT_COUNT = 20;
/** A typed sum can be rounded to cents. */
const SUM_TOLERANCE = 0.005;
/** Two equal amounts in a row are common, so one term is no evidence of a sum. */
const MIN_TERM_COUNT = 2;

/** A section is the data rows since the latest total row. */
interface ColumnSum {
  sectionSum: number;
  sectionTermCount: number;
  earlierSectionsSum: number;
  textCount: number;
}

/** `near` is a row of which only some amounts are sums, or whose sums may be out of date. */
type SumMatch = 'equal' | 'near' | 'none';

interface ColumnSums {
  /** Most sheets never need a sum, so `row` is only retained until one is read. */
  addRow(row: GridRow): void;
  /** Sums the retained rows and releases them. */
  flushRows(): void;
  endSection(): void;
  /** Compares the amounts of `row` with the sums of the rows added so far. */
  compareRow(row: GridRow): SumMatch;
  /** Tests whether every amount of `row`, the latest added, is the sum of the rows before it. */
  endsWithSum(row: GridRow): boolean;
}

function isEqualAmount(amount: number, sum: number): boolean {
  return Math.abs(amount - sum) <= SUM_TOLERANCE * Math.min(1, Math.abs(amount));
}

function compareAmount(amount: number, sum: ColumnSum): SumMatch {
  const { sectionSum, sectionTermCount, earlierSectionsSum } = sum;
  if (sectionTermCount < MIN_TERM_COUNT && earlierSectionsSum === 0) {
    return 'none';
  }
  if (isEqualAmount(amount, sectionSum) || isEqualAmount(amount, earlierSectionsSum + sectionSum)) {
    return 'equal';
  }
  const isNear = Math.abs(amount - sectionSum) < Math.abs(sectionSum) / 3;
  return isNear && sectionTermCount >= MIN_TERM_COUNT ? 'near' : 'none';
}

/** Tests whether `amount` continues the row numbers 1, 2, 3, of which the third is also a sum. */
function isRowNumber(amount: number, { sectionSum, sectionTermCount }: ColumnSum): boolean {
  return amount === sectionTermCount + 1 && sectionSum === (sectionTermCount * amount) / 2;
}

function isSumOfOtherTerms(term: number, sum: ColumnSum): boolean {
  const otherTerms = {
    ...sum,
    sectionSum: sum.sectionSum - term,
    sectionTermCount: sum.sectionTermCount - 1,
  };
  return !isRowNumber(term, otherTerms) && compareAmount(term, otherTerms) === 'equal';
}

/** Keeps a running sum of every sheet column, so that a sum that the user typed is recognised. */
export function createColumnSums(locale: string): ColumnSums {
  /** By sheet column index. */
  const sums: ColumnSum[] = [];
  let pendingRows: GridRow[] = [];

  function readAmount({ value, kind }: GridCell): number | null {
    if (typeof value === 'string' && !kind) {
      return parseNumberText(value, locale);
    }
    return typeof value === 'number' ? value : null;
  }

  function sumRow(row: GridRow): void {
    const cellCount = row.length;
    while (sums.length < cellCount) {
      sums.push({ sectionSum: 0, sectionTermCount: 0, earlierSectionsSum: 0, textCount: 0 });
    }
    for (let index = 0; index < cellCount; index++) {
      const cell = row[index];
      const sum = sums[index];
      if (cell && (sum.textCount < MAX_TEXT_COUNT || typeof cell.value === 'number')) {
        const amount = readAmount(cell);
        if (amount === null) {
          sum.textCount++;
        } else if (amount !== 0) {
          sum.sectionSum += amount;
          sum.sectionTermCount++;
        }
      }
    }
  }

  function flushRows(): void {
    pendingRows.forEach(sumRow);
    pendingRows = [];
  }

  /** Zero is the sum of every blank column, so it is left out. */
  function listAmounts(row: GridRow): { amount: number; sum: ColumnSum }[] {
    flushRows();
    return sums.flatMap((sum, index) => {
      const cell = row[index];
      const amount = cell && readAmount(cell);
      return amount && !isRowNumber(amount, sum) ? { amount, sum } : [];
    });
  }

  return {
    addRow: (row) => pendingRows.push(row),
    flushRows,
    endSection: () => {
      flushRows();
      for (const sum of sums) {
        sum.earlierSectionsSum += sum.sectionSum;
        sum.sectionSum = 0;
        sum.sectionTermCount = 0;
      }
    },
    compareRow: (row) => {
      const matches = listAmounts(row).map(({ amount, sum }) => compareAmount(amount, sum));
      const isMajority = (expected: SumMatch): boolean =>
        matches.filter((match) => match === expected).length > matches.length / 2;
      if (isMajority('equal')) {
        return 'equal';
      }
      return matches.includes('equal') || isMajority('near') ? 'near' : 'none';
    },
    endsWithSum: (row) => {
      const amounts = listAmounts(row);
      return (
        amounts.length > 0 && amounts.every(({ amount, sum }) => isSumOfOtherTerms(amount, sum))
      );
    },
  };
}
