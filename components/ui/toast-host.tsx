import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';
import { useIsKeyboardOpen } from '@/hooks/use-is-keyboard-open';
import { hideToast, useToastStore } from '@/stores/toast-store';

const TONES = {
  info: { icon: 'info-outline', durationMs: 4000 },
  success: { icon: 'check-circle', durationMs: 3000 },
  error: { icon: 'error-outline', durationMs: 7000 },
} as const;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;
/** Clears the header. It applies while the keyboard covers the bottom of the screen. */
const TOP_OFFSET = 60;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === 'success') {
      playSuccessHaptic();
    }
    const timeout = setTimeout(hideToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const position = isKeyboardOpen
    ? { top: insets.top + TOP_OFFSET }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View
      testID="toast"
      className="absolute inset-x-4 items-center"
      style={{ ...position, pointerEvents: 'none' }}
    >
      <Animated.View key={toast.message} entering={FadeInDown} style={{ maxWidth: '100%' }}>
        <View
          className="flex-row items-center gap-2.5 rounded-button border border-background bg-text px-4 py-3"
          style={SHADOWS.floating}
        >
          <Icon name={TONES[toast.tone].icon} size={20} color="background" />
          <Text role="alert" variant="label" weight="medium" color="background" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
