import type { Project } from '@/engine/configuration';
import { loadProject, loadProjects } from '@/services/projects/load-projects';
import { readRefreshAttempt } from '@/services/storage/refresh-attempts';
import { StorageError } from '@/services/storage/stored-file';
import { guardAgainstOverrun } from '@/services/sync/overrun-guard';
import { withProjectLock } from '@/services/sync/project-lock';
import { selectDueProjects } from '@/services/sync/refresh-schedule';
import { loadRefreshStatus, type RefreshStatus } from '@/services/sync/refresh-status';
import { runRefresh } from '@/services/sync/run-refresh';
import { sendCellWrites } from '@/services/sync/send-cell-writes';
import { bindToSession } from '@/services/sync/session-guard';
import {
  getNowMs,
  isRunOver,
  startRun,
  type SyncOptions,
  type SyncRun,
} from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

interface DueProjectsOptions extends SyncOptions {
  /** Lets the caller show one project's new data while the others are still loading. */
  readonly onProjectChange?: () => Promise<void>;
}

async function findProject(services: WidgetServices, projectId: string): Promise<Project | null> {
  const entry = await loadProject(services, projectId);
  return entry.status === 'available' ? entry.project : null;
}

async function isDue(services: WidgetServices, projectId: string, run: SyncRun): Promise<boolean> {
  const entry = await loadProject(services, projectId);
  if (entry.status !== 'available') {
    // A refresh replaces a configuration that is unreadable.
    return entry.status !== 'removed';
  }
  return (await selectDueProjects(services, [entry.project], run.mode)).length > 0;
}

/**
 * `isNeeded` is evaluated once the lock is held, so callers that arrive together share one fetch,
 * in one process or in several.
 */
async function refreshExclusively(
  services: WidgetServices,
  projectId: string,
  run: SyncRun,
  isNeeded: () => Promise<boolean>,
): Promise<void> {
  const task = { projectId, name: 'refresh' } as const;
  await withProjectLock(services, task, run, async () => {
    if (!(await isNeeded())) {
      return;
    }
    if (run.mode === 'app') {
      await runRefresh(services, projectId, run);
    } else {
      await guardAgainstOverrun(services, task, () => runRefresh(services, projectId, run));
    }
  });
}

/** Resolves to false when a full disk stopped `task`, which then cannot record that either. */
async function catchStorageError(task: () => Promise<void>): Promise<boolean> {
  try {
    await task();
    return true;
  } catch (error) {
    if (error instanceof StorageError) {
      return false;
    }
    throw error;
  }
}

async function forceRefresh(
  services: WidgetServices,
  projectId: string,
  run: SyncRun,
): Promise<void> {
  const project = await findProject(services, projectId);
  const readAttemptNumber = async (): Promise<number | undefined> =>
    project === null ? undefined : (await readRefreshAttempt(services, project))?.sequenceNumber;
  const attemptNumber = await readAttemptNumber();
  if (project !== null) {
    await sendCellWrites(services, project, run);
  }
  await refreshExclusively(services, projectId, run, async () => {
    const wasRefreshedMeanwhile = (await readAttemptNumber()) !== attemptNumber;
    return !wasRefreshedMeanwhile || isDue(services, projectId, run);
  });
}

/** Refreshes a project whether or not it is due. It rejects only for a defect. */
export async function refreshProject(
  widgetServices: WidgetServices,
  projectId: string,
  options: SyncOptions,
): Promise<RefreshStatus> {
  const run = startRun(widgetServices, options);
  const services = await bindToSession(widgetServices);
  const isStored = await catchStorageError(() => forceRefresh(services, projectId, run));
  const status = await loadRefreshStatus(services, projectId);
  return isStored ? status : { ...status, status: 'error', cause: 'storage' };
}

/** Refreshes after the app changed the source. A fetch that was already running does not count. */
export async function refreshAfterSourceChange(
  services: WidgetServices,
  projectId: string,
): Promise<void> {
  const changedAt = getNowMs(services);
  const { status, fetchedAt } = await refreshProject(services, projectId, { mode: 'app' });
  if (status === 'ok' && (fetchedAt ?? 0) < changedAt) {
    await refreshProject(services, projectId, { mode: 'app' });
  }
}

/**
 * Sends a project's pending toggles, and refreshes it when it is due. Resolves to whether its
 * widgets may have changed.
 */
export async function refreshProjectIfDue(
  widgetServices: WidgetServices,
  projectId: string,
  options: SyncOptions,
): Promise<boolean> {
  const run = startRun(widgetServices, options);
  const services = await bindToSession(widgetServices);
  const project = await findProject(services, projectId);
  const wasDue = await isDue(services, projectId, run);
  let hadWrites = false;
  await catchStorageError(async () => {
    hadWrites = project !== null && (await sendCellWrites(services, project, run));
    if (wasDue) {
      await refreshExclusively(services, projectId, run, () => isDue(services, projectId, run));
    }
  });
  return wasDue || hadWrites;
}

/**
 * Sends every pending toggle, then refreshes the due projects, the most overdue first. They share
 * one deadline, and a project that it cuts off is among the first at the next wake-up.
 */
export async function refreshDueProjects(
  widgetServices: WidgetServices,
  { onProjectChange, ...options }: DueProjectsOptions,
): Promise<void> {
  const run = startRun(widgetServices, options);
  const services = await bindToSession(widgetServices);
  const projects = await loadProjects(services);
  const defects: unknown[] = [];

  // A defect in one project must not keep the others out of date.
  async function runIsolated(task: () => Promise<void>): Promise<void> {
    if (!isRunOver(services, run)) {
      await catchStorageError(task).catch((error: unknown) => defects.push(error));
    }
  }

  for (const project of projects) {
    await runIsolated(async () => {
      if (await sendCellWrites(services, project, run)) {
        await onProjectChange?.();
      }
    });
  }
  for (const { id } of await selectDueProjects(services, projects, run.mode)) {
    await runIsolated(async () => {
      await refreshExclusively(services, id, run, () => isDue(services, id, run));
      await onProjectChange?.();
    });
  }
  if (defects.length > 0) {
    throw defects[0];
  }
}
