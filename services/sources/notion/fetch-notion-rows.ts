import { bufferCells } from '@/engine/table/column-buffer';
import { findColumn, isSameColumnName } from '@/engine/table/columns';
import type { GridCell } from '@/engine/table/grid';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Table } from '@/engine/table/table';
import { createNumberReader } from '@/services/sources/database/database-cells';
import { selectFields } from '@/services/sources/database/database-field';
import {
  buildDatabaseTable,
  createBufferedColumn,
} from '@/services/sources/database/database-table';
import type { NotionApi } from '@/services/sources/notion/notion-api';
import { type NotionProperty, readProperties } from '@/services/sources/notion/notion-schema';
import type { NotionPage, PropertyValue } from '@/services/sources/notion/notion-types';
import { type ReadContext, readFile, readProperty } from '@/services/sources/notion/read-property';
import { createRelatedTitleLoader } from '@/services/sources/notion/related-titles';
import { assertWithinLimits } from '@/services/sources/source-limits';
import type { FetchRowsOptions } from '@/services/sources/source-provider';

interface PageField {
  readonly name: string;
  readonly key: 'cover' | 'icon';
}

/** Views store these names, so they are never translated. */
const PAGE_FIELDS: readonly PageField[] = [
  { name: 'Page cover', key: 'cover' },
  { name: 'Page icon', key: 'icon' },
];

/** The cover and the icon become columns, within the column limit. A property's name wins. */
function getPageFields(
  properties: readonly NotionProperty[],
  keepColumns: readonly string[] | undefined,
): PageField[] {
  return PAGE_FIELDS.filter(({ name }) => findColumn(properties, name) === null)
    .slice(0, MAX_COLUMN_COUNT - properties.length)
    .filter(({ name }) => keepColumns?.some((column) => isSameColumnName(column, name)) ?? true);
}

/** Matches by id, so that a rename between two requests loses no cell. */
function findValue(
  { properties }: NotionPage,
  { name, schema }: NotionProperty,
): PropertyValue | undefined {
  const namedValue = properties[name];
  return namedValue?.id === schema.id
    ? namedValue
    : Object.values(properties).find(({ id }) => id === schema.id);
}

export function createPropertyReader(
  property: NotionProperty,
  { relatedTitles, locale }: Pick<ReadContext, 'relatedTitles'> & { readonly locale: string },
): (page: NotionPage) => GridCell | null {
  const readNumber = createNumberReader(property.numberStyle, locale);
  const context = { property, relatedTitles, readNumber };
  return (page) => {
    const value = findValue(page, property);
    return value ? readProperty(value, context) : null;
  };
}

export async function fetchNotionRows(
  api: NotionApi,
  dataSourceId: string,
  options: FetchRowsOptions,
  locale: string,
): Promise<Table> {
  const allProperties = readProperties(await api.getDataSource(dataSourceId, options));
  const properties = selectFields(allProperties, options.keepColumns);
  const pageFields = getPageFields(allProperties, options.keepColumns);
  const columnCounts = {
    columnCount: allProperties.length,
    retainedColumnCount: properties.length,
  };
  assertWithinLimits({ ...columnCounts, rowCount: 0 }, options);

  const propertyIds = properties.map(({ schema }) => schema.id);
  const { titles: relatedTitles, loadTitles } = createRelatedTitleLoader(api, options);
  // Most databases have no covers or icons, and their empty columns would only clutter the editor.
  const defaultColumnNames = new Set(properties.map(({ name }) => name));
  const readers = [
    ...properties.map((property) => createPropertyReader(property, { relatedTitles, locale })),
    ...pageFields.map((field) => (page: NotionPage) => readFile(page[field.key])),
  ];
  const columns = [...properties, ...pageFields].map(createBufferedColumn);
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const result = await api.queryPages({ dataSourceId, propertyIds, cursor }, options);
    // Notion's own limit equals MAX_ROW_COUNT, and the first page already reports exceeding it.
    const rowCount = result.isTruncated ? MAX_ROW_COUNT + 1 : ids.length + result.items.length;
    assertWithinLimits({ ...columnCounts, rowCount }, options);
    for (const { schema } of properties) {
      await loadTitles(schema, result.items);
    }
    columns.forEach(({ buffer }, index) => {
      bufferCells(buffer, result.items.map(readers[index]), ids.length);
    });
    ids.push(...result.items.map(({ id }) => id));
    for (const { name, key } of pageFields) {
      if (result.items.some((page) => page[key] && readFile(page[key]))) {
        defaultColumnNames.add(name);
      }
    }
    options.onProgress?.(ids.length);
    cursor = result.nextCursor;
  } while (cursor !== null);

  const keepColumns = options.keepColumns ?? Array.from(defaultColumnNames);
  return buildDatabaseTable({ ids, columns }, keepColumns, locale);
}
