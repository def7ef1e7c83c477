import { useRef, useState } from 'react';

import type { Project } from '@/engine/configuration';
import { countMatchingRows } from '@/engine/rows/new-row';
import type { NewCell } from '@/engine/table/table';
import { useAppendRow } from '@/hooks/use-append-row';
import { useRefreshProject, useRefreshStatus } from '@/hooks/use-refresh';
import { useFullSnapshot } from '@/hooks/use-snapshot';
import { hasSourceErrorCode } from '@/services/sources/source-error';

export type ArrivalStatus = 'checking' | 'found' | 'missing' | 'unknown';

interface RowSubmission {
  readonly submitRow: (cells: readonly NewCell[], onSuccess: () => void) => void;
  readonly isPending: boolean;
  /** Why the latest attempt certainly added no row. */
  readonly error: Error | null;
  readonly clearError: () => void;
  /** What the source shows of the last unconfirmed attempt; null when there was none. */
  readonly arrivalStatus: ArrivalStatus | null;
  readonly checkArrival: () => void;
}

interface UnconfirmedAttempt {
  readonly cells: readonly NewCell[];
  readonly previousMatchCount: number;
}

/** Appends a row, and looks for it in the refreshed snapshot when the source does not confirm it. */
export function useRowSubmission(project: Project): RowSubmission {
  const { mutate, isPending, error, reset } = useAppendRow(project);
  const { refresh, isRefreshing } = useRefreshProject(project.id);
  const table = useFullSnapshot(project).data?.table;
  const refreshStatus = useRefreshStatus(project.id).data?.status;
  const [attempt, setAttempt] = useState<UnconfirmedAttempt | null>(null);
  // `isPending` changes only with the next render, which a double tap can precede.
  const isSubmittingRef = useRef(false);

  function countMatches(cells: readonly NewCell[]): number {
    return table ? countMatchingRows(table, cells) : 0;
  }

  function submitRow(cells: readonly NewCell[], onSuccess: () => void): void {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    const previousMatchCount = countMatches(cells);
    mutate(cells, {
      onSuccess,
      onError: (failure) => {
        isSubmittingRef.current = false;
        if (hasSourceErrorCode(failure, 'unconfirmed')) {
          setAttempt({ cells, previousMatchCount });
        }
      },
    });
  }

  function getArrivalStatus({ cells, previousMatchCount }: UnconfirmedAttempt): ArrivalStatus {
    if (isRefreshing) {
      return 'checking';
    }
    if (countMatches(cells) > previousMatchCount) {
      return 'found';
    }
    return refreshStatus === 'ok' ? 'missing' : 'unknown';
  }

  return {
    submitRow,
    isPending,
    error: hasSourceErrorCode(error, 'unconfirmed') ? null : error,
    clearError: reset,
    arrivalStatus: attempt && getArrivalStatus(attempt),
    checkArrival: refresh,
  };
}
