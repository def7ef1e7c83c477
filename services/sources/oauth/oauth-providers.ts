import type { Provider } from '@/engine/configuration';
import { NOTION_OAUTH } from '@/services/sources/oauth/notion-oauth';
import type { OAuthProvider } from '@/services/sources/oauth/oauth-provider';
import { createPublicClient } from '@/services/sources/oauth/public-client';
import type { Endpoints } from '@/services/widget-services';

export const OAUTH_PROVIDERS: Readonly<Record<Provider, OAuthProvider>> = {
  gsheets: createPublicClient<{ user: { emailAddress: string } }>({
    provider: 'gsheets',
    authorizationParameters: { prompt: 'select_account' },
    getAccountUrl: ({ gsheets }) => `${gsheets.driveUrl}/about?fields=user(emailAddress)`,
    getAccountLabel: ({ user }) => user.emailAddress,
  }),
  excel: createPublicClient<{ mail: string | null; userPrincipalName: string }>({
    provider: 'excel',
    authorizationParameters: { prompt: 'select_account' },
    getAccountUrl: ({ excel }) => `${excel.graphUrl}/me`,
    getAccountLabel: ({ mail, userPrincipalName }) => mail ?? userPrincipalName,
  }),
  airtable: createPublicClient<{ id: string; email?: string }>({
    provider: 'airtable',
    // Airtable redirects only to HTTPS, so a page on our server passes the code to the app.
    getReturnUrl: ({ oauthReturnUrl }) => oauthReturnUrl,
    getAccountUrl: ({ airtable }) => `${airtable.apiUrl}/meta/whoami`,
    getAccountLabel: ({ id, email }) => email ?? id,
  }),
  notion: NOTION_OAUTH,
};

/** Whether this build has an OAuth client for `provider`. */
export function isProviderConfigured(endpoints: Endpoints, provider: Provider): boolean {
  return provider === 'notion' ? endpoints.notion.isEnabled : endpoints[provider].clientId !== null;
}
