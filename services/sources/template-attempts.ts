import { isOutcomeUnknown } from '@/services/sources/source-client';
import { SourceError } from '@/services/sources/source-error';
import type { TemplateTableRequest } from '@/services/sources/source-provider';
import { readStoredFile, writeStoredFile } from '@/services/storage/stored-file';
import { getAttemptFile } from '@/services/storage/template-creations';
import type { PlatformServices } from '@/services/widget-services';

/** Neither Drive nor Notion states how long a new file takes to appear in its search results. */
const MAX_SEARCH_INDEX_DELAY_MS = 5 * 60_000;

interface TemplateFileApi<File> {
  /** Searches for the file of an earlier request with the same `idempotencyKey`. */
  findFile(request: TemplateTableRequest): Promise<File | null>;
  createFile(request: TemplateTableRequest): Promise<File>;
}

interface Attempt<File> {
  /** Epoch milliseconds. From then on, a search that finds no file shows that none exists. */
  readonly indexedAt: number;
  /** Null until the response arrives: a file may or may not exist. */
  readonly file: File | null;
}

/**
 * Returns a function that creates one file for each `idempotencyKey`, at a provider where only a
 * search can find an earlier one. It rejects with `unconfirmed` while that search is inconclusive.
 */
export function deduplicateFileCreation<File>(
  { clock, fileStorage }: PlatformServices,
  api: TemplateFileApi<File>,
): (request: TemplateTableRequest) => Promise<File> {
  function recordAttempt(idempotencyKey: string, file: File | null): Promise<void> {
    const indexedAt = clock.getNow().getTime() + MAX_SEARCH_INDEX_DELAY_MS;
    return writeStoredFile(fileStorage, getAttemptFile(idempotencyKey), { indexedAt, file });
  }

  async function readUnindexedAttempt(idempotencyKey: string): Promise<Attempt<File> | null> {
    const attempt = await readStoredFile<Attempt<File>>(
      fileStorage,
      getAttemptFile(idempotencyKey),
    );
    return attempt && clock.getNow().getTime() < attempt.indexedAt ? attempt : null;
  }

  return async (request) => {
    const { idempotencyKey } = request;
    const unindexedAttempt = await readUnindexedAttempt(idempotencyKey);
    const existingFile = unindexedAttempt?.file ?? (await api.findFile(request));
    if (existingFile !== null) {
      return existingFile;
    }
    if (unindexedAttempt !== null) {
      throw new SourceError(
        'unconfirmed',
        `The search index may still lack the file of idempotencyKey ${idempotencyKey}`,
      );
    }

    // The app can be killed while the request is in flight.
    await recordAttempt(idempotencyKey, null);
    const file = await api.createFile(request).catch(async (error: unknown) => {
      if (!isOutcomeUnknown(error)) {
        await fileStorage.deleteFile(getAttemptFile(idempotencyKey).name);
      }
      throw error;
    });
    await recordAttempt(idempotencyKey, file);
    return file;
  };
}
