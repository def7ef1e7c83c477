import type { Project } from '@/engine/configuration';
import { readUsedImageKeys } from '@/services/storage/cached-images';
import { deleteProjectFiles } from '@/services/storage/project-files';
import type { Snapshot } from '@/services/storage/snapshots';
import { uploadBackgroundImages } from '@/services/sync/background-images';
import { cacheProjectImages, deleteUnusedImages } from '@/services/sync/project-images';
import { isSharedByUser, uploadOwnerSnapshot } from '@/services/sync/share-snapshot';
import { coversWidgets } from '@/services/sync/snapshot-coverage';
import { deferToNextRefresh, type SyncRun } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

/** Uploads what collaborators need, and downloads the images that the widgets show. */
export async function syncProjectAssets(
  services: PlatformServices,
  project: Project,
  snapshot: Snapshot | null,
  run: SyncRun,
): Promise<void> {
  // Until the new columns are fetched, the widgets keep their previous views and images.
  if (snapshot !== null && !coversWidgets(snapshot, project.widgets)) {
    return;
  }
  if (snapshot?.origin === 'source' && isSharedByUser(project)) {
    await uploadOwnerSnapshot(services, project, snapshot, run).catch(deferToNextRefresh);
  }
  // This comes before the upload, which deletes the picked file that the cache is filled from.
  await cacheProjectImages(services, project, snapshot?.table ?? null, run);
  await uploadBackgroundImages(services, project, run).catch(deferToNextRefresh);
  await deleteUnusedImages(services);
}

/** Deletes a removed project's snapshots, toggles, widget states and images. */
export async function deleteProjectData(
  services: PlatformServices,
  projectId: string,
): Promise<void> {
  const imageKeys = await readUsedImageKeys(services, projectId);
  await deleteProjectFiles(services, projectId);
  await deleteUnusedImages(services, imageKeys);
}
