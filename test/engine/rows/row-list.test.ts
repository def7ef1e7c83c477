import type { View } from '@/engine/configuration';
import { mergeColumns } from '@/engine/rows/merge-columns';
import { createRowSearch, listRowItems } from '@/engine/rows/row-list';
import { formatRowTexts, getRowOutline } from '@/engine/rows/row-outline';
import { createFilter, createMapping, createView } from '@/test/factories/configuration';
import { runView } from '@/test/factories/pipeline';
import { SCENE_ENVIRONMENT } from '@/test/factories/scene';
import { createTable } from '@/test/factories/table';

const TABLE = createTable({
  Item: ['Café au lait', 'Train', 'Bread'],
  Amount: [4, 30, 2],
  Category: ['Food', 'Travel', 'Food'],
  Date: ['2027-01-09', '2027-01-08', '2027-01-08'],
  Paid: [true, false, false],
});

function searchItems(query: string, view: Partial<View> = {}) {
  const searchRows = createRowSearch(TABLE.columns, SCENE_ENVIRONMENT);
  return listRowItems(
    runView(TABLE, view),
    (rows) => searchRows(rows, query),
    SCENE_ENVIRONMENT,
  ).map((item) =>
    item.type === 'group' ? `${item.label} (${item.rowCount})` : item.row.cells.Item,
  );
}

test.each([
  ['', ['Café au lait', 'Train', 'Bread']],
  ['CAFE', ['Café au lait']],
  ['yesterday food', ['Bread']],
  ['false', []],
])('the query %p matches %j', (query, expectedItems) => {
  expect(searchItems(query)).toEqual(expectedItems);
});

test('finds a Greek word by a prefix that ends in a capital sigma', () => {
  const { columns, rows } = createTable({ Word: ['Κόσμος'] });

  expect(createRowSearch(columns, SCENE_ENVIRONMENT)(rows, 'ΚΟΣ')).toEqual(rows);
});

test('lists only the groups with a match, and counts their matches', () => {
  expect(searchItems('bread', { group: { column: 'Category' } })).toEqual(['Food (1)', 'Bread']);
});

test.each<[Partial<View>, string[]]>([
  [
    { layout: 'list', mappings: [createMapping('title', 'Item'), createMapping('value', 'Date')] },
    ['Café au lait', '', 'Today'],
  ],
  [
    {
      layout: 'chart',
      mappings: [createMapping('x', 'Category'), createMapping('y', 'Amount')],
      filters: [createFilter('Date', 'thisMonth')],
    },
    ['Café au lait', 'Food · Today', '4'],
  ],
  [
    {
      layout: 'table',
      mappings: [
        createMapping('column1', 'Date'),
        createMapping('column2', 'Category'),
        createMapping('column3', 'Amount'),
      ],
    },
    ['Food', 'Today', '4'],
  ],
  [{ layout: 'list', mappings: [createMapping('title', 'Renamed')] }, ['Café au lait', '', '']],
])('view %# gives a row its title, subtitle and value', (overrides, expectedTexts) => {
  const view = createView(overrides);
  const { rows, slots } = runView(TABLE, view, { rowLimit: Infinity });

  const { title, subtitle, value } = formatRowTexts(
    rows[0],
    getRowOutline(view, slots, TABLE.columns),
    view,
    SCENE_ENVIRONMENT,
  );

  expect([title, subtitle, value]).toEqual(expectedTexts);
});

test('merging adds the missing columns and keeps the newer cells and rows', () => {
  const fullTable = createTable({ Item: ['Milk'], Note: ['Oat'] });

  const { rows } = mergeColumns(createTable({ Item: ['Cream', 'Eggs'] }), fullTable);

  expect(rows.map((row) => row.cells)).toEqual([{ Item: 'Cream', Note: 'Oat' }, { Item: 'Eggs' }]);
});
