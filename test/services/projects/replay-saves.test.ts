import { fetchProjects } from '@/services/api/projects';
import { loadProject } from '@/services/projects/load-projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { keepLocalVersion } from '@/services/projects/replay-saves';
import { createProject, createWidget } from '@/test/factories/configuration';
import {
  createCollaborator,
  createDevice,
  createOwner,
  type Device,
  dropRequest,
  dropWriteResponse,
  forwardRequest,
  refuseWrites,
} from '@/test/support/project-devices';

const INTERRUPTIONS: [string, (device: Device) => void][] = [
  ['before the request', (device) => (device.network.intercept = dropRequest)],
  ['before the response', (device) => (device.network.intercept = dropWriteResponse)],
  [
    'before the cache write',
    ({ services }) =>
      jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValueOnce(new Error()),
  ],
  [
    'before the queue update',
    ({ services }) =>
      jest.spyOn(services.fileStorage, 'deleteFile').mockRejectedValueOnce(new Error()),
  ],
];

describe.each(INTERRUPTIONS)('a replay that was interrupted %s', (_step, interruptReplay) => {
  async function replayTwice(device: Device) {
    interruptReplay(device);
    await expect(device.replayQueue()).rejects.toThrow();
    device.network.intercept = forwardRequest;
    await device.replayQueue();
  }

  test('saves the widget on the next replay', async () => {
    const owner = await createOwner();
    await owner.renameWidget(owner.widgets[0], 'Renamed');

    await replayTwice(owner);

    expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
  });

  test('causes no conflict', async () => {
    const owner = await createOwner();
    await owner.renameWidget(owner.widgets[0], 'Renamed');

    await replayTwice(owner);

    expect(await owner.readQueue()).toEqual([]);
  });

  test('creates the project once', async () => {
    const device = await createDevice();
    await device.enqueue({
      type: 'createProject',
      configuration: getConfiguration(createProject()),
    });

    await replayTwice(device);

    expect(await fetchProjects(device.services)).toHaveLength(1);
  });

  test('finishes a delete', async () => {
    const owner = await createOwner();
    await owner.enqueue({ type: 'deleteProject' });

    await replayTwice(owner);

    expect(await owner.readQueue()).toEqual([]);
  });
});

test('replays saves in the order in which they were queued', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Earlier');
  await owner.renameWidget({ ...owner.widgets[0], name: 'Earlier' }, 'Later');

  await owner.replayQueue();

  expect(await owner.fetchWidgetNames()).toEqual(['Later', 'Second']);
});

test("two editors' changes to different widgets both survive", async () => {
  const owner = await createOwner();
  const editor = await createCollaborator(owner, 'editor');
  await editor.renameWidget(owner.widgets[1], 'By editor');
  await owner.renameWidget(owner.widgets[0], 'By owner');

  await owner.replayQueue();
  await editor.replayQueue();

  expect(await owner.fetchWidgetNames()).toEqual(['By owner', 'By editor']);
});

test('retries a save when the revision advances between its read and its write', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  owner.network.intercept = async (request, forward) => {
    if (request.method === 'PUT') {
      owner.network.intercept = forwardRequest;
      await createCollaborator(owner, 'viewer');
    }
    return forward();
  };

  await owner.replayQueue();

  expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
});

test.each([
  [401, 'unauthenticated'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('status %i keeps the save queued', async (status, code) => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  owner.network.intercept = refuseWrites(status, code);

  await expect(owner.replayQueue()).rejects.toMatchObject({ code });

  expect(await owner.readQueue()).toMatchObject([{ blocker: null }]);
});

test("discards a viewer's save as not allowed", async () => {
  const owner = await createOwner();
  const viewer = await createCollaborator(owner, 'viewer');
  await viewer.renameWidget(owner.widgets[0], 'Renamed');
  const onResult = jest.fn();

  await viewer.replayQueue(onResult);

  expect(onResult.mock.calls).toEqual([
    [expect.anything(), { status: 'discarded', reason: 'notAllowed' }],
  ]);
});

test('a queued edit does not recreate a project that its owner deleted', async () => {
  const owner = await createOwner();
  const editor = await createCollaborator(owner, 'editor');
  await editor.renameWidget(owner.widgets[0], 'Renamed');
  await owner.enqueue({ type: 'deleteProject' });
  await owner.replayQueue();

  await editor.replayQueue();

  expect(await fetchProjects(editor.services)).toEqual([]);
});

describe('a deletion between a lost response and its replay', () => {
  async function replayWithLostResponse(device: Device) {
    device.network.intercept = dropWriteResponse;
    await expect(device.replayQueue()).rejects.toThrow();
    device.network.intercept = forwardRequest;
  }

  test('is not undone for a new project', async () => {
    const device = await createDevice();
    const configuration = getConfiguration(createProject());
    await device.enqueue({ type: 'createProject', configuration });
    await replayWithLostResponse(device);
    await device.client.delete(`/projects/${device.projectId}`);

    await device.replayQueue();

    expect(await loadProject(device.services, device.projectId)).toEqual({ status: 'removed' });
  });

  test('is not undone for a new widget', async () => {
    const owner = await createOwner();
    const editor = await createCollaborator(owner, 'editor');
    const widget = createWidget({ name: 'Third' });
    await editor.enqueue({ type: 'saveWidget', widget, baseWidget: null });
    await replayWithLostResponse(editor);
    await owner.enqueue({ type: 'deleteWidget', widgetId: widget.id });
    await owner.replayQueue();

    await editor.replayQueue();

    expect(await owner.fetchWidgetNames()).toEqual(['First', 'Second']);
  });
});

test('keeping the local version of a deleted widget restores it', async () => {
  const owner = await createOwner();
  const editor = await createCollaborator(owner, 'editor');
  await editor.renameWidget(owner.widgets[1], 'Renamed');
  await owner.enqueue({ type: 'deleteWidget', widgetId: owner.widgets[1].id });
  await owner.replayQueue();
  await editor.replayQueue();

  await keepLocalVersion(editor.services, (await editor.readQueue())[0]);
  await editor.replayQueue();

  expect(await owner.fetchWidgetNames()).toEqual(['First', 'Renamed']);
});

test('leaving a project keeps it for its owner', async () => {
  const owner = await createOwner();
  const viewer = await createCollaborator(owner, 'viewer');
  await viewer.enqueue({ type: 'leaveProject' });

  await viewer.replayQueue();

  expect(await fetchProjects(owner.services)).toMatchObject([{ memberCount: 1 }]);
});
