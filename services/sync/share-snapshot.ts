import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Project } from '@/engine/configuration';
import { hashText } from '@/engine/table/hash-text';
import { getSharedTable } from '@/engine/views/shared-table';
import { getUsedColumns } from '@/engine/views/used-columns';
import { hasStatus } from '@/services/api/api-error';
import { fetchProject } from '@/services/api/projects';
import {
  fetchSharedSnapshot,
  type SharedSnapshot,
  uploadSharedSnapshot,
} from '@/services/api/snapshots';
import { readSnapshotUpload, writeSnapshotUpload } from '@/services/storage/snapshot-uploads';
import { readSnapshotSummary, type Snapshot } from '@/services/storage/snapshots';
import { getSourceLocation } from '@/services/storage/source-location';
import { coversWidgets } from '@/services/sync/snapshot-coverage';
import { storeSnapshot } from '@/services/sync/store-snapshot';
import { getNowMs, getRequestTimeoutMs, type SyncRun } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

/** Just under 6 hours, so that each refresh of a project with that interval uploads. */
const MAX_UPLOAD_AGE_MS = 6 * millisecondsInHour - 5 * millisecondsInMinute;

export function isSharedByUser(project: Project): boolean {
  return project.role === 'owner' && project.isShared;
}

/** Copies field by field, because a table holds more than the views show, such as select options. */
function createSharedSnapshot(
  { clock, locale }: PlatformServices,
  project: Project,
  snapshot: Snapshot,
): SharedSnapshot {
  const table = getSharedTable(snapshot.table, project.widgets, { now: clock.getNow(), locale });
  return {
    columns: table.columns.map(
      ({ name, type, isComputed, numberFormat, hasMixedCurrencies, isYearless }) => ({
        name,
        type,
        isComputed,
        numberFormat,
        hasMixedCurrencies,
        isYearless,
      }),
    ),
    // A spreadsheet row's id is a hash of its cells, from which an unused cell could be guessed.
    rows: table.rows.map(({ cells, displayText, isTotal, isPossibleTotal }, index) => ({
      id: String(index),
      cells,
      displayText,
      isTotal,
      isPossibleTotal,
    })),
    fetchedAt: new Date(snapshot.fetchedAt).toISOString(),
    sourceRef: snapshot.location.sourceRef,
    sheetId: snapshot.location.sheetId,
  };
}

/**
 * The revision is part of the hash because it advances whenever the server deletes its snapshot.
 * Hashing row by row keeps a second copy of the table out of memory.
 */
function hashContent({ columns, rows }: SharedSnapshot, revision: number): string {
  return rows.reduce(
    (hash, row) => hashText(hash + JSON.stringify(row)),
    hashText(JSON.stringify([revision, columns])),
  );
}

/** Uploads what collaborators see of `snapshot`, unless the server has it or has refused it. */
export async function uploadOwnerSnapshot(
  services: PlatformServices,
  project: Project,
  snapshot: Snapshot,
  run: SyncRun,
): Promise<void> {
  const sharedSnapshot = createSharedSnapshot(services, project, snapshot);
  const contentHash = hashContent(sharedSnapshot, project.revision);
  const upload = await readSnapshotUpload(services, project.id);
  if (
    upload?.contentHash === contentHash &&
    (upload.isTooLarge || snapshot.fetchedAt - upload.fetchedAt < MAX_UPLOAD_AGE_MS)
  ) {
    return;
  }
  // An editor may have hidden data since this device last pulled the views.
  const timeoutMs = getRequestTimeoutMs(services, run);
  const serverProject = await fetchProject(services, project.id, project, timeoutMs);
  if (serverProject.revision !== project.revision) {
    return;
  }
  const nextUpload = { contentHash, fetchedAt: snapshot.fetchedAt };
  try {
    await uploadSharedSnapshot(
      services,
      project.id,
      sharedSnapshot,
      getRequestTimeoutMs(services, run),
    );
    await writeSnapshotUpload(services, project.id, nextUpload);
  } catch (error) {
    if (!hasStatus(error, 413)) {
      throw error;
    }
    await writeSnapshotUpload(services, project.id, { ...nextUpload, isTooLarge: true });
  }
}

/** Stores the owner's upload for a collaborator who cannot read the source. */
export async function downloadOwnerSnapshot(
  services: PlatformServices,
  project: Project,
  run: SyncRun,
): Promise<void> {
  const shared = await fetchSharedSnapshot(
    services,
    project.id,
    getRequestTimeoutMs(services, run),
  );
  if (shared.sourceRef !== project.sourceRef || shared.sheetId !== project.sheetId) {
    return;
  }
  const { columns, rows } = shared;
  const fetchedAt = Date.parse(shared.fetchedAt);
  // An upload from before the latest edit may lack a column only because no view used it then.
  const predatesViews = fetchedAt < Date.parse(project.updatedAt);
  const snapshot: Snapshot = {
    location: getSourceLocation(project),
    origin: 'owner',
    // The owner's clock may be ahead of this device's.
    fetchedAt: Math.min(fetchedAt, getNowMs(services)),
    keptColumns: predatesViews
      ? columns.map((column) => column.name)
      : getUsedColumns(project.widgets),
    toggleColumns: [],
    table: { columns, rows },
  };
  // Until the owner uploads the new columns, the stored snapshot still has widgets that fit it.
  const hasSnapshot = (await readSnapshotSummary(services, project)) !== null;
  if (coversWidgets(snapshot, project.widgets) || !hasSnapshot) {
    await storeSnapshot(services, project, snapshot);
  }
}
