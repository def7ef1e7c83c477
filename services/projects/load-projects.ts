import type { Project } from '@/engine/configuration';
import { readAccount, type User } from '@/services/account/session';
import {
  listCachedProjectIds,
  type ProjectEntry,
  readCachedProject,
} from '@/services/projects/project-cache';
import { applyEdit } from '@/services/projects/project-operations';
import { type QueuedSave, readQueuedSaves } from '@/services/projects/save-queue';
import type { PlatformServices } from '@/services/widget-services';

function applySave(entry: ProjectEntry, save: QueuedSave, user: User): ProjectEntry {
  const { operation } = save;
  if (operation.type === 'deleteProject' || operation.type === 'leaveProject') {
    return { status: 'removed' };
  }
  if (operation.type === 'createProject') {
    const project: Project = {
      ...operation.configuration,
      id: save.projectId,
      ownerId: user.id,
      revision: 0,
      updatedAt: save.queuedAt,
      role: 'owner',
      isShared: false,
      memberCount: 1,
      limits: user.limits,
    };
    return entry.status === 'available' ? entry : { status: 'available', project };
  }
  if (entry.status !== 'available') {
    return entry;
  }
  const configuration = applyEdit(entry.project, operation);
  return { ...entry, project: { ...entry.project, ...configuration, updatedAt: save.queuedAt } };
}

// Callers read `saves` first. Replay writes the cache before it deletes a save, so in this order a
// reader sees each save in at least one of the two.
async function readWithSaves(
  services: PlatformServices,
  projectId: string,
  saves: readonly QueuedSave[],
  user: User,
): Promise<ProjectEntry> {
  const cachedEntry = await readCachedProject(services, projectId);
  return saves
    .filter((save) => save.projectId === projectId)
    .reduce((entry, save) => applySave(entry, save, user), cachedEntry);
}

/** Reads the project as the user expects it: the server's version plus the queued saves. */
export async function loadProject(
  services: PlatformServices,
  projectId: string,
): Promise<ProjectEntry> {
  const account = await readAccount(services);
  if (account === null) {
    return { status: 'unknown' };
  }
  const saves = await readQueuedSaves(services, account.user.id);
  return readWithSaves(services, projectId, saves, account.user);
}

/** Reads every available project like `loadProject`, the most recently changed first. */
export async function loadProjects(services: PlatformServices): Promise<Project[]> {
  const account = await readAccount(services);
  if (account === null) {
    return [];
  }
  const saves = await readQueuedSaves(services, account.user.id);
  const cachedIds = await listCachedProjectIds(services);
  const projectIds = new Set([...cachedIds, ...saves.map((save) => save.projectId)]);
  const entries = await Promise.all(
    [...projectIds].map((projectId) => readWithSaves(services, projectId, saves, account.user)),
  );
  return entries
    .flatMap((entry) => (entry.status === 'available' ? entry.project : []))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
