import { WIDGET_SIZES } from '@/engine/scene/scene';
import {
  createNames,
  createScene,
  getBodyTexts,
  getTexts,
  type SceneOptions,
} from '@/test/factories/scene';

const NAMES = createNames('Field', 8);
const OPTIONS: SceneOptions = {
  layout: 'form',
  cells: Object.fromEntries(NAMES.map((name) => [name, ['value', 'next value']])),
  slots: Object.fromEntries(NAMES.map((name, index) => [`field${index + 1}`, name])),
};

test.each(['medium', 'large'] as const)(
  'shows eight labels and values at the %s size',
  (sizeName) => {
    const scene = createScene({ ...OPTIONS, size: WIDGET_SIZES[sizeName] });

    expect(getBodyTexts(scene)).toEqual(NAMES.flatMap((name) => [name, 'value']));
  },
);

test('counts the fields that do not fit the small size, beside the pager', () => {
  expect(getTexts(createScene({ ...OPTIONS, size: WIDGET_SIZES.small }))).toContain('+5 col.');
});
