import type { Style } from '@/engine/configuration';
import {
  BLACK,
  blendColors,
  ensureContrast,
  getContrast,
  isDarkColor,
  MIN_TEXT_CONTRAST,
  resolveColors,
  WHITE,
  type WidgetColors,
} from '@/engine/scene/colors';
import { isCompact } from '@/engine/scene/frames';
import type { SceneEnvironment } from '@/engine/scene/scene-input';
import { memoizeByKey } from '@/engine/table/memoize';

/** A view's style, resolved for one colour scheme and system text size. */
export interface Theme extends Pick<Style, 'fontFamily' | 'fontSize' | 'align' | 'lineLimit'> {
  readonly colors: WidgetColors;
  readonly onAccentColor: string;
  readonly secondaryOpacity: number;
  /** The background colour covers an image at this opacity. */
  readonly scrimOpacity: number;
  /** Adjusts a format rule's or a warning's colour so that it is readable on this background. */
  readonly getReadableColor: (color: string) => string;
}

/** Tiles and chips are the text colour at this opacity. */
export const SURFACE_OPACITY = 0.07;

const DEFAULT_SCRIM_OPACITY = 0.58;
/** A style's `fontColor` gets the first of these at which it is readable without adjustment. */
const SCRIM_OPACITIES = [DEFAULT_SCRIM_OPACITY, 0.66, 0.74, 0.82];
/** Black and white text tie at 4.58. Above that, the backdrop has the same tone as its scrim. */
const MIN_SCRIM_CONTRAST = 4.6;
const SCRIM_BLEND_STEP = 0.2;
/** WCAG's level for large text. At 4.5 over a white image, every rule's colour would be white. */
const MIN_IMAGE_RULE_CONTRAST = 3;
const COMPACT_FONT_SCALE = 0.88;
const SECONDARY_OPACITIES = [0.72, 0.86];

/** `backdrop` is the least favourable colour that can lie behind text. */
function assembleTheme(
  style: Style,
  environment: SceneEnvironment,
  colors: WidgetColors,
  backdrop: string,
): Theme {
  const secondaryOpacity = SECONDARY_OPACITIES.find(
    (opacity) =>
      getContrast(blendColors(colors.text, backdrop, opacity), backdrop) >= MIN_TEXT_CONTRAST,
  );

  const sizeScale = isCompact(environment.size) ? COMPACT_FONT_SCALE : 1;
  return {
    colors,
    onAccentColor: ensureContrast(colors.background, colors.accent),
    secondaryOpacity: secondaryOpacity ?? 1,
    scrimOpacity: DEFAULT_SCRIM_OPACITY,
    fontFamily: style.fontFamily,
    fontSize: style.fontSize * (environment.fontScale ?? 1) * sizeScale,
    align: style.align,
    lineLimit: style.lineLimit,
    getReadableColor: memoizeByKey((color: string) => ensureContrast(color, backdrop)),
  };
}

export function createTheme(style: Style, environment: SceneEnvironment): Theme {
  const colors = resolveColors(style, environment.colorScheme);
  const surface = blendColors(colors.text, colors.background, SURFACE_OPACITY);
  // On a mid-tone, the surface can call for light text while the background calls for dark text.
  const isSameTone = isDarkColor(surface) === isDarkColor(colors.background);
  return assembleTheme(style, environment, colors, isSameTone ? surface : colors.background);
}

/** Returns the least favourable colour behind text: a dark scrim over white, or the reverse. */
function getScrimBackdrop(scrimColor: string, opacity = DEFAULT_SCRIM_OPACITY): string {
  return blendColors(scrimColor, isDarkColor(scrimColor) ? WHITE : BLACK, opacity);
}

/** Darkens a dark `bgColor`, or lightens a light one, until text is readable over any image. */
function getScrimColor(bgColor: string): string {
  const [textColor, limitColor] = isDarkColor(bgColor) ? [WHITE, BLACK] : [BLACK, WHITE];
  let scrimColor = bgColor;
  while (getContrast(textColor, getScrimBackdrop(scrimColor)) < MIN_SCRIM_CONTRAST) {
    scrimColor = blendColors(limitColor, scrimColor, SCRIM_BLEND_STEP);
  }
  return scrimColor;
}

function getScrimOpacity(scrimColor: string, fontColor: string | null): number {
  if (fontColor === null) {
    return DEFAULT_SCRIM_OPACITY;
  }
  const isReadable = (opacity: number): boolean =>
    getContrast(fontColor, getScrimBackdrop(scrimColor, opacity)) >= MIN_TEXT_CONTRAST;
  return SCRIM_OPACITIES.find(isReadable) ?? Math.max(...SCRIM_OPACITIES);
}

/** Creates a theme whose text is readable over any image under a scrim of its background colour. */
export function createImageTheme(style: Style, environment: SceneEnvironment): Theme {
  const hasDarkText = style.fontColor !== null && isDarkColor(style.fontColor);
  const bgColor = style.bgColor ?? (hasDarkText ? WHITE : BLACK);
  const { text } = resolveColors({ ...style, bgColor }, environment.colorScheme);
  const background = getScrimColor(bgColor);
  const scrimOpacity = getScrimOpacity(background, style.fontColor);
  const backdrop = getScrimBackdrop(background, scrimOpacity);
  const colors = {
    background,
    text: ensureContrast(text, backdrop),
    accent: ensureContrast(style.accentColor ?? text, backdrop),
  };
  return {
    ...assembleTheme(style, environment, colors, backdrop),
    scrimOpacity,
    getReadableColor: memoizeByKey((color: string) =>
      ensureContrast(color, backdrop, MIN_IMAGE_RULE_CONTRAST),
    ),
  };
}
