import { CHECKBOX_WORD_PAIRS, parseCheckboxText } from '@/engine/table/checkbox-words';
import { foldText } from '@/engine/table/fold-text';
import type { GridCell } from '@/engine/table/grid';
import { isFilledCell } from '@/engine/table/grid-cells';
import type { CellValue } from '@/engine/table/table';

/** The values that a column uses for its two states. Null clears the cell. */
export interface CheckboxVocabulary {
  readonly checked: CellValue;
  readonly unchecked: CellValue;
}

/** The first value that a column holds for each state, or null while there is none. */
export interface VocabularySample {
  checked: CellValue;
  unchecked: CellValue;
  hasBlankCell: boolean;
}

export function createVocabularySample(): VocabularySample {
  return { checked: null, unchecked: null, hasBlankCell: false };
}

export function addVocabularyCell(sample: VocabularySample, cell: GridCell | null): void {
  if (!cell || !isFilledCell(cell)) {
    sample.hasBlankCell = true;
    return;
  }
  const value = typeof cell.value === 'string' ? cell.value.trim() : cell.value;
  const state = parseCheckboxText(String(value));
  if (state === true) {
    sample.checked ??= value;
  } else if (state === false) {
    sample.unchecked ??= value;
  }
}

function copyLetterCase(word: string, example: string): string {
  if (example === example.toLowerCase()) {
    return word;
  }
  return example === example.toUpperCase()
    ? word.toUpperCase()
    : word[0].toUpperCase() + word.slice(1);
}

function getOppositeValue(value: CellValue): CellValue {
  if (typeof value === 'number') {
    return 1 - value;
  }
  if (typeof value !== 'string') {
    return !value;
  }
  const word = foldText(value);
  const pair = CHECKBOX_WORD_PAIRS.find((words) => words.includes(word));
  const opposite = pair?.find((candidate) => candidate !== word);
  return opposite ? copyLetterCase(opposite, value) : null;
}

/** A column without any checkbox value gets booleans. */
export function getVocabulary(sample: VocabularySample): CheckboxVocabulary {
  const checked = sample.checked ?? getOppositeValue(sample.unchecked);
  if (sample.unchecked !== null) {
    return { checked, unchecked: sample.unchecked };
  }
  const isBlankUnchecked = sample.hasBlankCell && checked !== true;
  return { checked, unchecked: isBlankUnchecked ? null : getOppositeValue(checked) };
}
