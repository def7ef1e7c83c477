import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { EditorProject } from '@/hooks/use-editor';
import { useRefreshProject } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { getProjectActivityKey, useFullSnapshot } from '@/hooks/use-snapshot';
import { useSourceTable } from '@/hooks/use-source-table';
import type { SourceLocation } from '@/services/sources/source-provider';
import { readCellWrites } from '@/services/storage/cell-writes';
import type { Snapshot } from '@/services/storage/snapshots';
import { getSourceLocation, isSameLocation } from '@/services/storage/source-location';
import { applyCellWrites } from '@/services/sync/apply-cell-writes';
import type { SheetSettings } from '@/stores/editor-store';

export interface EditorSource {
  /** The requested sheet and header row; null for the project's own. */
  readonly sheet: SheetSettings | null;
  readonly requestSheet: (sheet: SheetSettings | null) => void;
  readonly location: SourceLocation;
  /** The table at `location`, once it is available. */
  readonly snapshot: Snapshot | null;
  readonly isLoading: boolean;
  readonly fetchedRowCount: number;
  readonly error: Error | null;
  readonly reload: () => void;
  readonly cancel: () => void;
}

/** Adds the toggles that were made after `snapshot` was fetched, as the widget does. */
function useToggledSnapshot(projectId: string, snapshot: Snapshot | null): Snapshot | null {
  const services = useServices();
  const { data: writes } = useQuery({
    queryKey: [...getProjectActivityKey(projectId), 'cellWrites'],
    queryFn: () => readCellWrites(services, projectId),
  });
  return useMemo(
    () => snapshot && { ...snapshot, table: applyCellWrites(snapshot, writes ?? []) },
    [snapshot, writes],
  );
}

/** Reads a saved location from the device's snapshot, and an unsaved one from the source. */
export function useEditorSource(project: EditorProject): EditorSource {
  const [sheet, requestSheet] = useState<SheetSettings | null>(null);
  const location = getSourceLocation({ ...project, ...sheet });
  const isSaved = !project.isNew && isSameLocation(location, project);
  const cachedSnapshot = useFullSnapshot(isSaved ? project : null);
  const toggledSnapshot = useToggledSnapshot(project.id, cachedSnapshot.data ?? null);
  const projectRefresh = useRefreshProject(project.id);
  const { query, ...sourceFetch } = useSourceTable(project.provider, isSaved ? null : location);

  const lacksColumns =
    isSaved && !cachedSnapshot.isPending && cachedSnapshot.data?.keptColumns !== null;
  const refreshProject = useEffectEvent(() => projectRefresh.refresh());
  useEffect(() => {
    if (lacksColumns) {
      refreshProject();
    }
  }, [lacksColumns]);

  const request = { sheet, requestSheet, location };
  if (!isSaved) {
    return {
      ...request,
      ...sourceFetch,
      snapshot: query.data ?? null,
      isLoading: query.isFetching,
      error: query.error,
      reload: () => void query.refetch({ cancelRefetch: false }),
    };
  }
  return {
    ...request,
    snapshot: toggledSnapshot,
    isLoading: cachedSnapshot.isPending || projectRefresh.isRefreshing,
    fetchedRowCount: projectRefresh.fetchedRowCount,
    error: projectRefresh.error ?? cachedSnapshot.error,
    reload: projectRefresh.refresh,
    cancel: projectRefresh.cancel,
  };
}

/** Tests whether the latest read failed or found no columns. */
export function hasSourceFailed({ isLoading, error, snapshot }: EditorSource): boolean {
  return !isLoading && (error !== null || snapshot?.table.columns.length === 0);
}
