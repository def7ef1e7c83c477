import {
  deleteSnapshotSummary,
  type ProjectLocation,
  readFullSnapshot,
  readSnapshotSummary,
  readWidgetSnapshot,
  type Snapshot,
  type WidgetSnapshot,
} from '@/services/storage/snapshots';
import type { PlatformServices } from '@/services/widget-services';

/** Reads what widgets draw. A corrupt file makes the project due, so the next wake-up replaces it. */
export async function loadWidgetSnapshot(
  services: PlatformServices,
  project: ProjectLocation,
): Promise<WidgetSnapshot | null> {
  // The summary is written last, so reading it first cannot mistake a running write for corruption.
  const summary = await readSnapshotSummary(services, project);
  const snapshot = await readWidgetSnapshot(services, project);
  if (summary !== null && snapshot === null) {
    await deleteSnapshotSummary(services, project.id);
  }
  return snapshot;
}

/** Reads what the editor needs. A collaborator without source access has only the widget snapshot. */
export async function loadFullSnapshot(
  services: PlatformServices,
  project: ProjectLocation,
): Promise<Snapshot | WidgetSnapshot | null> {
  return (await readFullSnapshot(services, project)) ?? loadWidgetSnapshot(services, project);
}

/** Reads the rows that the widgets show, with every column unless a background refresh fetched them. */
export async function loadLatestSnapshot(
  services: PlatformServices,
  project: ProjectLocation,
): Promise<Snapshot | WidgetSnapshot | null> {
  const summary = await readSnapshotSummary(services, project);
  return summary?.isFullSnapshotCurrent === false
    ? loadWidgetSnapshot(services, project)
    : loadFullSnapshot(services, project);
}
