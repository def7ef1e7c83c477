import { randomUUID } from 'node:crypto';

import { DEFAULT_STYLE, type Layout, type View } from '@/engine/configuration';
import { getSlots } from '@/engine/slots';
import { changeLayout } from '@/engine/views/change-layout';
import {
  createFilter,
  createMapping,
  createSort,
  createView,
  LAYOUTS,
} from '@/test/factories/configuration';
import { createAggregation, getMappedColumns, runView } from '@/test/factories/pipeline';
import { createTable } from '@/test/factories/table';

const TASKS = createTable({
  Task: ['Mop', 'Dust', 'Paint'],
  Note: ['Hall', 'Shelf', 'Door'],
  Status: ['Open', 'Open', 'Late'],
  Due: ['2027-01-08', '2027-01-09', '2027-01-10'],
  Cost: [5, 20, 134],
  Done: [true, false, false],
});
const WORDS = createTable({ Task: ['Mop', 'Mop'] });

function switchLayout(layout: Layout, view: Partial<View> = {}, table = TASKS) {
  return changeLayout(createView(view), { layout }, table, randomUUID);
}

describe.each([
  ['several columns', TASKS],
  ['one text column', WORDS],
])('with %s', (_, table) => {
  test.each(LAYOUTS)('fills the required slots of %s from every other layout', (layout) => {
    const views = LAYOUTS.map((previous) =>
      switchLayout(layout, switchLayout(previous, {}, table), table),
    );

    const unmappedSlots = views.flatMap((view) =>
      getSlots(view).filter((slot) => slot.isRequired && !getMappedColumns(view)[slot.name]),
    );

    expect(unmappedSlots).toEqual([]);
  });

  test('gives a Chart points', () => {
    expect(runView(table, switchLayout('chart', {}, table)).chart?.points).not.toHaveLength(0);
  });
});

test.each<[Layout, object]>([
  ['kanban', { kanbanColumn: 'Status', title: 'Task', subtitle: 'Note' }],
  ['calendar', { date: 'Due', title: 'Task' }],
  ['chart', { x: 'Status', y: 'Cost' }],
  ['flipCard', { front: 'Task', back: 'Note' }],
  ['table', { column1: 'Task', column2: 'Note', column3: 'Status' }],
])('maps %s by column names and types', (layout, expected) => {
  expect(getMappedColumns(switchLayout(layout))).toEqual(expected);
});

test("keeps the user's title column", () => {
  const view = switchLayout('grid', { mappings: [createMapping('title', 'Note')] });

  expect(getMappedColumns(view).title).toBe('Note');
});

test("gives a board the Status column that was the List's subtitle", () => {
  const view = switchLayout('kanban', { mappings: [createMapping('subtitle', 'Status')] });

  expect(getMappedColumns(view).kanbanColumn).toBe('Status');
});

test('keeps filters and sorts', () => {
  const rules = { filters: [createFilter('Done', 'unchecked')], sorts: [createSort('Due')] };

  expect(switchLayout('table', rules)).toMatchObject(rules);
});

test('drops a group rule that the layout cannot show', () => {
  expect(switchLayout('table', { group: { column: 'Status' } }).group).toBeNull();
});

test('drops a render type that the slot cannot draw', () => {
  const view = switchLayout('flow', { mappings: [createMapping('title', 'Task', 'speech')] });

  expect(view.mappings[0].render).toBe('text');
});

test("replaces a List's date value with a number in a Gauge", () => {
  const view = switchLayout('gauge', { mappings: [createMapping('value', 'Due')] });

  expect(getMappedColumns(view).value).toBe('Cost');
});

test('gives a Gauge a round maximum above its values', () => {
  expect(switchLayout('gauge').gaugeMax).toBe(200);
});

test('makes a Gauge without numbers show the share of checked rows', () => {
  const table = createTable({ Task: ['Mop', 'Dust'], Done: [true, false] });

  const { totals } = runView(table, switchLayout('gauge', {}, table));

  expect(totals).toMatchObject({ value: { value: 1 }, max: { value: 2 } });
});

test('turns a summed Chart into a Card of its total', () => {
  const mappings = [createMapping('x', 'Status'), createMapping('y', 'Cost')];

  const view = switchLayout('card', {
    layout: 'chart',
    mappings,
    aggregation: createAggregation(),
  });

  expect(runView(TASKS, view).totals).toEqual({ cell1: { value: 159, skippedCellCount: 0 } });
});

test.each([
  ['1x1', 1],
  ['3x2', 6],
] as const)('gives the %s Card arrangement %d mappings', (cardArrangement, expected) => {
  const view = changeLayout(
    switchLayout('card'),
    { layout: 'card', cardArrangement },
    TASKS,
    randomUUID,
  );

  expect(view.mappings).toHaveLength(expected);
});

test("applies the layout's default style except where the user changed it", () => {
  const view = switchLayout('flipCard', { style: { ...DEFAULT_STYLE, lineLimit: 7 } });

  expect(view.style).toMatchObject({ align: 'center', lineLimit: 7 });
});
