import { type Context, Hono } from 'hono';

import {
  createGraphError,
  requireEmail,
  requireFile,
} from '@/dev/provider-servers/microsoft/graph-access';
import { createWorkbookRoutes } from '@/dev/provider-servers/microsoft/workbook-routes';
import { parseWorkbook } from '@/dev/provider-servers/microsoft/workbook-upload';
import {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  addConsentRoutes,
  answerTokenRequest,
} from '@/dev/provider-servers/oauth';
import type { ProviderStore, StoredFile } from '@/dev/provider-servers/store';

const DEFAULT_PAGE_SIZE = 200;
const SEARCH_PATTERN = /^search\(q='((?:[^'/]|'')*)'\)$/;
const REVOKED_GRANT_BODY = {
  error: 'invalid_grant',
  error_description: 'AADSTS50173: The provided grant has expired due to it being revoked.',
  error_codes: [50173],
};

function getFileName(file: StoredFile): string {
  return `${file.name}.xlsx`;
}

/** Its `webUrl` is the file's page on this server, which also serves as its sharing link. */
function renderDriveItem(context: Context, file: StoredFile): object {
  const [driveId, id] = file.id.split('/');
  const webUrl = new URL(`/file?sourceRef=${encodeURIComponent(file.id)}`, context.req.url).href;
  const parentReference = { driveId };
  return {
    id,
    name: getFileName(file),
    file: {},
    parentReference,
    lastModifiedDateTime: file.modifiedAt,
    webUrl,
  };
}

/** Microsoft's OAuth endpoints, and the parts of Graph v1.0 that the adapter uses. */
export function createMicrosoftRoutes(store: ProviderStore): Hono {
  const app = new Hono();

  function listOwnFiles(email: string): StoredFile[] {
    return store.listFiles('excel', email).filter((file) => file.ownerEmail === email);
  }

  function findOwnFile(email: string, fileName: string): StoredFile | undefined {
    return listOwnFiles(email).find(
      (file) => getFileName(file).toLowerCase() === fileName.toLowerCase(),
    );
  }

  addConsentRoutes(app, store, { provider: 'excel', path: '/authorize', requiresPkce: true });

  app.post('/token', async (context) => {
    const grant = answerTokenRequest(
      store,
      'excel',
      await context.req.parseBody<Record<string, string>>(),
    );
    if (!grant) {
      return context.json(REVOKED_GRANT_BODY, 400);
    }
    const scopes = grant.scope.split(' ');
    return context.json({
      token_type: 'Bearer',
      scope: scopes.filter((scope) => scope !== 'offline_access').join(' '),
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      access_token: grant.accessToken,
      refresh_token: scopes.includes('offline_access') ? grant.refreshToken : undefined,
    });
  });

  app.get('/v1.0/me', (context) =>
    context.json({ mail: null, userPrincipalName: requireEmail(store, context) }),
  );

  app.get('/v1.0/me/drive/:search', (context) => {
    const email = requireEmail(store, context);
    const searchText = SEARCH_PATTERN.exec(context.req.param('search'))?.[1].replace(/''/g, "'");
    if (searchText === undefined) {
      throw createGraphError(400, 'BadRequest', 'Error in query syntax.');
    }
    const matches = store
      .listFiles('excel', email)
      .filter((file) => getFileName(file).toLowerCase().includes(searchText.toLowerCase()));
    const { $top = DEFAULT_PAGE_SIZE, $skiptoken = 0 } = context.req.query();
    const endIndex = Number($skiptoken) + Number($top);
    const nextUrl = new URL(`?$top=${$top}&$skiptoken=${endIndex}`, context.req.url);
    return context.json({
      value: matches
        .slice(Number($skiptoken), endIndex)
        .map((file) => renderDriveItem(context, file)),
      '@odata.nextLink': endIndex < matches.length ? nextUrl.href : undefined,
    });
  });

  app.get('/v1.0/me/drive/root/children', (context) => {
    const files = listOwnFiles(requireEmail(store, context));
    return context.json({ value: files.map((file) => renderDriveItem(context, file)) });
  });

  app.get('/v1.0/me/drive/:root{root:}/:fileName', (context) => {
    const ownFile = findOwnFile(requireEmail(store, context), context.req.param('fileName'));
    return context.json(renderDriveItem(context, requireFile(store, context, ownFile?.id ?? '')));
  });

  app.put('/v1.0/me/drive/:root{root:}/:path/content', async (context) => {
    const ownerEmail = requireEmail(store, context);
    const name = context.req.param('path').replace(/\.xlsx:$/, '');
    const existingFile = findOwnFile(ownerEmail, `${name}.xlsx`);
    if (existingFile && context.req.query('@microsoft.graph.conflictBehavior') === 'fail') {
      throw createGraphError(409, 'nameAlreadyExists', 'The specified item name already exists.');
    }
    const { sheet, definedNames } = parseWorkbook(new Uint8Array(await context.req.arrayBuffer()));
    // By default, an upload replaces the file of the same name.
    const file = existingFile ?? store.addFile({ provider: 'excel', ownerEmail, name, sheets: [] });
    Object.assign(file, { sheets: [sheet], definedNames });
    return context.json(renderDriveItem(context, file), 201);
  });

  app.get('/v1.0/shares/:token/driveItem', (context) => {
    const link = Buffer.from(context.req.param('token').replace(/^u!/, ''), 'base64url').toString();
    const sourceRef = URL.canParse(link) ? new URL(link).searchParams.get('sourceRef') : null;
    if (sourceRef === null) {
      throw createGraphError(400, 'invalidRequest', 'Invalid shares key.');
    }
    return context.json(renderDriveItem(context, requireFile(store, context, sourceRef)));
  });

  app.get('/v1.0/drives/:driveId/items/:itemId', (context) =>
    context.json(renderDriveItem(context, requireFile(store, context))),
  );

  return app.route('/v1.0/drives/:driveId/items/:itemId/workbook', createWorkbookRoutes(store));
}
