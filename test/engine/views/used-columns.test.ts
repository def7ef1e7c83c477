import type { View } from '@/engine/configuration';
import { replaceColumn } from '@/engine/views/replace-column';
import {
  getMissingColumns,
  getToggleColumns,
  getUsedColumns,
  getViewColumns,
} from '@/engine/views/used-columns';
import {
  createFilter,
  createFormat,
  createMapping,
  createSort,
  createView,
  createWidget,
} from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';

const INTERVAL = { kind: 'interval', dateColumn: 'Last', intervalColumn: 'Every' } as const;
const VIEW = createView({
  filters: [createFilter('Done', 'unchecked')],
  sorts: [createSort('Rank')],
  formats: [createFormat('Status', 'eq', 'Late', '#FF0000')],
  group: { column: 'Room' },
  recurrence: INTERVAL,
});
const VIEW_COLUMNS = ['Task', 'Done', 'Rank', 'Status', 'Room', 'Last', 'Every'];

test('lists the columns of every slot and rule', () => {
  expect(getViewColumns(VIEW)).toEqual(VIEW_COLUMNS);
});

test('ignores a mapping and a group rule that the layout lacks', () => {
  expect(getViewColumns(createView({ layout: 'chart', group: { column: 'Room' } }))).toEqual([]);
});

test('lists a column once across widgets', () => {
  expect(getUsedColumns([createWidget(), createWidget()])).toEqual(['Task']);
});

test('reports the used columns that a table lacks', () => {
  const view = createView({ sorts: [createSort('Rank')] });

  expect(getMissingColumns([view], createTable({ TASK: [] }).columns)).toEqual(['Rank']);
});

test.each(VIEW_COLUMNS)('replaces the use of %s and no other', (name) => {
  const view = replaceColumn(VIEW, name.toUpperCase(), 'New');

  expect(getViewColumns(view)).toEqual(
    VIEW_COLUMNS.map((other) => (other === name ? 'New' : other)),
  );
});

test.each<[string, Partial<View>, string[]]>([
  ['a List checkbox', { mappings: [createMapping('checkbox', 'Done', 'checkbox')] }, ['Done']],
  [
    'a Table checkbox',
    { layout: 'table', mappings: [createMapping('column2', 'Paid', 'checkbox')] },
    ['Paid'],
  ],
  ['a List without a checkbox', {}, []],
  ['a List with interval recurrence', { recurrence: INTERVAL }, ['Last']],
  ['a Grid with interval recurrence', { layout: 'grid', recurrence: INTERVAL }, []],
])('finds the toggle columns of %s', (_, view, expected) => {
  expect(getToggleColumns([{ views: [createView(view)] }])).toEqual(expected);
});
