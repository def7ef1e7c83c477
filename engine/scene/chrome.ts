import { DEFAULT_STYLE } from '@/engine/configuration';
import { clampNumber, isCompact, isTall, isWide } from '@/engine/scene/frames';
import type { Frame, Size } from '@/engine/scene/scene';
import type { Theme } from '@/engine/scene/theme';

const PADDING = { horizontal: 14, top: 13, bottom: 9 };
const COMPACT_PADDING = { horizontal: 10, top: 9, bottom: 7 };

const MIN_CHROME_FONT_SIZE = 11;
const MAX_WIDE_CHROME_FONT_SIZE = 14.5;
const MAX_LARGE_CHROME_FONT_SIZE = 16;

/** Returns the widget's area inside its padding. */
export function getContentFrame(size: Size): Frame {
  const { horizontal, top, bottom } = isCompact(size) ? COMPACT_PADDING : PADDING;
  return {
    x: horizontal,
    y: top,
    width: Math.max(0, size.width - 2 * horizontal),
    height: Math.max(0, size.height - top - bottom),
  };
}

function getMaxChromeFontSize(size: Size): number {
  if (isCompact(size)) {
    return MIN_CHROME_FONT_SIZE;
  }
  if (!isWide(size)) {
    return DEFAULT_STYLE.fontSize;
  }
  return isTall(size) ? MAX_LARGE_CHROME_FONT_SIZE : MAX_WIDE_CHROME_FONT_SIZE;
}

/**
 * Returns the theme of the header, the footer and messages. They follow the font size only within
 * a range, so that a large font leaves room for the data.
 */
export function getChromeTheme(theme: Theme, size: Size): Theme {
  const fontSize = clampNumber(theme.fontSize, MIN_CHROME_FONT_SIZE, getMaxChromeFontSize(size));
  return { ...theme, fontSize };
}

/** Some Android launchers report a size of 0 × 0. */
export function resolveSize(size: Size, defaultSize: Size): Size {
  return size.width > 0 && size.height > 0 ? size : defaultSize;
}
