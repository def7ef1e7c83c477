import { NON_ASCII } from '@/engine/table/fold-text';
import { type DecimalReading, getDecimalReadings } from '@/engine/table/locale-readings';

const MAX_TEXT_LENGTH = 40;
/** The source of a regular expression. */
export const CURRENCY = [
  '[A-Z]{0,2}\\$(?: ?(?:US|CA))?',
  '[€£¥₹₩₽₺₪฿₫₴₦₱円元원]',
  'USD|EUR|GBP|CHF|JPY|CNY|CAD|AUD|NZD|INR|MXN|BRL|ARS|COP|CLP|SEK|NOK|DKK|PLN|CZK|HUF|ZAR|SGD|HKD',
  '(?:kr|Rs|Fr)\\.?|zł|Kč|Ft|[Ee]uros?',
].join('|');
const AFFIXED_NUMBER = new RegExp(
  `^([(+-]?) ?(?:${CURRENCY})? ?([(+-]?)([\\d.,' ]*\\d)(?:[eE]([+-]\\d{1,3}))? ?(\\)?) ?(?:(%)|${CURRENCY})?([)-]?)$`,
);
const SIGNS = new Map([
  ['', 1],
  ['+', 1],
  ['-', -1],
  ['()', -1],
]);

// The integer part is plain, grouped in threes, or (with a decimal point) grouped the Indian way.
// None starts with a zero, which keeps codes such as 007 as text.
const DIGIT_PATTERNS: Record<DecimalReading, RegExp> = {
  decimalPoint:
    /^(0?|[1-9]\d{0,14}|[1-9]\d{0,2}(?:[,' ]\d{3}){1,4}|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  decimalComma: /^(0?|[1-9]\d{0,14}|[1-9]\d{0,2}(?:[.' ]\d{3}){1,4})(?:,(\d+))?$/,
};
const INTERNATIONAL_PHONE_NUMBER = /^\+(?:\d ?){8,}$/;

/** Replaces typographic and full-width characters. NFKC on the whole text would read 5² as 52. */
export function normalizePunctuation(text: string): string {
  if (!NON_ASCII.test(text)) {
    return text;
  }
  return text
    .replace(/[\uff01-\uffe6]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f]/g, '')
    .replace(/[\u2010-\u2013\u2212]/g, '-')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'");
}

function matchAffixedNumber(text: string): RegExpExecArray | null {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = normalizePunctuation(text).trim().replace(/ {2,}/g, ' ');
  const match = AFFIXED_NUMBER.exec(normalizedText);
  return match && !INTERNATIONAL_PHONE_NUMBER.test(normalizedText) ? match : null;
}

function parseAffixedNumber(match: RegExpExecArray, reading: DecimalReading): number | null {
  const [, outerPrefix, innerPrefix, digits, exponent, innerSuffix, percent, outerSuffix] = match;
  const sign = SIGNS.get(outerPrefix + innerPrefix + innerSuffix + outerSuffix);
  const parts = DIGIT_PATTERNS[reading].exec(digits.trim());
  if (sign === undefined || !parts) {
    return null;
  }
  const integer = parts[1].replace(/\D/g, '');
  const fraction = parts[2] ?? '0';
  // Shifting the exponent is exact, where a division by 100 would round.
  const power = Number(exponent ?? 0) - (percent ? 2 : 0);
  const magnitude = Number(`${integer}.${fraction}e${power}`);
  if (!Number.isFinite(magnitude)) {
    return null;
  }
  return magnitude === 0 ? 0 : sign * magnitude;
}

/** Returns null when `text` is not a number under `reading`. `50%` is 0.5 and `(5)` is -5. */
export function parseNumberWithReading(text: string, reading: DecimalReading): number | null {
  const match = matchAffixedNumber(text);
  return match && parseAffixedNumber(match, reading);
}

/** Parses one value. `locale` decides only when the text fits both decimal separators. */
export function parseNumberText(text: string, locale: string): number | null {
  const match = matchAffixedNumber(text);
  if (!match) {
    return null;
  }
  const [reading, otherReading] = getDecimalReadings(locale);
  return parseAffixedNumber(match, reading) ?? parseAffixedNumber(match, otherReading);
}
