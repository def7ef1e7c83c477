import type { Project } from '@/engine/configuration';
import { getToggleColumns, getUsedColumns } from '@/engine/views/used-columns';
import { loadProject } from '@/services/projects/load-projects';
import { hasSourceErrorCode, SourceError } from '@/services/sources/source-error';
import {
  readRefreshAttempt,
  type RefreshFailureCause,
  writeRefreshAttempt,
} from '@/services/storage/refresh-attempts';
import type { WidgetSnapshot } from '@/services/storage/snapshots';
import { getSourceLocation, isSameLocation } from '@/services/storage/source-location';
import { StorageError } from '@/services/storage/stored-file';
import { fetchSnapshot } from '@/services/sync/fetch-snapshot';
import { deleteSettledWrites } from '@/services/sync/send-cell-writes';
import { storeSnapshot } from '@/services/sync/store-snapshot';
import {
  BACKGROUND_DURATION_MS,
  getNowMs,
  isRunOver,
  type SyncRun,
} from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

export type SnapshotUpdate =
  | { readonly status: 'stored'; readonly snapshot: WidgetSnapshot }
  | { readonly status: 'failed'; readonly cause: RefreshFailureCause }
  /** The source is too slow or too large for the background. */
  | { readonly status: 'overran' }
  /** The fetch was cancelled, started too late or became stale. It says nothing about the source. */
  | { readonly status: 'discarded' };

/** A fetch that had less time than this is not blamed for missing the deadline. */
const MIN_FETCH_DURATION_MS = BACKGROUND_DURATION_MS / 2;

async function recordAttempt(
  services: WidgetServices,
  project: Project,
  cause: RefreshFailureCause | null,
): Promise<void> {
  const previous = await readRefreshAttempt(services, project);
  await writeRefreshAttempt(services, project.id, {
    location: getSourceLocation(project),
    sequenceNumber: (previous?.sequenceNumber ?? 0) + 1,
    finishedAt: getNowMs(services),
    cause,
    consecutiveFailureCount: cause === null ? 0 : (previous?.consecutiveFailureCount ?? 0) + 1,
  });
}

/** Returns null for an error that is a defect, not an expected failure. */
function getFailureCause(error: unknown, project: Project): RefreshFailureCause | null {
  if (error instanceof SourceError) {
    // Providers answer 404 for a file that exists but was not shared with this user.
    return error.code === 'notFound' && project.role !== 'owner' ? 'noAccess' : error.code;
  }
  return error instanceof StorageError ? 'storage' : null;
}

async function fetchAndStore(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<SnapshotUpdate> {
  const fetched = await fetchSnapshot(services, project, {
    ...run,
    keepColumns: run.mode === 'app' ? undefined : getUsedColumns(project.widgets),
    toggleColumns: getToggleColumns(project.widgets),
  });
  const entry = await loadProject(services, project.id);
  if (entry.status !== 'available' || !isSameLocation(entry.project, project)) {
    return { status: 'discarded' };
  }
  // A full table can also serve the views that were saved during the fetch.
  const snapshot = await storeSnapshot(
    services,
    run.mode === 'app' ? entry.project : project,
    fetched,
  );
  if (snapshot === null) {
    return { status: 'discarded' };
  }
  await recordAttempt(services, project, null);
  await deleteSettledWrites(services, project.id, snapshot);
  return { status: 'stored', snapshot };
}

/** Fetches a project's table and records the result. Any failure keeps the last snapshot. */
export async function updateSnapshot(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<SnapshotUpdate> {
  const hadEnoughTime = run.deadline - getNowMs(services) >= MIN_FETCH_DURATION_MS;
  let hasReceivedRows = false;

  function reportProgress(fetchedRowCount: number): void {
    hasReceivedRows = true;
    run.onProgress?.(fetchedRowCount);
  }

  try {
    return await fetchAndStore(services, project, { ...run, onProgress: reportProgress });
  } catch (error) {
    const missedDeadline = hasSourceErrorCode(error, 'unavailable') && isRunOver(services, run);
    if (hasSourceErrorCode(error, 'cancelled') || (missedDeadline && !hadEnoughTime)) {
      return { status: 'discarded' };
    }
    const exceedsMemory = hasSourceErrorCode(error, 'tooLarge') && run.maxCellCount !== undefined;
    // Without any rows, it is the network that is down, not the source that is slow.
    if (exceedsMemory || (missedDeadline && hasReceivedRows)) {
      return { status: 'overran' };
    }
    const cause = getFailureCause(error, project);
    await recordAttempt(services, project, cause ?? 'unavailable');
    if (cause === null) {
      throw error;
    }
    return { status: 'failed', cause };
  }
}
