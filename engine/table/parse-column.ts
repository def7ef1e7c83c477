import { findDisplayText } from '@/engine/table/cell-values';
import { parseCheckboxText } from '@/engine/table/checkbox-words';
import { type ColumnDraft, listTexts, writeDisplayText } from '@/engine/table/column-draft';
import { getDateOrders, getDecimalReadings } from '@/engine/table/locale-readings';
import { parseDateWithOrder } from '@/engine/table/parse-date';
import { parseNumberWithReading } from '@/engine/table/parse-number';
import { sampleEvenly } from '@/engine/table/sample-evenly';
import type { AssumedReading, CellValue, ColumnType } from '@/engine/table/table';
import { splitQuantity } from '@/engine/table/units';
import { parseYearlessDay } from '@/engine/table/yearless-dates';

const READING_SAMPLE_SIZE = 13;

export interface ColumnReading {
  readonly type: ColumnType;
  /** Follows each number. */
  readonly unit?: string;
  readonly isYearless?: boolean;
}

interface ParsedTexts {
  /** In the order of the texts; null where a text has no value of the column's type. */
  readonly values: readonly CellValue[];
  readonly assumedReading?: AssumedReading;
}

/** Returns undefined unless a sampled text fits only `reading`, and no text fits only `otherReading`. */
function parseUniformTexts<Reading extends AssumedReading>(
  texts: readonly string[],
  parseText: (text: string, reading: Reading) => CellValue,
  [reading, otherReading]: readonly [Reading, Reading],
): CellValue[] | undefined {
  const hasEvidence = sampleEvenly(texts, READING_SAMPLE_SIZE).some(
    (text) => parseText(text, otherReading) === null && parseText(text, reading) !== null,
  );
  if (!hasEvidence) {
    return undefined;
  }
  const values = texts.map((text) => parseText(text, reading));
  const hasConflict =
    values.includes(null) &&
    values.some((value, index) => value === null && parseText(texts[index], otherReading) !== null);
  return hasConflict ? undefined : values;
}

/** Texts that fit only one reading decide for the column. `localeReading` breaks a tie. */
function parseWithOneReading<Reading extends AssumedReading>(
  texts: readonly string[],
  parseText: (text: string, reading: Reading) => CellValue,
  [localeReading, otherReading]: readonly [Reading, Reading],
): ParsedTexts {
  // Most columns fit one reading throughout, which saves parsing each text twice.
  const uniformValues =
    parseUniformTexts(texts, parseText, [localeReading, otherReading]) ??
    parseUniformTexts(texts, parseText, [otherReading, localeReading]);
  if (uniformValues) {
    return { values: uniformValues };
  }
  const candidates = texts.map((text) => ({
    local: parseText(text, localeReading),
    other: parseText(text, otherReading),
  }));
  const differing = candidates.filter(({ local, other }) => local !== other);
  const localCount = differing.filter(({ other }) => other === null).length;
  const otherCount = differing.filter(({ local }) => local === null).length;
  const usesLocale = localCount >= otherCount;
  const values = candidates.map(({ local, other }) =>
    usesLocale ? (local ?? other) : (other ?? local),
  );

  const hasAmbiguousText = differing.length > localCount + otherCount;
  const hasNoEvidence = localCount === 0 && otherCount === 0;
  const hasConflict = localCount > 0 && otherCount > 0;
  if (hasAmbiguousText && (hasNoEvidence || hasConflict)) {
    return { values, assumedReading: usesLocale ? localeReading : otherReading };
  }
  return { values };
}

function parseTexts(texts: readonly string[], type: ColumnType, locale: string): ParsedTexts {
  if (type === 'number') {
    return parseWithOneReading(texts, parseNumberWithReading, getDecimalReadings(locale));
  }
  if (type === 'date') {
    return parseWithOneReading(texts, parseDateWithOrder, getDateOrders(locale));
  }
  return { values: texts.map(parseCheckboxText) };
}

function removeUnit(text: string, unit: string): string {
  const quantity = splitQuantity(text);
  return quantity.unit === unit ? quantity.amount : text;
}

/**
 * Replaces the texts in `draft` that spell a value of `type`, keeping each as display text.
 * Returns the reading in use when the texts themselves did not decide it.
 */
export function parseColumnTexts(
  draft: ColumnDraft,
  { type, unit, isYearless }: ColumnReading,
  locale: string,
): AssumedReading | undefined {
  const { name, textRows, hasProviderDisplayText } = draft;
  if (type === 'text' || type === 'image' || textRows.length === 0) {
    return undefined;
  }
  const texts = listTexts(draft);
  const distinctTexts = Array.from(new Set(texts));
  const unitlessTexts = unit ? distinctTexts.map((text) => removeUnit(text, unit)) : distinctTexts;
  const { values, assumedReading } = parseTexts(unitlessTexts, type, locale);
  const valuesByText = new Map<string, CellValue>();
  distinctTexts.forEach((text, index) => {
    valuesByText.set(text, values[index] ?? (isYearless ? parseYearlessDay(text) : null));
  });
  // Every string in a date column is a valid ISO date, so rules compare dates without parsing them.
  const keepsOtherText = type !== 'date';

  textRows.forEach((row, index) => {
    const text = texts[index];
    const value = valuesByText.get(text) ?? (keepsOtherText ? text : null);
    const providerText = hasProviderDisplayText ? findDisplayText(row, name) : undefined;
    row.cells[name] = value;
    writeDisplayText(draft, row, value, providerText ?? text);
  });
  return assumedReading;
}
