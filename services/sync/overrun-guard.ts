import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import {
  deleteOverrun,
  type Overrun,
  type ProjectTask,
  readOverrun,
  writeOverrun,
} from '@/services/storage/overruns';
import { getNowMs, NETWORK_LEASE_MS } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

const FIRST_PAUSE_MS = 30 * millisecondsInMinute;
const PAUSE_FACTOR = 4;
const MAX_PAUSE_MS = millisecondsInDay;

/**
 * Runs a background task, and records an overrun when it resolves to `overran` or never ends. A
 * process that the system kills records nothing, so the overrun is written first and deleted last.
 */
export async function guardAgainstOverrun<Outcome>(
  services: PlatformServices,
  task: ProjectTask,
  runTask: () => Promise<Outcome>,
): Promise<Outcome> {
  const consecutiveCount = ((await readOverrun(services, task))?.consecutiveCount ?? 0) + 1;
  const latestEnd = getNowMs(services) + NETWORK_LEASE_MS;
  await writeOverrun(services, task, { occurredAt: latestEnd, consecutiveCount });
  const outcome = await runTask().finally(() => deleteOverrun(services, task));
  if (outcome === 'overran') {
    await writeOverrun(services, task, { occurredAt: getNowMs(services), consecutiveCount });
  }
  return outcome;
}

/** Resolves to null while the task may still be running. */
export async function readPastOverrun(
  services: PlatformServices,
  task: ProjectTask,
): Promise<Overrun | null> {
  const overrun = await readOverrun(services, task);
  return overrun !== null && overrun.occurredAt <= getNowMs(services) ? overrun : null;
}

/**
 * Resolves to the time until which the task is left to the app, or to 0. The pause ends because a
 * slow network or a restart also causes an overrun, and a source can shrink.
 */
export async function getPauseEnd(services: PlatformServices, task: ProjectTask): Promise<number> {
  const overrun = await readPastOverrun(services, task);
  if (overrun === null) {
    return 0;
  }
  const pauseMs = FIRST_PAUSE_MS * PAUSE_FACTOR ** (overrun.consecutiveCount - 1);
  return overrun.occurredAt + Math.min(pauseMs, MAX_PAUSE_MS);
}
