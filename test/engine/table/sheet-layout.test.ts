import { createSheetLayoutReader } from '@/engine/table/sheet-layout';
import {
  type CellInput,
  createFormulaCell,
  createGrid,
  ERROR_CELL,
  GRID_OPTIONS,
} from '@/test/factories/table';

const HEADER = ['Item', 'Cost'];
const LAMP = ['Lamp', 20];

function readLayout(rows: CellInput[][]) {
  const reader = createSheetLayoutReader(GRID_OPTIONS);
  reader.appendRows(createGrid(rows));
  return reader.getResult();
}

test('gives each column its sheet index and vocabulary', () => {
  const { columns } = readLayout([
    [null, 'Item', 'Done'],
    [null, 'Lamp', 'x'],
  ]);

  expect(columns[1]).toEqual({
    name: 'Done',
    columnIndex: 2,
    vocabulary: { checked: 'x', unchecked: null },
  });
});

test('puts the first row directly below the header', () => {
  expect(readLayout([['Budget'], [], HEADER]).nextRowIndex).toBe(3);
});

test.each([
  ['an unchecked checkbox', false],
  ['an empty formula', createFormulaCell('')],
  ['a formula that gives zero', createFormulaCell(0)],
  ['a formula that gives an error', ERROR_CELL],
])('ignores a trailing row with only %s', (_, cell) => {
  expect(readLayout([HEADER, LAMP, [null, cell]]).nextRowIndex).toBe(2);
});

test('puts a new row above a final Total row', () => {
  const layout = readLayout([HEADER, LAMP, [], ['Total', 20]]);

  expect(layout).toMatchObject({ nextRowIndex: 2, totalRowIndexes: [3] });
});

test('puts a new row after the data that follows a Subtotal row', () => {
  const layout = readLayout([HEADER, LAMP, ['Subtotal', 20], ['Desk', 90]]);

  expect(layout).toMatchObject({ nextRowIndex: 4, totalRowIndexes: [] });
});

test('puts a new row above a sum formula without a label', () => {
  const layout = readLayout([HEADER, LAMP, [null, createFormulaCell(20)]]);

  expect(layout).toMatchObject({ nextRowIndex: 2, totalRowIndexes: [2] });
});

test('puts a new row below a typed sum without a label, which then still adds up', () => {
  expect(readLayout([HEADER, LAMP, ['Rug', 30], [null, 50]]).nextRowIndex).toBe(4);
});
