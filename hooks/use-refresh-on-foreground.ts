import { useIsFetching, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { DEVICE_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { usePublishFileChange } from '@/hooks/use-snapshot';
import { refreshDueProjects } from '@/services/sync/refresh-project';

const DUE_PROJECTS_KEY = [...SYNC_KEY, 'dueProjects'];

/** Android skips the background task while the app is in front. */
const CHECK_INTERVAL_MS = 5 * millisecondsInMinute;

/** Sends pending toggles and refreshes due projects at launch, foregrounding and reconnection. */
export function useRefreshOnForeground(): void {
  const services = useServices();
  const publishFileChange = usePublishFileChange();
  useQuery({
    queryKey: DUE_PROJECTS_KEY,
    queryFn: async () => {
      await refreshDueProjects(services, {
        mode: 'app',
        onProjectChange: () => publishFileChange(DEVICE_KEY),
      }).catch(services.crashReporter.reportError);
      return null;
    },
    refetchOnMount: 'always',
    refetchInterval: CHECK_INTERVAL_MS,
  });
}

export function useIsRefreshingDueProjects(): boolean {
  return useIsFetching({ queryKey: DUE_PROJECTS_KEY }) > 0;
}
