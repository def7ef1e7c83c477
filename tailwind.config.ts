// @ts-expect-error nativewind ships an empty declaration file for its preset.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS } from './constants/theme';

function convertToKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

// ThemeRoot sets these variables for the active colour scheme.
const tokenColors = Object.fromEntries(
  Object.keys(COLORS.light).map((token) => [convertToKebabCase(token), `var(--${token})`]),
);

export default {
  content: { relative: true, files: ['./{app,components,dev}/**/*.tsx'] },
  presets: [nativewindPreset],
  // nativewind lets the app override the system's scheme only in this mode.
  darkMode: 'class',
  // Android needs one family per weight, so `font-bold` selects a family and no `fontWeight`.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...tokenColors, transparent: 'transparent', white: '#FFFFFF', black: '#000000' },
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      borderRadius: { chip: '9px', button: '14px', card: '18px', widget: '22px', sheet: '28px' },
    },
  },
} satisfies Config;
