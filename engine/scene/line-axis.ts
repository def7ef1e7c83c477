import { scaleLinear } from 'd3-scale';

import type { ChartPoint } from '@/engine/pipeline/pipeline-result';

/** Spreads points over `range`: by their dates when those only increase, and evenly otherwise. */
export function getLineXPositions(
  points: readonly Pick<ChartPoint, 'day'>[],
  range: readonly [number, number],
): number[] {
  const times = points.map((point) => Date.parse(point.day ?? ''));
  const isIncreasing =
    times.length > 1 && times.slice(1).every((time, index) => time > times[index]);
  const values = isIncreasing ? times : points.map((_, index) => index);
  const scaleX = scaleLinear([values[0], values[values.length - 1]], range);
  return values.map((value) => scaleX(value));
}
