import type { View } from '@/engine/configuration';
import { addDays } from '@/engine/table/calendar-days';
import type { Table } from '@/engine/table/table';
import { createSort } from '@/test/factories/configuration';
import {
  createAggregation,
  createSequence,
  repeatValue,
  runChart,
} from '@/test/factories/pipeline';
import { createTable } from '@/test/factories/table';

const VALUES = createSequence(300);
const DAYS = VALUES.map((value) => addDays('2026-01-01', value));
const BARS = createTable({ X: VALUES, Y: VALUES });

function getPointValues(table: Table, view: Partial<View> = {}) {
  return runChart(table, view).chart?.points.map((point) => point.value);
}

test('keeps the first 200 bars without a sort', () => {
  expect(getPointValues(BARS)).toEqual(VALUES.slice(0, 200));
});

test('keeps every slice of a pie', () => {
  expect(getPointValues(BARS, { chartType: 'pie' })).toEqual(VALUES);
});

test.each([
  ['asc', VALUES.slice(0, 200)],
  ['desc', VALUES.slice(100).reverse()],
] as const)('keeps the 200 sums that sort first, %s', (dir, expected) => {
  const view = { aggregation: createAggregation(), sorts: [createSort('Y', dir)] };

  expect(getPointValues(BARS, view)).toEqual(expected);
});

test('inverts the sums before it selects the largest', () => {
  const aggregation = createAggregation({ invertSign: true });

  expect(getPointValues(BARS, { aggregation, sorts: [createSort('Y', 'desc')] })?.[0]).toBe(-1);
});

test('breaks a tie at the cap by row order despite floating-point error', () => {
  const table = createTable({
    X: ['exact', 'inexact', ...createSequence(199).map((index) => `Item ${index}`)],
    Y: [1, 1 + 4e-15, ...repeatValue(5, 199)],
  });
  const view = { aggregation: createAggregation(), sorts: [createSort('Y', 'desc')] };

  const { chart } = runChart(table, view);

  expect(chart?.points.slice(199)).toMatchObject([{ label: 'exact' }]);
});

test.each([
  ['in date order', {}],
  ['when sorted by value', { aggregation: createAggregation(), sorts: [createSort('Y')] }],
])('keeps the latest 200 days %s', (_, view) => {
  expect(getPointValues(createTable({ X: DAYS, Y: VALUES }), view)).toEqual(VALUES.slice(100));
});

test('drops the undated rows of a date series that exceeds the cap', () => {
  const table = createTable({ X: [...DAYS.slice(0, 150), ...repeatValue(null, 150)], Y: VALUES });

  expect(getPointValues(table)).toEqual(VALUES.slice(0, 150));
});

test('keeps the later rows of a day that the cap divides', () => {
  const X = [...repeatValue('2027-01-08', 150), ...repeatValue('2027-01-09', 150)];

  const values = getPointValues(createTable({ X, Y: VALUES }), {
    sorts: [createSort('X', 'desc')],
  });

  expect(values).toEqual([...VALUES.slice(150), ...VALUES.slice(100, 150)]);
});
