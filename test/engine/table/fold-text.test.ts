import { foldText } from '@/engine/table/fold-text';

const SPACES = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
  (character) => /[\s\u200b]/.test(character),
);

test('folds every kind of space to a plain one', () => {
  const keys = SPACES.map((space) => foldText(`Eating${space}out`));

  expect(new Set(keys)).toEqual(new Set(['eating out']));
});

test('folds each run of different spaces to one', () => {
  expect(foldText('\tFood \n and\u200b\tdrink ')).toBe('food and drink');
});
