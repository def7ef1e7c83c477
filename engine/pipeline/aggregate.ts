import type { Aggregation } from '@/engine/configuration';
import { readNumber } from '@/engine/pipeline/conditions';
import type { PipelineResult, Total, ViewRules } from '@/engine/pipeline/pipeline-result';
import { getCell, isChecked, isEmptyCell } from '@/engine/table/cell-values';
import type { Column, Row } from '@/engine/table/table';

/** A partial aggregate of a set of cells. */
export interface Summary {
  count: number;
  /** The extreme of the numbers for `min` and `max`, else their sum. */
  accumulator: number;
  skippedCellCount: number;
}

export type RowAccumulator = (summary: Summary, row: Row) => void;

/** The precision of a spreadsheet. Rounding to it turns 0.1 + 0.2 into 0.3. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_SIGNIFICAND = 10 ** SIGNIFICANT_DIGIT_COUNT;
/** Two values that round to the same number differ by less than this fraction of either. */
export const MAX_ROUNDING_RATIO = 1e-13;
const CENTS_PER_UNIT = 100;

/** `invertSign` applies to the cells, so the maximum of inverted cells is the negated minimum. */
function getExtremeSelector(aggregation: Aggregation): typeof Math.max | null {
  if (aggregation.function === 'max') {
    return aggregation.invertSign ? Math.min : Math.max;
  }
  if (aggregation.function === 'min') {
    return aggregation.invertSign ? Math.max : Math.min;
  }
  return null;
}

export function createSummary(): Summary {
  return { count: 0, accumulator: 0, skippedCellCount: 0 };
}

/** Returns a function that adds a row's cell in `columnName` to a summary. */
export function createCellAccumulator(
  columnName: string,
  aggregation: Aggregation,
  locale: string,
): RowAccumulator {
  const selectExtreme = getExtremeSelector(aggregation);
  return (summary, row) => {
    const value = row.cells[columnName];
    const number = typeof value === 'number' ? value : readNumber(value, locale);
    if (number !== null) {
      summary.accumulator =
        selectExtreme && summary.count > 0
          ? selectExtreme(summary.accumulator, number)
          : summary.accumulator + number;
      summary.count++;
    } else if (!isEmptyCell(row, columnName)) {
      summary.skippedCellCount++;
    }
  };
}

export function summarizeNumbers(
  rows: readonly Row[],
  columnName: string,
  aggregation: Aggregation,
  locale: string,
): Summary {
  const summary = createSummary();
  const addRow = createCellAccumulator(columnName, aggregation, locale);
  rows.forEach((row) => addRow(summary, row));
  return summary;
}

export function mergeSummaries(summaries: readonly Summary[], aggregation: Aggregation): Summary {
  const selectExtreme = getExtremeSelector(aggregation);
  let { count, accumulator, skippedCellCount } = createSummary();
  summaries.forEach((summary) => {
    accumulator =
      selectExtreme && count > 0 && summary.count > 0
        ? selectExtreme(accumulator, summary.accumulator)
        : accumulator + summary.accumulator;
    count += summary.count;
    skippedCellCount += summary.skippedCellCount;
  });
  return { count, accumulator, skippedCellCount };
}

/** The result is not rounded. */
export function computeAggregate(
  { count, accumulator }: Summary,
  aggregation: Aggregation,
): number {
  if (aggregation.function === 'count') {
    return count;
  }
  const value = aggregation.invertSign ? -accumulator : accumulator;
  return aggregation.function === 'average' ? value / count : value;
}

/** Rounds to `SIGNIFICANT_DIGIT_COUNT` digits, and turns -0 into 0. */
export function roundAggregate(value: number): number {
  if (value === 0) {
    return 0;
  }
  // Printing a number is slow, and most amounts in whole cents need no rounding.
  const cents = Math.round(value * CENTS_PER_UNIT);
  const isRounded = cents / CENTS_PER_UNIT === value && Math.abs(cents) < MAX_SIGNIFICAND;
  return isRounded ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function getTotal(summary: Summary, aggregation: Aggregation): Total {
  const value = roundAggregate(computeAggregate(summary, aggregation));
  const hasValue = summary.count > 0 || aggregation.function === 'count';
  return {
    value: hasValue && Number.isFinite(value) ? value : null,
    skippedCellCount: summary.skippedCellCount,
  };
}

/** Counts filled cells, or checked ones in a checkbox column, so that a gauge can show progress. */
function countCells(rows: readonly Row[], { name, type }: Column): Total {
  const countedRows = rows.filter((row) =>
    type === 'boolean' ? isChecked(getCell(row, name)) : !isEmptyCell(row, name),
  );
  return { value: countedRows.length, skippedCellCount: 0 };
}

/** Aggregates the slots of a Card or Gauge. A title, or a Card cell of plain text, has no total. */
export function computeTotals(
  rows: readonly Row[],
  slots: PipelineResult['slots'],
  { layout, aggregation }: Pick<ViewRules, 'layout'> & { readonly aggregation: Aggregation },
  locale: string,
): Record<string, Total> {
  const totals: Record<string, Total> = {};
  for (const [slotName, slot] of Object.entries(slots)) {
    const column = slot?.column;
    if (!column || slotName === 'title') {
      continue;
    }
    if (aggregation.function === 'count') {
      totals[slotName] = countCells(rows, column);
      continue;
    }
    // A budget stays positive when the spending that it bounds is inverted.
    const slotAggregation =
      slotName === 'max' ? { ...aggregation, invertSign: false } : aggregation;
    const summary = summarizeNumbers(rows, column.name, slotAggregation, locale);
    const isLabel = column.type !== 'number' && summary.count === 0 && summary.skippedCellCount > 0;
    if (layout === 'gauge' || !isLabel) {
      totals[slotName] = getTotal(summary, slotAggregation);
    }
  }
  return totals;
}
