import {
  type QueryKey,
  replaceEqualDeep,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { ProjectLocation, Snapshot } from '@/services/storage/snapshots';
import { getSourceLocation } from '@/services/storage/source-location';
import {
  loadFullSnapshot,
  loadLatestSnapshot,
  loadWidgetSnapshot,
} from '@/services/sync/load-snapshot';

const SNAPSHOT_LOADERS = {
  full: loadFullSnapshot,
  latest: loadLatestSnapshot,
  widget: loadWidgetSnapshot,
};

export type SnapshotKind = keyof typeof SNAPSHOT_LOADERS;

/** The prefix of every query on the files that a project's refresh writes. */
function getProjectDataKey(projectId: string | undefined): QueryKey {
  return [...DEVICE_KEY, 'projectData', projectId];
}

/** The prefix of the queries that a tap affects. None of them reads a snapshot's rows. */
export function getProjectActivityKey(projectId: string): QueryKey {
  return [...getProjectDataKey(projectId), 'activity'];
}

/** The default structural sharing copies a changed row, and loses a column named `__proto__`. */
function keepEqualSnapshot(previous: unknown, next: unknown): unknown {
  return replaceEqualDeep(previous, next) === previous ? previous : next;
}

/** The data is null when `project` is null, or has not been fetched on this device. */
export function useSnapshot(
  project: ProjectLocation | null,
  kind: SnapshotKind,
): UseQueryResult<Snapshot | null> {
  const services = useServices();
  return useQuery({
    queryKey: [
      ...getProjectDataKey(project?.id),
      'snapshot',
      kind,
      project && getSourceLocation(project),
    ],
    queryFn: async () => project && SNAPSHOT_LOADERS[kind](services, project),
    structuralSharing: keepEqualSnapshot,
  });
}

/** The cached table with every column, which the editor works from. */
export function useFullSnapshot(project: ProjectLocation | null): UseQueryResult<Snapshot | null> {
  return useSnapshot(project, 'full');
}

/** Returns a function that shows changed files: it reloads `queryKey` and redraws the widgets. */
export function usePublishFileChange(): (queryKey: QueryKey) => Promise<void> {
  const { homeScreen, crashReporter } = useServices();
  const queryClient = useQueryClient();
  return async (queryKey) => {
    // A query's first read is not restarted by an invalidation, and may predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
    homeScreen.redrawWidgets().catch(crashReporter.reportError);
  };
}
