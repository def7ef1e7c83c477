import { WIDGET_SIZES } from '@/engine/scene/scene';
import { endSession } from '@/services/account/session-lifecycle';
import { loadSceneBuilder, loadWidgetScene } from '@/services/sync/load-widget-scene';
import { listWidgetChoices } from '@/services/sync/widget-choices';
import { createFilter, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import {
  createRefreshedDevice,
  createSyncDevice,
  recordApiRequests,
} from '@/test/support/sync-devices';

const SCENE_OPTIONS = { size: WIDGET_SIZES.medium, colorScheme: 'light' } as const;

test('uses neither the network nor the Keychain', async () => {
  const device = await createRefreshedDevice();
  const apiRequests = recordApiRequests(device);
  const getItem = jest.spyOn(device.services.secureStorage, 'getItem');

  await device.loadScene();

  expect([apiRequests, device.fetchRows.mock.calls, getItem.mock.calls]).toEqual([[], [], []]);
});

test("shows the new day's rows after midnight, with yesterday's fetch time", async () => {
  const device = await createSyncDevice({
    views: [createView({ filters: [createFilter('Due', 'today')] })],
  });
  device.clock.setNow(new Date(2027, 0, 9, 22, 0));
  await device.refreshInBackground();

  device.clock.setNow(new Date(2027, 0, 10, 0, 5));

  expect(await device.loadSummary()).toBe('Home to-do. Water plants. Updated yesterday 22:00');
});

test('names a filter column that the source no longer has', async () => {
  const views = [createView({ filters: [createFilter('Visibility', 'eq', 'Public')] })];
  const device = await createSyncDevice({
    views,
    table: createTable({ Task: ['Mop'], Audience: ['Public'] }),
  });

  await device.refreshInBackground();

  expect(await device.loadSummary()).toContain('Missing column “Visibility”');
});

describe('a scene builder', () => {
  test('builds the scenes of two days', async () => {
    const views = [createView({ filters: [createFilter('Due', 'today')] })];
    const { services, reference } = await createRefreshedDevice({ views });

    const buildScene = await loadSceneBuilder(services, reference);

    expect(buildScene(SCENE_OPTIONS).accessibilitySummary).toContain('Buy milk');
    expect(
      buildScene({ ...SCENE_OPTIONS, now: new Date(2027, 0, 10) }).accessibilitySummary,
    ).toContain('Water plants');
  });

  test('never reads the full snapshot', async () => {
    const { services, reference } = await createRefreshedDevice();
    const readFile = jest.spyOn(services.fileStorage, 'readFile');

    await loadSceneBuilder(services, reference);

    expect(readFile).not.toHaveBeenCalledWith(expect.stringContaining('full-snapshot'));
  });
});

describe('a placement with nothing to show', () => {
  test('asks for a choice when it has no widget', async () => {
    const { services } = await createRefreshedDevice();

    const scene = await loadWidgetScene(services, null, SCENE_OPTIONS);

    expect(scene.accessibilitySummary).toContain('Choose a widget');
  });

  test('says that there is no data before the first refresh', async () => {
    const device = await createSyncDevice();

    expect(await device.loadSummary()).toContain('No data yet');
  });

  test('says that the project was removed as soon as the delete is queued', async () => {
    const device = await createRefreshedDevice();

    await device.saveOffline({ type: 'deleteProject' });

    expect(await device.loadSummary()).toContain('Project removed');
  });

  test('says that the widget was removed', async () => {
    const device = await createRefreshedDevice();

    await device.saveOffline({ type: 'deleteWidget', widgetId: device.reference.widgetId });

    expect(await device.loadSummary()).toContain('Widget removed');
  });

  test('says that the user signed out', async () => {
    const device = await createRefreshedDevice();

    await endSession(device.services);

    expect(await device.loadSummary()).toContain('Signed out');
  });
});

test("the system's picker gets each widget with its project", async () => {
  const { services, reference } = await createSyncDevice();

  const choices = await listWidgetChoices(services);

  expect(choices).toEqual([
    { ...reference, projectName: 'Home', widgetName: 'Home to-do', size: 'medium' },
  ]);
});
