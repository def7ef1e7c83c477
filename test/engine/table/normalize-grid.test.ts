import { getDisplayText } from '@/engine/table/cell-values';
import { repeatValue } from '@/test/factories/pipeline';
import {
  type CellInput,
  createFormulaCell,
  createSheetTable,
  ERROR_CELL,
  getColumnNames,
  getColumnValues,
} from '@/test/factories/table';

function readColumn(cells: readonly CellInput[], locale = 'en-US') {
  const { columns, rows } = createSheetTable([['A'], ...cells.map((cell) => [cell])], { locale });
  return {
    ...columns[0],
    values: getColumnValues(rows, 'A'),
    texts: rows.map((row) => getDisplayText(row, 'A')),
  };
}

describe('rows', () => {
  test('normalises a row to an id and cells', () => {
    const table = createSheetTable([
      ['Item', 'Cost', 'Done', 'Note'],
      ['Lamp', 20, true],
    ]);

    expect(table.rows).toEqual([
      { id: expect.any(String), cells: { Item: 'Lamp', Cost: 20, Done: true, Note: null } },
    ]);
  });

  test('drops empty rows and rows of unchecked checkboxes', () => {
    const unusedRows = repeatValue([null, false], 996);

    const table = createSheetTable([['Item', 'Done'], ['Milk'], [' '], ['Eggs'], ...unusedRows]);

    expect(getColumnValues(table.rows, 'Item')).toEqual(['Milk', 'Eggs']);
  });

  test('keeps the columns of a sheet with only a header', () => {
    expect(getColumnNames(createSheetTable([['Item', 'Cost']]))).toEqual(['Item', 'Cost']);
  });

  test('reads an empty sheet as an empty table', () => {
    expect(createSheetTable([])).toMatchObject({ columns: [], rows: [] });
  });
});

describe('column types', () => {
  test.each<[CellInput[], string]>([
    [[1200, ERROR_CELL, 200], 'number'],
    [[5, 'free', 20], 'number'],
    [[5, 'n/a', '-'], 'number'],
    [['$5', '$7.50'], 'number'],
    [['Dune', 1984, 'Emma'], 'text'],
    [['9 Jan 2027', 'soon', '10 Jan 2027'], 'date'],
    [['Sí', 'no', 'oui', 'Ja'], 'boolean'],
    [['https://example.com/a.png?w=1'], 'image'],
    [[{ value: 'https://example.com/a', kind: 'image' }], 'image'],
    [['https://example.com'], 'text'],
    [[ERROR_CELL], 'text'],
  ])('types %j as %s', (cells, expected) => {
    expect(readColumn(cells).type).toBe(expected);
  });

  test('follows a narrow majority in a long column', () => {
    expect(readColumn([...repeatValue('free', 499), ...repeatValue('5', 501)]).type).toBe('number');
  });

  test('keeps a column of codes as text when one has a leading zero', () => {
    expect(readColumn(['90210', '01234', '10001']).values).toEqual(['90210', '01234', '10001']);
  });

  test('infers a number column despite one ordinary word', () => {
    expect(readColumn([5, 'pending', 7]).type).toBe('number');
  });

  test('marks a column of formulas as computed', () => {
    expect(readColumn([createFormulaCell(5), ERROR_CELL]).isComputed).toBe(true);
  });

  test('leaves a column with one typed value writable', () => {
    expect(readColumn([createFormulaCell(5), 7]).isComputed).toBeUndefined();
  });
});

describe('values', () => {
  test('keeps a typed value beside its displayed text', () => {
    const column = readColumn([{ value: 12.499, text: '€12,50' }]);

    expect(column).toMatchObject({ values: [12.499], texts: ['€12,50'] });
  });

  test("keeps the provider's display text of a parsed text cell", () => {
    const column = readColumn(['$5.20', { value: '$12.50', text: '$12.50 net' }]);

    expect(column).toMatchObject({ values: [5.2, 12.5], texts: ['$5.20', '$12.50 net'] });
  });

  test('keeps a serial number without a date format as a number', () => {
    const date = { value: '2027-01-09', text: '1/9/2027', kind: 'date' } as const;

    expect(readColumn([date, date, 46396]).values).toEqual(['2027-01-09', '2027-01-09', 46396]);
  });

  test('reads an error cell as null with its error text', () => {
    expect(readColumn([ERROR_CELL])).toMatchObject({ values: [null], texts: ['#N/A'] });
  });

  test.each(['2027-02-30', 'soon'])('reads %s among dates as null with its text', (text) => {
    expect(readColumn(['2027-02-28', text])).toMatchObject({
      values: ['2027-02-28', null],
      texts: ['2027-02-28', text],
    });
  });

  test('keeps a number in a date column that also holds an image', () => {
    const image = { value: 'https://example.com/flag.png', kind: 'image' } as const;

    expect(readColumn(['2027-02-27', '2027-02-28', image, 7]).values[3]).toBe(7);
  });

  test('reads an image among dates as null with its URL', () => {
    const url = 'https://example.com/flag.png';

    expect(readColumn(['2027-02-28', { value: url, kind: 'image' }])).toMatchObject({
      values: ['2027-02-28', null],
      texts: ['2027-02-28', url],
    });
  });

  test.each([
    [
      ['03/02/2027', '25/02/2027'],
      ['2027-02-03', '2027-02-25'],
    ],
    [
      ['7,125', '1.050,40'],
      [7.125, 1050.4],
    ],
    [
      ['7,125', 'n/a', '1.050,40'],
      [7.125, 'n/a', 1050.4],
    ],
  ])('lets the unambiguous value in %j decide against the locale', (texts, expected) => {
    const { values, assumedReading } = readColumn(texts, 'en-US');

    expect({ values, assumedReading }).toEqual({ values: expected, assumedReading: undefined });
  });

  test.each([
    ['03/02/2027', 'en-US', 'monthFirst'],
    ['03/02/2027', 'en-GB', 'dayFirst'],
    ['1.234', 'en-US', 'decimalPoint'],
    ['1.234', 'it-IT', 'decimalComma'],
  ])('reports that %s in %s is read as %s', (text, locale, expected) => {
    expect(readColumn([text], locale).assumedReading).toBe(expected);
  });

  test('reports the reading when the values contradict each other', () => {
    const column = readColumn(['25/02/2027', '26/02/2027', '02/27/2027', '03/02/2027']);

    expect(column.assumedReading).toBe('dayFirst');
  });
});

describe('number formats', () => {
  test.each([
    [-1234.5, '-$1,234.50', { prefix: '$', suffix: '', decimalCount: 2, isPercent: false }],
    [1234, '1.234 €', { prefix: '', suffix: ' €', decimalCount: 0, isPercent: false }],
    [0.125, '12.5%', { prefix: '', suffix: '%', decimalCount: 1, isPercent: true }],
  ])('reads the format of %d displayed as %s', (value, text, expected) => {
    expect(readColumn([{ value, text }]).numberFormat).toEqual(expected);
  });

  test.each([
    ['an unformatted fraction', ['1,200', '7.25']],
    ['a fraction below many whole amounts', [...repeatValue('$5', 30), '$7.25']],
  ])('keeps the decimals of %s', (_, cells) => {
    expect(readColumn(cells).numberFormat?.decimalCount).toBe(2);
  });

  test('gives mixed currencies no format', () => {
    expect(readColumn(['$5', '€5']).numberFormat).toBeUndefined();
  });
});

describe('short dotted texts', () => {
  test('are dates among dates', () => {
    const { rows } = createSheetTable([['Due'], ['4.1.27'], ['5.1.27'], ['24.12.26']]);

    expect(getColumnValues(rows, 'Due')).toEqual(['2027-01-04', '2027-01-05', '2026-12-24']);
  });

  test('are version numbers on their own', () => {
    expect(readColumn(['1.2.10', '1.2.11']).type).toBe('text');
  });
});

describe('Total rows', () => {
  function isTotal(row: CellInput[]) {
    return createSheetTable([['A', 'B', 'C'], row]).rows[0].isTotal ?? false;
  }

  test.each([
    'Total',
    'TOTAL:',
    'Grand total',
    'Food subtotal',
    'Total général',
    'Totale',
    'Summe',
  ])('marks a row labelled %s', (label) => {
    expect(isTotal([null, label, 50])).toBe(true);
  });

  test('marks a label with other words when its amounts are formulas', () => {
    expect(isTotal(['Total January', createFormulaCell(50)])).toBe(true);
  });

  test.each([
    ['a currency', ['Total', 50, 'EUR']],
    ['a note', ['Total', createFormulaCell(50), 'under budget']],
    ["its group's name", ['January', 'Total', createFormulaCell(50)]],
    ["its group's name and a typed subtotal", ['January', 'Subtotal', 50]],
    ['the label Average', ['Average', createFormulaCell(25)]],
  ])('marks a total with %s', (_, row) => {
    expect(isTotal(row)).toBe(true);
  });

  test.each([
    [['Average', 12]],
    [[7, 'Total', 60]],
    [['2027-01-09', 'Total', createFormulaCell(60)]],
    [['Total Recall', 1990]],
    [['Colgate Total', 3.5]],
    [['Total', 'Fuel', 60]],
    [['2027-01-09', 'Total', 60]],
    [['total', 'totale']],
  ])('does not mark %j', (row) => {
    expect(isTotal(row)).toBe(false);
  });
});

describe('rows of formulas alone', () => {
  function readRowsEndingWith(lastRow: CellInput[]) {
    return createSheetTable([['Item', 'Cost'], ['Lamp', 20], ['Rug', 30], lastRow]).rows;
  }

  test('marks a sum without a label as a total', () => {
    expect(readRowsEndingWith([null, createFormulaCell(50)])[2].isTotal).toBe(true);
  });

  test.each([
    ['a typed amount without a label', [null, 8]],
    ['a computed label and amount', [createFormulaCell(2027), createFormulaCell(50)]],
  ])('does not mark %s as a total', (_, row) => {
    expect(readRowsEndingWith(row)[2].isTotal).toBeUndefined();
  });

  test.each([
    ['zero', createFormulaCell(0)],
    ['an error', ERROR_CELL],
  ])('drops an unused row whose formula gives %s', (_, cell) => {
    expect(readRowsEndingWith([null, cell])).toHaveLength(2);
  });
});
