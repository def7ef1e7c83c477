import type { Aggregation } from '@/engine/configuration';
import { createMapping } from '@/test/factories/configuration';
import { createAggregation, repeatValue, runView } from '@/test/factories/pipeline';
import { type CellInput, createTable, ERROR_CELL } from '@/test/factories/table';

function getCardTotal(cells: CellInput[], aggregation: Partial<Aggregation> = {}) {
  return runView(createTable({ A: cells }), {
    layout: 'card',
    mappings: [createMapping('cell1', 'A')],
    aggregation: createAggregation(aggregation),
  }).totals?.cell1;
}

function getGaugeValues(
  values: CellInput[],
  maxima: CellInput[],
  aggregation: Partial<Aggregation> = {},
) {
  const { totals } = runView(createTable({ Value: values, Max: maxima }), {
    layout: 'gauge',
    mappings: [createMapping('value', 'Value'), createMapping('max', 'Max')],
    aggregation: createAggregation(aggregation),
  });
  return [totals?.value?.value, totals?.max?.value];
}

test.each([
  ['sum', false, 9],
  ['count', false, 3],
  ['average', false, 3],
  ['min', false, 1],
  ['max', false, 6],
  ['sum', true, -9],
  ['count', true, 3],
  ['min', true, -6],
  ['max', true, -1],
] as const)('computes %s with invertSign %s as %d', (name, invertSign, value) => {
  expect(getCardTotal([2, null, 6, 1], { function: name, invertSign })).toEqual({
    value,
    skippedCellCount: 0,
  });
});

test('marks a sum that skipped an error cell as incomplete', () => {
  expect(getCardTotal([1200, ERROR_CELL, 200])).toEqual({ value: 1400, skippedCellCount: 1 });
});

test('covers the rows beyond the cap', () => {
  expect(getCardTotal(repeatValue(2, 500))?.value).toBe(1000);
});

test('rounds off floating-point error', () => {
  expect(getCardTotal([0.1, 0.2])?.value).toBe(0.3);
});

test('rounds a large amount in whole cents to 15 digits', () => {
  expect(getCardTotal([1e13, 0.25])?.value).toBe(10_000_000_000_000.3);
});

test('inverts a sum of zero without a minus sign', () => {
  expect(getCardTotal([5, -5], { invertSign: true })?.value).toBe(0);
});

test('has no value without numbers', () => {
  expect(getCardTotal([null], { function: 'average' })?.value).toBeNull();
});

test('gives a Card cell of plain text no total', () => {
  expect(getCardTotal(['Lamp'])).toBeUndefined();
});

test("aggregates a Gauge's max column too", () => {
  expect(getGaugeValues([10, 20], [50, 50])).toEqual([30, 100]);
});

test("does not invert a Gauge's max column", () => {
  expect(getGaugeValues([-10, -20], [50, 50], { invertSign: true })).toEqual([30, 100]);
});

test('counts only the checked cells of a checkbox column', () => {
  expect(getGaugeValues([true, false], ['Mop', 'Dust'], { function: 'count' })).toEqual([1, 2]);
});
