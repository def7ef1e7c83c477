import { loadProject, loadProjects } from '@/services/projects/load-projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { pullProject, pullProjects } from '@/services/projects/pull-projects';
import { StorageError } from '@/services/storage/stored-file';
import { createProject } from '@/test/factories/configuration';
import {
  createCollaborator,
  createDevice,
  createOwner,
  forwardRequest,
} from '@/test/support/project-devices';

test('a pull does not revert a queued save', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');

  await pullProjects(owner.services);

  const [project] = await loadProjects(owner.services);
  expect(project.widgets[0].name).toBe('Renamed');
});

test('a project whose creation is queued stays available after a pull', async () => {
  const { services, enqueue, projectId } = await createDevice();
  await enqueue({ type: 'createProject', configuration: getConfiguration(createProject()) });

  await pullProject(services, projectId);

  expect(await loadProject(services, projectId)).toMatchObject({ status: 'available' });
});

test('a project that its owner deleted is removed for a collaborator', async () => {
  const owner = await createOwner();
  const viewer = await createCollaborator(owner, 'viewer');
  await owner.enqueue({ type: 'deleteProject' });
  await owner.replayQueue();

  await pullProject(viewer.services, owner.projectId);

  expect(await loadProject(viewer.services, owner.projectId)).toEqual({ status: 'removed' });
});

test.each([200, 404])("a proxy's page with status %i keeps the cached project", async (status) => {
  const { services, network, projectId } = await createOwner();
  network.intercept = async () => new Response('<html>Hotel Wi-Fi</html>', { status });

  await expect(pullProject(services, projectId)).rejects.toMatchObject({ code: 'unreachable' });

  expect(await loadProjects(services)).toMatchObject([{ id: projectId }]);
});

test('a list response that predates a delete does not restore the project', async () => {
  const owner = await createOwner();
  await createCollaborator(owner, 'viewer');
  owner.network.intercept = async (_request, forward) => {
    const staleResponse = await forward();
    owner.network.intercept = forwardRequest;
    await owner.enqueue({ type: 'deleteProject' });
    await owner.replayQueue();
    return staleResponse;
  };

  await pullProjects(owner.services);

  expect(await loadProjects(owner.services)).toEqual([]);
});

test('a full disk refuses the new save and keeps the queued one', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Queued');
  jest.spyOn(owner.services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(owner.renameWidget(owner.widgets[1], 'Refused')).rejects.toThrow(StorageError);

  expect(await owner.readQueue()).toMatchObject([{ operation: { widget: { name: 'Queued' } } }]);
});

test('a corrupt project cache does not discard a queued save', async () => {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  await owner.services.fileStorage.writeFile(`project.${owner.projectId}.json`, '{"vers');

  await owner.replayQueue();

  expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
});
