import { WIDGET_SIZES } from '@/engine/scene/scene';
import {
  createScene,
  getBodyTexts,
  getTextNode,
  getTexts,
  type SceneOptions,
} from '@/test/factories/scene';

const OPTIONS: SceneOptions = {
  layout: 'table',
  cells: { Book: ['Middlemarch'], Pages: [880], Author: ['George Eliot'] },
  slots: { column1: 'Book', column2: 'Pages', column3: 'Author' },
};

test('shows a header row above the rows', () => {
  expect(getBodyTexts(createScene(OPTIONS))).toEqual([
    'BOOK',
    'PAGES',
    'AUTHOR',
    'Middlemarch',
    '880',
    'George Eliot',
  ]);
});

test('aligns numbers to the right', () => {
  expect(getTextNode(createScene(OPTIONS), '880').align).toBe('right');
});

test('keeps the leading columns that fit the small size', () => {
  expect(getBodyTexts(createScene({ ...OPTIONS, size: WIDGET_SIZES.small }))).toEqual([
    'BOOK',
    'PAGES',
    'Middlemarch',
    '880',
  ]);
});

test('counts the columns that do not fit', () => {
  expect(getTexts(createScene({ ...OPTIONS, size: WIDGET_SIZES.small }))).toContain('+1 col.');
});

test('tells a screen reader about the columns that do not fit', () => {
  const scene = createScene({ ...OPTIONS, size: WIDGET_SIZES.small });

  expect(scene.accessibilitySummary).toContain('+1 column.');
});
