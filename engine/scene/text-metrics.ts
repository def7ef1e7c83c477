import { ADVANCE_WIDTHS, FIRST_CODE_POINT, LAST_CODE_POINT } from '@/engine/scene/font-metrics';
import { EPSILON } from '@/engine/scene/frames';
import type { TextNode } from '@/engine/scene/scene';

type Font = Pick<TextNode, 'fontFamily' | 'fontWeight' | 'fontSize'>;

/** Platforms round glyph positions differently, and an underestimate would truncate the text. */
const SAFETY_FACTOR = 1.02;
/** Every glyph of a monospaced font rounds the same way, so the errors add up. */
const MONOSPACE_SAFETY_FACTOR = 1.04;
const SAFETY_MARGIN_EMS = 0.1;
const MEDIUM_WEIGHT_FACTOR = 1.02;

/** Typical advance widths beyond ASCII, in hundredths of an em, by each range's last code point. */
const RANGE_WIDTHS = [
  { lastCodePoint: 0xbf, width: 60 }, // Latin-1 signs
  { lastCodePoint: 0xde, width: 75 }, // Accented capitals
  { lastCodePoint: 0x2ff, width: 60 }, // Other Latin letters
  { lastCodePoint: 0x36f, width: 0 }, // Combining marks
  { lastCodePoint: 0x1fff, width: 66 }, // Greek, Cyrillic, Hebrew, Arabic and Indic scripts
  { lastCodePoint: 0x200f, width: 0 }, // Joiners and direction marks
  { lastCodePoint: 0x22ff, width: 70 }, // Punctuation, currency signs and operators
  { lastCodePoint: 0x2bff, width: 125 }, // Symbols that are drawn as emoji
  { lastCodePoint: 0xd7ff, width: 100 }, // CJK
  { lastCodePoint: 0xdfff, width: 65 }, // Each half of a surrogate pair, mostly emoji
];
const FULL_WIDTH = 100;

function measureAdvance(text: string, font: Font): number {
  const widths = ADVANCE_WIDTHS[font.fontFamily][font.fontWeight === 'bold' ? 'bold' : 'regular'];
  let advance = 0;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    advance +=
      code <= LAST_CODE_POINT ? (widths[code - FIRST_CODE_POINT] ?? 0) : getRangeWidth(code);
  }
  const weightFactor = font.fontWeight === 'medium' ? MEDIUM_WEIGHT_FACTOR : 1;
  return (advance / FULL_WIDTH) * font.fontSize * weightFactor;
}

function getRangeWidth(code: number): number {
  return RANGE_WIDTHS.find((range) => code <= range.lastCodePoint)?.width ?? FULL_WIDTH;
}

/** Estimates the width that `text` needs on one line. It is proportional to the font size. */
export function measureText(text: string, font: Font): number {
  const factor = font.fontFamily === 'jetBrainsMono' ? MONOSPACE_SAFETY_FACTOR : SAFETY_FACTOR;
  return text === '' ? 0 : measureAdvance(text, font) * factor + SAFETY_MARGIN_EMS * font.fontSize;
}

export function measureWidestText(texts: readonly string[], font: Font): number {
  return texts.reduce((widest, text) => Math.max(widest, measureText(text, font)), 0);
}

/** Estimates the lines that `text` takes when wrapped at `width`, from 1 to `lineLimit`. */
export function countLines(text: string, font: Font, width: number, lineLimit: number): number {
  if (lineLimit <= 1 || width <= 0) {
    return 1;
  }
  const spaceWidth = measureAdvance(' ', font);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = measureAdvance(word, font);
    if (lineWidth > 0 && lineWidth + wordWidth > width + EPSILON) {
      lineCount += 1;
      lineWidth = 0;
    }
    // A word that is wider than a line, as CJK text often is, breaks between characters.
    const breakCount = Math.floor(wordWidth / (width + EPSILON));
    lineCount += breakCount;
    lineWidth += wordWidth - breakCount * width + spaceWidth;
    if (lineCount >= lineLimit) {
      return lineLimit;
    }
  }
  return lineCount;
}
