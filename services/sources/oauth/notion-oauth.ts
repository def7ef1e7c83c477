import { ApiError } from '@/services/api/api-error';
import { requestApi } from '@/services/api/request-api';
import type { Tokens } from '@/services/sources/connections';
import { getTimeoutMs } from '@/services/sources/http-request';
import type { OAuthProvider } from '@/services/sources/oauth/oauth-provider';
import { hasSourceErrorCode, SourceError } from '@/services/sources/source-error';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

type NotionAuthorization = components['schemas']['NotionAuthorization'];
type NotionTokens = components['schemas']['NotionTokens'];

async function postToServer<Data>(
  platform: PlatformServices,
  request: { route: string; data: object; deadline?: number },
): Promise<Data> {
  const url = `/oauth/notion/${request.route}`;
  const timeout = getTimeoutMs(platform.clock, request);
  try {
    return (await requestApi<Data>(platform, { method: 'POST', url, data: request.data, timeout }))
      .data;
  } catch (error) {
    const apiCode = error instanceof ApiError ? error.code : 'unknown';
    const code = apiCode === 'provider_grant_refused' ? 'signInNeeded' : 'unavailable';
    throw new SourceError(code, `POST ${url} failed with code "${apiCode}"`);
  }
}

function readTokens({ accessToken, refreshToken }: NotionTokens): Tokens {
  return { accessToken, refreshToken, expiresAt: null };
}

/** Notion's token endpoint needs a client secret, so these requests pass through our server. */
export const NOTION_OAUTH: OAuthProvider = {
  startAuthorization: async (platform, { codeChallenge }) => {
    const request = { route: 'authorizations', data: { codeChallenge } };
    const { authorizationUrl, state } = await postToServer<NotionAuthorization>(platform, request);
    return { url: authorizationUrl, state, returnUrl: platform.endpoints.oauthReturnUrl };
  },

  exchangeCode: async (platform, { callbackParameters, codeVerifier }) => {
    const data = { ticket: callbackParameters.get('ticket'), codeVerifier };
    const response = await postToServer<NotionTokens>(platform, { route: 'token', data });
    const accountLabel = [response.workspaceName, response.email].filter(Boolean).join(' · ');
    return { status: 'granted', tokens: readTokens(response), accountLabel };
  },

  refreshTokens: async (platform, { refreshToken, deadline }) => {
    const request = { route: 'refresh', data: { refreshToken }, deadline };
    try {
      return readTokens(await postToServer<NotionTokens>(platform, request));
    } catch (error) {
      if (hasSourceErrorCode(error, 'signInNeeded')) {
        return null;
      }
      throw error;
    }
  },
};

export function revokeNotionToken(platform: PlatformServices, accessToken: string): Promise<void> {
  return postToServer(platform, { route: 'revoke', data: { accessToken } });
}
