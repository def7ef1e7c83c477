import { getLineXPositions } from '@/engine/scene/line-axis';

test.each([
  ['increasing dates by time', ['2027-01-01', '2027-01-10', '2027-01-11'], [0, 90, 100]],
  ['unordered dates evenly', ['2027-01-10', '2027-01-01', '2027-01-11'], [0, 50, 100]],
  ['labels evenly', [null, null, null], [0, 50, 100]],
  ['a single point at the centre', ['2027-01-01'], [50]],
])('positions %s', (_, days, expected) => {
  const points = days.map((day) => ({ day }));

  expect(getLineXPositions(points, [0, 100])).toEqual(expected);
});
