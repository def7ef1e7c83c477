import { StorageError } from '@/services/storage/stored-file';
import { refreshProjectIfDue } from '@/services/sync/refresh-project';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { createRefreshedDevice, type SyncDevice } from '@/test/support/sync-devices';

const DISK_FULL = new Error('No space left on device');
const VIEW = createView({
  mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
});
const TOGGLE = { type: 'toggleCell', viewId: VIEW.id, rowId: 'row-1', slot: 'checkbox' } as const;

function fillDisk({ services }: SyncDevice) {
  jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(DISK_FULL);
  jest.spyOn(services.fileStorage, 'createFileExclusively').mockRejectedValue(DISK_FULL);
}

describe('a full disk', () => {
  test('is reported as the cause of a failed refresh', async () => {
    const device = await createRefreshedDevice();
    fillDisk(device);

    expect(await device.refreshInApp()).toMatchObject({ status: 'error', cause: 'storage' });
  });

  test('leaves the last data on the widget after a wake-up', async () => {
    const device = await createRefreshedDevice();
    device.advanceMinutes(30);
    fillDisk(device);

    await device.runBackgroundTask();

    expect(await device.loadSummary()).toContain('Buy milk');
  });

  test('with room for small files only keeps the last data and shows a warning', async () => {
    const device = await createRefreshedDevice();
    const { fileStorage } = device.services;
    const { writeFile } = fileStorage;
    fileStorage.writeFile = (name, content) =>
      name.endsWith('-snapshot.json') ? Promise.reject(DISK_FULL) : writeFile(name, content);
    device.source.setTable(createTable({ Task: ['Call the bank'] }));

    await device.refreshInBackground();

    expect(await device.loadSummary()).toContain("Couldn't update. Pay rent");
  });

  test('rejects a toggle, and sends nothing', async () => {
    const device = await createRefreshedDevice({ views: [VIEW] });
    fillDisk(device);

    await expect(device.tapWidget(TOGGLE)).rejects.toThrow(StorageError);

    expect(device.updateCell).not.toHaveBeenCalled();
  });
});

describe.each([
  ['truncated', '{"version":1,"data":{"loc'],
  ['empty', ''],
  ['from a later release', '{"version":999,"data":{}}'],
  ['of the wrong shape', '{"version":1,"data":{"unexpected":true}}'],
])('a file that is %s', (_description, content) => {
  const FILE_KINDS = [
    'project.',
    'full-snapshot',
    'widget-snapshot',
    'snapshot-summary',
    'refresh-attempt',
    'widget-state',
    'cell-write',
    'image-keys',
  ];

  async function createCorruptDevice(fileKind: string) {
    const device = await createRefreshedDevice({ views: [VIEW], reloadMinutes: 1440 });
    await device.tapWidget({ type: 'selectView', viewId: VIEW.id });
    await device.tapWidget(TOGGLE);
    const { fileStorage } = device.services;
    const [fileName] = (await fileStorage.listFiles()).filter((name) => name.includes(fileKind));
    await fileStorage.writeFile(fileName, content);
    return device;
  }

  test.each(FILE_KINDS)('%s: the widget is not blank', async (fileKind) => {
    const device = await createCorruptDevice(fileKind);

    const { nodes } = await device.loadScene();

    expect(nodes).toContainEqual(expect.objectContaining({ type: 'text' }));
  });

  test.each(FILE_KINDS)(
    '%s: the rows are back after one draw and one wake-up',
    async (fileKind) => {
      const device = await createCorruptDevice(fileKind);
      await device.loadScene();

      await refreshProjectIfDue(device.services, device.projectId, { mode: 'background' });

      expect(await device.loadSummary()).toContain('Buy milk');
    },
  );
});

test('a widget is not blank when no file can be read', async () => {
  const device = await createRefreshedDevice();
  jest
    .spyOn(device.services.fileStorage, 'readFile')
    .mockRejectedValue(new Error('Permission denied'));

  const { nodes } = await device.loadScene();

  expect(nodes).toContainEqual(expect.objectContaining({ type: 'text' }));
});
