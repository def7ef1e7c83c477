import type { Recurrence } from '@/engine/configuration';
import type { RowGroup } from '@/engine/pipeline/pipeline-result';
import {
  formatCalendarDay,
  formatRelativeDay,
  formatShortDay,
  formatTime,
} from '@/engine/scene/date-format';
import type { FormatContext } from '@/engine/scene/scene-input';
import { getLocalMidnight } from '@/engine/table/calendar-days';
import { getCalendarDay, getCell, getDisplayText, getTimestamp } from '@/engine/table/cell-values';
import { isSameColumnName } from '@/engine/table/columns';
import type { CellValue, Column, Row } from '@/engine/table/table';

/** A yearly date reads as "In 12 days" from this many days before it. */
const COUNTDOWN_DAY_COUNT = 30;

function formatDate(value: CellValue, day: string, context: FormatContext): string {
  const relativeDay = formatRelativeDay(day, context);
  if (relativeDay === null) {
    return formatShortDay(day, context);
  }
  const timestamp = getTimestamp(value);
  const hasTime = timestamp !== null && timestamp !== getLocalMidnight(day).getTime();
  return hasTime
    ? `${relativeDay}, ${formatTime(new Date(timestamp), context.locale)}`
    : relativeDay;
}

/** Returns what the source shows, except that dates are short or relative and booleans are words. */
export function formatCell(
  row: Row,
  column: Column,
  context: FormatContext,
  recurrence: Recurrence | null = null,
): string {
  const value = getCell(row, column.name);
  if (typeof value === 'boolean') {
    return value ? context.labels.yes : context.labels.no;
  }
  const day = getCalendarDay(value);
  if (day === null) {
    return getDisplayText(row, column.name);
  }
  if (recurrence?.kind === 'yearly' && isSameColumnName(recurrence.dateColumn, column.name)) {
    return (
      formatRelativeDay(day, context, COUNTDOWN_DAY_COUNT) ??
      formatCalendarDay(day, 'dayMonth', context.locale)
    );
  }
  return formatDate(value, day, context);
}

export function formatGroupLabel(
  { value, label }: Pick<RowGroup, 'value' | 'label'>,
  context: FormatContext,
): string {
  if (typeof value === 'boolean') {
    return value ? context.labels.yes : context.labels.no;
  }
  const day = getCalendarDay(value);
  if (day !== null) {
    return formatRelativeDay(day, context) ?? formatShortDay(day, context);
  }
  return label === '' ? context.labels.noValue : label;
}
