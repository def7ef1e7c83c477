import fc from 'fast-check';

import { getCell, getDisplayText } from '@/engine/table/cell-values';
import { getColumnLetters } from '@/engine/table/column-names';
import { foldText } from '@/engine/table/fold-text';
import { createSheetTable, getColumnNames } from '@/test/factories/table';

const SEED = 20270109;

/** Splits `A,B / 1,2` into rows and cells. */
function splitSheet(text: string) {
  return text.split('/').map((row) => row.split(','));
}

describe('header row', () => {
  test('skips a title row and an empty row', () => {
    const table = createSheetTable([['House budget'], [], ['Item', 'Cost'], ['Lamp', 20]]);

    expect(table.rows.map((row) => row.cells)).toEqual([{ Item: 'Lamp', Cost: 20 }]);
  });

  test.each([
    ['leading empty rows', ' / / Item / Lamp', 2],
    ['a title directly above typed columns', 'Budget / Item,Cost / Lamp,20', 1],
    ['a title above a wide text table', 'Verbs / Word,Meaning,Example / ir,go,voy', 1],
    ['a title above a header alone', 'Budget / / Item,Cost', 2],
    ['a title above years', 'Budget / / Item,2026,2027 / Rent,800,900', 2],
    ['label and value notes', 'Bank / Account,Joint / / Day,Payee,Amount / Mon,Shop,5', 3],
  ])('is found below %s', (_, sheet, expected) => {
    expect(createSheetTable(splitSheet(sheet)).headerRowIndex).toBe(expected);
  });

  test.each([
    ['a single column', 'Shopping / / Milk / Eggs'],
    ['a blank header above text', 'Word, / chien,dog / chat,cat'],
    ['a blank header above numbers', 'Item, / Lamp,20 / Desk,90'],
    ['a wider first data row', 'Item,Cost / Lamp,unknown,gift / Desk,90'],
    ['an annotated row of checkbox words', 'Task,Done / Mop,no / / Dust,yes,late / Iron,no,soon'],
    ['a list with one annotated item', 'Item / Milk / / Eggs,large / Rice'],
    [
      'a list with several annotated items',
      'Item / Milk / Tea / Jam / Oil / / Eggs,large / Rice,brown / Salt / Figs',
    ],
  ])('stays the first row with %s', (_, sheet) => {
    expect(createSheetTable(splitSheet(sheet)).headerRowIndex).toBe(0);
  });

  test('drops a copy of the header among the rows', () => {
    const table = createSheetTable(splitSheet('Item,Cost/Lamp,20/Item,Cost/Desk,90'));

    expect(table.rows.map((row) => row.cells.Item)).toEqual(['Lamp', 'Desk']);
  });

  test('follows the chosen headerRowIndex', () => {
    const table = createSheetTable(splitSheet('A,B / Item,Cost / Lamp,20'), { headerRowIndex: 1 });

    expect(table.rows.map((row) => row.cells)).toEqual([{ Item: 'Lamp', Cost: 20 }]);
  });

  test('gives the same rows below any titles and empty rows', () => {
    const body = splitSheet('Item,Cost / Lamp,20 / Desk,90');
    const titleRows = fc.array(fc.array(fc.string(), { maxLength: 1 }), { maxLength: 10 });
    const property = fc.property(titleRows, (rows) => {
      expect(createSheetTable([...rows, ...body]).rows).toEqual(createSheetTable(body).rows);
    });

    fc.assert(property, { seed: SEED });
  });
});

describe('column names', () => {
  test.each([
    ['trims headers', ' Item ,Due\ndate', ['Item', 'Due date']],
    [
      'names a blank header for its sheet column',
      ',Cost, / Lamp,20,5',
      ['Column A', 'Cost', 'Column C'],
    ],
    ['omits a column without header and cells', ',Item,,Cost / ,Lamp,,20', ['Item', 'Cost']],
    ['suffixes a repeat in another letter case', 'Cost,COST', ['Cost', 'COST (2)']],
    ['skips a suffix that is in use', 'Cost,Cost,Cost (2)', ['Cost', 'Cost (3)', 'Cost (2)']],
  ])('%s', (_, sheet, expected) => {
    expect(getColumnNames(createSheetTable(splitSheet(sheet)))).toEqual(expected);
  });

  test('keeps the cells of a repeated header apart', () => {
    const table = createSheetTable(splitSheet('Item,Cost,Cost / Lamp,20,35'));

    expect(table.rows[0].cells).toEqual({ Item: 'Lamp', Cost: 20, 'Cost (2)': 35 });
  });

  test.each(['__proto__', 'constructor'])('stores a column named %s through JSON', (name) => {
    const [row] = JSON.parse(JSON.stringify(createSheetTable([[name], ['$5']]).rows));

    expect([getCell(row, name), getDisplayText(row, name)]).toEqual([5, '$5']);
  });

  test('gives every filled column a distinct name, whatever the headers', () => {
    const header = fc.oneof(fc.constantFrom('', 'a', 'A ', 'a (2)', 'Column B'), fc.string());
    const property = fc.property(fc.array(header, { minLength: 1 }), (headers) => {
      const table = createSheetTable([headers, headers.map(() => 1)], { headerRowIndex: 0 });

      expect(new Set(getColumnNames(table).map(foldText)).size).toBe(headers.length);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  test.each([
    [0, 'A'],
    [25, 'Z'],
    [26, 'AA'],
    [99, 'CV'],
  ])('writes column index %d as %s', (index, expected) => {
    expect(getColumnLetters(index)).toBe(expected);
  });
});
