import type { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { createApiFailure } from '@/dev/provider-servers/api-failure';

export function createAirtableError(
  status: ContentfulStatusCode,
  type: string,
  message: string,
): HTTPException {
  return createApiFailure(status, { error: { type, message } });
}

export function createInvalidRequestError(): HTTPException {
  const message = 'Invalid request: parameter validation failed. Check your request data.';
  return createAirtableError(422, 'INVALID_REQUEST_UNKNOWN', message);
}

/** Airtable gives the same answer for a missing base or table, a missing scope and no access. */
export function createModelNotFoundError(): HTTPException {
  const message = 'Invalid permissions, or the requested model was not found.';
  return createAirtableError(403, 'INVALID_PERMISSIONS_OR_MODEL_NOT_FOUND', message);
}
