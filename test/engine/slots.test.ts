import { getSlots } from '@/engine/slots';

test.each([
  ['1x1', 1],
  ['1x2', 2],
  ['2x1', 2],
  ['2x2', 4],
  ['3x1', 3],
  ['3x2', 6],
] as const)('a %s card has %i slots', (cardArrangement, expectedSlotCount) => {
  expect(getSlots({ layout: 'card', cardArrangement })).toHaveLength(expectedSlotCount);
});
