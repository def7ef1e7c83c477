import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import type { Provider } from '@/engine/configuration';
import { useServices } from '@/hooks/use-services';
import { getSourceKey } from '@/hooks/use-source-files';
import type { SourceLocation } from '@/services/sources/source-provider';
import { type Snapshot, writeFullSnapshot } from '@/services/storage/snapshots';
import { getSourceLocation } from '@/services/storage/source-location';
import { fetchSnapshot } from '@/services/sync/fetch-snapshot';

interface SourceTable {
  readonly query: UseQueryResult<Snapshot>;
  readonly fetchedRowCount: number;
  /** Leaves the query idle and without data. Unmounting and a change of location also cancel. */
  readonly cancel: () => void;
}

/** Fetches the table at a location that no saved project has yet. A null `location` waits. */
export function useSourceTable(provider: Provider, location: SourceLocation | null): SourceTable {
  const services = useServices();
  const queryClient = useQueryClient();
  const [fetchedRowCount, setFetchedRowCount] = useState(0);
  const queryKey = [...getSourceKey(provider), 'table', location && getSourceLocation(location)];

  function fetchTable(sourceLocation: SourceLocation, signal: AbortSignal): Promise<Snapshot> {
    setFetchedRowCount(0);
    const options = { signal, onProgress: setFetchedRowCount };
    return fetchSnapshot(services, { ...sourceLocation, provider }, options);
  }

  const query = useQuery({
    queryKey,
    queryFn: location === null ? skipToken : ({ signal }) => fetchTable(location, signal),
    // Offline, the user expects an error, not a paused spinner.
    networkMode: 'always',
    // The table must not change under an open editor, nor stay in memory after it.
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, fetchedRowCount, cancel: () => void queryClient.cancelQueries({ queryKey }) };
}

/**
 * Stores a table from `useSourceTable` as a project's full snapshot. Call it before the save that
 * gives the project this location, which then derives the widgets' data without another fetch.
 */
export function useStoreSnapshot(): UseMutationResult<
  void,
  Error,
  { readonly projectId: string; readonly snapshot: Snapshot }
> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ projectId, snapshot }) => writeFullSnapshot(services, projectId, snapshot),
    // A mutation keeps its variables, and so the table, until it is garbage-collected.
    gcTime: 0,
  });
}
