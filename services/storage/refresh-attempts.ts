import type { SourceErrorCode } from '@/services/sources/source-error';
import type { SourceLocation } from '@/services/sources/source-provider';
import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import type { ProjectLocation } from '@/services/storage/snapshots';
import { isSameLocation } from '@/services/storage/source-location';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

/** `storage` means that the device refused to write the snapshot. */
export type RefreshFailureCause = SourceErrorCode | 'storage';

/** How a project's latest fetch ended. */
export interface RefreshAttempt {
  readonly location: SourceLocation;
  /** Increases with each attempt, so a caller can tell that another one ran while it waited. */
  readonly sequenceNumber: number;
  /** Epoch milliseconds. */
  readonly finishedAt: number;
  /** Null after a success. */
  readonly cause: RefreshFailureCause | null;
  readonly consecutiveFailureCount: number;
}

function getAttemptFile(projectId: string): StoredFile {
  return { name: getProjectFileName(projectId, 'refresh-attempt.json'), version: 1 };
}

export async function readRefreshAttempt(
  { fileStorage }: FileServices,
  project: ProjectLocation,
): Promise<RefreshAttempt | null> {
  const attempt = await readStoredFile<RefreshAttempt>(fileStorage, getAttemptFile(project.id));
  return attempt?.location && isSameLocation(attempt.location, project) ? attempt : null;
}

export function writeRefreshAttempt(
  { fileStorage }: FileServices,
  projectId: string,
  attempt: RefreshAttempt,
): Promise<void> {
  return writeStoredFile(fileStorage, getAttemptFile(projectId), attempt);
}
