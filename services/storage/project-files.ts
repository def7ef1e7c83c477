import type { PlatformServices } from '@/services/widget-services';

export type FileServices = Pick<PlatformServices, 'fileStorage'>;

/** Everything that is derived from a project shares one prefix, so it is deleted together. */
export function getProjectFileName(projectId: string, suffix: string): string {
  return `data.${projectId}.${suffix}`;
}

export async function listFilesWithPrefix(
  { fileStorage }: FileServices,
  prefix: string,
): Promise<string[]> {
  const fileNames = await fileStorage.listFiles();
  return fileNames.filter((fileName) => fileName.startsWith(prefix));
}

export async function deleteProjectFiles(services: FileServices, projectId: string): Promise<void> {
  for (const fileName of await listFilesWithPrefix(services, getProjectFileName(projectId, ''))) {
    await services.fileStorage.deleteFile(fileName);
  }
}
