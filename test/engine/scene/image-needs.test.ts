import type { Layout } from '@/engine/configuration';
import { getImageNeeds } from '@/engine/scene/image-needs';
import { createSceneInput } from '@/test/factories/scene';

const URLS = Array.from({ length: 150 }, (_, index) => `https://example.com/${index}.jpg`);

function listNeeds(layout: Layout, urls: readonly string[], pageIndex = 0) {
  const { result } = createSceneInput({
    layout,
    cells: { Photo: urls },
    slots: { title: 'Photo', image: ['Photo', 'image'] },
    state: { pageIndex },
  });
  return result ? getImageNeeds({ layout }, result) : [];
}

test('a Photo needs the pages from the current one onward, wrapping around', () => {
  expect(listNeeds('photo', URLS, 148).map((need) => need.url)).toEqual([
    ...URLS.slice(148),
    ...URLS.slice(0, 8),
  ]);
});

test('a List needs small copies for its first rows only', () => {
  expect(listNeeds('list', URLS)).toEqual(
    URLS.slice(0, 24).map((url) => ({ url, maxPixelSize: 128 })),
  );
});

test('an image that several rows share is needed once', () => {
  expect(listNeeds('grid', [URLS[0], URLS[0]])).toHaveLength(1);
});

test('a cell that is not a URL is not needed', () => {
  expect(listNeeds('photo', ['file:///private/photo.jpg', 'none'])).toEqual([]);
});

test('a layout without images needs none', () => {
  expect(listNeeds('flow', URLS)).toEqual([]);
});
