import { millisecondsInDay } from 'date-fns/constants';

import type { Project } from '@/engine/configuration';
import { createImageDownloadRequest, uploadImage } from '@/services/api/images';
import {
  deletePendingBackground,
  listPendingBackgroundIds,
  readPendingBackground,
  writePendingBackground,
} from '@/services/storage/pending-backgrounds';
import { listViews } from '@/services/sync/snapshot-coverage';
import { getNowMs, getRequestTimeoutMs, type SyncRun } from '@/services/sync/sync-run';
import type { ImageRequest, PlatformServices } from '@/services/widget-services';

const URI_PREFIX = 'pinrow-image:';
const URI_PATTERN = /^pinrow-image:([\da-f-]{36})$/;

/** Returns null for any URI that does not name a background image. */
export function parseBackgroundImageId(uri: string | null): string | null {
  return uri?.match(URI_PATTERN)?.[1] ?? null;
}

function usesBackgroundImage(project: Project, imageId: string): boolean {
  return listViews(project.widgets).some(({ style }) => style.bgImageUri === URI_PREFIX + imageId);
}

/**
 * Keeps a picked JPEG on the device until a saved project uses it and the server has taken it.
 * `imageId` is a new UUID. Resolves to the value for `Style.bgImageUri`.
 */
export async function storeBackgroundImage(
  services: PlatformServices,
  { imageId, base64 }: { readonly imageId: string; readonly base64: string },
): Promise<string> {
  await writePendingBackground(services, imageId, { base64, pickedAt: getNowMs(services) });
  return URI_PREFIX + imageId;
}

/** Resolves to null when the image is not on this device and no project is known to hold it. */
export async function locateBackgroundImage(
  services: PlatformServices,
  projectId: string | null,
  imageId: string,
): Promise<Pick<ImageRequest, 'url' | 'headers'> | null> {
  const background = await readPendingBackground(services, imageId);
  if (background !== null) {
    return { url: `data:image/jpeg;base64,${background.base64}`, headers: {} };
  }
  return projectId === null ? null : createImageDownloadRequest(services, { projectId, imageId });
}

/** Rejects with an `ApiError` while the project is not on the server yet, and keeps the images. */
export async function uploadBackgroundImages(
  services: PlatformServices,
  project: Project,
  run: SyncRun,
): Promise<void> {
  const pendingIds = await listPendingBackgroundIds(services);
  for (const imageId of pendingIds.filter((id) => usesBackgroundImage(project, id))) {
    const background = await readPendingBackground(services, imageId);
    if (background !== null) {
      const timeoutMs = getRequestTimeoutMs(services, run);
      await uploadImage(services, { projectId: project.id, imageId }, background.base64, timeoutMs);
    }
    await deletePendingBackground(services, imageId);
  }
}

/** An image that no project uses is kept for a day, because an open editor may still save it. */
export async function deleteAbandonedBackgrounds(
  services: PlatformServices,
  projects: readonly Project[],
): Promise<void> {
  for (const imageId of await listPendingBackgroundIds(services)) {
    if (projects.some((project) => usesBackgroundImage(project, imageId))) {
      continue;
    }
    const pickedAt = (await readPendingBackground(services, imageId))?.pickedAt ?? 0;
    if (getNowMs(services) - pickedAt > millisecondsInDay) {
      await deletePendingBackground(services, imageId);
    }
  }
}
