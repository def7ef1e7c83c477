import { type Context, Hono } from 'hono';

import { writeValues } from '@/dev/provider-servers/database/database-cells';
import { serveHostedFile } from '@/dev/provider-servers/database/hosted-files';
import {
  assertWriteAccess,
  getDatabase,
  getDataSource,
  getPage,
  listDataSources,
} from '@/dev/provider-servers/notion/notion-access';
import {
  createNotionError,
  createValidationError,
} from '@/dev/provider-servers/notion/notion-errors';
import { addNotionOAuthRoutes } from '@/dev/provider-servers/notion/notion-oauth-routes';
import {
  getProperty,
  parseRichText,
  parseSchema,
  parseValues,
  type PropertyConfiguration,
  type PropertyInput,
  type RichTextInput,
} from '@/dev/provider-servers/notion/notion-requests';
import {
  serializeDatabase,
  serializeDataSource,
  serializePage,
} from '@/dev/provider-servers/notion/notion-responses';
import { findValidGrant } from '@/dev/provider-servers/oauth';
import {
  createRow,
  createSheet,
  markModified,
  type ProviderStore,
} from '@/dev/provider-servers/store';

const API_VERSION = '2026-12-01';
const MAX_PAGE_SIZE = 100;
const MAX_QUERY_RESULT_COUNT = 10_000;

interface ListRequest {
  page_size?: number;
  start_cursor?: string | null;
  query?: string;
  sorts?: { direction: 'ascending' | 'descending' }[];
}

interface DatabaseRequest {
  parent?: { workspace?: boolean };
  title?: RichTextInput;
  description?: RichTextInput;
  initial_data_source: { properties: Record<string, PropertyConfiguration> };
}

interface PageRequest {
  parent: { data_source_id: string };
  properties: Record<string, PropertyInput>;
}

function serializeList<Item>(
  items: Item[],
  request: ListRequest,
  serializeItem: (item: Item) => object,
): object {
  const pageSize = request.page_size ?? MAX_PAGE_SIZE;
  if (!Number.isInteger(pageSize) || pageSize < 1 || pageSize > MAX_PAGE_SIZE) {
    throw createValidationError(`body.page_size should be ≤ \`${MAX_PAGE_SIZE}\`.`);
  }
  const startIndex = Number(request.start_cursor?.replace('s:', '') ?? 0);
  const endIndex = startIndex + pageSize;
  return {
    object: 'list',
    results: items.slice(startIndex, endIndex).map(serializeItem),
    next_cursor: endIndex < items.length ? `s:${endIndex}` : null,
    has_more: endIndex < items.length,
    type: 'page_or_data_source',
  };
}

function getOrigin(context: Context): string {
  return new URL(context.req.url).origin;
}

export function createNotionRoutes(store: ProviderStore): Hono {
  const app = new Hono();

  /** Checks the token and the version header, and returns the account's email. */
  function authorizeRequest(context: Context): string {
    const grant = findValidGrant(store, 'notion', context.req.header('Authorization'));
    if (!grant) {
      throw createNotionError(401, 'unauthorized', 'API token is invalid.');
    }
    if (context.req.header('Notion-Version') !== API_VERSION) {
      throw createNotionError(400, 'missing_version', 'Notion-Version header failed validation.');
    }
    return grant.email;
  }

  addNotionOAuthRoutes(app, store);

  app.get('/files/:url{.+}', (context) => {
    const signedAt = Date.parse(context.req.query('X-Amz-Date') ?? '');
    const lifetimeMs = Number(context.req.query('X-Amz-Expires')) * 1000;
    return serveHostedFile(context, signedAt + lifetimeMs);
  });

  app.post('/v1/search', async (context) => {
    const dataSources = listDataSources(store, authorizeRequest(context));
    const request = await context.req.json<ListRequest>();
    const query = (request.query ?? '').toLowerCase();
    const matches = dataSources.filter(({ file }) => file.name.toLowerCase().includes(query));
    return context.json(serializeList(matches, request, serializeDataSource));
  });

  app.get('/v1/databases/:id', (context) => {
    const file = getDatabase(store, authorizeRequest(context), context.req.param('id'));
    return context.json(serializeDatabase(file));
  });

  app.post('/v1/databases', async (context) => {
    const ownerEmail = authorizeRequest(context);
    const request = await context.req.json<DatabaseRequest>();
    if (!request.parent?.workspace) {
      throw createValidationError('body.parent should be defined.');
    }
    const name = parseRichText(request.title);
    const columns = parseSchema(request.initial_data_source.properties);
    const description = parseRichText(request.description);
    const sheets = [{ ...createSheet('notion', { name, columns, rows: [] }), description }];
    return context.json(
      serializeDatabase(store.addFile({ provider: 'notion', ownerEmail, name, sheets })),
    );
  });

  app.get('/v1/data_sources/:id', (context) => {
    const dataSource = getDataSource(store, authorizeRequest(context), context.req.param('id'));
    return context.json(serializeDataSource(dataSource));
  });

  app.post('/v1/data_sources/:id/query', async (context) => {
    const { file, sheet } = getDataSource(
      store,
      authorizeRequest(context),
      context.req.param('id'),
    );
    const request = await context.req.json<ListRequest>();
    const propertyIds = context.req.queries('filter_properties') ?? ['title'];
    const columns = propertyIds.map((id) => getProperty(sheet, id));
    const rows =
      request.sorts?.[0].direction === 'ascending' ? sheet.rows : sheet.rows.toReversed();
    const list = serializeList(rows.slice(0, MAX_QUERY_RESULT_COUNT), request, (row) =>
      serializePage({ file, sheet, row }, columns, getOrigin(context)),
    );
    const incompleteStatus = {
      type: 'incomplete',
      incomplete_reason: 'query_result_limit_reached',
    };
    const isCapped = rows.length > MAX_QUERY_RESULT_COUNT;
    return context.json({ ...list, request_status: isCapped ? incompleteStatus : undefined });
  });

  app.post('/v1/pages', async (context) => {
    const email = authorizeRequest(context);
    const request = await context.req.json<PageRequest>();
    const { file, sheet } = getDataSource(store, email, request.parent.data_source_id);
    assertWriteAccess(file, email);
    const row = createRow('notion', []);
    writeValues(sheet, row, parseValues(sheet, request.properties));
    sheet.rows.push(row);
    markModified(file);
    return context.json(serializePage({ file, sheet, row }, sheet.columns, getOrigin(context)));
  });

  app.patch('/v1/pages/:id', async (context) => {
    const email = authorizeRequest(context);
    const request = await context.req.json<PageRequest>();
    const page = getPage(store, email, context.req.param('id'));
    assertWriteAccess(page.file, email);
    writeValues(page.sheet, page.row, parseValues(page.sheet, request.properties));
    markModified(page.file);
    return context.json(serializePage(page, page.sheet.columns, getOrigin(context)));
  });

  return app;
}
