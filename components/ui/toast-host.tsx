import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toast-store';

const TONES = {
  info: { icon: 'info-outline', durationMs: 4000 },
  success: { icon: 'check-circle', durationMs: 3000 },
  error: { icon: 'error-outline', durationMs: 7000 },
} as const;

// Toasts appear below the header, where neither the keyboard nor the tab bar covers them.
const TOP_OFFSET = 60;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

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
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ top: insets.top + TOP_OFFSET, pointerEvents: 'none' }}
    >
      <Animated.View key={toast.message} entering={FadeInDown} style={{ maxWidth: '100%' }}>
        <View
          className="flex-row items-center gap-2.5 rounded-button bg-text px-4 py-3"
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
