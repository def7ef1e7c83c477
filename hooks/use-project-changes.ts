import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { usePublishFileChange } from '@/hooks/use-snapshot';
import { applyProjectChange, syncProjectChange } from '@/services/sync/apply-project-change';

/**
 * Returns a function that brings the screens, snapshots and widgets in line with changed projects.
 * It resolves once the device is up to date. The part that needs the network follows afterwards.
 */
export function usePublishProjectChanges(): (projectIds: readonly string[]) => Promise<void> {
  const services = useServices();
  const publishFileChange = usePublishFileChange();

  async function syncChanges(projectIds: readonly string[]): Promise<void> {
    for (const projectId of projectIds) {
      await syncProjectChange(services, projectId);
      // On a new device, each project's widgets appear without waiting for the other sources.
      await publishFileChange(DEVICE_KEY);
    }
  }

  return async (projectIds) => {
    if (projectIds.length === 0) {
      return;
    }
    const { reportError } = services.crashReporter;
    // The change itself is stored, and the next refresh rebuilds the files that derive from it.
    for (const projectId of projectIds) {
      await applyProjectChange(services, projectId).catch(reportError);
    }
    await publishFileChange(DEVICE_KEY);
    syncChanges(projectIds).catch(reportError);
  };
}
