import type { View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { createMapping, createSort } from '@/test/factories/configuration';
import { repeatValue, runView } from '@/test/factories/pipeline';
import { createTable } from '@/test/factories/table';

const GROUPED: Partial<View> = { group: { column: 'A' } };
const KANBAN: Partial<View> = { layout: 'kanban', mappings: [createMapping('kanbanColumn', 'A')] };

/** Describes each group as `label shown/total`. */
function describeGroups(table: Table, view: Partial<View>) {
  return runView(table, view).groups?.map(
    (group) => `${group.label} ${group.rows.length}/${group.rowCount}`,
  );
}

test.each(['list', 'grid', 'flow'] as const)(
  'groups a %s, ignoring letter case and Unicode form',
  (layout) => {
    const table = createTable({ A: ['Café', 'Tea', ' CAFE\u0301'] });

    expect(describeGroups(table, { ...GROUPED, layout })).toEqual(['Café 2/2', 'Tea 1/1']);
  },
);

test('does not group a Table', () => {
  expect(runView(createTable({ A: [1] }), { ...GROUPED, layout: 'table' }).groups).toBeNull();
});

test('skips a group rule on a missing column', () => {
  expect(runView(createTable({ B: [1] }), GROUPED).groups).toBeNull();
});

test('puts the group of empty cells last, whatever the sort', () => {
  const table = createTable({ A: [null, 'Tea'], B: [1, 2] });

  expect(describeGroups(table, { ...GROUPED, sorts: [createSort('B')] })).toEqual([
    'Tea 1/1',
    ' 1/1',
  ]);
});

test('groups times by their day', () => {
  const table = createTable({ A: ['2027-01-09 08:00', '2027-01-09 17:00'] });

  expect(runView(table, GROUPED).groups).toHaveLength(1);
});

test('counts the rows of a group beyond the cap', () => {
  const table = createTable({ A: [...repeatValue('a', 150), ...repeatValue('b', 150), 'c'] });

  expect(describeGroups(table, GROUPED)).toEqual(['a 150/150', 'b 50/150']);
});

describe('Kanban', () => {
  const board = createTable({ A: ['Done', 'Review', 'To do'] });

  test('shares the cap between all columns', () => {
    const table = createTable({
      A: [...repeatValue('a', 500), ...repeatValue('b', 300), 'c', 'c'],
    });

    expect(describeGroups(table, KANBAN)).toEqual(['a 99/500', 'b 99/300', 'c 2/2']);
  });

  test('orders columns from not started to done', () => {
    expect(describeGroups(board, KANBAN)).toEqual(['To do 1/1', 'Review 1/1', 'Done 1/1']);
  });

  test("follows the order of a select column's options", () => {
    const columns = [{ ...board.columns[0], options: ['Review', 'Done', 'To do'] }];

    expect(describeGroups({ ...board, columns }, KANBAN)).toEqual([
      'Review 1/1',
      'Done 1/1',
      'To do 1/1',
    ]);
  });

  test('follows a sort on its own column', () => {
    expect(describeGroups(board, { ...KANBAN, sorts: [createSort('a')] })).toEqual([
      'Done 1/1',
      'Review 1/1',
      'To do 1/1',
    ]);
  });
});

test('ignores repeated and invisible spaces', () => {
  const table = createTable({ Category: ['Eating out', 'Eating  out', 'Eating out\u200b'] });

  expect(runView(table, { group: { column: 'Category' } }).groups).toHaveLength(1);
});
