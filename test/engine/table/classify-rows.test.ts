import { type CellInput, createSheetTable } from '@/test/factories/table';

const HEADER = ['Month', 'Item', 'Cost', 'Note'];
const JANUARY = [
  ['January', 'Lamp', 20],
  ['January', 'Rug', 30],
];

function getRowKinds(rows: CellInput[][], header = HEADER, keepColumns?: string[]) {
  return createSheetTable([header, ...rows], { keepColumns }).rows.map((row) => {
    if (row.isTotal) {
      return 'total';
    }
    return row.isPossibleTotal ? 'possibleTotal' : 'data';
  });
}

test.each([
  ["its group's name", ['January', 'Total', 50]],
  ['a group name that resembles a label', ['Summer', 'Total', 50]],
  ['a group name that ends like a label', ['Gypsum', 'Total', 50]],
  ['a note', ['Total', null, 50, 'under budget']],
  ['a date', ['2027-01-31', 'Total', 50]],
  ['a longer label', ['Total January', null, 50]],
  ['a label after it', [null, null, 50, 'Total']],
  ['no label', [null, null, 50]],
  ['no label, as text', [null, null, '50,00 €']],
])('a typed sum of the rows above with %s is a total', (_, row) => {
  expect(getRowKinds([...JANUARY, row])).toEqual(['data', 'data', 'total']);
});

test.each([
  ["its group's name", ['January', 'Total', 45]],
  ['a note', ['Total', null, 45, 'under budget']],
  ['a longer label', ['Total January', null, 45]],
  ['no label', [null, null, 45]],
])('a typed sum that is out of date, with %s, is a possible total', (_, row) => {
  expect(getRowKinds([...JANUARY, row])[2]).toBe('possibleTotal');
});

test.each([
  ['an item that costs the sum of the others', ['January', 'Desk', 50]],
  ['a dated purchase at a Total station', ['2027-01-09', 'Total', 45]],
  ['a product named Total', ['Colgate Total', null, 45]],
  ['a small amount without a label', [null, null, 8]],
])('%s is data', (_, row) => {
  expect(getRowKinds([...JANUARY, row])[2]).toBe('data');
});

test('recognises a Subtotal label after a group name that holds a total word', () => {
  expect(getRowKinds([...JANUARY, ['Dim sum', 'Subtotal', 5]])[2]).toBe('total');
});

test('recognises the typed sum of each section and of all sections', () => {
  const february = [
    ['February', 'Desk', 90],
    ['February', 'Total', 90],
  ];
  const rows = [...JANUARY, ['January', 'Total', 50], ...february, [null, null, 140]];

  expect(getRowKinds(rows)).toEqual(['data', 'data', 'total', 'data', 'total', 'total']);
});

test('recognises a typed sum in a column that is not kept', () => {
  expect(getRowKinds([...JANUARY, [null, null, 50]], HEADER, ['Item'])[2]).toBe('total');
});

test('recognises a typed sum in the first column', () => {
  expect(getRowKinds([[20, 'Lamp'], [30, 'Rug'], [50]], ['Cost', 'Item'])[2]).toBe('total');
});

test('row number 3 is not the sum of rows 1 and 2', () => {
  const rows = [
    [1, 'Lamp', 20],
    [2, 'Rug', 30],
    [3, null, 7],
  ];

  expect(getRowKinds(rows, ['No', 'Item', 'Cost'])[2]).toBe('data');
});

test('a row of which only one amount is a sum is only a possible total', () => {
  const rows = [
    ['Lamp', 1, 20],
    ['Rug', 1, 30],
    [null, 2, 7],
  ];

  expect(getRowKinds(rows, ['Item', 'Quantity', 'Cost'])[2]).toBe('possibleTotal');
});

test('a sum below other amounts without a label is only a possible total', () => {
  const rows = [
    ['Monday', 20],
    [null, 30],
    [null, 50],
    ['Tuesday', 5],
  ];

  expect(getRowKinds(rows, ['Day', 'Cost'])[2]).toBe('possibleTotal');
});

test.each([
  ['the last row is a possible total', [20, 30, 50], ['data', 'data', 'possibleTotal']],
  ['an earlier row is data', [20, 30, 50, 8], ['data', 'data', 'data', 'data']],
])('in a sheet of amounts alone, a sum in %s', (_, amounts, expected) => {
  const rows = amounts.map((amount) => [amount]);

  expect(getRowKinds(rows, ['Cost'])).toEqual(expected);
});
