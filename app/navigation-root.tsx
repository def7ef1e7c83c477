import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { Linking } from 'react-native';

import { LINKING } from '@/app/linking';
import type { PendingLink } from '@/app/pending-link';
import { SignedInNavigator, SignedOutNavigator } from '@/app/stack-navigators';
import { SheetProvider } from '@/components/ui/sheet-layers';
import { COLORS, type ColorScheme } from '@/constants/theme';
import { useAccount } from '@/hooks/use-session';
import { useTheme } from '@/hooks/use-theme';

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

interface NavigationRootProps {
  readonly pendingLink: PendingLink;
  readonly initialState?: InitialState;
}

export function NavigationRoot({ pendingLink, initialState }: NavigationRootProps): ReactElement {
  const { colorScheme } = useTheme();
  const sessionId = useAccount()?.sessionId;
  const isSignedIn = sessionId !== undefined;

  useEffect(() => {
    if (isSignedIn) {
      return undefined;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => pendingLink.setUrl(url));
    return () => subscription.remove();
  }, [isSignedIn, pendingLink]);

  return (
    <NavigationContainer
      // Each session mounts a new container, which starts on the pending link.
      key={sessionId}
      linking={{ ...LINKING, enabled: isSignedIn, getInitialURL: pendingLink.takeUrl }}
      initialState={initialState}
      theme={NAVIGATION_THEMES[colorScheme]}
      onReady={hideSplashScreen}
    >
      {/* Sheets render here, so their content can use every provider above. */}
      <SheetProvider>{isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}</SheetProvider>
    </NavigationContainer>
  );
}
