import type { Provider } from '@/engine/configuration';
import { convertToBase64Url } from '@/services/sources/base64-url';
import { deleteConnection, readConnection, writeConnection } from '@/services/sources/connections';
import { revokeNotionToken } from '@/services/sources/oauth/notion-oauth';
import { isProviderConfigured, OAUTH_PROVIDERS } from '@/services/sources/oauth/oauth-providers';
import { getRequestedScopes, type ScopeOptions } from '@/services/sources/oauth/oauth-scopes';
import { SourceError } from '@/services/sources/source-error';
import type { PlatformServices } from '@/services/widget-services';

const RANDOM_BYTE_COUNT = 32;

/** The native parts of a sign-in. */
export interface OAuthBrowser {
  getRandomBytes(byteCount: number): Uint8Array;
  createUuid(): string;
  /** Resolves to the SHA-256 digest of `text`, in base64. */
  computeSha256(text: string): Promise<string>;
  /** Resolves to the URL that the browser returned with, or to null when the user closed it. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

export type ConnectFailure =
  /** This build has no OAuth client for the provider. */
  | 'notConfigured'
  /** The user closed the browser. */
  | 'cancelled'
  /** The user, or their organisation, refused on the consent page. */
  | 'denied'
  | 'scopesDeclined'
  /** The response belongs to another sign-in attempt. */
  | 'stateMismatch'
  /** The provider or our server could not be reached, or reported an error. */
  | 'unavailable';

export type ConnectResult =
  | { readonly status: 'connected'; readonly accountLabel: string }
  | { readonly status: ConnectFailure };

/** Hexadecimal suits every provider: Airtable rejects the `~` that PKCE allows. */
function createRandomString(browser: OAuthBrowser): string {
  const bytes = Array.from(browser.getRandomBytes(RANDOM_BYTE_COUNT));
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function runAuthorization(
  platform: PlatformServices,
  provider: Provider,
  browser: OAuthBrowser,
  options: ScopeOptions,
): Promise<ConnectResult> {
  const oauth = OAUTH_PROVIDERS[provider];
  const codeVerifier = createRandomString(browser);
  const authorization = await oauth.startAuthorization(platform, {
    state: createRandomString(browser),
    codeChallenge: convertToBase64Url(await browser.computeSha256(codeVerifier)),
    scopes: getRequestedScopes(provider, options),
  });

  const callbackUrl = await browser.openAuthSession(authorization.url, authorization.returnUrl);
  if (callbackUrl === null) {
    return { status: 'cancelled' };
  }
  // Only the app signs in, and its engine has URL.
  const callbackParameters = new URL(callbackUrl).searchParams;
  if (callbackParameters.get('state') !== authorization.state) {
    return { status: 'stateMismatch' };
  }
  if (callbackParameters.has('error')) {
    return {
      status: callbackParameters.get('error') === 'access_denied' ? 'denied' : 'unavailable',
    };
  }

  const exchange = await oauth.exchangeCode(platform, { callbackParameters, codeVerifier });
  if (exchange.status !== 'granted') {
    return exchange;
  }
  const { tokens, accountLabel } = exchange;
  const id = browser.createUuid();
  await writeConnection(platform, { ...tokens, id, provider, accountLabel, isExpired: false });
  return { status: 'connected', accountLabel };
}

/** Signs in to `provider` with PKCE. A failed attempt leaves the previous connection in place. */
export async function connectSource(
  platform: PlatformServices,
  provider: Provider,
  browser: OAuthBrowser,
  options: ScopeOptions = {},
): Promise<ConnectResult> {
  if (!isProviderConfigured(platform.endpoints, provider)) {
    return { status: 'notConfigured' };
  }
  try {
    return await runAuthorization(platform, provider, browser, options);
  } catch (error) {
    if (error instanceof SourceError) {
      return { status: 'unavailable' };
    }
    throw error;
  }
}

/**
 * Removes the tokens from this device. Only Notion's is also revoked: Google would revoke the grant
 * on the user's other devices too, and Microsoft and Airtable have no endpoint for it.
 */
export async function disconnectSource(
  platform: PlatformServices,
  provider: Provider,
): Promise<void> {
  const connection = await readConnection(platform, provider);
  await deleteConnection(platform, provider);
  if (connection?.provider === 'notion') {
    // Disconnecting must work offline, and no copy of the token remains if this fails.
    revokeNotionToken(platform, connection.accessToken).catch(() => null);
  }
}
