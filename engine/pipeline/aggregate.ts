import type { Aggregation } from '@/engine/configuration';
import { readNumber } from '@/engine/pipeline/conditions';
import type { PipelineResult, Total, ViewRules } from '@/engine/pipeline/pipeline-result';
import { getCell, isChecked, isEmptyCell } from '@/engine/table/cell-values';
import type { Column, Row } from '@/engine/table/table';

/** The statistics of a set of cells, from which each aggregation function is derived. */
export interface Summary {
  readonly count: number;
  readonly sum: number;
  readonly min: number;
  readonly max: number;
  readonly skippedCellCount: number;
}

export const EMPTY_SUMMARY: Summary = {
  count: 0,
  sum: 0,
  min: Infinity,
  max: -Infinity,
  skippedCellCount: 0,
};

/** The precision of a spreadsheet. Rounding to it turns 0.1 + 0.2 into 0.3. */
const SIGNIFICANT_DIGIT_COUNT = 15;

export function summarizeNumbers(
  rows: readonly Row[],
  columnName: string,
  locale: string,
): Summary {
  let { count, sum, min, max, skippedCellCount } = EMPTY_SUMMARY;
  for (let index = 0; index < rows.length; index++) {
    const value = rows[index].cells[columnName];
    const number = typeof value === 'number' ? value : readNumber(value, locale);
    if (number !== null) {
      count++;
      sum += number;
      min = number < min ? number : min;
      max = number > max ? number : max;
    } else if (!isEmptyCell(rows[index], columnName)) {
      skippedCellCount++;
    }
  }
  return { count, sum, min, max, skippedCellCount };
}

export function mergeSummaries(first: Summary, second: Summary): Summary {
  return {
    count: first.count + second.count,
    sum: first.sum + second.sum,
    min: Math.min(first.min, second.min),
    max: Math.max(first.max, second.max),
    skippedCellCount: first.skippedCellCount + second.skippedCellCount,
  };
}

/** `invertSign` applies to the cells, so the maximum of inverted cells is the negated minimum. */
function computeAggregate({ count, sum, min, max }: Summary, aggregation: Aggregation): number {
  const { invertSign } = aggregation;
  switch (aggregation.function) {
    case 'count':
      return count;
    case 'sum':
      return invertSign ? -sum : sum;
    case 'average':
      return (invertSign ? -sum : sum) / count;
    case 'min':
      return invertSign ? -max : min;
    case 'max':
      return invertSign ? -min : max;
  }
}

export function getTotal(summary: Summary, aggregation: Aggregation): Total {
  const aggregate = computeAggregate(summary, aggregation);
  const value = Number(aggregate.toPrecision(SIGNIFICANT_DIGIT_COUNT));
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
): PipelineResult['totals'] {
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
    const summary = summarizeNumbers(rows, column.name, locale);
    const isLabel = column.type !== 'number' && summary.count === 0 && summary.skippedCellCount > 0;
    if (layout === 'gauge' || !isLabel) {
      // A budget stays positive when the spending that it bounds is inverted.
      const invertSign = aggregation.invertSign && slotName !== 'max';
      totals[slotName] = getTotal(summary, { ...aggregation, invertSign });
    }
  }
  return totals;
}
