import type { QueuedSave } from '@/services/projects/save-queue';
import type { RefreshStatus } from '@/services/sync/refresh-status';

export type SyncState = 'synced' | 'pending' | 'needsAttention';

/** A later refresh resolves these without the user. */
const TRANSIENT_CAUSES: readonly RefreshStatus['cause'][] = [
  'unavailable',
  'rateLimited',
  'cancelled',
];

function needsUserAction({ cause, isOwnerSnapshot, writeRefusal }: RefreshStatus): boolean {
  // A collaborator may choose to keep reading the owner's snapshot.
  const isRefreshBlocked = cause !== null && !TRANSIENT_CAUSES.includes(cause) && !isOwnerSnapshot;
  return isRefreshBlocked || writeRefusal !== null;
}

/** Summarises one project's queued `saves` and its refresh `status`. */
export function getSyncState(
  saves: readonly QueuedSave[],
  status: RefreshStatus | undefined,
): SyncState {
  if (saves.some(({ blocker }) => blocker !== null) || (status && needsUserAction(status))) {
    return 'needsAttention';
  }
  return saves.length > 0 || (status?.pendingWriteCount ?? 0) > 0 ? 'pending' : 'synced';
}
