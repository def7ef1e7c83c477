import { createFilter, createSort } from '@/test/factories/configuration';
import { runView } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const YEARLY = { recurrence: { kind: 'yearly', dateColumn: 'Day', intervalColumn: null } } as const;

function getDays(texts: string[], ...options: [Parameters<typeof runView>[1]?, { now: Date }?]) {
  return getColumnValues(runView(createTable({ Day: texts }), ...options).rows, 'Day');
}

test.each([
  '4 Jan',
  'Jan 4',
  'January 4th',
  '4-Jan',
  '4 de enero',
  '4. Januar',
  'Mon 4 Jan',
  '4.1.',
])('reads a column of dates like %s in the current year', (text) => {
  expect(getDays([text])).toEqual(['2027-01-04']);
});

test.each([
  ['scores', ['4/5', '3/5']],
  ['months', ['Jan-27', 'Feb-27']],
  ['months with a space', ['Nov 26', 'Dec 26', 'Jan 27', 'Feb 27']],
  ['names', ['Room 4', 'May 5', 'Gate 12']],
])('keeps a column of %s as text', (_, texts) => {
  expect(getDays(texts)).toEqual(texts);
});

test('repeats birthdays without a year', () => {
  const days = getDays(['4 Jan', '29 Feb', '9 Jan'], { ...YEARLY, sorts: [createSort('Day')] });

  expect(days).toEqual(['2027-01-09', '2027-02-28', '2028-01-04']);
});

test('keeps 29 February for a birthday in the next leap year', () => {
  expect(getDays(['29 Feb'], YEARLY, { now: new Date(2027, 5, 1) })).toEqual(['2028-02-29']);
});

test('repeats a birthday without a year among full dates', () => {
  expect(getDays(['1990-03-01', '1985-04-02', '11 Jan'], YEARLY)[2]).toBe('2027-01-11');
});

test('keeps the year of a full date among dates without one', () => {
  expect(getDays(['4 Jan', '5 Feb', '1990-03-01'])[2]).toBe('1990-03-01');
});

test.each([
  ['thisMonth', '2027-01-04'],
  ['lastMonth', '2026-12-20'],
] as const)('in January, %s matches %s', (op, expected) => {
  const filters = [createFilter('Day', op)];

  expect(getDays(['4 Jan', '5 Feb', '20 Dec'], { filters })).toEqual([expected]);
});

test('in December, withinNextDays reaches into January', () => {
  const filters = [createFilter('Day', 'withinNextDays', '7')];

  expect(getDays(['4 Jan'], { filters }, { now: new Date(2027, 11, 30) })).toEqual(['2028-01-04']);
});
