import { CHECKBOX_WORD_PAIRS, parseCheckboxText } from '@/engine/table/checkbox-words';
import { DATE_STOP_WORDS, MONTHS_BY_WORD, WEEKDAY_WORDS } from '@/engine/table/date-words';
import { foldAccents } from '@/engine/table/fold-text';
import { parseDateText } from '@/engine/table/parse-date';
import { CURRENCY_WORDS, parseNumberText } from '@/engine/table/parse-number';
import type { ColumnType } from '@/engine/table/table';

const IMAGE_URL = /^https?:\/\/[^\s?#]+\.(?:png|jpe?g|gif|webp|avif|heic|bmp)(?:[?#]\S*)?$/i;
/** A number or date has a digit within its first characters, even after a weekday and a month. */
const EARLY_DIGIT = /^\D{0,24}[\d０-９]/;
const MAX_CHECKBOX_WORD_LENGTH = 'verdadero'.length;
/** A locale changes which value a text has, but not whether it has one. */
const ANY_LOCALE = 'en';
const PLACEHOLDER_WORDS = ['na', 'nd', 'tba', 'tbc', 'tbd', 'none', 'null', 'nan', 'unknown'];
const PLACEHOLDER = new RegExp(
  `^(?:[-–—?.]+|n/[ad]|n\\.[ad]\\.|#[a-z/0]+[!?]|#n/a|${PLACEHOLDER_WORDS.join('|')})$`,
  'i',
);
/** Two or more letters of the Latin, Greek, Cyrillic, Arabic, Indic or East Asian scripts. */
const LEADING_WORD = /^[A-Za-z\u00c0-\u0dff\u3040-\ud7a3]{2,}/;
const DOLLAR_SIGNS = ['$', '＄'];
const VALUE_WORDS = new Set([
  ...MONTHS_BY_WORD.keys(),
  ...WEEKDAY_WORDS,
  ...DATE_STOP_WORDS,
  ...CHECKBOX_WORD_PAIRS.flat().map((word) => foldAccents(word ?? '')),
  ...CURRENCY_WORDS.map(foldAccents),
  ...PLACEHOLDER_WORDS,
  'http',
  'https',
]);

/** Tests for text such as `n/a` or `TBD`, which stands for a missing value of any type. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

/** Tests for a first word with which no number, date, URL, checkbox or placeholder starts. */
export function startsWithOrdinaryWord(text: string): boolean {
  const word = LEADING_WORD.exec(text)?.[0];
  // Any letters can precede a dollar sign, as in `NZ$5`.
  return (
    word !== undefined &&
    !VALUE_WORDS.has(foldAccents(word)) &&
    !DOLLAR_SIGNS.includes(text[word.length])
  );
}

/** Returns the type of value that the trimmed `text` spells. */
export function getTextType(text: string): ColumnType {
  if (IMAGE_URL.test(text)) {
    return 'image';
  }
  if (!EARLY_DIGIT.test(text)) {
    const isCheckbox = text.length <= MAX_CHECKBOX_WORD_LENGTH && parseCheckboxText(text) !== null;
    return isCheckbox ? 'boolean' : 'text';
  }
  if (startsWithOrdinaryWord(text)) {
    return 'text';
  }
  if (parseNumberText(text, ANY_LOCALE) !== null) {
    return 'number';
  }
  return parseDateText(text, ANY_LOCALE) === null ? 'text' : 'date';
}
