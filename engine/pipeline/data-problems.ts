import { RELATIVE_DAY_RANGES } from '@/engine/pipeline/date-ranges';
import type { MixedCurrencies } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { getCalendarDay, getDisplayText, isEmptyCell } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import { findCurrencies } from '@/engine/table/currencies';
import type { Row, Table } from '@/engine/table/table';

const LABEL_SLOTS = ['title', 'x'];

/** Finds an aggregated column in which the filtered `rows` have more than one currency. */
export function findMixedCurrencies(
  rows: readonly Row[],
  { slots, aggregation }: ResolvedView,
): MixedCurrencies | null {
  if (aggregation?.function === 'count') {
    return null;
  }
  for (const [slotName, slot] of Object.entries(slots)) {
    const column = slot?.column;
    if (column?.hasMixedCurrencies && !LABEL_SLOTS.includes(slotName)) {
      const dataRows = rows.filter((row) => !row.isTotal);
      const currencies = findCurrencies(dataRows.map((row) => getDisplayText(row, column.name)));
      if (currencies.length > 1) {
        return { column: column.name, currencies };
      }
    }
  }
  return null;
}

/** Finds a column that the view reads as dates, and that has filled cells but no date. */
export function findDatelessColumn(
  { columns, rows }: Table,
  { filters, recurrence, slots }: ResolvedView,
): string | null {
  const names = [
    ...filters.filter(({ op }) => op in RELATIVE_DAY_RANGES).map((filter) => filter.column),
    recurrence?.dateColumn,
    slots.date?.mapping.column,
  ];
  for (const name of names) {
    const column = name === undefined ? null : findColumn(columns, name);
    if (
      column &&
      column.type !== 'date' &&
      rows.some((row) => !isEmptyCell(row, column.name)) &&
      rows.every((row) => getCalendarDay(row.cells[column.name]) === null)
    ) {
      return column.name;
    }
  }
  return null;
}
