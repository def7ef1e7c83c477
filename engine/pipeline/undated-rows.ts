import { RELATIVE_DAY_RANGES } from '@/engine/pipeline/date-ranges';
import { filterRows } from '@/engine/pipeline/filter-rows';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { isEmptyCell } from '@/engine/table/cell-values';
import { findColumn } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';

/**
 * Counts the rows with an amount that a filter on a date range rejects only because their date is
 * not readable, such as `4 Jan`. They may belong in the view's totals.
 */
export function countUndatedRows(
  { columns, rows }: Table,
  { filters, slots }: ResolvedView,
  context: PipelineContext,
): number {
  const dateColumn = filters
    .filter(({ op }) => op in RELATIVE_DAY_RANGES || op === 'gt' || op === 'lt')
    .map((filter) => findColumn(columns, filter.column))
    .find((column) => column?.type === 'date');
  if (!dateColumn) {
    return 0;
  }
  const { name } = dateColumn;
  const mappedNames = Object.values(slots).flatMap((slot) => slot?.column?.name ?? []);
  const undatedRows = rows
    .filter((row) => row.cells[name] === null && !row.isTotal && !isEmptyCell(row, name))
    .filter((row) => mappedNames.some((mappedName) => typeof row.cells[mappedName] === 'number'));
  const otherFilters = filters.filter(({ column }) => findColumn(columns, column) !== dateColumn);
  return filterRows({ columns, rows: undatedRows }, otherFilters, context).length;
}
