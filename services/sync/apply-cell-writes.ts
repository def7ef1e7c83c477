import { millisecondsInMinute } from 'date-fns/constants';

import { getCalendarDay, replaceCell } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { CellValue, Row, Table } from '@/engine/table/table';
import { type CellWrite, isRefused } from '@/services/storage/cell-writes';
import type { Snapshot } from '@/services/storage/snapshots';
import { isSameLocation } from '@/services/storage/source-location';
import { getDelayEnd } from '@/services/sync/sync-run';

/** How long a toggled row stays in a view whose filter it no longer matches. */
export const UNDO_WINDOW_MS = 5 * millisecondsInMinute;

/** A fetch that started before the source acknowledged a write may have read the old value. */
function isMissingFromSnapshot({ location, outcome }: CellWrite, snapshot: Snapshot): boolean {
  if (!isSameLocation(location, snapshot.location) || outcome.status === 'refused') {
    return false;
  }
  return outcome.status === 'pending' || outcome.settledAt >= snapshot.fetchedAt;
}

/** As in a fetched table, other text in a date column is only display text. */
function applyValue(table: Table, row: Row, column: string, value: CellValue): Row {
  const isText = typeof value === 'string' && getCalendarDay(value) === null;
  if (isText && findColumn(table.columns, column)?.type === 'date') {
    const displayText = { ...row.displayText, [column]: value };
    return { ...replaceCell(row, column, null), displayText };
  }
  return replaceCell(row, column, value);
}

/**
 * Returns the snapshot's table as the user's toggles left it. Toggles are never written into a
 * snapshot file, so no refresh can overwrite one and a refusal needs no rollback.
 */
export function applyCellWrites(snapshot: Snapshot, writes: readonly CellWrite[]): Table {
  const { table } = snapshot;
  const missingWrites = writes.filter((write) => isMissingFromSnapshot(write, snapshot));
  if (missingWrites.length === 0) {
    return table;
  }
  const rows = [...table.rows];
  for (const { rowId, column, value } of missingWrites) {
    const rowIndex = rows.findIndex((row) => row.id === rowId);
    if (rowIndex !== -1) {
      rows[rowIndex] = applyValue(table, rows[rowIndex], column, value);
    }
  }
  return { ...table, rows };
}

/** Only the view in which the user tapped holds the row back. The others move it at once. */
export function getRowsBeforeToggle(
  table: Table,
  writes: readonly CellWrite[],
  viewId: string,
  now: Date,
): Map<string, Row> {
  const nowMs = now.getTime();
  const recentWrites = writes
    .filter((write) => write.viewId === viewId && !isRefused(write))
    .filter((write) => nowMs < getDelayEnd(write.toggledAt, UNDO_WINDOW_MS, nowMs));
  const rowsById = new Map<string, Row>();
  for (const { rowId, column, previousValue } of recentWrites.reverse()) {
    const row = rowsById.get(rowId) ?? table.rows.find(({ id }) => id === rowId);
    if (row !== undefined) {
      rowsById.set(rowId, applyValue(table, row, column, previousValue));
    }
  }
  return rowsById;
}
