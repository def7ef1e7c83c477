import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import axios from 'axios';

import { type ControlClient, createControlClient } from '@/dev/provider-servers/control-client';
import { createDevEndpoints } from '@/dev/endpoints';
import { createProviderServer } from '@/dev/provider-servers/create-provider-server';
import { createStore, type ProviderStore } from '@/dev/provider-servers/store';
import type { Provider } from '@/engine/configuration';
import { type User, writeAccount } from '@/services/account/session';
import { writeConnection } from '@/services/sources/connections';
import { FREE_LIMITS } from '@/test/factories/configuration';
import {
  createFakePlatformServices,
  type FakePlatformServices,
} from '@/test/fakes/platform-services';
import { createNotionRelay } from '@/test/support/provider-server-relay';

const USER: User = {
  id: 'user-1',
  email: 'alex@example.com',
  displayName: 'Alex',
  premium: false,
  premiumUntil: null,
  limits: FREE_LIMITS,
};

export interface ConnectedAccount {
  readonly provider: Provider;
  readonly email: string;
  readonly platform: FakePlatformServices;
}

export interface ProviderServer {
  readonly url: string;
  readonly store: ProviderStore;
  readonly control: ControlClient;
  /** A device with empty storage, whose endpoints point at this server. */
  createPlatform(overrides?: Partial<FakePlatformServices>): FakePlatformServices;
  /** A device that is signed in to a new account, so that tests can share the server. */
  connectAccount(
    provider: Provider,
    overrides?: Partial<FakePlatformServices>,
  ): Promise<ConnectedAccount>;
  close(): Promise<void>;
}

/** Serves the fake providers on a free loopback port. */
export async function startProviderServer(): Promise<ProviderServer> {
  const store = createStore();
  const app = createProviderServer(store).route('/api/oauth/notion', createNotionRelay(store));
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const control = createControlClient(url);

  function createPlatform(overrides?: Partial<FakePlatformServices>) {
    const addresses = { apiUrl: `${url}/api`, providersUrl: url, returnUrl: 'pinrow://oauth' };
    const http = axios.create({ proxy: false });
    return createFakePlatformServices({
      http,
      endpoints: createDevEndpoints(addresses),
      ...overrides,
    });
  }

  return {
    url,
    store,
    control,
    createPlatform,
    connectAccount: async (provider, overrides) => {
      const email = `${randomUUID()}@example.com`;
      const platform = createPlatform(overrides);
      const { accessToken, refreshToken } = await control.issueTokens({ provider, email });
      const tokens = { accessToken, refreshToken, expiresAt: null };
      await writeConnection(platform, {
        ...tokens,
        id: email,
        provider,
        accountLabel: email,
        isExpired: false,
      });
      await writeAccount(platform, { sessionId: email, user: USER, isSessionExpired: false });
      return { provider, email, platform };
    },
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
