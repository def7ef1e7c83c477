import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Project } from '@/engine/configuration';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { getRefreshMutationKey } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { usePublishFileChange } from '@/hooks/use-snapshot';
import { hasSourceErrorCode } from '@/services/sources/source-error';
import type { NewCell } from '@/services/sources/source-provider';
import { getSourceLocation } from '@/services/storage/source-location';
import { refreshAfterSourceChange } from '@/services/sync/refresh-project';

/**
 * Adds a row at the source, with no retry and no queue. A refresh follows a success, and also an
 * `unconfirmed` failure, so that the user can see whether the row arrived before trying again.
 */
export function useAppendRow(project: Project): UseMutationResult<void, Error, readonly NewCell[]> {
  const services = useServices();
  const publishFileChange = usePublishFileChange();
  const { mutate: startRefresh } = useMutation({
    mutationKey: getRefreshMutationKey(project.id),
    mutationFn: () => refreshAfterSourceChange(services, project.id),
    onError: services.crashReporter.reportError,
    onSettled: () => publishFileChange(DEVICE_KEY),
  });
  return useMutation({
    mutationFn: (cells) =>
      services.sources[project.provider].appendRow(getSourceLocation(project), cells),
    onSettled: (_result, error) => {
      if (error === null || hasSourceErrorCode(error, 'unconfirmed')) {
        startRefresh();
      }
    },
  });
}
