import { setDisplayText } from '@/engine/table/cell-values';
import { type ColumnDraft, writeCells } from '@/engine/table/column-draft';
import type { AirtableValue, RecordFields } from '@/services/sources/airtable/airtable-types';
import { type AirtableField, getNumberStyle } from '@/services/sources/airtable/field-types';
import { computeLocalValue } from '@/services/sources/airtable/local-formulas';
import { createFieldReader } from '@/services/sources/airtable/read-field';
import { createDisplayTextFormatter } from '@/services/sources/database/database-cells';
import type { DatabaseColumn } from '@/services/sources/database/database-table';

const PLAIN_TEXT_TYPES = ['singleLineText', 'singleSelect', 'url', 'email', 'phoneNumber'];
const PLAIN_NUMBER_TYPES = ['number', 'currency', 'percent'];
const PLAIN_DATE_TYPES = ['date', 'dateTime'];

export type AirtableColumn = DatabaseColumn<AirtableField>;

/** Writes one column's cells from a page of records. */
type ColumnWriter = (records: readonly RecordFields[], firstRowIndex: number) => void;

interface PlainField {
  readonly id: string;
  readonly draft: ColumnDraft;
  /** Takes a value of another type, which a field has after a change that the cached schema lacks. */
  writeOtherValue(value: AirtableValue, rowIndex: number): void;
}

function createTextWriter({ id, draft, writeOtherValue }: PlainField): ColumnWriter {
  const { name, rows, textRows } = draft;
  return (records, firstRowIndex) =>
    records.forEach((fields, index) => {
      const value = fields[id];
      const text = typeof value === 'string' && value.trim();
      if (text) {
        const row = rows[firstRowIndex + index];
        row.cells[name] = text;
        textRows.push(row);
      } else if (value !== undefined) {
        writeOtherValue(value, firstRowIndex + index);
      }
    });
}

function createNumberWriter(
  { id, draft, writeOtherValue }: PlainField,
  formatDisplayText: (value: number) => string | undefined,
): ColumnWriter {
  const { name, rows, numberTexts } = draft;
  return (records, firstRowIndex) =>
    records.forEach((fields, index) => {
      const value = fields[id];
      if (typeof value === 'number') {
        const row = rows[firstRowIndex + index];
        row.cells[name] = value;
        const displayText = formatDisplayText(value);
        if (displayText !== undefined) {
          setDisplayText(row, name, displayText);
          numberTexts.push(displayText);
        }
      } else if (value !== undefined) {
        writeOtherValue(value, firstRowIndex + index);
      }
    });
}

function createDateWriter({ id, draft, writeOtherValue }: PlainField): ColumnWriter {
  const { name, rows } = draft;
  return (records, firstRowIndex) =>
    records.forEach((fields, index) => {
      const value = fields[id];
      if (typeof value === 'string') {
        rows[firstRowIndex + index].cells[name] = value;
      } else if (value !== undefined) {
        writeOtherValue(value, firstRowIndex + index);
      }
    });
}

function createCheckboxWriter({ id, draft, writeOtherValue }: PlainField): ColumnWriter {
  const { name, rows } = draft;
  return (records, firstRowIndex) =>
    records.forEach((fields, index) => {
      const value = fields[id];
      if (value === true) {
        rows[firstRowIndex + index].cells[name] = value;
      } else if (value !== undefined) {
        writeOtherValue(value, firstRowIndex + index);
      }
    });
}

/**
 * Most values need no flattening, so they skip the `GridCell` that the others pass through. They
 * also skip `typeCounts`, which a field with a declared `type` does not need.
 */
export function createColumnWriter({ field, draft }: AirtableColumn, locale: string): ColumnWriter {
  const { schema } = field;
  const { id, localFormula } = schema;
  const plainField: PlainField = {
    id,
    draft,
    writeOtherValue: (value, rowIndex) =>
      writeCells(draft, [createFieldReader(schema, locale)(value)], rowIndex),
  };
  if (PLAIN_TEXT_TYPES.includes(schema.type)) {
    return createTextWriter(plainField);
  }
  if (PLAIN_NUMBER_TYPES.includes(schema.type)) {
    const formatDisplayText = createDisplayTextFormatter(getNumberStyle(schema), locale);
    return createNumberWriter(plainField, formatDisplayText);
  }
  if (PLAIN_DATE_TYPES.includes(schema.type)) {
    return createDateWriter(plainField);
  }
  if (schema.type === 'checkbox') {
    return createCheckboxWriter(plainField);
  }
  const readCell = createFieldReader(schema, locale);
  return (records, firstRowIndex) => {
    const cells = records.map((fields) =>
      readCell(localFormula ? computeLocalValue(localFormula, fields) : fields[id]),
    );
    writeCells(draft, cells, firstRowIndex);
  };
}
