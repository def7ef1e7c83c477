import { collapseSpaces } from '@/engine/table/fold-text';
import { type DecimalReading, getDecimalReadings } from '@/engine/table/locale-readings';

const MAX_TEXT_LENGTH = 40;
/** The currencies that are written in letters alone. */
export const CURRENCY_WORDS = [
  ...'USD EUR GBP CHF JPY CNY CAD AUD NZD INR MXN BRL ARS COP CLP'.split(' '),
  ...'SEK NOK DKK PLN CZK HUF ZAR SGD HKD kr Rs Fr zł Kč Ft Euros euros Euro euro'.split(' '),
];
/** The source of a regular expression. */
export const CURRENCY = [
  '[A-Z]{0,2}\\$(?: ?(?:US|CA))?',
  '[€£¥₹₩₽₺₪฿₫₴₦₱円元원]',
  '(?:kr|Rs|Fr)\\.',
  ...CURRENCY_WORDS,
].join('|');
/** The lookahead saves trying each currency where a digit or nothing follows. */
const CURRENCY_MARK = `(?=\\D)(?:${CURRENCY})`;
const AFFIXED_NUMBER = new RegExp(
  `^([(+-]?) ?(?:${CURRENCY_MARK})? ?([(+-]?)([\\d.,' ]*\\d)(?:[eE]([+-]\\d{1,3}))? ?(\\)?) ?(?:(%)|${CURRENCY_MARK})?([)-]?)$`,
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
/** Matches every character that `normalizePunctuation` replaces, and no common currency symbol. */
const TYPOGRAPHIC_CHARACTER = /[^ -~€£¥₹]/;
const INTERNATIONAL_PHONE_NUMBER = /^\+(?:\d ?){8,}$/;

/** Replaces typographic and full-width characters. NFKC on the whole text would read 5² as 52. */
export function normalizePunctuation(text: string): string {
  if (!TYPOGRAPHIC_CHARACTER.test(text)) {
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
  const normalizedText = collapseSpaces(normalizePunctuation(text).trim());
  const isPhoneNumber =
    normalizedText[0] === '+' && INTERNATIONAL_PHONE_NUMBER.test(normalizedText);
  return isPhoneNumber ? null : AFFIXED_NUMBER.exec(normalizedText);
}

function parseAffixedNumber(match: RegExpExecArray, reading: DecimalReading): number | null {
  // Array destructuring would run an iterator, which takes longer than the match itself.
  const { 1: outerPrefix, 2: innerPrefix, 3: digits, 4: exponent } = match;
  const { 5: innerSuffix, 6: percent, 7: outerSuffix } = match;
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
