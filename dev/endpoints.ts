import type { Endpoints } from '@/services/widget-services';

const CLIENT_ID = 'pinrow-dev';

interface DevAddresses {
  readonly apiUrl: string;
  readonly providersUrl: string;
  /** Where a provider's sign-in returns to the app. */
  readonly returnUrl: string;
}

/** Points the real adapters at the fake provider servers. */
export function createDevEndpoints({ apiUrl, providersUrl, returnUrl }: DevAddresses): Endpoints {
  return {
    apiUrl,
    oauthReturnUrl: returnUrl,
    gsheets: {
      clientId: CLIENT_ID,
      authorizationUrl: `${providersUrl}/google/authorize`,
      tokenUrl: `${providersUrl}/google/token`,
      redirectUri: returnUrl,
      sheetsUrl: `${providersUrl}/google/v4/spreadsheets`,
      driveUrl: `${providersUrl}/google/drive/v3`,
    },
    excel: {
      clientId: CLIENT_ID,
      authorizationUrl: `${providersUrl}/microsoft/authorize`,
      tokenUrl: `${providersUrl}/microsoft/token`,
      redirectUri: returnUrl,
      graphUrl: `${providersUrl}/microsoft/v1.0`,
    },
    airtable: {
      clientId: CLIENT_ID,
      authorizationUrl: `${providersUrl}/airtable/authorize`,
      tokenUrl: `${providersUrl}/airtable/token`,
      redirectUri: `${apiUrl}/oauth/airtable/callback`,
      apiUrl: `${providersUrl}/airtable/v0`,
    },
    notion: { isEnabled: true, apiUrl: `${providersUrl}/notion/v1` },
  };
}
