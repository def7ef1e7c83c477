import { endSession } from '@/services/account/session-lifecycle';
import { deleteProject } from '@/services/api/projects';
import { SourceError } from '@/services/sources/source-error';
import { refreshAfterSourceChange } from '@/services/sync/refresh-project';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { dropRequest } from '@/test/support/project-devices';
import { createRefreshedDevice, createSyncDevice } from '@/test/support/sync-devices';

const EDITED_TABLE = createTable({ Task: ['Call the bank'] });

describe('a successful refresh', () => {
  test('shows the new value and its time', async () => {
    const device = await createRefreshedDevice();
    device.source.setTable(EDITED_TABLE);

    await device.refreshInBackground();

    expect(await device.loadSummary()).toBe('Home to-do. Call the bank. Updated 09:42');
  });

  test('reports the time and the row count', async () => {
    const device = await createSyncDevice();

    const status = await device.refreshInApp();

    expect(status).toMatchObject({
      status: 'ok',
      fetchedAt: device.clock.getNow().getTime(),
      rowCount: 3,
    });
  });

  test('reports its progress', async () => {
    const device = await createSyncDevice();
    const onProgress = jest.fn();

    await device.refreshInApp({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(3);
  });

  test('clears the warning of an earlier failure', async () => {
    const device = await createRefreshedDevice();
    device.source.failWith(401);
    await device.refreshInBackground();
    device.source.failWith(null);

    await device.refreshInBackground();

    expect(await device.loadSummary()).not.toContain('Sign in to source');
  });

  test('requests only the used columns in the background', async () => {
    const device = await createSyncDevice();

    await device.refreshInBackground();

    expect(device.fetchRows.mock.calls[0][1]?.keepColumns).toEqual(['Task']);
  });
});

describe('a failed refresh', () => {
  test.each([
    [401, 'authNeeded'],
    ['timeout', 'error'],
    ['rateLimited', 'error'],
    ['notFound', 'error'],
  ] as const)('%s sets the status to %s', async (failure, expectedStatus) => {
    const device = await createRefreshedDevice();
    device.source.failWith(failure);

    const { status } = await device.refreshInBackground();

    expect(status).toBe(expectedStatus);
  });

  test.each([
    [401, 'Sign in to source'],
    ['timeout', "Couldn't update"],
    ['rateLimited', "Couldn't update"],
    ['notFound', 'Source not found'],
    ['tooLarge', 'Source is too large'],
  ] as const)('%s keeps the last data and shows "%s"', async (failure, warning) => {
    const device = await createRefreshedDevice({ table: createTable({ Task: ['Buy milk'] }) });
    device.source.failWith(failure);

    await device.refreshInBackground();

    expect(await device.loadSummary()).toBe(`Home to-do. ${warning}. Buy milk. Updated 09:41`);
  });

  test('a cancellation is not a failure', async () => {
    const device = await createRefreshedDevice();
    device.fetchRows.mockRejectedValueOnce(new SourceError('cancelled', 'Aborted'));

    const { status } = await device.refreshInApp();

    expect(status).toBe('ok');
  });

  test('a defect in an adapter is recorded and then rethrown', async () => {
    const device = await createRefreshedDevice();
    device.fetchRows.mockRejectedValueOnce(new TypeError('rows is not iterable'));

    await expect(device.refreshInBackground()).rejects.toThrow(TypeError);

    expect(await device.loadStatus()).toMatchObject({ status: 'error', reloadsOnlyInApp: false });
  });
});

describe('the configuration', () => {
  test('an unreachable API does not stop the fetch', async () => {
    const device = await createRefreshedDevice();
    device.network.intercept = dropRequest;
    device.source.setTable(EDITED_TABLE);

    await device.refreshInBackground();

    expect(await device.loadSummary()).toContain('Call the bank');
  });

  test('a project that the API no longer has shows as removed', async () => {
    const device = await createRefreshedDevice();
    await deleteProject(device.services, device.projectId);

    await device.refreshInBackground();

    expect(await device.loadSummary()).toContain('Project removed');
  });

  test("a proxy's 404 does not remove the project", async () => {
    const device = await createRefreshedDevice();
    device.network.intercept = async () => new Response('Not Found', { status: 404 });

    await device.refreshInBackground();

    expect(await device.loadSummary()).toContain('Buy milk');
  });
});

describe('concurrent work', () => {
  test('three simultaneous refreshes share one fetch', async () => {
    const device = await createRefreshedDevice();

    await Promise.all([1, 2, 3].map(() => device.refreshInBackground()));

    expect(device.fetchRows).toHaveBeenCalledTimes(1);
  });

  test('three simultaneous refreshes share one failure', async () => {
    const device = await createRefreshedDevice();
    device.source.failWith('rateLimited');

    await Promise.all([1, 2, 3].map(() => device.refreshInBackground()));

    expect(device.fetchRows).toHaveBeenCalledTimes(1);
  });

  test('a second refresh in the app shares a fetch that outlasts the lease', async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(() =>
      device.clock.sleep(60_000).then(() => device.clock.sleep(1000)),
    );

    await Promise.all([device.refreshInApp(), device.refreshInApp()]);

    expect(device.fetchRows).toHaveBeenCalledTimes(1);
  });

  test('a slow fetch does not replace the result of a later one', async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(() => {
      device.advanceMinutes(1);
      device.source.setTable(EDITED_TABLE);
      return device.refreshInBackground();
    });

    await device.refreshInApp();

    expect(await device.loadSummary()).toContain('Call the bank');
  });

  test('a refresh after a change at the source does not rely on a fetch from before it', async () => {
    const device = await createRefreshedDevice();
    let laterRefresh = Promise.resolve();
    device.interruptNextFetch(async () => {
      await device.clock.sleep(1000);
      device.source.setTable(EDITED_TABLE);
      laterRefresh = refreshAfterSourceChange(device.services, device.projectId);
      await device.clock.sleep(1000);
    });

    await device.refreshInApp();
    await laterRefresh;

    expect(await device.loadSummary()).toContain('Call the bank');
  });

  test('a fetch that outlasts a sign-out leaves no file', async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(() => endSession(device.services));

    await device.refreshInBackground();

    expect(await device.services.fileStorage.listFiles()).toEqual([]);
  });

  test('a failure that outlasts a sign-out leaves no file', async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(async () => {
      await endSession(device.services);
      throw new SourceError('signInNeeded', 'No connection');
    });

    await device.refreshInBackground();

    expect(await device.services.fileStorage.listFiles()).toEqual([]);
  });

  test("a fetch that outlasts the project's deletion leaves none of its data", async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(() => device.saveOffline({ type: 'deleteProject' }));

    await device.refreshInApp();

    expect(await device.services.fileStorage.listFiles()).not.toContainEqual(
      expect.stringMatching(/^data\./),
    );
  });

  test('a fetch of the previous sheet does not replace the rows of the new one', async () => {
    const device = await createRefreshedDevice();
    device.interruptNextFetch(async () => {
      device.advanceMinutes(1);
      await device.saveOffline({ type: 'updateSettings', settings: { sheetId: '1' } });
      device.source.setTable(EDITED_TABLE);
      await device.refreshInBackground();
    });

    await device.refreshInApp();

    expect(await device.loadSummary()).toContain('Call the bank');
  });

  test('a view that is saved during a fetch in the app gets its columns', async () => {
    const device = await createRefreshedDevice({
      table: createTable({ Task: ['Mop'], Room: ['Hall'] }),
    });
    const roomView = createView({ mappings: [createMapping('title', 'Room')] });
    device.interruptNextFetch(() => device.saveViewsOffline([roomView]));

    await device.refreshInApp();

    expect(await device.loadSummary()).toContain('Hall');
  });
});
