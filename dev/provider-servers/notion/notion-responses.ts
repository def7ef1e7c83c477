import {
  computeFormula,
  type FormulaSyntax,
  readValue,
} from '@/dev/provider-servers/database/database-cells';
import { createHexString } from '@/dev/provider-servers/ids';
import type { DataSource, Page } from '@/dev/provider-servers/notion/notion-access';
import type {
  StoredColumn,
  StoredFile,
  StoredSheet,
  StoredType,
} from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';
import { getCurrencyFormatName } from '@/services/sources/notion/number-formats';

const FILE_URL_LIFETIME_SECONDS = 3600;

const FORMULA_SYNTAX: FormulaSyntax = {
  formulaPattern: /^if\((?<guard>.+), "#N\/A", round\((?<arithmetic>.+) \* 100\) \/ 100\)$/,
  referencePattern: /prop\("(.+?)"\)/,
};

const PROPERTY_TYPES: Record<StoredType, string> = {
  text: 'rich_text',
  number: 'number',
  currency: 'number',
  percent: 'number',
  rating: 'number',
  date: 'date',
  checkbox: 'checkbox',
  select: 'select',
  email: 'email',
  phone: 'phone_number',
  url: 'url',
  image: 'files',
};

function isTitle(sheet: StoredSheet, column: StoredColumn): boolean {
  return column === sheet.columns.find(({ type, formula }) => type === 'text' && !formula);
}

export function getPropertyId(sheet: StoredSheet, column: StoredColumn): string {
  return isTitle(sheet, column) ? 'title' : column.id;
}

export function getPropertyType(sheet: StoredSheet, column: StoredColumn): string {
  if (column.formula) {
    return 'formula';
  }
  return isTitle(sheet, column) ? 'title' : PROPERTY_TYPES[column.type];
}

const ANNOTATIONS = {
  bold: false,
  italic: false,
  strikethrough: false,
  underline: false,
  code: false,
  color: 'default',
};
const AUTHOR = { object: 'user', id: '00000000-0000-4000-8000-000000000001' };

function serializeRichText(value: CellValue | undefined): object[] {
  const content = String(value ?? '');
  const item = {
    type: 'text',
    text: { content, link: null },
    annotations: ANNOTATIONS,
    plain_text: content,
    href: null,
  };
  return content === '' ? [] : [item];
}

function serializeOption(name: string): object {
  return { id: encodeURIComponent(name), name, color: 'default' };
}

/** An image on this server counts as uploaded to Notion, so its URL expires. */
function serializeFile(url: string, origin: string): object {
  const name = url.slice(url.lastIndexOf('/') + 1);
  if (!url.startsWith(origin)) {
    return { name, type: 'external', external: { url } };
  }
  const signature = new URLSearchParams({
    'X-Amz-Date': new Date().toISOString(),
    'X-Amz-Expires': String(FILE_URL_LIFETIME_SECONDS),
    'X-Amz-Signature': createHexString(32),
  });
  const file = {
    url: `${origin}/notion/files/${url}?${signature}`,
    expiry_time: new Date(Date.now() + FILE_URL_LIFETIME_SECONDS * 1000).toISOString(),
  };
  return { name, type: 'file', file };
}

function serializeFormulaResult({ sheet, row }: Page, column: StoredColumn): object {
  const { value, isError } = computeFormula(sheet, row, column, FORMULA_SYNTAX);
  const result = isError ? '#N/A' : value;
  const type = result === null ? 'number' : typeof result;
  return { type, [type]: result };
}

function serializeValue(page: Page, column: StoredColumn, origin: string): unknown {
  const value = readValue(page.sheet, page.row, column);
  switch (getPropertyType(page.sheet, column)) {
    case 'title':
    case 'rich_text':
      return serializeRichText(value);
    case 'formula':
      return serializeFormulaResult(page, column);
    case 'checkbox':
      return value === true;
    case 'number':
      return typeof value === 'number' ? value : null;
    case 'date':
      return value ? { start: value, end: null, time_zone: null } : null;
    case 'select':
      return value ? serializeOption(String(value)) : null;
    case 'files':
      return value ? [serializeFile(String(value), origin)] : [];
    default:
      return value;
  }
}

function serializeConfiguration(sheet: StoredSheet, column: StoredColumn): object {
  switch (getPropertyType(sheet, column)) {
    case 'formula':
      return { expression: column.formula };
    case 'select':
      return { options: (column.options ?? []).map(serializeOption) };
    case 'number':
      return {
        format:
          column.type === 'percent'
            ? 'percent'
            : getCurrencyFormatName(column.currency?.code ?? ''),
      };
    default:
      return {};
  }
}

export function serializePage(page: Page, columns: StoredColumn[], origin: string): object {
  const { file, sheet, row } = page;
  const properties = columns.map((column) => {
    const type = getPropertyType(sheet, column);
    return [
      column.name,
      { id: getPropertyId(sheet, column), type, [type]: serializeValue(page, column, origin) },
    ];
  });
  return {
    object: 'page',
    id: row.id,
    created_time: row.createdAt,
    last_edited_time: row.createdAt,
    created_by: AUTHOR,
    last_edited_by: AUTHOR,
    cover: null,
    icon: null,
    parent: { type: 'data_source_id', data_source_id: sheet.id, database_id: file.id },
    in_trash: false,
    is_archived: false,
    is_locked: false,
    properties: Object.fromEntries(properties),
    url: `https://www.notion.so/${row.id.replaceAll('-', '')}`,
    public_url: null,
  };
}

export function serializeDataSource({ file, sheet }: DataSource): object {
  const properties = sheet.columns.map((column) => {
    const { name } = column;
    const type = getPropertyType(sheet, column);
    return [
      name,
      {
        id: getPropertyId(sheet, column),
        name,
        type,
        [type]: serializeConfiguration(sheet, column),
      },
    ];
  });
  return {
    object: 'data_source',
    id: sheet.id,
    last_edited_time: file.modifiedAt,
    // A database and its only data source share one title.
    title: serializeRichText(file.sheets.length === 1 ? file.name : sheet.name),
    properties: Object.fromEntries(properties),
    parent: { type: 'database_id', database_id: file.id },
    in_trash: false,
  };
}

export function serializeDatabase(file: StoredFile): object {
  return {
    object: 'database',
    id: file.id,
    title: serializeRichText(file.name),
    description: serializeRichText(file.sheets[0]?.description),
    last_edited_time: file.modifiedAt,
    in_trash: false,
    data_sources: file.sheets.map(({ id, name }) => ({ id, name })),
  };
}
