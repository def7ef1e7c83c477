import { randomUUID } from 'node:crypto';

import type { Context } from 'hono';
import type { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { createApiFailure } from '@/dev/provider-servers/api-failure';
import { findValidGrant } from '@/dev/provider-servers/oauth';
import { getAccess, type ProviderStore, type StoredFile } from '@/dev/provider-servers/store';

export function createGraphError(
  status: ContentfulStatusCode,
  code: string,
  message: string,
): HTTPException {
  const innerError = { date: new Date().toISOString(), 'request-id': randomUUID() };
  return createApiFailure(status, { error: { code, message, innerError } });
}

export function requireEmail(store: ProviderStore, context: Context): string {
  const grant = findValidGrant(store, 'excel', context.req.header('Authorization'));
  if (!grant) {
    throw createGraphError(401, 'InvalidAuthenticationToken', 'Access token has expired.');
  }
  return grant.email;
}

/** Any method other than GET needs write access. The default `sourceRef` is the route's. */
export function requireFile(
  store: ProviderStore,
  context: Context,
  sourceRef = `${context.req.param('driveId')}/${context.req.param('itemId')}`,
): StoredFile {
  const email = requireEmail(store, context);
  const file = store.findFile('excel', sourceRef);
  if (!file) {
    throw createGraphError(404, 'itemNotFound', 'The resource could not be found.');
  }
  const access = getAccess(file, email);
  if (access === null || (access === 'read' && context.req.method !== 'GET')) {
    throw createGraphError(403, 'accessDenied', 'Access denied');
  }
  return file;
}
