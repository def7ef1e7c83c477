import { parseCheckboxText } from '@/engine/table/checkbox-words';
import { parseDateText } from '@/engine/table/parse-date';
import { parseNumberText } from '@/engine/table/parse-number';
import type { ColumnType } from '@/engine/table/table';

const IMAGE_URL = /^https?:\/\/[^\s?#]+\.(?:png|jpe?g|gif|webp|avif|heic|bmp)(?:[?#]\S*)?$/i;
/** A number or date has a digit within its first characters, even after a weekday and a month. */
const EARLY_DIGIT = /^\D{0,24}[\d０-９]/;
const MAX_CHECKBOX_WORD_LENGTH = 'verdadero'.length;
/** A locale changes which value a text has, but not whether it has one. */
const ANY_LOCALE = 'en';
const PLACEHOLDER =
  /^(?:[-–—?.]+|n\/?[ad]|n\.[ad]\.|tb[acd]|none|null|nan|unknown|#[a-z/0]+[!?]|#n\/a)$/i;

/** Tests for text such as `n/a` or `TBD`, which stands for a missing value of any type. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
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
  if (parseNumberText(text, ANY_LOCALE) !== null) {
    return 'number';
  }
  return parseDateText(text, ANY_LOCALE) === null ? 'text' : 'date';
}
