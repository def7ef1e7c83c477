import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { addMember, createSessionClient } from '@/dev/api-requests';
import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';
import type { Widget } from '@/engine/configuration';
import { startSession } from '@/services/account/session-lifecycle';
import { createUser } from '@/services/api/accounts';
import { fetchProject } from '@/services/api/projects';
import { getConfiguration, type ProjectOperation } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { replaySaves } from '@/services/projects/replay-saves';
import { enqueueSave, readQueuedSaves } from '@/services/projects/save-queue';
import { createProject, createWidget } from '@/test/factories/configuration';
import { createFakePlatformServices } from '@/test/fakes/platform-services';

export type Interceptor = (request: Request, forward: () => Promise<Response>) => Promise<Response>;

export const forwardRequest: Interceptor = (_request, forward) => forward();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('fetch failed'));

export const dropWriteResponse: Interceptor = async (request, forward) => {
  const response = await forward();
  return request.method === 'GET' ? response : dropRequest(request, forward);
};

/** Refuses each write whose body contains `bodyText`. */
export function refuseWrites(status: number, code: string, bodyText = ''): Interceptor {
  return async (request, forward) => {
    const isRefused = request.method === 'PUT' && (await request.clone().text()).includes(bodyText);
    return isRefused ? Response.json({ code }, { status }) : forward();
  };
}

/** A signed-in device whose requests to the in-memory API pass through `network.intercept`. */
export async function createDevice(api = createInMemoryApi(), projectId: string = randomUUID()) {
  const network = { intercept: forwardRequest };
  const fetch = (input: RequestInfo | URL, options?: RequestInit) => {
    const request = new Request(input, options);
    return network.intercept(request, async () => api.request(request));
  };
  const http = axios.create({ adapter: 'fetch', env: { fetch } });
  const services = createFakePlatformServices({ http });
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct-password' };
  const session = await createUser(services, { ...credentials, displayName: 'Alex' });
  await startSession(services, session, randomUUID());
  const userId = session.user.id;
  const client = createSessionClient(services.endpoints.apiUrl, session);
  Object.assign(client.defaults, { adapter: 'fetch', env: { fetch } });

  const enqueue = (operation: ProjectOperation) =>
    enqueueSave(services, { userId, projectId, operation });
  return {
    api,
    client,
    credentials,
    network,
    services,
    session,
    projectId,
    enqueue,
    renameWidget: (widget: Widget, name: string) =>
      enqueue({ type: 'saveWidget', widget: { ...widget, name }, baseWidget: widget }),
    replayQueue: (onResult?: Parameters<typeof replaySaves>[2]) =>
      replaySaves(services, userId, onResult),
    readQueue: () => readQueuedSaves(services, userId),
    fetchWidgetNames: async () =>
      (await fetchProject(services, projectId, null)).widgets.map(({ name }) => name),
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** An owner whose project, with the widgets "First" and "Second", is on the server. */
export async function createOwner() {
  const owner = await createDevice();
  const widgets = [createWidget({ name: 'First' }), createWidget({ name: 'Second' })];
  await owner.enqueue({
    type: 'createProject',
    configuration: getConfiguration(createProject({ widgets })),
  });
  await owner.replayQueue();
  return { ...owner, widgets };
}

export async function createCollaborator(owner: Device, role: 'editor' | 'viewer') {
  const collaborator = await createDevice(owner.api, owner.projectId);
  await addMember(
    { ownerApi: owner.client, memberApi: collaborator.client },
    owner.projectId,
    role,
  );
  await pullProjects(collaborator.services);
  return collaborator;
}
