import type { AxiosInstance } from 'axios';

import { PROVIDERS_URL } from '@/dev/addresses';
import { createControlClient } from '@/dev/provider-servers/control-client';
import { TEST_LOGINS } from '@/dev/sample-accounts/register-logins';
import { SESSION_TOKEN_KEY } from '@/services/account/session';
import { writeConnection } from '@/services/sources/connections';
import type { SecureStorage } from '@/services/widget-services';

const { email } = TEST_LOGINS.owner;

async function connectGoogleSheets(secureStorage: SecureStorage): Promise<void> {
  const provider = 'gsheets';
  const { accessToken, refreshToken } = await createControlClient(PROVIDERS_URL).issueTokens({
    provider,
    email,
  });
  const tokens = { accessToken, refreshToken, expiresAt: null };
  await writeConnection(
    { secureStorage },
    { ...tokens, id: crypto.randomUUID(), provider, accountLabel: email, isExpired: false },
  );
}

/** Connects the fake Google when the sample projects' owner signs in, so that they show rows. */
export function addSampleConnection(
  secureStorage: SecureStorage,
  http: AxiosInstance,
): SecureStorage {
  let ownerToken: string | null = null;
  http.interceptors.response.use((response) => {
    if (response.config.url === '/auth/session' && response.data.user?.email === email) {
      ownerToken = response.data.token;
    }
    return response;
  });
  return {
    ...secureStorage,
    // A sign-in deletes the device's connections before it stores the session token.
    setItem: async (key, value) => {
      await secureStorage.setItem(key, value);
      if (key === SESSION_TOKEN_KEY && value === ownerToken) {
        await connectGoogleSheets(secureStorage);
      }
    },
  };
}
