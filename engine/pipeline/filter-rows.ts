import type { FilterRule } from '@/engine/configuration';
import { compileCondition, type RowPredicate } from '@/engine/pipeline/conditions';
import type { PipelineContext } from '@/engine/pipeline/pipeline-result';
import { findColumn } from '@/engine/table/columns';
import type { Row, Table } from '@/engine/table/table';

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
