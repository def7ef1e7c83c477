import type { Operator } from '@/engine/configuration';
import { getDisplayText } from '@/engine/table/cell-values';
import { createFilter } from '@/test/factories/configuration';
import { runView } from '@/test/factories/pipeline';
import { type CellInput, createTable, ERROR_CELL, getColumnValues } from '@/test/factories/table';

function filterTexts(cells: CellInput[], op: Operator, value: string | null, locale = 'en-US') {
  const filters = [createFilter('a', op, value)];
  const { rows } = runView(createTable({ A: cells }, locale), { filters }, { locale });
  return rows.map((row) => getDisplayText(row, 'A'));
}

test.each<[Operator, string | null, CellInput[], string[]]>([
  ['eq', ' late ', ['Late', 'LATE', 'Later'], ['Late', 'LATE']],
  ['eq', 'cafe\u0301', ['Café', 'Cafe'], ['Café']],
  ['eq', '5.0', ['$5.00', 50], ['$5.00']],
  ['eq', '0.3', [{ value: 0.1 + 0.2, text: '0.30' }], ['0.30']],
  ['eq', '7', ['007', '7'], ['7']],
  ['eq', 'a', ['a', 'constructor', '__proto__'], ['a']],
  ['eq', 'to do', ['To\tdo', 'Todo'], ['To\tdo']],
  ['eq', 'yes', [true, false], ['TRUE']],
  ['neq', 'Done', ['done', 'Open', null], ['Open', '']],
  ['contains', 'MILK', ['Oat milk', 'Ｍｉｌｋ', 'Tea'], ['Oat milk', 'Ｍｉｌｋ']],
  ['contains', 'コーヒー', ['ｺｰﾋｰ豆', 'お茶'], ['ｺｰﾋｰ豆']],
  ['contains', 'ΚΟΣ', ['ΚΟΣΜΟΣ', 'κοσμος', 'ΟΔΟΣ'], ['ΚΟΣΜΟΣ', 'κοσμος']],
  ['contains', 'Maße', ['MAẞE', 'Masse'], ['MAẞE']],
  ['contains', '.*', ['a.*b', 'ab'], ['a.*b']],
  ['gt', '5', [5, 20, 'n/a', null, true, ERROR_CELL], ['20']],
  ['lt', '5', [5, -1, 'n/a', null, false, ERROR_CELL], ['-1']],
  ['gt', '5', ['free', 'ask', '$20'], ['$20']],
  ['gt', '50%', ['40%', '60%'], ['60%']],
  ['gt', 'many', [5], []],
  ['lt', null, [-5], []],
  ['empty', null, [' ', 0, false, ERROR_CELL], ['']],
  ['notEmpty', null, [null, 0, ERROR_CELL], ['0', '#N/A']],
  ['checked', null, ['x', null, 'no'], ['x']],
  ['unchecked', null, ['x', null, 'no'], ['', 'no']],
])('%s %j on %j keeps %j', (op, value, cells, expected) => {
  expect(filterTexts(cells, op, value)).toEqual(expected);
});

test('compares decimal-comma text as numbers and displays it as typed', () => {
  expect(filterTexts(['7,125', '80', '1.050,40'], 'gt', '100', 'de-DE')).toEqual(['1.050,40']);
});

test('reads a stored JavaScript number alike in every locale', () => {
  expect(filterTexts([1, 2], 'gt', '1.125', 'de-DE')).toEqual(['2']);
});

test('keeps only the rows that match every filter', () => {
  const table = createTable({
    Due: ['2027-01-08', '2027-01-09', '2027-01-09', '2027-01-11'],
    Done: [false, false, true, false],
  });
  const filters = [createFilter('Done', 'unchecked'), createFilter('Due', 'onOrBeforeToday')];

  const { rows } = runView(table, { filters });

  expect(getColumnValues(rows, 'Due')).toEqual(['2027-01-08', '2027-01-09']);
});

test.each(['eq', 'neq', 'empty'] as const)(
  'matches no row and names the column when %s reads a missing one',
  (op) => {
    const filters = [createFilter('Visibility', op, 'Public')];

    const result = runView(createTable({ Audience: ['Public'] }), { filters });

    expect(result).toMatchObject({ rows: [], missingFilterColumn: 'Visibility' });
  },
);
