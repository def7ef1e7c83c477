import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

export interface ProjectTask {
  readonly projectId: string;
  readonly name: 'refresh' | 'write';
}

/** A background task exceeded its time or memory limit. */
export interface Overrun {
  /** Epoch milliseconds. It lies in the future while the task is still running. */
  readonly occurredAt: number;
  readonly consecutiveCount: number;
}

function getOverrunFile({ projectId, name }: ProjectTask): StoredFile {
  return { name: getProjectFileName(projectId, `${name}-overrun.json`), version: 1 };
}

export function readOverrun(
  { fileStorage }: FileServices,
  task: ProjectTask,
): Promise<Overrun | null> {
  return readStoredFile(fileStorage, getOverrunFile(task));
}

export function writeOverrun(
  { fileStorage }: FileServices,
  task: ProjectTask,
  overrun: Overrun,
): Promise<void> {
  return writeStoredFile(fileStorage, getOverrunFile(task), overrun);
}

export function deleteOverrun({ fileStorage }: FileServices, task: ProjectTask): Promise<void> {
  return fileStorage.deleteFile(getOverrunFile(task).name);
}
