import { getMonthRange, getWeekRange } from '@/engine/pipeline/date-ranges';
import { groupRows } from '@/engine/pipeline/group-rows';
import { allocateEvenly } from '@/engine/pipeline/row-quotas';
import { getCalendarDay } from '@/engine/table/cell-values';
import { memoizeByKey } from '@/engine/table/memoize';
import type { Column, Row } from '@/engine/table/table';

/** More than the largest widget lists as its next items. */
const NEXT_ITEM_COUNT = 30;

/**
 * Chooses at most `rowLimit` of `rows`, which are dated and in date order: first the next items,
 * then rows for every day of the current month and week, then later rows. `rowOffset` counts the
 * omitted rows before today.
 */
export function selectCalendarWindow(
  rows: readonly Row[],
  dateColumn: Column,
  today: string,
  rowLimit: number,
): { rows: readonly Row[]; rowOffset: number } {
  if (rows.length <= rowLimit) {
    return { rows, rowOffset: 0 };
  }
  const getDay = memoizeByKey(getCalendarDay);
  const days = rows.map((row) => getDay(row.cells[dateColumn.name]) ?? '');
  const countRowsBefore = (bound: string): number => {
    const index = days.findIndex((day) => day >= bound);
    return index < 0 ? days.length : index;
  };
  const week = getWeekRange(today);
  const month = getMonthRange(today);
  const startIndex = countRowsBefore(week.start < month.start ? week.start : month.start);
  const endIndex = countRowsBefore(week.end > month.end ? week.end : month.end);
  const todayIndex = countRowsBefore(today);

  const selection = new Set(
    rows.slice(todayIndex, todayIndex + Math.min(NEXT_ITEM_COUNT, rowLimit)),
  );
  const otherVisibleRows = rows.slice(startIndex, endIndex).filter((row) => !selection.has(row));
  const dayGroups = groupRows(otherVisibleRows, dateColumn);
  allocateEvenly(dayGroups, rowLimit - selection.size).forEach((quota, index) => {
    dayGroups[index].rows.slice(0, quota).forEach((row) => selection.add(row));
  });
  for (let index = endIndex; index < rows.length && selection.size < rowLimit; index++) {
    selection.add(rows[index]);
  }

  const isSelected = (row: Row): boolean => selection.has(row);
  return {
    rows: rows.slice(startIndex).filter(isSelected),
    rowOffset: todayIndex - rows.slice(startIndex, todayIndex).filter(isSelected).length,
  };
}
