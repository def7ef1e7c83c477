import { formatTick, getValueAxis } from '@/engine/scene/value-axis';

test.each([[[0, 87]], [[-703.5, 1668]], [[-9, -2]], [[0.001, 0.004]], [[5, 5]], [[0]]])(
  'the axis for %j covers every value',
  (values) => {
    const { step, minTick, maxTick } = getValueAxis(values);

    expect(minTick * step).toBeLessThanOrEqual(Math.min(...values));
    expect(maxTick * step).toBeGreaterThanOrEqual(Math.max(...values));
    expect(maxTick).toBeGreaterThan(minTick);
  },
);

test.each([
  [[0, 1400], '1.5k'],
  [[24_300, 24_340], '24,340'],
])('the top tick for %j reads %p', (values, expectedText) => {
  const axis = getValueAxis(values);

  expect(formatTick(axis.maxTick, axis, undefined, 'en-GB')).toBe(expectedText);
});
