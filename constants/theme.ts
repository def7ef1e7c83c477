export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F7F5EF',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  track: '#EAE6DC',
  border: '#E6E2D8',
  text: '#14191C',
  textMuted: '#5E686E',
  primary: '#09728F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF0F5',
  danger: '#C2342A',
  dangerContainer: '#FBEDEB',
  success: '#1B7548',
  premium: '#FFD84D',
  onPremium: '#3A3000',
  warning: '#6B5200',
  warningContainer: '#FFF1BF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Readonly<Record<ColorToken, string>>;

export const COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#131618',
    surface: '#1E2225',
    surfaceRaised: '#2A2F33',
    track: '#2E3438',
    border: '#2E3438',
    text: '#EDEFF0',
    textMuted: '#9CA4A9',
    primary: '#5BC2DE',
    onPrimary: '#062029',
    primaryContainer: '#1C333B',
    danger: '#FF8A7E',
    dangerContainer: '#3A2523',
    success: '#6FD6A0',
    premium: '#FFD84D',
    onPremium: '#3A3000',
    warning: '#FFD84D',
    warningContainer: '#37311A',
  },
};

export const PREVIEW_GRADIENTS: Record<ColorScheme, readonly [string, string, string]> = {
  light: ['#FFE9A0', '#CFE8D8', '#9FD3E3'],
  dark: ['#4A4020', '#1F3A36', '#123B4A'],
};

export const AVATAR_COLORS = ['#FFEB99', '#D6EBFB', '#FFDCE5', '#D8F0D0', '#FFD9B8'];

/**
 * Styles, not classes: a `shadow-*` class declares CSS variables, and nativewind remounts a
 * component that gains one after its first render.
 */
export const SHADOWS = {
  widget: { boxShadow: '0 6px 16px rgba(20, 25, 28, 0.14)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.24)' },
};
