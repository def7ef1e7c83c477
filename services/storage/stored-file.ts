import { escapeNonAscii } from '@/services/storage/escape-non-ascii';
import type { FileStorage } from '@/services/widget-services';

/** A JSON file on the device. A change to its data's shape needs a new version and a migration. */
export interface StoredFile {
  readonly name: string;
  readonly version: number;
}

interface Envelope<Data> {
  readonly version: number;
  readonly data: Data;
}

/** The device refused a write, usually because its disk is full. */
export class StorageError extends Error {
  constructor(fileName: string, cause: unknown) {
    super(`Writing the file "${fileName}" failed`, { cause });
    this.name = 'StorageError';
  }
}

/** Resolves to null when the file is missing, is not valid JSON or has another version. */
export async function readStoredFile<Data>(
  fileStorage: FileStorage,
  file: StoredFile,
): Promise<Data | null> {
  const content = await fileStorage.readFile(file.name);
  if (content === null) {
    return null;
  }
  try {
    const envelope: Envelope<Data> = JSON.parse(content);
    return envelope.version === file.version ? (envelope.data ?? null) : null;
  } catch {
    return null;
  }
}

export async function writeStoredFile<Data>(
  fileStorage: FileStorage,
  file: StoredFile,
  data: Data,
): Promise<void> {
  const envelope: Envelope<Data> = { version: file.version, data };
  try {
    await fileStorage.writeFile(file.name, escapeNonAscii(JSON.stringify(envelope)));
  } catch (error) {
    throw new StorageError(file.name, error);
  }
}
