import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

/** What the owner's device last uploaded for a shared project. */
interface SnapshotUpload {
  readonly contentHash: string;
  /** The uploaded snapshot's `fetchedAt`. */
  readonly fetchedAt: number;
  /** The server refused it with 413. */
  readonly isTooLarge?: boolean;
}

function getUploadFile(projectId: string): StoredFile {
  return { name: getProjectFileName(projectId, 'snapshot-upload.json'), version: 1 };
}

export function readSnapshotUpload(
  { fileStorage }: FileServices,
  projectId: string,
): Promise<SnapshotUpload | null> {
  return readStoredFile(fileStorage, getUploadFile(projectId));
}

export function writeSnapshotUpload(
  { fileStorage }: FileServices,
  projectId: string,
  upload: SnapshotUpload,
): Promise<void> {
  return writeStoredFile(fileStorage, getUploadFile(projectId), upload);
}
