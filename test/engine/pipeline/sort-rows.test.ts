import fc from 'fast-check';

import { sortRows } from '@/engine/pipeline/sort-rows';
import { createSort } from '@/test/factories/configuration';
import { type CellInput, createTable, ERROR_CELL, getColumnValues } from '@/test/factories/table';

const SEED = 20270109;

function sortValues(cells: CellInput[], dir: 'asc' | 'desc', locale = 'en-US') {
  return getColumnValues(sortRows(createTable({ A: cells }), [createSort('A', dir)], locale), 'A');
}

test.each<[CellInput[], 'asc' | 'desc', CellInput[]]>([
  [[5, 20, 1], 'asc', [1, 5, 20]],
  [[5, 20, 1], 'desc', [20, 5, 1]],
  [[null, 'n/a', 5, 20], 'asc', [5, 20, 'n/a', null]],
  [[null, 'n/a', 5, 20], 'desc', [20, 5, 'n/a', null]],
  [[1200, ERROR_CELL, 200], 'asc', [200, 1200, null]],
  [['Item 10', 'item 2', 'Éclair'], 'asc', ['Éclair', 'item 2', 'Item 10']],
  [[null, 'a', 'b'], 'desc', ['b', 'a', null]],
  [['soon', '1 Feb 2027', '9 Jan 2027'], 'desc', ['2027-02-01', '2027-01-09', null]],
  [['2027-02-01', 7, '2027-01-09'], 'asc', ['2027-01-09', '2027-02-01', 7]],
  [[null, '2027-01-09'], 'asc', ['2027-01-09', null]],
  [[true, false], 'asc', [false, true]],
  [['x', null], 'asc', [null, true]],
])('sorts %j %s as %j', (cells, dir, expected) => {
  expect(sortValues(cells, dir)).toEqual(expected);
});

test("sorts text in the locale's order", () => {
  expect(sortValues(['ñu', 'nube'], 'asc', 'es-ES')).toEqual(['nube', 'ñu']);
});

test('sorts timestamps with different offsets by instant', () => {
  const earlier = '2027-01-09T10:00:00+09:00';
  const later = '2027-01-09T05:00:00Z';

  expect(sortValues([later, earlier], 'asc')).toEqual([earlier, later]);
});

test('keeps tied rows in table order when descending', () => {
  const table = createTable({ Name: ['a', 'b', 'c'], Rank: [1, 2, 1] });

  const rows = sortRows(table, [createSort('Rank', 'desc')], 'en-US');

  expect(getColumnValues(rows, 'Name')).toEqual(['b', 'a', 'c']);
});

test('orders texts that differ only in letter case by the next rule', () => {
  const table = createTable({ Group: ['b', 'a', 'A', 'a', 'A', 'b'], Rank: [2, 6, 5, 4, 3, 1] });

  const rows = sortRows(table, [createSort('Group'), createSort('Rank')], 'en-US');

  expect(getColumnValues(rows, 'Rank')).toEqual([3, 4, 5, 6, 1, 2]);
});

test('skips a rule on a missing column', () => {
  const rows = sortRows(createTable({ A: [2, 1] }), [createSort('B'), createSort('A')], 'en-US');

  expect(getColumnValues(rows, 'A')).toEqual([1, 2]);
});

test('returns the start of the full order for any limit', () => {
  const cell = fc.oneof(fc.nat(30), fc.constantFrom(null, 'a', 'A', 'b', '2027-01-09'));
  const cells = fc.array(cell, { maxLength: 200, size: 'max' });
  const sorts = [createSort('A', 'desc'), createSort('B')];
  const property = fc.property(cells, cells, fc.nat(50), (A, B, limit) => {
    const table = createTable({ A, B });

    expect(sortRows(table, sorts, 'en', limit)).toEqual(
      sortRows(table, sorts, 'en').slice(0, limit),
    );
  });

  fc.assert(property, { seed: SEED, numRuns: 300 });
});
