import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import type { RefreshControlProps } from 'react-native';

import { API_KEY, DEVICE_KEY } from '@/hooks/query-keys';
import { useRetrySaves } from '@/hooks/use-project-saves';
import { useProjectsPull } from '@/hooks/use-projects';
import { useServices } from '@/hooks/use-services';
import { usePublishFileChange } from '@/hooks/use-snapshot';
import { useTheme } from '@/hooks/use-theme';
import { refreshProject } from '@/services/sync/refresh-project';

/**
 * Returns the props of a RefreshControl that sends the queued saves, pulls every project, and
 * fetches the sources of `projectIds` only.
 */
export function usePullToRefresh(projectIds: readonly string[]): RefreshControlProps {
  const services = useServices();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const { refetch: pullProjects } = useProjectsPull();
  const retrySaves = useRetrySaves();
  const publishFileChange = usePublishFileChange();

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      // An offline pull stays paused until reconnection, and the indicator with it.
      if (!onlineManager.isOnline()) {
        return;
      }
      retrySaves();
      void queryClient.invalidateQueries({ queryKey: API_KEY });
      await Promise.all([
        pullProjects(),
        ...projectIds.map((projectId) => refreshProject(services, projectId, { mode: 'app' })),
      ]);
      await publishFileChange(DEVICE_KEY);
    },
    onError: (error) => services.crashReporter.reportError(error),
  });

  return {
    refreshing: isPending,
    onRefresh: () => mutate(),
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surfaceRaised,
  };
}
