import { readAccount, SESSION_TOKEN_KEY } from '@/services/account/session';
import { endSession, startSession } from '@/services/account/session-lifecycle';
import { fetchUser } from '@/services/api/accounts';
import { loadProjects } from '@/services/projects/load-projects';
import { pullProjects } from '@/services/projects/pull-projects';
import { readConnection, writeConnection } from '@/services/sources/connections';
import { createCollaborator, createDevice, createOwner } from '@/test/support/project-devices';

const CONNECTION = {
  id: 'connection-1',
  provider: 'gsheets',
  accountLabel: 'alex@example.com',
  accessToken: 'access-token',
  refreshToken: null,
  expiresAt: null,
  isExpired: false,
} as const;

test('a request times out after 15 seconds', async () => {
  const { services } = await createDevice();
  const request = jest.spyOn(services.http, 'request');

  await fetchUser(services);

  expect(request).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test('a refused token marks the session expired', async () => {
  const { services } = await createDevice();
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, 'revoked-token');

  await expect(fetchUser(services)).rejects.toMatchObject({ status: 401 });

  expect(await readAccount(services)).toMatchObject({ isSessionExpired: true });
});

test('signing in again as the same user keeps the queued saves', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');

  await startSession(owner.services, owner.session, 'session-2');

  expect(await owner.readQueue()).toHaveLength(1);
});

describe('when another user signs in after a session expired', () => {
  async function switchUser() {
    const owner = await createOwner();
    await owner.renameWidget(owner.widgets[0], 'Renamed');
    await writeConnection(owner.services, CONNECTION);
    const { session } = await createDevice(owner.api);
    await startSession(owner.services, session, 'session-2');
    return owner;
  }

  test("the first user's projects are gone", async () => {
    const { services } = await switchUser();

    expect(await loadProjects(services)).toEqual([]);
  });

  test("the first user's source tokens are gone", async () => {
    const { services } = await switchUser();

    expect(await readConnection(services, 'gsheets')).toBeNull();
  });

  test("the first user's queued saves remain for them", async () => {
    const owner = await switchUser();

    expect(await owner.readQueue()).toHaveLength(1);
  });

  test("a late replay does not send the first user's saves in the new session", async () => {
    const owner = await switchUser();
    const request = jest.spyOn(owner.services.http, 'request');

    await expect(owner.replayQueue()).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(request).not.toHaveBeenCalled();
  });
});

test("signing out leaves only the device's own files", async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  await owner.services.fileStorage.writeFile('device.endpoints.json', '{}');

  await endSession(owner.services);

  expect(await owner.services.fileStorage.listFiles()).toEqual(['device.endpoints.json']);
});

test('a response that arrives after a sign-out is not cached', async () => {
  const { services, network } = await createCollaborator(await createOwner(), 'viewer');
  network.intercept = async (_request, forward) => {
    await endSession(services);
    return forward();
  };

  await expect(pullProjects(services)).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(await services.fileStorage.listFiles()).toEqual([]);
});
