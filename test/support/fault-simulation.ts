import axios from 'axios';

import type { Provider } from '@/engine/configuration';
import { WIDGET_SIZES } from '@/engine/scene/scene';
import { startSession } from '@/services/account/session-lifecycle';
import { createSession } from '@/services/api/accounts';
import { createWidgetServices } from '@/services/create-widget-services';
import { writeConnection } from '@/services/sources/connections';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import { refreshDueProjects, refreshProject } from '@/services/sync/refresh-project';
import { createMapping, createView } from '@/test/factories/configuration';
import { createFakePlatformServices } from '@/test/fakes/platform-services';
import { createWidgetFixture, type WidgetFixture } from '@/test/support/widget-fixture';

/** The rows that steps toggle and delete. The table also has the row "Salt", which stays. */
export const TASK_NAMES = ['Milk', 'Eggs', 'Rice', 'Tea'];

type NetworkCondition = 'online' | 'offline' | 'losesWriteResponses' | 'killsAtNextResponse';

export type SimulationStep =
  | { type: 'toggle'; deviceIndex: number; task: string }
  | { type: 'refresh' | 'wakeUp' | 'openApp'; deviceIndex: number }
  | { type: 'setNetwork'; deviceIndex: number; condition: NetworkCondition }
  | { type: 'failRequests'; status: number }
  | { type: 'expireTokens' | 'insertRow' | 'sortRows' }
  | { type: 'deleteRow'; task: string };

const NOTE = 'Unchanged';

/** A device with its own storage, tokens and network, whose process can be killed. */
async function createFaultyDevice(fixture: WidgetFixture) {
  const { clock, widget, sourceAccount } = fixture;
  let condition: NetworkCondition = 'online';
  let killProcess: (() => void) | null = null;

  const http = axios.create({ adapter: 'fetch', env: fixture.services.http.defaults.env });
  const rejectAsNetworkError = () => Promise.reject(new axios.AxiosError('Network Error'));
  http.interceptors.request.use((request) =>
    condition === 'offline' ? rejectAsNetworkError() : request,
  );
  http.interceptors.response.use((response) => {
    if (condition === 'killsAtNextResponse' && killProcess !== null) {
      condition = 'online';
      return new Promise(killProcess);
    }
    const isLost = condition === 'losesWriteResponses' && response.config.method !== 'get';
    return isLost ? rejectAsNetworkError() : response;
  });

  const platform = createFakePlatformServices({ http, clock });
  const { email, provider } = sourceAccount;
  await startSession(
    platform,
    await createSession(platform, { email, password: 'correct-password' }),
    'session-1',
  );
  const { accessToken, refreshToken } = await fixture.controlSource('issueTokens', sourceAccount);
  const tokens = { accessToken, refreshToken, expiresAt: null, isExpired: false };
  await writeConnection(platform, { ...tokens, id: email, provider, accountLabel: email });
  await refreshProject(createWidgetServices(platform), widget.projectId, { mode: 'app' });

  return {
    platform,
    setCondition: (nextCondition: NetworkCondition) => void (condition = nextCondition),
    loadScene: () =>
      loadWidgetScene(platform, widget, { size: WIDGET_SIZES.large, colorScheme: 'light' }),
    /** Resolves when `task` ends or its process is killed. */
    runKillable: (task: () => Promise<unknown>) =>
      new Promise<unknown>((resolve, reject) => {
        killProcess = () => resolve(null);
        task().then(resolve, reject);
      }).finally(() => (killProcess = null)),
  };
}

/** Two devices that show one shopping list, on a provider's real adapter and its fake server. */
export async function createFaultSimulation(provider: Provider) {
  const mappings = [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')];
  const rows = [
    ['Task', 'Note', 'Done'],
    ...['Salt', ...TASK_NAMES].map((task) => [task, NOTE, false]),
  ];
  const fixture = await createWidgetFixture({ provider, rows, views: [createView({ mappings })] });
  const { controlSource, sheet, widget } = fixture;
  const devices = [await createFaultyDevice(fixture), await createFaultyDevice(fixture)];
  const tappedLabels = new Set<string>();
  let checkedTasks = new Set<unknown>();
  let insertedRowCount = 0;

  async function toggleTask(device: (typeof devices)[number], task: string) {
    const { nodes } = await device.loadScene();
    const checkbox = nodes
      .filter((node) => node.type === 'tapTarget')
      .find((node) => node.accessibilityLabel.endsWith(task));
    if (checkbox !== undefined) {
      tappedLabels.add(checkbox.accessibilityLabel);
      const options = { mode: 'background', redraw: async () => undefined } as const;
      await handleWidgetAction(
        createWidgetServices(device.platform),
        widget,
        checkbox.action,
        options,
      );
    }
  }

  /** Each step creates its services anew, as a restarted process does. */
  function runDeviceStep(step: Extract<SimulationStep, { deviceIndex: number }>) {
    const device = devices[step.deviceIndex];
    const services = createWidgetServices(device.platform);
    switch (step.type) {
      case 'toggle':
        return device.runKillable(() => toggleTask(device, step.task));
      case 'refresh':
        return device.runKillable(() =>
          refreshProject(services, widget.projectId, { mode: 'background' }),
        );
      case 'wakeUp':
        fixture.advanceMinutes(30);
        return device.runKillable(() => refreshDueProjects(services, { mode: 'background' }));
      case 'openApp':
        return refreshDueProjects(services, { mode: 'app' });
      case 'setNetwork':
        return device.setCondition(step.condition);
    }
  }

  async function runStep(step: SimulationStep) {
    fixture.advanceMinutes(1);
    switch (step.type) {
      case 'failRequests':
        return controlSource('injectFault', {
          effect: { kind: 'status', status: step.status },
          skipCount: 1,
          count: 3,
        });
      case 'expireTokens':
        return controlSource('expireTokens', fixture.sourceAccount);
      case 'insertRow':
        insertedRowCount += 1;
        // More rows would push "Salt" off the widget.
        return (
          insertedRowCount <= 3 &&
          controlSource('insertRow', {
            ...sheet,
            rowIndex: 1,
            cells: [`New ${insertedRowCount}`, NOTE, false],
          })
        );
      case 'sortRows':
        return controlSource('sortRows', { ...sheet, columnIndex: 0, direction: 'asc' });
      case 'deleteRow': {
        const rowIndex = (await controlSource('readCells', sheet)).findIndex(
          ([task]) => task === step.task,
        );
        return rowIndex > 0 && controlSource('deleteRow', { ...sheet, rowIndex });
      }
      default:
        return runDeviceStep(step);
    }
  }

  /** Resolves to the source's rows that changed since the last call in a way that no tap asked for. */
  async function findUnrequestedChanges() {
    const sourceRows = (await controlSource('readCells', sheet)).slice(1);
    const changedRows = sourceRows.filter(([task, note, done]) => {
      const isChecked = done === true;
      const wasRequested = tappedLabels.has(`${isChecked ? 'Tick' : 'Untick'} ${task}`);
      return note !== NOTE || (isChecked !== checkedTasks.has(task) && !wasRequested);
    });
    checkedTasks = new Set(sourceRows.filter((cells) => cells[2] === true).map(([task]) => task));
    return changedRows;
  }

  const loadSummaries = () =>
    Promise.all(devices.map(async (device) => (await device.loadScene()).accessibilitySummary));

  return { devices, runStep, findUnrequestedChanges, loadSummaries };
}
