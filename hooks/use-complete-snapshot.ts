import { useEffect, useEffectEvent } from 'react';

import type { Project } from '@/engine/configuration';
import { type ProjectRefresh, useRefreshProject } from '@/hooks/use-refresh';
import { type SnapshotKind, useSnapshot } from '@/hooks/use-snapshot';
import type { Snapshot } from '@/services/storage/snapshots';

interface CompleteSnapshot extends ProjectRefresh {
  /** Null until the device has a snapshot with every column. */
  readonly snapshot: Snapshot | null;
}

/** Refreshes the project once when its snapshot is absent or has only the widgets' columns. */
export function useCompleteSnapshot(project: Project, kind: SnapshotKind): CompleteSnapshot {
  const { data, isPending, error } = useSnapshot(project, kind);
  const projectRefresh = useRefreshProject(project.id);
  const snapshot = data?.keptColumns === null ? data : null;
  const needsRefresh = !isPending && snapshot === null;
  const refreshProject = useEffectEvent(() => projectRefresh.refresh());

  useEffect(() => {
    if (needsRefresh) {
      refreshProject();
    }
  }, [needsRefresh]);

  return { ...projectRefresh, snapshot, error: projectRefresh.error ?? error };
}
