import { createNumberFormatter } from '@/engine/scene/number-format';
import type { GridCell } from '@/engine/table/grid';
import { getGridCellText, isFilledCell } from '@/engine/table/grid-cells';
import { memoizeByKey } from '@/engine/table/memoize';
import type { NumberFormat } from '@/engine/table/table';

/** Fewer digits than a double holds, so that 0.1 + 0.2 displays as 0.3. */
const SIGNIFICANT_DIGIT_COUNT = 14;

export interface NumberStyle {
  readonly symbol?: string;
  readonly isPercent?: boolean;
  /** The default shows every decimal of the value. */
  readonly decimalCount?: number;
}

/** A quick test for most of the values that need no rounding: at most 8 digits and 6 decimals. */
function hasFewDigits(value: number): boolean {
  return Math.abs(value) < 1e8 && Math.round(value * 1e6) / 1e6 === value;
}

function formatPlainNumber(value: number): string {
  const isExact = hasFewDigits(value) || Number.isInteger(value);
  return String(isExact ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

function countDecimals(value: number): number {
  return formatPlainNumber(value).split('.')[1]?.length ?? 0;
}

export function createTextCell(text: string | null | undefined): GridCell | null {
  return text ? { value: text } : null;
}

export function createErrorCell(text: string): GridCell {
  return { value: null, kind: 'error', text };
}

export type NumberReader = (value: number) => GridCell;

export function createNumberFormat(
  { symbol: prefix = '', isPercent = false }: NumberStyle,
  decimalCount: number,
): NumberFormat {
  return { prefix, suffix: isPercent ? '%' : '', decimalCount, isPercent };
}

/**
 * Returns a function that gives a number's display text, or undefined when that is the number
 * itself. Without a `style`, a number displays without grouping.
 */
export function createDisplayTextFormatter(
  style: NumberStyle | undefined,
  locale: string,
): (value: number) => string | undefined {
  if (style === undefined) {
    return (value) => (hasFewDigits(value) ? undefined : formatPlainNumber(value));
  }
  const getFormatter = memoizeByKey((decimalCount: number) =>
    createNumberFormatter(createNumberFormat(style, decimalCount), locale),
  );
  if (style.decimalCount !== undefined) {
    return getFormatter(style.decimalCount);
  }
  return (value) => getFormatter(countDecimals(style.isPercent ? value * 100 : value))(value);
}

export function createNumberReader(style: NumberStyle | undefined, locale: string): NumberReader {
  const formatDisplayText = createDisplayTextFormatter(style, locale);
  return (value) => ({ value, text: formatDisplayText(value) });
}

/** Flattens a list: one item keeps its type, images give the first, and others join as text. */
export function joinCells(cells: readonly (GridCell | null)[]): GridCell | null {
  const filledCells = cells.filter(isFilledCell);
  if (filledCells.length <= 1) {
    return filledCells[0] ?? null;
  }
  const imageCell = filledCells.find((cell) => cell?.kind === 'image');
  return imageCell ?? { value: filledCells.map(getGridCellText).join(', ') };
}
