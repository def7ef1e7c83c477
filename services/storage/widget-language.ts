import type { FileServices } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

// The widget process cannot read the app's preferences. A `device.` file survives a sign-out.
const LANGUAGE_FILE: StoredFile = { name: 'device.widget-language.json', version: 1 };

export function readWidgetLanguage({ fileStorage }: FileServices): Promise<string | null> {
  return readStoredFile(fileStorage, LANGUAGE_FILE);
}

/** A null `language` follows the device. */
export function writeWidgetLanguage(
  { fileStorage }: FileServices,
  language: string | null,
): Promise<void> {
  return writeStoredFile(fileStorage, LANGUAGE_FILE, language);
}
