import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';

interface PaywallHeaderProps {
  /** Hides scrolled text, which would otherwise pass behind the status bar and the button. */
  readonly isOpaque: boolean;
  readonly onClose: () => void;
}

/** Overlays the top of the illustration, so that the close button never scrolls out of view. */
export function PaywallHeader({ isOpaque, onClose }: PaywallHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx(
        'absolute inset-x-0 top-0 z-10 items-start px-3',
        isOpaque && 'border-b border-border bg-background',
      )}
      style={{ paddingTop: insets.top }}
    >
      <IconButton
        icon="close"
        label={t('close')}
        color="text"
        size={22}
        onPress={onClose}
        className="my-1.5 bg-surface"
      />
    </View>
  );
}
