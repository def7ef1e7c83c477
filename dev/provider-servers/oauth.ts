import { createHash } from 'node:crypto';

import type { Hono } from 'hono';
import { html } from 'hono/html';

import { PROVIDER_NAMES } from '@/constants/providers';
import { createHexString } from '@/dev/provider-servers/ids';
import { type Html, renderPage } from '@/dev/provider-servers/page-layout';
import { addSampleFiles } from '@/dev/provider-servers/samples/sample-files';
import type { Grant, ProviderStore } from '@/dev/provider-servers/store';
import type { Provider } from '@/engine/configuration';

export const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
const DEFAULT_EMAIL = 'alex@example.com';

interface ConsentOptions {
  provider: Provider;
  path: string;
  requiresPkce: boolean;
}

/** Returns true when the account is new. */
export function addAccount(store: ProviderStore, provider: Provider, email: string): boolean {
  const { accounts } = store.state;
  if (accounts.some((account) => account.provider === provider && account.email === email)) {
    return false;
  }
  accounts.push({ provider, email });
  return true;
}

export function issueGrant(
  store: ProviderStore,
  { provider, email, scope }: Pick<Grant, 'provider' | 'email' | 'scope'>,
  refreshToken = `refresh-${createHexString(32)}`,
): Grant {
  const accessToken = `access-${createHexString(32)}`;
  const expiresAt = Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000;
  const grant = { provider, email, scope, accessToken, refreshToken, expiresAt };
  store.state.grants.push(grant);
  return grant;
}

export function revokeGrants(store: ProviderStore, provider: Provider, email: string): void {
  store.state.grants = store.state.grants.filter(
    (grant) => grant.provider !== provider || grant.email !== email,
  );
}

/** A code allows one attempt. Returns null when it, the redirect URI or the verifier is wrong. */
export function redeemCode(
  store: ProviderStore,
  provider: Provider,
  request: { code?: string; redirectUri?: string; codeVerifier?: string | null },
): Grant | null {
  const issued = store.codes.get(request.code ?? '');
  store.codes.delete(request.code ?? '');
  if (issued?.provider !== provider || issued.redirectUri !== request.redirectUri) {
    return null;
  }
  const challenge = createHash('sha256')
    .update(request.codeVerifier ?? '')
    .digest('base64url');
  const isVerified = issued.codeChallenge === null || issued.codeChallenge === challenge;
  return isVerified ? issueGrant(store, issued) : null;
}

/**
 * Google keeps the refresh token, Microsoft adds another, and Notion and Airtable invalidate both
 * previous tokens.
 */
export function refreshGrant(
  store: ProviderStore,
  provider: Provider,
  refreshToken: string | undefined,
): Grant | null {
  const previous = store.state.grants.find(
    (grant) => grant.provider === provider && grant.refreshToken === refreshToken,
  );
  if (!previous) {
    return null;
  }
  if (provider === 'notion' || provider === 'airtable') {
    store.state.grants = store.state.grants.filter((grant) => grant !== previous);
  }
  return issueGrant(store, previous, provider === 'gsheets' ? refreshToken : undefined);
}

/** Finds the grant of a bearer token, also when it has expired. */
export function findGrant(
  store: ProviderStore,
  authorizationHeader: string | undefined,
): Grant | undefined {
  return store.state.grants.find((grant) => authorizationHeader === `Bearer ${grant.accessToken}`);
}

export function findValidGrant(
  store: ProviderStore,
  provider: Provider,
  authorizationHeader: string | undefined,
): Grant | null {
  const grant = findGrant(store, authorizationHeader);
  return grant?.provider === provider && grant.expiresAt > Date.now() ? grant : null;
}

function findInvalidParameter(query: Record<string, string>, requiresPkce: boolean): string | null {
  const validity = {
    client_id: Boolean(query.client_id),
    redirect_uri: URL.canParse(query.redirect_uri),
    response_type: query.response_type === 'code',
    code_challenge: !requiresPkce || /^[\w-]{43}$/.test(query.code_challenge),
    code_challenge_method: !requiresPkce || query.code_challenge_method === 'S256',
  };
  return Object.entries(validity).find(([, isValid]) => !isValid)?.[0] ?? null;
}

function renderConsentPage(provider: Provider, scope = ''): Html {
  const title = `Sign in to ${PROVIDER_NAMES[provider]}`;
  const scopes = scope.split(' ').filter(Boolean);
  return renderPage(
    title,
    html`<section class="consent">
      <h1>${title}</h1>
      <p>This is a fake provider. Any email works, and a new account gets sample files.</p>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" value="${DEFAULT_EMAIL}" required />
        <button name="decision" value="allow" class="primary">Allow</button>
        <button name="decision" value="cancel" formnovalidate>Cancel</button>
      </form>
      <ul>
        ${scopes.map((name) => html`<li>${name.split('/').pop()}</li>`)}
      </ul>
    </section>`,
  );
}

/** The consent page. Its form may also post `scope`, to grant fewer scopes than were requested. */
export function addConsentRoutes(
  app: Hono,
  store: ProviderStore,
  { provider, path, requiresPkce }: ConsentOptions,
): void {
  app.use(path, async (context, next) => {
    const parameter = findInvalidParameter(context.req.query(), requiresPkce);
    return parameter ? context.text(`invalid_request: ${parameter} is invalid`, 400) : next();
  });

  app.get(path, (context) => context.html(renderConsentPage(provider, context.req.query('scope'))));

  app.post(path, async (context) => {
    const query = context.req.query();
    const form = new URLSearchParams(await context.req.text());
    const redirectUrl = new URL(query.redirect_uri);
    redirectUrl.searchParams.set('state', query.state ?? '');
    if (form.get('decision') !== 'allow') {
      redirectUrl.searchParams.set('error', 'access_denied');
      return context.redirect(redirectUrl.href);
    }

    const email = (form.get('email') ?? DEFAULT_EMAIL).trim().toLowerCase();
    if (addAccount(store, provider, email)) {
      addSampleFiles(store, { provider, email, origin: new URL(context.req.url).origin });
    }
    const code = createHexString(32);
    store.codes.set(code, {
      provider,
      email,
      scope: form.get('scope') ?? query.scope ?? '',
      redirectUri: query.redirect_uri,
      codeChallenge: requiresPkce ? query.code_challenge : null,
    });
    redirectUrl.searchParams.set('code', code);
    return context.redirect(redirectUrl.href);
  });
}

/** Answers the form-encoded token request of a public client. Null means `invalid_grant`. */
export function answerTokenRequest(
  store: ProviderStore,
  provider: Provider,
  form: Partial<Record<string, string>>,
): Grant | null {
  if (!form.client_id || form.client_secret) {
    return null;
  }
  if (form.grant_type === 'refresh_token') {
    return refreshGrant(store, provider, form.refresh_token);
  }
  const request = {
    code: form.code,
    redirectUri: form.redirect_uri,
    codeVerifier: form.code_verifier,
  };
  return form.grant_type === 'authorization_code' ? redeemCode(store, provider, request) : null;
}
