import type { Provider } from '@/engine/configuration';
import {
  readConnection,
  type SourceConnection,
  updateConnection,
} from '@/services/sources/connections';
import { getTimeoutMs, REQUEST_TIMEOUT_MS } from '@/services/sources/http-request';
import { OAUTH_PROVIDERS } from '@/services/sources/oauth/oauth-providers';
import { SourceError } from '@/services/sources/source-error';
import type { RequestLimits } from '@/services/sources/source-provider';
import { withLease } from '@/services/storage/lease';
import type { Clock, PlatformServices } from '@/services/widget-services';

/** A token this close to its expiry is refreshed before use. */
const EXPIRY_MARGIN_MS = 60_000;
/** A token request gets this long even when less remains before the caller's deadline. */
const MIN_TOKEN_TIMEOUT_MS = 5000;
const LEASE_DURATION_MS = REQUEST_TIMEOUT_MS + 5000;

/** A locked Keychain, a full disk or a network failure says nothing about the credentials. */
function rejectAsUnavailable(error: unknown): never {
  const reason = error instanceof Error ? error.message : 'unknown error';
  throw new SourceError('unavailable', `Getting an access token failed: ${reason}`);
}

function requireUsable(connection: SourceConnection | null, provider: Provider): SourceConnection {
  if (connection === null || connection.isExpired) {
    throw new SourceError('signInNeeded', `The connection to ${provider} is missing or expired`);
  }
  return connection;
}

/** Its `sleep` rejects after the deadline, which ends the wait for another process's lease. */
function createDeadlineClock(clock: Clock, limits: RequestLimits): Clock {
  return {
    getNow: () => clock.getNow(),
    sleep: async (durationMs) => clock.sleep(Math.min(durationMs, getTimeoutMs(clock, limits))),
  };
}

async function replaceTokens(
  platform: PlatformServices,
  stale: SourceConnection,
  limits: RequestLimits,
): Promise<SourceConnection | null> {
  const stored = await readConnection(platform, stale.provider);
  // The previous holder of the lease may have done the work.
  if (stored?.accessToken !== stale.accessToken || stored.isExpired) {
    return stored;
  }
  const { provider, refreshToken } = stored;
  // An aborted rotation would lose the only valid tokens, so the request has no abort signal and a
  // minimum timeout.
  const timeoutMs = Math.max(MIN_TOKEN_TIMEOUT_MS, getTimeoutMs(platform.clock, limits));
  const deadline = platform.clock.getNow().getTime() + timeoutMs;
  const tokens =
    refreshToken === null
      ? null
      : await OAUTH_PROVIDERS[provider].refreshTokens(platform, { refreshToken, deadline });
  if (tokens === null) {
    return updateConnection(platform, stored, { isExpired: true });
  }
  // Google's response omits the refresh token, which stays valid.
  const changes = { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken };
  return updateConnection(platform, stored, changes);
}

/**
 * Replaces the access token of `stale`. Notion's and Airtable's refresh tokens are single-use, so
 * a lease keeps two processes from sending the same one.
 */
export async function refreshConnection(
  platform: PlatformServices,
  stale: SourceConnection,
  limits: RequestLimits,
): Promise<SourceConnection> {
  const connection = await withLease(
    { fileStorage: platform.fileStorage, clock: createDeadlineClock(platform.clock, limits) },
    `token-refresh-${stale.provider}`,
    LEASE_DURATION_MS,
    () => replaceTokens(platform, stale, limits),
  ).catch(rejectAsUnavailable);
  return requireUsable(connection, stale.provider);
}

/** Resolves to the stored connection, after a refresh if its access token has expired. */
export async function getValidConnection(
  platform: PlatformServices,
  provider: Provider,
  limits: RequestLimits,
): Promise<SourceConnection> {
  const stored = await readConnection(platform, provider).catch(rejectAsUnavailable);
  const connection = requireUsable(stored, provider);
  const remainingMs = (connection.expiresAt ?? Infinity) - platform.clock.getNow().getTime();
  return remainingMs > EXPIRY_MARGIN_MS
    ? connection
    : refreshConnection(platform, connection, limits);
}

export async function expireConnection(
  platform: PlatformServices,
  connection: SourceConnection,
): Promise<void> {
  await updateConnection(platform, connection, { isExpired: true }).catch(rejectAsUnavailable);
}
