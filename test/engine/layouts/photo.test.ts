import {
  createScene,
  findAction,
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
