import axios from 'axios';

import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';
import type { Control } from '@/dev/provider-servers/control';
import { createProviderServer } from '@/dev/provider-servers/create-provider-server';
import type { CellInput } from '@/dev/provider-servers/sheet-cells';
import type { Provider, ReloadMinutes, View } from '@/engine/configuration';
import { startSession } from '@/services/account/session-lifecycle';
import { createUser } from '@/services/api/accounts';
import { createProject as createRemoteProject } from '@/services/api/projects';
import { createWidgetServices } from '@/services/create-widget-services';
import { writeConnection } from '@/services/sources/connections';
import { refreshProject } from '@/services/sync/refresh-project';
import {
  createMapping,
  createProject,
  createView,
  createWidget,
} from '@/test/factories/configuration';
import { createFakeClock, createFakePlatformServices } from '@/test/fakes/platform-services';

const EMAIL = 'owner@example.com';

const TASK_ROWS: CellInput[][] = [
  ['Task', 'Due', 'Done'],
  ['Buy milk', '2027-01-09', false],
  ['Water plants', '2027-01-10', false],
];

export interface ProjectOptions {
  readonly rows?: CellInput[][];
  readonly views?: View[];
  readonly reloadMinutes?: ReloadMinutes;
}

function createTaskViews() {
  const checkboxMapping = createMapping('checkbox', 'Done', 'checkbox');
  return [
    createView({ name: 'List', mappings: [createMapping('title', 'Task'), checkboxMapping] }),
    createView({
      name: 'Cards',
      layout: 'flipCard',
      mappings: [createMapping('front', 'Task'), createMapping('back', 'Due')],
    }),
  ];
}

/** Routes requests to the in-memory API and the fake providers, without a socket. */
function createFakeNetwork() {
  const api = createInMemoryApi();
  const providers = createProviderServer();
  const network = {
    requestUrls: [] as string[],
    /** Replace it to delay or to fail requests. */
    beforeRequest: () => Promise.resolve(),
  };

  async function sendRequest(input: string | URL | Request, options?: RequestInit) {
    const url = input instanceof Request ? input.url : String(input);
    network.requestUrls.push(url);
    await network.beforeRequest();
    return (url.startsWith('http://api.test') ? api : providers).request(input, options);
  }

  async function controlSource<Name extends keyof Control>(
    name: Name,
    input: Parameters<Control[Name]>[0],
  ): Promise<ReturnType<Control[Name]>> {
    const options = { method: 'POST', body: JSON.stringify(input) };
    return (await providers.request(`/control/${name}`, options)).json();
  }

  const http = axios.create({ adapter: 'fetch', env: { fetch: sendRequest } });
  return { network, http, controlSource };
}

/** A signed-in phone with one freshly fetched project, on the real adapters and a fake clock. */
export async function createWidgetFixture({
  provider = 'gsheets',
  ...projectOptions
}: ProjectOptions & { provider?: Provider } = {}) {
  const { network, http, controlSource } = createFakeNetwork();
  const clock = createFakeClock();
  const services = { ...createWidgetServices(createFakePlatformServices({ http, clock })), http };
  const sourceAccount = { provider, email: EMAIL };

  const user = { displayName: 'Owner', email: EMAIL, password: 'correct-password' };
  await startSession(services, await createUser(services, user), 'session-1');
  const { accessToken, refreshToken } = await controlSource('issueTokens', sourceAccount);
  const tokens = { accessToken, refreshToken, expiresAt: null, isExpired: false };
  await writeConnection(services, { ...tokens, id: EMAIL, provider, accountLabel: EMAIL });

  async function addProject(options: ProjectOptions) {
    const { rows = TASK_ROWS, views = createTaskViews(), reloadMinutes = 30 } = options;
    const file = { ...sourceAccount, name: 'Household', sheets: [{ name: 'Tasks', rows }] };
    const { sourceRef, sheetId } = await controlSource('createFile', file);
    const widgets = [createWidget({ views })];
    const project = createProject({ provider, sourceRef, sheetId, reloadMinutes, widgets });
    await createRemoteProject(services, project.id, project);
    await refreshProject(services, project.id, { mode: 'app' });
    network.requestUrls = [];
    return {
      sheet: { sourceRef, sheetId },
      widget: { projectId: project.id, widgetId: widgets[0].id },
    };
  }

  return {
    ...(await addProject(projectOptions)),
    services,
    clock,
    network,
    sourceAccount,
    controlSource,
    addProject,
    advanceMinutes: (minuteCount: number) =>
      clock.setNow(new Date(clock.getNow().getTime() + minuteCount * 60_000)),
    disconnectNetwork: () => {
      network.beforeRequest = () => Promise.reject(new TypeError('Network request failed'));
    },
  };
}

export type WidgetFixture = Awaited<ReturnType<typeof createWidgetFixture>>;
