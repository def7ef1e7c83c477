import { findDisplayText } from '@/engine/table/cell-values';
import type { ColumnDraft } from '@/engine/table/column-draft';
import { memoizeByKey } from '@/engine/table/memoize';
import type { NumberFormat, Row } from '@/engine/table/table';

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

function readCellFormat(row: Row, columnName: string): NumberFormat | null {
  const value = Number(row.cells[columnName]);
  const text =
    findDisplayText(row, columnName) ?? `${Number(value.toFixed(MAX_PLAIN_DECIMAL_COUNT))}`;
  return readNumberFormat(value, text);
}

/** Returns null when the column's first formatted numbers have no common prefix and suffix. */
export function inferNumberFormat({ name, rows, numberTexts }: ColumnDraft): NumberFormat | null {
  if (numberTexts.length === 0) {
    return null;
  }
  // The two samples usually hold the same rows.
  const readRowFormat = memoizeByKey((row: Row) => readCellFormat(row, name));

  /** Reads the formats of the first numbers whose row passes `isSampled`. */
  function sampleFormats(isSampled: (row: Row) => boolean): NumberFormat[] {
    const formats: NumberFormat[] = [];
    for (let index = 0; index < rows.length && formats.length < SAMPLE_SIZE; index++) {
      const row = rows[index];
      const format = typeof row.cells[name] === 'number' && isSampled(row) && readRowFormat(row);
      if (format) {
        formats.push(format);
      }
    }
    return formats;
  }

  const formats = sampleFormats((row) => findDisplayText(row, name) !== undefined);
  const units = new Set(formats.map(({ prefix, suffix }) => prefix.trim() + suffix.trim()));
  if (units.size !== 1) {
    return null;
  }
  // Whole numbers at the top of a column must not round away the decimals of its total.
  const fractionFormats = sampleFormats((row) => !Number.isInteger(row.cells[name]));
  const decimalCounts = [...formats, ...fractionFormats].map((format) => format.decimalCount);
  return { ...formats[0], decimalCount: Math.max(...decimalCounts) };
}
