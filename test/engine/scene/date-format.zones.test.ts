import { formatCell } from '@/engine/scene/cell-format';
import { formatFetchTime } from '@/engine/scene/date-format';
import { SCENE_ENVIRONMENT } from '@/test/factories/scene';

const DUE_COLUMN = { name: 'Due', type: 'date' } as const;

test.each([
  ['2027-01-06', '3 days ago'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-09', 'Today'],
  ['2027-01-20T16:30:00', '20 Jan, 16:30'],
  ['2027-01-01T16:30:00', '1 Jan'],
  ['2027-01-09T16:30:00', 'Today, 16:30'],
  [new Date(2027, 0, 10, 0, 30).toISOString(), 'Tomorrow, 00:30'],
  ['2027-01-12', 'In 3 days'],
  ['2027-01-16', '16 Jan'],
  ['2026-12-24', '24 Dec 2026'],
  ['soon', 'soon'],
])('formats the date cell %s as "%s"', (value, expected) => {
  expect(formatCell({ id: 'row', cells: { Due: value } }, DUE_COLUMN, SCENE_ENVIRONMENT)).toBe(
    expected,
  );
});

test.each([
  ['2027-01-29', 'In 20 days'],
  ['2027-02-28', '28 Feb'],
  ['2028-01-02', '2 Jan'],
])('formats the yearly date %s as "%s"', (value, expected) => {
  const recurrence = { kind: 'yearly', dateColumn: 'due', intervalColumn: null } as const;

  expect(
    formatCell({ id: 'row', cells: { Due: value } }, DUE_COLUMN, SCENE_ENVIRONMENT, recurrence),
  ).toBe(expected);
});

test.each([
  ['08:05', new Date(2027, 0, 9, 8, 5)],
  ['yesterday 22:00', new Date(2027, 0, 8, 22)],
  ['Thu 18:05', new Date(2027, 0, 7, 18, 5)],
  ['1 Jul 2026 12:00', new Date(2026, 6, 1, 12)],
])('formats a fetch time as "%s"', (expected, fetchedAt) => {
  expect(formatFetchTime(fetchedAt, SCENE_ENVIRONMENT)).toBe(expected);
});

test.each([
  ['February 2027', 'February 2027'],
  ['Feb-27', 'Feb-27'],
  ['02/2027', '02/2027'],
  ['Feb 01', '1 Feb'],
  ['01/02/2027', '1 Feb'],
])('formats the first of a month that the source shows as %s as %s', (text, expected) => {
  const row = { id: 'row-1', cells: { Due: '2027-02-01' }, displayText: { Due: text } };

  expect(formatCell(row, DUE_COLUMN, SCENE_ENVIRONMENT)).toBe(expected);
});
