import type { ColumnDefinition } from '@/engine/table/build-column';
import { findColumn } from '@/engine/table/columns';
import { normalizeRecords, type SourceRecord } from '@/engine/table/normalize-records';
import type { Table } from '@/engine/table/table';

export type InputType = 'text' | 'select' | 'number' | 'date' | 'checkbox';

export interface FieldTraits extends Pick<ColumnDefinition, 'type'> {
  /** What a write must supply. Absent when the provider computes the field or Pinrow cannot write it. */
  readonly inputType?: InputType;
}

/** A Notion property or an Airtable field. */
export interface DatabaseField extends FieldTraits, Pick<ColumnDefinition, 'name' | 'options'> {}

/** Keeps the schema's order. Unknown names in `keepColumns` are ignored. */
export function selectFields<Field extends DatabaseField>(
  fields: readonly Field[],
  keepColumns: readonly string[] | undefined,
): readonly Field[] {
  if (keepColumns === undefined) {
    return fields;
  }
  const keptFields = new Set(keepColumns.map((name) => findColumn(fields, name)));
  return fields.filter((field) => keptFields.has(field));
}

export function buildTable(
  fields: readonly DatabaseField[],
  records: readonly SourceRecord[],
  locale: string,
): Table {
  const definitions = fields.map((field) => ({
    ...field,
    isComputed: field.inputType === undefined,
  }));
  return normalizeRecords(definitions, records, { locale });
}
