import type { ColumnBuffer } from '@/engine/table/column-buffer';
import type { NumberFormat } from '@/engine/table/table';

const SAMPLE_SIZE = 20;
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

/** Returns null when the column's first formatted numbers have no common prefix and suffix. */
export function inferNumberFormat({ values, displayTexts }: ColumnBuffer): NumberFormat | null {
  const formats: NumberFormat[] = [];
  for (let index = 0; index < displayTexts.length && formats.length < SAMPLE_SIZE; index++) {
    const value = values[index];
    const text = displayTexts[index];
    const format = typeof value === 'number' && text ? readNumberFormat(value, text) : null;
    if (format) {
      formats.push(format);
    }
  }
  const units = new Set(formats.map(({ prefix, suffix }) => prefix.trim() + suffix.trim()));
  if (units.size !== 1) {
    return null;
  }
  return { ...formats[0], decimalCount: Math.max(...formats.map((format) => format.decimalCount)) };
}
