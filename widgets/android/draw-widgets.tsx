import { Mutex } from 'async-mutex';
import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES, WIDGET_SIZE_NAMES } from '@/constants/native';
import { type Size, WIDGET_SIZES } from '@/engine/scene/scene';
import { loadSceneBuilder } from '@/services/sync/load-widget-scene';
import type { WidgetServices } from '@/services/widget-services';
import { type Placement, readPlacedWidget } from '@/widgets/android/placements';
import { SceneWidget } from '@/widgets/android/scene-widget';

/** Keeps a draw that read older files from finishing after one that read newer files. */
const drawMutex = new Mutex();

/** Returns the provider's default size when the launcher reports none. */
export function getPlacementSize({ widgetName, width, height }: WidgetInfo): Size {
  if (width > 0 && height > 0) {
    return { width, height };
  }
  const sizeName = WIDGET_SIZE_NAMES.find((name) => ANDROID_WIDGET_NAMES[name] === widgetName);
  return WIDGET_SIZES[sizeName ?? 'medium'];
}

async function renderPlacement(
  services: WidgetServices,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  const buildScene = await loadSceneBuilder(services, await readPlacedWidget(services, widgetInfo));
  const options = {
    size: getPlacementSize(widgetInfo),
    now: services.clock.getNow(),
    fontScale: PixelRatio.getFontScale(),
  };
  return {
    light: <SceneWidget scene={buildScene({ ...options, colorScheme: 'light' })} />,
    dark: <SceneWidget scene={buildScene({ ...options, colorScheme: 'dark' })} />,
  };
}

/** Draws from the cache. Unlike `requestWidgetUpdate`, the by-id call waits for the drawing. */
export function drawPlacement(services: WidgetServices, placement: Placement): Promise<void> {
  return drawMutex.runExclusive(() =>
    requestWidgetUpdateById({
      widgetName: placement.widgetName,
      widgetId: placement.widgetId,
      renderWidget: (widgetInfo) => renderPlacement(services, widgetInfo),
    }),
  );
}

export async function listPlacements(): Promise<Placement[]> {
  const placementsByProvider = await Promise.all(
    Object.values(ANDROID_WIDGET_NAMES).map(getWidgetInfo),
  );
  return placementsByProvider.flat();
}
