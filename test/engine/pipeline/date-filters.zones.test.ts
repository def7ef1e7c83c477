import type { Operator } from '@/engine/configuration';
import { createFilter } from '@/test/factories/configuration';
import { PIPELINE_CONTEXT, runView } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const DAYS = [
  '2026-11-30',
  '2026-12-01',
  '2026-12-31',
  '2027-01-01',
  '2027-01-03',
  '2027-01-04',
  '2027-01-08',
  '2027-01-09',
  '2027-01-10',
  '2027-01-11',
  '2027-01-17',
  '2027-01-18',
  '2027-01-31',
  '2027-02-01',
];

function filterDates(
  dates: (string | null)[],
  op: Operator,
  value: string | null = null,
  now = PIPELINE_CONTEXT.now,
) {
  const filters = [createFilter('Due', op, value)];
  return getColumnValues(runView(createTable({ Due: dates }), { filters }, { now }).rows, 'Due');
}

function convertToUtc(localTime: string) {
  return new Date(localTime).toISOString().replace('.000', '');
}

test.each<[Operator, string | null, string, string]>([
  ['today', null, '2027-01-09', '2027-01-09'],
  ['thisWeek', null, '2027-01-04', '2027-01-10'],
  ['nextWeek', null, '2027-01-11', '2027-01-17'],
  ['thisMonth', null, '2027-01-01', '2027-01-31'],
  ['lastMonth', null, '2026-12-01', '2026-12-31'],
  ['beforeToday', null, '2026-11-30', '2027-01-08'],
  ['onOrBeforeToday', null, '2026-11-30', '2027-01-09'],
  ['withinNextDays', '8', '2027-01-09', '2027-01-17'],
  ['withinNextDays', '99999999999', '2027-01-09', '2027-02-01'],
  ['eq', 'Jan 9, 2027', '2027-01-09', '2027-01-09'],
  ['gt', '2027-01-09', '2027-01-10', '2027-02-01'],
  ['lt', '2027-01-09', '2026-11-30', '2027-01-08'],
  ['lt', '9999-12-31', '2026-11-30', '2027-02-01'],
])('%s %j keeps the days from %s to %s', (op, value, first, last) => {
  expect(filterDates(DAYS, op, value)).toEqual(DAYS.filter((day) => day >= first && day <= last));
});

test.each(['2027-01-09T00:00:00', '2027-01-09T23:59:59'])(
  'matches a calendar day as today at %s',
  (localTime) => {
    expect(filterDates(DAYS, 'today', null, new Date(localTime))).toEqual(['2027-01-09']);
  },
);

test('reads a wall-clock time without a zone conversion', () => {
  const dates = ['2027-01-09T00:10:00', '2027-01-09T23:50:00'];

  expect(filterDates(dates, 'eq', '2027-01-09')).toEqual(dates);
});

test('matches 23:30 UTC of yesterday as today only east of Greenwich', () => {
  const isEastOfGreenwich = PIPELINE_CONTEXT.now.getTimezoneOffset() < 0;

  expect(filterDates(['2027-01-08T23:30:00Z'], 'today')).toHaveLength(isEastOfGreenwich ? 1 : 0);
});

// The clocks change on these Sundays in Los Angeles, Europe and Auckland.
describe.each([
  ['2027-03-14', '2027-03-15'],
  ['2027-03-28', '2027-03-29'],
  ['2027-04-04', '2027-04-05'],
  ['2027-09-26', '2027-09-27'],
  ['2027-10-31', '2027-11-01'],
  ['2027-11-07', '2027-11-08'],
])('on %s', (sunday, monday) => {
  const now = new Date(`${sunday}T00:30:00`);
  const lastSecond = convertToUtc(`${sunday}T23:59:59`);
  const nextMidnight = convertToUtc(`${monday}T00:00:00`);

  test.each(['today', 'thisWeek'] as const)('%s ends at local midnight', (op) => {
    expect(filterDates([lastSecond, nextMidnight], op, null, now)).toEqual([lastSecond]);
  });

  test('nextWeek starts at local midnight', () => {
    expect(filterDates([lastSecond, nextMidnight], 'nextWeek', null, now)).toEqual([nextMidnight]);
  });
});

test('never matches a cell that is not a date', () => {
  const dates = ['2026-01-01', '2026-01-02', '2026-01-03'];

  expect(filterDates([...dates, '2026-02-30', '1 week', 'soon', null], 'beforeToday')).toEqual(
    dates,
  );
});

test.each([null, 'few', '-1'])('matches nothing within the next %j days', (value) => {
  expect(filterDates(DAYS, 'withinNextDays', value)).toEqual([]);
});
