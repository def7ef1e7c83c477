import { randomUUID } from 'node:crypto';

import { suggestView } from '@/engine/views/suggest-view';
import {
  createSequence,
  getMappedColumns,
  PIPELINE_CONTEXT,
  repeatValue,
} from '@/test/factories/pipeline';
import { type CellInput, createSheetTable, createTable } from '@/test/factories/table';

function suggestFor(cellsByColumn: Record<string, CellInput[]>) {
  return suggestView(createTable(cellsByColumn), randomUUID, PIPELINE_CONTEXT.now);
}

function suggestForExpenses({
  header = ['Date', 'Item', 'Category', 'Amount'],
  day = '2027-01-05',
  amount = 5,
} = {}) {
  const rows = createSequence(3000).map((number) => [
    day,
    `Item ${number}`,
    number % 2 ? 'Food' : 'Rent',
    amount,
  ]);
  return suggestView(createSheetTable([header, ...rows]), randomUUID, PIPELINE_CONTEXT.now);
}

describe('expense log', () => {
  test("opens as a doughnut of this month's sums", () => {
    expect(suggestForExpenses()).toMatchObject({
      layout: 'chart',
      chartType: 'doughnut',
      aggregation: { function: 'sum', invertSign: false },
      filters: [{ column: 'Date', op: 'thisMonth' }],
    });
  });

  test.each([
    ['Date', 'Item', 'Category', 'Amount'],
    ['Fecha', 'Concepto', 'Categoría', 'Importe'],
    ['Date', 'Libellé', 'Catégorie', 'Montant'],
    ['Data', 'Descrizione', 'Categoria', 'Importo'],
  ])('with the columns %s, %s, %s and %s maps the last two', (...header) => {
    expect(getMappedColumns(suggestForExpenses({ header }))).toEqual({
      x: header[2],
      y: header[3],
    });
  });

  test('has no filter when this month has no rows', () => {
    expect(suggestForExpenses({ day: '2026-05-01' }).filters).toEqual([]);
  });

  test('inverts negative amounts', () => {
    expect(suggestForExpenses({ amount: -5 }).aggregation?.invertSign).toBe(true);
  });
});

describe('task list', () => {
  test.each(['Task', 'Tarea', 'Tâche', 'Attività'])('maps %s to the title', (title) => {
    const view = suggestFor({ Who: ['Ana'], [title]: ['Mop'], Due: ['2027-01-09'], Done: [false] });

    expect(getMappedColumns(view)).toEqual({
      title,
      checkbox: 'Done',
      value: 'Due',
      subtitle: 'Who',
    });
  });

  test('shows every row of a short list', () => {
    const view = suggestFor({ Task: ['Mop', 'Dust'], Due: ['2027-01-09'], Done: [true, false] });

    expect(view).toMatchObject({ layout: 'list', filters: [], sorts: [] });
  });

  test('shows the open tasks of a long list by date', () => {
    const view = suggestFor({ Task: ['Mop'], Due: ['2027-01-09'], Done: repeatValue(false, 50) });

    expect(view).toMatchObject({
      filters: [{ column: 'Done', op: 'unchecked' }],
      sorts: [{ column: 'Due', dir: 'asc' }],
    });
  });

  test.each([[[1, 0]], [[null]]])('treats a Done column of %j as a checkbox', (cells) => {
    expect(getMappedColumns(suggestFor({ Task: ['Mop'], Done: cells })).checkbox).toBe('Done');
  });
});

test.each([
  ['words and meanings', { Word: ['chien'], Meaning: ['dog'] }, { layout: 'flipCard' }],
  ['photos', { Name: ['Fern'], Photo: ['https://example.com/1'] }, { layout: 'grid' }],
  [
    'statuses',
    { Task: ['a', 'b', 'c', 'd'], Status: ['Open', 'Done', 'Open', 'Done'] },
    { layout: 'kanban' },
  ],
  ['measurements', { Date: ['2027-01-09'], Weight: [70] }, { layout: 'chart', chartType: 'line' }],
  ['birthdays', { Name: ['Ana'], Birthday: ['1990-01-09'] }, { recurrence: { kind: 'yearly' } }],
  [
    'regular tasks',
    { Task: ['Mop'], 'Last done': [null], 'Every (days)': [3] },
    { recurrence: { kind: 'interval', intervalColumn: 'Every (days)' } },
  ],
  ['other columns', { Colour: ['Red'] }, { layout: 'list', mappings: [{ column: 'Colour' }] }],
  ['no columns', {}, { layout: 'list', mappings: [] }],
])('suggests a view for %s', (_, cellsByColumn, expected) => {
  expect(suggestFor(cellsByColumn)).toMatchObject(expected);
});

test('sums the value of holdings, not their unit price', () => {
  const view = suggestFor({ Type: ['Fund'], Price: [5], Value: [50] });

  expect(getMappedColumns(view).y).toBe('Value');
});

test.each(['Amount', 'Debit', 'Money out'])(
  "sums a bank export's %s column, not its running balance",
  (amountName) => {
    const view = suggestFor({ Category: ['Food'], Balance: [950], [amountName]: [50] });

    expect(getMappedColumns(view).y).toBe(amountName);
  },
);

test.each([
  ['Weight', undefined],
  ['Balance', undefined],
  ['Spent', 'sum'],
])('aggregates two %s values of one day with %p', (name, expectedFunction) => {
  const view = suggestFor({ Date: repeatValue('2027-01-09', 2), [name]: [70, 71] });

  expect(view.aggregation?.function).toBe(expectedFunction);
});

test('groups spending by category, not by the type of payment', () => {
  const view = suggestFor({ Type: ['Card'], Category: ['Food'], Amount: [5] });

  expect(getMappedColumns(view).x).toBe('Category');
});

test.each([
  ['12,50 €', 'chart'],
  ['12,50', 'list'],
])('suggests for a category and the value %p a %s', (cellText, expectedLayout) => {
  expect(suggestFor({ Category: ['Food'], Somme: [cellText] }).layout).toBe(expectedLayout);
});

test.each(['#', 'No.', 'Nº'])('does not show the row number %p as a value', (name) => {
  const view = suggestFor({ [name]: [1], Team: ['Reds'], Points: [12] });

  expect(getMappedColumns(view).value).toBe('Points');
});

test('renders a rating column as stars', () => {
  const { mappings } = suggestFor({ Title: ['Emma'], Rating: [4] });

  expect(mappings[1]).toMatchObject({ slot: 'value', column: 'Rating', render: 'rating' });
});
