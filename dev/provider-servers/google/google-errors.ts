import type { HTTPException } from 'hono/http-exception';

import { createApiFailure } from '@/dev/provider-servers/api-failure';

const STATUS_NAMES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
};

export function createGoogleError(code: keyof typeof STATUS_NAMES, message: string): HTTPException {
  return createApiFailure(code, { error: { code, message, status: STATUS_NAMES[code] } });
}
