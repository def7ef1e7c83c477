import type { Provider } from '@/engine/configuration';
import type { SourceConnection } from '@/services/sources/connections';

export function createConnection(
  provider: Provider,
  overrides: Partial<SourceConnection> = {},
): SourceConnection {
  return {
    id: 'connection-1',
    provider,
    accountLabel: 'alex@provider.test',
    accessToken: 'access-token',
    refreshToken: null,
    expiresAt: null,
    isExpired: false,
    ...overrides,
  };
}
