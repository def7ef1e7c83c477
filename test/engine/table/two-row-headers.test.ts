import { createSheetTable, getColumnNames } from '@/test/factories/table';

/** Splits `A,B / 1,2` into rows and cells. */
function readSheet(text: string, headerRowIndex: number | null = null) {
  const rows = text.split('/').map((row) => row.split(','));
  return createSheetTable(rows, { headerRowIndex });
}

const QUARTER_NAMES = 'Item,Q1 Plan,Q1 Actual,Q2 Plan,Q2 Actual';

test.each([
  ['merged groups', ',Q1,,Q2, / Item,Plan,Actual,Plan,Actual / Rent,1,2,3,4', QUARTER_NAMES],
  ['a cell merged down', 'Item,Q1,,Q2, / ,Plan,Actual,Plan,Actual / Rent,1,2,3,4', QUARTER_NAMES],
  ['repeated groups', ',Q1,Q1,Q2,Q2 / Item,Plan,Actual,Plan,Actual / Rent,1,2,3,4', QUARTER_NAMES],
  [
    'a title above it',
    'Budget / / Item,Q1,,Q2, / ,Plan,Actual,Plan,Actual / Rent,1,2,3,4',
    QUARTER_NAMES,
  ],
  [
    'one group',
    'Shop,Item,Note,Amount, / ,,,Net,Tax / Ikea,Lamp,gift,20,4',
    'Shop,Item,Note,Net,Tax',
  ],
  [
    'many groups',
    'What,,Money,,Status / Shop,Item,Net,Tax,Paid / Ikea,Lamp,20,4,yes',
    'Shop,Item,Net,Tax,Paid',
  ],
  [
    'text columns',
    'Name,,Address, / First,Last,Street,City / Ada,King,High St,Bath',
    'First,Last,Street,City',
  ],
])('reads a two-row header with %s', (_, sheet, expectedNames) => {
  const table = readSheet(sheet);

  expect([getColumnNames(table).join(), table.rows.length]).toEqual([expectedNames, 1]);
});

test('gives the same names when the user chooses the lower header row', () => {
  const table = readSheet('Item,Q1,,Q2, / ,Plan,Actual,Plan,Actual / Rent,1,2,3,4', 1);

  expect(getColumnNames(table).join()).toBe(QUARTER_NAMES);
});

test.each([
  ['a text column without a header', 'Word,Meaning, / chien,dog,noun / aller,go,verb'],
  ['a placeholder in a column without a header', 'Item,Shop, / Lamp,Ikea,tbd / Desk,Habitat,90'],
  ['a word in a column without a header', 'Item,Shop, / Lamp,Ikea,free / Desk,Habitat,90'],
  ['words in typed columns', 'Item,Cost,Due / Lamp,free,soon / Desk,90,2027-01-09'],
])('keeps a first data row that has %s', (_, sheet) => {
  expect(readSheet(sheet).rows).toHaveLength(2);
});
