import '@/global.css';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LINKING } from '@/app/linking';
import { RootNavigator } from '@/app/root-navigator';
import { DataProvider } from '@/components/data/data-provider';
import { CrashFallback } from '@/components/ui/crash-fallback';
import { ThemeRoot } from '@/components/ui/theme-root';
import { ToastHost } from '@/components/ui/toast-host';
import { COLORS, type ColorScheme } from '@/constants/theme';
import { useStartup } from '@/hooks/use-startup';
import { useTheme } from '@/hooks/use-theme';
import type { AppServices } from '@/services/app-services';

void preventAutoHideAsync();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

interface RootProps {
  readonly services: AppServices;
  /** The screens to start on, instead of those that the launch link names. */
  readonly initialState?: InitialState;
}

export function Root({ services, initialState }: RootProps): ReactElement | null {
  const { isReady } = useStartup(services);
  const { colorScheme } = useTheme();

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
              <NavigationContainer
                initialState={initialState}
                linking={LINKING}
                theme={createNavigationTheme(colorScheme)}
                onReady={hideSplashScreen}
              >
                {/* Sheets render here, so their content can use every provider above. */}
                <BottomSheetModalProvider>
                  <RootNavigator />
                </BottomSheetModalProvider>
              </NavigationContainer>
            </DataProvider>
            <ToastHost />
          </ErrorBoundary>
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
