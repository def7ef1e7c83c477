import { foldText } from '@/engine/table/fold-text';

/** Checked words with their opposites. Null stands for a blank cell. */
export const CHECKBOX_WORD_PAIRS: readonly (readonly [string, string | null])[] = [
  ['true', 'false'],
  ['yes', 'no'],
  ['y', 'n'],
  ['1', '0'],
  ['x', null],
  ['sí', 'no'],
  ['sì', 'no'],
  ['si', 'no'],
  ['oui', 'non'],
  ['ja', 'nein'],
  ['verdadero', 'falso'],
  ['vero', 'falso'],
  ['vrai', 'faux'],
  ['wahr', 'falsch'],
  ['✓', null],
  ['✔', null],
  ['✔\ufe0f', null],
  ['✅', '❌'],
  ['☑', '☐'],
  ['☑\ufe0f', '☐'],
];

const STATES_BY_WORD = new Map<string | null, boolean>(
  CHECKBOX_WORD_PAIRS.flatMap(([checked, unchecked]) => [
    [checked, true],
    [unchecked, false],
  ]),
);

/** Returns null when `text` is neither a checked nor an unchecked word. */
export function parseCheckboxText(text: string): boolean | null {
  return STATES_BY_WORD.get(foldText(text)) ?? null;
}
