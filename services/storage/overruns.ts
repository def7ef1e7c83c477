import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

export interface BackgroundTask {
  readonly projectId: string;
  readonly name: 'refresh' | 'write';
}

/** A background task exceeded its time or memory limit. */
export interface Overrun {
  /** Epoch milliseconds. It lies in the future while the task is still running. */
  readonly occurredAt: number;
  readonly consecutiveCount: number;
}

function getOverrunFile({ projectId, name }: BackgroundTask): StoredFile {
  return { name: getProjectFileName(projectId, `${name}-overrun.json`), version: 1 };
}

export function readOverrun(
  { fileStorage }: FileServices,
  task: BackgroundTask,
): Promise<Overrun | null> {
  return readStoredFile(fileStorage, getOverrunFile(task));
}

export function writeOverrun(
  { fileStorage }: FileServices,
  task: BackgroundTask,
  overrun: Overrun,
): Promise<void> {
  return writeStoredFile(fileStorage, getOverrunFile(task), overrun);
}

export function deleteOverrun({ fileStorage }: FileServices, task: BackgroundTask): Promise<void> {
  return fileStorage.deleteFile(getOverrunFile(task).name);
}
