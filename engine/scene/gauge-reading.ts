import { readNumber } from '@/engine/pipeline/conditions';
import type { PipelineResult, ViewRules } from '@/engine/pipeline/pipeline-result';
import { clampNumber } from '@/engine/scene/frames';
import { formatNumber, formatTotal, PERCENT_FORMAT } from '@/engine/scene/number-format';
import { getCell, isEmptyCell } from '@/engine/table/cell-values';

interface GaugeReading {
  readonly value: number;
  readonly max: number;
  /** From 0 to 1. */
  readonly fraction: number;
}

export type GaugeTexts = Record<'percent' | 'value' | 'max' | 'remaining', string>;

/** A gauge that is not full never rounds up to 100%. */
const MAX_INCOMPLETE_FRACTION = 0.99;

function getGaugeFraction(value: number, max: number): number {
  return max > 0 ? clampNumber(value / max, 0, 1) : 0;
}

function readSlotNumber(result: PipelineResult, slotName: string, locale: string): number | null {
  if (result.totals) {
    return result.totals[slotName]?.value ?? null;
  }
  const row = result.rows[result.pageIndex - result.rowOffset];
  const column = result.slots[slotName]?.column;
  return row && column ? readNumber(getCell(row, column.name), locale) : null;
}

/** Nothing entered yet is zero progress, unlike an error cell or a missing column. */
function isValueBlank(result: PipelineResult): boolean {
  if (result.totals) {
    return result.totals.value?.skippedCellCount === 0;
  }
  const row = result.rows[result.pageIndex - result.rowOffset];
  const column = result.slots.value?.column;
  return Boolean(row && column && isEmptyCell(row, column.name));
}

/** Reads the totals, or else the current row. Null when the value or the maximum is no number. */
export function getGaugeReading(
  view: ViewRules,
  result: PipelineResult,
  locale: string,
): GaugeReading | null {
  const value = readSlotNumber(result, 'value', locale) ?? (isValueBlank(result) ? 0 : null);
  const max = readSlotNumber(result, 'max', locale) ?? view.gaugeMax;
  return value === null || max === null
    ? null
    : { value, max, fraction: getGaugeFraction(value, max) };
}

export function formatGauge(
  { value, max, fraction }: GaugeReading,
  view: ViewRules,
  result: PipelineResult,
  locale: string,
): GaugeTexts {
  const formatAmount = (amount: number): string =>
    formatTotal(amount, result.slots.value?.column, view.aggregation, locale);
  const shownFraction = fraction < 1 ? Math.min(fraction, MAX_INCOMPLETE_FRACTION) : 1;
  return {
    percent: formatNumber(shownFraction, PERCENT_FORMAT, locale),
    value: formatAmount(value),
    max: formatAmount(max),
    remaining: formatAmount(Math.max(0, max - value)),
  };
}
