import { createCellLocator } from '@/engine/table/cell-locator';
import {
  type CellInput,
  createFormulaCell,
  createGrid,
  createSheetTable,
  GRID_OPTIONS,
} from '@/test/factories/table';

const OPTIONS = { ...GRID_OPTIONS, toggleColumns: ['Done'], keepColumns: ['Item', 'Done'] };
const HEADER = ['Item', 'Done', 'Month'];

/** Locates the first of `fetchedRows` in a sheet that now holds `currentRows`. */
function locateCell(fetchedRows: CellInput[][], currentRows = fetchedRows, column = 'Done') {
  const rowId = createSheetTable([HEADER, ...fetchedRows], OPTIONS).rows[0].id;
  const locator = createCellLocator(OPTIONS, { rowId, column });
  locator.appendRows(createGrid([HEADER]));
  locator.appendRows(createGrid(currentRows));
  return locator.getResult();
}

test('finds a row that moved, counting blank rows', () => {
  const result = locateCell([['Eggs'], ['Rice']], [['Rice'], [], ['Eggs']]);

  expect(result).toMatchObject({ status: 'found', rowIndex: 3, columnIndex: 1, cell: null });
});

test('distinguishes rows by a column that the widget does not keep', () => {
  const january = ['Rent', false, 'January'];
  const february = ['Rent', false, 'February'];

  expect(locateCell([january, february], [february, january])).toMatchObject({ rowIndex: 2 });
});

test('returns the current cell, so that a formula can be refused', () => {
  const result = locateCell([['Eggs', createFormulaCell(true)]]);

  expect(result).toMatchObject({ cell: { isFormula: true } });
});

test.each([
  ['was deleted', [['Eggs']], [['Rice']], 'rowMissing'],
  ['has gained a duplicate', [['Eggs']], [['Eggs'], ['Eggs']], 'rowAmbiguous'],
  ['had a duplicate when fetched', [['Eggs'], ['Eggs']], [['Eggs']], 'rowAmbiguous'],
])('reports a row that %s', (_, fetchedRows, currentRows, status) => {
  expect(locateCell(fetchedRows, currentRows)).toEqual({ status });
});

test('reports a missing column', () => {
  expect(locateCell([['Eggs']], [['Eggs']], 'Bought')).toEqual({ status: 'columnMissing' });
});

test.each([
  [[null], true, false],
  [[true, null], true, false],
  [['yes', 'no', null], 'yes', 'no'],
  [['No'], 'Yes', 'No'],
  [['OUI'], 'OUI', 'NON'],
  [['x'], 'x', null],
  [['yes', null], 'yes', null],
  [[0], 1, 0],
])('reads the vocabulary of %j as %j and %j', (values, checked, unchecked) => {
  const result = locateCell(values.map((value, index) => [`Item ${index}`, value]));

  expect(result).toMatchObject({ vocabulary: { checked, unchecked } });
});
