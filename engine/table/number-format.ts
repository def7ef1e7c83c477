import type { ColumnBuffer } from '@/engine/table/column-buffer';
import type { NumberFormat } from '@/engine/table/table';

const SAMPLE_SIZE = 20;
/** Bounds the decimals that an unformatted number, such as a third, gives to totals. */
const MAX_PLAIN_DECIMAL_COUNT = 2;
const SIGN_CHARACTERS = /[()+\u2212-]/g;
const DISPLAYED_NUMBER = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(\D*)$/;
const LAST_DIGIT_GROUP = /[.,](\d+)$/;

function readNumberFormat(value: number, displayText: string): NumberFormat | null {
  const match = DISPLAYED_NUMBER.exec(displayText.replace(SIGN_CHARACTERS, '').trim());
  if (!match) {
    return null;
  }
  const [, prefix, digits, suffix] = match;
  const isPercent = suffix.includes('%');
  const magnitude = Math.abs(isPercent ? value * 100 : value);
  // The last separator is a decimal one if that reading is the closer to the value.
  const groupLength = LAST_DIGIT_GROUP.exec(digits)?.[1].length ?? 0;
  const asInteger = Number(digits.replace(/\D/g, ''));
  const asDecimal = asInteger / 10 ** groupLength;
  const isDecimal = Math.abs(asDecimal - magnitude) <= Math.abs(asInteger - magnitude);
  return { prefix, suffix, decimalCount: isDecimal ? groupLength : 0, isPercent };
}

/** Reads the formats of the first numbers for which `getText` returns a text. */
function sampleFormats(
  { values, displayTexts }: ColumnBuffer,
  getText: (value: number, displayText: string | undefined) => string | undefined,
): NumberFormat[] {
  const formats: NumberFormat[] = [];
  for (let index = 0; index < values.length && formats.length < SAMPLE_SIZE; index++) {
    const value = values[index];
    if (typeof value !== 'number') {
      continue;
    }
    const text = getText(value, displayTexts[index]);
    const format = text ? readNumberFormat(value, text) : null;
    if (format) {
      formats.push(format);
    }
  }
  return formats;
}

/** Returns null when the column's first formatted numbers have no common prefix and suffix. */
export function inferNumberFormat(buffer: ColumnBuffer): NumberFormat | null {
  if (buffer.displayTexts.length === 0) {
    return null;
  }
  const formats = sampleFormats(buffer, (_, displayText) => displayText);
  const units = new Set(formats.map(({ prefix, suffix }) => prefix.trim() + suffix.trim()));
  if (units.size !== 1) {
    return null;
  }
  // Whole numbers at the top of a column must not round away the decimals of its total.
  const fractionFormats = sampleFormats(buffer, (value, displayText) =>
    Number.isInteger(value)
      ? undefined
      : (displayText ?? `${Number(value.toFixed(MAX_PLAIN_DECIMAL_COUNT))}`),
  );
  const decimalCounts = [...formats, ...fractionFormats].map((format) => format.decimalCount);
  return { ...formats[0], decimalCount: Math.max(...decimalCounts) };
}
