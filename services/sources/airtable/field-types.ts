import type { NumberFormat } from '@/engine/table/table';
import type { FieldSchema, FieldType } from '@/services/sources/airtable/airtable-types';
import { createNumberFormat, type NumberStyle } from '@/services/sources/database/database-cells';
import type { DatabaseField, FieldTraits } from '@/services/sources/database/database-field';

export interface AirtableField extends DatabaseField {
  readonly schema: FieldSchema;
}

/** The guard that a template's formula has against blank operands. */
const TEMPLATE_FORMULA_PATTERN = /^IF\(OR\(.+\),\s*ERROR\(\),/;

/** An unlisted field is read-only, and its cells decide its column type. */
const TRAITS_BY_TYPE: Partial<Record<string, FieldTraits>> = {
  singleLineText: { inputType: 'text' },
  multilineText: { inputType: 'text' },
  richText: { type: 'text', inputType: 'text' },
  url: { inputType: 'text' },
  email: { type: 'text', inputType: 'text' },
  phoneNumber: { type: 'text', inputType: 'text' },
  singleSelect: { inputType: 'select' },
  multipleSelects: { type: 'text', inputType: 'select', isMultiSelect: true },
  number: { type: 'number', inputType: 'number' },
  currency: { type: 'number', inputType: 'number' },
  percent: { type: 'number', inputType: 'number' },
  duration: { type: 'number', inputType: 'number' },
  rating: { type: 'number', inputType: 'number' },
  count: { type: 'number' },
  autoNumber: { type: 'number' },
  checkbox: { type: 'boolean', inputType: 'checkbox' },
  date: { type: 'date', inputType: 'date' },
  dateTime: { type: 'date', inputType: 'date' },
  multipleAttachments: { type: 'image' },
  barcode: { type: 'text' },
};

/** The type of the values: a computed field's result type, else the field's own. */
export function getValueType(field: FieldType): FieldType {
  return field.options?.result ?? field;
}

export function getNumberStyle({ type, options = {} }: FieldType): NumberStyle | undefined {
  const { precision: decimalCount, symbol } = options;
  if (type === 'currency' || type === 'percent') {
    return { symbol, decimalCount, isPercent: type === 'percent' };
  }
  // An integer field has no grouping, because it often holds a year or a code.
  return decimalCount ? { decimalCount } : undefined;
}

function getNumberFormat(field: FieldType): NumberFormat | undefined {
  const style = getNumberStyle(field);
  return style?.decimalCount === undefined
    ? undefined
    : createNumberFormat(style, style.decimalCount);
}

function describeField(schema: FieldSchema): AirtableField {
  return {
    name: schema.name,
    type: TRAITS_BY_TYPE[getValueType(schema).type]?.type,
    inputType: TRAITS_BY_TYPE[schema.type]?.inputType,
    isMultiSelect: TRAITS_BY_TYPE[schema.type]?.isMultiSelect,
    options: schema.options?.choices?.map(({ name }) => name),
    numberFormat: getNumberFormat(schema),
    schema,
  };
}

/** The API cannot set a formula's format, and the templates' formulas are amounts. */
function addCurrencyFormat(schema: FieldSchema, currencyField: FieldType | undefined): FieldSchema {
  const { formula = '', result } = schema.options ?? {};
  const needsFormat = result?.type === 'number' && TEMPLATE_FORMULA_PATTERN.test(formula);
  return needsFormat && currencyField ? { ...schema, options: { result: currencyField } } : schema;
}

export function describeFields(schemas: readonly FieldSchema[]): AirtableField[] {
  const currencyField = schemas.find(({ type }) => type === 'currency');
  return schemas.map((schema) => describeField(addCurrencyFormat(schema, currencyField)));
}
