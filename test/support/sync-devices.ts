import { randomUUID } from 'node:crypto';

import type { Project, View } from '@/engine/configuration';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import type { Table } from '@/engine/table/table';
import { createProject as createRemoteProject } from '@/services/api/projects';
import { loadProject } from '@/services/projects/load-projects';
import { getConfiguration, type ProjectOperation } from '@/services/projects/project-operations';
import { pullProject } from '@/services/projects/pull-projects';
import { applyProjectChange } from '@/services/sync/apply-project-change';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { loadWidgetScene } from '@/services/sync/load-widget-scene';
import { refreshDueProjects, refreshProject } from '@/services/sync/refresh-project';
import { loadRefreshStatus } from '@/services/sync/refresh-status';
import type { SyncOptions } from '@/services/sync/sync-run';
import { createProject, createView, createWidget } from '@/test/factories/configuration';
import { createFakeClock } from '@/test/fakes/platform-services';
import { createFakeSourceProvider } from '@/test/fakes/source-provider';
import { createCollaborator, createDevice, type Device } from '@/test/support/project-devices';

interface SyncDeviceOptions extends Partial<Project> {
  /** Defaults to the fake provider's tasks: Pay rent, Buy milk and Water plants. */
  readonly table?: Table;
  readonly views?: View[];
}

/** Gives `device` a fake source of its own, and shorthands for the project's first widget. */
function addSyncControls(device: Device, widgetId: string, table?: Table) {
  const { projectId } = device;
  const clock = createFakeClock();
  const source = createFakeSourceProvider(table);
  const fetchRows = jest.fn(source.fetchRows);
  const updateCell = jest.fn(source.updateCell);
  const provider = { ...source, fetchRows, updateCell };
  const sources = { gsheets: provider, excel: provider, notion: provider, airtable: provider };
  const services = { ...device.services, clock, sources };
  const reference = { projectId, widgetId };
  const loadScene = () =>
    loadWidgetScene(services, reference, { size: WIDGET_SIZES.large, colorScheme: 'light' });

  async function saveOffline(operation: ProjectOperation) {
    await device.enqueue(operation);
    await applyProjectChange(services, projectId);
  }

  async function saveViewsOffline(views: View[]) {
    const entry = await loadProject(services, projectId);
    const baseWidget = entry.status === 'available' ? entry.project.widgets[0] : createWidget();
    await saveOffline({ type: 'saveWidget', widget: { ...baseWidget, views }, baseWidget });
  }

  /** Runs `interleave` after the next fetch has read the source, and before it returns. */
  function interruptNextFetch(interleave: () => Promise<unknown>) {
    fetchRows.mockImplementationOnce(async (...fetchArguments) => {
      const fetchedTable = await source.fetchRows(...fetchArguments);
      await interleave();
      return fetchedTable;
    });
  }

  return {
    ...device,
    services,
    clock,
    source,
    reference,
    fetchRows,
    updateCell,
    saveImage: jest.spyOn(services.imageCache, 'saveImage'),
    loadScene,
    saveOffline,
    saveViewsOffline,
    interruptNextFetch,
    advanceMinutes: (count: number) =>
      clock.setNow(new Date(clock.getNow().getTime() + count * 60_000)),
    refreshInApp: (options?: Partial<SyncOptions>) =>
      refreshProject(services, projectId, { mode: 'app', ...options }),
    refreshInBackground: (options?: Partial<SyncOptions>) =>
      refreshProject(services, projectId, { mode: 'background', ...options }),
    runBackgroundTask: () => refreshDueProjects(services, { mode: 'background' }),
    loadStatus: () => loadRefreshStatus(services, projectId),
    /** The widget's name, warning, rows and update time, as one text. */
    loadSummary: async () => (await loadScene()).accessibilitySummary,
    tapWidget: (action: WidgetAction, redraw: () => Promise<void> = async () => undefined) =>
      handleWidgetAction(services, reference, action, { mode: 'background', redraw }),
  };
}

export type SyncDevice = ReturnType<typeof addSyncControls>;

export async function addProject(device: Device, overrides: Partial<Project> = {}) {
  const project = createProject({ id: randomUUID(), ...overrides });
  await createRemoteProject(device.services, project.id, getConfiguration(project));
  await pullProject(device.services, project.id);
  return project;
}

/** An owner whose project is on the in-memory API and has not been refreshed yet. */
export async function createSyncDevice({
  table,
  views = [createView()],
  ...overrides
}: SyncDeviceOptions = {}) {
  const device = await createDevice();
  const widget = createWidget({ views });
  await addProject(device, { id: device.projectId, widgets: [widget], ...overrides });
  return addSyncControls(device, widget.id, table);
}

/** The same after a refresh in the app at 09:41. Its clock reads 09:42, and its spies are clear. */
export async function createRefreshedDevice(options?: SyncDeviceOptions) {
  const device = await createSyncDevice(options);
  await device.refreshInApp();
  device.advanceMinutes(1);
  device.fetchRows.mockClear();
  device.saveImage.mockClear();
  return device;
}

export async function joinProject(owner: SyncDevice, role: 'editor' | 'viewer' = 'viewer') {
  const device = await createCollaborator(owner, role);
  const collaborator = addSyncControls(device, owner.reference.widgetId, owner.source.getTable());
  collaborator.clock.setNow(owner.clock.getNow());
  return collaborator;
}

/** Returns a list to which each of the device's later API requests is appended. */
export function recordApiRequests(device: Device) {
  const requests: { method: string; path: string; body: string; status: number }[] = [];
  device.network.intercept = async (request, forward) => {
    const body = await request.clone().text();
    const response = await forward();
    const path = new URL(request.url).pathname;
    requests.push({ method: request.method, path, body, status: response.status });
    return response;
  };
  return requests;
}

/** Starts `task` and abandons it when it calls `request`, as when the system kills the process. */
export function killDuring(request: jest.Mock, task: () => Promise<unknown>) {
  return new Promise<void>((resolve) => {
    request.mockImplementationOnce(() => new Promise(() => resolve()));
    void task();
  });
}
