import { useQuery } from '@tanstack/react-query';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { loadProjects } from '@/services/projects/load-projects';
import { isPending, readCellWrites } from '@/services/storage/cell-writes';
import type { PlatformServices } from '@/services/widget-services';

async function countPendingWrites(services: PlatformServices): Promise<number> {
  const projects = await loadProjects(services);
  const writes = await Promise.all(projects.map(({ id }) => readCellWrites(services, id)));
  return writes.flat().filter(isPending).length;
}

/** The toggles that have not reached their source, counted each time `isEnabled` becomes true. */
export function usePendingWriteCount(isEnabled: boolean): number {
  const services = useServices();
  const { data: writeCount } = useQuery({
    queryKey: [...DEVICE_KEY, 'pendingWriteCount'],
    queryFn: () => countPendingWrites(services),
    enabled: isEnabled,
    staleTime: 0,
  });
  return writeCount ?? 0;
}
