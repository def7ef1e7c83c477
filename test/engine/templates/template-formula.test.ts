import { evaluateFormula } from '@/engine/templates/template-formula';

const SHARES = { column: 'Shares' };
const PRICE = { column: 'Price' };
const COST = { column: 'Cost' };
const CELLS = { Shares: 3, Price: 7, Cost: 5 };

test('multiplies before it subtracts', () => {
  expect(evaluateFormula([COST, '-', SHARES, '*', PRICE], CELLS)).toBe(-16);
});

test('evaluates parentheses first', () => {
  expect(evaluateFormula([SHARES, '*', '(', PRICE, '-', COST, ')'], CELLS)).toBe(6);
});

test.each([null, 'n/a'])('gives null when an operand is %p', (price) => {
  expect(evaluateFormula([SHARES, '*', PRICE], { ...CELLS, Price: price })).toBeNull();
});
