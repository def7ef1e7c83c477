import { Mutex } from 'async-mutex';

import { PROVIDERS } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import type { PlatformServices } from '@/services/widget-services';

const STORAGE_VERSION = 1;

export interface Tokens {
  readonly accessToken: string;
  readonly refreshToken: string | null;
  /** Epoch milliseconds. Null for Notion, which states no lifetime. */
  readonly expiresAt: number | null;
}

export interface SourceConnection extends Tokens {
  /** Each sign-in gets a new id. */
  readonly id: string;
  readonly provider: Provider;
  readonly accountLabel: string;
  /** The provider refused the tokens, so the user must sign in again. */
  readonly isExpired: boolean;
}

export type ConnectionState = 'connected' | 'expired' | 'notConnected';

type ConnectionServices = Pick<PlatformServices, 'secureStorage'>;

const writeMutex = new Mutex();

// One item holds both tokens, so that a rotation changes them in one write.
function getStorageKey(provider: Provider): string {
  return `source-connection.${provider}`;
}

function storeItem(services: ConnectionServices, connection: SourceConnection): Promise<void> {
  const content = JSON.stringify({ version: STORAGE_VERSION, data: connection });
  return services.secureStorage.setItem(getStorageKey(connection.provider), content);
}

/** Resolves to null for a missing or unreadable item. Rejects while secure storage is locked. */
export async function readConnection(
  { secureStorage }: ConnectionServices,
  provider: Provider,
): Promise<SourceConnection | null> {
  const content = await secureStorage.getItem(getStorageKey(provider));
  try {
    const item: { version?: number; data: SourceConnection } = JSON.parse(content ?? '{}');
    return item.version === STORAGE_VERSION ? item.data : null;
  } catch {
    return null;
  }
}

export function getConnectionState(connection: SourceConnection | null): ConnectionState {
  if (connection === null) {
    return 'notConnected';
  }
  return connection.isExpired ? 'expired' : 'connected';
}

export function writeConnection(
  services: ConnectionServices,
  connection: SourceConnection,
): Promise<void> {
  return writeMutex.runExclusive(() => storeItem(services, connection));
}

/**
 * Applies `changes` only while `expected` is still stored, so that a token refresh cannot undo a
 * disconnect or a newer sign-in. Resolves to whatever is stored afterwards.
 */
export function updateConnection(
  services: ConnectionServices,
  expected: SourceConnection,
  changes: Partial<SourceConnection>,
): Promise<SourceConnection | null> {
  return writeMutex.runExclusive(async () => {
    const stored = await readConnection(services, expected.provider);
    if (stored?.id !== expected.id || stored.accessToken !== expected.accessToken) {
      return stored;
    }
    const updated = { ...stored, ...changes };
    await storeItem(services, updated);
    return updated;
  });
}

export function deleteConnection(services: ConnectionServices, provider: Provider): Promise<void> {
  return writeMutex.runExclusive(() => services.secureStorage.deleteItem(getStorageKey(provider)));
}

export async function deleteConnections(services: ConnectionServices): Promise<void> {
  await Promise.all(PROVIDERS.map((provider) => deleteConnection(services, provider)));
}
