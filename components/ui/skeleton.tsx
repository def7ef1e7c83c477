import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

const MIN_OPACITY = 0.45;
const PULSE_DURATION_MS = 800;

/** A pulsing placeholder. `className` gives it the size of the content that is loading. */
export function Skeleton({ className }: { readonly className: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      aria-busy
      aria-label={t('loading')}
      className={clsx('overflow-hidden rounded-button', className)}
    >
      <Animated.View style={[{ flex: 1, backgroundColor: colors.track }, pulseStyle]} />
    </View>
  );
}
