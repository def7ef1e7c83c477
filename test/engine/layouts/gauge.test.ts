import { createScene, getBodyTexts, getTexts, type SceneOptions } from '@/test/factories/scene';
import { ERROR_CELL } from '@/test/factories/table';

const OPTIONS: SceneOptions = { layout: 'gauge', slots: { value: 'Saved', max: 'Target' } };

test.each([
  [72, 100, '72%'],
  [150, 100, '100%'],
  [-5, 100, '0%'],
  [999, 1000, '99%'],
  [5, 0, '0%'],
  [null, 100, '0%'],
])('shows %s of %d as %s', (value, max, expected) => {
  expect(
    getBodyTexts(createScene({ ...OPTIONS, cells: { Saved: [value], Target: [max] } }))[0],
  ).toBe(expected);
});

test('compares a total with the typed maximum', () => {
  const scene = createScene({
    layout: 'gauge',
    cells: { Saved: ['€100', '€150'] },
    slots: { value: 'Saved' },
    rules: {
      gaugeMax: 1000,
      aggregation: { function: 'sum', dateBucket: null, invertSign: false },
    },
  });

  expect(getBodyTexts(scene)).toEqual(['25%', '€250', 'of €1,000']);
});

test('asks for a maximum when it has none', () => {
  expect(
    getTexts(createScene({ layout: 'gauge', cells: { Saved: [5] }, slots: { value: 'Saved' } })),
  ).toContain('Set a maximum');
});

test('does not show an error cell as zero', () => {
  expect(
    getBodyTexts(createScene({ ...OPTIONS, cells: { Saved: [ERROR_CELL], Target: [10] } })),
  ).toEqual(['No numbers to show']);
});
