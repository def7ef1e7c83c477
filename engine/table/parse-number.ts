import { collapseSpaces } from '@/engine/table/fold-text';
import { type DecimalReading, getDecimalReadings } from '@/engine/table/locale-readings';

const MAX_TEXT_LENGTH = 40;
const DIGIT_GROUP_LENGTH = 3;
/** The currencies that are written in letters alone. */
export const CURRENCY_WORDS = [
  ...'USD EUR GBP CHF JPY CNY CAD AUD NZD INR MXN BRL ARS COP CLP'.split(' '),
  ...'SEK NOK DKK PLN CZK HUF ZAR SGD HKD kr Rs Fr zł Kč Ft Euros euros Euro euro'.split(' '),
];
const NON_DOLLAR_SYMBOLS = '€£¥₹₩₽₺₪฿₫₴₦₱円元원';
/** The source of a regular expression. */
export const CURRENCY = [
  '[A-Z]{0,2}\\$(?: ?(?:US|CA))?',
  `[${NON_DOLLAR_SYMBOLS}]`,
  '(?:kr|Rs|Fr)\\.',
  ...CURRENCY_WORDS,
].join('|');
/** The lookahead saves trying each currency where a digit or nothing follows. */
const CURRENCY_MARK = `(?=\\D)(?:${CURRENCY})`;
const CURRENCY_SYMBOL = `[${NON_DOLLAR_SYMBOLS}$]`;
const AFFIXED_NUMBER = new RegExp(
  `^([(+-]?) ?(?:${CURRENCY_MARK})? ?([(+-]?)([\\d.,' ]*\\d)(?:[eE]([+-]\\d{1,3}))? ?(\\)?) ?(?:(%)|${CURRENCY_MARK})?([)-]?)$`,
);
const SIGNS = new Map([
  ['', 1],
  ['+', 1],
  ['-', -1],
  ['()', -1],
]);

// The integer part is grouped in threes, plain, or (with a decimal point) grouped the Indian way.
// None starts with a zero, which keeps codes such as 007 as text.
const DECIMAL_POINT_DIGITS =
  /([1-9]\d{0,2}(?:[,' ]\d{3}){1,4}|[1-9]\d{0,14}|[1-9]\d?(?:,\d\d)+,\d{3}|0?)(?:\.(\d+))?/;
const DECIMAL_COMMA_DIGITS = /([1-9]\d{0,2}(?:[.' ]\d{3}){1,4}|[1-9]\d{0,14}|0?)(?:,(\d+))?/;

/** Each pattern captures the integer part and the fraction. `prefix` and `suffix` capture nothing. */
function createDigitPatterns(prefix: string, suffix: string): Record<DecimalReading, RegExp> {
  return {
    decimalPoint: new RegExp(`^${prefix}${DECIMAL_POINT_DIGITS.source}${suffix}$`),
    decimalComma: new RegExp(`^${prefix}${DECIMAL_COMMA_DIGITS.source}${suffix}$`),
  };
}

const DIGIT_PATTERNS = createDigitPatterns('', '');
/** Digits with at most a leading minus sign and a currency symbol, as in `-$1,200` and `5,20 €`. */
const SIMPLE_AMOUNT_PATTERNS = createDigitPatterns(
  `-?(?:${CURRENCY_SYMBOL}\\s?)?(?=\\d)`,
  `(?:\\s?${CURRENCY_SYMBOL})?`,
);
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

/** Multiplies `parts`, a digit pattern's match, by `sign` and 10 ** `power`. Null is an overflow. */
function convertDigits(parts: RegExpExecArray, sign: number, power = 0): number | null {
  const { 1: groups, 2: fraction = '0' } = parts;
  const integer = groups.length > DIGIT_GROUP_LENGTH ? groups.replace(/\D/g, '') : groups;
  const decimal = `${integer}.${fraction}`;
  // Shifting the exponent is exact, where a division by 100 would round.
  const magnitude = Number(power === 0 ? decimal : `${decimal}e${power}`);
  if (magnitude === Infinity) {
    return null;
  }
  return magnitude === 0 ? 0 : sign * magnitude;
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
  const power = Number(exponent ?? 0) - (percent ? 2 : 0);
  return convertDigits(parts, sign, power);
}

/** Reads most amounts with one pattern, without normalizing `text`. Undefined is inconclusive. */
function parseSimpleAmount(text: string, reading: DecimalReading): number | null | undefined {
  const parts = text.length > MAX_TEXT_LENGTH ? null : SIMPLE_AMOUNT_PATTERNS[reading].exec(text);
  if (!parts) {
    return undefined;
  }
  return convertDigits(parts, text[0] === '-' ? -1 : 1);
}

/** Returns null when `text` is not a number under `reading`. `50%` is 0.5 and `(5)` is -5. */
export function parseNumberWithReading(text: string, reading: DecimalReading): number | null {
  const amount = parseSimpleAmount(text, reading);
  if (amount !== undefined) {
    return amount;
  }
  const match = matchAffixedNumber(text);
  return match && parseAffixedNumber(match, reading);
}

/** Parses one value. `locale` decides only when the text fits both decimal separators. */
export function parseNumberText(text: string, locale: string): number | null {
  const { 0: reading, 1: otherReading } = getDecimalReadings(locale);
  const amount = parseSimpleAmount(text, reading);
  if (amount !== undefined) {
    return amount;
  }
  const match = matchAffixedNumber(text);
  return match && (parseAffixedNumber(match, reading) ?? parseAffixedNumber(match, otherReading));
}
