import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { API_KEY, DEVICE_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { ACCOUNT_KEY } from '@/hooks/use-session';
import { hasErrorCode } from '@/services/api/api-error';

const SYNC_STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  // The API client has marked the session expired. Reading the account again returns to Welcome.
  function handleError(error: Error): void {
    if (hasErrorCode(error, 'unauthenticated')) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      // Screens offer a retry. Automatic ones would hide a 15-second timeout for a minute.
      queries: { retry: false },
      // The default would pause a mutation offline, where the user expects a result or a message.
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(DEVICE_KEY, { networkMode: 'always', staleTime: Infinity });
  // A query that is garbage-collected also leaves the persisted cache.
  queryClient.setQueryDefaults(API_KEY, { gcTime: Infinity });
  queryClient.setQueryDefaults(SYNC_KEY, {
    staleTime: SYNC_STALE_TIME_MS,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
  });
  return queryClient;
}
