import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SHADOWS } from '@/constants/theme';
import { useIsKeyboardOpen } from '@/hooks/use-is-keyboard-open';
import { useSheetStore } from '@/stores/sheet-store';
import { hideToast, type Toast, useToastStore } from '@/stores/toast-store';

const TONES = {
  info: { icon: 'info-outline', durationMs: 4000 },
  success: { icon: 'check-circle', durationMs: 3000 },
  error: { icon: 'error-outline', durationMs: 7000 },
} as const;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;
/** Clears the header, while the keyboard covers the bottom of the screen. */
const KEYBOARD_TOP_OFFSET = 60;
/** Keeps a toast above a sheet, whose buttons are at the bottom of the screen. */
const SHEET_TOP_OFFSET = 8;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);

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

  return toast && <ToastView key={toast.message} toast={toast} />;
}

function ToastView({ toast }: { readonly toast: Toast }): ReactElement {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useSheetStore(({ openSheetCount }) => openSheetCount > 0);
  const isKeyboardOpen = useIsKeyboardOpen();
  // A submitted form closes its keyboard just after its toast appears, which must not move it.
  const [wasKeyboardOpen] = useState(isKeyboardOpen);
  const isAtTop = isSheetOpen || isKeyboardOpen || wasKeyboardOpen;
  const topOffset = isSheetOpen ? SHEET_TOP_OFFSET : KEYBOARD_TOP_OFFSET;
  const position = isAtTop
    ? { top: insets.top + topOffset }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View
      testID="toast"
      className="absolute inset-x-4 items-center"
      style={{ ...position, pointerEvents: 'none' }}
    >
      <Animated.View entering={FadeInDown} style={{ maxWidth: '100%' }}>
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
