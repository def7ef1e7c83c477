import type { Recurrence } from '@/engine/configuration';
import { getDisplayText } from '@/engine/table/cell-values';
import { createFilter, createSort } from '@/test/factories/configuration';
import { runView } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const YEARLY: Recurrence = { kind: 'yearly', dateColumn: 'Date', intervalColumn: null };
const INTERVAL: Recurrence = { kind: 'interval', dateColumn: 'Date', intervalColumn: 'Every' };

test('sorts birthdays by their next occurrence', () => {
  const table = createTable({ Date: ['1961-12-30', '1985-01-11', '1990-01-09', '1996-02-29'] });

  const { rows } = runView(table, { recurrence: YEARLY, sorts: [createSort('Date')] });

  expect(getColumnValues(rows, 'Date')).toEqual([
    '2027-01-09',
    '2027-01-11',
    '2027-02-28',
    '2027-12-30',
  ]);
});

test.each([
  ['1990-01-08', '2028-01-08'],
  ['1996-02-29', '2028-02-29'],
  ['2030-05-01', '2030-05-01'],
  [null, null],
])('repeats %j next on %j, seen from March 2027', (date, expected) => {
  const table = createTable({ Date: [date] });

  const { rows } = runView(table, { recurrence: YEARLY }, { now: new Date(2027, 2, 1) });

  expect(getColumnValues(rows, 'Date')).toEqual([expected]);
});

test.each([
  ['2027-01-05', 3, '2027-01-08'],
  ['2027-03-10', 30, '2027-04-09'],
  [null, 3, '2027-01-09'],
  ['2027-01-05', null, '2027-01-05'],
  ['2027-01-05', -3, '2027-01-05'],
])('makes a task last done %j, every %j days, due %s', (date, interval, expected) => {
  const { rows } = runView(createTable({ Date: [date], Every: [interval] }), {
    recurrence: INTERVAL,
  });

  expect(getColumnValues(rows, 'Date')).toEqual([expected]);
});

test('filters on the next occurrence', () => {
  const table = createTable({ Date: [null], Every: [3] });

  const { rows } = runView(table, {
    recurrence: INTERVAL,
    filters: [createFilter('Date', 'today')],
  });

  expect(rows).toHaveLength(1);
});

test('drops the display text of the original date', () => {
  const { rows } = runView(createTable({ Date: ['11 Jan 1985'] }), { recurrence: YEARLY });

  expect(getDisplayText(rows[0], 'Date')).toBe('2027-01-11');
});

test('leaves the table unchanged', () => {
  const table = createTable({ Date: ['11 Jan 1985'] });

  runView(table, { recurrence: YEARLY });

  expect(table).toEqual(createTable({ Date: ['11 Jan 1985'] }));
});
