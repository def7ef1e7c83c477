import { findColumn, selectColumns } from '@/engine/table/columns';
import { createTable } from '@/test/factories/table';

test('finds a column in any letter case', () => {
  expect(findColumn([{ name: 'ÉTAT' }], 'état')).toEqual({ name: 'ÉTAT' });
});

test('prefers the column whose letter case matches', () => {
  expect(findColumn([{ name: 'Name' }, { name: 'name' }], 'name')).toEqual({ name: 'name' });
});

test('removes the cells and display text of unselected columns', () => {
  const table = createTable({ Name: ['Ana'], Salary: ['$50,000.00'] });

  expect(selectColumns(table, ['name']).rows).toEqual([{ id: 'row-1', cells: { Name: 'Ana' } }]);
});
