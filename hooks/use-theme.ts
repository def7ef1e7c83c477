import { useColorScheme } from 'react-native';

import { COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';
import { usePreferencesStore } from '@/stores/preferences-store';

export function useTheme(): { colorScheme: ColorScheme; colors: ThemeColors } {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferencesStore((state) => state.appearance);
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  return { colorScheme, colors: COLORS[colorScheme] };
}
