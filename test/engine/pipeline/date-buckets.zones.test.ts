import fc from 'fast-check';

import { createBucketReader } from '@/engine/pipeline/date-buckets';
import { addDays, formatDayNumber, getLocalDay, getMonthStart } from '@/engine/table/calendar-days';
import { createAggregation, runChart } from '@/test/factories/pipeline';
import { createTable } from '@/test/factories/table';

function getBucketDay(bucket: 'day' | 'week' | 'month', date: string) {
  return formatDayNumber(createBucketReader(bucket)(date));
}

test.each([
  ['day', '2027-01-31'],
  ['week', '2027-01-25'],
  ['month', '2027-01-01'],
] as const)('the %s of a wall-clock time starts on %s', (bucket, expected) => {
  expect(getBucketDay(bucket, '2027-01-31T23:59:59')).toBe(expected);
});

test.each([
  ['day', '2027-01-31T23:59:59', '2027-01-31'],
  ['day', '2027-02-01T00:00:00', '2027-02-01'],
  ['week', '2027-01-31T23:59:59', '2027-01-25'],
  ['week', '2027-02-01T00:00:00', '2027-02-01'],
] as const)('the %s of a UTC timestamp at local %s starts on %s', (bucket, localTime, expected) => {
  expect(getBucketDay(bucket, new Date(localTime).toISOString())).toBe(expected);
});

test('a timestamp with any offset falls in its local month', () => {
  const times = fc.constantFrom('T00:00:00+14:00', 'T12:00:00Z', 'T23:59:59-12:00');
  const property = fc.property(fc.nat(60), times, (dayCount, time) => {
    const timestamp = addDays('2027-01-15', dayCount) + time;

    const monthStart = getBucketDay('month', timestamp);

    expect(monthStart).toBe(getMonthStart(getLocalDay(new Date(timestamp))));
  });

  fc.assert(property, { seed: 20270109, numRuns: 1_000 });
});

test('charts the timestamps on either side of local midnight as two days', () => {
  const X = ['2027-01-08T23:59:00', '2027-01-09T00:01:00'].map((localTime) =>
    new Date(localTime).toISOString(),
  );

  const { chart } = runChart(createTable({ X, Y: [1, 2] }), { aggregation: createAggregation() });

  expect(chart?.points.map((point) => point.day)).toEqual(['2027-01-08', '2027-01-09']);
});
