import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Project } from '@/engine/configuration';
import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { loadProjects } from '@/services/projects/load-projects';

const PROJECTS_KEY = [...DEVICE_KEY, 'projects'];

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
