import type { Project } from '@/engine/configuration';
import { loadProject } from '@/services/projects/load-projects';
import { pullProject } from '@/services/projects/pull-projects';
import { loadWidgetSnapshot } from '@/services/sync/load-snapshot';
import { deleteProjectData, syncProjectAssets } from '@/services/sync/project-assets';
import { downloadOwnerSnapshot } from '@/services/sync/share-snapshot';
import { deriveWidgetSnapshot } from '@/services/sync/store-snapshot';
import { deferToNextRefresh, getRequestTimeoutMs, type SyncRun } from '@/services/sync/sync-run';
import { type SnapshotUpdate, updateSnapshot } from '@/services/sync/update-snapshot';
import type { WidgetServices } from '@/services/widget-services';

type RefreshOutcome = 'completed' | 'overran';

/** A slow API must leave most of a background run to the source. */
const BACKGROUND_PULL_TIMEOUT_MS = 5000;

function lacksSourceAccess(update: SnapshotUpdate): boolean {
  return update.status === 'failed' && ['signInNeeded', 'noAccess'].includes(update.cause);
}

async function refreshData(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<RefreshOutcome> {
  if (run.mode === 'app') {
    // The pulled views work from the cache, even when the fetch fails.
    await deriveWidgetSnapshot(services, project);
  }
  const update = await updateSnapshot(services, project, run);
  if (update.status === 'overran') {
    return 'overran';
  }
  if (project.role !== 'owner' && lacksSourceAccess(update)) {
    await downloadOwnerSnapshot(services, project, run).catch(deferToNextRefresh);
  }
  // A save during the fetch may have narrowed what is shared, so the project is read again.
  const entry = await loadProject(services, project.id);
  if (entry.status === 'available' && update.status !== 'discarded') {
    const snapshot =
      update.status === 'stored'
        ? update.snapshot
        : await loadWidgetSnapshot(services, entry.project);
    await syncProjectAssets(services, entry.project, snapshot, run);
  }
  return 'completed';
}

/** The steps of one refresh: configuration, rows, sharing and images. The caller holds the lock. */
export async function runRefresh(
  services: WidgetServices,
  projectId: string,
  run: SyncRun,
): Promise<RefreshOutcome> {
  const maxTimeoutMs = run.mode === 'background' ? BACKGROUND_PULL_TIMEOUT_MS : undefined;
  const timeoutMs = getRequestTimeoutMs(services, run, maxTimeoutMs);
  await pullProject(services, projectId, timeoutMs).catch(deferToNextRefresh);

  const entry = await loadProject(services, projectId);
  const outcome =
    entry.status === 'available' ? await refreshData(services, entry.project, run) : 'completed';
  // This also removes what the refresh stored after a concurrent delete.
  if ((await loadProject(services, projectId)).status === 'removed') {
    await deleteProjectData(services, projectId);
  }
  return outcome;
}
