import {
  type ColumnDraft,
  countTypedCells,
  listTexts,
  sampleTexts,
} from '@/engine/table/column-draft';
import { memoizeByKey } from '@/engine/table/memoize';
import type { ColumnType } from '@/engine/table/table';
import { getTextType, isPlaceholder, startsWithOrdinaryWord } from '@/engine/table/text-types';

/** A prime, so that a sheet's repeating row pattern is unlikely to align with the probe. */
const PROBE_SIZE = 13;
/** The first of these wins a tie. */
const TYPE_PRECEDENCE: readonly ColumnType[] = ['number', 'date', 'image', 'text', 'boolean'];
/** `4.1.27` is a date among dates, and a version number otherwise. */
const DATE_OR_VERSION = /^(?:\d\.\d\d?|\d\d\.\d)\.\d\d$/;
const LEADING_ZERO_CODE = /^0\d+$/;
const DIGITS = /^\d+$/;

/** Returns each text's type, or null for one that suggests none, such as `n/a`. */
function classifyTexts(texts: readonly string[]): (ColumnType | null)[] {
  // One postcode with a leading zero shows that the other digit strings are codes too.
  const hasCodes = texts.some((text) => LEADING_ZERO_CODE.test(text));
  const classifyText = memoizeByKey((text: string) => {
    if (isPlaceholder(text) || DATE_OR_VERSION.test(text)) {
      return null;
    }
    return hasCodes && DIGITS.test(text) ? 'text' : getTextType(text);
  });
  return texts.map(classifyText);
}

function countTypes(draft: ColumnDraft): Record<ColumnType, number> {
  const counts = { ...draft.typeCounts, text: 0 };
  if (draft.textRows.length === 0) {
    return counts;
  }
  // Most columns are uniform, so every text is classified only when a probe finds a mixture.
  const probeTypes = classifyTexts(sampleTexts(draft, PROBE_SIZE));
  const [firstType] = probeTypes;
  if (firstType && probeTypes.every((type) => type === firstType)) {
    counts[firstType] += draft.textRows.length;
    return counts;
  }
  for (const type of classifyTexts(listTexts(draft))) {
    if (type) {
      counts[type]++;
    }
  }
  return counts;
}

/** Detects most text columns without the number, unit and date parsers. False is inconclusive. */
export function isPlainTextColumn(draft: ColumnDraft): boolean {
  return (
    draft.textRows.length > countTypedCells(draft) &&
    Array.from(new Set(sampleTexts(draft, PROBE_SIZE))).every(startsWithOrdinaryWord)
  );
}

/** Returns the most frequent type among the filled cells; text when there are none. */
export function inferColumnType(draft: ColumnDraft): ColumnType {
  const counts = countTypes(draft);
  const type = TYPE_PRECEDENCE.reduce((best, next) => (counts[next] > counts[best] ? next : best));
  return counts[type] === 0 ? 'text' : type;
}
