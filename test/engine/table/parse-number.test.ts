import fc from 'fast-check';

import { parseNumberText } from '@/engine/table/parse-number';

const SEED = 20270109;
const LOCALES = ['en-US', 'en-GB', 'en-IN', 'es-ES', 'fr-FR', 'it-IT', 'de-DE', 'de-CH', 'pt-BR'];

test.each([
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1 234,50 €', 1234.5],
  ['CHF 1’234.50', 1234.5],
  ['12,34,567', 1234567],
  ['-$5', -5],
  ['$-5', -5],
  ['−5', -5],
  ['5-', -5],
  ['($5.00)', -5],
  ['$ (5.00)', -5],
  ['+2.5%', 0.025],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['1.2E+03', 1200],
  ['１２３', 123],
  ['  7  ', 7],
])('reads %s as %d', (text, expected) => {
  expect(parseNumberText(text, 'en-US')).toBe(expected);
});

test.each([
  '',
  '007',
  '+49 30 1234',
  '+34 612 345 678',
  '555-1234',
  '4111111111111111',
  '1,2,3',
  '12E4',
  '0x10',
  '5²',
  '(5',
  '--5',
  '1e+999',
  'Infinity',
  'about 5',
  '2027-01-09',
])('rejects "%s"', (text) => {
  expect(parseNumberText(text, 'en-US')).toBeNull();
});

test.each([
  ['en-US', 7125],
  ['de-DE', 7.125],
  ['fr-US-x-en-US', 7125],
])('reads the ambiguous 7,125 in %s as %d', (locale, expected) => {
  expect(parseNumberText('7,125', locale)).toBe(expected);
});

test('reads a negative zero as zero', () => {
  expect(parseNumberText('-0,00 €', 'de-DE')).toBe(0);
});

test.each(['€', '-$', '-'])('rejects %s, which has no digit', (text) => {
  expect(parseNumberText(text, 'en-US')).toBeNull();
});

test('rejects an amount of more than 40 characters', () => {
  expect(parseNumberText('$0.'.padEnd(41, '5'), 'en-US')).toBeNull();
});

test('reads back any amount that a locale formats', () => {
  const property = fc.property(
    fc.integer(),
    fc.constantFrom(...LOCALES),
    fc.constantFrom('EUR', 'USD', 'CHF'),
    (cents, locale, currency) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency });

      expect(parseNumberText(text, locale)).toBe(cents / 100);
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('returns null or a finite number for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+()%$eE") });
  const property = fc.property(texts, (text) => {
    expect(Number.isFinite(parseNumberText(text, 'en-US') ?? 0)).toBe(true);
  });

  fc.assert(property, { seed: SEED, numRuns: 2000 });
});
