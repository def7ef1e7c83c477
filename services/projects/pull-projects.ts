import isEqual from 'fast-deep-equal';

import { hasErrorCode } from '@/services/api/api-error';
import { fetchProject, fetchProjects } from '@/services/api/projects';
import {
  listCachedProjectIds,
  type ProjectEntry,
  readCachedProject,
  writeCachedProject,
} from '@/services/projects/project-cache';
import type { PlatformServices } from '@/services/widget-services';

/**
 * Caches a response, and resolves to whether that changed the cache. A response is dropped when the
 * cache changed while it was in transit, because it may predate that save or delete.
 */
async function cacheResponse(
  services: PlatformServices,
  projectId: string,
  entryBeforeRequest: ProjectEntry,
  serverEntry: ProjectEntry,
): Promise<boolean> {
  if (isEqual(entryBeforeRequest, serverEntry)) {
    return false;
  }
  if (!isEqual(entryBeforeRequest, await readCachedProject(services, projectId))) {
    return false;
  }
  await writeCachedProject(services, projectId, serverEntry);
  return true;
}

async function fetchEntry(
  services: PlatformServices,
  projectId: string,
  cachedEntry: ProjectEntry,
  timeoutMs: number | undefined,
): Promise<ProjectEntry> {
  const cachedProject = cachedEntry.status === 'available' ? cachedEntry.project : null;
  try {
    const project = await fetchProject(services, projectId, cachedProject, timeoutMs);
    return { status: 'available', project };
  } catch (error) {
    if (hasErrorCode(error, 'project_not_found')) {
      return { status: 'removed' };
    }
    throw error;
  }
}

/** Updates one cached project with a conditional request, and resolves to the server's version. */
export async function pullProject(
  services: PlatformServices,
  projectId: string,
  timeoutMs?: number,
): Promise<ProjectEntry> {
  const cachedEntry = await readCachedProject(services, projectId);
  const serverEntry = await fetchEntry(services, projectId, cachedEntry, timeoutMs);
  await cacheResponse(services, projectId, cachedEntry, serverEntry);
  return serverEntry;
}

/** Updates every cached project, and resolves to the ids of those that changed. */
export async function pullProjects(services: PlatformServices): Promise<string[]> {
  const cachedEntries = new Map<string, ProjectEntry>();
  for (const projectId of await listCachedProjectIds(services)) {
    cachedEntries.set(projectId, await readCachedProject(services, projectId));
  }
  const serverEntries = new Map<string, ProjectEntry>();
  for (const project of await fetchProjects(services)) {
    serverEntries.set(project.id, { status: 'available', project });
  }
  const changedIds: string[] = [];
  for (const projectId of new Set([...cachedEntries.keys(), ...serverEntries.keys()])) {
    const cachedEntry = cachedEntries.get(projectId) ?? { status: 'unknown' };
    const serverEntry = serverEntries.get(projectId) ?? { status: 'removed' };
    if (await cacheResponse(services, projectId, cachedEntry, serverEntry)) {
      changedIds.push(projectId);
    }
  }
  return changedIds;
}
