import { SourceError } from '@/services/sources/source-error';
import { refreshDueProjects, refreshProjectIfDue } from '@/services/sync/refresh-project';
import { getNextRefreshTime } from '@/services/sync/refresh-schedule';
import { createTable } from '@/test/factories/table';
import {
  addProject,
  createRefreshedDevice,
  killDuring,
  type SyncDevice,
} from '@/test/support/sync-devices';

function listFetchedSourceRefs(device: SyncDevice) {
  return device.fetchRows.mock.calls.map(([location]) => location.sourceRef);
}

async function getMinutesUntilRefresh({ services, projectId, clock }: SyncDevice) {
  const refreshTime = await getNextRefreshTime(services, projectId);
  return refreshTime && (refreshTime.getTime() - clock.getNow().getTime()) / 60_000;
}

/** Makes the next fetch run into its deadline, after receiving `rowCount` rows. */
function exceedDeadline(device: SyncDevice, rowCount: number) {
  device.fetchRows.mockImplementationOnce(async (_location, options) => {
    if (rowCount > 0) {
      options?.onProgress?.(rowCount);
    }
    device.clock.setNow(new Date(options?.deadline ?? 0));
    throw new SourceError('unavailable', 'The deadline passed');
  });
}

/** Two projects, `frequent` at 15 minutes and `rare` at 6 hours, both fetched just now. */
async function createDeviceWithTwoProjects() {
  const device = await createRefreshedDevice({ sourceRef: 'rare', reloadMinutes: 360 });
  await addProject(device, { sourceRef: 'frequent', reloadMinutes: 15 });
  await device.refreshInBackground();
  await device.runBackgroundTask();
  device.fetchRows.mockClear();
  return device;
}

describe('due projects', () => {
  test.each([
    [10, []],
    [14.5, ['frequent']],
    [15, ['frequent']],
    [360, ['frequent', 'rare']],
  ])('a wake-up after %s minutes fetches %j', async (minuteCount, expectedSourceRefs) => {
    const device = await createDeviceWithTwoProjects();
    device.advanceMinutes(minuteCount);

    await device.runBackgroundTask();

    expect(listFetchedSourceRefs(device)).toEqual(expectedSourceRefs);
  });

  test('the next refresh is one interval after the last fetch', async () => {
    const device = await createRefreshedDevice({ reloadMinutes: 60 });

    await device.refreshInBackground();

    expect(await getMinutesUntilRefresh(device)).toBe(60);
  });

  test('a project is due after the clock was set back', async () => {
    const device = await createRefreshedDevice();
    device.source.setTable(createTable({ Task: ['Call the bank'] }));
    device.advanceMinutes(-24 * 60);

    await device.runBackgroundTask();

    expect(await device.loadSummary()).toContain('Call the bank');
  });

  test('three widgets that wake up together fetch once', async () => {
    const { services, projectId, fetchRows, advanceMinutes } = await createRefreshedDevice();
    advanceMinutes(30);

    await Promise.all(
      [1, 2, 3].map(() => refreshProjectIfDue(services, projectId, { mode: 'background' })),
    );

    expect(fetchRows).toHaveBeenCalledTimes(1);
  });

  test('the app fetches every column again after a background refresh', async () => {
    const device = await createRefreshedDevice();
    await device.refreshInBackground();

    await refreshDueProjects(device.services, { mode: 'app' });

    expect(device.fetchRows.mock.calls.map(([, options]) => options?.keepColumns)).toEqual([
      ['Task'],
      undefined,
    ]);
  });

  test('the projects share one deadline', async () => {
    const device = await createDeviceWithTwoProjects();
    device.advanceMinutes(360);
    exceedDeadline(device, 100);

    await device.runBackgroundTask();

    expect(listFetchedSourceRefs(device)).toEqual(['frequent']);
  });

  test('a project that had little of the deadline left is neither failed nor left to the app', async () => {
    const device = await createDeviceWithTwoProjects();
    device.advanceMinutes(360);
    device.interruptNextFetch(() => device.clock.sleep(15_000));
    exceedDeadline(device, 100);

    await device.runBackgroundTask();

    expect(await device.loadStatus()).toMatchObject({ status: 'ok', reloadsOnlyInApp: false });
  });

  test('a defect in one project does not stop the next', async () => {
    const device = await createDeviceWithTwoProjects();
    device.advanceMinutes(360);
    device.fetchRows.mockRejectedValueOnce(new TypeError('rows is not iterable'));

    await expect(device.runBackgroundTask()).rejects.toThrow(TypeError);

    expect(listFetchedSourceRefs(device)).toEqual(['frequent', 'rare']);
  });
});

describe('after failures', () => {
  test.each([
    [1, 5],
    [2, 10],
    [3, 20],
    [6, 60],
  ])('failure %i delays an hourly project by %i minutes', async (failureCount, expectedMinutes) => {
    const device = await createRefreshedDevice({ reloadMinutes: 60 });
    device.source.failWith('timeout');

    for (let index = 0; index < failureCount; index += 1) {
      await device.refreshInBackground();
    }

    expect(await getMinutesUntilRefresh(device)).toBe(expectedMinutes);
  });

  test.each([
    ['timeout', 2],
    [401, 2],
    ['rateLimited', 1],
  ] as const)(
    'opening the app straight after %s makes it %i fetches',
    async (failure, expectedCount) => {
      const device = await createRefreshedDevice();
      device.source.failWith(failure);
      await device.refreshInBackground();

      await refreshDueProjects(device.services, { mode: 'app' });

      expect(device.fetchRows).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('a source that the background cannot fetch', () => {
  const OVERRUNS: Record<string, (device: SyncDevice) => Promise<unknown>> = {
    'was killed': (device) => killDuring(device.fetchRows, device.refreshInBackground),
    'exceeded maxCellCount': (device) => device.refreshInBackground({ maxCellCount: 2 }),
    'was too slow': (device) => {
      exceedDeadline(device, 100);
      return device.refreshInBackground();
    },
  };

  async function createOverrunDevice(causeOverrun = OVERRUNS['was killed']) {
    const device = await createRefreshedDevice({ table: createTable({ Task: ['A', 'B', 'C'] }) });
    device.advanceMinutes(30);
    await causeOverrun(device);
    device.advanceMinutes(15);
    device.fetchRows.mockClear();
    return device;
  }

  test.each(Object.entries(OVERRUNS))(
    'a refresh that %s keeps the data and asks for the app',
    async (_name, causeOverrun) => {
      const device = await createOverrunDevice(causeOverrun);

      expect(await device.loadSummary()).toBe(
        'Home to-do. Open Pinrow to update. A, B, C. Updated 09:41',
      );
    },
  );

  test('the next wake-up does not fetch it', async () => {
    const device = await createOverrunDevice();

    await device.runBackgroundTask();

    expect(device.fetchRows).not.toHaveBeenCalled();
  });

  test('the app fetches it, which removes the warning', async () => {
    const device = await createOverrunDevice();

    await refreshDueProjects(device.services, { mode: 'app' });

    expect(await device.loadSummary()).not.toContain('Open Pinrow');
  });

  test('a later wake-up tries again and recovers', async () => {
    const device = await createOverrunDevice();
    device.advanceMinutes(30);

    await device.runBackgroundTask();

    expect(await device.loadStatus()).toMatchObject({
      reloadsOnlyInApp: false,
      fetchedAt: device.clock.getNow().getTime(),
    });
  });

  test('a second overrun pauses for longer', async () => {
    const device = await createOverrunDevice();

    await device.refreshInBackground({ maxCellCount: 2 });

    expect(await getMinutesUntilRefresh(device)).toBe(120);
  });

  test('a deadline that passes without any rows is a network failure', async () => {
    const device = await createRefreshedDevice();
    exceedDeadline(device, 0);

    const status = await device.refreshInBackground();

    expect(status).toMatchObject({ cause: 'unavailable', reloadsOnlyInApp: false });
  });
});
