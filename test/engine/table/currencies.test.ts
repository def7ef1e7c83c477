import { hasMixedCurrencies } from '@/engine/table/currencies';
import { repeatValue } from '@/test/factories/pipeline';

test.each([
  [['£5.00', undefined, '-£1,200.50'], false],
  [['1.200,50 €', '(5,00 €)'], false],
  [['$5', '5 USD'], false],
  [['5', '12.50'], false],
  [['£5', '€5'], true],
  [['5,00 €', '5,00 $'], true],
  [['$5', 'CA$5'], true],
])('hasMixedCurrencies(%j) is %s', (displayTexts, expected) => {
  expect(hasMixedCurrencies(displayTexts)).toBe(expected);
});

test('finds a second currency in the last of 10,000 amounts', () => {
  expect(hasMixedCurrencies([...repeatValue('£1,200.50', 9_999), '€5'])).toBe(true);
});
