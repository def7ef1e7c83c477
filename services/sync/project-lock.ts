import { Mutex } from 'async-mutex';

import { withLease } from '@/services/storage/lease';
import type { ProjectTask } from '@/services/storage/overruns';
import { isRunOver, NETWORK_LEASE_MS, type SyncRun } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

const appMutexesByLeaseName = new Map<string, Mutex>();

/**
 * Calls `runTask` while no other caller runs `task`, or resolves to null when `run` is over first.
 * The lease is short so that a widget never waits long. A request in the app can outlast it, so the
 * app's callers also share a mutex.
 */
export async function withProjectLock<Result>(
  services: PlatformServices,
  task: ProjectTask,
  run: SyncRun,
  runTask: () => Promise<Result>,
): Promise<Result | null> {
  if (isRunOver(services, run)) {
    return null;
  }
  const leaseName = `${task.name}.${task.projectId}`;
  const runWithLease = (): Promise<Result | null> =>
    withLease(services, leaseName, NETWORK_LEASE_MS, async () =>
      isRunOver(services, run) ? null : runTask(),
    );
  if (run.mode === 'background') {
    return runWithLease();
  }
  const mutex = appMutexesByLeaseName.get(leaseName) ?? new Mutex();
  appMutexesByLeaseName.set(leaseName, mutex);
  return mutex.runExclusive(runWithLease);
}
