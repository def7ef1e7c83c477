import type { ProjectConfiguration } from '@/engine/configuration';
import { fetchProject } from '@/services/api/projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { createProject } from '@/test/factories/configuration';
import { createDevice, type Device } from '@/test/support/project-devices';
import { createTestServices, renderApp } from '@/test/support/render-app';

/** Gives a device the further services that the app needs, with the fake source provider. */
export function addAppServices(device: Device) {
  return {
    ...device,
    services: createTestServices(device.services),
    fetchServerProject: () => fetchProject(device.services, device.projectId, null),
  };
}

/** A free user whose project "Home" is on the server and on their device. */
export async function createProjectOwner(overrides: Partial<ProjectConfiguration> = {}) {
  const owner = addAppServices(await createDevice());
  const configuration = getConfiguration(createProject(overrides));
  await owner.enqueue({ type: 'createProject', configuration });
  await owner.replayQueue();
  return { ...owner, widgets: configuration.widgets };
}

export function renderProjectDetail({ services, projectId }: ReturnType<typeof addAppServices>) {
  return renderApp(services, { name: 'ProjectDetail', params: { projectId } });
}
