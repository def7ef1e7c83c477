import type { Project } from '@/engine/configuration';
import type { WidgetAction } from '@/engine/scene/scene';
import { getLocalDay } from '@/engine/table/calendar-days';
import { getCell, getDisplayText, isChecked, isEmptyCell } from '@/engine/table/cell-values';
import { parseCheckboxText } from '@/engine/table/checkbox-words';
import { findColumn } from '@/engine/table/columns';
import type { CellValue, Column, Row } from '@/engine/table/table';
import { getToggleColumn } from '@/engine/views/used-columns';
import type { SourceErrorCode } from '@/services/sources/source-error';
import {
  type CellWrite,
  deleteCellWrites,
  isPending,
  isRefused,
  isSameCell,
  readCellWrites,
  storeCellWrite,
} from '@/services/storage/cell-writes';
import { withLease } from '@/services/storage/lease';
import { readRefreshAttempt } from '@/services/storage/refresh-attempts';
import { readWidgetSnapshot, type Snapshot } from '@/services/storage/snapshots';
import { applyCellWrites } from '@/services/sync/apply-cell-writes';
import { listViews } from '@/services/sync/snapshot-coverage';
import { FILE_LEASE_MS } from '@/services/sync/sync-run';
import type { PlatformServices } from '@/services/widget-services';

type ToggleAction = Extract<WidgetAction, { type: 'toggleCell' }>;

/** Text that does not fit its column's type is only display text, which an undo must restore. */
function getRestorableValue(row: Row | undefined, columnName: string): CellValue {
  if (row === undefined || isEmptyCell(row, columnName)) {
    return null;
  }
  return getCell(row, columnName) ?? getDisplayText(row, columnName);
}

/** Completing a recurring task writes `today`. A second tap restores what that replaced. */
function getToggledDate(
  value: CellValue,
  lastWrite: CellWrite | undefined,
  today: string,
): CellValue {
  return value === today && lastWrite?.value === today ? lastWrite.previousValue : today;
}

/** A second tap restores a value that is neither checked nor unchecked, such as "In progress". */
function getToggledState(value: CellValue, lastWrite: CellWrite | undefined): CellValue {
  if (!isChecked(value)) {
    return true;
  }
  const replacedValue = lastWrite?.value === true ? lastWrite.previousValue : null;
  const isCheckboxValue = replacedValue === null || parseCheckboxText(`${replacedValue}`) !== null;
  return isCheckboxValue ? false : replacedValue;
}

/** Resolves to the refusal that is certain without asking the source, or to null. */
async function findRefusal(
  services: PlatformServices,
  project: Project,
  { snapshot, column, row }: { snapshot: Snapshot; column: Column; row: Row | undefined },
): Promise<SourceErrorCode | null> {
  // The owner's upload does not have the source's row ids.
  if (snapshot.origin === 'owner') {
    const attempt = await readRefreshAttempt(services, project);
    return attempt?.cause === 'noAccess' ? 'noAccess' : 'signInNeeded';
  }
  if (column.isComputed) {
    return 'cellComputed';
  }
  return row === undefined ? 'rowMissing' : null;
}

async function storeToggle(
  services: PlatformServices,
  project: Project,
  snapshot: Snapshot,
  { viewId, rowId, slot }: ToggleAction,
): Promise<void> {
  const writes = await readCellWrites(services, project.id);
  const table = applyCellWrites(snapshot, writes);
  const view = listViews(project.widgets).find(({ id }) => id === viewId);
  const columnName = view && getToggleColumn(view, slot);
  const column = columnName ? findColumn(table.columns, columnName) : null;
  if (!view || !column) {
    return;
  }

  const row = table.rows.find(({ id }) => id === rowId);
  const refusal = await findRefusal(services, project, { snapshot, column, row });
  const now = services.clock.getNow();
  const previousValue = getRestorableValue(row, column.name);
  const cell = { location: snapshot.location, rowId, column: column.name };
  const lastWrite = writes.findLast((write) => isSameCell(write, cell) && !isRefused(write));
  await storeCellWrite(services, {
    ...cell,
    projectId: project.id,
    // The clock keeps numbers unique after earlier files were deleted.
    sequenceNumber: Math.max(now.getTime(), (writes.at(-1)?.sequenceNumber ?? 0) + 1),
    toggledAt: now.getTime(),
    toggleColumns: snapshot.toggleColumns,
    viewId,
    previousValue,
    value:
      view.recurrence?.kind === 'interval'
        ? getToggledDate(previousValue, lastWrite, getLocalDay(now))
        : getToggledState(previousValue, lastWrite),
    outcome: refusal
      ? { status: 'refused', settledAt: now.getTime(), code: refusal }
      : { status: 'pending' },
  });
  // The warning about an earlier toggle would be read as the result of this one. While the queue is
  // still being sent, the user may not have seen that warning yet.
  if (!writes.some(isPending)) {
    await deleteCellWrites(services, writes.filter(isRefused));
  }
}

/** Queues the write for a tap on a checkbox. The lease makes a double tap a toggle and its undo. */
export function toggleCell(
  services: PlatformServices,
  project: Project,
  action: ToggleAction,
): Promise<void> {
  return withLease(services, `toggle.${project.id}`, FILE_LEASE_MS, async () => {
    const snapshot = await readWidgetSnapshot(services, project);
    if (snapshot !== null) {
      await storeToggle(services, project, snapshot, action);
    }
  });
}

/** Removes the warning about refused toggles, once the user has seen it. */
export async function dismissWriteRefusals(
  services: PlatformServices,
  projectId: string,
): Promise<void> {
  const writes = await readCellWrites(services, projectId);
  await deleteCellWrites(services, writes.filter(isRefused));
}
