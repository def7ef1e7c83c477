import type { Aggregation } from '@/engine/configuration';
import { getNumberLocale } from '@/engine/number-locale';
import { memoizeByKey } from '@/engine/table/memoize';
import type { Column, NumberFormat } from '@/engine/table/table';

export const PERCENT_FORMAT: NumberFormat = {
  prefix: '',
  suffix: '%',
  decimalCount: 0,
  isPercent: true,
};

/** Stands for a total that had no number to aggregate. */
const MISSING_TOTAL_TEXT = '–';
const DEFAULT_MAX_DECIMAL_COUNT = 2;
/** The most that `Intl.NumberFormat` accepts on every engine. */
const MAX_DECIMAL_COUNT = 20;
/** A smaller total is the floating-point error of amounts that cancel out. */
const MIN_SIGNIFICANT_MAGNITUDE = 1e-8;
const MIN_GROUPED_NUMBER = 1000;
const ZERO_DIGITS = /^[0.,]+$/;
const SEPARATORS = /(\D+)/;
// Within these bounds, floating-point error cannot make `Math.round` differ from Intl's rounding.
const MAX_SCALED_MAGNITUDE = 1e12;
const MAX_ROUNDING_DISTANCE = 0.49;

// Hermes does not support Intl's compact notation on every platform.
const COMPACT_UNITS = [
  { factor: 1e12, symbol: 'T' },
  { factor: 1e9, symbol: 'B' },
  { factor: 1e6, symbol: 'M' },
  { factor: 1e3, symbol: 'k' },
];

// Constructing a formatter costs far more than building a whole scene.
const getFormatters = memoizeByKey((locale: string) =>
  memoizeByKey((minDecimals: number) =>
    memoizeByKey(
      (maxDecimals: number) =>
        new Intl.NumberFormat(getNumberLocale(locale), {
          minimumFractionDigits: Math.min(minDecimals, MAX_DECIMAL_COUNT),
          maximumFractionDigits: Math.min(maxDecimals, MAX_DECIMAL_COUNT),
        }),
    ),
  ),
);

function formatDigits(
  value: number,
  locale: string,
  minDecimals: number,
  maxDecimals: number,
): string {
  return getFormatters(locale)(minDecimals)(maxDecimals).format(value);
}

function getMagnitude(value: number, format?: NumberFormat): number {
  return Math.abs(format?.isPercent ? value * 100 : value);
}

/** Returns the decimals that show two significant digits of a `magnitude` below 1. */
function countSignificantDecimals(magnitude: number): number {
  const isFraction = magnitude >= MIN_SIGNIFICANT_MAGNITUDE && magnitude < 1;
  return isFraction ? 1 - Math.floor(Math.log10(magnitude)) : 0;
}

function addAffixes(digits: string, value: number, format?: NumberFormat): string {
  const sign = value < 0 && !ZERO_DIGITS.test(digits) ? '-' : '';
  return `${sign}${format?.prefix ?? ''}${digits}${format?.suffix ?? ''}`;
}

/** Formats a computed number the way the source shows its column. */
export function formatNumber(
  value: number,
  format: NumberFormat | undefined,
  locale: string,
): string {
  const magnitude = getMagnitude(value, format);
  const maxDecimals =
    format?.decimalCount ??
    Math.max(DEFAULT_MAX_DECIMAL_COUNT, countSignificantDecimals(magnitude));
  const digits = formatDigits(magnitude, locale, format?.decimalCount ?? 0, maxDecimals);
  return addAffixes(digits, value, format);
}

/** Returns `1.0` in the digits and the decimal separator of `locale`. */
const formatSampleNumber = memoizeByKey((locale: string) => formatDigits(1, locale, 1, 1));

/** `pattern` alternates digit groups and separators, as in `['1', ',', '000']`. */
function fillPattern(pattern: readonly string[], digits: string): string {
  let endIndex = pattern[0].length;
  let text = digits.slice(0, endIndex);
  for (let index = 1; index < pattern.length; index += 2) {
    const startIndex = endIndex;
    endIndex += pattern[index + 1].length;
    text += pattern[index] + digits.slice(startIndex, endIndex);
  }
  return text;
}

/**
 * Like `formatNumber`, for all the cells of a column. An Intl call is slow, so numbers of equal
 * length share the separators of one call.
 */
export function createNumberFormatter(
  format: NumberFormat,
  locale: string,
): (value: number) => string {
  const { prefix, suffix, decimalCount } = format;
  const sampleText = formatSampleNumber(locale);
  const decimalSeparator = sampleText.charAt(1);
  const hasLatinDigits = sampleText.startsWith('1');
  if (!hasLatinDigits || decimalCount > MAX_DECIMAL_COUNT) {
    return (value) => formatNumber(value, format, locale);
  }
  const getPattern = memoizeByKey((digitCount: number) =>
    formatDigits(10 ** (digitCount - 1), locale, 0, 0).split(SEPARATORS),
  );
  const groupDigits = (digits: string): string => fillPattern(getPattern(digits.length), digits);
  const unit = 10 ** decimalCount;
  const scale = getMagnitude(unit, format);
  const negativePrefix = `-${prefix}`;
  return (value) => {
    // Without a JIT compiler a `Math.abs` call is slow, so `scaled` and `roundsSafely` avoid it.
    const scaled = (value < 0 ? -value : value) * scale;
    const rounded = Math.round(scaled);
    const roundsSafely = scaled === rounded || Math.abs(scaled - rounded) < MAX_ROUNDING_DISTANCE;
    if (roundsSafely && rounded < MAX_SCALED_MAGNITUDE) {
      const fraction = rounded % unit;
      const integer = (rounded - fraction) / unit;
      let text = value < 0 && rounded > 0 ? negativePrefix : prefix;
      text += integer < MIN_GROUPED_NUMBER ? `${integer}` : groupDigits(`${integer}`);
      if (decimalCount > 0) {
        text += decimalSeparator + `${fraction}`.padStart(decimalCount, '0');
      }
      return text + suffix;
    }
    return formatNumber(value, format, locale);
  };
}

/** Formats a number in few characters (`€1.8k`), for axes and other narrow spaces. */
export function formatCompactNumber(
  value: number,
  format: NumberFormat | undefined,
  locale: string,
): string {
  const magnitude = getMagnitude(value, format);
  const unit = COMPACT_UNITS.find(({ factor }) => magnitude >= factor);
  const scaled = magnitude / (unit?.factor ?? 1);
  const maxDecimals = scaled >= 100 ? 0 : Math.max(1, countSignificantDecimals(scaled));
  // An amount with cents has two decimals or none: £97.50, never £97.5.
  const hasCents = !unit && maxDecimals === 1 && format?.decimalCount === 2 && scaled % 1 !== 0;
  if (hasCents && !format.isPercent) {
    return formatNumber(value, format, locale);
  }
  const digits = formatDigits(scaled, locale, 0, maxDecimals);
  return addAffixes(digits + (unit?.symbol ?? ''), value, format);
}

/** Returns the format of `column`'s aggregate: a count has no unit, and a mean needs decimals. */
export function getTotalFormat(
  column: Column | null | undefined,
  aggregation: Aggregation | null,
): NumberFormat | undefined {
  const format = column?.numberFormat;
  if (!format || aggregation?.function === 'count') {
    return undefined;
  }
  const isRoundedMean = aggregation?.function === 'average' && format.decimalCount === 0;
  return isRoundedMean ? { ...format, decimalCount: DEFAULT_MAX_DECIMAL_COUNT } : format;
}

export function formatTotal(
  value: number | null,
  column: Column | null | undefined,
  aggregation: Aggregation | null,
  locale: string,
): string {
  return value === null
    ? MISSING_TOTAL_TEXT
    : formatNumber(value, getTotalFormat(column, aggregation), locale);
}
