import { WIDGET_SIZES } from '@/engine/scene/scene';
import { addDays } from '@/engine/table/calendar-days';
import {
  createNames,
  createScene,
  getBodyTexts,
  getNodes,
  getTextNode,
  getTexts,
  type SceneOptions,
} from '@/test/factories/scene';

const OPTIONS: SceneOptions = {
  layout: 'calendar',
  cells: { Event: ['School', 'Concert'], Date: ['2027-01-05', '2027-01-12'] },
  slots: { date: 'Date', title: 'Event' },
};
const WEEKDAY_INITIALS = [...'MTWTFSS'];
const NEXT_ITEM = ['Concert', 'In 3 days'];

function listNumbers(first: number, count: number) {
  return Array.from({ length: count }, (_, index) => String(first + index));
}

test.each([
  ['small', 'today', ['9', 'SATURDAY', 'January']],
  ['medium', 'the week from Monday', [...WEEKDAY_INITIALS, ...listNumbers(4, 7)]],
  ['large', 'the month', ['January 2027', ...WEEKDAY_INITIALS, ...listNumbers(1, 31)]],
] as const)('a %s calendar shows %s and the next item', (sizeName, _, expected) => {
  expect(getBodyTexts(createScene({ ...OPTIONS, size: WIDGET_SIZES[sizeName] }))).toEqual([
    ...expected,
    ...NEXT_ITEM,
  ]);
});

test('marks a day that has an item with a dot', () => {
  const scene = createScene(OPTIONS);

  const [{ frame: dotFrame }] = getNodes(scene, 'rect');
  const dayFrame = getTextNode(scene, '5').frame;
  expect(dotFrame.x + dotFrame.width / 2).toBeCloseTo(dayFrame.x + dayFrame.width / 2);
});

test('counts only upcoming items as more, beyond the row cap', () => {
  const dates = Array.from({ length: 600 }, (_, index) => addDays('2027-01-09', index - 300));

  const scene = createScene({
    ...OPTIONS,
    cells: { Event: createNames('Event', 600), Date: dates },
  });

  expect(getTexts(scene)).toContain('+298 more');
});

test('says when nothing is coming up', () => {
  expect(getTexts(createScene({ ...OPTIONS, cells: { Event: [], Date: [] } }))).toContain(
    'Nothing coming up',
  );
});

test.each(['center', 'right'] as const)(
  'lines up %s-aligned titles beside unequal dates',
  (align) => {
    const cells = { Event: ['School', 'Concert'], Date: ['2027-01-09', '2027-01-12'] };

    const scene = createScene({ ...OPTIONS, cells, style: { align } });

    expect(getTextNode(scene, 'School').frame.width).toBe(
      getTextNode(scene, 'Concert').frame.width,
    );
  },
);
