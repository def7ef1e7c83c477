import { appendQuery, type QueryParameters } from '@/services/sources/query-string';
import { SourceError } from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';
import type { Clock, PlatformServices } from '@/services/widget-services';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface SourceRequest {
  readonly method?: 'GET' | 'POST' | 'PUT' | 'PATCH';
  readonly url: string;
  readonly params?: QueryParameters;
  readonly headers?: Readonly<Record<string, string>>;
  readonly data?: unknown;
}

export interface SourceResponse {
  readonly status: number;
  readonly body: unknown;
  /** Null without a `Retry-After` header. */
  readonly retryAfterMs: number | null;
}

/** The request was sent and no usable response arrived, so it may have taken effect. */
export class NoResponseError extends SourceError {
  constructor(message: string) {
    super('unavailable', message);
  }
}

export function getRemainingMs(clock: Clock, { deadline = Infinity }: RequestLimits): number {
  return deadline - clock.getNow().getTime();
}

function assertNotCancelled({ signal }: RequestLimits): void {
  if (signal?.aborted) {
    throw new SourceError('cancelled', 'The request was aborted through its signal');
  }
}

/** Throws when the deadline has passed. */
export function getTimeoutMs(clock: Clock, limits: RequestLimits): number {
  const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, getRemainingMs(clock, limits));
  if (timeoutMs <= 0) {
    throw new SourceError('unavailable', 'The deadline passed before the request was sent');
  }
  return timeoutMs;
}

/** The header holds a number of seconds or an HTTP date. */
function parseRetryAfter(header: unknown, now: Date): number | null {
  if (typeof header !== 'string') {
    return null;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}

/** Sends one request, and resolves with a response of any status. */
export async function sendHttpRequest(
  { http, clock }: PlatformServices,
  { method = 'GET', url, params, headers, data }: SourceRequest,
  limits: RequestLimits = {},
): Promise<SourceResponse> {
  assertNotCancelled(limits);
  const response = await http
    .request<unknown>({
      method,
      url: appendQuery(url, params),
      headers,
      data,
      timeout: getTimeoutMs(clock, limits),
      signal: limits.signal,
      validateStatus: null,
    })
    // The axios error is dropped, because it holds the request's token and body.
    .catch(() => null);
  assertNotCancelled(limits);
  if (response === null) {
    throw new NoResponseError(`A ${method} request timed out or lost its connection`);
  }
  if (response.status < 300 && typeof response.data !== 'object') {
    // A captive portal answers every request with its own page.
    throw new NoResponseError(`The response to a ${method} request is not JSON`);
  }
  const retryAfterMs = parseRetryAfter(response.headers['retry-after'], clock.getNow());
  return { status: response.status, body: response.data, retryAfterMs };
}
