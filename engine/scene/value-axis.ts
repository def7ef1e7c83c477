import { scaleLinear } from 'd3-scale';

import { formatCompactNumber, formatNumber } from '@/engine/scene/number-format';
import type { NumberFormat } from '@/engine/table/table';

const TICK_COUNT = 4;
/** A step is 1, 2 or 5 times a power of ten, so ticks up to this have two significant digits. */
const MAX_COMPACT_TICK = 20;

/** An axis from `minTick` × `step` to `maxTick` × `step`. Both ticks are integers. */
export interface ValueAxis {
  readonly step: number;
  readonly minTick: number;
  readonly maxTick: number;
}

/** Returns an axis with a round step that covers `values`, which must not be empty. */
export function getValueAxis(values: readonly number[]): ValueAxis {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const span = max - min || Math.abs(max) || 1;
  const [, step] = scaleLinear([0, span], [0, 1]).ticks(TICK_COUNT);
  const minTick = Math.floor(min / step);
  return { step, minTick, maxTick: Math.max(minTick + 1, Math.ceil(max / step)) };
}

/** Uses the compact form (`€1.5k`) only where it is exact for every tick of `axis`. */
export function formatTick(
  tick: number,
  { step, minTick, maxTick }: ValueAxis,
  format: NumberFormat | undefined,
  locale: string,
): string {
  if (Math.max(-minTick, maxTick) <= MAX_COMPACT_TICK) {
    return formatCompactNumber(tick * step, format, locale);
  }
  const wholeFormat = format && { ...format, decimalCount: 0 };
  return formatNumber(tick * step, step >= 1 ? wholeFormat : format, locale);
}
