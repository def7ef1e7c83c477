import { isOutcomeUnknown } from '@/services/sources/source-client';
import { SourceError } from '@/services/sources/source-error';
import type { TemplateTableRequest } from '@/services/sources/source-provider';
import type { Clock } from '@/services/widget-services';

/** Neither Drive nor Notion states how long a new file takes to appear in its search results. */
const MAX_SEARCH_INDEX_DELAY_MS = 5 * 60_000;

export interface TemplateFileApi<File> {
  /** Searches for the file of an earlier request with the same `idempotencyKey`. */
  findFile(request: TemplateTableRequest): Promise<File | null>;
  createFile(request: TemplateTableRequest): Promise<File>;
}

interface Attempt<File> {
  /** Epoch milliseconds. From then on, a search that finds no file shows that none exists. */
  readonly indexedAt: number;
  /** Null when the response was lost, so that a file may exist. */
  readonly file: File | null;
}

/**
 * Returns a function that creates one file for each `idempotencyKey`, at a provider where only a
 * search can find an earlier one. It rejects with `unconfirmed` while that search is inconclusive.
 */
export function deduplicateFileCreation<File>(
  clock: Clock,
  api: TemplateFileApi<File>,
): (request: TemplateTableRequest) => Promise<File> {
  const attemptsByKey = new Map<string, Attempt<File>>();

  function recordAttempt({ idempotencyKey }: TemplateTableRequest, file: File | null): void {
    const indexedAt = clock.getNow().getTime() + MAX_SEARCH_INDEX_DELAY_MS;
    attemptsByKey.set(idempotencyKey, { indexedAt, file });
  }

  function getUnindexedAttempt({ idempotencyKey }: TemplateTableRequest): Attempt<File> | null {
    const attempt = attemptsByKey.get(idempotencyKey);
    return attempt && clock.getNow().getTime() < attempt.indexedAt ? attempt : null;
  }

  return async (request) => {
    const unindexedAttempt = getUnindexedAttempt(request);
    const existingFile = unindexedAttempt?.file ?? (await api.findFile(request));
    if (existingFile !== null) {
      return existingFile;
    }
    if (unindexedAttempt !== null) {
      throw new SourceError(
        'unconfirmed',
        `The search index may still lack the file of idempotencyKey ${request.idempotencyKey}`,
      );
    }
    try {
      const file = await api.createFile(request);
      recordAttempt(request, file);
      return file;
    } catch (error) {
      if (isOutcomeUnknown(error)) {
        recordAttempt(request, null);
      }
      throw error;
    }
  };
}
