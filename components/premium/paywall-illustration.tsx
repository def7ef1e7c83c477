import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WidgetFan } from '@/components/illustrations/widget-fan';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';

/** In a shorter window, the full-size illustration would push the offers off the screen. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 780;

/** Extends behind the status bar and across the screen margin. */
export function PaywallIllustration(): ReactElement {
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <PreviewBackdrop className="-mx-4 rounded-b-sheet" style={{ paddingTop: insets.top }}>
      <WidgetFan className={isCompact ? 'my-3 h-20 w-full' : 'mb-6 mt-11 h-[140px] w-full'} />
    </PreviewBackdrop>
  );
}
