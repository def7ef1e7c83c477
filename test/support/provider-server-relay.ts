import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';

import { redeemCode, refreshGrant } from '@/dev/provider-servers/oauth';
import type { Grant, ProviderStore } from '@/dev/provider-servers/store';

/** Stands in for the API's Notion routes, below `/api/oauth/notion`. */
export function createNotionRelay(store: ProviderStore): Hono {
  const getRedirectUri = (context: Context) => new URL('callback', context.req.url).href;

  function respondWithGrant(context: Context, grant: Grant | null) {
    if (!grant) {
      return context.json({ code: 'provider_grant_refused' }, 400);
    }
    const { accessToken, refreshToken, email } = grant;
    return context.json({ accessToken, refreshToken, email, workspaceName: 'Personal' });
  }

  return new Hono()
    .post('/authorizations', (context) => {
      const state = randomUUID();
      const query = new URLSearchParams({
        state,
        client_id: 'test',
        response_type: 'code',
        redirect_uri: getRedirectUri(context),
      });
      const authorizationUrl = new URL(`/notion/v1/oauth/authorize?${query}`, context.req.url);
      return context.json({ state, authorizationUrl });
    })
    .get('/callback', (context) => {
      const { code: ticket = '', ...query } = context.req.query();
      return context.redirect(`pinrow://oauth?${new URLSearchParams({ ...query, ticket })}`);
    })
    .post('/token', async (context) => {
      const request = {
        code: (await context.req.json()).ticket,
        redirectUri: getRedirectUri(context),
      };
      return respondWithGrant(context, redeemCode(store, 'notion', request));
    })
    .post('/refresh', async (context) => {
      const { refreshToken } = await context.req.json();
      return respondWithGrant(context, refreshGrant(store, 'notion', refreshToken));
    });
}
