import type { Project, Widget } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import type { SourceLocation } from '@/services/sources/source-provider';
import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { isSameLocation } from '@/services/storage/source-location';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

/** A table as one fetch returned it. */
export interface Snapshot {
  readonly location: SourceLocation;
  /** `owner` marks the owner's upload, on the device of a collaborator without source access. */
  readonly origin: 'source' | 'owner';
  /** When the fetch started, in epoch milliseconds. Later changes at the source may be absent. */
  readonly fetchedAt: number;
  /** The columns that were requested; null for all. The table says nothing about the others. */
  readonly keptColumns: readonly string[] | null;
  /** The columns that the row ids ignore. */
  readonly toggleColumns: readonly string[];
  readonly table: Table;
}

/** Holds only the columns that the views use, so that the iOS extension can load it. */
export interface WidgetSnapshot extends Snapshot {
  /** The widgets whose views chose `keptColumns`. */
  readonly widgets: readonly Widget[];
}

/** Describes the widget snapshot, so that scheduling and status load no rows. */
export interface SnapshotSummary extends Omit<Snapshot, 'table'> {
  readonly rowCount: number;
  /** The full snapshot comes from the same fetch. A background refresh does not write it. */
  readonly isFullSnapshotCurrent: boolean;
}

export type ProjectLocation = SourceLocation & Pick<Project, 'id'>;

type SnapshotFileKind = 'full-snapshot' | 'widget-snapshot' | 'snapshot-summary';

function getSnapshotFile(projectId: string, kind: SnapshotFileKind): StoredFile {
  return { name: getProjectFileName(projectId, `${kind}.json`), version: 1 };
}

/** A file from before a change of file, sheet or header row counts as missing. */
async function readSnapshotFile<Data extends Pick<Snapshot, 'location'>>(
  { fileStorage }: FileServices,
  project: ProjectLocation,
  kind: SnapshotFileKind,
): Promise<Data | null> {
  const data = await readStoredFile<Data>(fileStorage, getSnapshotFile(project.id, kind));
  return data?.location && isSameLocation(data.location, project) ? data : null;
}

export function readFullSnapshot(
  services: FileServices,
  project: ProjectLocation,
): Promise<Snapshot | null> {
  return readSnapshotFile(services, project, 'full-snapshot');
}

export function readWidgetSnapshot(
  services: FileServices,
  project: ProjectLocation,
): Promise<WidgetSnapshot | null> {
  return readSnapshotFile(services, project, 'widget-snapshot');
}

export function readSnapshotSummary(
  services: FileServices,
  project: ProjectLocation,
): Promise<SnapshotSummary | null> {
  return readSnapshotFile(services, project, 'snapshot-summary');
}

export function writeFullSnapshot(
  { fileStorage }: FileServices,
  projectId: string,
  snapshot: Snapshot,
): Promise<void> {
  return writeStoredFile(fileStorage, getSnapshotFile(projectId, 'full-snapshot'), snapshot);
}

/** Writes the summary last, so that it never describes data that a failed write left out. */
export async function writeWidgetSnapshot(
  { fileStorage }: FileServices,
  projectId: string,
  snapshot: WidgetSnapshot,
  { isFullSnapshotCurrent }: Pick<SnapshotSummary, 'isFullSnapshotCurrent'>,
): Promise<void> {
  const { table, widgets: _widgets, ...details } = snapshot;
  const summary: SnapshotSummary = {
    ...details,
    rowCount: table.rows.length,
    isFullSnapshotCurrent,
  };
  await writeStoredFile(fileStorage, getSnapshotFile(projectId, 'widget-snapshot'), snapshot);
  await writeStoredFile(fileStorage, getSnapshotFile(projectId, 'snapshot-summary'), summary);
}

export function deleteFullSnapshot(
  { fileStorage }: FileServices,
  projectId: string,
): Promise<void> {
  return fileStorage.deleteFile(getSnapshotFile(projectId, 'full-snapshot').name);
}

export function deleteSnapshotSummary(
  { fileStorage }: FileServices,
  projectId: string,
): Promise<void> {
  return fileStorage.deleteFile(getSnapshotFile(projectId, 'snapshot-summary').name);
}
