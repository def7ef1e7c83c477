import { readAccount, SESSION_TOKEN_KEY, writeAccount } from '@/services/account/session';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { HttpRequest, HttpResponse, PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

type ErrorResponse = components['schemas']['ErrorResponse'];

interface RequestError {
  readonly response?: HttpResponse<Partial<ErrorResponse> | null>;
}

export const API_TIMEOUT_MS = 15_000;

function convertToApiError({ response }: RequestError): ApiError {
  // A proxy or a captive portal can answer with any status, so only a body with a code counts.
  if (typeof response?.data?.code !== 'string') {
    return new ApiError({ code: 'unreachable' });
  }
  const { code, feature } = response.data;
  return new ApiError({ code, feature, status: response.status });
}

/** Sends a request that needs no session. Rejects with an `ApiError`. */
export async function requestPublicApi<Data>(
  { http, endpoints }: PlatformServices,
  request: HttpRequest,
): Promise<HttpResponse<Data>> {
  const response = await http
    .request<Data>({ baseURL: endpoints.apiUrl, timeout: API_TIMEOUT_MS, ...request })
    .catch((error: RequestError) => Promise.reject(convertToApiError(error)));
  // The API answers with JSON or with nothing. Other text is a captive portal's page.
  if (typeof response.data === 'string' && response.data !== '') {
    throw new ApiError({ code: 'unreachable' });
  }
  return response;
}

export async function getAuthorizationHeader(services: PlatformServices): Promise<string> {
  return `Bearer ${(await services.secureStorage.getItem(SESSION_TOKEN_KEY)) ?? ''}`;
}

/**
 * Sends a request as the signed-in user, and marks the session expired when the API refuses it.
 * A response that arrives after a sign-out is rejected, so that it cannot be cached.
 */
export async function requestApi<Data>(
  services: PlatformServices,
  request: HttpRequest,
): Promise<HttpResponse<Data>> {
  const account = await readAccount(services);
  if (account === null || account.isSessionExpired) {
    throw new ApiError({ code: 'unauthenticated' });
  }
  const isSessionCurrent = async (): Promise<boolean> =>
    (await readAccount(services))?.sessionId === account.sessionId;
  const headers = { ...request.headers, Authorization: await getAuthorizationHeader(services) };
  try {
    const response = await requestPublicApi<Data>(services, { ...request, headers });
    if (!(await isSessionCurrent())) {
      throw new ApiError({ code: 'unauthenticated' });
    }
    return response;
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated') && (await isSessionCurrent())) {
      await writeAccount(services, { ...account, isSessionExpired: true });
    }
    throw error;
  }
}
