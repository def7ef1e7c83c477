import { millisecondsInDay } from 'date-fns/constants';

import type { Project } from '@/engine/configuration';
import {
  SourceError,
  type SourceErrorCode,
  SourceResponseError,
} from '@/services/sources/source-error';
import {
  type CellWrite,
  type CellWriteOutcome,
  deleteCellWrites,
  isPending,
  readCellWrites,
  storeCellWrite,
} from '@/services/storage/cell-writes';
import { withLease } from '@/services/storage/lease';
import type { Snapshot } from '@/services/storage/snapshots';
import { getPauseEnd, guardAgainstOverrun } from '@/services/sync/overrun-guard';
import {
  getDelayEnd,
  getNowMs,
  isRunOver,
  NETWORK_LEASE_MS,
  type SyncRun,
} from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

/** `updateCell` is idempotent, so a write with an unknown result is sent again. */
const TRANSIENT_CODES: readonly SourceErrorCode[] = [
  'unavailable',
  'rateLimited',
  'cancelled',
  'unconfirmed',
];

const INVALID_REQUEST_STATUSES = [400, 422];

/** Returns null when a later attempt can succeed. */
function getRefusalCode(error: SourceError): SourceErrorCode | null {
  if (!TRANSIENT_CODES.includes(error.code)) {
    return error.code;
  }
  // A refusal that the adapter does not recognise would otherwise block the queue for good.
  const isInvalidRequest =
    error instanceof SourceResponseError && INVALID_REQUEST_STATUSES.includes(error.status);
  return isInvalidRequest ? 'valueRejected' : null;
}

async function readPendingWrites(services: WidgetServices, project: Project): Promise<CellWrite[]> {
  return (await readCellWrites(services, project.id)).filter(isPending);
}

async function sendWrite(
  services: WidgetServices,
  project: Project,
  { location, rowId, toggleColumns, column, value }: CellWrite,
  { deadline }: SyncRun,
): Promise<CellWriteOutcome> {
  try {
    const update = { rowId, toggleColumns, column, value };
    await services.sources[project.provider].updateCell(location, update, { deadline });
    return { status: 'acknowledged', settledAt: getNowMs(services) };
  } catch (error) {
    if (!(error instanceof SourceError)) {
      throw error;
    }
    const code = getRefusalCode(error);
    return code === null
      ? { status: 'pending' }
      : { status: 'refused', settledAt: getNowMs(services), code };
  }
}

/** Sends cell by cell, oldest first, and stops at the first transient failure. */
async function drainQueue(services: WidgetServices, project: Project, run: SyncRun): Promise<void> {
  let pendingWrites = await readPendingWrites(services, project);
  while (pendingWrites.length > 0 && !isRunOver(services, run)) {
    const { rowId, column } = pendingWrites[0];
    const cellWrites = pendingWrites.filter(
      (write) => write.rowId === rowId && write.column === column,
    );
    // Only a cell's last value matters. Its earlier writes share that outcome.
    const outcome = await sendWrite(services, project, cellWrites[cellWrites.length - 1], run);
    if (outcome.status === 'pending') {
      return;
    }
    for (const write of cellWrites) {
      await storeCellWrite(services, { ...write, outcome });
    }
    pendingWrites = await readPendingWrites(services, project);
  }
}

/** A write re-reads the sheet to find its row, which can exceed the extension's memory. */
async function drainQueueInBackground(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<void> {
  const task = { projectId: project.id, name: 'write' } as const;
  if ((await getPauseEnd(services, task)) <= getNowMs(services)) {
    await guardAgainstOverrun(services, task, async () => {
      await drainQueue(services, project, run);
      return 'completed';
    });
  }
}

/**
 * Sends a project's pending toggles, and resolves to whether it had any. One process sends at a
 * time, so an undo cannot overtake its toggle.
 */
export async function sendCellWrites(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<boolean> {
  if ((await readPendingWrites(services, project)).length === 0) {
    return false;
  }
  const drain = run.mode === 'app' ? drainQueue : drainQueueInBackground;
  await withLease(services, `write.${project.id}`, NETWORK_LEASE_MS, () =>
    drain(services, project, run),
  );
  return true;
}

/**
 * Deletes the writes that a new `snapshot` from the source makes obsolete. The others stay for a
 * day: for the undo of a recurring task, for an older full snapshot, and to explain a refusal.
 */
export async function deleteSettledWrites(
  services: WidgetServices,
  projectId: string,
  snapshot: Snapshot,
): Promise<void> {
  const writes = await readCellWrites(services, projectId);
  const nowMs = getNowMs(services);

  function isObsolete({ outcome }: CellWrite): boolean {
    if (outcome.status === 'pending') {
      return false;
    }
    if (outcome.status === 'refused' && outcome.code === 'signInNeeded') {
      return outcome.settledAt <= snapshot.fetchedAt;
    }
    return getDelayEnd(outcome.settledAt, millisecondsInDay, nowMs) <= snapshot.fetchedAt;
  }

  await deleteCellWrites(services, writes.filter(isObsolete));
}
