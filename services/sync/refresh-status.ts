import { millisecondsInMinute } from 'date-fns/constants';

import type { Project } from '@/engine/configuration';
import type { WidgetWarning } from '@/engine/scene/scene-input';
import { loadProject } from '@/services/projects/load-projects';
import { SourceError, type SourceErrorCode } from '@/services/sources/source-error';
import { type CellWrite, isPending, readCellWrites } from '@/services/storage/cell-writes';
import { readRefreshAttempt, type RefreshFailureCause } from '@/services/storage/refresh-attempts';
import { readSnapshotUpload } from '@/services/storage/snapshot-uploads';
import { readSnapshotSummary } from '@/services/storage/snapshots';
import { StorageError } from '@/services/storage/stored-file';
import { readPastOverrun } from '@/services/sync/overrun-guard';
import type { PlatformServices } from '@/services/widget-services';

export interface RefreshStatus {
  readonly status: 'ok' | 'authNeeded' | 'error';
  /** Why the latest refresh failed. */
  readonly cause: RefreshFailureCause | null;
  /** Epoch milliseconds. It and `rowCount` are null before the first snapshot. */
  readonly fetchedAt: number | null;
  readonly rowCount: number | null;
  /** The rows are the owner's upload, because this user cannot read the source. */
  readonly isOwnerSnapshot: boolean;
  /** The project is shared, and the server refused this owner's latest upload with 413. */
  readonly isUploadTooLarge: boolean;
  /** The latest background refresh exceeded its time or memory limit. */
  readonly reloadsOnlyInApp: boolean;
  readonly pendingWriteCount: number;
  /** Why the latest refused toggle was reverted. */
  readonly writeRefusal: SourceErrorCode | null;
}

const INITIAL_REFRESH_STATUS: RefreshStatus = {
  status: 'ok',
  cause: null,
  fetchedAt: null,
  rowCount: null,
  isOwnerSnapshot: false,
  isUploadTooLarge: false,
  reloadsOnlyInApp: false,
  pendingWriteCount: 0,
  writeRefusal: null,
};

const WARNINGS_BY_CAUSE: Partial<Record<RefreshFailureCause, WidgetWarning>> = {
  signInNeeded: 'signInNeeded',
  noAccess: 'sourceMissing',
  notFound: 'sourceMissing',
  tooLarge: 'tooLarge',
};

function getStatusName(cause: RefreshFailureCause | null): RefreshStatus['status'] {
  if (cause === null) {
    return 'ok';
  }
  return cause === 'signInNeeded' ? 'authNeeded' : 'error';
}

export async function readRefreshStatus(
  services: PlatformServices,
  project: Project,
  writes: readonly CellWrite[],
): Promise<RefreshStatus> {
  const [summary, attempt, overrun, upload] = await Promise.all([
    readSnapshotSummary(services, project),
    readRefreshAttempt(services, project),
    readPastOverrun(services, { projectId: project.id, name: 'refresh' }),
    project.isShared ? readSnapshotUpload(services, project.id) : null,
  ]);
  const cause = attempt?.cause ?? null;
  const refusals = writes.flatMap(({ outcome }) =>
    outcome.status === 'refused' ? outcome.code : [],
  );
  return {
    status: getStatusName(cause),
    cause,
    fetchedAt: summary?.fetchedAt ?? null,
    rowCount: summary?.rowCount ?? null,
    isOwnerSnapshot: summary?.origin === 'owner',
    isUploadTooLarge: upload?.isTooLarge ?? false,
    reloadsOnlyInApp: overrun !== null,
    pendingWriteCount: writes.filter(isPending).length,
    writeRefusal: refusals.at(-1) ?? null,
  };
}

/** Reads only small files, never a snapshot's rows. */
export async function loadRefreshStatus(
  services: PlatformServices,
  projectId: string,
): Promise<RefreshStatus> {
  const entry = await loadProject(services, projectId);
  if (entry.status !== 'available') {
    return INITIAL_REFRESH_STATUS;
  }
  return readRefreshStatus(services, entry.project, await readCellWrites(services, projectId));
}

export function getWidgetWarning(
  project: Project,
  status: RefreshStatus,
  now: Date,
): WidgetWarning | null {
  if (status.cause === 'noAccess' && project.role !== 'owner') {
    return 'askOwner';
  }
  const specificWarning = status.cause && WARNINGS_BY_CAUSE[status.cause];
  if (specificWarning) {
    return specificWarning;
  }
  if (status.writeRefusal !== null) {
    return status.writeRefusal === 'signInNeeded' ? 'signInNeeded' : 'writeRefused';
  }
  if (status.cause !== null) {
    return 'updateFailed';
  }
  const ageMs = now.getTime() - (status.fetchedAt ?? 0);
  const isOverdue = ageMs >= project.reloadMinutes * millisecondsInMinute;
  return status.reloadsOnlyInApp && isOverdue ? 'openApp' : null;
}

/** Turns a stored `cause` or `writeRefusal` back into an error that the app can word. */
export function createFailureError(cause: RefreshFailureCause): Error {
  return cause === 'storage'
    ? new StorageError('snapshot', null)
    : new SourceError(cause, `The source request failed with code "${cause}"`);
}
