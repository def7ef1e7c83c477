import { getColumnLetters } from '@/engine/table/column-names';

const LETTER_COUNT = 26;
const CODE_OF_A = 65;

/** `A` is 0 and `AA` is 26. */
export function parseColumnLetters(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters.toUpperCase()) {
    columnNumber = columnNumber * LETTER_COUNT + letter.charCodeAt(0) - CODE_OF_A + 1;
  }
  return columnNumber - 1;
}

export function getCellAddress(rowIndex: number, columnIndex: number): string {
  return `${getColumnLetters(columnIndex)}${rowIndex + 1}`;
}
