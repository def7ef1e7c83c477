import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createFormat } from '@/test/factories/configuration';
import {
  createNames,
  createScene,
  getBodyTexts,
  getNodes,
  getTextNode,
  getTexts,
  RULE_COLOR,
  type SceneOptions,
} from '@/test/factories/scene';
import { ERROR_CELL } from '@/test/factories/table';

const SUM = { function: 'sum', dateBucket: null, invertSign: false } as const;
const TOTAL_OPTIONS: SceneOptions = {
  layout: 'card',
  slots: { cell1: 'Gain' },
  rules: { aggregation: SUM },
};

test.each(['1x1', '1x2', '2x1', '2x2', '3x1', '3x2'] as const)(
  'arranges its cells as %s',
  (cardArrangement) => {
    const slots = Object.fromEntries([1, 2, 3, 4, 5, 6].map((number) => [`cell${number}`, 'Task']));

    const scene = createScene({ layout: 'card', slots, rules: { cardArrangement } });

    const labels = getNodes(scene, 'text').filter((node) => node.text === 'TASK');
    const rowCount = new Set(labels.map((label) => label.frame.y)).size;
    expect(`${rowCount}x${labels.length / rowCount}`).toBe(cardArrangement);
  },
);

test('shows the row of the current page', () => {
  const scene = createScene({
    layout: 'card',
    cells: { Task: createNames('Task', 3) },
    slots: { cell1: 'Task' },
    state: { pageIndex: 1 },
  });

  expect(getBodyTexts(scene)).toEqual(['TASK', 'Task 2']);
});

test("shows a total in its column's format", () => {
  const scene = createScene({ ...TOTAL_OPTIONS, cells: { Gain: ['$1,200.50', '$200.00'] } });

  expect(getBodyTexts(scene)).toEqual(['TOTAL GAIN', '$1,400.50']);
});

test('says when a total skipped a cell', () => {
  const scene = createScene({ ...TOTAL_OPTIONS, cells: { Gain: [1200, ERROR_CELL, 200] } });

  expect(getTexts(scene)).toContain('1 not counted');
});

test('colours a total that matches a rule on its column', () => {
  const rules = { aggregation: SUM, formats: [createFormat('Gain', 'lt', '0', RULE_COLOR)] };

  const scene = createScene({ ...TOTAL_OPTIONS, cells: { Gain: [5, -20] }, rules });

  expect(getTextNode(scene, '-15').color).toBe(RULE_COLOR);
});

test('lists the distinct values of a text column beside totals', () => {
  const scene = createScene({
    ...TOTAL_OPTIONS,
    cells: { Shop: ['Deli', 'Mart', 'Deli'] },
    slots: { cell1: 'Shop' },
  });

  expect(getBodyTexts(scene)).toEqual(['SHOP', 'Deli, Mart']);
});

test('counts a row that two totals skip once', () => {
  const scene = createScene({
    ...TOTAL_OPTIONS,
    cells: { Gain: [5, ERROR_CELL], Value: [50, ERROR_CELL] },
    slots: { cell1: 'Gain', cell2: 'Value' },
  });

  expect(getTexts(scene)).toContain('1 not counted');
});

test('a total reserves no second line on a small widget', () => {
  const getLabelFrame = (lineLimit: number) => {
    const options = { cells: { Gain: [5] }, size: WIDGET_SIZES.small, style: { lineLimit } };
    return getTextNode(createScene({ ...TOTAL_OPTIONS, ...options }), 'TOTAL GAIN').frame;
  };

  expect(getLabelFrame(2)).toEqual(getLabelFrame(1));
});
