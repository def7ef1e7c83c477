import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Style } from '@/engine/configuration';
import type { ColorScheme } from '@/engine/scene/scene';

extend([a11yPlugin]);

export interface WidgetColors {
  readonly background: string;
  readonly text: string;
  readonly accent: string;
}

export const COLOR_PRESETS = {
  white: { background: '#FFFFFF', text: '#14191C', accent: '#09728F' },
  black: { background: '#1B1F22', text: '#F2F4F5', accent: '#5BC2DE' },
  teal: { background: '#0A5568', text: '#FFFFFF', accent: '#FFD84D' },
  yellow: { background: '#FFEB99', text: '#3A3000', accent: '#6B5200' },
  orange: { background: '#FFD9B8', text: '#43230A', accent: '#9A4508' },
  pink: { background: '#FFDCE5', text: '#471426', accent: '#AD2452' },
  green: { background: '#D8F0D0', text: '#15351B', accent: '#1F6B33' },
  blue: { background: '#D6EBFB', text: '#0F2C45', accent: '#155E9C' },
} satisfies Record<string, WidgetColors>;

export type ColorPresetName = keyof typeof COLOR_PRESETS;

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** WCAG level AA for body text. */
export const MIN_TEXT_CONTRAST = 4.5;

const LIGHTNESS_STEP = 0.03;

export function getContrast(color: string, background: string): number {
  return colord(color).contrast(background);
}

export function isDarkColor(color: string): boolean {
  return getContrast(WHITE, color) > getContrast(BLACK, color);
}

/** Returns the colour that results from drawing `color` at `opacity` over `background`. */
export function blendColors(color: string, background: string, opacity: number): string {
  const top = colord(color).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b'): number =>
    top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

/** Changes the lightness of `color`, keeping its hue, until it reaches `minContrast`. */
export function ensureContrast(
  color: string,
  background: string,
  minContrast: number = MIN_TEXT_CONTRAST,
): string {
  if (getContrast(color, background) >= minContrast) {
    return color;
  }
  const direction = isDarkColor(background) ? 1 : -1;
  for (let amount = LIGHTNESS_STEP; amount < 1; amount += LIGHTNESS_STEP) {
    const candidate = colord(color)
      .lighten(direction * amount)
      .toHex();
    if (getContrast(candidate, background) >= minContrast) {
      return candidate.toUpperCase();
    }
  }
  return direction > 0 ? WHITE : BLACK;
}

function getAutomaticColors(background: string): WidgetColors {
  const preset = Object.values(COLOR_PRESETS).find(
    (candidate) => candidate.background === background.toUpperCase(),
  );
  if (preset) {
    return preset;
  }
  const { text, accent } = isDarkColor(background) ? COLOR_PRESETS.black : COLOR_PRESETS.white;
  return {
    background,
    text: ensureContrast(text, background),
    accent: ensureContrast(accent, background),
  };
}

/**
 * Fills in a style's automatic colours. A colour chosen together with the background is kept as it
 * is. One chosen for an automatic background is adjusted, since that changes with `colorScheme`.
 */
export function resolveColors(
  style: Pick<Style, 'bgColor' | 'fontColor' | 'accentColor'>,
  colorScheme: ColorScheme,
): WidgetColors {
  if (style.bgColor !== null) {
    const { text, accent } = getAutomaticColors(style.bgColor);
    return {
      background: style.bgColor,
      text: style.fontColor ?? text,
      accent: style.accentColor ?? accent,
    };
  }
  const { background, text, accent } =
    colorScheme === 'dark' ? COLOR_PRESETS.black : COLOR_PRESETS.white;
  return {
    background,
    text: ensureContrast(style.fontColor ?? text, background),
    accent: ensureContrast(style.accentColor ?? accent, background),
  };
}
