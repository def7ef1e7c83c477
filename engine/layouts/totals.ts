import { getCurrentRow, type LayoutContext } from '@/engine/layouts/layout';
import { compileFormats, formatRow } from '@/engine/pipeline/format-rules';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { replaceCell } from '@/engine/table/cell-values';

type RuleContext = Pick<LayoutContext, 'view' | 'result' | 'now' | 'locale'>;

/** One faulty row usually spoils a cell in each total, so the counts are not added up. */
export function countSkippedCells({ totals }: PipelineResult): number {
  return Math.max(0, ...Object.values(totals ?? {}).map((total) => total?.skippedCellCount ?? 0));
}

/** Returns the colour of the first format rule on the slot's column that its total matches. */
export function getTotalColor(context: RuleContext, slot: string): string | undefined {
  const { view, result } = context;
  const column = result.slots[slot]?.column;
  const total = result.totals?.[slot];
  // A count is not in its column's unit, so the column's rules say nothing about it.
  if (!column || !total || view.aggregation?.function === 'count') {
    return undefined;
  }
  const row = replaceCell({ id: slot, cells: {} }, column.name, total.value);
  return formatRow(row, compileFormats([column], view.formats, context)).textColor;
}

/** Returns the rule colour of a gauge's total or, without an aggregation, of its current row. */
export function getGaugeColor(context: RuleContext): string | undefined {
  const { result } = context;
  return result.totals ? getTotalColor(context, 'value') : getCurrentRow(result).textColor;
}
