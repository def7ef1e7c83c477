import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PREVIEW_GRADIENTS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** A View with the gradient that represents a wallpaper behind widget previews. */
export function PreviewBackdrop({ children, className, ...props }: ViewProps): ReactElement {
  const { colorScheme } = useTheme();
  return (
    <View className={clsx('overflow-hidden', className)} {...props}>
      <LinearGradient
        colors={PREVIEW_GRADIENTS[colorScheme]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
