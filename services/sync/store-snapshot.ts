import type { Project } from '@/engine/configuration';
import { selectColumns } from '@/engine/table/columns';
import { getUsedColumns } from '@/engine/views/used-columns';
import { withLease } from '@/services/storage/lease';
import {
  deleteFullSnapshot,
  readFullSnapshot,
  readSnapshotSummary,
  type Snapshot,
  type SnapshotSummary,
  type WidgetSnapshot,
  writeFullSnapshot,
  writeWidgetSnapshot,
} from '@/services/storage/snapshots';
import { coversWidgets } from '@/services/sync/snapshot-coverage';
import { FILE_LEASE_MS, getNowMs } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

function createWidgetSnapshot(snapshot: Snapshot, { widgets }: Project): WidgetSnapshot {
  if (snapshot.keptColumns !== null) {
    return { ...snapshot, widgets };
  }
  const keptColumns = getUsedColumns(widgets);
  return { ...snapshot, widgets, keptColumns, table: selectColumns(snapshot.table, keptColumns) };
}

function withSnapshotLease<Result>(
  services: PlatformServices,
  project: Project,
  task: () => Promise<Result>,
): Promise<Result> {
  return withLease(services, `snapshot.${project.id}`, FILE_LEASE_MS, task);
}

/** Resolves to the new widget snapshot, or to null when a later fetch is already stored. */
export function storeSnapshot(
  services: PlatformServices,
  project: Project,
  snapshot: Snapshot,
): Promise<WidgetSnapshot | null> {
  return withSnapshotLease(services, project, async () => {
    const summary = await readSnapshotSummary(services, project);
    // The owner's current upload can hide rows of an earlier one that had a later fetch time.
    const lastFetchedAt = summary?.origin === 'source' ? summary.fetchedAt : 0;
    // A time in the future means that the clock was set back.
    if (lastFetchedAt > snapshot.fetchedAt && lastFetchedAt <= getNowMs(services)) {
      return null;
    }
    const isFullSnapshotCurrent = snapshot.keptColumns === null;
    if (isFullSnapshotCurrent) {
      await writeFullSnapshot(services, project.id, snapshot);
    } else if (snapshot.origin === 'owner') {
      // Otherwise the app would go on showing what this user last fetched.
      await deleteFullSnapshot(services, project.id);
    }
    const widgetSnapshot = createWidgetSnapshot(snapshot, project);
    await writeWidgetSnapshot(services, project.id, widgetSnapshot, { isFullSnapshotCurrent });
    return widgetSnapshot;
  });
}

/** Another member's view can use a column that was added at the source after this device's fetch. */
function hasNewColumns(
  fullSnapshot: Snapshot,
  summary: SnapshotSummary,
  project: Project,
): boolean {
  const fetchedNames = fullSnapshot.table.columns.map((column) => column.name);
  const keptColumns = [...fetchedNames, ...(summary.keptColumns ?? [])];
  return coversWidgets({ keptColumns }, project.widgets);
}

/** Rebuilds the widget snapshot from the full one when the views need more than it holds. */
export function deriveWidgetSnapshot(services: PlatformServices, project: Project): Promise<void> {
  return withSnapshotLease(services, project, async () => {
    const summary = await readSnapshotSummary(services, project);
    if (summary !== null && coversWidgets(summary, project.widgets)) {
      return;
    }
    const fullSnapshot = await readFullSnapshot(services, project);
    if (
      fullSnapshot !== null &&
      (summary === null || hasNewColumns(fullSnapshot, summary, project))
    ) {
      await writeWidgetSnapshot(services, project.id, createWidgetSnapshot(fullSnapshot, project), {
        // When a background refresh had newer rows, the app stays due to fetch them again.
        isFullSnapshotCurrent: summary?.isFullSnapshotCurrent ?? true,
      });
    }
  });
}
