import { arrangeThumbnails, THUMBNAIL_GAP } from '@/components/projects/thumbnail-layout';
import type { WidgetSize } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createWidget } from '@/test/factories/configuration';

const AVAILABLE_WIDTH = 254;

function arrangeSizes(sizes: WidgetSize[]) {
  const widgets = sizes.map((size) => createWidget({ size }));
  return arrangeThumbnails(widgets, AVAILABLE_WIDTH);
}

test.each<[WidgetSize[], WidgetSize[]]>([
  [[], []],
  [
    ['medium', 'medium', 'small'],
    ['medium', 'small'],
  ],
  [
    ['small', 'small', 'small', 'small'],
    ['small', 'small', 'small'],
  ],
  [['large', 'medium'], ['medium']],
  [
    ['small', 'large'],
    ['large', 'small'],
  ],
  [['large', 'large'], ['large']],
])('of the sizes %j, a card shows %j', (sizes, expectedSizes) => {
  expect(arrangeSizes(sizes).map(({ widget }) => widget.size)).toEqual(expectedSizes);
});

test('a row that is too wide is scaled to the available width', () => {
  const [firstWidth, secondWidth] = arrangeSizes(['medium', 'small']).map(
    ({ widget, scale }) => WIDGET_SIZES[widget.size].width * scale,
  );

  expect(firstWidth + THUMBNAIL_GAP + secondWidth).toBeCloseTo(AVAILABLE_WIDTH);
});
