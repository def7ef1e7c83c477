import type { Column } from '@/engine/table/table';
import { formatOperand, parseOperand } from '@/engine/views/operands';

const TEXT: Column = { name: 'Status', type: 'text' };
const DATE: Column = { name: 'Due', type: 'date' };
const NUMBER: Column = { name: 'Amount', type: 'number' };
const PERCENT: Column = {
  ...NUMBER,
  numberFormat: { prefix: '', suffix: '%', decimalCount: 0, isPercent: true },
};

test.each([
  [' Late ', 'eq', TEXT, 'en-GB', 'Late'],
  ['1.050,5', 'gt', NUMBER, 'de-DE', '1050.5'],
  ['1,050', 'gt', NUMBER, 'en-GB', '1050'],
  ['1,050', 'gt', NUMBER, 'de-DE', '1.05'],
  ['1,050', 'gt', NUMBER, 'fr-US-x-en-US', '1050'],
  ['0', 'lt', NUMBER, 'en-GB', '0'],
  ['n/a', 'eq', NUMBER, 'en-GB', 'n/a'],
  ['50', 'gt', PERCENT, 'en-GB', '0.5'],
  ['50%', 'gt', PERCENT, 'en-GB', '0.5'],
  ['2027-2-3', 'gt', DATE, 'en-US', '2027-02-03'],
  ['07', 'withinNextDays', DATE, 'en-GB', '7'],
] as const)(
  'stores the input "%s" of %s in its canonical form',
  (text, op, column, locale, expected) => {
    expect(parseOperand(text, op, column, locale)).toBe(expected);
  },
);

test.each([
  ['blank text', '  ', 'eq', TEXT],
  ['text beyond the length limit', 'a'.repeat(256), 'contains', TEXT],
  ['a word as a bound', 'many', 'gt', NUMBER],
  ['a date with two readings', '03/02/2027', 'eq', DATE],
  ['a day that does not exist', '2027-02-30', 'eq', DATE],
  ['a negative day count', '-1', 'withinNextDays', DATE],
] as const)('rejects %s', (_name, text, op, column) => {
  expect(parseOperand(text, op, column, 'en-GB')).toBeNull();
});

test.each([
  ['7.125', 'de-DE', NUMBER],
  ['-1234.5', 'fr-FR', NUMBER],
  ['0.125', 'fr-FR', PERCENT],
  ['7.125', 'fr-US-x-en-US', NUMBER],
  ['0.07', 'en-TR-x-tr-TR', PERCENT],
])('reads %s back unchanged after formatting it for %s', (value, locale, column) => {
  const text = formatOperand(value, 'gt', column, locale);

  expect(parseOperand(text, 'gt', column, locale)).toBe(value);
});
