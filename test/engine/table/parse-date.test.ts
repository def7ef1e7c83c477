import fc from 'fast-check';

import { getCalendarDay } from '@/engine/table/cell-values';
import { parseDateText } from '@/engine/table/parse-date';

const SEED = 20270109;

test.each([
  '2027-01-09',
  '2027/1/9',
  '2027年1月9日',
  '09/01/2027',
  '9-1-27',
  '09.01.27',
  '09-Jan-27',
  '9th of January 2027',
  'Sat, Jan 9, 2027',
  'sábado, 9 de enero de 2027',
  '9 janv. 2027',
  '9 gennaio 2027',
  '9. Jänner 2027',
])('reads %s as 9 January 2027', (text) => {
  expect(parseDateText(text, 'en-GB')).toBe('2027-01-09');
});

test.each([
  ['1er août 2027', '2027-08-01'],
  ['Mar 2, 2027', '2027-03-02'],
  ['mar. 2 févr. 2027', '2027-02-02'],
  ['30/12/61', '1961-12-30'],
  ['2027-01-09 08:30', '2027-01-09T08:30:00'],
  ['9 Jan 2027, 12:05 am', '2027-01-09T00:05:00'],
  ['09/01/2027 3:15:20 PM', '2027-01-09T15:15:20'],
  ['2027-01-08T23:30:00.000Z', '2027-01-08T23:30:00Z'],
  ['Fri, 08 Jan 2027 23:30:00 +0100', '2027-01-08T23:30:00+01:00'],
])('reads %s as %s', (text, expected) => {
  expect(parseDateText(text, 'en-GB')).toBe(expected);
});

test.each([
  '',
  '46396',
  '2027-02-30',
  '29/02/2027',
  '13/13/2027',
  'January 2027',
  '9 January',
  '9 jui 2027',
  '12 Market 2027',
  '2027-01-09 25:00',
])('rejects "%s"', (text) => {
  expect(parseDateText(text, 'en-GB')).toBeNull();
});

test.each([
  ['en-US', '2027-03-02'],
  ['fr-FR', '2027-02-03'],
])('reads the ambiguous 03/02/2027 in %s as %s', (locale, expected) => {
  expect(parseDateText('03/02/2027', locale)).toBe(expected);
});

test("reads a date that is invalid in the locale's order in the other order", () => {
  expect(parseDateText('31.01.2027', 'en-US')).toBe('2027-01-31');
});

test('reads a numeric date with full-width digits', () => {
  expect(parseDateText('２０２７/１/９', 'ja-JP')).toBe('2027-01-09');
});

test('reads back any day that a locale formats', () => {
  const property = fc.property(
    fc.date({ min: new Date('1950-01-01'), max: new Date('2049-12-31'), noInvalidDate: true }),
    fc.constantFrom('en-US', 'en-GB', 'es-ES', 'fr-FR', 'it-IT', 'de-DE'),
    fc.constantFrom('short', 'medium', 'long', 'full'),
    (date, locale, dateStyle) => {
      const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });

      expect(parseDateText(text, locale)).toBe(date.toISOString().slice(0, 10));
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});

test('returns null or a valid ISO date for any date-like text', () => {
  const texts = fc.stringMatching(/^\d{1,4}[-/.][01]?\d[-/.]\d{1,4}( [0-2]\d:[0-6]\d)?$/);
  const property = fc.property(texts, (text) => {
    const date = parseDateText(text, 'en-GB');

    expect(getCalendarDay(date) === null).toBe(date === null);
  });

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});
