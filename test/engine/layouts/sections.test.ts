import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createNames, createScene, getBodyTexts, getTextNode } from '@/test/factories/scene';

const GROUP_RULES = { group: { column: 'Room' } };

test.each(['list', 'grid', 'flow'] as const)('a grouped %s has headers with counts', (layout) => {
  const scene = createScene({
    layout,
    cells: { Task: ['Mop', 'Rake', 'Dust'], Room: ['Hall', null, 'Hall'] },
    rules: GROUP_RULES,
    size: WIDGET_SIZES.large,
  });

  expect(getBodyTexts(scene)).toEqual(['HALL · 2', 'Mop', 'Dust', 'NO VALUE · 1', 'Rake']);
});

test('a header is left out when none of its rows fits', () => {
  const scene = createScene({
    cells: { Task: createNames('Task', 4), Room: createNames('Room', 4) },
    rules: GROUP_RULES,
  });

  expect(getBodyTexts(scene)).toEqual(['ROOM 1 · 1', 'Task 1', 'ROOM 2 · 1', 'Task 2']);
});

test.each([
  ['grid', 6, 2],
  ['grid', 3, 1],
  ['flow', 4, 1],
  ['flow', 10, 3],
] as const)('a medium %s arranges %d rows in %d lines', (layout, rowCount, lineCount) => {
  const names = createNames('Task', rowCount);

  const scene = createScene({ layout, cells: { Task: names } });

  expect(new Set(names.map((name) => getTextNode(scene, name).frame.y)).size).toBe(lineCount);
});
