import type { WidgetSize } from '@/engine/configuration';

export const APP_ID = 'app.pinrow.mobile';

/** Shares files and Keychain items with the iOS extension. `AppGroup.swift` has the same value. */
export const APP_GROUP_ID = `group.${APP_ID}`;

/** Class names of the Android widget providers. Renaming one removes its placed widgets. */
export const ANDROID_WIDGET_NAMES: Record<WidgetSize, string> = {
  small: 'SmallWidget',
  medium: 'MediumWidget',
  large: 'LargeWidget',
};

export const WIDGET_SIZE_NAMES: readonly WidgetSize[] = ['small', 'medium', 'large'];
