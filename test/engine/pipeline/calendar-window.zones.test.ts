import { addDays } from '@/engine/table/calendar-days';
import { createMapping } from '@/test/factories/configuration';
import { createSequence, repeatValue, runView } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const JANUARY = createSequence(31).map((dayCount) => addDays('2026-12-31', dayCount));

function getCalendarDays(days: (string | null)[], now = new Date(2027, 0, 9)) {
  const view = { layout: 'calendar' as const, mappings: [createMapping('date', 'Day')] };
  return getColumnValues(runView(createTable({ Day: days }), view, { now }).rows, 'Day');
}

test('orders dated rows by date and omits the others', () => {
  expect(getCalendarDays(['2027-02-01', null, 'soon', '2026-01-01'])).toEqual([
    '2026-01-01',
    '2027-02-01',
  ]);
});

test('reaches this month and later items past thousands of old rows', () => {
  const days = getCalendarDays([...repeatValue('2025-06-01', 3000), '2027-01-02', '2027-08-01']);

  expect(days).toEqual(['2027-01-02', '2027-08-01']);
});

test('covers the days of this week that fall in last month', () => {
  const days = getCalendarDays(
    [...repeatValue('2026-12-27', 300), '2026-12-28'],
    new Date(2027, 0, 1),
  );

  expect(days).toEqual(['2026-12-28']);
});

describe('in a month of 620 rows', () => {
  const days = getCalendarDays(JANUARY.flatMap((day) => repeatValue(day, 20)));

  test('stays within the cap', () => {
    expect(days).toHaveLength(200);
  });

  test('covers every day', () => {
    expect([...new Set(days)]).toEqual(JANUARY);
  });

  test("keeps all of today's items", () => {
    expect(days.filter((day) => day === '2027-01-09')).toHaveLength(20);
  });
});
