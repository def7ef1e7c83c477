import type { FilterRule } from '@/engine/configuration';
import {
  compileCondition,
  getRelativeRange,
  type RowPredicate,
} from '@/engine/pipeline/conditions';
import { dropDistantDates } from '@/engine/pipeline/date-conditions';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';

/**
 * A filter such as `thisMonth` rejects most rows of a long table. Dropping them first leaves few
 * for both `filterRows` and `countUndatedRows` to read.
 */
export function selectCandidateRows(
  { columns, rows }: Table,
  filters: readonly FilterRule[],
  context: PipelineContext,
): Row[] {
  for (const filter of filters) {
    const column = findColumn(columns, filter.column);
    const range = getRelativeRange(filter, context);
    if (column?.type === 'date' && range?.start && range.end) {
      return dropDistantDates(rows, column.name, range);
    }
  }
  return rows;
}

/**
 * Returns the rows that match every filter. A filter on a missing column matches nothing: ignoring
 * it would show and share the rows that it was meant to hide.
 */
export function filterRows(
  table: Table,
  filters: readonly FilterRule[],
  context: PipelineContext,
): Row[] {
  // `contains` reads each cell's whole text, so it runs last, on the fewest rows.
  const orderedFilters = [
    ...filters.filter((filter) => filter.op !== 'contains'),
    ...filters.filter((filter) => filter.op === 'contains'),
  ];
  const predicates = orderedFilters.map((filter): RowPredicate => {
    const column = findColumn(table.columns, filter.column);
    return column ? compileCondition(filter, column, context) : () => false;
  });
  return predicates.reduce((rows, predicate) => rows.filter(predicate), table.rows);
}
