import type { components } from '@/types/api';

export type PremiumFeature = components['schemas']['PremiumFeature'];

/** `unreachable` covers a timeout, no network, and a response that is not the API's own. */
export type ApiErrorCode = components['schemas']['ErrorCode'] | 'unreachable';

interface ApiErrorDetails {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly feature?: PremiumFeature | null;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when the API did not answer. */
  readonly status: number | null;
  /** The feature that needs premium, for status 402. */
  readonly feature: PremiumFeature | null;

  constructor({ code, status, feature }: ApiErrorDetails) {
    super(`The API request failed with code "${code}"`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.feature = feature ?? null;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
