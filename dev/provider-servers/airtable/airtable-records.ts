import { createHash } from 'node:crypto';

import { createAirtableError } from '@/dev/provider-servers/airtable/airtable-errors';
import { getField } from '@/dev/provider-servers/airtable/airtable-fields';
import {
  computeFormula,
  type FormulaSyntax,
  readValue,
} from '@/dev/provider-servers/database/database-cells';
import { createHexString } from '@/dev/provider-servers/ids';
import type { StoredColumn, StoredRow, StoredSheet } from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';

const ATTACHMENT_URL_LIFETIME_MS = 2 * 60 * 60 * 1000;
const MAX_RATING = 5;

const FORMULA_SYNTAX: FormulaSyntax = {
  formulaPattern: /^IF\((?<guard>.+), ERROR\(\), (?<arithmetic>.+)\)$/,
  referencePattern: /\{(.+?)\}/,
};

interface RecordFormat {
  columns: StoredColumn[];
  keyField: 'id' | 'name';
  origin: string;
}

/** The id lasts as long as the file does, and every response has a new URL. */
function serializeAttachment(storedUrl: string, origin: string): object {
  const expiresAt = Date.now() + ATTACHMENT_URL_LIFETIME_MS;
  const url = `${origin}/airtable/files/${expiresAt}/${createHexString(22)}/${storedUrl}`;
  return {
    id: `att${createHash('sha256').update(storedUrl).digest('hex').slice(0, 14)}`,
    url,
    filename: storedUrl.slice(storedUrl.lastIndexOf('/') + 1),
    type: 'image/png',
    thumbnails: { small: { url }, large: { url }, full: { url } },
  };
}

function serializeValue(
  table: StoredSheet,
  row: StoredRow,
  column: StoredColumn,
  origin: string,
): unknown {
  if (column.formula) {
    const { value, isError } = computeFormula(table, row, column, FORMULA_SYNTAX);
    return isError ? { error: '#ERROR!' } : value;
  }
  const value = readValue(table, row, column);
  return column.type === 'image' && value ? [serializeAttachment(String(value), origin)] : value;
}

/** Leaves out empty cells and unchecked checkboxes, and keeps zero. */
export function serializeRecord(table: StoredSheet, row: StoredRow, format: RecordFormat): object {
  const fields = format.columns
    .map((column) => [column[format.keyField], serializeValue(table, row, column, format.origin)])
    .filter(([, value]) => value || value === 0);
  return { id: row.id, createdTime: row.createdAt, fields: Object.fromEntries(fields) };
}

function acceptsValue(column: StoredColumn, value: CellValue): boolean {
  switch (column.type) {
    case 'number':
    case 'currency':
    case 'percent':
      return typeof value === 'number';
    case 'rating':
      return typeof value === 'number' && value >= 1 && value <= MAX_RATING;
    case 'checkbox':
      return typeof value === 'boolean';
    case 'date':
      return typeof value === 'string' && /^\d{4}-\d{2}-\d{2}$/.test(value);
    case 'image':
      return false;
    default:
      return typeof value === 'string';
  }
}

export function parseValues(
  table: StoredSheet,
  fields: Record<string, CellValue>,
): Map<StoredColumn, CellValue> {
  const values = new Map<StoredColumn, CellValue>();
  for (const [idOrName, value] of Object.entries(fields)) {
    const column = getField(table, idOrName);
    if (column.formula || (value !== null && !acceptsValue(column, value))) {
      throw createAirtableError(
        422,
        'INVALID_VALUE_FOR_COLUMN',
        `Field "${column.name}" cannot accept the provided value`,
      );
    }
    if (column.type === 'select' && typeof value === 'string' && !column.options?.includes(value)) {
      throw createAirtableError(
        422,
        'INVALID_MULTIPLE_CHOICE_OPTIONS',
        `Insufficient permissions to create new select option "${value}"`,
      );
    }
    values.set(column, value);
  }
  return values;
}
