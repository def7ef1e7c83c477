import { createFilter, createMapping } from '@/test/factories/configuration';
import { createAggregation, runView } from '@/test/factories/pipeline';
import { createSheetTable } from '@/test/factories/table';

const HEADER = ['Date', 'Category', 'Amount', 'Paid'];
const ROWS = [
  ['2027-01-03', 'Food', '12.50', 'yes'],
  ['2027-01-25', 'Rent', '1250.00', 'yes'],
  ['2027-01-08', 'Food', '7.25', 'yes'],
  ['2027-01-08', 'Food', '99.00', 'no'],
  ['2027-03-01', 'Food', '40.00', 'yes'],
];
const CLEAN_SHEET = [HEADER, ...ROWS];

function retypeColumn(name: string, retypeCell: (text: string, rowIndex: number) => string) {
  const rows = ROWS.map((row, rowIndex) =>
    row.map((text, index) => (HEADER[index] === name ? retypeCell(text, rowIndex) : text)),
  );
  return [HEADER, ...rows];
}

function retypeDates(locale: string, dateStyle: 'short' | 'long') {
  return retypeColumn('Date', (day) =>
    new Date(day).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }),
  );
}

function retypeAmounts(locale: string) {
  return retypeColumn('Amount', (amount) =>
    Number(amount).toLocaleString(locale, { style: 'currency', currency: 'EUR' }),
  );
}

function retypePaid(checked: string, unchecked: string) {
  return retypeColumn('Paid', (text) => (text === 'yes' ? checked : unchecked));
}

test.each([
  ['no change', CLEAN_SHEET],
  ['title rows', [['Household'], ['Updated weekly'], [], ...CLEAN_SHEET]],
  ['empty rows', CLEAN_SHEET.flatMap((row) => [[], row, [' ', '']])],
  ['an empty first column', CLEAN_SHEET.map((row) => ['', ...row])],
  ['reordered columns', CLEAN_SHEET.map((row) => [...row].reverse())],
  ['upper case', CLEAN_SHEET.map((row) => row.map((text) => text.toUpperCase()))],
  ['stray spaces', CLEAN_SHEET.map((row) => row.map((text) => ` ${text}\u00a0`))],
  ['mixed letter case', retypeColumn('Category', (text, index) => (index === 2 ? 'food' : text))],
  ['a Total row and a footnote', [...CLEAN_SHEET, ['', 'Total', '1408.75'], [], ['* estimated']]],
  ['a repeated header', [HEADER, ...ROWS.slice(0, 2), HEADER, ...ROWS.slice(2)]],
  ['a row of units', [HEADER, ['dd/mm/yyyy', '-', '(EUR)', 'yes/no'], ...ROWS]],
  ['a unit in each cell', retypeColumn('Amount', (text) => `${text} km`)],
  ['currency signs', retypeAmounts('en-GB')],
  ['decimal commas', retypeAmounts('de-DE')],
  ['spaces between thousands', retypeAmounts('fr-FR')],
  ['day-first dates', retypeDates('en-GB', 'short')],
  ['month-first dates', retypeDates('en-US', 'short')],
  ['dotted dates', retypeDates('de-DE', 'short')],
  ['Spanish dates', retypeDates('es-ES', 'long')],
  ['French dates', retypeDates('fr-FR', 'long')],
  ['Italian dates', retypeDates('it-IT', 'long')],
  ['German dates', retypeDates('de-DE', 'long')],
  ['x for yes', retypePaid('x', '')],
  ['Spanish checkbox words', retypePaid('Sí', 'No')],
  ['French checkbox words', retypePaid('oui', 'non')],
  ['German checkbox words', retypePaid('WAHR', 'FALSCH')],
])("charts this month's paid expenses from a sheet with %s", (_, rows) => {
  const { chart } = runView(createSheetTable(rows), {
    layout: 'chart',
    chartType: 'doughnut',
    mappings: [createMapping('x', 'Category'), createMapping('y', 'Amount')],
    filters: [createFilter('Date', 'thisMonth'), createFilter('Paid', 'checked')],
    aggregation: createAggregation(),
  });

  expect(chart?.points.map(({ label, value }) => `${label.toLowerCase()} ${value}`)).toEqual([
    'rent 1250',
    'food 19.75',
  ]);
});
