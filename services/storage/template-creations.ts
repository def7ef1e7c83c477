import type { ProjectConfiguration } from '@/engine/configuration';
import type { FileServices } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

type TemplateTarget = Pick<ProjectConfiguration, 'provider' | 'templateKey'>;

function getKeyFile({ provider, templateKey }: TemplateTarget): StoredFile {
  return { name: `template-key.${provider}.${templateKey}.json`, version: 1 };
}

export function getAttemptFile(idempotencyKey: string): StoredFile {
  return { name: `template-attempt.${idempotencyKey}.json`, version: 1 };
}

/**
 * Resolves to the same key for `target` until it is released, so that a failure, a restart or a
 * discarded draft leads back to the same table.
 */
export async function acquireIdempotencyKey(
  { fileStorage }: FileServices,
  target: TemplateTarget,
  createKey: () => string,
): Promise<string> {
  const keyFile = getKeyFile(target);
  const idempotencyKey = (await readStoredFile<string>(fileStorage, keyFile)) ?? createKey();
  await writeStoredFile(fileStorage, keyFile, idempotencyKey);
  return idempotencyKey;
}

/** Makes the next project for `target` create its own table. Does nothing without a stored key. */
export async function releaseIdempotencyKey(
  { fileStorage }: FileServices,
  target: TemplateTarget,
): Promise<void> {
  const keyFile = getKeyFile(target);
  const idempotencyKey = await readStoredFile<string>(fileStorage, keyFile);
  if (idempotencyKey !== null) {
    await fileStorage.deleteFile(keyFile.name);
    await fileStorage.deleteFile(getAttemptFile(idempotencyKey).name);
  }
}
