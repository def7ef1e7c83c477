import { splitOptions, toggleOption } from '@/engine/rows/select-options';

const OPTIONS = ['Home', 'Food, drink', 'Food', 'Work'];

test.each([
  ['', []],
  ['Home, Work', ['Home', 'Work']],
  ['Home, Food, drink, Work', ['Home', 'Food, drink', 'Work']],
  ['Food, drink, Food', ['Food, drink', 'Food']],
  ['Garden,Home', ['Garden', 'Home']],
])('splits %p into %j', (text, expectedNames) => {
  expect(splitOptions(text, OPTIONS)).toEqual(expectedNames);
});

test("adds an option in the column's order", () => {
  expect(toggleOption('Work', 'Home', OPTIONS)).toBe('Home, Work');
});

test('removes a selected option', () => {
  expect(toggleOption('Food, drink, Work', 'Food, drink', OPTIONS)).toBe('Work');
});

test('restores the outer spaces of a name in options', () => {
  expect(splitOptions('Home, Work', ['Home ', ' Work'])).toEqual(['Home ', ' Work']);
});
