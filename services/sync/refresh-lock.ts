import { Mutex } from 'async-mutex';

import { withLease } from '@/services/storage/lease';
import { NETWORK_LEASE_MS, type SyncMode } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

const appMutexesByProjectId = new Map<string, Mutex>();

/**
 * Runs `task` while no other caller refreshes the project. The lease is short so that a widget never
 * waits long. A fetch in the app can outlast it, so the app's callers also share a mutex.
 */
export function withRefreshLock(
  services: PlatformServices,
  projectId: string,
  mode: SyncMode,
  task: () => Promise<void>,
): Promise<void> {
  const runWithLease = (): Promise<void> =>
    withLease(services, `refresh.${projectId}`, NETWORK_LEASE_MS, task);
  if (mode === 'background') {
    return runWithLease();
  }
  const mutex = appMutexesByProjectId.get(projectId) ?? new Mutex();
  appMutexesByProjectId.set(projectId, mutex);
  return mutex.runExclusive(runWithLease);
}
