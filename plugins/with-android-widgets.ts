import { AndroidConfig, type ConfigPlugin, withPlugins, withStringsXml } from 'expo/config-plugins';
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, WIDGET_SIZE_NAMES } from '../constants/native';
import type { WidgetSize } from '../engine/configuration';
import englishStrings from '../locales/en/home-screen.json';
import { FONT_FILES } from './font-files';
import type { NativeStrings } from './read-native-strings';

/** The system's minimum. These updates need no network, so they also redraw after midnight. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const DIMENSIONS = {
  small: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  medium: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
  large: { minWidth: '250dp', minHeight: '250dp', targetCellWidth: 4, targetCellHeight: 4 },
} as const;

/** Follows the name that react-native-android-widget gives a description's resource. */
function getResourceName(size: WidgetSize, suffix: 'label' | 'description'): string {
  return `widget_${ANDROID_WIDGET_NAMES[size].toLowerCase()}_${suffix}`;
}

export function getAndroidResourceStrings({ picker }: NativeStrings): Record<string, string> {
  return Object.fromEntries(
    WIDGET_SIZE_NAMES.flatMap((size) => [
      [getResourceName(size, 'label'), picker[size]],
      [getResourceName(size, 'description'), picker.description],
    ]),
  );
}

function createWidgetDefinition(size: WidgetSize): Widget {
  return {
    ...DIMENSIONS[size],
    name: ANDROID_WIDGET_NAMES[size],
    label: `@string/${getResourceName(size, 'label')}`,
    description: englishStrings.picker.description,
    previewImage: `./assets/images/widget-previews/${size}.png`,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

/** Also replaces the library's descriptions, which it marks as untranslatable. */
const withPickerStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (stringsConfig) => {
    const items = Object.entries(getAndroidResourceStrings(englishStrings)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });

export const withAndroidWidgets: ConfigPlugin = (config) => {
  const options: WithAndroidWidgetsParams = {
    fonts: FONT_FILES,
    widgets: WIDGET_SIZE_NAMES.map(createWidgetDefinition),
  };
  // Mods run in reverse order of registration.
  return withPlugins(config, [withPickerStrings, ['react-native-android-widget', options]]);
};
