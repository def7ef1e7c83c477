import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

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
  isSameCell,
  readCellWrites,
  storeCellWrite,
} from '@/services/storage/cell-writes';
import type { Snapshot } from '@/services/storage/snapshots';
import { getPauseEnd, guardAgainstOverrun } from '@/services/sync/overrun-guard';
import { withProjectLock } from '@/services/sync/project-lock';
import { getDelayEnd, getNowMs, type SyncRun } from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

/** `updateCell` is idempotent, so a write with an unknown result is sent again. */
const TRANSIENT_CODES: readonly SourceErrorCode[] = [
  'unavailable',
  'rateLimited',
  'cancelled',
  'unconfirmed',
];

const INVALID_REQUEST_STATUSES = [400, 422];

/** An app that the system suspended after it located a row must locate that row again. */
const MAX_WRITE_DURATION_MS = 3 * millisecondsInMinute;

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
  run: SyncRun,
): Promise<CellWriteOutcome> {
  const deadline = Math.min(run.deadline, getNowMs(services) + MAX_WRITE_DURATION_MS);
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

/** Sends the cell of the oldest pending write, and resolves to whether that settled a write. */
async function sendOldestCell(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<boolean> {
  const pendingWrites = await readPendingWrites(services, project);
  const cellWrites = pendingWrites.filter((write) => isSameCell(write, pendingWrites[0]));
  // Only a cell's last value matters. Its earlier writes share that outcome.
  const lastWrite = cellWrites.at(-1);
  const outcome = lastWrite && (await sendWrite(services, project, lastWrite, run));
  if (outcome === undefined || outcome.status === 'pending') {
    return false;
  }
  for (const write of cellWrites) {
    await storeCellWrite(services, { ...write, outcome });
  }
  return true;
}

/**
 * Sends a project's pending toggles until the first transient failure, and resolves to whether it
 * had any. One caller sends at a time, so an undo cannot overtake its toggle.
 */
export async function sendCellWrites(
  services: WidgetServices,
  project: Project,
  run: SyncRun,
): Promise<boolean> {
  const task = { projectId: project.id, name: 'write' } as const;

  async function sendNextCell(): Promise<boolean> {
    if (run.mode === 'app') {
      return sendOldestCell(services, project, run);
    }
    // A write re-reads the sheet to find its row, which can exceed the extension's memory.
    if ((await getPauseEnd(services, task)) > getNowMs(services)) {
      return false;
    }
    return guardAgainstOverrun(services, task, () => sendOldestCell(services, project, run));
  }

  const hadWrites = (await readPendingWrites(services, project)).length > 0;
  let shouldContinue = hadWrites;
  // The lock is taken for each cell, because a long queue would outlast one lease.
  while (shouldContinue) {
    shouldContinue = (await withProjectLock(services, task, run, sendNextCell)) ?? false;
  }
  return hadWrites;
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
