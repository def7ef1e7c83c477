import { foldText } from '@/engine/table/fold-text';
import type { GridRow } from '@/engine/table/grid';
import { getGridCellText } from '@/engine/table/grid-cells';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Leaves room for a suffix within the 255 characters that a view stores for a column name. */
const MAX_HEADER_LENGTH = 240;

/** Converts a zero-based index to A1 notation: 0 is A and 26 is AA. */
export function getColumnLetters(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const letter = LETTERS[columnIndex % LETTERS.length];
  return prefixIndex < 0 ? letter : getColumnLetters(prefixIndex) + letter;
}

/** Returns `name`, with the lowest suffix that makes it differ from every name in `usedNames`. */
export function getUniqueName(name: string, usedNames: readonly string[]): string {
  const usedKeys = new Set(usedNames.map(foldText));
  let uniqueName = name;
  for (let suffix = 2; usedKeys.has(foldText(uniqueName)); suffix++) {
    uniqueName = `${name} (${suffix})`;
  }
  return uniqueName;
}

function normalizeHeader(text: string): string {
  const characters = Array.from(text.replace(/\u200b/g, '').replace(/\s+/g, ' '));
  return characters.slice(0, MAX_HEADER_LENGTH).join('').trim();
}

/** Returns a unique name for each filled header cell, and '' for each blank one. */
export function getHeaderNames(headerRow: GridRow): string[] {
  const names = Array.from(headerRow, (cell) => normalizeHeader(getGridCellText(cell)));
  const keys = names.map(foldText);
  keys.forEach((key, index) => {
    if (key !== '' && keys.indexOf(key) < index) {
      names[index] = getUniqueName(names[index], names);
    }
  });
  return names;
}
