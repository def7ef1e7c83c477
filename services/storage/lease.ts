import { StorageError } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

type LeaseServices = Pick<PlatformServices, 'fileStorage' | 'clock'>;

const POLL_INTERVAL_MS = 100;

function getLeaseFileName(name: string, generation: number): string {
  return `lease.${name}.${generation}`;
}

async function readExpiry(services: LeaseServices, fileName: string): Promise<string | null> {
  const expiry = await services.fileStorage.readFile(fileName);
  if (expiry !== '') {
    return expiry;
  }
  // Another process has created the file and has yet to write it.
  await services.clock.sleep(POLL_INTERVAL_MS);
  return services.fileStorage.readFile(fileName);
}

/**
 * A lease is the file `lease.<name>.<generation>`, which holds its expiry time. It expires because
 * the system can kill its holder. A contender takes over by creating the next generation, not by
 * deleting the expired file: two contenders could both delete, and then both hold the lease.
 * Resolves to the acquired generation, or to null.
 */
async function tryAcquireLease(
  { fileStorage, clock }: LeaseServices,
  name: string,
  durationMs: number,
): Promise<number | null> {
  for (let generation = 0; ; generation += 1) {
    const fileName = getLeaseFileName(name, generation);
    const nowMs = clock.getNow().getTime();
    const isCreated = await fileStorage
      .createFileExclusively(fileName, String(nowMs + durationMs))
      .catch((error: unknown) => Promise.reject(new StorageError(fileName, error)));
    if (isCreated) {
      return generation;
    }
    const expiry = await readExpiry({ fileStorage, clock }, fileName);
    const remainingMs = Number(expiry) - clock.getNow().getTime();
    // An expiry further away than two durations means that the clock was set back.
    const isHeld = remainingMs > 0 && remainingMs <= 2 * durationMs;
    if (expiry === null || isHeld) {
      return null;
    }
  }
}

/** After a takeover the expired file stays, or a third caller would acquire its generation. */
async function releaseLease(
  { fileStorage }: LeaseServices,
  name: string,
  generation: number,
): Promise<void> {
  if ((await fileStorage.readFile(getLeaseFileName(name, generation + 1))) === null) {
    await fileStorage.deleteFile(getLeaseFileName(name, generation));
  }
}

/**
 * Runs `task` while no other process or caller holds the lease `name`, waiting for it if needed.
 * Another caller can take over after `durationMs`, which must be the same for every use of a name.
 */
export async function withLease<Result>(
  services: LeaseServices,
  name: string,
  durationMs: number,
  task: () => Promise<Result>,
): Promise<Result> {
  let generation = await tryAcquireLease(services, name, durationMs);
  while (generation === null) {
    await services.clock.sleep(POLL_INTERVAL_MS);
    generation = await tryAcquireLease(services, name, durationMs);
  }
  try {
    return await task();
  } finally {
    await releaseLease(services, name, generation);
  }
}
