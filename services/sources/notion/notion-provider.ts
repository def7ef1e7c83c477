import { resolveFieldValues } from '@/services/sources/database/field-values';
import {
  addExampleRows,
  createTemplateDatabase,
  findTemplateDatabase,
} from '@/services/sources/notion/create-notion-table';
import { createPropertyReader, fetchNotionRows } from '@/services/sources/notion/fetch-notion-rows';
import { createNotionApi } from '@/services/sources/notion/notion-api';
import { readProperties } from '@/services/sources/notion/notion-schema';
import type { NotionDatabase, NotionDataSource } from '@/services/sources/notion/notion-types';
import { getPlainText } from '@/services/sources/notion/read-property';
import { createPageProperties } from '@/services/sources/notion/write-properties';
import type {
  NewCell,
  RequestLimits,
  SourceFile,
  SourceProvider,
  SourceSheet,
} from '@/services/sources/source-provider';
import { deduplicateFileCreation } from '@/services/sources/template-attempts';
import type { PlatformServices } from '@/services/widget-services';

function describeFile(sourceRef: string, source: NotionDatabase | NotionDataSource): SourceFile {
  return { sourceRef, name: getPlainText(source.title), modifiedAt: source.last_edited_time };
}

function getSheets(database: NotionDatabase): SourceSheet[] {
  return database.data_sources.map(({ id, name }) => ({ sheetId: id, name }));
}

/** A file is a database, a sheet is one of its data sources, and a row is a page. */
export function createNotionProvider(platform: PlatformServices): SourceProvider {
  const api = createNotionApi(platform);
  const findOrCreateDatabase = deduplicateFileCreation(platform, {
    findFile: (request) => findTemplateDatabase(api, request),
    createFile: (request) => createTemplateDatabase(api, request),
  });

  /** Search finds only data sources. A database that has just one shares its title. */
  async function describeDatabase(
    databaseId: string,
    results: readonly NotionDataSource[],
  ): Promise<SourceFile> {
    const dataSources = results.filter(({ parent }) => parent.database_id === databaseId);
    return describeFile(
      databaseId,
      dataSources.length === 1 ? dataSources[0] : await api.getDatabase(databaseId),
    );
  }

  async function createProperties(
    dataSourceId: string,
    cells: readonly NewCell[],
    limits?: RequestLimits,
  ): Promise<object> {
    const properties = readProperties(await api.getDataSource(dataSourceId, limits));
    const values = await resolveFieldValues(properties, cells, async (property) => {
      const { items } = await api.queryPages(
        { dataSourceId, propertyIds: [property.schema.id] },
        limits,
      );
      const context = { relatedTitles: new Map(), locale: platform.locale };
      return items.map(createPropertyReader(property, context));
    });
    return createPageProperties(values);
  }

  return {
    listFiles: async ({ query, cursor }) => {
      const { items, nextCursor } = await api.searchDataSources(query.trim(), cursor);
      const databaseIds = new Set(items.map(({ parent }) => parent.database_id));
      const files = await Promise.all([...databaseIds].map((id) => describeDatabase(id, items)));
      return { files, nextCursor };
    },

    listSheets: async (sourceRef) => getSheets(await api.getDatabase(sourceRef)),

    fetchRows: ({ sheetId }, options = {}) =>
      fetchNotionRows(api, sheetId, options, platform.locale),

    createTemplateTable: async (request) => {
      const database = await findOrCreateDatabase(request);
      const [sheet] = getSheets(database);
      await addExampleRows(api, sheet.sheetId, request.table);
      return { file: describeFile(database.id, database), sheet };
    },

    updateCell: async ({ sheetId }, update, limits) => {
      await api.updatePage(update.rowId, await createProperties(sheetId, [update], limits), limits);
    },

    appendRow: async ({ sheetId }, cells) => {
      const filledCells = cells.filter(({ value }) => value !== null);
      await api.createPage(sheetId, await createProperties(sheetId, filledCells));
    },

    getSourceUrl: async ({ sourceRef }, rowId) => {
      const id = (rowId ?? sourceRef).replace(/-/g, '');
      return `https://www.notion.so/${encodeURIComponent(id)}`;
    },
  };
}
