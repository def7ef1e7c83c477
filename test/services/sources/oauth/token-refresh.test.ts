import { setTimeout as sleep } from 'node:timers/promises';

import type { Provider } from '@/engine/configuration';
import {
  deleteConnection,
  getConnectionState,
  readConnection,
} from '@/services/sources/connections';
import { createSources } from '@/services/sources/create-sources';
import { refreshConnection } from '@/services/sources/oauth/token-refresh';
import { setUpProviderServer } from '@/test/support/provider-server-sheets';

const { openSheet } = setUpProviderServer();

const TOKEN_REQUESTS = { pathIncludes: '/token' };

async function openExpiredSheet(provider: Provider = 'airtable') {
  const sheet = await openSheet(provider, [['Task'], ['Mop']]);
  await sheet.control.expireTokens(sheet.account);
  await sheet.control.clearRequests({});
  const getState = async () => getConnectionState(await readConnection(sheet.platform, provider));
  return { ...sheet, getState };
}

test('two processes with one single-use refresh token send one refresh request', async () => {
  const { control, location, platform } = await openExpiredSheet();
  await control.injectFault({ ...TOKEN_REQUESTS, effect: { kind: 'delay', durationMs: 50 } });
  const clock = { getNow: () => new Date(), sleep };
  const processes = [createSources({ ...platform, clock }), createSources({ ...platform, clock })];

  const tables = await Promise.all(
    processes.map((sources) => sources.airtable.fetchRows(location)),
  );

  expect(tables.map((table) => table.rows.length)).toEqual([1, 1]);
  expect(await control.listRequests(TOKEN_REQUESTS)).toHaveLength(1);
});

test.each(['gsheets', 'excel', 'notion', 'airtable'] as const)(
  '%s refreshes a second time',
  async (provider) => {
    const { account, control, fetchCells } = await openExpiredSheet(provider);
    await fetchCells();

    await control.expireTokens(account);

    expect(await fetchCells()).toHaveLength(1);
  },
);

test('refreshes a token that is past its expiry before using it', async () => {
  const { control, fetchRows, platform } = await openExpiredSheet('gsheets');
  await fetchRows();
  await control.clearRequests({});
  await platform.clock.sleep(3_600_000);

  await fetchRows();

  expect((await control.listRequests({}))[0].path).toBe('/google/token');
});

test('marks the connection expired when the provider refuses the grant', async () => {
  const { account, control, fetchRows, getState } = await openExpiredSheet();
  await control.revokeTokens(account);

  await expect(fetchRows()).rejects.toMatchObject({ code: 'signInNeeded' });
  expect(await getState()).toBe('expired');
});

test.each([409, 429, 503])('stays connected when the refresh gets status %i', async (status) => {
  const { control, fetchRows, getState } = await openExpiredSheet();
  await control.injectFault({ ...TOKEN_REQUESTS, effect: { kind: 'status', status } });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await getState()).toBe('connected');
});

test('reports locked secure storage as unavailable', async () => {
  const { fetchRows, platform } = await openExpiredSheet();

  jest
    .spyOn(platform.secureStorage, 'getItem')
    .mockRejectedValue(new Error('The Keychain is locked'));

  await expect(fetchRows()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a refresh that finishes after a disconnect stores nothing', async () => {
  const { fetchRows, getState, platform } = await openExpiredSheet();
  platform.http.interceptors.response.use(async (response) => {
    if (response.config.url?.endsWith('/token')) {
      await deleteConnection(platform, 'airtable');
    }
    return response;
  });

  await expect(fetchRows()).rejects.toMatchObject({ code: 'signInNeeded' });
  expect(await getState()).toBe('notConnected');
});

test("stops waiting for another process's refresh at the deadline", async () => {
  const { control, fetchRows, platform } = await openExpiredSheet();
  const nowMs = platform.clock.getNow().getTime();
  await platform.fileStorage.writeFile('lease.token-refresh-airtable.0', String(nowMs + 20_000));

  await expect(fetchRows({ deadline: nowMs + 5000 })).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await control.listRequests(TOKEN_REQUESTS)).toEqual([]);
});

test('keeps the rotated tokens when the deadline passes during their request', async () => {
  const { control, fetchCells, platform } = await openExpiredSheet();
  await control.injectFault({ ...TOKEN_REQUESTS, effect: { kind: 'delay', durationMs: 50 } });
  const connection = await readConnection(platform, 'airtable');

  await refreshConnection(platform, connection!, {
    deadline: platform.clock.getNow().getTime() + 1,
  });

  expect(await fetchCells()).toHaveLength(1);
});
