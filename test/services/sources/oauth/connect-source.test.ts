import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { PROVIDERS } from '@/constants/providers';
import { readConnection } from '@/services/sources/connections';
import { createSources } from '@/services/sources/create-sources';
import {
  connectSource,
  disconnectSource,
  type OAuthBrowser,
} from '@/services/sources/oauth/connect-source';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { getServer } = setUpProviderServer();

async function getRedirectUrl(url: string, options?: RequestInit) {
  return (await fetch(url, { ...options, redirect: 'manual' })).headers.get('Location') ?? '';
}

/** Submits the consent page with `form`. */
function createBrowser(form: Record<string, string> = {}): OAuthBrowser {
  return {
    getRandomBytes: randomBytes,
    createUuid: randomUUID,
    computeSha256: async (text) => createHash('sha256').update(text).digest('base64'),
    openAuthSession: async (url) => {
      const body = new URLSearchParams({ email: 'sam@example.com', decision: 'allow', ...form });
      const callbackUrl = await getRedirectUrl(url, { method: 'POST', body });
      return callbackUrl.includes('/notion/callback') ? getRedirectUrl(callbackUrl) : callbackUrl;
    },
  };
}

describe.each(PROVIDERS)('%s', (provider) => {
  test("connects with the account's label", async () => {
    const { platform } = await getServer().connectAccount(provider);

    const result = await connectSource(platform, provider, createBrowser());

    expect(result).toEqual({
      status: 'connected',
      accountLabel: expect.stringContaining('sam@example.com'),
    });
  });

  test("stores tokens that list the account's files", async () => {
    const { platform } = await getServer().connectAccount(provider);
    await connectSource(platform, provider, createBrowser());

    const { files } = await createSources(platform)[provider].listFiles({
      query: '',
      cursor: null,
    });

    expect(files.map((file) => file.name)).toContain('Household');
  });

  test.each<[string, OAuthBrowser]>([
    ['cancelled', { ...createBrowser(), openAuthSession: async () => null }],
    ['denied', createBrowser({ decision: 'cancel' })],
    [
      'stateMismatch',
      { ...createBrowser(), openAuthSession: async () => 'pinrow://oauth?code=1&state=other' },
    ],
  ])('keeps the previous connection when the result is %s', async (status, browser) => {
    const { email, platform } = await getServer().connectAccount(provider);

    expect(await connectSource(platform, provider, browser)).toEqual({ status });
    expect(await readConnection(platform, provider)).toMatchObject({ accountLabel: email });
  });

  test('disconnects', async () => {
    const { platform } = await getServer().connectAccount(provider);

    await disconnectSource(platform, provider);

    expect(await readConnection(platform, provider)).toBeNull();
  });
});

test("a connection's id is a UUID", async () => {
  const platform = getServer().createPlatform();

  await connectSource(platform, 'gsheets', createBrowser());

  const connection = await readConnection(platform, 'gsheets');
  expect(connection?.id).toMatch(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
});

test('stores nothing when the user declines a scope', async () => {
  const platform = getServer().createPlatform();
  const browser = createBrowser({
    scope: 'https://www.googleapis.com/auth/drive.metadata.readonly',
  });

  expect(await connectSource(platform, 'gsheets', browser)).toEqual({ status: 'scopesDeclined' });
  expect(await readConnection(platform, 'gsheets')).toBeNull();
});

test('fails when the verifier does not match the challenge', async () => {
  const { computeSha256 } = createBrowser();
  const browser = { ...createBrowser(), computeSha256: () => computeSha256('another verifier') };

  expect(await connectSource(getServer().createPlatform(), 'gsheets', browser)).toEqual({
    status: 'unavailable',
  });
});

test('reports a provider without a client id as notConfigured', async () => {
  const platform = getServer().createPlatform();
  const endpoints = {
    ...platform.endpoints,
    excel: { ...platform.endpoints.excel, clientId: null },
  };

  expect(await connectSource({ ...platform, endpoints }, 'excel', createBrowser())).toEqual({
    status: 'notConfigured',
  });
});

test.each([false, true])(
  "requests Microsoft's scope for shared files only if includesSharedFiles is true: %p",
  async (includesSharedFiles) => {
    const platform = getServer().createPlatform();

    await connectSource(platform, 'excel', createBrowser(), { includesSharedFiles });

    const grantedScopes = getServer().store.state.grants.at(-1)?.scope.split(' ');
    expect(grantedScopes?.includes('Files.ReadWrite.All')).toBe(includesSharedFiles);
  },
);
