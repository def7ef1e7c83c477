import {
  addDays,
  countDaysBetween,
  formatDayNumber,
  getLocalDay,
  getLocalDayNumber,
  getLocalMidnight,
  getMonthStart,
  getWeekStart,
} from '@/engine/table/calendar-days';

test.each([0, 23])('gives the local day at hour %d', (hour) => {
  expect(getLocalDay(new Date(2027, 0, 9, hour, 30))).toBe('2027-01-09');
});

test.each(['2027-01-09T00:00:00', '2027-07-09T23:59:59', '1965-01-09T12:00:00'])(
  'numbers the local day of %s',
  (localTime) => {
    expect(formatDayNumber(getLocalDayNumber(new Date(localTime)))).toBe(localTime.slice(0, 10));
  },
);

test('starts a day at local midnight', () => {
  expect(getLocalMidnight('2027-01-09')).toEqual(new Date(2027, 0, 9));
});

test('adds days across daylight-saving changes', () => {
  expect(addDays('2027-03-01', 45)).toBe('2027-04-15');
});

test('counts whole days across daylight-saving changes', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-15')).toBe(45);
});

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-01', '2026-12-28'],
  ['1969-07-20', '1969-07-14'],
])('starts the week of %s on Monday %s', (day, expected) => {
  expect(getWeekStart(day)).toBe(expected);
});

test.each([
  [-1, '2026-12-01'],
  [0, '2027-01-01'],
  [1, '2027-02-01'],
])('moves 31 January by %d months to %s', (monthOffset, expected) => {
  expect(getMonthStart('2027-01-31', monthOffset)).toBe(expected);
});
