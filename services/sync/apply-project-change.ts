import { loadProject } from '@/services/projects/load-projects';
import { loadWidgetSnapshot } from '@/services/sync/load-snapshot';
import { deleteProjectData, syncProjectAssets } from '@/services/sync/project-assets';
import { withRefreshLock } from '@/services/sync/refresh-lock';
import { refreshProjectIfDue } from '@/services/sync/refresh-project';
import { bindToSession } from '@/services/sync/session-guard';
import { deriveWidgetSnapshot } from '@/services/sync/store-snapshot';
import { startRun } from '@/services/sync/sync-run';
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

/** Follows `applyProjectChange`: fetches the rows and images that are missing, and uploads. */
export async function syncProjectChange(
  widgetServices: WidgetServices,
  projectId: string,
): Promise<void> {
  const services = await bindToSession(widgetServices);
  await refreshProjectIfDue(services, projectId, { mode: 'app' });
  await withRefreshLock(services, projectId, 'app', async () => {
    const entry = await loadProject(services, projectId);
    if (entry.status === 'available') {
      const snapshot = await loadWidgetSnapshot(services, entry.project);
      await syncProjectAssets(
        services,
        entry.project,
        snapshot,
        startRun(services, { mode: 'app' }),
      );
    }
  });
}
