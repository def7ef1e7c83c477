import { splitOptions } from '@/engine/rows/select-options';
import { getCalendarDay, getTimestamp, MAX_RATING } from '@/engine/table/cell-values';
import type { AirtableField } from '@/services/sources/airtable/field-types';
import type { FieldValue } from '@/services/sources/database/field-values';

function createPayload({ field, value }: FieldValue<AirtableField>): unknown {
  if (value === null) {
    return null;
  }
  const { type, options } = field.schema;
  switch (type) {
    case 'date':
      return getCalendarDay(value);
    // Airtable reads a calendar day as midnight UTC, which is the previous day in the Americas.
    case 'dateTime':
      return new Date(getTimestamp(value) ?? NaN).toISOString();
    // Airtable refuses a rating of 0.
    case 'rating':
      return Math.round((Number(value) * (options?.max ?? MAX_RATING)) / MAX_RATING) || null;
    case 'multipleSelects':
      return splitOptions(String(value), field.options ?? []);
    default:
      return value;
  }
}

/** The `fields` of a request that creates or updates a record. */
export function createRecordFields(values: readonly FieldValue<AirtableField>[]): object {
  return Object.fromEntries(
    values.map((fieldValue) => [fieldValue.field.schema.id, createPayload(fieldValue)]),
  );
}
