import { WIDGET_SIZES } from '@/engine/scene/scene';
import {
  createNames,
  createScene,
  findAction,
  getBodyTexts,
  getTexts,
  type SceneOptions,
} from '@/test/factories/scene';

const DECK: SceneOptions = {
  layout: 'flipCard',
  cells: { Word: createNames('Word', 500), Meaning: createNames('Meaning', 500) },
  slots: { front: 'Word', back: 'Meaning' },
};

test.each([
  [false, ['WORD', 'Word 1', 'Tap to flip']],
  [true, ['MEANING', 'Meaning 1', 'Tap to flip back']],
])('shows one side when isFlipped is %s', (isFlipped, expected) => {
  expect(getBodyTexts(createScene({ ...DECK, state: { isFlipped } }))).toEqual(expected);
});

test('flips on a tap', () => {
  expect(findAction(createScene(DECK), 'Tap to flip')).toEqual({ type: 'flip' });
});

test('offers to speak a speech side', () => {
  const scene = createScene({ ...DECK, slots: { front: ['Word', 'speech'], back: 'Meaning' } });

  expect(findAction(scene, 'Read aloud: Word 1')).toMatchObject({
    url: expect.stringContaining('speakSlot=front'),
  });
});

test.each([
  ['Next', 199, 200],
  ['Next', 499, 0],
  ['Previous', 0, 499],
])('%s from page index %d selects %d', (label, pageIndex, expected) => {
  expect(findAction(createScene({ ...DECK, state: { pageIndex } }), label)).toEqual({
    type: 'selectPage',
    pageIndex: expected,
  });
});

test('shows a card beyond the row cap with its number', () => {
  const scene = createScene({ ...DECK, state: { pageIndex: 200 } });

  expect(getTexts(scene)).toEqual(expect.arrayContaining(['Word 201', '201 of 500']));
});

test('keeps the pager beside a warning at the small size', () => {
  const scene = createScene({ ...DECK, size: WIDGET_SIZES.small, warning: 'askOwner' });

  expect(findAction(scene, 'Next')).toEqual({ type: 'selectPage', pageIndex: 1 });
});
