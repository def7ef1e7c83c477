import fc from 'fast-check';

import { selectColumns } from '@/engine/table/columns';
import { createTableBuilder } from '@/engine/table/table-builder';
import { TableTooLargeError } from '@/engine/table/table-limits';
import { createSequence } from '@/test/factories/pipeline';
import {
  type CellInput,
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

test('builds the same table at any page size', () => {
  const property = fc.property(SHEETS, fc.integer({ min: 1, max: 25 }), (rows, pageSize) => {
    const builder = createTableBuilder(GRID_OPTIONS);

    for (let index = 0; index < rows.length; index += pageSize) {
      builder.appendRows(createGrid(rows.slice(index, index + pageSize)));
    }

    expect(builder.build()).toEqual(createSheetTable(rows));
  });

  fc.assert(property, { seed: SEED });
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
