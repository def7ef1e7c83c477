import type {
  AirtableBase,
  FieldSchema,
  RecordPage,
  TableSchema,
} from '@/services/sources/airtable/airtable-types';
import { createSourceClient, type Failure } from '@/services/sources/source-client';
import type { RequestLimits, SourceLocation } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

/** Airtable's 429 has no `Retry-After`, and its documented penalty lasts 30 seconds. */
const RATE_LIMIT_FAILURE: Failure = { code: 'rateLimited', retryAfterMs: 30_000 };

const FAILURES_BY_ERROR_TYPE = new Map<string | undefined, Failure>([
  // The monthly quota belongs to one workspace, so a longer pause would also block the others.
  ['PUBLIC_API_BILLING_LIMIT_EXCEEDED', { code: 'rateLimited', retryAfterMs: 10 * 60_000 }],
  ['ROW_DOES_NOT_EXIST', { code: 'rowMissing' }],
  ['INVALID_VALUE_FOR_COLUMN', { code: 'valueRejected' }],
  ['INVALID_MULTIPLE_CHOICE_OPTIONS', { code: 'valueRejected' }],
]);

interface ErrorBody {
  readonly error?: { readonly type?: string };
  readonly errors?: readonly { readonly error?: string }[];
}

export type TableLocation = Pick<SourceLocation, 'sourceRef' | 'sheetId'>;

export interface RecordQuery {
  /** Field names or ids. */
  readonly fields: readonly string[];
  readonly offset?: string;
  readonly cellFormat?: 'string';
  readonly timeZone?: string;
  readonly userLocale?: string;
}

export interface AirtableApi {
  listBases(offset?: string): Promise<{ bases: readonly AirtableBase[]; offset?: string }>;
  listTables(baseId: string, limits?: RequestLimits): Promise<readonly TableSchema[]>;
  createTable(baseId: string, table: object): Promise<TableSchema>;
  updateDescription(location: TableLocation, description: string): Promise<TableSchema>;
  createField(location: TableLocation, field: object): Promise<FieldSchema>;
  listRecords(
    location: TableLocation,
    query: RecordQuery,
    limits?: RequestLimits,
  ): Promise<RecordPage>;
  /** Each item of `records` holds values by field id. */
  createRecords(location: TableLocation, records: readonly object[]): Promise<void>;
  updateRecord(
    location: TableLocation,
    record: { id: string; fields: object },
    limits?: RequestLimits,
  ): Promise<void>;
}

function classifyFailure({ status, body }: { status: number; body: unknown }): Failure | null {
  // Any other body has neither property, and leaves the decision to the status.
  const { error, errors } = (body ?? {}) as ErrorBody;
  const failure = FAILURES_BY_ERROR_TYPE.get(error?.type ?? errors?.[0]?.error);
  return failure ?? (status === 429 ? RATE_LIMIT_FAILURE : null);
}

export function createAirtableApi(platform: PlatformServices): AirtableApi {
  const client = createSourceClient(platform, { provider: 'airtable', classifyFailure });

  function getUrl(...segments: string[]): string {
    return [platform.endpoints.airtable.apiUrl, ...segments.map(encodeURIComponent)].join('/');
  }

  return {
    listBases: (offset) => client.sendRead({ url: getUrl('meta', 'bases'), params: { offset } }),

    listTables: async (baseId, limits) => {
      const url = getUrl('meta', 'bases', baseId, 'tables');
      const { tables } = await client.sendRead<{ tables: TableSchema[] }>({ url }, limits);
      return tables;
    },

    createTable: (baseId, data) =>
      client.sendWrite({ method: 'POST', url: getUrl('meta', 'bases', baseId, 'tables'), data }),

    updateDescription: ({ sourceRef, sheetId }, description) => {
      const url = getUrl('meta', 'bases', sourceRef, 'tables', sheetId);
      return client.sendWrite({ method: 'PATCH', url, data: { description } });
    },

    createField: ({ sourceRef, sheetId }, data) => {
      const url = getUrl('meta', 'bases', sourceRef, 'tables', sheetId, 'fields');
      return client.sendWrite({ method: 'POST', url, data });
    },

    listRecords: ({ sourceRef, sheetId }, query, limits) => {
      const url = getUrl(sourceRef, sheetId, 'listRecords');
      return client.sendRead(
        { method: 'POST', url, data: { ...query, returnFieldsByFieldId: true } },
        limits,
      );
    },

    createRecords: async ({ sourceRef, sheetId }, records) => {
      const data = { records: records.map((fields) => ({ fields })) };
      await client.sendAppend({ method: 'POST', url: getUrl(sourceRef, sheetId), data });
    },

    // The batch form names a missing record; the single-record form answers as for no access.
    updateRecord: async ({ sourceRef, sheetId }, record, limits) => {
      const data = { records: [record] };
      await client.sendWrite({ method: 'PATCH', url: getUrl(sourceRef, sheetId), data }, limits);
    },
  };
}
