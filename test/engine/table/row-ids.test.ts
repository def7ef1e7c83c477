import { hashText } from '@/engine/table/hash-text';
import { createSequence } from '@/test/factories/pipeline';
import { type CellInput, createFormulaCell, createSheetTable } from '@/test/factories/table';

function getRowId(cells: Record<string, CellInput>) {
  const rows = [Object.keys(cells), Object.values(cells)];
  return createSheetTable(rows, { toggleColumns: ['done'] }).rows[0].id;
}

const RENT = { Item: 'Rent', Cost: 900, Done: false, Tax: createFormulaCell(9) };

test.each([
  ['a toggle', { ...RENT, Done: true }],
  ['a new formula result', { ...RENT, Tax: createFormulaCell(10) }],
  ['moved columns', { Cost: 900, Item: 'Rent' }],
  ['a new blank column', { Note: null, ...RENT }],
])('keeps the id after %s', (_, cells) => {
  expect(getRowId(cells)).toBe(getRowId(RENT));
});

test('gives the id that a stored toggle holds', () => {
  expect(getRowId(RENT)).toBe('jcnu66mxhufy');
});

test('keeps the id when text columns move', () => {
  expect(getRowId({ From: 'Rome', To: 'Pisa' })).toBe(getRowId({ To: 'Pisa', From: 'Rome' }));
});

test('distinguishes rows that hold one text in different columns', () => {
  expect(getRowId({ From: 'Rome', To: null })).not.toBe(getRowId({ From: null, To: 'Rome' }));
});

test('distinguishes rows whose texts differ only in where one cell ends', () => {
  expect(getRowId({ From: 'aa', To: 'a' })).not.toBe(getRowId({ From: 'a', To: 'aa' }));
});

test('changes the id when a cell is edited', () => {
  expect(getRowId({ ...RENT, Cost: 901 })).not.toBe(getRowId(RENT));
});

test('distinguishes rows whose values are swapped between columns', () => {
  expect(getRowId({ From: 'Rome', To: 'Pisa' })).not.toBe(getRowId({ From: 'Pisa', To: 'Rome' }));
});

test('distinguishes rows that hold only formulas by their results', () => {
  expect(getRowId({ Item: createFormulaCell('Milk') })).not.toBe(
    getRowId({ Item: createFormulaCell('Eggs') }),
  );
});

test('suffixes each of identical rows', () => {
  const id = getRowId({ Item: 'Milk' });

  const { rows } = createSheetTable([['Item'], ['Milk'], ['Milk'], ['Milk']]);

  expect(rows.map((row) => row.id)).toEqual([`${id}-1`, `${id}-2`, `${id}-3`]);
});

test('needs no suffix for 10,000 similar rows', () => {
  const dataRows = createSequence(100).flatMap((a) => createSequence(100).map((b) => [a, b]));

  const { rows } = createSheetTable([['A', 'B'], ...dataRows]);

  expect(rows.filter((row) => row.id.includes('-'))).toEqual([]);
});

test.each([
  ['numbered items', (number: number) => `Item ${number}`],
  ['dotted version numbers', (number: number) => `v${[...`${number}`].join('.')} released`],
])('hashes 200,000 %s without a collision', (_, createText) => {
  const hashes = createSequence(200_000).map((number) => hashText(createText(number)));

  expect(new Set(hashes).size).toBe(hashes.length);
});

test('hashes the last character of a long multi-byte text', () => {
  const prefix = '日本語'.repeat(1_000);

  expect(hashText(`${prefix}a`)).not.toBe(hashText(`${prefix}b`));
});

test('gives the same hash after hashing a longer text', () => {
  const expectedHash = hashText('Milk and eggs');
  hashText('日本語'.repeat(100));

  expect(hashText('Milk and eggs')).toBe(expectedHash);
});
