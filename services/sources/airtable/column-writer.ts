import { bufferCell, bufferText } from '@/engine/table/column-buffer';
import type { BufferedColumn } from '@/engine/table/normalize-records';
import type { RecordFields } from '@/services/sources/airtable/airtable-types';
import { type AirtableField, getNumberStyle } from '@/services/sources/airtable/field-types';
import { computeLocalValue } from '@/services/sources/airtable/local-formulas';
import { createFieldReader } from '@/services/sources/airtable/read-field';
import { createDisplayTextFormatter } from '@/services/sources/database/database-cells';

const PLAIN_TEXT_TYPES = ['singleLineText', 'singleSelect', 'url', 'email', 'phoneNumber'];
const PLAIN_NUMBER_TYPES = ['number', 'currency', 'percent'];

export type AirtableColumn = AirtableField & BufferedColumn;

/**
 * Returns a function that stores the cells of `column` from a page of records. Most values need no
 * flattening, so they skip the `GridCell` that the others pass through. A column with a
 * declared `type` needs no `typeCounts`.
 */
export function createColumnWriter(
  { schema, type, buffer }: AirtableColumn,
  locale: string,
): (records: readonly RecordFields[], firstRowIndex: number) => void {
  const { id, localFormula } = schema;
  const { values, displayTexts } = buffer;
  const isPlainText = PLAIN_TEXT_TYPES.includes(schema.type);
  const isPlainNumber = PLAIN_NUMBER_TYPES.includes(schema.type);
  const isDate = type === 'date';
  const isCheckbox = type === 'boolean';
  const formatDisplayText = createDisplayTextFormatter(getNumberStyle(schema), locale);
  const readCell = createFieldReader(schema, locale);

  return (records, firstRowIndex) =>
    records.forEach((fields, index) => {
      const value = localFormula ? computeLocalValue(localFormula, fields) : fields[id];
      const rowIndex = firstRowIndex + index;
      if (isPlainText && typeof value === 'string') {
        bufferText(buffer, rowIndex, value);
      } else if ((isDate && typeof value === 'string') || (isCheckbox && value === true)) {
        values[rowIndex] = value;
      } else if (isPlainNumber && typeof value === 'number') {
        values[rowIndex] = value;
        const displayText = formatDisplayText(value);
        if (displayText !== undefined) {
          displayTexts[rowIndex] = displayText;
        }
      } else if (value !== undefined) {
        const cell = readCell(value);
        if (cell) {
          bufferCell(buffer, rowIndex, cell);
        }
      }
    });
}
