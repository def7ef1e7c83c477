import { Platform } from 'react-native';

import type { BuildSettings } from '@/config/build-settings';
import { APP_ID } from '@/constants/native';
import { LINK_PREFIX } from '@/engine/links';
import type { Endpoints } from '@/services/widget-services';

const OAUTH_RETURN_URL = `${LINK_PREFIX}oauth`;

export function createEndpoints(settings: BuildSettings): Endpoints {
  if (!settings.apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  }
  const apiUrl = settings.apiUrl.replace(/\/+$/, '');
  const googleClientId =
    Platform.OS === 'ios' ? settings.googleIosClientId : settings.googleAndroidClientId;

  return {
    apiUrl,
    oauthReturnUrl: OAUTH_RETURN_URL,
    gsheets: {
      clientId: googleClientId || null,
      authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenUrl: 'https://oauth2.googleapis.com/token',
      redirectUri: `${APP_ID}:/oauthredirect`,
      sheetsUrl: 'https://sheets.googleapis.com/v4/spreadsheets',
      driveUrl: 'https://www.googleapis.com/drive/v3',
    },
    excel: {
      clientId: settings.microsoftClientId || null,
      authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
      tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
      redirectUri: `${OAUTH_RETURN_URL}/microsoft`,
      graphUrl: 'https://graph.microsoft.com/v1.0',
    },
    airtable: {
      clientId: settings.airtableClientId || null,
      authorizationUrl: 'https://airtable.com/oauth2/v1/authorize',
      tokenUrl: 'https://airtable.com/oauth2/v1/token',
      redirectUri: `${apiUrl}/oauth/airtable/callback`,
      apiUrl: 'https://api.airtable.com/v0',
    },
    notion: { isEnabled: settings.isNotionEnabled === true, apiUrl: 'https://api.notion.com/v1' },
  };
}
