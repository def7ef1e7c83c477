import { randomUUID } from 'node:crypto';

import type { Context, Hono } from 'hono';

import { createNotionError } from '@/dev/provider-servers/notion/notion-errors';
import { addConsentRoutes, redeemCode, refreshGrant } from '@/dev/provider-servers/oauth';
import type { Grant, ProviderStore } from '@/dev/provider-servers/store';

const CLIENT_CREDENTIALS = Buffer.from('pinrow-dev:pinrow-dev-secret').toString('base64');

type TokenRequest = Partial<
  Record<'grant_type' | 'code' | 'redirect_uri' | 'refresh_token', string>
>;

function assertClientSecret(context: Context): void {
  if (context.req.header('Authorization') !== `Basic ${CLIENT_CREDENTIALS}`) {
    throw createNotionError(401, 'invalid_client', 'Client authentication failed.');
  }
}

function exchangeGrant(store: ProviderStore, request: TokenRequest): Grant | null {
  switch (request.grant_type) {
    case 'authorization_code':
      return redeemCode(store, 'notion', { code: request.code, redirectUri: request.redirect_uri });
    case 'refresh_token':
      return refreshGrant(store, 'notion', request.refresh_token);
    default:
      return null;
  }
}

export function addNotionOAuthRoutes(app: Hono, store: ProviderStore): void {
  addConsentRoutes(app, store, {
    provider: 'notion',
    path: '/v1/oauth/authorize',
    requiresPkce: false,
  });

  app.post('/v1/oauth/token', async (context) => {
    assertClientSecret(context);
    const grant = exchangeGrant(store, await context.req.json());
    if (!grant) {
      return context.json({ error: 'invalid_grant', error_description: 'Invalid grant.' }, 400);
    }
    return context.json({
      access_token: grant.accessToken,
      token_type: 'bearer',
      refresh_token: grant.refreshToken,
      bot_id: randomUUID(),
      workspace_id: randomUUID(),
      workspace_name: 'Personal',
      workspace_icon: null,
      owner: {
        type: 'user',
        user: { object: 'user', id: randomUUID(), type: 'person', person: { email: grant.email } },
      },
      duplicated_template_id: null,
    });
  });

  app.post('/v1/oauth/revoke', async (context) => {
    assertClientSecret(context);
    const { token } = await context.req.json<{ token: string }>();
    store.state.grants = store.state.grants.filter((grant) => grant.accessToken !== token);
    return context.json({ request_id: randomUUID() });
  });
}
