import type { Aggregation } from '@/engine/configuration';
import { getMonthStart, getWeekStart } from '@/engine/table/calendar-days';
import { getCalendarDay, getCell, getDisplayText } from '@/engine/table/cell-values';
import { foldText } from '@/engine/table/fold-text';
import { memoizeByKey } from '@/engine/table/memoize';
import type { CellValue, Column, Row } from '@/engine/table/table';

export interface Group {
  readonly value: CellValue;
  readonly label: string;
  readonly rows: readonly Row[];
}

/** Returns null for an empty cell. */
export function getTextKey(value: CellValue): string | null {
  return foldText(`${value ?? ''}`) || null;
}

/** Returns the first day of the bucket that holds a date cell, or null for any other cell. */
export function getBucketDay(value: CellValue, bucket: Aggregation['dateBucket']): string | null {
  const day = getCalendarDay(value);
  if (day !== null && bucket === 'week') {
    return getWeekStart(day);
  }
  return day !== null && bucket === 'month' ? getMonthStart(day) : day;
}

/** Names a group after the cell of its first row. */
export function createGroup(rows: readonly Row[], columnName: string): Group {
  const value = getCell(rows[0], columnName);
  return { value, label: value === null ? '' : getDisplayText(rows[0], columnName), rows };
}

/** Cells with equal keys form a group. Dates group by `dateBucket`. */
export function getGroupKey(
  value: CellValue,
  column: Column,
  dateBucket: Aggregation['dateBucket'],
): string | null {
  return (column.type === 'date' ? getBucketDay(value, dateBucket) : null) ?? getTextKey(value);
}

/** Returns the groups in order of first appearance. Dates group by day. */
export function groupRows(rows: readonly Row[], column: Column): Group[] {
  const partitions = new Map<string | null, Row[]>();
  const getPartition = memoizeByKey((value: CellValue) => {
    const key = getGroupKey(value, column, 'day');
    const partition = partitions.get(key) ?? [];
    partitions.set(key, partition);
    return partition;
  });
  rows.forEach((row) => getPartition(row.cells[column.name]).push(row));
  return Array.from(partitions.values(), (partition) => createGroup(partition, column.name));
}
