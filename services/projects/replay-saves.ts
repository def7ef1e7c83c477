import { Mutex } from 'async-mutex';

import { readAccount } from '@/services/account/session';
import { ApiError } from '@/services/api/api-error';
import { mergeOperations } from '@/services/projects/project-operations';
import {
  deleteQueuedSave,
  type QueuedSave,
  readQueuedSaves,
  writeQueuedSave,
} from '@/services/projects/save-queue';
import { type SendResult, sendSave } from '@/services/projects/send-save';
import type { PlatformServices } from '@/services/widget-services';

// Only the app's process replays, one save at a time, oldest first. A save leaves the queue only
// after the server has answered for it, so a restart at any step repeats it and never loses it.
const replayMutex = new Mutex();

/**
 * Merges a blocked save with the first later save that depends on it, and resolves to whether there
 * was one. The later save may remove the cause, and otherwise the two stay blocked as one.
 */
async function mergeWithDependentSave(
  services: PlatformServices,
  blockedSave: QueuedSave,
): Promise<boolean> {
  const laterSaves = (await readQueuedSaves(services, blockedSave.userId)).filter(
    ({ projectId, sequenceNumber }) =>
      projectId === blockedSave.projectId && sequenceNumber > blockedSave.sequenceNumber,
  );
  for (const laterSave of laterSaves) {
    const operation = mergeOperations(blockedSave.operation, laterSave.operation);
    if (operation !== null) {
      // A restart between the two steps must not leave two creations: the server ignores the second.
      const [keptSave, replacedSave] =
        operation.type === 'createProject' ? [blockedSave, laterSave] : [laterSave, blockedSave];
      await writeQueuedSave(services, { ...keptSave, operation });
      await deleteQueuedSave(services, replacedSave);
      return true;
    }
  }
  return false;
}

/** Sends one save and updates the queue. Resolves to whether the queue became shorter. */
async function replaySave(
  services: PlatformServices,
  save: QueuedSave,
  onResult: (save: QueuedSave, result: SendResult) => void,
): Promise<boolean> {
  // A replay that waited for `replayMutex` can outlast its session.
  if ((await readAccount(services))?.user.id !== save.userId) {
    throw new ApiError({ code: 'unauthenticated' });
  }
  const result = await sendSave(services, save);
  if (result.status !== 'blocked') {
    await deleteQueuedSave(services, save);
    onResult(save, result);
    return true;
  }
  const isMerged = await mergeWithDependentSave(services, save);
  if (!isMerged) {
    await writeQueuedSave(services, { ...save, blocker: result.blocker });
  }
  onResult(save, result);
  return isMerged;
}

/** Sends the user's queued saves. It rejects at the first transient failure, keeping the rest. */
export function replaySaves(
  services: PlatformServices,
  userId: string,
  onResult: (save: QueuedSave, result: SendResult) => void = () => undefined,
): Promise<void> {
  return replayMutex.runExclusive(async () => {
    let blockedCount = 0;
    let saves = await readQueuedSaves(services, userId);
    while (blockedCount < saves.length) {
      const isQueueShorter = await replaySave(services, saves[blockedCount], onResult);
      // A finished save, such as a delete, can unblock an earlier one, so those are tried again.
      blockedCount = isQueueShorter ? 0 : blockedCount + 1;
      saves = await readQueuedSaves(services, userId);
    }
  });
}

/** Drops a blocked save. For a conflict, this keeps the server's version. */
export function discardSave(services: PlatformServices, save: QueuedSave): Promise<void> {
  return replayMutex.runExclusive(() => deleteQueuedSave(services, save));
}

/** Resolves a conflict for this device's version, over the server version that the user saw. */
export async function keepLocalVersion(
  services: PlatformServices,
  save: QueuedSave,
): Promise<void> {
  const { operation, blocker } = save;
  if (operation.type !== 'saveWidget' || blocker?.reason !== 'conflict') {
    throw new Error(`The save with sequenceNumber ${save.sequenceNumber} has no conflict`);
  }
  const baseWidget = blocker.serverWidget;
  const rebasedOperation = { ...operation, baseWidget, isRestoration: baseWidget === null };
  await replayMutex.runExclusive(async () => {
    // A replay may have merged `save` with a later one since the screen read it.
    const saves = await readQueuedSaves(services, save.userId);
    if (saves.some(({ sequenceNumber }) => sequenceNumber === save.sequenceNumber)) {
      await writeQueuedSave(services, { ...save, operation: rebasedOperation, blocker: null });
    }
  });
}
