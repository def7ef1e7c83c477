import type { Context } from 'hono';

import {
  createAirtableError,
  createModelNotFoundError,
} from '@/dev/provider-servers/airtable/airtable-errors';
import { findValidGrant } from '@/dev/provider-servers/oauth';
import {
  getAccess,
  type Grant,
  markModified,
  type ProviderStore,
  type StoredFile,
  type StoredSheet,
} from '@/dev/provider-servers/store';

type Scope = `${'data.records' | 'schema.bases'}:${'read' | 'write'}`;

export function getGrant(store: ProviderStore, context: Context, scope?: Scope): Grant {
  const grant = findValidGrant(store, 'airtable', context.req.header('Authorization'));
  if (!grant) {
    throw createAirtableError(401, 'AUTHENTICATION_REQUIRED', 'Authentication required');
  }
  if (scope && !grant.scope.split(' ').includes(scope)) {
    throw createModelNotFoundError();
  }
  return grant;
}

/** Finds the base in the request's path, and checks that the token may use it within `scope`. */
export function openBase(store: ProviderStore, context: Context, scope: Scope): StoredFile {
  const { email } = getGrant(store, context, scope);
  const base = store.findFile('airtable', context.req.param('baseId') ?? '');
  if (!base || getAccess(base, email) === null) {
    throw createModelNotFoundError();
  }
  if (scope.endsWith(':write')) {
    if (getAccess(base, email) !== 'write') {
      throw createAirtableError(
        403,
        'INVALID_PERMISSIONS',
        'You are not permitted to perform this operation',
      );
    }
    markModified(base);
  }
  return base;
}

export function openTable(store: ProviderStore, context: Context, scope: Scope): StoredSheet {
  const { sheets } = openBase(store, context, scope);
  const table = sheets.find(({ id }) => id === context.req.param('tableId'));
  if (!table) {
    throw createModelNotFoundError();
  }
  return table;
}
