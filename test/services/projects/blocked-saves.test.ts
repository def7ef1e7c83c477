import { fetchProjects } from '@/services/api/projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { discardSave, keepLocalVersion } from '@/services/projects/replay-saves';
import { createProject, createWidget } from '@/test/factories/configuration';
import {
  createCollaborator,
  createDevice,
  createOwner,
  forwardRequest,
  refuseWrites,
} from '@/test/support/project-devices';

async function createConflict() {
  const owner = await createOwner();
  const editor = await createCollaborator(owner, 'editor');
  await editor.renameWidget(owner.widgets[0], 'By editor');
  await editor.replayQueue();
  await owner.renameWidget(owner.widgets[0], 'By owner');
  await owner.replayQueue();
  const [save] = await owner.readQueue();
  return { owner, save };
}

async function createPremiumRefusal() {
  const owner = await createOwner();
  owner.network.intercept = refuseWrites(402, 'premium_required', 'Premium');
  await owner.renameWidget(owner.widgets[0], 'Premium');
  await owner.replayQueue();
  return owner;
}

/** A device that has queued a creation beyond its plan, then an edit of that project. */
async function createBlockedCreation() {
  const device = await createDevice();
  const widget = createWidget();
  const configuration = getConfiguration(createProject({ widgets: [widget] }));
  device.network.intercept = refuseWrites(402, 'premium_required');
  await device.enqueue({ type: 'createProject', configuration });
  await device.renameWidget(widget, 'Renamed');
  return device;
}

describe('two changes to one widget', () => {
  test("block the later save with the server's version", async () => {
    const { save } = await createConflict();

    expect(save.blocker).toMatchObject({ reason: 'conflict', serverWidget: { name: 'By editor' } });
  });

  test('resolve to the local version when the user keeps it', async () => {
    const { owner, save } = await createConflict();

    await keepLocalVersion(owner.services, save);
    await owner.replayQueue();

    expect(await owner.fetchWidgetNames()).toEqual(['By owner', 'Second']);
  });

  test("resolve to the server's version when the user discards the save", async () => {
    const { owner, save } = await createConflict();

    await discardSave(owner.services, save);

    expect(await owner.readQueue()).toEqual([]);
  });

  test('do not block a save of another widget', async () => {
    const { owner } = await createConflict();
    await owner.renameWidget(owner.widgets[1], 'Renamed');

    await owner.replayQueue();

    expect(await owner.fetchWidgetNames()).toEqual(['By editor', 'Renamed']);
  });

  test('stay one conflict after a further local change', async () => {
    const { owner } = await createConflict();
    await owner.renameWidget({ ...owner.widgets[0], name: 'By owner' }, 'Latest');

    await owner.replayQueue();

    expect(await owner.readQueue()).toMatchObject([
      { operation: { widget: { name: 'Latest' } }, blocker: { reason: 'conflict' } },
    ]);
  });
});

describe('a save that needs premium', () => {
  test('stays queued', async () => {
    const owner = await createPremiumRefusal();

    expect(await owner.readQueue()).toMatchObject([{ blocker: { reason: 'premiumRequired' } }]);
  });

  test('is sent after an upgrade', async () => {
    const owner = await createPremiumRefusal();
    owner.network.intercept = forwardRequest;

    await owner.replayQueue();

    expect(await owner.fetchWidgetNames()).toEqual(['Premium', 'Second']);
  });

  test('is replaced by a later save of that widget within the plan', async () => {
    const owner = await createPremiumRefusal();
    await owner.renameWidget({ ...owner.widgets[0], name: 'Premium' }, 'Free');

    await owner.replayQueue();

    expect(await owner.fetchWidgetNames()).toEqual(['Free', 'Second']);
  });

  test('never blocks deleting the project', async () => {
    const owner = await createPremiumRefusal();
    await owner.enqueue({ type: 'deleteProject' });

    await owner.replayQueue();

    expect(await fetchProjects(owner.services)).toEqual([]);
  });
});

test('edits to a project whose creation is blocked are created with it', async () => {
  const device = await createBlockedCreation();
  await device.replayQueue();
  device.network.intercept = forwardRequest;

  await device.replayQueue();

  expect(await device.fetchWidgetNames()).toEqual(['Renamed']);
});

test('a restart while an edit is merged into a blocked creation keeps the edit', async () => {
  const device = await createBlockedCreation();
  jest.spyOn(device.services.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error());
  await expect(device.replayQueue()).rejects.toThrow();
  device.network.intercept = forwardRequest;

  await device.replayQueue();

  expect(await device.fetchWidgetNames()).toEqual(['Renamed']);
});

test('keeping a local version that a later delete has replaced queues nothing', async () => {
  const { owner, save } = await createConflict();
  await owner.enqueue({ type: 'deleteWidget', widgetId: owner.widgets[0].id });
  await owner.replayQueue();

  await keepLocalVersion(owner.services, save);

  expect(await owner.readQueue()).toEqual([]);
});
