import { type Context, Hono } from 'hono';

import { applyBatchRequest, type BatchRequest } from '@/dev/provider-servers/google/batch-update';
import { searchDriveFiles } from '@/dev/provider-servers/google/drive-search';
import { respondWithFields } from '@/dev/provider-servers/google/field-mask';
import { createGoogleError } from '@/dev/provider-servers/google/google-errors';
import {
  getGridSheet,
  type GridRange,
  parseCell,
  parseFormat,
  renderGridData,
  renderSheetProperties,
} from '@/dev/provider-servers/google/google-grid';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  addConsentRoutes,
  answerTokenRequest,
  findValidGrant,
} from '@/dev/provider-servers/oauth';
import {
  createSheet,
  getAccess,
  markModified,
  type ProviderStore,
  type StoredFile,
  type StoredSheet,
} from '@/dev/provider-servers/store';
import type { Sheet, Spreadsheet } from '@/services/sources/google-sheets/google-api';

const DEFAULT_LOCALE = 'en-GB';
const DEFAULT_FILE_PAGE_SIZE = 100;
const SUPPORTED_LOCALE_PATTERN = /^[a-z]{2,3}(_[A-Z]{2})?$/;

function renderSpreadsheet(file: StoredFile): object {
  const locale = (file.locale ?? DEFAULT_LOCALE).replace('-', '_');
  const sheets = file.sheets.map((sheet) => ({ properties: renderSheetProperties(sheet) }));
  return { spreadsheetId: file.id, properties: { title: file.name, locale }, sheets };
}

function parseSheet({ properties, data }: Sheet): StoredSheet {
  const rows = (data?.[0].rowData ?? []).map(({ values = [] }) =>
    values.map((cell) => parseCell(cell, parseFormat(cell.userEnteredFormat))),
  );
  const sheet = createSheet('gsheets', { name: properties.title, columns: [], rows });
  return { ...sheet, id: String(properties.sheetId) };
}

/** Google's OAuth endpoints, and the parts of Drive v3 and Sheets v4 that the adapter uses. */
export function createGoogleRoutes(store: ProviderStore): Hono {
  const app = new Hono();

  function requireEmail(context: Context): string {
    const grant = findValidGrant(store, 'gsheets', context.req.header('Authorization'));
    if (!grant) {
      throw createGoogleError(401, 'Request had invalid authentication credentials.');
    }
    return grant.email;
  }

  function requireFile(context: Context, requiredAccess: 'read' | 'write'): StoredFile {
    const email = requireEmail(context);
    // A custom method follows the id after a colon.
    const [id] = (context.req.param('id') ?? '').split(':');
    const file = store.findFile('gsheets', id);
    if (!file) {
      throw createGoogleError(404, 'Requested entity was not found.');
    }
    const access = getAccess(file, email);
    if (access !== 'write' && access !== requiredAccess) {
      throw createGoogleError(403, 'The caller does not have permission');
    }
    return file;
  }

  addConsentRoutes(app, store, { provider: 'gsheets', path: '/authorize', requiresPkce: true });

  app.post('/token', async (context) => {
    const form = await context.req.parseBody<Record<string, string>>();
    const grant = answerTokenRequest(store, 'gsheets', form);
    if (!grant) {
      const description = 'Token has been expired or revoked.';
      return context.json({ error: 'invalid_grant', error_description: description }, 400);
    }
    return context.json({
      access_token: grant.accessToken,
      refresh_token: form.grant_type === 'authorization_code' ? grant.refreshToken : undefined,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      scope: grant.scope,
      token_type: 'Bearer',
    });
  });

  app.get('/drive/v3/about', (context) =>
    context.json({ user: { emailAddress: requireEmail(context) } }),
  );

  app.get('/drive/v3/files', (context) => {
    const email = requireEmail(context);
    const {
      q = '',
      fields,
      pageToken = 0,
      pageSize = DEFAULT_FILE_PAGE_SIZE,
    } = context.req.query();
    const matches = searchDriveFiles(store.listFiles('gsheets', email), email, q);
    const endIndex = Number(pageToken) + Number(pageSize);
    const files = matches
      .slice(Number(pageToken), endIndex)
      .map(({ id, name, modifiedAt }) => ({ id, name, modifiedTime: modifiedAt }));
    const nextPageToken = endIndex < matches.length ? String(endIndex) : undefined;
    return respondWithFields({ files, nextPageToken }, fields);
  });

  app.post('/v4/spreadsheets', async (context) => {
    const ownerEmail = requireEmail(context);
    const { properties, sheets } = await context.req.json<Spreadsheet>();
    if (properties.locale && !SUPPORTED_LOCALE_PATTERN.test(properties.locale)) {
      throw createGoogleError(400, `Unsupported locale: ${properties.locale}`);
    }
    const file = store.addFile({
      provider: 'gsheets',
      ownerEmail,
      name: properties.title,
      locale: properties.locale?.replace('_', '-'),
      sheets: sheets.map(parseSheet),
    });
    return respondWithFields(renderSpreadsheet(file), context.req.query('fields'));
  });

  app.get('/v4/spreadsheets/:id', (context) =>
    respondWithFields(renderSpreadsheet(requireFile(context, 'read')), context.req.query('fields')),
  );

  app.post('/v4/spreadsheets/:id{[^/]+:getByDataFilter}', async (context) => {
    const file = requireFile(context, 'read');
    const { dataFilters } = await context.req.json<{ dataFilters: { gridRange: GridRange }[] }>();
    const sheets = dataFilters.map(({ gridRange }) => {
      const sheet = getGridSheet(file, gridRange.sheetId);
      return { properties: renderSheetProperties(sheet), data: [renderGridData(sheet, gridRange)] };
    });
    return respondWithFields({ ...renderSpreadsheet(file), sheets }, context.req.query('fields'));
  });

  app.post('/v4/spreadsheets/:id{[^/]+:batchUpdate}', async (context) => {
    const file = requireFile(context, 'write');
    const { requests } = await context.req.json<{ requests: BatchRequest[] }>();
    requests.forEach((request) => applyBatchRequest(file, request));
    markModified(file);
    return context.json({ spreadsheetId: file.id, replies: requests.map(() => ({})) });
  });

  return app;
}
