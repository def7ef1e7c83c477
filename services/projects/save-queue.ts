import { Mutex } from 'async-mutex';

import type { Widget } from '@/engine/configuration';
import type { PremiumFeature } from '@/services/api/api-error';
import type { ProjectOperation } from '@/services/projects/project-operations';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

/** Why the server has not taken a save. It stays queued until the user decides. */
export type SaveBlocker =
  | { readonly reason: 'conflict'; readonly serverWidget: Widget | null }
  | { readonly reason: 'premiumRequired'; readonly feature: PremiumFeature | null }
  | { readonly reason: 'invalid' };

export interface QueuedSave {
  /** Increases with each save, so it is also the replay order. */
  readonly sequenceNumber: number;
  readonly userId: string;
  readonly projectId: string;
  readonly operation: ProjectOperation;
  readonly queuedAt: string;
  readonly blocker: SaveBlocker | null;
}

type QueueServices = Pick<PlatformServices, 'fileStorage' | 'clock'>;

// Each save is its own file, so a failed write or a corrupt file cannot affect the other saves.
export const SAVE_FILE_PREFIX = 'save.';
const SAVE_FILE_VERSION = 1;

const enqueueMutex = new Mutex();

function getSaveFile({ userId, sequenceNumber }: QueuedSave): StoredFile {
  return {
    name: `${SAVE_FILE_PREFIX}${userId}.${sequenceNumber}.json`,
    version: SAVE_FILE_VERSION,
  };
}

/** Oldest first. */
export async function readQueuedSaves(
  { fileStorage }: QueueServices,
  userId: string,
): Promise<QueuedSave[]> {
  const fileNames = await fileStorage.listFiles();
  const saves = await Promise.all(
    fileNames
      .filter((name) => name.startsWith(`${SAVE_FILE_PREFIX}${userId}.`))
      .map((name) => readStoredFile<QueuedSave>(fileStorage, { name, version: SAVE_FILE_VERSION })),
  );
  return saves
    .filter((save) => save !== null)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function writeQueuedSave({ fileStorage }: QueueServices, save: QueuedSave): Promise<void> {
  return writeStoredFile(fileStorage, getSaveFile(save), save);
}

export function deleteQueuedSave({ fileStorage }: QueueServices, save: QueuedSave): Promise<void> {
  return fileStorage.deleteFile(getSaveFile(save).name);
}

/** Resolves once the save is on the disk. */
export function enqueueSave(
  services: QueueServices,
  save: Pick<QueuedSave, 'userId' | 'projectId' | 'operation'>,
): Promise<void> {
  return enqueueMutex.runExclusive(async () => {
    const now = services.clock.getNow();
    const lastSave = (await readQueuedSaves(services, save.userId)).at(-1);
    // The clock keeps a number from being reused after the queue has emptied.
    const sequenceNumber = Math.max(now.getTime(), (lastSave?.sequenceNumber ?? 0) + 1);
    const queuedAt = now.toISOString();
    await writeQueuedSave(services, { ...save, sequenceNumber, queuedAt, blocker: null });
  });
}
