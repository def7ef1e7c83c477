import type { WidgetTaskHandlerProps } from 'react-native-android-widget';

import type { WidgetAction } from '@/engine/scene/scene';
import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { refreshProjectIfDue } from '@/services/sync/refresh-project';
import type { WidgetServices } from '@/services/widget-services';
import { drawPlacement, listPlacements } from '@/widgets/android/draw-widgets';
import {
  applyPlacementRequest,
  deletePlacement,
  type Placement,
  readPlacedWidget,
} from '@/widgets/android/placements';

/** Draws `placement` first, then the other placements that show the same project's data. */
async function drawProject(
  services: WidgetServices,
  projectId: string,
  placement: Placement,
): Promise<void> {
  await drawPlacement(services, placement);
  for (const otherPlacement of await listPlacements()) {
    const widget = await readPlacedWidget(services, otherPlacement);
    if (widget?.projectId === projectId && otherPlacement.widgetId !== placement.widgetId) {
      await drawPlacement(services, otherPlacement);
    }
  }
}

/** Draws the cache before any request, because the system stops the task after 30 seconds. */
async function updatePlacement(services: WidgetServices, placement: Placement): Promise<void> {
  await drawPlacement(services, placement);
  const widget = await readPlacedWidget(services, placement);
  if (widget && (await refreshProjectIfDue(services, widget.projectId, { mode: 'background' }))) {
    await drawProject(services, widget.projectId, placement);
  }
}

async function handleClick(
  services: WidgetServices,
  placement: Placement,
  action: WidgetAction,
): Promise<void> {
  const widget = await readPlacedWidget(services, placement);
  if (widget) {
    const redraw = (): Promise<void> => drawProject(services, widget.projectId, placement);
    await handleWidgetAction(services, widget, action, { redraw, mode: 'background' });
  }
}

/** Handles one launcher event in Android's headless task. */
export async function handleWidgetTask(
  services: WidgetServices,
  { widgetAction, widgetInfo, clickActionData }: WidgetTaskHandlerProps,
): Promise<void> {
  switch (widgetAction) {
    case 'WIDGET_ADDED':
      await applyPlacementRequest(services, widgetInfo);
      return updatePlacement(services, widgetInfo);
    case 'WIDGET_UPDATE':
      return updatePlacement(services, widgetInfo);
    case 'WIDGET_RESIZED':
      return drawPlacement(services, widgetInfo);
    case 'WIDGET_CLICK':
      return handleClick(services, widgetInfo, JSON.parse(String(clickActionData?.actionJson)));
    case 'WIDGET_DELETED':
      return deletePlacement(services, widgetInfo);
  }
}
