import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WidgetFan } from '@/components/illustrations/widget-fan';
import { PreviewBackdrop } from '@/components/ui/preview-backdrop';

/** Takes its parent's free height, and extends behind the status bar and the screen margin. */
export function PaywallIllustration(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <PreviewBackdrop className="-mx-4 grow rounded-b-sheet" style={{ paddingTop: insets.top }}>
      <WidgetFan className="m-3 min-h-20 grow" />
    </PreviewBackdrop>
  );
}
