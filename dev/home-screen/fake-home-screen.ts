import type { WidgetReference, WidgetSize } from '@/engine/configuration';
import type { HomeScreen } from '@/services/app-services';
import { readStoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { FileStorage } from '@/services/widget-services';

export interface Placement {
  readonly id: string;
  readonly widget: WidgetReference;
  readonly size: WidgetSize;
}

const PLACEMENTS_FILE = { name: 'device.fake-placements.json', version: 1 };
const REDRAW_CHANNEL_NAME = 'pinrow-redraw';

export async function readPlacements(fileStorage: FileStorage): Promise<Placement[]> {
  return (await readStoredFile<Placement[]>(fileStorage, PLACEMENTS_FILE)) ?? [];
}

export async function addPlacement(
  fileStorage: FileStorage,
  widget: WidgetReference,
  size: WidgetSize,
): Promise<void> {
  const placements = await readPlacements(fileStorage);
  const placement = { id: crypto.randomUUID(), widget, size };
  await writeStoredFile(fileStorage, PLACEMENTS_FILE, [...placements, placement]);
}

export async function removePlacement(
  fileStorage: FileStorage,
  placementId: string,
): Promise<void> {
  const placements = await readPlacements(fileStorage);
  const remainingPlacements = placements.filter(({ id }) => id !== placementId);
  await writeStoredFile(fileStorage, PLACEMENTS_FILE, remainingPlacements);
}

/** Returns a function that ends the subscription. */
export function subscribeToRedraws(onRedraw: () => void): () => void {
  const channel = new BroadcastChannel(REDRAW_CHANNEL_NAME);
  channel.onmessage = onRedraw;
  return () => channel.close();
}

/** The home screen runs in its own page, as widgets run in their own process on a phone. */
export function createFakeHomeScreen(fileStorage: FileStorage): HomeScreen {
  const channel = new BroadcastChannel(REDRAW_CHANNEL_NAME);
  return {
    redrawWidgets: async () => channel.postMessage(null),
    requestPlacement: async (widget, size) => {
      await addPlacement(fileStorage, widget, size);
      channel.postMessage(null);
      return true;
    },
  };
}
