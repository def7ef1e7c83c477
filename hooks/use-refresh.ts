import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { getProjectActivityKey, usePublishFileChange } from '@/hooks/use-snapshot';
import { refreshProject } from '@/services/sync/refresh-project';
import {
  createFailureError,
  loadRefreshStatus,
  type RefreshStatus,
} from '@/services/sync/refresh-status';
import { dismissWriteRefusals } from '@/services/sync/toggle-cell';

export interface ProjectRefresh {
  readonly refresh: () => void;
  readonly cancel: () => void;
  /** `cancel` affects only a refresh that this hook started. */
  readonly canCancel: boolean;
  /** Also true while another screen's refresh of this project runs. */
  readonly isRefreshing: boolean;
  readonly fetchedRowCount: number;
  /** Why this hook's latest refresh failed, for `useErrorMessage`. */
  readonly error: Error | null;
}

export function getRefreshMutationKey(projectId: string): string[] {
  return ['refreshProject', projectId];
}

/** Loads no rows, so a list of projects can use it in each item. */
export function useRefreshStatus(projectId: string): UseQueryResult<RefreshStatus> {
  const services = useServices();
  return useQuery({
    queryKey: [...getProjectActivityKey(projectId), 'status'],
    queryFn: () => loadRefreshStatus(services, projectId),
  });
}

export function useRefreshProject(projectId: string): ProjectRefresh {
  const services = useServices();
  const publishFileChange = usePublishFileChange();
  const [fetchedRowCount, setFetchedRowCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  const mutationKey = getRefreshMutationKey(projectId);
  const isRefreshing = useIsMutating({ mutationKey }) > 0;

  const { mutate, error, isPending } = useMutation({
    mutationKey,
    mutationFn: async (signal: AbortSignal) => {
      const options = { mode: 'app', signal, onProgress: setFetchedRowCount } as const;
      // The refresh may be waiting for another one, which this signal does not abort.
      const cancellation = new Promise<null>((resolve) => {
        signal.addEventListener('abort', () => resolve(null));
      });
      const status = await Promise.race([
        refreshProject(services, projectId, options),
        cancellation,
      ]);
      if (status?.cause) {
        throw createFailureError(status.cause);
      }
    },
    // The refresh also pulled the configuration, which other queries hold.
    onSettled: () => publishFileChange(DEVICE_KEY),
  });

  const refresh = useCallback(() => {
    if (!isRefreshing) {
      controllerRef.current = new AbortController();
      setFetchedRowCount(0);
      mutate(controllerRef.current.signal);
    }
  }, [isRefreshing, mutate]);

  return {
    refresh,
    cancel: () => controllerRef.current?.abort(),
    canCancel: isPending,
    isRefreshing,
    fetchedRowCount,
    error,
  };
}

/** Clears `RefreshStatus.writeRefusal`, and with it the widgets' warning. */
export function useDismissWriteRefusal(projectId: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  const publishFileChange = usePublishFileChange();
  return useMutation({
    mutationFn: () => dismissWriteRefusals(services, projectId),
    onSuccess: () => publishFileChange(getProjectActivityKey(projectId)),
  });
}
