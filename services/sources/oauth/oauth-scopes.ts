import type { Provider } from '@/engine/configuration';

export const OAUTH_SCOPES: Readonly<Record<Provider, readonly string[]>> = {
  gsheets: [
    'https://www.googleapis.com/auth/spreadsheets',
    'https://www.googleapis.com/auth/drive.metadata.readonly',
  ],
  excel: ['Files.ReadWrite', 'User.Read', 'offline_access'],
  // Notion has capabilities, which are set when the client is registered.
  notion: [],
  airtable: [
    'data.records:read',
    'data.records:write',
    'schema.bases:read',
    'schema.bases:write',
    'user.email:read',
  ],
};

/** Microsoft may prefix a granted scope with its resource, and change its letter case. */
function getScopeName(scope: string): string {
  return scope.slice(scope.lastIndexOf('/') + 1).toLowerCase();
}

/** `grantedScope` is the space-separated `scope` of a token response. */
export function hasRequiredScopes(provider: Provider, grantedScope: string): boolean {
  // Microsoft does not list offline_access among the granted scopes.
  const grantedNames = [...grantedScope.split(' ').map(getScopeName), 'offline_access'];
  return OAUTH_SCOPES[provider].every((scope) => grantedNames.includes(getScopeName(scope)));
}
