import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createFilter } from '@/test/factories/configuration';
import { createAggregation, repeatValue } from '@/test/factories/pipeline';
import { createScene, getTexts, type SceneOptions } from '@/test/factories/scene';
import { createSheetTable } from '@/test/factories/table';

const MIXED_TITLE = '“Cost” mixes €, $';

function getSumTexts({ rules, ...options }: SceneOptions) {
  const sumRules = { aggregation: createAggregation(), ...rules };
  return getTexts(
    createScene({ layout: 'card', slots: { cell1: 'Cost' }, rules: sumRules, ...options }),
  );
}

describe('mixed currencies', () => {
  test.each([
    ['typed amounts', ['€20', '$30']],
    ['codes', ['20 EUR', '30 USD']],
    [
      'formatted numbers',
      [
        { value: 20, text: '€20.00' },
        { value: 30, text: '$30.00' },
      ],
    ],
    ['the last of many rows', [...repeatValue('€20', 300), '$30']],
  ])('names the currencies in %s instead of a sum', (_, Cost) => {
    expect(getSumTexts({ cells: { Cost } })).toContain(MIXED_TITLE);
  });

  test('names the currencies instead of a chart', () => {
    const cells = { Item: ['Lamp', 'Rug'], Cost: ['€20', '$30'] };
    const slots = { x: 'Item', y: 'Cost' };

    expect(getSumTexts({ layout: 'chart', cells, slots })).toContain(MIXED_TITLE);
  });

  test('names the currencies of a Currency column that the view does not use', () => {
    const rows = [
      ['Cost', 'Currency'],
      [20, 'EUR'],
      [30, 'USD'],
    ];
    const table = createSheetTable(rows, { keepColumns: ['Cost'] });

    expect(getSumTexts({ table })).toContain(MIXED_TITLE);
  });

  test('adds different spellings of one currency', () => {
    expect(getSumTexts({ cells: { Cost: ['€20', '30 EUR', '5'] } })).toContain('55');
  });

  test('adds the amounts that a filter leaves in one currency', () => {
    const rules = { filters: [createFilter('Cost', 'contains', '€')] };

    expect(getSumTexts({ cells: { Cost: ['€20', '$30', '€5'] }, rules })).toContain('25');
  });

  test('counts amounts of any currency', () => {
    const rules = { aggregation: createAggregation({ function: 'count' }) };

    expect(getSumTexts({ cells: { Cost: ['€20', '$30'] }, rules })).toContain('2');
  });
});

test.each([
  ['medium', 'May include a Total row'],
  ['small', 'Total row?'],
] as const)('a %s widget says that its sum counts a possible total', (size, expected) => {
  const table = createSheetTable([
    ['Item', 'Cost'],
    ['Lamp', 20],
    ['Rug', 30],
    [null, 45],
  ]);

  expect(getSumTexts({ table, size: WIDGET_SIZES[size] })).toContain(expected);
});

describe('a date filter', () => {
  const rules = { filters: [createFilter('Due', 'thisMonth')] };

  test('names a column that holds no dates', () => {
    const scene = createScene({ cells: { Task: ['Mop'], Due: ['4/1'] }, rules });

    expect(getTexts(scene)).toContain('No dates in “Due”');
  });

  test('accepts a column that is still blank', () => {
    const scene = createScene({ cells: { Task: ['Mop'], Due: [null] }, rules });

    expect(getTexts(scene)).toContain('Nothing to show');
  });
});
