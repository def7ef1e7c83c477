import type { Provider } from '@/engine/configuration';
import { SourceError } from '@/services/sources/source-error';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

/** The period, in epoch milliseconds, in which a provider accepts no request. */
interface RateLimit {
  readonly startsAt: number;
  readonly endsAt: number;
}

// It is a file so that the app and the widget process both obey it.
function getRateLimitFile(provider: Provider): StoredFile {
  return { name: `rate-limit.${provider}.json`, version: 1 };
}

/** Resolves to 0 when a request may be sent now. */
export async function getRateLimitDelayMs(
  { fileStorage, clock }: PlatformServices,
  provider: Provider,
): Promise<number> {
  const limit = await readStoredFile<RateLimit>(fileStorage, getRateLimitFile(provider));
  const nowMs = clock.getNow().getTime();
  // A start in the future means that the clock was set back.
  return limit !== null && limit.startsAt <= nowMs ? Math.max(0, limit.endsAt - nowMs) : 0;
}

export async function storeRateLimit(
  { fileStorage, clock }: PlatformServices,
  provider: Provider,
  delayMs: number,
): Promise<void> {
  const startsAt = clock.getNow().getTime();
  const limit: RateLimit = { startsAt, endsAt: startsAt + delayMs };
  try {
    await writeStoredFile(fileStorage, getRateLimitFile(provider), limit);
  } catch {
    throw new SourceError('rateLimited', `Storing the rate limit of ${provider} failed`);
  }
}
