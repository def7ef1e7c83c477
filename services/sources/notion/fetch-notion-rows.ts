import { writeCells } from '@/engine/table/column-draft';
import { findColumn, isSameColumnName } from '@/engine/table/columns';
import type { GridCell } from '@/engine/table/grid';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Table } from '@/engine/table/table';
import { createNumberReader } from '@/services/sources/database/database-cells';
import { selectFields } from '@/services/sources/database/database-field';
import { createDatabaseTableBuilder } from '@/services/sources/database/database-table';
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
  const builder = createDatabaseTableBuilder(properties, options.keepColumns);
  const { columns, rows } = builder;
  const readers = columns.map(({ field }) =>
    createPropertyReader(field, { relatedTitles, locale }),
  );
  /** In the order of `pageFields`. */
  const pageFieldCells = pageFields.map((): (GridCell | null)[] => []);
  let cursor: string | null = null;
  do {
    const result = await api.queryPages({ dataSourceId, propertyIds, cursor }, options);
    // Notion's own limit equals MAX_ROW_COUNT, and the first page already reports exceeding it.
    const rowCount = result.isTruncated ? MAX_ROW_COUNT + 1 : rows.length + result.items.length;
    assertWithinLimits({ ...columnCounts, rowCount }, options);
    for (const { schema } of properties) {
      await loadTitles(schema, result.items);
    }
    const firstRowIndex = rows.length;
    builder.addRecords(result.items);
    columns.forEach(({ draft }, index) => {
      writeCells(draft, result.items.map(readers[index]), firstRowIndex);
    });
    pageFields.forEach(({ key }, index) => {
      pageFieldCells[index].push(...result.items.map((page) => readFile(page[key])));
    });
    options.onProgress?.(rows.length);
    cursor = result.nextCursor;
  } while (cursor !== null);

  pageFields.forEach((field, index) => {
    // Most databases have no covers or icons, and their empty columns would only clutter the editor.
    if (options.keepColumns || pageFieldCells[index].some(Boolean)) {
      writeCells(builder.appendKeptField(field), pageFieldCells[index]);
    }
  });
  return builder.build(locale);
}
