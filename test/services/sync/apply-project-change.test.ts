import { writeFullSnapshot } from '@/services/storage/snapshots';
import { syncProjectChange } from '@/services/sync/apply-project-change';
import { fetchSnapshot } from '@/services/sync/fetch-snapshot';
import { createMapping, createProject, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { createRefreshedDevice } from '@/test/support/sync-devices';

const TABLE = createTable({ Task: ['Mop'], Room: ['Hall'] });
const ROOM_VIEW = createView({ mappings: [createMapping('title', 'Room')] });

test('a saved view gets its new column from the full snapshot, without a fetch', async () => {
  const device = await createRefreshedDevice({ table: TABLE });

  await device.saveViewsOffline([ROOM_VIEW]);
  await syncProjectChange(device.services, device.projectId);

  expect(await device.loadSummary()).toContain('Hall');
  expect(device.fetchRows).not.toHaveBeenCalled();
});

test('a save that needs no new column keeps the rows of a later background refresh', async () => {
  const device = await createRefreshedDevice({ table: TABLE });
  device.source.setTable(createTable({ Task: ['Dust'] }));
  await device.refreshInBackground();

  await device.saveViewsOffline([createView({ layout: 'grid' })]);

  expect(await device.loadSummary()).toContain('Dust');
});

test('a view on a column that is newer than the full snapshot causes a fetch', async () => {
  const device = await createRefreshedDevice();
  device.source.setTable(TABLE);

  await device.saveViewsOffline([ROOM_VIEW]);
  await syncProjectChange(device.services, device.projectId);

  expect(await device.loadSummary()).toContain('Hall');
});

test('a new checkbox mapping causes a fetch whose row ids ignore that column', async () => {
  const device = await createRefreshedDevice();
  const mappings = [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')];

  await device.saveViewsOffline([createView({ mappings })]);
  await syncProjectChange(device.services, device.projectId);

  expect(device.fetchRows.mock.calls[0][1]?.toggleColumns).toEqual(['Done']);
});

test.each([{ sourceRef: 'other' }, { sheetId: '1' }, { headerRowIndex: 2 }])(
  'the previous rows are not shown after the change %j',
  async (settings) => {
    const device = await createRefreshedDevice();

    await device.saveOffline({ type: 'updateSettings', settings });

    expect(await device.loadSummary()).toContain('No data yet');
  },
);

test("the table that the editor fetched for another sheet becomes the widget's data", async () => {
  const device = await createRefreshedDevice();
  device.source.setTable(TABLE);
  const snapshot = await fetchSnapshot(device.services, createProject({ sheetId: '1' }), {});
  await writeFullSnapshot(device.services, device.projectId, snapshot);

  await device.saveOffline({ type: 'updateSettings', settings: { sheetId: '1' } });

  expect(await device.loadSummary()).toContain('Mop');
});

test("a delete removes the project's data from the device", async () => {
  const device = await createRefreshedDevice();

  await device.saveOffline({ type: 'deleteProject' });

  expect(await device.services.fileStorage.listFiles()).not.toContainEqual(
    expect.stringMatching(/^data\./),
  );
});
