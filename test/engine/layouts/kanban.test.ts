import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createScene, getBodyTexts, getTextNode, type SceneOptions } from '@/test/factories/scene';

const OPTIONS: SceneOptions = {
  layout: 'kanban',
  cells: { Task: ['Mop', 'Rake', 'Dust'], Status: ['To do', 'Done', 'To do'] },
  slots: { kanbanColumn: 'Status', title: 'Task' },
};

test.each(Object.entries(WIDGET_SIZES))(
  'shows each lane with its count and cards at the %s size',
  (_, size) => {
    expect(getBodyTexts(createScene({ ...OPTIONS, size }))).toEqual([
      'To do',
      '2',
      'Mop',
      'Dust',
      'Done',
      '1',
      'Rake',
    ]);
  },
);

test.each([
  ['small', 'x'],
  ['medium', 'y'],
] as const)('lanes of a %s widget share their %s', (sizeName, axis) => {
  const scene = createScene({ ...OPTIONS, size: WIDGET_SIZES[sizeName] });

  expect(getTextNode(scene, 'Done').frame[axis]).toBe(getTextNode(scene, 'To do').frame[axis]);
});

test('keeps the cards when the lane column is missing', () => {
  const scene = createScene({ layout: 'kanban', slots: OPTIONS.slots });

  expect(getBodyTexts(scene)).toEqual(['No value', '1', 'Mop']);
});
