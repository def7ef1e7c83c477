import { type Context, Hono } from 'hono';

import { getGrant, openBase, openTable } from '@/dev/provider-servers/airtable/airtable-access';
import {
  createAirtableError,
  createInvalidRequestError,
} from '@/dev/provider-servers/airtable/airtable-errors';
import {
  addField,
  type FieldRequest,
  getField,
  serializeField,
  serializeTable,
} from '@/dev/provider-servers/airtable/airtable-fields';
import { parseValues, serializeRecord } from '@/dev/provider-servers/airtable/airtable-records';
import { writeValues } from '@/dev/provider-servers/database/database-cells';
import { serveHostedFile } from '@/dev/provider-servers/database/hosted-files';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  addConsentRoutes,
  answerTokenRequest,
} from '@/dev/provider-servers/oauth';
import {
  createRow,
  createSheet,
  getAccess,
  type ProviderStore,
  type StoredRow,
  type StoredSheet,
} from '@/dev/provider-servers/store';
import type { CellValue } from '@/engine/table/table';

const BASE_PAGE_SIZE = 1000;
const MAX_RECORD_PAGE_SIZE = 100;
const MAX_WRITE_BATCH_SIZE = 10;
const REFRESH_TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60;

interface ListRequest {
  pageSize?: number;
  offset?: string;
  fields?: string[];
  returnFieldsByFieldId?: boolean;
}

interface WriteRequest {
  records: { id?: string; fields: Record<string, CellValue> }[];
  returnFieldsByFieldId?: boolean;
}

interface TableRequest {
  name: string;
  description?: string;
  fields: FieldRequest[];
}

function selectPage<Item>(
  items: Item[],
  pageSize: number,
  offset = 'itr/0',
): { items: Item[]; offset?: string } {
  const startIndex = Number(offset.replace('itr/', ''));
  const endIndex = startIndex + pageSize;
  return {
    items: items.slice(startIndex, endIndex),
    offset: endIndex < items.length ? `itr/${endIndex}` : undefined,
  };
}

function serializeRecords(
  context: Context,
  table: StoredSheet,
  rows: StoredRow[],
  request: ListRequest,
): object[] {
  const format = {
    columns: request.fields?.length
      ? request.fields.map((name) => getField(table, name))
      : table.columns,
    keyField: request.returnFieldsByFieldId ? 'id' : 'name',
    origin: new URL(context.req.url).origin,
  } as const;
  return rows.map((row) => serializeRecord(table, row, format));
}

async function readWriteRequest(context: Context): Promise<WriteRequest> {
  const request = await context.req.json<WriteRequest>();
  if (!request.records?.length || request.records.length > MAX_WRITE_BATCH_SIZE) {
    throw createInvalidRequestError();
  }
  return request;
}

function addAccountRoutes(app: Hono, store: ProviderStore): void {
  addConsentRoutes(app, store, { provider: 'airtable', path: '/authorize', requiresPkce: true });

  app.post('/token', async (context) => {
    if (context.req.header('Authorization')) {
      return context.json(
        { error: 'invalid_client', error_description: 'Unexpected authorization header' },
        401,
      );
    }
    const form = Object.fromEntries(new URLSearchParams(await context.req.text()));
    // Unlike RFC 7636, Airtable refuses a tilde in the verifier.
    const grant = form.code_verifier?.includes('~')
      ? null
      : answerTokenRequest(store, 'airtable', form);
    if (!grant) {
      return context.json({ error: 'invalid_grant', error_description: 'Invalid token.' }, 400);
    }
    return context.json({
      access_token: grant.accessToken,
      refresh_token: grant.refreshToken,
      token_type: 'Bearer ',
      scope: grant.scope,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      refresh_expires_in: REFRESH_TOKEN_LIFETIME_SECONDS,
    });
  });

  app.get('/v0/meta/whoami', (context) => {
    const { email, scope } = getGrant(store, context);
    const scopes = scope.split(' ');
    return context.json({
      id: 'usr00000000000001',
      email: scopes.includes('user.email:read') ? email : undefined,
      scopes,
    });
  });
}

function addSchemaRoutes(app: Hono, store: ProviderStore): void {
  app.get('/v0/meta/bases', (context) => {
    const { email } = getGrant(store, context, 'schema.bases:read');
    const page = selectPage(
      store.listFiles('airtable', email),
      BASE_PAGE_SIZE,
      context.req.query('offset'),
    );
    const bases = page.items.map((base) => ({
      id: base.id,
      name: base.name,
      permissionLevel: getAccess(base, email) === 'write' ? 'create' : 'read',
    }));
    return context.json({ bases, offset: page.offset });
  });

  app.get('/v0/meta/bases/:baseId/tables', (context) => {
    const base = openBase(store, context, 'schema.bases:read');
    return context.json({ tables: base.sheets.map(serializeTable) });
  });

  app.post('/v0/meta/bases/:baseId/tables', async (context) => {
    const base = openBase(store, context, 'schema.bases:write');
    const { name, description, fields } = await context.req.json<TableRequest>();
    if (base.sheets.some((table) => table.name.toLowerCase() === name.toLowerCase())) {
      throw createAirtableError(422, 'DUPLICATE_TABLE_NAME', `Duplicate table name: "${name}"`);
    }
    if (fields.some(({ type }) => type === 'formula')) {
      throw createAirtableError(
        422,
        'UNSUPPORTED_FIELD_TYPE_FOR_CREATE',
        'Creating formula fields as part of table creation is not supported.',
      );
    }
    const table = { ...createSheet('airtable', { name, columns: [], rows: [] }), description };
    fields.forEach((field) => addField(table, field));
    base.sheets.push(table);
    return context.json(serializeTable(table));
  });

  app.patch('/v0/meta/bases/:baseId/tables/:tableId', async (context) => {
    const table = openTable(store, context, 'schema.bases:write');
    table.description = (await context.req.json<TableRequest>()).description;
    return context.json(serializeTable(table));
  });

  app.post('/v0/meta/bases/:baseId/tables/:tableId/fields', async (context) => {
    const table = openTable(store, context, 'schema.bases:write');
    return context.json(serializeField(addField(table, await context.req.json())));
  });
}

function addRecordRoutes(app: Hono, store: ProviderStore): void {
  app.post('/v0/:baseId/:tableId/listRecords', async (context) => {
    const table = openTable(store, context, 'data.records:read');
    const request = await context.req.json<ListRequest>();
    const pageSize = request.pageSize ?? MAX_RECORD_PAGE_SIZE;
    if (pageSize > MAX_RECORD_PAGE_SIZE) {
      throw createInvalidRequestError();
    }
    const { items, offset } = selectPage(table.rows, pageSize, request.offset);
    return context.json({ records: serializeRecords(context, table, items, request), offset });
  });

  app.post('/v0/:baseId/:tableId', async (context) => {
    const table = openTable(store, context, 'data.records:write');
    const request = await readWriteRequest(context);
    const rows = request.records.map(({ fields }) => {
      const row = createRow('airtable', []);
      writeValues(table, row, parseValues(table, fields));
      return row;
    });
    table.rows.push(...rows);
    return context.json({ records: serializeRecords(context, table, rows, request) });
  });

  app.patch('/v0/:baseId/:tableId', async (context) => {
    const table = openTable(store, context, 'data.records:write');
    const request = await readWriteRequest(context);
    const rows = request.records.map((record) => {
      const row = table.rows.find(({ id }) => id === record.id);
      if (!row) {
        throw createAirtableError(
          422,
          'ROW_DOES_NOT_EXIST',
          `Record ID ${record.id} does not exist in this table`,
        );
      }
      writeValues(table, row, parseValues(table, record.fields));
      return row;
    });
    return context.json({ records: serializeRecords(context, table, rows, request) });
  });
}

export function createAirtableRoutes(store: ProviderStore): Hono {
  const app = new Hono();
  addAccountRoutes(app, store);
  addSchemaRoutes(app, store);
  addRecordRoutes(app, store);
  app.get('/files/:expiresAt/:signature/:url{.+}', (context) =>
    serveHostedFile(context, Number(context.req.param('expiresAt'))),
  );
  return app;
}
