import {
  countMatchingRows,
  createNewCells,
  findFieldError,
  isBlankNewRow,
  listNewRowFields,
  MAX_CELL_TEXT_LENGTH,
} from '@/engine/rows/new-row';
import { createSuggester } from '@/engine/rows/suggestions';
import type { Table } from '@/engine/table/table';
import {
  type CellInput,
  createFormulaCell,
  createSheetTable,
  createTable,
} from '@/test/factories/table';

const TODAY = '2027-01-09';

function createFields(cellsByColumn: Record<string, CellInput[]>) {
  return listNewRowFields(createTable(cellsByColumn), TODAY);
}

test.each([
  ['Item', 'Milk', 'text'],
  ['Amount', 2.5, 'number'],
  ['Zip', 10115, 'code'],
  ['Due', TODAY, 'date'],
  ['Done', true, 'checkbox'],
  ['Phone', '+49 30 1234567', 'phone'],
  ['E-mail', 'sam@example.com', 'email'],
  ['Site', 'https://example.com', 'url'],
])('column %s holding %p gets a %s field', (name, value, expectedKind) => {
  expect(createFields({ [name]: [value] })[0].kind).toBe(expectedKind);
});

test('a column with options gets a select field', () => {
  const table: Table = { columns: [{ name: 'List', type: 'text', options: ['Home'] }], rows: [] };

  expect(listNewRowFields(table, TODAY)[0].kind).toBe('select');
});

test('types the columns of an empty sheet by their names', () => {
  const fields = listNewRowFields(createSheetTable([['Item', 'Amount', 'Date']]), TODAY);

  expect(fields.map(({ kind }) => kind)).toEqual(['text', 'number', 'date']);
});

test('omits a computed column', () => {
  const table = createSheetTable([
    ['Price', 'Double'],
    [2, createFormulaCell(4)],
  ]);

  expect(listNewRowFields(table, TODAY).map(({ column }) => column.name)).toEqual(['Price']);
});

test.each([
  ['Date', ['2026-12-01'], TODAY],
  ['Birthday', ['1990-05-01'], ''],
  ['Last done', ['2026-12-01'], ''],
  ['Refunded', ['2026-12-01', null, null], ''],
  ['Amount', [-5, -20, 900], '-'],
])('column %s holding %j defaults to %p', (name, values, expectedText) => {
  expect(createFields({ [name]: values })[0].defaultText).toBe(expectedText);
});

test.each([
  ['12,50', 'en-GB', 12.5],
  ['12.50', 'de-DE', 12.5],
  ['1,250', 'en-GB', 1250],
  ['1,250', 'de-DE', 1.25],
  ['-3,5', 'fr-FR', -3.5],
  ['12.', 'en-GB', 12],
  ['.5', 'en-GB', 0.5],
  ['0', 'en-GB', 0],
])('reads the amount %p in %s as %p', (text, locale, value) => {
  expect(createNewCells(createFields({ Amount: [1] }), [text], locale)).toEqual([
    { column: 'Amount', value },
  ]);
});

test.each(['=1+1', '+49 30 1234', '007', '12', TODAY])(
  'keeps %p as text in a text column',
  (value) => {
    expect(createNewCells(createFields({ Note: ['Hello'] }), [value], 'en-GB')).toEqual([
      { column: 'Note', value },
    ]);
  },
);

test('keeps the leading zero of a code', () => {
  expect(createNewCells(createFields({ Zip: [10115] }), ['01067'], 'en-GB')[0].value).toBe('01067');
});

test("keeps the outer spaces of a select column's option", () => {
  const table: Table = { columns: [{ name: 'List', type: 'text', options: ['Home '] }], rows: [] };

  expect(createNewCells(listNewRowFields(table, TODAY), ['Home '], 'en-GB')[0].value).toBe('Home ');
});

test('writes no cell for a blank field or a lone minus sign', () => {
  expect(
    createNewCells(createFields({ Item: ['Milk'], Amount: [-1] }), [' ', '-'], 'en-GB'),
  ).toEqual([]);
});

test.each([
  ['1.2.3', 'invalidNumber'],
  ['abc', 'invalidNumber'],
  ['', null],
])('the amount %p has the error %p', (text, expectedError) => {
  expect(findFieldError(createFields({ Amount: [1] })[0], text, 'en-GB')).toBe(expectedError);
});

test('rejects text beyond the length limit', () => {
  const [field] = createFields({ Note: ['Hello'] });

  expect(findFieldError(field, 'a'.repeat(MAX_CELL_TEXT_LENGTH + 1), 'en-GB')).toBe('tooLong');
});

test.each([
  [['Milk', 'Eggs'], true],
  [[null, null], false],
])('with the notes %j, a row with only the default date is blank: %p', (notes, isBlank) => {
  expect(isBlankNewRow(createFields({ Date: [TODAY, TODAY], Note: notes }), [TODAY, ''])).toBe(
    isBlank,
  );
});

test('counts only the rows that hold every new cell', () => {
  const table = createTable({
    Item: ['Milk', 'Milk', 'Milk'],
    Amount: [2, 3, 2],
    Date: [TODAY, TODAY, '2027-01-08'],
  });
  const cells = createNewCells(listNewRowFields(table, TODAY), ['Milk', '2', TODAY], 'en-GB');

  expect(countMatchingRows(table, cells)).toBe(1);
});

test.each([
  ['', ['Food', 'Café']],
  ['cafe', ['Café']],
  ['Café', ['Food', 'Café']],
  ['rent', []],
])('after typing %p, suggests %j', (text, expectedSuggestions) => {
  const table = createTable({ Category: ['Café', 'Food', 'Food'] });

  expect(createSuggester(table, listNewRowFields(table, TODAY)[0])(text)).toEqual(
    expectedSuggestions,
  );
});
