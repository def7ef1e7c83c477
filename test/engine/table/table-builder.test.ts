import fc from 'fast-check';

import { selectColumns } from '@/engine/table/columns';
import { createTableBuilder } from '@/engine/table/table-builder';
import { TableTooLargeError } from '@/engine/table/table-limits';
import { createSequence } from '@/test/factories/pipeline';
import {
  type CellInput,
  createFormulaCell,
  createGrid,
  createSheetTable,
  ERROR_CELL,
  GRID_OPTIONS,
} from '@/test/factories/table';

const SEED = 20270109;
const CELLS = fc.constantFrom<CellInput>(
  null,
  'Lamp',
  'Total',
  '1,5',
  '03/02/2027',
  7,
  false,
  ERROR_CELL,
);
const SHEETS = fc
  .array(fc.array(CELLS, { maxLength: 5 }), { maxLength: 40, size: 'max' })
  .map((rows) => [['Item', 'Cost', 'Due'], ...rows]);

function createNumberRows(rowCount: number) {
  return createSequence(rowCount).map((number) => [number]);
}

function buildPagedTable(rows: readonly CellInput[][], pageSize: number) {
  const builder = createTableBuilder(GRID_OPTIONS);
  for (let index = 0; index < rows.length; index += pageSize) {
    builder.appendRows(createGrid(rows.slice(index, index + pageSize)));
    builder.releasePages();
  }
  return builder.build();
}

test('builds the same table at any page size', () => {
  const property = fc.property(SHEETS, fc.integer({ min: 1, max: 25 }), (rows, pageSize) => {
    expect(buildPagedTable(rows, pageSize)).toEqual(createSheetTable(rows));
  });

  fc.assert(property, { seed: SEED });
});

test('leaves a column writable whose only formula is a total on a later page', () => {
  const itemRows = createSequence(50).map((number) => [`Item ${number}`, number]);
  const totalRow = ['Total', createFormulaCell(1275), createFormulaCell(0)];

  const { columns } = buildPagedTable([['Item', 'Cost', 'Tip'], ...itemRows, totalRow], 40);

  expect(columns[2]).toEqual({ name: 'Tip', type: 'number' });
});

test('leaves a column of formulas writable when a later page has a typed value', () => {
  const formulaRows = createSequence(50).map(() => [createFormulaCell(5)]);

  const { columns } = buildPagedTable([['Cost'], ...formulaRows, [7]], 40);

  expect(columns).toEqual([{ name: 'Cost', type: 'number' }]);
});

test('recognises a typed sum of the rows of released pages', () => {
  const itemRows = createSequence(250).map((number) => [`Item ${number}`, 2]);

  const { rows } = buildPagedTable([['Item', 'Cost'], ...itemRows, [null, 500]], 120);

  expect(rows[250].isTotal).toBe(true);
});

test('gives earlier rows a blank cell in a column that starts far down', () => {
  const { rows } = createSheetTable([['A'], ...createNumberRows(250), [251, 'late']]);

  expect([rows[0].cells['Column B'], rows[250].cells['Column B']]).toEqual([null, 'late']);
});

test('builds with keepColumns the full table without the other columns', () => {
  const keepColumns = ['cost', 'Column E'];
  const property = fc.property(SHEETS, (rows) => {
    const table = createSheetTable(rows, { keepColumns });

    expect(table).toEqual(selectColumns(createSheetTable(rows), keepColumns));
  });

  fc.assert(property, { seed: SEED });
});

test.each([3, 50])('counts the retained cells of %d rows before build', (rowCount) => {
  const builder = createTableBuilder({ ...GRID_OPTIONS, keepColumns: ['A', 'B'] });

  builder.appendRows(createGrid([['A', 'B', 'C'], ...createNumberRows(rowCount)]));

  expect([builder.getRowCount(), builder.getCellCount()]).toEqual([rowCount, rowCount * 2]);
});

test('accepts 10,000 rows', () => {
  expect(createSheetTable([['A'], ...createNumberRows(10_000), [false]]).rows).toHaveLength(10_000);
});

test('refuses row 10,001 as its page arrives', () => {
  const grid = createGrid([['A'], ...createNumberRows(10_001)]);

  expect(() => createTableBuilder(GRID_OPTIONS).appendRows(grid)).toThrow(
    new TableTooLargeError('rows'),
  );
});

test('accepts 100 columns followed by blank cells', () => {
  expect(createSheetTable([[...createSequence(100), '', null]]).columns).toHaveLength(100);
});

test('refuses column 101 as its page arrives', () => {
  const grid = createGrid([createSequence(101)]);

  expect(() => createTableBuilder(GRID_OPTIONS).appendRows(grid)).toThrow(
    new TableTooLargeError('columns'),
  );
});
