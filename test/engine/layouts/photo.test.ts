import { BLACK, WHITE } from '@/engine/scene/colors';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import {
  createScene,
  findAction,
  getContrastOverImage,
  getNodes,
  getTextNode,
  getTexts,
  IMAGE_URL,
  LOCAL_IMAGE,
  type SceneOptions,
} from '@/test/factories/scene';

const OPTIONS: SceneOptions = {
  layout: 'photo',
  cells: { Photo: [IMAGE_URL, 'https://example.com/missing.jpg'], Place: ['Dolomites', 'Tatras'] },
  slots: { image: ['Photo', 'image'], title: 'Place' },
};

test('the photo fills the widget', () => {
  const scene = createScene(OPTIONS);

  expect(getNodes(scene, 'image')).toMatchObject([{ image: LOCAL_IMAGE, frame: scene.size }]);
});

test('the title is light over a photo in light mode', () => {
  expect(getTextNode(createScene(OPTIONS), 'Dolomites').color).toBe('#F2F4F5');
});

test('tabs stay reachable over a photo', () => {
  const scene = createScene({ ...OPTIONS, viewNames: ['Photos', 'List'] });

  expect(findAction(scene, 'List')).toEqual({ type: 'selectView', viewId: 'view-2' });
});

test('a row whose photo is missing keeps its title and the pager', () => {
  const scene = createScene({ ...OPTIONS, state: { pageIndex: 1 } });

  expect(getTexts(scene)).toEqual(['Home', 'Tatras', 'Updated 09:41', '2 of 2']);
});

test.each(Object.entries(WIDGET_SIZES))(
  'every text is readable over a white photo at the %s size',
  (_, size) => {
    const scene = createScene({ ...OPTIONS, size });

    const contrasts = getNodes(scene, 'text').map((node) => getContrastOverImage(scene, node));
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

test('an inactive tab is readable over a white photo', () => {
  const scene = createScene({ ...OPTIONS, viewNames: ['Photos', 'List'] });

  expect(getContrastOverImage(scene, getTextNode(scene, 'List'))).toBeGreaterThanOrEqual(4.5);
});

test.each(['#FFD166', '#7A1FA2'])('the title keeps fontColor %s over a photo', (fontColor) => {
  const scene = createScene({ ...OPTIONS, style: { fontColor } });

  expect(getTextNode(scene, 'Dolomites').color).toBe(fontColor);
});

test.each(['#FFD166', '#7A1FA2', '#E02020', '#808080'])(
  'the title is readable over a white and a black photo with fontColor %s',
  (fontColor) => {
    const scene = createScene({ ...OPTIONS, style: { fontColor } });

    const contrasts = [WHITE, BLACK].map((imageColor) =>
      getContrastOverImage(scene, getTextNode(scene, 'Dolomites'), imageColor),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
