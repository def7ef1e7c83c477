import type { Aggregation } from '@/engine/configuration';
import { getTextKey, partitionRows } from '@/engine/pipeline/partition-rows';
import { getMonthStart, getWeekStart } from '@/engine/table/calendar-days';
import { getCalendarDay, getCell, getDisplayText } from '@/engine/table/cell-values';
import type { CellValue, Column, Row } from '@/engine/table/table';

export interface Group {
  readonly value: CellValue;
  readonly label: string;
  readonly rows: readonly Row[];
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

/** Groups in order of first appearance, with empty cells last. Dates group by `dateBucket`. */
export function groupRows(
  rows: readonly Row[],
  column: Column,
  dateBucket: Aggregation['dateBucket'] = 'day',
): Group[] {
  const getDateKey = (value: CellValue): string | null =>
    getBucketDay(value, dateBucket) ?? getTextKey(value);
  const getKey = column.type === 'date' ? getDateKey : getTextKey;
  const partitions = partitionRows(rows, column.name, getKey);
  const emptyRows = partitions.get(null);
  if (emptyRows) {
    // A Map iterates in insertion order.
    partitions.delete(null);
    partitions.set(null, emptyRows);
  }
  return Array.from(partitions.values(), (partition) => createGroup(partition, column.name));
}
