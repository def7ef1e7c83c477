import { type ColumnDraft, countTypedCells, sampleTexts } from '@/engine/table/column-draft';
import { parseDateWithOrder } from '@/engine/table/parse-date';

/** Stands for a missing year, as it does in address books. It is a leap year. */
export const PLACEHOLDER_YEAR = '1604';

const SAMPLE_SIZE = 31;
/** One number and a word, or `4.1.`. `4/5` can be a score, and `Jan-27` and `Jan '27` are months. */
const DAY_AND_MONTH = /^(?:\d\d?\D{3,16}|\D{0,20}[^\d'’-]\d\d?\D{0,16}|\d\d?\. ?\d\d?\.)$/;
const MONTH_AND_SHORT_YEAR = /^\D+([23]\d)$/;

/** Parses `4 Jan` or `January 4th` to a day in `PLACEHOLDER_YEAR`. */
export function parseYearlessDay(text: string): string | null {
  return DAY_AND_MONTH.test(text)
    ? parseDateWithOrder(`${text} ${PLACEHOLDER_YEAR}`, 'dayFirst')
    : null;
}

/** In `Nov 26, Dec 26, Jan 27, Feb 27`, the repeated numbers are years. */
function isMonthSeries(texts: readonly string[]): boolean {
  const years = Array.from(new Set(texts), (text) => MONTH_AND_SHORT_YEAR.exec(text)?.[1]);
  return !years.includes(undefined) && new Set(years).size <= years.length / 2;
}

/** Tests whether most of a column's filled cells are dates without a year. */
export function isYearlessColumn(draft: ColumnDraft): boolean {
  const sample = sampleTexts(draft, SAMPLE_SIZE);
  // A majority has at least one member in the first half.
  if (!sample.slice(0, Math.ceil(sample.length / 2)).some(parseYearlessDay)) {
    return false;
  }
  const yearlessTexts = sample.filter(parseYearlessDay);
  if (isMonthSeries(yearlessTexts)) {
    return false;
  }
  const textCount = draft.textRows.length;
  const yearlessCount = (yearlessTexts.length / sample.length) * textCount;
  return yearlessCount > (countTypedCells(draft) + textCount) / 2;
}
