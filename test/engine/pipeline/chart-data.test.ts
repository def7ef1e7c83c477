import type { View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { createFormat, createMapping, createSort } from '@/test/factories/configuration';
import { createAggregation, repeatValue, runChart, runView } from '@/test/factories/pipeline';
import { createSheetTable, createTable, ERROR_CELL, getColumnValues } from '@/test/factories/table';

const SUMMED_DOUGHNUT: Partial<View> = { chartType: 'doughnut', aggregation: createAggregation() };

function describePoints(table: Table, view: Partial<View> = {}) {
  return runChart(table, view).chart?.points.map(
    (point) => `${point.day ?? point.label} ${point.value}`,
  );
}

test('skips rows that are not numbers', () => {
  const table = createTable({ X: ['a', 'b', 'c', 'd'], Y: [-5, 'n/a', null, ERROR_CELL] });

  expect(describePoints(table)).toEqual(['a -5']);
});

test('does not count a row without a number as a point', () => {
  expect(runChart(createTable({ X: ['a', 'b'], Y: [5, null] })).chart?.pointCount).toBe(1);
});

test('keeps values of zero or more in a pie', () => {
  const table = createTable({ X: ['a', 'b', 'c'], Y: [-5, 0, 5] });

  expect(describePoints(table, { chartType: 'pie' })).toEqual(['b 0', 'c 5']);
});

test('has no points when the y column is missing', () => {
  expect(describePoints(createTable({ X: ['a'] }))).toEqual([]);
});

test.each(['__proto__', 'constructor'])('sums the rows labelled %s', (label) => {
  const table = createTable({ X: [label, label], Y: [2, 3] });

  expect(describePoints(table, SUMMED_DOUGHNUT)).toEqual([`${label} 5`]);
});

test('sums every row beyond the cap into descending slices', () => {
  const table = createSheetTable([
    ['X', 'Y'],
    ...repeatValue(['Food', 5], 200),
    ...repeatValue(['Travel', 10], 59),
    ['Rent', 900],
  ]);

  expect(describePoints(table, SUMMED_DOUGHNUT)).toEqual(['Food 1000', 'Rent 900', 'Travel 590']);
});

test("leaves out the user's Total row and reports it", () => {
  const table = createSheetTable([
    ['X', 'Y'],
    ['Food', 20],
    ['Travel', 30],
    ['Total', 50],
  ]);

  expect(runChart(table, SUMMED_DOUGHNUT)).toMatchObject({
    chart: { points: [{ label: 'Travel' }, { label: 'Food' }], total: { value: 50 } },
    excludedTotalRowCount: 1,
  });
});

test('totals the spending of an inverted bank export without its income', () => {
  const table = createTable({ X: ['Food', 'Food', 'Salary'], Y: [-30, 5, 2000] });
  const aggregation = createAggregation({ invertSign: true });

  expect(runChart(table, { chartType: 'pie', aggregation }).chart?.total.value).toBe(25);
});

test('counts the skipped cells of a category without any number', () => {
  const table = createTable({ X: ['a', 'b'], Y: [5, ERROR_CELL] });

  expect(runChart(table, SUMMED_DOUGHNUT).chart?.total).toEqual({ value: 5, skippedCellCount: 1 });
});

test('counts the skipped cells of a negative category that a pie leaves out', () => {
  const table = createTable({ X: ['a', 'b', 'b'], Y: [5, -20, ERROR_CELL] });

  expect(runChart(table, SUMMED_DOUGHNUT).chart?.total).toEqual({ value: 5, skippedCellCount: 1 });
});

test.each([
  ['average', 4],
  ['min', 1],
  ['max', 9],
] as const)('takes the total %s over rows, not over points', (name, expected) => {
  const table = createTable({ X: ['a', 'a', 'b'], Y: [1, 2, 9] });

  const { chart } = runChart(table, { aggregation: createAggregation({ function: name }) });

  expect(chart?.total.value).toBe(expected);
});

test('takes the total minimum without a category that has no number', () => {
  const table = createTable({ X: ['a', 'b'], Y: [5, null] });

  const { chart } = runChart(table, { aggregation: createAggregation({ function: 'min' }) });

  expect(chart?.total.value).toBe(5);
});

test('does not report a Total row as a possible total too', () => {
  const table = createSheetTable([
    ['X', 'Y'],
    ['Food', 20],
    ['Travel', 30],
    ['Total', 50],
  ]);

  expect(runChart(table)).toMatchObject({ excludedTotalRowCount: 1, possibleTotalRowCount: 0 });
});

test('counts rows without a y mapping', () => {
  const view = {
    mappings: [createMapping('x', 'X')],
    aggregation: createAggregation({ function: 'count' }),
  };

  expect(describePoints(createTable({ X: ['a', 'b', 'A'] }), view)).toEqual(['a 2', 'b 1']);
});

test.each([
  ['asc', ['c 1', 'a 5', 'b 7']],
  ['desc', ['b 7', 'a 5', 'c 1']],
] as const)('sorts aggregated bars by their value for a sort on y, %s', (dir, expected) => {
  const table = createTable({ X: ['a', 'b', 'b', 'c'], Y: [5, 3, 4, 1] });
  const view = { aggregation: createAggregation(), sorts: [createSort('Y', dir)] };

  expect(describePoints(table, view)).toEqual(expected);
});

test('puts the bar of blank labels last without a sort', () => {
  const table = createTable({ X: [null, 'a'], Y: [1, 2] });

  expect(describePoints(table, { aggregation: createAggregation() })).toEqual(['a 2', ' 1']);
});

test('does not count a point whose sum overflows', () => {
  const table = createTable({ X: ['a', 'a', 'b'], Y: [1e308, 1e308, 1] });

  expect(runChart(table, { aggregation: createAggregation() }).chart?.pointCount).toBe(1);
});

test('has no point for a value that rounds to infinity', () => {
  expect(describePoints(createTable({ X: ['a'], Y: [Number.MAX_VALUE] }))).toEqual([]);
});

test('orders bars of equal value by the next sort', () => {
  const table = createTable({ X: ['b', 'a', 'a'], Y: [5, 2, 3] });
  const sorts = [createSort('Y', 'desc'), createSort('X')];

  expect(describePoints(table, { aggregation: createAggregation(), sorts })).toEqual([
    'a 5',
    'b 5',
  ]);
});

test('sorts aggregated bars by their label for a sort on x', () => {
  const table = createTable({ X: ['b', null, 'a', 'b'], Y: [1, 2, 4, 8] });
  const view = { aggregation: createAggregation(), sorts: [createSort('X')] };

  expect(describePoints(table, view)).toEqual(['a 4', 'b 9', ' 2']);
});

test('reads every row of a bar for a sort on another column', () => {
  const table = createTable({ X: ['a', 'b', 'b'], Y: [1, 2, 4], Rank: [2, 3, 1] });
  const view = { aggregation: createAggregation(), sorts: [createSort('Rank')] };

  expect(describePoints(table, view)).toEqual(['b 6', 'a 1']);
});

test('sorts aggregated bars by instant for timestamps with different offsets', () => {
  const Time = ['2027-01-09T05:00:00Z', '2027-01-09T10:00:00+09:00'];
  const view = { aggregation: createAggregation(), sorts: [createSort('Time')] };

  const points = describePoints(createTable({ X: ['a', 'b'], Y: [1, 2], Time }), view);

  expect(points).toEqual(['b 2', 'a 1']);
});

test('colours a bar only when a rule on another column matches all of its rows', () => {
  const table = createTable({ X: ['a', 'b', 'b'], Y: [1, 2, 4], Paid: [true, true, false] });
  const formats = [createFormat('Paid', 'checked', null, '#FF0000')];

  const { chart } = runChart(table, { aggregation: createAggregation(), formats });

  expect(chart?.points.map((point) => point.textColor)).toEqual(['#FF0000', undefined]);
});

test('returns no rows for a widget', () => {
  expect(runChart(createTable({ X: ['a'], Y: [1] })).rows).toEqual([]);
});

test("sorts a chart's rows for a caller that sets a row limit", () => {
  const view: Partial<View> = { layout: 'chart', sorts: [createSort('Y')] };

  const { rows } = runView(createTable({ Y: [2, 1] }), view, { rowLimit: Infinity });

  expect(getColumnValues(rows, 'Y')).toEqual([1, 2]);
});

test('tests a format rule on y against the aggregated value', () => {
  const table = createTable({ X: ['a', 'b', 'b'], Y: [5, 3, 4] });
  const formats = [createFormat('Y', 'gt', '6', '#FF0000')];

  const { chart } = runChart(table, { aggregation: createAggregation(), formats });

  expect(chart?.points.map((point) => point.textColor)).toEqual([undefined, '#FF0000']);
});

describe('dates on x', () => {
  const table = createTable({ X: ['2027-02-01', '2027-01-10', '2027-01-09'], Y: [1, 2, 4] });

  test('orders points chronologically', () => {
    expect(describePoints(table)).toEqual(['2027-01-09 4', '2027-01-10 2', '2027-02-01 1']);
  });

  test("follows the view's sort", () => {
    expect(describePoints(table, { sorts: [createSort('Y')] })?.[0]).toBe('2027-02-01 1');
  });

  test.each([
    ['week', ['2027-01-04 6', '2027-02-01 1']],
    ['month', ['2027-01-01 6', '2027-02-01 1']],
  ] as const)('sums by %s', (dateBucket, expected) => {
    expect(describePoints(table, { aggregation: createAggregation({ dateBucket }) })).toEqual(
      expected,
    );
  });

  test('sums a day, its wall-clock times and its timestamps into one point', () => {
    const timestamp = new Date('2027-01-09T23:30:00').toISOString();
    const X = ['2027-01-09T08:30:00', '2027-01-09', timestamp, '2027-01-08T08:30:00'];

    const points = describePoints(createTable({ X, Y: [1, 2, 4, 8] }), {
      aggregation: createAggregation(),
    });

    expect(points).toEqual(['2027-01-08 8', '2027-01-09 7']);
  });

  test('orders monthly sums by a descending sort on x', () => {
    const aggregation = createAggregation({ dateBucket: 'month' });

    const points = describePoints(table, { aggregation, sorts: [createSort('X', 'desc')] });

    expect(points).toEqual(['2027-02-01 1', '2027-01-01 6']);
  });

  test('gives a number among the dates no day', () => {
    const mixedTable = createTable({ X: [7, '2027-01-09', '2027-01-09'], Y: [1, 2, 4] });

    const { chart } = runChart(mixedTable, { aggregation: createAggregation() });

    expect(chart?.points.map((point) => point.day)).toEqual(['2027-01-09', null]);
  });

  test('gives no day to a date that its provider did not validate', () => {
    const invalidTable = createTable({ X: [{ value: '2027-13-45', kind: 'date' }], Y: [1] });

    expect(runChart(invalidTable).chart?.points[0].day).toBeNull();
  });

  test('gives no day to a week that starts before the year 0000', () => {
    const aggregation = createAggregation({ dateBucket: 'week' });

    const { chart } = runChart(createTable({ X: ['01/01/0000'], Y: [1] }), { aggregation });

    expect(chart?.points[0].day).toBeNull();
  });

  test('gives no day to a timestamp whose local year is 10000', () => {
    const { chart } = runChart(createTable({ X: ['9999-12-31T23:59:59-12:00'], Y: [1] }));

    expect(chart?.points[0].day).toBeNull();
  });

  test('keeps days of equal value in row order for a sort on y', () => {
    const tiedTable = createTable({ X: ['2027-01-10', '2027-01-09'], Y: [1, 1] });
    const view = { aggregation: createAggregation(), sorts: [createSort('Y')] };

    expect(describePoints(tiedTable, view)).toEqual(['2027-01-10 1', '2027-01-09 1']);
  });
});
