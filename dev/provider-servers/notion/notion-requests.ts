import { createValidationError } from '@/dev/provider-servers/notion/notion-errors';
import { getPropertyId, getPropertyType } from '@/dev/provider-servers/notion/notion-responses';
import type { StoredColumn, StoredSheet, StoredType } from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';
import { NOTION_CURRENCIES } from '@/services/sources/notion/number-formats';

const MAX_TEXT_ITEM_LENGTH = 2000;

const STORED_TYPES: Partial<Record<string, StoredType>> = {
  title: 'text',
  rich_text: 'text',
  date: 'date',
  checkbox: 'checkbox',
  email: 'email',
  phone_number: 'phone',
  url: 'url',
};

export type RichTextInput = { text: { content: string } }[];

export interface PropertyConfiguration {
  title?: object;
  number?: { format?: string };
  select?: { options: { name: string }[] };
  formula?: { expression: string };
}

export interface PropertyInput {
  title?: RichTextInput;
  rich_text?: RichTextInput;
  select?: { name: string } | null;
  date?: { start: string } | null;
  [type: string]: unknown;
}

export function parseRichText(items: RichTextInput = []): string {
  if (items.some(({ text }) => text.content.length > MAX_TEXT_ITEM_LENGTH)) {
    throw createValidationError(`text.content.length should be ≤ \`${MAX_TEXT_ITEM_LENGTH}\`.`);
  }
  return items.map(({ text }) => text.content).join('');
}

/** Accepts a name, or an id with or without its percent-encoding. */
export function getProperty(sheet: StoredSheet, idOrName: string): StoredColumn {
  const property = sheet.columns.find((column) => {
    const id = getPropertyId(sheet, column);
    return [column.name, id, decodeURIComponent(id)].includes(idOrName);
  });
  if (!property) {
    throw createValidationError(`${idOrName} is not a property that exists.`);
  }
  return property;
}

function parseConfiguration(
  name: string,
  configuration: PropertyConfiguration,
): Omit<StoredColumn, 'id'> {
  const { number, select, formula } = configuration;
  if (formula) {
    return { name, type: 'number', formula: formula.expression };
  }
  if (select) {
    return { name, type: 'select', options: select.options.map((option) => option.name) };
  }
  if (number) {
    const currency = NOTION_CURRENCIES.find(({ formatName }) => formatName === number.format);
    return { name, type: currency ? 'currency' : 'number', currency };
  }
  const type = STORED_TYPES[Object.keys(configuration)[0]];
  if (!type) {
    throw createValidationError(`properties.${name} has no supported type.`);
  }
  return { name, type };
}

export function parseSchema(
  properties: Record<string, PropertyConfiguration>,
): Omit<StoredColumn, 'id'>[] {
  if (Object.values(properties).filter(({ title }) => title).length !== 1) {
    throw createValidationError('A data source must have exactly one title property.');
  }
  return Object.entries(properties).map(([name, configuration]) =>
    parseConfiguration(name, configuration),
  );
}

/** Returns undefined when `input` is not a valid value of `type`. */
function parseValue(type: string, input: PropertyInput): CellValue | undefined {
  const payload = input[type];
  if (type === 'title' || type === 'rich_text') {
    return Array.isArray(payload) ? parseRichText(input[type]) || null : undefined;
  }
  if (type === 'checkbox') {
    return typeof payload === 'boolean' ? payload : undefined;
  }
  if (payload === null) {
    return null;
  }
  switch (type) {
    case 'number':
      return typeof payload === 'number' ? payload : undefined;
    case 'date':
      return /^\d{4}-\d{2}-\d{2}(T|$)/.test(input.date?.start ?? '')
        ? input.date?.start
        : undefined;
    case 'select':
      return input.select?.name.includes(',') ? undefined : input.select?.name;
    default:
      return typeof payload === 'string' && payload !== '' ? payload : undefined;
  }
}

export function parseValues(
  sheet: StoredSheet,
  inputs: Record<string, PropertyInput>,
): Map<StoredColumn, CellValue> {
  const values = new Map<StoredColumn, CellValue>();
  for (const [idOrName, input] of Object.entries(inputs)) {
    const column = getProperty(sheet, idOrName);
    const type = getPropertyType(sheet, column);
    const value = type === 'formula' ? undefined : parseValue(type, input);
    if (value === undefined) {
      throw createValidationError(`${column.name} is expected to be ${type}.`);
    }
    if (type === 'select' && typeof value === 'string') {
      // Notion adds an unknown option to the schema.
      column.options = [...new Set([...(column.options ?? []), value])];
    }
    values.set(column, value);
  }
  return values;
}
