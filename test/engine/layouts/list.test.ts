import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createFormat } from '@/test/factories/configuration';
import {
  createNames,
  createScene,
  findAction,
  getBodyTexts,
  getNodes,
  getTextNode,
  getTexts,
  RULE_COLOR,
} from '@/test/factories/scene';

test("shows a row's title, subtitle and value", () => {
  const scene = createScene({
    cells: { Task: ['Mop'], Room: ['Hall'], Cost: ['€12,50'] },
    slots: { title: 'Task', subtitle: 'Room', value: 'Cost' },
  });

  expect(getBodyTexts(scene)).toEqual(['Mop', 'Hall', '€12,50']);
});

test('shows whole rows at 300 × 110 and counts the rest, beyond the row cap', () => {
  const scene = createScene({
    cells: { Task: createNames('Task', 250) },
    size: { width: 300, height: 110 },
  });

  expect(getTexts(scene)).toEqual(['Home', 'Task 1', 'Task 2', 'Updated 09:41', '+248 more']);
});

test('colours only the rows that a rule matches', () => {
  const scene = createScene({
    cells: { Task: ['Mop', 'Dust'], Status: ['Open', 'Late'] },
    rules: { formats: [createFormat('Status', 'eq', 'Late', RULE_COLOR)] },
  });

  expect(getNodes(scene, 'text').filter((node) => node.color === RULE_COLOR)).toMatchObject([
    { text: 'Dust' },
  ]);
});

test('leaves a missing column blank', () => {
  expect(getBodyTexts(createScene({ slots: { title: 'Task', value: 'Removed' } }))).toEqual([
    'Mop',
  ]);
});

test('moves the value below a long title at the small size', () => {
  const scene = createScene({
    cells: { Task: ['Pay the electricity bill'], Due: ['2027-01-08'] },
    slots: { title: 'Task', value: 'Due' },
    size: WIDGET_SIZES.small,
  });

  expect(getTextNode(scene, 'Yesterday').frame.x).toBe(
    getTextNode(scene, 'Pay the electricity bill').frame.x,
  );
});

test.each([
  ['2027-01-09', 'Untick Water'],
  ['2027-01-08', 'Tick Water'],
  [null, 'Tick Water'],
])('a regular task last done on %s offers "%s" without a mapped checkbox', (lastDone, label) => {
  const scene = createScene({
    cells: { Task: ['Water'], Last: [lastDone], Every: [3] },
    rules: { recurrence: { kind: 'interval', dateColumn: 'last', intervalColumn: 'Every' } },
  });

  expect(findAction(scene, label)).toMatchObject({ type: 'toggleCell', slot: 'checkbox' });
});

test.each(['center', 'right'] as const)(
  'lines up %s-aligned titles beside unequal values',
  (align) => {
    const scene = createScene({
      cells: { Task: ['Mop', 'Tile'], Cost: ['€5', '€1,249.50'] },
      slots: { title: 'Task', value: 'Cost' },
      style: { align },
    });

    expect(getTextNode(scene, 'Mop').frame.width).toBe(getTextNode(scene, 'Tile').frame.width);
  },
);

test('a monospaced value fits when each glyph is rounded up to a whole point', () => {
  const scene = createScene({
    cells: { Task: ['Tile'], Cost: ['$1,249.50'] },
    slots: { title: 'Task', value: 'Cost' },
    style: { fontFamily: 'jetBrainsMono' },
  });

  const { text, fontSize, frame } = getTextNode(scene, '$1,249.50');
  expect(frame.width).toBeGreaterThan(text.length * Math.ceil(0.6 * fontSize));
});
