import { createAirtableError } from '@/dev/provider-servers/airtable/airtable-errors';
import { createId } from '@/dev/provider-servers/ids';
import type { StoredColumn, StoredSheet, StoredType } from '@/dev/provider-servers/store';

interface FieldType {
  storedType: StoredType;
  type: string;
  requiredOptions?: string[];
}

const FIELD_TYPES: FieldType[] = [
  { storedType: 'text', type: 'singleLineText' },
  { storedType: 'number', type: 'number', requiredOptions: ['precision'] },
  { storedType: 'currency', type: 'currency', requiredOptions: ['precision', 'symbol'] },
  { storedType: 'percent', type: 'percent', requiredOptions: ['precision'] },
  { storedType: 'date', type: 'date', requiredOptions: ['dateFormat'] },
  { storedType: 'checkbox', type: 'checkbox', requiredOptions: ['icon', 'color'] },
  { storedType: 'rating', type: 'rating', requiredOptions: ['icon', 'color', 'max'] },
  { storedType: 'select', type: 'singleSelect', requiredOptions: ['choices'] },
  { storedType: 'email', type: 'email' },
  { storedType: 'phone', type: 'phoneNumber' },
  { storedType: 'url', type: 'url' },
  { storedType: 'image', type: 'multipleAttachments' },
  { storedType: 'number', type: 'formula', requiredOptions: ['formula'] },
];

export interface FieldRequest {
  name: string;
  type: string;
  options?: { precision?: number; symbol?: string; choices?: { name: string }[]; formula?: string };
}

function serializeOptions(column: StoredColumn): object | undefined {
  const { decimalCount: precision } = column;
  switch (column.type) {
    case 'number':
    case 'percent':
      return { precision };
    case 'currency':
      return { precision: precision ?? 2, symbol: column.currency?.symbol ?? '$' };
    case 'date':
      return { dateFormat: { name: 'iso', format: 'YYYY-MM-DD' } };
    case 'checkbox':
      return { icon: 'check', color: 'greenBright' };
    case 'rating':
      return { icon: 'star', max: 5, color: 'yellowBright' };
    case 'select':
      return {
        choices: (column.options ?? []).map((name, index) => ({ id: `sel${index}`, name })),
      };
    default:
      return undefined;
  }
}

export function serializeField(column: StoredColumn): object {
  const { id, name, formula } = column;
  const type = FIELD_TYPES.find(({ storedType }) => storedType === column.type)?.type;
  const format = { type, options: serializeOptions(column) };
  return formula
    ? { id, name, type: 'formula', options: { isValid: true, formula, result: format } }
    : { id, name, ...format };
}

export function serializeTable({ id, name, description, columns }: StoredSheet): object {
  return {
    id,
    name,
    description,
    primaryFieldId: columns[0]?.id,
    fields: columns.map(serializeField),
  };
}

export function getField(table: StoredSheet, idOrName: string): StoredColumn {
  const field = table.columns.find(({ id, name }) => id === idOrName || name === idOrName);
  if (!field) {
    throw createAirtableError(422, 'UNKNOWN_FIELD_NAME', `Unknown field name: "${idOrName}"`);
  }
  return field;
}

export function addField(
  table: StoredSheet,
  { name, type, options = {} }: FieldRequest,
): StoredColumn {
  const fieldType = FIELD_TYPES.find((entry) => entry.type === type);
  if (!fieldType || fieldType.requiredOptions?.some((option) => !(option in options))) {
    throw createAirtableError(
      422,
      'INVALID_FIELD_TYPE_OPTIONS_FOR_CREATE',
      `Invalid options for ${table.name}.${name}`,
    );
  }
  if (table.columns.some((column) => column.name.toLowerCase() === name.toLowerCase())) {
    throw createAirtableError(
      422,
      'DUPLICATE_OR_EMPTY_FIELD_NAME',
      `Duplicate field name: "${name}"`,
    );
  }
  const field = {
    id: createId('airtable', 'column'),
    name,
    type: fieldType.storedType,
    decimalCount: options.precision,
    // Airtable stores a symbol and no currency code.
    currency: options.symbol ? { code: 'XXX', symbol: options.symbol } : undefined,
    options: options.choices?.map((choice) => choice.name),
    formula: options.formula,
  };
  table.columns.push(field);
  return field;
}
