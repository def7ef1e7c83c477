import fc from 'fast-check';

import { createRowComparator } from '@/engine/pipeline/compare-rows';
import { sortRows } from '@/engine/pipeline/sort-rows';
import { addDays } from '@/engine/table/calendar-days';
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

test('sorts a timestamp without milliseconds before a later one of the same second', () => {
  const earlier = '2027-01-09T05:00:00Z';
  const later = '2027-01-09T05:00:00.500Z';

  expect(sortValues([{ value: later, kind: 'date' }, earlier], 'asc')).toEqual([earlier, later]);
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

function createDateArbitrary(suffixes: string[]) {
  return fc.option(
    fc
      .tuple(fc.nat(40), fc.constantFrom(...suffixes))
      .map(([dayCount, suffix]) => addDays('2027-01-09', dayCount) + suffix)
      .map((value): CellInput => ({ value, kind: 'date' })),
  );
}

test.each<[string, fc.Arbitrary<CellInput>]>([
  ['mixed cells', fc.oneof(fc.nat(30), fc.constantFrom(null, 'a', 'A', 'b', '2027-01-09'))],
  ['categories', fc.constantFrom(null, 'Rent', 'food', 'Travel')],
  ['days', createDateArbitrary([''])],
  ['UTC times', createDateArbitrary(['T00:30:00Z', 'T12:00:00Z'])],
  ['days and numbers', fc.oneof(createDateArbitrary(['']), createDateArbitrary(['']), fc.nat(3))],
  ['time zones', createDateArbitrary(['', 'T00:30:00+14:00', 'T12:00:00Z', 'T23:30:00-12:00'])],
])('returns the start of a full comparison sort of %s for any limit', (_, cell) => {
  const cells = fc.array(cell, { maxLength: 200, size: 'max' });
  const dirs = fc.constantFrom('asc', 'desc');
  const property = fc.property(cells, cells, dirs, fc.nat(50), (A, B, dir, limit) => {
    const table = createTable({ A, B });
    const sorts = [createSort('A', dir), createSort('B')];
    const expectedRows = [...table.rows].sort(createRowComparator(table, sorts, 'en')!);

    expect(sortRows(table, sorts, 'en', limit)).toEqual(expectedRows.slice(0, limit));
  });

  fc.assert(property, { seed: SEED, numRuns: 100 });
});
