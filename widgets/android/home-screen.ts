import { requestPinWidget } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES } from '@/constants/native';
import type { HomeScreen } from '@/services/app-services';
import type { WidgetServices } from '@/services/widget-services';
import { drawPlacement, listPlacements } from '@/widgets/android/draw-widgets';
import { writePlacementRequest } from '@/widgets/android/placements';

export function createAndroidHomeScreen(services: WidgetServices): HomeScreen {
  return {
    redrawWidgets: async () => {
      const placements = await listPlacements();
      await Promise.all(placements.map((placement) => drawPlacement(services, placement)));
    },
    requestPlacement: async (widget, size) => {
      const widgetName = ANDROID_WIDGET_NAMES[size];
      await writePlacementRequest(services, widget, widgetName);
      return requestPinWidget({ widgetName });
    },
  };
}
