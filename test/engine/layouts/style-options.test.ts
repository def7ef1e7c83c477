import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createFormat } from '@/test/factories/configuration';
import { createScene, getTextNode, RULE_COLOR, type SceneOptions } from '@/test/factories/scene';

const LONG_TEXT = 'A title that goes on and on '.repeat(12).trim();

const TEXT_LAYOUTS: SceneOptions[] = [
  { layout: 'list' },
  { layout: 'grid' },
  { layout: 'flow' },
  { layout: 'card', slots: { cell1: 'Task' } },
  { layout: 'flipCard', slots: { front: 'Task', back: 'Cost' } },
  { layout: 'table', slots: { column1: 'Task' } },
  { layout: 'form', slots: { field1: 'Task' } },
  { layout: 'kanban', slots: { kanbanColumn: 'Cost', title: 'Task' } },
  {
    layout: 'gauge',
    slots: { value: 'Cost', max: 'Cost', title: 'Task' },
    size: WIDGET_SIZES.medium,
  },
  { layout: 'calendar', slots: { date: 'Due', title: 'Task' } },
  { layout: 'photo', slots: { image: ['Cost', 'image'], title: 'Task' } },
  { layout: 'qrCode', slots: { value: 'Cost', title: 'Task' }, size: WIDGET_SIZES.medium },
];
const CHART: SceneOptions = {
  layout: 'chart',
  slots: { x: 'Task', y: 'Cost' },
  rules: { chartType: 'pie' },
  size: WIDGET_SIZES.medium,
};

function drawTitle(options: SceneOptions, text = 'Mop') {
  const cells = { Task: [text], Cost: [5], Due: ['2027-01-09'] };
  return getTextNode(createScene({ size: WIDGET_SIZES.large, cells, ...options }), text);
}

describe.each([...TEXT_LAYOUTS, CHART])('$layout', (options) => {
  test('uses the font family', () => {
    expect(drawTitle({ ...options, style: { fontFamily: 'lora' } }).fontFamily).toBe('lora');
  });

  test('uses the font colour', () => {
    expect(drawTitle({ ...options, style: { fontColor: '#223366' } }).color).toBe('#223366');
  });

  test('scales with the font size', () => {
    const { fontSize } = drawTitle({ ...options, style: { fontSize: 8 } });

    expect(drawTitle({ ...options, style: { fontSize: 16 } }).fontSize).toBeCloseTo(2 * fontSize);
  });

  test('follows the alignment', () => {
    expect(drawTitle({ ...options, style: { align: 'right' } })).not.toEqual(drawTitle(options));
  });

  test("uses a matching rule's colour", () => {
    const rules = { ...options.rules, formats: [createFormat('Cost', 'gt', '1', RULE_COLOR)] };

    expect(drawTitle({ ...options, rules }).color).toBe(RULE_COLOR);
  });
});

describe.each(TEXT_LAYOUTS)('$layout', (options) => {
  test.each([1, 3])('wraps long text to a line limit of %d', (lineLimit) => {
    expect(drawTitle({ ...options, style: { lineLimit } }, LONG_TEXT).lineCount).toBe(lineLimit);
  });
});

test("text scales with the system's text size", () => {
  expect(drawTitle({ style: { fontSize: 10 }, fontScale: 1.5 }).fontSize).toBe(15);
});
