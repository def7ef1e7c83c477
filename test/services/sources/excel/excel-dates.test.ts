import { createDateReader, isDateFormat } from '@/services/sources/excel/excel-dates';

test.each(['m/d/yyyy', '[$-x-sysdate]dddd, mmmm dd, yyyy', '[$-en-US]d/m/yy h:mm AM/PM;@', 'mmm'])(
  '%s is a date format',
  (format) => expect(isDateFormat(format)).toBe(true),
);

test.each([
  'General',
  '0.00" days"',
  '[Red]0.00',
  '[h]:mm',
  'h:mm AM/PM',
  '0\\ \\m',
  '[$MYR] #,##0',
  '@',
])('%s is not a date format', (format) => expect(isDateFormat(format)).toBe(false));

test.each([
  [46396, 'm/d/yyyy', '09/01/2027', '2027-01-09'],
  [46396, 'General', '46396', null],
  [46396.354166667, 'd/m/yy h:mm', '9/1/27 8:30', '2027-01-09T08:30:00'],
  [44934, 'm/d/yyyy', '09/01/2027', '2027-01-09'],
  [1, 'm/d/yyyy', '01/01/1900', '1900-01-01'],
  [447700900123, 'm/d/yyyy', '########', null],
])('reads %d with format %s and text %s as %s', (serial, format, text, expectedDate) => {
  expect(createDateReader()(serial, format, text)).toBe(expectedDate);
});

test('applies a detected 1904 date system to a date that shows no year', () => {
  const readDate = createDateReader();
  readDate(44934, 'm/d/yyyy', '09/01/2027');

  expect(readDate(44935, 'd-mmm', '10-Jan')).toBe('2027-01-10');
});
