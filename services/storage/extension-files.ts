import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { Endpoints, FileStorage, PlatformServices } from '@/services/widget-services';

/** What the iOS extension takes from the app, so that its script is the same in every build. */
interface ExtensionSettings {
  readonly endpoints: Endpoints;
  readonly fontScale: number;
}

type RedrawServices = Pick<PlatformServices, 'fileStorage' | 'clock'>;

const SETTINGS_FILE: StoredFile = { name: 'device.extension-settings.json', version: 1 };
const REDRAW_REQUEST_FILE: StoredFile = { name: 'device.redraw-request.json', version: 1 };
const REDRAW_REQUEST_LIFETIME_MS = 10_000;

export function readExtensionSettings(fileStorage: FileStorage): Promise<ExtensionSettings | null> {
  return readStoredFile<ExtensionSettings>(fileStorage, SETTINGS_FILE);
}

export function writeExtensionSettings(
  fileStorage: FileStorage,
  settings: ExtensionSettings,
): Promise<void> {
  return writeStoredFile(fileStorage, SETTINGS_FILE, settings);
}

/**
 * Marks the next timelines as the result of a tap or a save, which must not wait for the network.
 * WidgetKit does not tell the extension why it asks for a timeline.
 */
export function writeRedrawRequest({ fileStorage, clock }: RedrawServices): Promise<void> {
  return writeStoredFile(fileStorage, REDRAW_REQUEST_FILE, clock.getNow().getTime());
}

export async function isRedrawRequested({ fileStorage, clock }: RedrawServices): Promise<boolean> {
  const requestedAt = (await readStoredFile<number>(fileStorage, REDRAW_REQUEST_FILE)) ?? 0;
  // The absolute value keeps a clock that was set back from suspending refreshes.
  return Math.abs(clock.getNow().getTime() - requestedAt) < REDRAW_REQUEST_LIFETIME_MS;
}
