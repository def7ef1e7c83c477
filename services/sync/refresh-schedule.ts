import { millisecondsInMinute } from 'date-fns/constants';

import type { Project } from '@/engine/configuration';
import { loadProject } from '@/services/projects/load-projects';
import { isPending, readCellWrites } from '@/services/storage/cell-writes';
import {
  readRefreshAttempt,
  type RefreshAttempt,
  type RefreshFailureCause,
} from '@/services/storage/refresh-attempts';
import { readSnapshotSummary, type SnapshotSummary } from '@/services/storage/snapshots';
import { UNDO_WINDOW_MS } from '@/services/sync/apply-cell-writes';
import { SIGNED_URL_LIFETIME_MS } from '@/services/sync/image-identity';
import { getPauseEnd } from '@/services/sync/overrun-guard';
import { hasMissingImages } from '@/services/sync/project-images';
import { coversWidgets, hasStableRowIds } from '@/services/sync/snapshot-coverage';
import { getDelayEnd, getNowMs, type SyncMode } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

/** Without it, a wake-up a few seconds early would double the interval. */
const DUE_TOLERANCE_MS = 2 * millisecondsInMinute;
const FIRST_RETRY_DELAY_MS = 5 * millisecondsInMinute;
const WRITE_RETRY_DELAY_MS = 15 * millisecondsInMinute;

/** The user may have just resolved these when the app opens or reconnects. */
const CAUSES_THAT_THE_APP_RETRIES: readonly (RefreshFailureCause | null)[] = [
  'unavailable',
  'signInNeeded',
  'noAccess',
  'notFound',
  'storage',
];

/** The delay doubles up to the reload interval, so a lasting failure adds no requests. */
function getRetryDelayMs(attempt: RefreshAttempt, intervalMs: number, mode: SyncMode): number {
  if (mode === 'app' && CAUSES_THAT_THE_APP_RETRIES.includes(attempt.cause)) {
    return 0;
  }
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attempt.consecutiveFailureCount - 1), intervalMs);
}

function isSnapshotSufficient(summary: SnapshotSummary, project: Project, mode: SyncMode): boolean {
  return (
    coversWidgets(summary, project.widgets) &&
    hasStableRowIds(summary, project) &&
    (mode === 'background' || summary.isFullSnapshotCurrent)
  );
}

async function getUnpausedDueTime(
  services: PlatformServices,
  project: Project,
  mode: SyncMode,
): Promise<number> {
  const attempt = await readRefreshAttempt(services, project);
  const summary = await readSnapshotSummary(services, project);
  const nowMs = getNowMs(services);
  const intervalMs = project.reloadMinutes * millisecondsInMinute;
  if (attempt?.cause) {
    // The owner's next upload must be downloaded before its image URLs expire.
    const needsImageUrls =
      summary?.origin === 'owner' && (await hasMissingImages(services, project.id));
    const maxDelayMs = needsImageUrls ? SIGNED_URL_LIFETIME_MS : Infinity;
    const delayMs = Math.min(getRetryDelayMs(attempt, intervalMs, mode), maxDelayMs);
    return getDelayEnd(attempt.finishedAt, delayMs, nowMs);
  }
  if (summary === null || !isSnapshotSufficient(summary, project, mode)) {
    return 0;
  }
  return getDelayEnd(summary.fetchedAt, intervalMs, nowMs);
}

/** Resolves to the time, in epoch milliseconds, at which the project needs its next fetch. */
async function getDueTime(
  services: PlatformServices,
  project: Project,
  mode: SyncMode,
): Promise<number> {
  const dueTime = await getUnpausedDueTime(services, project, mode);
  if (mode === 'app') {
    return dueTime;
  }
  return Math.max(dueTime, await getPauseEnd(services, { projectId: project.id, name: 'refresh' }));
}

/** Resolves to those of `projects` that are due, the most overdue first. */
export async function selectDueProjects(
  services: PlatformServices,
  projects: readonly Project[],
  mode: SyncMode,
): Promise<Project[]> {
  const schedule = await Promise.all(
    projects.map(async (project) => ({
      project,
      dueTime: await getDueTime(services, project, mode),
    })),
  );
  return schedule
    .filter(({ dueTime }) => dueTime <= getNowMs(services) + DUE_TOLERANCE_MS)
    .sort((first, second) => first.dueTime - second.dueTime)
    .map(({ project }) => project);
}

/** Resolves to when a widget should next wake up, or to null when the device lacks the project. */
export async function getNextRefreshTime(
  services: PlatformServices,
  projectId: string,
): Promise<Date | null> {
  const entry = await loadProject(services, projectId);
  if (entry.status !== 'available') {
    return null;
  }
  const nowMs = getNowMs(services);
  const refreshTime = Math.max(nowMs, await getDueTime(services, entry.project, 'background'));
  const writes = await readCellWrites(services, projectId);
  const writeTime = writes.some(isPending) ? nowMs + WRITE_RETRY_DELAY_MS : Infinity;
  // A toggled row that no longer matches the filter leaves the widget at this redraw.
  const undoEnd = (writes.at(-1)?.toggledAt ?? 0) + UNDO_WINDOW_MS;
  return new Date(Math.min(refreshTime, writeTime, undoEnd > nowMs ? undoEnd : Infinity));
}
