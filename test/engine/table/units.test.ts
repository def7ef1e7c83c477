import { getDisplayText } from '@/engine/table/cell-values';
import { createSheetTable, createTable, getColumnValues } from '@/test/factories/table';

describe('a row below the header', () => {
  test.each(['$', 'EUR', '(kg)', '[km]', 'in €', '%', 'dd/mm/yyyy'])(
    'is dropped when it holds only the unit %s',
    (unit) => {
      const { rows } = createSheetTable([
        ['Item', 'Amount'],
        ['-', unit],
        ['Rice', 2],
      ]);

      expect(getColumnValues(rows, 'Amount')).toEqual([2]);
    },
  );

  test.each([
    ['an item beside a unit', ['Flour', 'kg']],
    ['a unit above text', ['EUR', null]],
    ['a unit beside a number', ['EUR', 1.1]],
  ])('is kept when it holds %s', (_, row) => {
    expect(createSheetTable([['Item', 'Amount'], row, ['Rice', 2]]).rows).toHaveLength(2);
  });
});

describe('a unit in each cell', () => {
  test.each([
    [
      ['5 km', '10,5km', 'n/a'],
      [5, 10.5, 'n/a'],
    ],
    [
      ['1 day', '14 days'],
      [1, 14],
    ],
  ])('reads %j as numbers', (cells, expected) => {
    expect(getColumnValues(createTable({ Amount: cells }).rows, 'Amount')).toEqual(expected);
  });

  test('is still displayed', () => {
    expect(getDisplayText(createTable({ Amount: ['5 km'] }).rows[0], 'Amount')).toBe('5 km');
  });

  test.each([[['500 g', '1 kg', '2 kg']], [['500 g', '300 g', 2]], [['2 weeks', '3 weeks']]])(
    'leaves %j as text',
    (cells) => {
      expect(createTable({ Amount: cells }).columns[0].type).toBe('text');
    },
  );
});
