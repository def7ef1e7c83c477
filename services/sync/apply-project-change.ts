import { loadProject } from '@/services/projects/load-projects';
import { isSignedUrl, SIGNED_URL_LIFETIME_MS } from '@/services/sync/image-identity';
import { loadWidgetSnapshot } from '@/services/sync/load-snapshot';
import { deleteProjectData, syncProjectAssets } from '@/services/sync/project-assets';
import { withProjectLock } from '@/services/sync/project-lock';
import { refreshProject, refreshProjectIfDue } from '@/services/sync/refresh-project';
import { bindToSession } from '@/services/sync/session-guard';
import { isSharedByUser } from '@/services/sync/share-snapshot';
import { deriveWidgetSnapshot } from '@/services/sync/store-snapshot';
import { getNowMs, startRun } from '@/services/sync/sync-run';
import type { WidgetServices } from '@/services/widget-services';

/** Brings a project's files in line with a save, pull or delete. It makes no request. */
export async function applyProjectChange(
  services: WidgetServices,
  projectId: string,
): Promise<void> {
  const entry = await loadProject(services, projectId);
  if (entry.status === 'available') {
    await deriveWidgetSnapshot(services, entry.project);
  } else if (entry.status === 'removed') {
    await deleteProjectData(services, projectId);
  }
}

/** Collaborators download images from the URLs in the owner's upload. */
async function hasExpiredSharedUrls(services: WidgetServices, projectId: string): Promise<boolean> {
  const entry = await loadProject(services, projectId);
  if (entry.status !== 'available' || !isSharedByUser(entry.project)) {
    return false;
  }
  const snapshot = await loadWidgetSnapshot(services, entry.project);
  if (snapshot === null || getNowMs(services) - snapshot.fetchedAt < SIGNED_URL_LIFETIME_MS) {
    return false;
  }
  return snapshot.table.rows.some(({ cells }) =>
    Object.values(cells).some((value) => typeof value === 'string' && isSignedUrl(value)),
  );
}

/** Follows `applyProjectChange`: fetches the rows and images that are missing, and uploads. */
export async function syncProjectChange(
  widgetServices: WidgetServices,
  projectId: string,
): Promise<void> {
  const services = await bindToSession(widgetServices);
  await refreshProjectIfDue(services, projectId, { mode: 'app' });
  if (await hasExpiredSharedUrls(services, projectId)) {
    await refreshProject(services, projectId, { mode: 'app' });
  }
  const run = startRun(services, { mode: 'app' });
  await withProjectLock(services, { projectId, name: 'refresh' }, run, async () => {
    const entry = await loadProject(services, projectId);
    if (entry.status === 'available') {
      const snapshot = await loadWidgetSnapshot(services, entry.project);
      await syncProjectAssets(services, entry.project, snapshot, run);
    }
  });
}
