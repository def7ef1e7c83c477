import type { Project } from '@/engine/configuration';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

/** `unknown` means that this device has no readable record, not that the project is gone. */
export type ProjectEntry =
  | { readonly status: 'available'; readonly project: Project }
  | { readonly status: 'removed' }
  | { readonly status: 'unknown' };

type CacheServices = Pick<PlatformServices, 'fileStorage'>;

const PROJECT_FILE_PATTERN = /^project\.([\w-]+)\.json$/;

function getProjectFile(projectId: string): StoredFile {
  return { name: `project.${projectId}.json`, version: 1 };
}

/** Reads the project as the server last reported it, without the queued saves. */
export async function readCachedProject(
  { fileStorage }: CacheServices,
  projectId: string,
): Promise<ProjectEntry> {
  const file = getProjectFile(projectId);
  // A deep link can supply any text as `projectId`, including a path.
  if (!PROJECT_FILE_PATTERN.test(file.name)) {
    return { status: 'unknown' };
  }
  return (await readStoredFile<ProjectEntry>(fileStorage, file)) ?? { status: 'unknown' };
}

export function writeCachedProject(
  { fileStorage }: CacheServices,
  projectId: string,
  entry: ProjectEntry,
): Promise<void> {
  return writeStoredFile(fileStorage, getProjectFile(projectId), entry);
}

export async function listCachedProjectIds({ fileStorage }: CacheServices): Promise<string[]> {
  const fileNames = await fileStorage.listFiles();
  return fileNames.flatMap((name) => PROJECT_FILE_PATTERN.exec(name)?.[1] ?? []);
}
