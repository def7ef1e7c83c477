import { type ColumnDraft, countTypedCells, sampleTexts } from '@/engine/table/column-draft';
import { CURRENCY } from '@/engine/table/parse-number';

// Weeks and months are absent, since interval recurrence would read `2 weeks` as two days.
const MEASURE =
  '[mk]?g|lbs?|oz|[mck]?m|mi|miles?|ft|m[2²3³]|[mc]?[lL]|h|hrs?|hours?|mins?|minutes?|secs?|days?|k?cal|kWh|°[CF]|bpm|[MGT]B|pcs|pts?|steps?|pages?';
const DATE_PLACEHOLDER = '[dmyjagt]{1,4}(?:[-/.][dmyjagt]{1,4}){2}';
const UNIT_LABEL = new RegExp(
  `^[([]?(?:[ie]n )?(?:${CURRENCY}|${MEASURE}|${DATE_PLACEHOLDER}|[%#]|y/n|yes/no)[)\\]]?$`,
  'i',
);
const QUANTITY = new RegExp(`^(-?[\\d.,]*\\d)\\s?(${MEASURE})$`);
const DIGIT = /\d/;
const SAMPLE_SIZE = 31;

/** Tests for text such as `kg`, `(EUR)` or `dd/mm/yyyy`. */
export function isUnitLabel(text: string): boolean {
  return UNIT_LABEL.test(text);
}

/** Splits `3 days` into `3` and `day`. `unit` is null for text that is not a quantity. */
export function splitQuantity(text: string): { amount: string; unit: string | null } {
  const match = QUANTITY.exec(text);
  return match
    ? { amount: match[1], unit: match[2].replace(/s$/, '') }
    : { amount: text, unit: null };
}

/** Returns the unit that follows every sampled number. Mixed units give null: they do not add up. */
export function findColumnUnit(draft: ColumnDraft): string | null {
  if (countTypedCells(draft) > 0) {
    return null;
  }
  const texts = sampleTexts(draft, SAMPLE_SIZE);
  const quantities = texts.filter((text) => DIGIT.test(text));
  const unit = quantities.length > texts.length / 2 ? splitQuantity(quantities[0]).unit : null;
  return unit && quantities.every((text) => splitQuantity(text).unit === unit) ? unit : null;
}
