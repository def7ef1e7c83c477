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

/** Returns the label of `groupRow` above each column. A merged cell fills only its first column. */
export function getGroupLabels(groupRow: GridRow, columnCount: number): string[] {
  let label = '';
  return Array.from({ length: columnCount }, (_, index) => {
    label = getGridCellText(groupRow[index]) || label;
    return label;
  });
}

/** A blank header takes the cell above it, and a repeated one gets its group's label: `Q1 Plan`. */
export function mergeHeaderRows(groupRow: GridRow, headerRow: GridRow): GridRow {
  const groupLabels = getGroupLabels(groupRow, Math.max(groupRow.length, headerRow.length));
  const texts = groupLabels.map((_, index) => getGridCellText(headerRow[index]));
  return texts.map((text, index) => {
    if (text === '') {
      return groupRow[index] ?? null;
    }
    const isRepeated = texts.indexOf(text) !== texts.lastIndexOf(text);
    return { value: isRepeated ? `${groupLabels[index]} ${text}` : text };
  });
}
