import type { Provider } from '@/engine/configuration';
import type { SourceConnection } from '@/services/sources/connections';
import {
  getRemainingMs,
  NoResponseError,
  sendHttpRequest,
  type SourceRequest,
  type SourceResponse,
} from '@/services/sources/http-request';
import {
  expireConnection,
  getValidConnection,
  refreshConnection,
} from '@/services/sources/oauth/token-refresh';
import { getRateLimitDelayMs, storeRateLimit } from '@/services/sources/rate-limit';
import {
  SourceError,
  type SourceErrorCode,
  SourceResponseError,
} from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

const RETRY_DELAYS_MS = [500, 2000];
/** Google's quotas are per minute, and its 429 has no `Retry-After`. */
const DEFAULT_RATE_LIMIT_MS = 60_000;
/** A request waits for a rate limit this short to end, and fails on a longer one. */
const MAX_RATE_LIMIT_WAIT_MS = 5000;
/** No retry starts later than this after a read's first attempt, so a timeout is not repeated. */
const RETRY_WINDOW_MS = 10_000;

const CODES_BY_STATUS: Partial<Record<number, SourceErrorCode>> = {
  401: 'signInNeeded',
  403: 'noAccess',
  404: 'notFound',
  429: 'rateLimited',
};

export interface Failure {
  readonly code: SourceErrorCode;
  /** Applies when the response has no `Retry-After` header. */
  readonly retryAfterMs?: number;
}

interface SourceApi {
  readonly provider: Provider;
  /** Sent with every request. */
  readonly headers?: Readonly<Record<string, string>>;
  /** Null leaves the decision to the HTTP status. */
  classifyFailure?(response: { status: number; body: unknown }): Failure | null;
}

/** Authorised requests to one provider. Every method rejects with a `SourceError`. */
export interface SourceClient {
  /** Retries a transient failure with backoff. */
  sendRead<Body>(request: SourceRequest, limits?: RequestLimits): Promise<Body>;
  /** One attempt, for a write that the caller can safely repeat. */
  sendWrite<Body>(request: SourceRequest, limits?: RequestLimits): Promise<Body>;
  /** One attempt. Rejects with `unconfirmed` when the request may have taken effect. */
  sendAppend<Body>(request: SourceRequest): Promise<Body>;
}

/** Whether the failed request may have taken effect. */
export function isOutcomeUnknown(error: unknown): boolean {
  const isServerError =
    error instanceof SourceResponseError && error.status >= 500 && error.code === 'unavailable';
  return isServerError || error instanceof NoResponseError;
}

function isRetryable(error: unknown): boolean {
  const isThrottled = error instanceof SourceResponseError && error.code === 'rateLimited';
  return isThrottled || isOutcomeUnknown(error);
}

export function createSourceClient(platform: PlatformServices, api: SourceApi): SourceClient {
  const { clock } = platform;

  function getFailure(response: SourceResponse): Failure | null {
    if (response.status < 300) {
      return null;
    }
    const defaultCode = CODES_BY_STATUS[response.status] ?? 'unavailable';
    return api.classifyFailure?.(response) ?? { code: defaultCode };
  }

  async function waitForRateLimit(limits: RequestLimits): Promise<void> {
    const delayMs = await getRateLimitDelayMs(platform, api.provider);
    if (delayMs === 0) {
      return;
    }
    if (delayMs > Math.min(MAX_RATE_LIMIT_WAIT_MS, getRemainingMs(clock, limits))) {
      throw new SourceError('rateLimited', `${api.provider} is rate limited for ${delayMs} ms`);
    }
    await clock.sleep(delayMs);
  }

  async function sendAuthorized(
    request: SourceRequest,
    limits: RequestLimits,
  ): Promise<SourceResponse> {
    function sendAs({ accessToken }: SourceConnection): Promise<SourceResponse> {
      const headers = {
        ...api.headers,
        ...request.headers,
        Authorization: `Bearer ${accessToken}`,
      };
      return sendHttpRequest(platform, { ...request, headers }, limits);
    }

    const connection = await getValidConnection(platform, api.provider, limits);
    const response = await sendAs(connection);
    if (getFailure(response)?.code !== 'signInNeeded') {
      return response;
    }
    const refreshedConnection = await refreshConnection(platform, connection, limits);
    const secondResponse = await sendAs(refreshedConnection);
    if (getFailure(secondResponse)?.code === 'signInNeeded') {
      await expireConnection(platform, refreshedConnection);
    }
    return secondResponse;
  }

  async function sendOnce<Body>(request: SourceRequest, limits: RequestLimits = {}): Promise<Body> {
    await waitForRateLimit(limits);
    const response = await sendAuthorized(request, limits);
    const failure = getFailure(response);
    if (failure === null) {
      // The caller names the type that the provider's reference gives for this request.
      return response.body as Body;
    }
    const defaultDelayMs = failure.code === 'rateLimited' ? DEFAULT_RATE_LIMIT_MS : 0;
    const delayMs = response.retryAfterMs ?? failure.retryAfterMs ?? defaultDelayMs;
    if (delayMs > 0) {
      await storeRateLimit(platform, api.provider, delayMs);
    }
    throw new SourceResponseError(failure.code, response);
  }

  async function sendRead<Body>(request: SourceRequest, limits: RequestLimits = {}): Promise<Body> {
    const windowEnd = clock.getNow().getTime() + RETRY_WINDOW_MS;
    const retryLimits = { deadline: Math.min(windowEnd, limits.deadline ?? Infinity) };
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await sendOnce<Body>(request, limits);
      } catch (error) {
        if (!isRetryable(error) || delayMs >= getRemainingMs(clock, retryLimits)) {
          throw error;
        }
        await clock.sleep(delayMs);
      }
    }
    return sendOnce<Body>(request, limits);
  }

  async function sendAppend<Body>(request: SourceRequest): Promise<Body> {
    try {
      return await sendOnce<Body>(request);
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        throw new SourceError('unconfirmed', `${api.provider} did not confirm the appended row`);
      }
      throw error;
    }
  }

  return { sendRead, sendWrite: sendOnce, sendAppend };
}
