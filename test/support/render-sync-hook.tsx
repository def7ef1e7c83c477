import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import '@/config/i18n';
import { ServicesContext } from '@/hooks/use-services';
import { createFakeAppServices } from '@/test/fakes/app-services';
import type { SyncDevice } from '@/test/support/sync-devices';

export function renderSyncHook<Result>(device: SyncDevice, useHook: () => Result) {
  const services = createFakeAppServices(device.services);
  // Garbage-collection timers would keep Jest running.
  const options = { gcTime: Infinity, retry: false };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });

  function Providers({ children }: { readonly children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer>{children}</NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  return { ...renderHook(useHook, { wrapper: Providers }), services };
}
