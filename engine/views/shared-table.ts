import type { FilterRule } from '@/engine/configuration';
import { assumeYears } from '@/engine/pipeline/assume-years';
import { RELATIVE_DAY_RANGES } from '@/engine/pipeline/date-ranges';
import { filterRows } from '@/engine/pipeline/filter-rows';
import type { PipelineContext, ViewRules } from '@/engine/pipeline/pipeline-result';
import { applyRecurrence } from '@/engine/pipeline/recurrence';
import { getDisplayText } from '@/engine/table/cell-values';
import { findColumn, isSameColumnName, selectColumns } from '@/engine/table/columns';
import type { Column, Row, Table } from '@/engine/table/table';
import { needsValue } from '@/engine/views/operators';
import { getUsedColumns, type WidgetRules } from '@/engine/views/used-columns';

/** A recurring date moves with the clock, so comparing it with a fixed value is relative too. */
function dependsOnToday(filter: FilterRule, { recurrence }: ViewRules): boolean {
  const isRecurring = recurrence !== null && isSameColumnName(filter.column, recurrence.dateColumn);
  return filter.op in RELATIVE_DAY_RANGES || (isRecurring && needsValue(filter.op));
}

function getSharedRows(table: Table, view: ViewRules, context: PipelineContext): Row[] {
  // A filter on a missing column stays, whatever its operator, and matches nothing.
  const filters = view.filters.filter(
    (filter) => !dependsOnToday(filter, view) || !findColumn(table.columns, filter.column),
  );
  const datedTable = { ...table, rows: assumeYears(table, view, context) };
  const rows = applyRecurrence(datedTable, view.recurrence, context);
  return filterRows({ columns: table.columns, rows }, filters, context);
}

/** A select column's options would otherwise reveal the values of rows that are not shared. */
function removeUnusedOptions(column: Column, rows: readonly Row[]): Column {
  if (!column.options) {
    return column;
  }
  const texts = new Set(rows.map((row) => getDisplayText(row, column.name)));
  return { ...column, options: column.options.filter((option) => texts.has(option)) };
}

/**
 * Returns what collaborators receive: `table` without unused columns, or rows that every view
 * filters out. Filters that depend on today's date are left to the collaborator's device.
 */
export function getSharedTable(
  table: Table,
  widgets: readonly WidgetRules[],
  context: PipelineContext,
): Table {
  const sharedIds = new Set<string>();
  for (const view of widgets.flatMap((widget) => widget.views)) {
    getSharedRows(table, view, context).forEach((row) => sharedIds.add(row.id));
  }
  const { columns, rows } = selectColumns(
    { columns: table.columns, rows: table.rows.filter((row) => sharedIds.has(row.id)) },
    getUsedColumns(widgets),
  );
  return { columns: columns.map((column) => removeUnusedOptions(column, rows)), rows };
}
