import { type FileServices, listFilesWithPrefix } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

/** A background image that the user picked and that the server does not have yet. */
interface PendingBackground {
  /** A JPEG file. */
  readonly base64: string;
  /** Epoch milliseconds. */
  readonly pickedAt: number;
}

const FILE_PREFIX = 'pending-background.';
const FILE_EXTENSION = '.json';

function getBackgroundFile(imageId: string): StoredFile {
  return { name: `${FILE_PREFIX}${imageId}${FILE_EXTENSION}`, version: 1 };
}

export async function listPendingBackgroundIds(services: FileServices): Promise<string[]> {
  const fileNames = await listFilesWithPrefix(services, FILE_PREFIX);
  return fileNames.map((name) => name.slice(FILE_PREFIX.length, -FILE_EXTENSION.length));
}

export function readPendingBackground(
  { fileStorage }: FileServices,
  imageId: string,
): Promise<PendingBackground | null> {
  return readStoredFile(fileStorage, getBackgroundFile(imageId));
}

export function writePendingBackground(
  { fileStorage }: FileServices,
  imageId: string,
  background: PendingBackground,
): Promise<void> {
  return writeStoredFile(fileStorage, getBackgroundFile(imageId), background);
}

export function deletePendingBackground(
  { fileStorage }: FileServices,
  imageId: string,
): Promise<void> {
  return fileStorage.deleteFile(getBackgroundFile(imageId).name);
}
