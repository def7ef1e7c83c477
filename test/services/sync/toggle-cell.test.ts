import { SourceError, SourceResponseError } from '@/services/sources/source-error';
import { readCellWrites } from '@/services/storage/cell-writes';
import { refreshDueProjects } from '@/services/sync/refresh-project';
import { getNextRefreshTime } from '@/services/sync/refresh-schedule';
import { dismissWriteRefusals } from '@/services/sync/toggle-cell';
import { getColumnValues } from '@/test/factories/table';
import {
  createListDevice,
  listWrittenValues,
  loadCheckboxLabels,
  MAPPINGS,
  TABLE,
  TOGGLE_MILK,
} from '@/test/support/checklist-device';
import { killDuring, type SyncDevice } from '@/test/support/sync-devices';

async function toggleOffline(device: SyncDevice) {
  device.source.failWith('timeout');
  await device.tapWidget(TOGGLE_MILK);
  device.source.failWith(null);
  device.updateCell.mockClear();
}

describe('a toggle', () => {
  test('writes that one cell', async () => {
    const device = await createListDevice();

    await device.tapWidget(TOGGLE_MILK);

    expect(getColumnValues(device.source.getTable().rows, 'Done')).toEqual([true, false]);
  });

  test('is drawn before it is sent', async () => {
    const device = await createListDevice();
    const redraws: unknown[] = [];

    await device.tapWidget(TOGGLE_MILK, async () => {
      redraws.push({ labels: await loadCheckboxLabels(device), values: listWrittenValues(device) });
    });

    expect(redraws[0]).toEqual({ labels: ['Untick Milk', 'Tick Eggs'], values: [] });
  });

  test('stays visible when a fetch that started before the write ends after it', async () => {
    const device = await createListDevice();
    device.interruptNextFetch(async () => {
      await device.clock.sleep(1000);
      await device.tapWidget(TOGGLE_MILK);
    });

    await device.refreshInBackground();

    expect(await loadCheckboxLabels(device)).toContain('Untick Milk');
  });

  test("is replaced by another user's later change", async () => {
    const device = await createListDevice();
    await device.tapWidget(TOGGLE_MILK);
    device.advanceMinutes(1);
    device.source.setTable(TABLE);

    await device.refreshInBackground();

    expect(await loadCheckboxLabels(device)).toContain('Tick Milk');
  });

  test('leaves no file after a refresh on the next day', async () => {
    const device = await createListDevice();
    await device.tapWidget(TOGGLE_MILK);
    device.advanceMinutes(25 * 60);

    await device.refreshInBackground();

    expect(await readCellWrites(device.services, device.projectId)).toEqual([]);
  });

  test('is ignored when the view no longer has that checkbox', async () => {
    const device = await createListDevice({ mappings: [MAPPINGS[0]] });

    await device.tapWidget(TOGGLE_MILK);

    expect(device.updateCell).not.toHaveBeenCalled();
  });
});

describe('an offline toggle', () => {
  test('survives a refresh that arrives before the write', async () => {
    const device = await createListDevice();
    await killDuring(device.updateCell, () => device.tapWidget(TOGGLE_MILK));
    device.advanceMinutes(10);

    const status = await device.refreshInBackground();

    expect(status).toMatchObject({
      fetchedAt: device.clock.getNow().getTime(),
      pendingWriteCount: 1,
    });
    expect(await loadCheckboxLabels(device)).toContain('Untick Milk');
  });

  test('is sent at the next wake-up, although the project is not due', async () => {
    const device = await createListDevice();
    await toggleOffline(device);

    await device.runBackgroundTask();

    expect(listWrittenValues(device)).toEqual([true]);
    expect(device.fetchRows).not.toHaveBeenCalled();
  });

  test('schedules the next wake-up earlier', async () => {
    const device = await createListDevice();
    await toggleOffline(device);

    device.clock.setNow(new Date(2027, 0, 9, 10, 0));

    expect(await getNextRefreshTime(device.services, device.projectId)).toEqual(
      new Date(2027, 0, 9, 10, 15),
    );
  });

  test('sends only the last of several values', async () => {
    const device = await createListDevice();
    await toggleOffline(device);
    await toggleOffline(device);

    await device.runBackgroundTask();

    expect(listWrittenValues(device)).toEqual([false]);
  });

  test('reaches its own sheet when an equal row of another sheet is toggled too', async () => {
    const device = await createListDevice();
    device.updateCell.mockRejectedValue(new SourceError('unavailable', 'No response'));
    await device.tapWidget(TOGGLE_MILK);
    await device.saveOffline({ type: 'updateSettings', settings: { sheetId: '1' } });
    await device.refreshInApp();
    device.updateCell.mockClear().mockResolvedValue();

    await device.tapWidget(TOGGLE_MILK);

    expect(device.updateCell.mock.calls.map(([{ sheetId }]) => sheetId)).toEqual(['0', '1']);
  });

  test('is sent by the app after the widget process was killed while sending it', async () => {
    const device = await createListDevice();
    await killDuring(device.updateCell, () => device.tapWidget(TOGGLE_MILK));

    await refreshDueProjects(device.services, { mode: 'app' });

    expect(getColumnValues(device.source.getTable().rows, 'Done')).toEqual([true, false]);
  });
});

describe('a refused toggle', () => {
  test.each(['noAccess', 'rowMissing', 'rowAmbiguous', 'cellComputed', 'signInNeeded'] as const)(
    'reverts and records %s',
    async (code) => {
      const device = await createListDevice();
      device.source.failWith(code);

      await device.tapWidget(TOGGLE_MILK);

      expect(await loadCheckboxLabels(device)).toContain('Tick Milk');
      expect(await device.loadStatus()).toMatchObject({ writeRefusal: code, pendingWriteCount: 0 });
    },
  );

  test.each([
    ['noAccess', "Couldn't save your tick"],
    ['signInNeeded', 'Sign in to source'],
  ] as const)('%s shows "%s" on the widget', async (code, warning) => {
    const device = await createListDevice();
    device.source.failWith(code);

    await device.tapWidget(TOGGLE_MILK);

    expect(await device.loadSummary()).toContain(warning);
  });

  test.each([
    [400, 0],
    [503, 1],
  ])('with an unrecognised %i leaves %i writes pending', async (status, expectedCount) => {
    const device = await createListDevice();
    device.updateCell.mockRejectedValue(
      new SourceResponseError('unavailable', { status, body: {} }),
    );

    await device.tapWidget(TOGGLE_MILK);

    expect((await device.loadStatus()).pendingWriteCount).toBe(expectedCount);
  });

  test('is still reported when the user toggles more rows while the queue is sent', async () => {
    const device = await createListDevice();
    await toggleOffline(device);
    const toggleEggs = { ...TOGGLE_MILK, rowId: 'row-2' };
    device.updateCell.mockRejectedValueOnce(new SourceError('rowAmbiguous', 'Two rows match'));
    await killDuring(device.updateCell, () => device.tapWidget(toggleEggs));

    await device.tapWidget(toggleEggs);

    expect((await device.loadStatus()).writeRefusal).toBe('rowAmbiguous');
  });

  test('on a computed column makes no request', async () => {
    const columns = TABLE.columns.map((column) => ({ ...column, isComputed: true }));
    const device = await createListDevice({}, { ...TABLE, columns });

    await device.tapWidget(TOGGLE_MILK);

    expect(device.updateCell).not.toHaveBeenCalled();
  });

  test.each<[string, (device: SyncDevice) => Promise<unknown>]>([
    ['a dismissal', ({ services, projectId }) => dismissWriteRefusals(services, projectId)],
    ['the next toggle', (device) => device.tapWidget(TOGGLE_MILK)],
    ['a refresh that proves the sign-in', (device) => device.refreshInApp()],
  ])('is cleared after %s', async (_name, resolveRefusal) => {
    const device = await createListDevice();
    device.source.failWith('signInNeeded');
    await device.tapWidget(TOGGLE_MILK);
    device.source.failWith(null);

    await resolveRefusal(device);

    expect((await device.loadStatus()).writeRefusal).toBeNull();
  });
});
