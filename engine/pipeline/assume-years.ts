import type { Operator } from '@/engine/configuration';
import type { PipelineContext, ViewRules } from '@/engine/pipeline/pipeline-result';
import { getAnniversary, getLocalDay, splitDay } from '@/engine/table/calendar-days';
import { replaceCell } from '@/engine/table/cell-values';
import { isSameColumnName } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';
import { PLACEHOLDER_YEAR } from '@/engine/table/yearless-dates';

/** The ranges that can reach into the previous or the next year. */
const YEAR_SPANNING_OPERATORS: readonly Operator[] = [
  'thisWeek',
  'nextWeek',
  'withinNextDays',
  'lastMonth',
];
const HALF_YEAR_MONTH_COUNT = 6;

function getNearestYear(day: string, today: string): number {
  const { year, month } = splitDay(today);
  const monthOffset = splitDay(day).month - month;
  return Math.abs(monthOffset) > HALF_YEAR_MONTH_COUNT ? year - Math.sign(monthOffset) : year;
}

/**
 * Moves dates without a year into the current year. Under a filter such as `lastMonth` they move
 * to the nearest year, so that in January it matches `20 Dec`.
 */
export function assumeYears(
  { columns, rows }: Table,
  { filters, recurrence }: ViewRules,
  { now }: PipelineContext,
): Row[] {
  const assumeColumnYears = (currentRows: Row[], columnName: string): Row[] => {
    if (recurrence?.kind === 'yearly' && isSameColumnName(recurrence.dateColumn, columnName)) {
      return currentRows;
    }
    const today = getLocalDay(now);
    const usesNearestYear = filters.some(
      ({ column, op }) =>
        YEAR_SPANNING_OPERATORS.includes(op) && isSameColumnName(column, columnName),
    );
    return currentRows.map((row) => {
      const day = row.cells[columnName];
      if (typeof day !== 'string' || !day.startsWith(PLACEHOLDER_YEAR)) {
        return row;
      }
      const year = usesNearestYear ? getNearestYear(day, today) : now.getFullYear();
      return replaceCell(row, columnName, getAnniversary(day, year));
    });
  };
  return columns
    .filter((column) => column.isYearless)
    .map((column) => column.name)
    .reduce(assumeColumnYears, rows);
}
