import fc from 'fast-check';

import { arrangeThumbnails, THUMBNAIL_GAP } from '@/components/projects/thumbnail-layout';
import type { WidgetSize } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { createWidget } from '@/test/factories/configuration';

function arrangeSizes(sizes: WidgetSize[], availableWidth = 324) {
  return arrangeThumbnails(
    sizes.map((size) => createWidget({ size })),
    availableWidth,
  );
}

test.each<{ sizes: WidgetSize[]; expected: WidgetSize[][] }>([
  { sizes: [], expected: [] },
  { sizes: ['medium', 'small', 'small'], expected: [['medium'], ['small']] },
  { sizes: ['small', 'small', 'medium', 'small'], expected: [['small'], ['small'], ['small']] },
  { sizes: ['medium', 'medium', 'medium'], expected: [['medium'], ['medium']] },
  { sizes: ['medium', 'large'], expected: [['large'], ['medium']] },
  { sizes: ['large', 'large', 'large'], expected: [['large'], ['large']] },
  { sizes: ['small', 'medium', 'large', 'small'], expected: [['large'], ['small', 'small']] },
])('arranges $sizes in columns', ({ sizes, expected }) => {
  const columns = arrangeSizes(sizes);

  expect(columns.map(({ widgets }) => widgets.map(({ size }) => size))).toEqual(expected);
});

test('any mix of sizes fits the available width', () => {
  const sizeLists = fc.array(fc.constantFrom<WidgetSize>('small', 'medium', 'large'));
  const property = fc.property(
    sizeLists,
    fc.integer({ min: 200, max: 900 }),
    (sizes, availableWidth) => {
      const rowWidth = arrangeSizes(sizes, availableWidth).reduce(
        (sum, { widgets, scale }) =>
          sum + THUMBNAIL_GAP + WIDGET_SIZES[widgets[0].size].width * scale,
        -THUMBNAIL_GAP,
      );

      expect(Math.round(rowWidth)).toBeLessThanOrEqual(availableWidth);
    },
  );

  fc.assert(property, { seed: 1 });
});
