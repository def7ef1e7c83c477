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

/**
 * A Microsoft work account opens other people's files only with this scope. By default it takes an
 * administrator's consent, so a sign-in that always requested it would fail for most such accounts.
 */
const SHARED_FILE_SCOPES: Partial<Record<Provider, string>> = { excel: 'Files.ReadWrite.All' };

export interface ScopeOptions {
  /** Also requests the provider's scope for other people's files, if it has one. */
  readonly includesSharedFiles?: boolean;
}

export function hasSharedFileScope(provider: Provider): boolean {
  return provider in SHARED_FILE_SCOPES;
}

export function getRequestedScopes(provider: Provider, options: ScopeOptions): readonly string[] {
  const sharedFileScope = options.includesSharedFiles ? SHARED_FILE_SCOPES[provider] : undefined;
  return OAUTH_SCOPES[provider].concat(sharedFileScope ?? []);
}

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
