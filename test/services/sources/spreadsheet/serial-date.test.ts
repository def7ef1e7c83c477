import { convertSerialToIso } from '@/services/sources/spreadsheet/serial-date';

test.each([
  [46_396, '2027-01-09'],
  [46_396.5, '2027-01-09T12:00:00'],
  [46_396 + 86_399 / 86_400, '2027-01-09T23:59:59'],
  [-0.25, '1899-12-29T18:00:00'],
])('converts the serial %d to %s', (serial, expectedDate) => {
  expect(convertSerialToIso(serial)).toBe(expectedDate);
});

test('rounds the last half second of a day to the next day', () => {
  expect(convertSerialToIso(46_396.999_999)).toBe('2027-01-10');
});

test.each([-693_594, 2_958_465.999_999, 2_958_466])(
  'returns null for the serial %d, outside the years 1 to 9999',
  (serial) => {
    expect(convertSerialToIso(serial)).toBeNull();
  },
);
