import type {
  NotionDatabase,
  NotionDataSource,
  NotionList,
  NotionPage,
} from '@/services/sources/notion/notion-types';
import { createSourceClient } from '@/services/sources/source-client';
import {
  SourceError,
  type SourceErrorCode,
  SourceResponseError,
} from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

const API_VERSION = '2026-12-01';
export const TITLE_PROPERTY_ID = 'title';
const MAX_PAGE_SIZE = 100;
/** Keeps a response near 1 MB, at about 300 bytes of JSON a cell. */
const MAX_PAGE_CELL_COUNT = 3000;

export interface ResultPage<Item> {
  readonly items: readonly Item[];
  readonly nextCursor: string | null;
}

export interface PageQuery {
  readonly dataSourceId: string;
  readonly propertyIds: readonly string[];
  readonly cursor?: string | null;
}

export interface NotionApi {
  searchDataSources(query: string, cursor: string | null): Promise<ResultPage<NotionDataSource>>;
  getDatabase(databaseId: string): Promise<NotionDatabase>;
  createDatabase(database: object): Promise<NotionDatabase>;
  getDataSource(dataSourceId: string, limits?: RequestLimits): Promise<NotionDataSource>;
  /** `isTruncated` means that the data source has more rows than Notion lets a query return. */
  queryPages(
    query: PageQuery,
    limits?: RequestLimits,
  ): Promise<ResultPage<NotionPage> & { isTruncated: boolean }>;
  createPage(dataSourceId: string, properties: object): Promise<void>;
  updatePage(pageId: string, properties: object, limits?: RequestLimits): Promise<void>;
}

/** Notion's statuses mean different things by request, so `getCode` may replace the default code. */
async function mapFailure<Body>(
  response: Promise<Body>,
  getCode: (error: SourceResponseError) => SourceErrorCode | null,
): Promise<Body> {
  try {
    return await response;
  } catch (error) {
    if (error instanceof SourceResponseError) {
      throw new SourceResponseError(getCode(error) ?? error.code, error);
    }
    throw error;
  }
}

function getUpdateFailureCode({ status, body }: SourceResponseError): SourceErrorCode | null {
  if (status === 400) {
    // Only the message tells a page in the trash from an invalid value.
    return /is archived|in (the )?trash/i.test(JSON.stringify(body))
      ? 'rowMissing'
      : 'valueRejected';
  }
  return status === 404 ? 'rowMissing' : null;
}

function assertNotInTrash({ id, in_trash }: NotionDatabase | NotionDataSource): void {
  if (in_trash) {
    throw new SourceError('notFound', `Notion object ${id} is in the trash`);
  }
}

export function createNotionApi(platform: PlatformServices): NotionApi {
  const client = createSourceClient(platform, {
    provider: 'notion',
    headers: { 'Notion-Version': API_VERSION },
    // A deleted database stays readable in the trash, so a 404 nearly always means "not shared".
    classifyFailure: ({ status }) => (status === 404 ? { code: 'noAccess' } : null),
  });

  function getUrl(...segments: string[]): string {
    return [platform.endpoints.notion.apiUrl, ...segments.map(encodeURIComponent)].join('/');
  }

  return {
    searchDataSources: async (query, cursor) => {
      const data = {
        query,
        filter: { property: 'object', value: 'data_source' },
        sort: { timestamp: 'last_edited_time', direction: 'descending' },
        start_cursor: cursor ?? undefined,
      };
      const list = await client.sendRead<NotionList<NotionDataSource>>({
        method: 'POST',
        url: getUrl('search'),
        data,
      });
      return {
        items: list.results.filter((result) => 'parent' in result),
        nextCursor: list.next_cursor,
      };
    },

    getDatabase: async (databaseId) => {
      const database = await mapFailure(
        client.sendRead<NotionDatabase>({ url: getUrl('databases', databaseId) }),
        // A database that holds only linked views fails validation.
        ({ status }) => (status === 400 ? 'unsupportedFile' : null),
      );
      assertNotInTrash(database);
      return database;
    },

    createDatabase: (data) => client.sendWrite({ method: 'POST', url: getUrl('databases'), data }),

    getDataSource: async (dataSourceId, limits) => {
      const dataSource = await client.sendRead<NotionDataSource>(
        { url: getUrl('data_sources', dataSourceId) },
        limits,
      );
      assertNotInTrash(dataSource);
      return dataSource;
    },

    queryPages: async ({ dataSourceId, propertyIds, cursor }, limits) => {
      // Property ids arrive percent-encoded, so they are not encoded again.
      const query = propertyIds.map((id) => `filter_properties=${id}`).join('&');
      const url = `${getUrl('data_sources', dataSourceId, 'query')}?${query}`;
      const data = {
        result_type: 'page',
        sorts: [{ timestamp: 'created_time', direction: 'ascending' }],
        page_size: Math.min(MAX_PAGE_SIZE, Math.floor(MAX_PAGE_CELL_COUNT / propertyIds.length)),
        start_cursor: cursor ?? undefined,
      };
      const list = await client.sendRead<NotionList<NotionPage>>(
        { method: 'POST', url, data },
        limits,
      );
      return {
        items: list.results.filter((result) => 'properties' in result),
        nextCursor: list.next_cursor,
        isTruncated: list.request_status?.type === 'incomplete',
      };
    },

    createPage: async (dataSourceId, properties) => {
      const data = { parent: { data_source_id: dataSourceId }, properties };
      await mapFailure(
        client.sendAppend({ method: 'POST', url: getUrl('pages'), data }),
        ({ status }) => (status === 400 ? 'valueRejected' : null),
      );
    },

    updatePage: async (pageId, properties, limits) => {
      const request = {
        method: 'PATCH',
        url: getUrl('pages', pageId),
        data: { properties },
      } as const;
      await mapFailure(client.sendWrite(request, limits), getUpdateFailureCode);
    },
  };
}
