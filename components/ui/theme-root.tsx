import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { usePreferencesStore } from '@/stores/preferences-store';

const COLOR_VARIABLES = { light: vars(COLORS.light), dark: vars(COLORS.dark) };

/** Sets the variables behind colour classes such as `bg-surface`, and themes the system's UI. */
export function ThemeRoot({ children }: { readonly children: ReactNode }): ReactElement {
  const { colorScheme, colors } = useTheme();
  const appearance = usePreferencesStore((state) => state.appearance);

  // Native pickers and the share sheet follow this override.
  useEffect(() => {
    nativeColorScheme.set(appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <View className="flex-1 overflow-hidden bg-background" style={COLOR_VARIABLES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
