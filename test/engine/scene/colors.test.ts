import fc from 'fast-check';

import { DEFAULT_STYLE } from '@/engine/configuration';
import {
  blendColors,
  COLOR_PRESETS,
  ensureContrast,
  getContrast,
  resolveColors,
} from '@/engine/scene/colors';
import { createTheme } from '@/engine/scene/theme';
import { SCENE_ENVIRONMENT } from '@/test/factories/scene';

const PROPERTY_OPTIONS = { seed: 20_270_109 };
const hexColor = fc.nat(0xffffff).map((number) => `#${number.toString(16).padStart(6, '0')}`);

test.each([
  ['light', COLOR_PRESETS.white],
  ['dark', COLOR_PRESETS.black],
] as const)('automatic colours follow the %s scheme', (colorScheme, expected) => {
  expect(resolveColors(DEFAULT_STYLE, colorScheme)).toEqual(expected);
});

test.each(Object.entries(COLOR_PRESETS))(
  'the %s preset is readable',
  (_, { background, text, accent }) => {
    expect(
      Math.min(getContrast(text, background), getContrast(accent, background)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test('a font colour chosen with its background is kept', () => {
  const style = { ...DEFAULT_STYLE, bgColor: '#FFFFFF', fontColor: '#AAAAAA' };

  expect(resolveColors(style, 'dark').text).toBe('#AAAAAA');
});

test('a dark font colour is lightened on the automatic dark background', () => {
  const { text, background } = resolveColors({ ...DEFAULT_STYLE, fontColor: '#102040' }, 'dark');

  expect(getContrast(text, background)).toBeGreaterThanOrEqual(4.5);
});

test('ensureContrast keeps a colour that is already readable', () => {
  expect(ensureContrast('#C2342A', '#FFFFFF')).toBe('#C2342A');
});

test('a rule colour is readable on any background', () => {
  const property = fc.property(hexColor, hexColor, (color, bgColor) => {
    const theme = createTheme({ ...DEFAULT_STYLE, bgColor }, SCENE_ENVIRONMENT);

    expect(getContrast(theme.getReadableColor(color), bgColor)).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('automatic secondary text is readable on any background', () => {
  const property = fc.property(hexColor, (bgColor) => {
    const { colors, secondaryOpacity } = createTheme(
      { ...DEFAULT_STYLE, bgColor },
      SCENE_ENVIRONMENT,
    );

    expect(
      getContrast(blendColors(colors.text, bgColor, secondaryOpacity), bgColor),
    ).toBeGreaterThanOrEqual(4.5);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
