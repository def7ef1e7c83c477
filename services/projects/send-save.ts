import isEqual from 'fast-deep-equal';

import type { Project, ProjectConfiguration } from '@/engine/configuration';
import { ApiError, hasErrorCode, hasStatus } from '@/services/api/api-error';
import { deleteMember } from '@/services/api/members';
import { createProject, deleteProject, updateProject } from '@/services/api/projects';
import { writeCachedProject } from '@/services/projects/project-cache';
import {
  applyEdit,
  getConfiguration,
  type ProjectEdit,
} from '@/services/projects/project-operations';
import { pullProject } from '@/services/projects/pull-projects';
import type { QueuedSave, SaveBlocker } from '@/services/projects/save-queue';
import type { PlatformServices } from '@/services/widget-services';

export type DiscardReason = 'notAllowed' | 'projectRemoved';

export type SendResult =
  | { readonly status: 'saved' }
  | { readonly status: 'blocked'; readonly blocker: SaveBlocker }
  | { readonly status: 'discarded'; readonly reason: DiscardReason };

const SAVED: SendResult = { status: 'saved' };
const MAX_STALE_REVISION_RETRY_COUNT = 4;

function findConflict(project: Project, edit: ProjectEdit): SaveBlocker | null {
  // A viewer has nothing to choose: the server refuses the save either way.
  if (edit.type !== 'saveWidget' || project.role === 'viewer') {
    return null;
  }
  const serverWidget = project.widgets.find(({ id }) => id === edit.widget.id) ?? null;
  return isEqual(serverWidget, edit.baseWidget) ? null : { reason: 'conflict', serverWidget };
}

/** Whether `edit` adds a widget that the server has since stored and deleted. */
function isDeletedAddition({ deletedWidgetIds = [] }: Project, edit: ProjectEdit): boolean {
  const isAddition = edit.type === 'saveWidget' && edit.baseWidget === null && !edit.isRestoration;
  return isAddition && deletedWidgetIds.includes(edit.widget.id);
}

async function sendEdit(
  services: PlatformServices,
  projectId: string,
  edit: ProjectEdit,
  retryCount = 0,
): Promise<SendResult> {
  const entry = await pullProject(services, projectId);
  if (entry.status !== 'available') {
    return { status: 'discarded', reason: 'projectRemoved' };
  }
  const serverConfiguration = getConfiguration(entry.project);
  const configuration = applyEdit(serverConfiguration, edit);
  // An earlier attempt reached the server, and only its response was lost.
  if (isEqual(configuration, serverConfiguration) || isDeletedAddition(entry.project, edit)) {
    return SAVED;
  }
  const blocker = findConflict(entry.project, edit);
  if (blocker !== null) {
    return { status: 'blocked', blocker };
  }
  try {
    const project = await updateProject(services, entry.project, configuration);
    await writeCachedProject(services, projectId, { status: 'available', project });
    return SAVED;
  } catch (error) {
    if (hasStatus(error, 412) && retryCount < MAX_STALE_REVISION_RETRY_COUNT) {
      return sendEdit(services, projectId, edit, retryCount + 1);
    }
    throw error;
  }
}

async function sendCreation(
  services: PlatformServices,
  projectId: string,
  configuration: ProjectConfiguration,
): Promise<SendResult> {
  try {
    const project = await createProject(services, projectId, configuration);
    await writeCachedProject(services, projectId, { status: 'available', project });
  } catch (error) {
    // An earlier attempt created the project, which still exists (412) or has been deleted.
    if (!hasStatus(error, 412) && !hasErrorCode(error, 'project_not_found')) {
      throw error;
    }
    await pullProject(services, projectId);
  }
  return SAVED;
}

async function sendRemoval(services: PlatformServices, save: QueuedSave): Promise<SendResult> {
  try {
    if (save.operation.type === 'leaveProject') {
      await deleteMember(services, save.projectId, save.userId);
    } else {
      await deleteProject(services, save.projectId);
    }
  } catch (error) {
    if (!hasErrorCode(error, 'project_not_found')) {
      throw error;
    }
  }
  await writeCachedProject(services, save.projectId, { status: 'removed' });
  return SAVED;
}

function sendOperation(services: PlatformServices, save: QueuedSave): Promise<SendResult> {
  const { projectId, operation } = save;
  switch (operation.type) {
    case 'createProject':
      return sendCreation(services, projectId, operation.configuration);
    case 'deleteProject':
    case 'leaveProject':
      return sendRemoval(services, save);
    default:
      return sendEdit(services, projectId, operation);
  }
}

function getRefusalResult(error: ApiError): SendResult | null {
  if (error.code === 'project_not_found') {
    return { status: 'discarded', reason: 'projectRemoved' };
  }
  switch (error.status) {
    case 402:
      return { status: 'blocked', blocker: { reason: 'premiumRequired', feature: error.feature } };
    case 403:
      return { status: 'discarded', reason: 'notAllowed' };
    case 413:
    case 422:
      return { status: 'blocked', blocker: { reason: 'invalid' } };
    default:
      return null;
  }
}

/** Sends one queued save. It is safe to repeat, and rejects when a later attempt may succeed. */
export async function sendSave(services: PlatformServices, save: QueuedSave): Promise<SendResult> {
  try {
    return await sendOperation(services, save);
  } catch (error) {
    const result = error instanceof ApiError ? getRefusalResult(error) : null;
    if (result === null) {
      throw error;
    }
    return result;
  }
}
