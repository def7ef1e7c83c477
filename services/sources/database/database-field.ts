import type { ColumnDefinition } from '@/engine/table/build-column';
import { findColumn } from '@/engine/table/columns';
import { isAmountHeader, isCurrencyHeader } from '@/engine/table/currencies';

export type InputType = 'text' | 'select' | 'number' | 'date' | 'checkbox';

export interface FieldTraits extends Pick<ColumnDefinition, 'type' | 'isMultiSelect'> {
  /** What a write must supply. Absent when the provider computes the field or Pinrow cannot write it. */
  readonly inputType?: InputType;
}

/** A Notion property or an Airtable field. */
export interface DatabaseField
  extends FieldTraits, Pick<ColumnDefinition, 'name' | 'options' | 'numberFormat'> {}

/**
 * The fields to request: those in `keepColumns`, the Currency field that qualifies any amount among
 * them, and always the first, the primary field, which shows whether a record is empty.
 */
export function selectFields<Field extends DatabaseField>(
  fields: readonly Field[],
  keepColumns: readonly string[] | undefined,
): readonly Field[] {
  if (keepColumns === undefined) {
    return fields;
  }
  const keptFields = new Set([fields[0], ...keepColumns.map((name) => findColumn(fields, name))]);
  if (keepColumns.some(isAmountHeader)) {
    keptFields.add(fields.find(({ name }) => isCurrencyHeader(name)) ?? null);
  }
  return fields.filter((field) => keptFields.has(field));
}
