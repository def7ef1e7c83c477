import '@/global.css';

import type { InitialState } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NavigationRoot } from '@/app/navigation-root';
import { createPendingLink } from '@/app/pending-link';
import { DataProvider } from '@/components/data/data-provider';
import { CrashFallback } from '@/components/ui/crash-fallback';
import { ThemeRoot } from '@/components/ui/theme-root';
import { ToastHost } from '@/components/ui/toast-host';
import { useStartup } from '@/hooks/use-startup';
import type { AppServices } from '@/services/app-services';

void preventAutoHideAsync();

interface RootProps {
  readonly services: AppServices;
  /** The screens to start on, instead of those that the launch link names. */
  readonly initialState?: InitialState;
}

export function Root({ services, initialState }: RootProps): ReactElement | null {
  const { isReady } = useStartup(services);
  const [pendingLink] = useState(createPendingLink);

  function handleCrash(error: unknown): void {
    services.crashReporter.reportError(error);
    hideSplashScreen();
  }

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeRoot>
          <ErrorBoundary FallbackComponent={CrashFallback} onError={handleCrash}>
            <DataProvider services={services}>
              <NavigationRoot pendingLink={pendingLink} initialState={initialState} />
            </DataProvider>
            <ToastHost />
          </ErrorBoundary>
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
