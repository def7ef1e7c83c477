import type { View } from '@/engine/configuration';
import { getSharedTable } from '@/engine/views/shared-table';
import { createFilter, createView } from '@/test/factories/configuration';
import { PIPELINE_CONTEXT } from '@/test/factories/pipeline';
import { createTable, getColumnValues } from '@/test/factories/table';

const TABLE = createTable({
  Task: ['Mop', 'Gift', 'Tax'],
  Date: ['1990-01-09', '1990-06-01', null],
  Cost: ['$5', '$50', '$500'],
});
const MOP_VIEW = { filters: [createFilter('Task', 'eq', 'Mop')] };
const YEARLY = { kind: 'yearly', dateColumn: 'Date', intervalColumn: null } as const;

function shareViews(views: Partial<View>[], table = TABLE) {
  return getSharedTable(table, [{ views: views.map(createView) }], PIPELINE_CONTEXT);
}

test('shares only the used columns of the matching rows, under their ids', () => {
  expect(shareViews([MOP_VIEW])).toEqual({
    columns: [{ name: 'Task', type: 'text' }],
    rows: [{ id: 'row-1', cells: { Task: 'Mop' } }],
  });
});

test('shares the rows that pass any one view', () => {
  const { rows } = shareViews([{ filters: [createFilter('Cost', 'gt', '100')] }, MOP_VIEW]);

  expect(getColumnValues(rows, 'Task')).toEqual(['Mop', 'Tax']);
});

test('ignores relative date filters', () => {
  expect(shareViews([{ filters: [createFilter('Date', 'today')] }]).rows).toHaveLength(3);
});

test.each(['eq', 'today'] as const)('shares no row when %s reads a missing column', (op) => {
  expect(shareViews([{ filters: [createFilter('Gone', op, 'a')] }]).rows).toEqual([]);
});

test('shares the original dates of a recurring view', () => {
  const { rows } = shareViews([
    { recurrence: YEARLY, filters: [createFilter('Date', 'notEmpty')] },
  ]);

  expect(getColumnValues(rows, 'Date')).toEqual(['1990-01-09', '1990-06-01']);
});

test('shares a recurring row that passes a fixed date only later', () => {
  const { rows } = shareViews([
    { recurrence: YEARLY, filters: [createFilter('Date', 'gt', '2027-03-01')] },
  ]);

  expect(getColumnValues(rows, 'Task')).toContain('Mop');
});

test('does not share a row whose date without a year fails a filter', () => {
  const table = createTable({ Task: ['Mop', 'Gift'], Date: ['4 Jan', '20 Jun'] });

  const { rows } = shareViews([{ filters: [createFilter('Date', 'lt', '2027-03-01')] }], table);

  expect(getColumnValues(rows, 'Task')).toEqual(['Mop']);
});

test('omits the select options of rows that are not shared', () => {
  const columns = [{ ...TABLE.columns[0], options: ['Mop', 'Gift', 'Tax'] }];

  expect(shareViews([MOP_VIEW], { ...TABLE, columns }).columns[0].options).toEqual(['Mop']);
});

test('shares nothing without views', () => {
  expect(shareViews([])).toEqual({ columns: [], rows: [] });
});
