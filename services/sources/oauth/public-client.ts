import type { Provider } from '@/engine/configuration';
import type { Tokens } from '@/services/sources/connections';
import { sendHttpRequest } from '@/services/sources/http-request';
import type { OAuthProvider } from '@/services/sources/oauth/oauth-provider';
import { hasRequiredScopes } from '@/services/sources/oauth/oauth-scopes';
import { appendQuery, encodeQuery, type QueryParameters } from '@/services/sources/query-string';
import { SourceError } from '@/services/sources/source-error';
import type { Endpoints, PlatformServices } from '@/services/widget-services';

/** Any other error, such as `invalid_client`, is not fixed by signing in again. */
const REFUSED_GRANT_ERRORS = ['invalid_grant', 'interaction_required', 'consent_required'];

interface TokenResponse {
  readonly access_token: string;
  readonly refresh_token?: string;
  readonly expires_in: number;
  /** May be omitted when every requested scope was granted. */
  readonly scope?: string;
}

interface PublicClient<Account> {
  readonly provider: Exclude<Provider, 'notion'>;
  readonly authorizationParameters?: QueryParameters;
  /** The default is the redirect URI. */
  getReturnUrl?(endpoints: Endpoints): string;
  getAccountUrl(endpoints: Endpoints): string;
  getAccountLabel(account: Account): string;
}

function readTokens(response: TokenResponse, now: Date): Tokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token ?? null,
    expiresAt: now.getTime() + response.expires_in * 1000,
  };
}

/** The authorization code flow with PKCE, for a client that has no secret. */
export function createPublicClient<Account>(client: PublicClient<Account>): OAuthProvider {
  const { provider } = client;

  /** Resolves to null when the provider refuses the grant. */
  async function requestTokens(
    platform: PlatformServices,
    grant: QueryParameters,
    deadline?: number,
  ): Promise<TokenResponse | null> {
    const { tokenUrl, clientId } = platform.endpoints[provider];
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    const data = encodeQuery({ ...grant, client_id: clientId ?? undefined });
    const request = { method: 'POST', url: tokenUrl, headers, data } as const;
    const { status, body } = await sendHttpRequest(platform, request, { deadline });
    // RFC 6749 defines both bodies.
    if (status === 200) {
      return body as TokenResponse;
    }
    const errorCode = (body as { error?: string } | null)?.error ?? '';
    if (status === 400 && REFUSED_GRANT_ERRORS.includes(errorCode)) {
      return null;
    }
    throw new SourceError('unavailable', `The token request to ${provider} got status ${status}`);
  }

  async function fetchAccountLabel(platform: PlatformServices, tokens: Tokens): Promise<string> {
    const { status, body } = await sendHttpRequest(platform, {
      url: client.getAccountUrl(platform.endpoints),
      headers: { Authorization: `Bearer ${tokens.accessToken}` },
    });
    if (status !== 200) {
      throw new SourceError(
        'unavailable',
        `The account request to ${provider} got status ${status}`,
      );
    }
    // The client names the type that the provider's reference gives for this request.
    return client.getAccountLabel(body as Account);
  }

  return {
    startAuthorization: async ({ endpoints }, { state, codeChallenge, scopes }) => {
      const { authorizationUrl, clientId, redirectUri } = endpoints[provider];
      const url = appendQuery(authorizationUrl, {
        client_id: clientId ?? undefined,
        redirect_uri: redirectUri,
        response_type: 'code',
        scope: scopes.join(' '),
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        ...client.authorizationParameters,
      });
      return { url, state, returnUrl: client.getReturnUrl?.(endpoints) ?? redirectUri };
    },

    exchangeCode: async (platform, { callbackParameters, codeVerifier }) => {
      const response = await requestTokens(platform, {
        grant_type: 'authorization_code',
        code: callbackParameters.get('code') ?? '',
        redirect_uri: platform.endpoints[provider].redirectUri,
        code_verifier: codeVerifier,
      });
      if (response === null) {
        throw new SourceError('signInNeeded', `${provider} refused the authorization code`);
      }
      if (response.scope !== undefined && !hasRequiredScopes(provider, response.scope)) {
        return { status: 'scopesDeclined' };
      }
      const tokens = readTokens(response, platform.clock.getNow());
      return { status: 'granted', tokens, accountLabel: await fetchAccountLabel(platform, tokens) };
    },

    refreshTokens: async (platform, { refreshToken, deadline }) => {
      const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
      const response = await requestTokens(platform, grant, deadline);
      return response && readTokens(response, platform.clock.getNow());
    },
  };
}
