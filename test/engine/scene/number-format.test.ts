import fc from 'fast-check';

import {
  createNumberFormatter,
  formatCompactNumber,
  formatNumber,
  formatTotal,
  PERCENT_FORMAT,
} from '@/engine/scene/number-format';

const EURO_FORMAT = { prefix: '€', suffix: '', decimalCount: 0, isPercent: false };
const GERMAN_FORMAT = { prefix: '', suffix: ' €', decimalCount: 2, isPercent: false };

test.each([
  [1842, '€1,842', EURO_FORMAT, 'en-GB'],
  [-12, '-€12', EURO_FORMAT, 'en-GB'],
  [-0.2, '€0', EURO_FORMAT, 'en-GB'],
  [1050.4, '1.050,40 €', GERMAN_FORMAT, 'de-DE'],
  [0.25, '25%', PERCENT_FORMAT, 'en-GB'],
  [10 / 3, '3.33', undefined, 'en-GB'],
  [0.00042, '0.00042', undefined, 'en-GB'],
  [0.1 + 0.2 - 0.3, '0', undefined, 'en-GB'],
])('formats %d as %s', (value, expected, format, locale) => {
  expect(formatNumber(value, format, locale)).toBe(expected);
});

test.each(['en-GB', 'es-ES', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
  "a column's formatter agrees with formatNumber in %s",
  (locale) => {
    const values = fc.oneof(
      fc.double(),
      fc.tuple(fc.integer(), fc.nat(9)).map(([digits, exponent]) => digits / 10 ** exponent),
    );
    const property = fc.property(
      values,
      fc.nat(8),
      fc.boolean(),
      (value, decimalCount, isPercent) => {
        const format = { prefix: '€', suffix: ' net', decimalCount, isPercent };

        expect(createNumberFormatter(format, locale)(value)).toBe(
          formatNumber(value, format, locale),
        );
      },
    );

    fc.assert(property, {
      seed: 20270109,
      numRuns: 500,
      examples: [
        [1.005, 2, false],
        [-0.001, 2, false],
      ],
    });
  },
);

test.each([
  [950, '€950'],
  [1842, '€1.8k'],
  [-2_500_000, '-€2.5M'],
])('formats %d compactly as %s', (value, expected) => {
  expect(formatCompactNumber(value, EURO_FORMAT, 'en-GB')).toBe(expected);
});

test.each([
  ['count', 3, '3'],
  ['average', 2.5, '€2.50'],
  ['sum', null, '–'],
] as const)('formats the %s %s of a currency column as %s', (name, value, expected) => {
  const column = { name: 'Cost', type: 'number', numberFormat: EURO_FORMAT } as const;

  expect(
    formatTotal(value, column, { function: name, dateBucket: null, invertSign: false }, 'en-GB'),
  ).toBe(expected);
});

test.each([
  [97.5, '97,50 €'],
  [30, '30 €'],
  [197.5, '198 €'],
])('formats the amount %d compactly with two decimals or none', (value, expected) => {
  expect(formatCompactNumber(value, GERMAN_FORMAT, 'de-DE')).toBe(expected);
});
