import { getOperators, needsValue } from '@/engine/views/operators';

test.each(['text', 'number', 'boolean', 'image'] as const)(
  'offers a %s column no date operator',
  (type) => {
    expect(getOperators(type)).not.toContain('today');
  },
);

test('asks for a value only for the date operators that have an operand', () => {
  expect(getOperators('date').filter(needsValue)).toEqual([
    'withinNextDays',
    'eq',
    'neq',
    'gt',
    'lt',
  ]);
});
