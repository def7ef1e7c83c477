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

/** Names a group after the cell of its first row. */
export function getGroupLabel(firstRow: Row, columnName: string): string {
  return getCell(firstRow, columnName) === null ? '' : getDisplayText(firstRow, columnName);
}

function createGroup(rows: readonly Row[], columnName: string): Group {
  return { value: getCell(rows[0], columnName), label: getGroupLabel(rows[0], columnName), rows };
}

/** Returns the groups in order of first appearance. Dates group by day. */
export function groupRows(rows: readonly Row[], column: Column): Group[] {
  const partitions = new Map<string | null, Row[]>();
  const getPartition = memoizeByKey((value: CellValue) => {
    const key = (column.type === 'date' ? getCalendarDay(value) : null) ?? getTextKey(value);
    const partition = partitions.get(key) ?? [];
    partitions.set(key, partition);
    return partition;
  });
  rows.forEach((row) => getPartition(row.cells[column.name]).push(row));
  return Array.from(partitions.values(), (partition) => createGroup(partition, column.name));
}
