import { LINE_HEIGHT_RATIOS } from '@/engine/scene/font-metrics';
import { alignFrame, countFittingItems, EPSILON, stackRows } from '@/engine/scene/frames';
import type { Frame, Size, TextNode } from '@/engine/scene/scene';
import { countLines, measureText, measureWidestText } from '@/engine/scene/text-metrics';
import type { Theme } from '@/engine/scene/theme';

export interface TextStyle extends Pick<
  TextNode,
  'fontFamily' | 'fontWeight' | 'fontSize' | 'align' | 'color' | 'opacity'
> {
  readonly lineLimit: number;
}

export interface StyledText {
  readonly text: string;
  readonly style: TextStyle;
}

/** More than ten lines of the smallest font hold. It bounds the work for very long cells. */
const MAX_TEXT_LENGTH = 1000;
/** With the `u` flag, this range matches only surrogates that are not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
const WHITESPACE_PATTERN = /[ \t\r\n]+/g;

const SECONDARY_SCALE = 0.85;
const CAPTION_SCALE = 0.76;
const MIN_READABLE_FONT_SIZE = 8;
const SHRINK_FACTOR = 0.92;

/** Swift's JSON decoder rejects a whole scene for one lone surrogate. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE_PATTERN, '');
}

/** Returns `text` as one well-formed paragraph of bounded length. */
export function sanitizeText(text: string): string {
  return removeLoneSurrogates(text.slice(0, MAX_TEXT_LENGTH))
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
}

export function getLineHeight(font: Pick<TextStyle, 'fontFamily' | 'fontSize'>): number {
  return font.fontSize * LINE_HEIGHT_RATIOS[font.fontFamily];
}

/** `ruleColor` is the colour of the format rule that matches the row, if any. */
export function getBodyStyle(theme: Theme, ruleColor?: string): TextStyle {
  return {
    fontFamily: theme.fontFamily,
    fontWeight: 'medium',
    fontSize: theme.fontSize,
    align: theme.align,
    color: ruleColor ? theme.getReadableColor(ruleColor) : theme.colors.text,
    opacity: 1,
    lineLimit: theme.lineLimit,
  };
}

function reduceFontSize(fontSize: number, scale: number): number {
  return Math.max(fontSize * scale, Math.min(fontSize, MIN_READABLE_FONT_SIZE));
}

export function getSecondaryStyle(theme: Theme, ruleColor?: string): TextStyle {
  return {
    ...getBodyStyle(theme, ruleColor),
    fontWeight: 'regular',
    fontSize: reduceFontSize(theme.fontSize, SECONDARY_SCALE),
    // A rule's colour may only just reach the minimum contrast, so it is never faded.
    opacity: ruleColor ? 1 : theme.secondaryOpacity,
    lineLimit: 1,
  };
}

/** The style of the small capitals above a value, a group or a column. */
export function getCaptionStyle(theme: Theme): TextStyle {
  const fontSize = reduceFontSize(theme.fontSize, CAPTION_SCALE);
  return { ...getSecondaryStyle(theme), fontWeight: 'bold', fontSize };
}

export function getHeadlineStyle(theme: Theme, scale: number, ruleColor?: string): TextStyle {
  return {
    ...getBodyStyle(theme, ruleColor),
    fontWeight: 'bold',
    fontSize: theme.fontSize * scale,
  };
}

function countVisibleLines(text: string, size: Size, style: TextStyle): number {
  const fittingLineCount = countFittingItems(size.height, getLineHeight(style));
  return countLines(text, style, size.width, Math.min(style.lineLimit, fittingLineCount));
}

/** Returns the height of `text` wrapped within `size`: 0 when it is empty, else at least a line. */
export function measureTextHeight(text: string, size: Size, style: TextStyle): number {
  return text === '' ? 0 : countVisibleLines(text, size, style) * getLineHeight(style);
}

function isTextComplete(text: string, size: Size, style: TextStyle): boolean {
  const lineLimit = Math.min(style.lineLimit, countFittingItems(size.height, getLineHeight(style)));
  if (lineLimit <= 1) {
    return measureText(text, style) <= size.width + EPSILON;
  }
  return (
    countLines(text, style, size.width, lineLimit + 1) <= lineLimit &&
    measureWidestText(text.split(' '), style) <= size.width
  );
}

/**
 * Reduces the font size until all of `text` fits `size`. It goes below `minFontSize` only as far as
 * one line needs to fit the height.
 */
export function fitTextStyle(
  text: string,
  size: Size,
  style: TextStyle,
  minFontSize: number = MIN_READABLE_FONT_SIZE,
): TextStyle {
  let fontSize = Math.min(style.fontSize, size.height / LINE_HEIGHT_RATIOS[style.fontFamily]);
  while (fontSize > minFontSize && !isTextComplete(text, size, { ...style, fontSize })) {
    fontSize = Math.max(fontSize * SHRINK_FACTOR, minFontSize);
  }
  return { ...style, fontSize };
}

/** Draws the whole lines of `text` that fit `frame`, centred vertically. */
export function drawText(text: string, frame: Frame, style: TextStyle): TextNode[] {
  const visibleText = sanitizeText(text);
  const lineHeight = getLineHeight(style);
  const hasRoom =
    lineHeight > 0 && frame.width > 0 && countFittingItems(frame.height, lineHeight) > 0;
  if (visibleText === '' || !hasRoom) {
    return [];
  }
  const lineCount = countVisibleLines(visibleText, frame, style);
  return [
    {
      type: 'text',
      frame: alignFrame(frame, { height: lineCount * lineHeight }),
      text: visibleText,
      color: style.color,
      opacity: style.opacity,
      fontFamily: style.fontFamily,
      fontWeight: style.fontWeight,
      fontSize: style.fontSize,
      align: style.align,
      lineHeight,
      lineCount,
    },
  ];
}

/** Draws `text` smaller, where it would otherwise be truncated. */
export function drawFittedText(text: string, frame: Frame, style: TextStyle): TextNode[] {
  return drawText(text, frame, fitTextStyle(text, frame, style));
}

/** Returns each text's height within `size`. Wrapping leaves a line for each text that follows. */
export function measureTextStack(texts: readonly StyledText[], size: Size): number[] {
  const minHeights = texts.map(({ text, style }) => (text === '' ? 0 : getLineHeight(style)));
  let spareHeight = minHeights.reduce((rest, height) => rest - height, size.height);
  return texts.map(({ text, style }, index) => {
    const maxHeight = minHeights[index] + spareHeight;
    const height = measureTextHeight(text, { width: size.width, height: maxHeight }, style);
    spareHeight = maxHeight - height;
    return height;
  });
}

/** Draws `texts` one below the other, centred vertically in `frame`. */
export function drawTextStack(texts: readonly StyledText[], frame: Frame): TextNode[] {
  const frames = stackRows(frame, measureTextStack(texts, frame));
  return texts.flatMap(({ text, style }, index) => drawText(text, frames[index], style));
}
