import type { Recurrence } from '@/engine/configuration';
import { readNumber } from '@/engine/pipeline/conditions';
import { MAX_DAY_COUNT } from '@/engine/pipeline/date-ranges';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import { addDays, getAnniversary, getLocalDay, splitDay } from '@/engine/table/calendar-days';
import {
  getCalendarDay,
  getCell,
  getDisplayText,
  isEmptyCell,
  replaceCell,
} from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';
import { parseYearlessDay } from '@/engine/table/yearless-dates';

function getNextAnniversary(day: string, today: string): string {
  if (day >= today) {
    return day;
  }
  const { year } = splitDay(today);
  const anniversary = getAnniversary(day, year);
  return anniversary >= today ? anniversary : getAnniversary(day, year + 1);
}

function addInterval(day: string | null, dayCount: number | null): string | null {
  const isValidCount = dayCount !== null && dayCount > 0 && dayCount <= MAX_DAY_COUNT;
  return day !== null && isValidCount ? addDays(day, Math.ceil(dayCount)) : null;
}

/**
 * Replaces each row's date with its next occurrence. A row without a readable date or interval is
 * unchanged, as is every row when the date column is missing.
 */
export function applyRecurrence(
  { columns, rows }: Table,
  recurrence: Recurrence | null,
  { now, locale }: PipelineContext,
): Row[] {
  const dateName = recurrence && findColumn(columns, recurrence.dateColumn)?.name;
  if (!recurrence || !dateName) {
    return rows;
  }
  const intervalColumn = findColumn(columns, recurrence.intervalColumn ?? '');
  const today = getLocalDay(now);

  const getNextDay = (row: Row): string | null => {
    const day = getCalendarDay(getCell(row, dateName));
    if (recurrence.kind === 'yearly') {
      // Among full dates, one without a year is only display text.
      const firstDay = day ?? parseYearlessDay(getDisplayText(row, dateName));
      return firstDay && getNextAnniversary(firstDay, today);
    }
    if (isEmptyCell(row, dateName)) {
      return today;
    }
    return addInterval(
      day,
      intervalColumn && readNumber(getCell(row, intervalColumn.name), locale),
    );
  };

  return rows.map((row) => {
    const nextDay = getNextDay(row);
    return nextDay === null ? row : replaceCell(row, dateName, nextDay);
  });
}
