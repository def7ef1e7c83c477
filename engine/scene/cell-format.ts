import type { Recurrence } from '@/engine/configuration';
import type { RowGroup } from '@/engine/pipeline/pipeline-result';
import {
  formatCalendarDay,
  formatRelativeDay,
  formatShortDay,
  formatTime,
} from '@/engine/scene/date-format';
import type { FormatContext } from '@/engine/scene/scene-input';
import { getLocalDay, getLocalMidnight, getMonthStart } from '@/engine/table/calendar-days';
import { getCalendarDay, getCell, getDisplayText, getTimestamp } from '@/engine/table/cell-values';
import { isSameColumnName } from '@/engine/table/columns';
import type { CellValue, Column, Row } from '@/engine/table/table';

/** A yearly date reads as "In 12 days" from this many days before it. */
const COUNTDOWN_DAY_COUNT = 30;
/** `January`, `Jan 2027`, `Jan-27`, `01/2027`, `2027-01` or `2027`, but not `Jan 01`. */
const MONTH_WITHOUT_DAY = /^(?:\D+(?!01$)(?:\d\d|\d{4})?|\d\d?\D\d{4}|\d{4}(?:\D\d\d?)?)$/;

function formatDate(value: CellValue, day: string, context: FormatContext): string {
  const relativeDay = formatRelativeDay(day, context);
  const dayText = relativeDay ?? formatShortDay(day, context);
  // The time of an old log entry would only take width from the other columns.
  if (relativeDay === null && day < getLocalDay(context.now)) {
    return dayText;
  }
  const timestamp = getTimestamp(value);
  const hasTime = timestamp !== null && timestamp !== getLocalMidnight(day).getTime();
  return hasTime ? `${dayText}, ${formatTime(new Date(timestamp), context.locale)}` : dayText;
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
  const displayText = getDisplayText(row, column.name);
  // A spreadsheet stores a month as its first day, which is not a day that the user chose.
  if (day === null || (day === getMonthStart(day) && MONTH_WITHOUT_DAY.test(displayText))) {
    return displayText;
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
