import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createQueryClient } from '@/components/data/create-query-client';
import { SessionGate } from '@/components/data/session-gate';
import { API_KEY, DEVICE_KEY } from '@/hooks/query-keys';
import { ServicesContext } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';

// The app reads only `isConnected`. By default, NetInfo also polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

const PERSIST_OPTIONS: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'api-cache' }),
  buster: '1',
  maxAge: Infinity,
  dehydrateOptions: {
    // The default would drop a query's last data as soon as a refetch fails.
    shouldDehydrateQuery: (query) =>
      matchQuery({ queryKey: API_KEY }, query) && query.state.data !== undefined,
    // Saves have their own queue.
    shouldDehydrateMutation: () => false,
  },
};

interface DataProviderProps {
  readonly services: AppServices;
  readonly children: ReactNode;
}

export function DataProvider({ services, children }: DataProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') {
        // The widget process may have changed the files while the app was in the background.
        void queryClient.invalidateQueries({ queryKey: DEVICE_KEY });
      }
    });
    return () => subscription.remove();
  }, [queryClient]);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
        <SessionGate>{children}</SessionGate>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
