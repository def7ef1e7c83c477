import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Project } from '@/engine/configuration';
import { DEVICE_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { usePublishProjectChanges } from '@/hooks/use-project-changes';
import { useServices } from '@/hooks/use-services';
import { loadProjects } from '@/services/projects/load-projects';
import { pullProject, pullProjects } from '@/services/projects/pull-projects';

export const PROJECTS_KEY = [...DEVICE_KEY, 'projects'];
export const PROJECTS_PULL_KEY = [...SYNC_KEY, 'projects'];

/** The cached projects with the queued saves applied. `useProjectsPull` keeps them current. */
export function useProjects(): UseQueryResult<Project[]> {
  const services = useServices();
  return useQuery({ queryKey: PROJECTS_KEY, queryFn: () => loadProjects(services) });
}

/** Its data is null when the project was removed or is not on this device. */
export function useProject(projectId: string): UseQueryResult<Project | null> {
  const services = useServices();
  return useQuery({
    queryKey: PROJECTS_KEY,
    queryFn: () => loadProjects(services),
    select: (projects) => projects.find(({ id }) => id === projectId) ?? null,
  });
}

/** Fetches the server's projects into the cache. Its data is the ids of those that changed. */
export function useProjectsPull(): UseQueryResult<string[]> {
  const services = useServices();
  const publishProjectChanges = usePublishProjectChanges();
  return useQuery({
    queryKey: PROJECTS_PULL_KEY,
    queryFn: async () => {
      const changedIds = await pullProjects(services);
      await publishProjectChanges(changedIds);
      return changedIds;
    },
  });
}

/**
 * Returns a function that starts fetching a project that has changed on the server, and publishes
 * it. A failure needs no message, because the next pull or refresh fetches the same change.
 */
export function usePullProject(projectId: string): () => void {
  const services = useServices();
  const publishProjectChanges = usePublishProjectChanges();
  const { mutate } = useMutation({
    // Of two overlapping pulls, the cache would drop the later response.
    scope: { id: `pull-${projectId}` },
    mutationFn: async () => {
      await pullProject(services, projectId);
      await publishProjectChanges([projectId]);
    },
  });
  return () => mutate();
}
