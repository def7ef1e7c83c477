// The parts of Airtable's responses that Pinrow reads.

import type { TemplateFormula } from '@/engine/templates/template-table';

export interface FieldType {
  readonly type: string;
  readonly options?: {
    readonly precision?: number;
    readonly symbol?: string;
    readonly max?: number;
    readonly durationFormat?: string;
    readonly formula?: string;
    readonly choices?: readonly { readonly name: string }[];
    /** The type of a computed field's values. Null when its formula is invalid. */
    readonly result?: FieldType | null;
  };
}

export interface FieldSchema extends FieldType {
  readonly id: string;
  readonly name: string;
  /** Marks a field that only Pinrow has; see local-formulas.ts. Its operands are field ids. */
  readonly localFormula?: TemplateFormula;
}

export interface TableSchema {
  readonly id: string;
  readonly name: string;
  readonly description?: string;
  readonly fields: readonly FieldSchema[];
}

export interface AirtableBase {
  readonly id: string;
  readonly name: string;
  readonly permissionLevel: string;
}

/** An attachment, a collaborator, a barcode, a button, an AI text or a failed computation. */
export interface ObjectValue {
  readonly id?: string;
  readonly url?: string | null;
  readonly filename?: string;
  readonly thumbnails?: { readonly large?: { readonly url: string } };
  readonly name?: string;
  readonly email?: string;
  readonly text?: string;
  readonly label?: string;
  readonly value?: string | null;
  readonly error?: string;
  readonly specialValue?: string;
}

export type AirtableValue = string | number | boolean | null | ObjectValue | AirtableValue[];

/** By field id. Empty cells and unchecked checkboxes are absent. */
export type RecordFields = Readonly<Partial<Record<string, AirtableValue>>>;

interface AirtableRecord {
  readonly id: string;
  readonly createdTime: string;
  readonly fields: RecordFields;
}

export interface RecordPage {
  readonly records: readonly AirtableRecord[];
  /** Absent on the last page. */
  readonly offset?: string;
}
