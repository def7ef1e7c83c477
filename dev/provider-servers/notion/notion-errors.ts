import { randomUUID } from 'node:crypto';

import type { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { createApiFailure } from '@/dev/provider-servers/api-failure';

export function createNotionError(
  status: ContentfulStatusCode,
  code: string,
  message: string,
): HTTPException {
  const body = { object: 'error', status, code, message, request_id: randomUUID() };
  return createApiFailure(status, body);
}

export function createValidationError(message: string): HTTPException {
  return createNotionError(400, 'validation_error', message);
}
