import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PROVIDERS } from '@/constants/providers';
import type { Provider } from '@/engine/configuration';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { getSourceKey } from '@/hooks/use-source-files';
import { oauthBrowser } from '@/services/device/oauth-browser';
import { loadProjects } from '@/services/projects/load-projects';
import {
  type ConnectionState,
  getConnectionState,
  readConnection,
} from '@/services/sources/connections';
import {
  type ConnectResult,
  connectSource,
  disconnectSource,
} from '@/services/sources/oauth/connect-source';
import { isProviderConfigured } from '@/services/sources/oauth/oauth-providers';
import type { ScopeOptions } from '@/services/sources/oauth/oauth-scopes';
import { refreshProject } from '@/services/sync/refresh-project';
import type { PlatformServices } from '@/services/widget-services';

const CONNECTIONS_KEY = [...DEVICE_KEY, 'connections'];

/** What screens may know of a connection. Tokens stay out of the query cache. */
export interface ConnectionSummary {
  readonly provider: Provider;
  readonly state: ConnectionState;
  readonly accountLabel: string | null;
  /** False when this build has no OAuth client for the provider. */
  readonly isConfigured: boolean;
}

async function loadSummary(
  services: PlatformServices,
  provider: Provider,
): Promise<ConnectionSummary> {
  const connection = await readConnection(services, provider);
  return {
    provider,
    state: getConnectionState(connection),
    accountLabel: connection?.accountLabel ?? null,
    isConfigured: isProviderConfigured(services.endpoints, provider),
  };
}

/** One summary for each provider, in the order of `PROVIDERS`. */
export function useConnections(): UseQueryResult<ConnectionSummary[]> {
  const services = useServices();
  return useQuery({
    queryKey: CONNECTIONS_KEY,
    queryFn: () => Promise.all(PROVIDERS.map((provider) => loadSummary(services, provider))),
    // Any request, also one from the widget process, can find that a connection has expired.
    staleTime: 0,
  });
}

/** Returns a function that updates the screens at once, and the provider's widgets afterwards. */
function usePublishConnectionChange(): (provider: Provider) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  async function refreshProjects(provider: Provider): Promise<void> {
    const projects = await loadProjects(services);
    for (const { id } of projects.filter((project) => project.provider === provider)) {
      await refreshProject(services, id, { mode: 'app' });
      await queryClient.invalidateQueries({ queryKey: DEVICE_KEY });
      await services.homeScreen.redrawWidgets();
    }
  }

  return async (provider) => {
    const { reportError } = services.crashReporter;
    // The cached file lists belong to the previous account.
    queryClient.resetQueries({ queryKey: getSourceKey(provider) }).catch(reportError);
    await queryClient.invalidateQueries({ queryKey: CONNECTIONS_KEY });
    refreshProjects(provider).catch(reportError);
  };
}

/** Opens the provider's sign-in. A cancelled or refused sign-in is a result, not an error. */
export function useConnectSource(
  options?: ScopeOptions,
): UseMutationResult<ConnectResult, Error, Provider> {
  const services = useServices();
  const publishConnectionChange = usePublishConnectionChange();
  return useMutation({
    mutationFn: (provider) => connectSource(services, provider, oauthBrowser, options),
    onSuccess: async ({ status }, provider) => {
      if (status === 'connected') {
        await publishConnectionChange(provider);
      }
    },
  });
}

export function useDisconnectSource(): UseMutationResult<void, Error, Provider> {
  const services = useServices();
  const publishConnectionChange = usePublishConnectionChange();
  return useMutation({
    mutationFn: (provider) => disconnectSource(services, provider),
    onSuccess: (_, provider) => publishConnectionChange(provider),
  });
}
