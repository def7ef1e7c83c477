import type { WidgetInfo } from 'react-native-android-widget';

import type { WidgetReference } from '@/engine/configuration';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

/** A widget on the launcher: its provider's name, and the number that the system gave it. */
export type Placement = Pick<WidgetInfo, 'widgetName' | 'widgetId'>;

type PlacementServices = Pick<PlatformServices, 'fileStorage' | 'clock'>;

interface PlacementRequest {
  readonly widget: WidgetReference;
  readonly widgetName: string;
  readonly expiresAt: number;
}

const REQUEST_FILE: StoredFile = { name: 'placement-request.json', version: 1 };

/** The launcher does not report a cancelled request, so an old one must not claim a new widget. */
const REQUEST_LIFETIME_MS = 5 * 60 * 1000;

/** The `device.` prefix keeps the file at sign-out, so widgets work again after sign-in. */
function getPlacementFile({ widgetId }: Placement): StoredFile {
  return { name: `device.placement.${widgetId}.json`, version: 1 };
}

export function readPlacedWidget(
  { fileStorage }: PlacementServices,
  placement: Placement,
): Promise<WidgetReference | null> {
  return readStoredFile<WidgetReference>(fileStorage, getPlacementFile(placement));
}

export function writePlacedWidget(
  { fileStorage }: PlacementServices,
  placement: Placement,
  { projectId, widgetId }: WidgetReference,
): Promise<void> {
  return writeStoredFile(fileStorage, getPlacementFile(placement), { projectId, widgetId });
}

export function deletePlacement(
  { fileStorage }: PlacementServices,
  placement: Placement,
): Promise<void> {
  return fileStorage.deleteFile(getPlacementFile(placement).name);
}

/** Records the widget that "Add to home" chose, because a pin request carries no data. */
export function writePlacementRequest(
  { fileStorage, clock }: PlacementServices,
  widget: WidgetReference,
  widgetName: string,
): Promise<void> {
  const expiresAt = clock.getNow().getTime() + REQUEST_LIFETIME_MS;
  const request: PlacementRequest = { widget, widgetName, expiresAt };
  return writeStoredFile(fileStorage, REQUEST_FILE, request);
}

/** Assigns the requested widget, if there is one, to a placement that was just added. */
export async function applyPlacementRequest(
  services: PlacementServices,
  placement: Placement,
): Promise<void> {
  const { fileStorage, clock } = services;
  const request = await readStoredFile<PlacementRequest>(fileStorage, REQUEST_FILE);
  if (request?.widgetName !== placement.widgetName) {
    return;
  }
  // The system can deliver the event after the user has finished the configuration screen.
  const isConfigured = (await readPlacedWidget(services, placement)) !== null;
  if (!isConfigured && request.expiresAt > clock.getNow().getTime()) {
    await writePlacedWidget(services, placement, request.widget);
  }
  await fileStorage.deleteFile(REQUEST_FILE.name);
}
