import { createSummary, type RowAccumulator, type Summary } from '@/engine/pipeline/aggregate';
import { createRowComparator } from '@/engine/pipeline/compare-rows';
import { createGroup, createGroupLookup, type Group } from '@/engine/pipeline/group-rows';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { sortGroups, sortRows } from '@/engine/pipeline/sort-rows';
import type { Column, Row, Table } from '@/engine/table/table';

/** The rows behind one point of a chart. The user's Total rows belong to no group. */
export interface ChartGroup extends Group {
  readonly summary: Summary;
}

interface ChartGroupOptions {
  readonly view: ResolvedView;
  readonly xColumn: Column;
  readonly addRow: RowAccumulator;
  readonly locale: string;
}

/** Returns one group for each x value, reading each row once. */
export function summarizeByValue(
  table: Table,
  { view, xColumn, addRow, locale }: ChartGroupOptions,
): ChartGroup[] {
  const entries: { rows: Row[]; summary: Summary }[] = [];
  const getEntry = createGroupLookup(xColumn, view.aggregation?.dateBucket ?? null, () => {
    entries.push({ rows: [], summary: createSummary() });
    return entries[entries.length - 1];
  });
  const { name } = xColumn;
  table.rows.forEach((row) => {
    if (!row.isTotal) {
      const entry = getEntry(row.cells[name]);
      entry.rows.push(row);
      addRow(entry.summary, row);
    }
  });
  const groups = entries.map(({ rows, summary }) => ({ ...createGroup(rows, name), summary }));
  return sortGroups(groups, createRowComparator(table, view.sorts, locale));
}

/** Returns one group for each row. Dates are chronological unless the view sorts. */
export function summarizeByRow(
  table: Table,
  { view, xColumn, addRow, locale }: ChartGroupOptions,
): ChartGroup[] {
  const isChronological = xColumn.type === 'date' && view.sorts.length === 0;
  const sorts = isChronological ? [{ column: xColumn.name, dir: 'asc' as const }] : view.sorts;
  return sortRows(table, sorts, locale)
    .filter((row) => !row.isTotal)
    .map((row) => {
      const summary = createSummary();
      addRow(summary, row);
      return { ...createGroup([row], xColumn.name), summary };
    });
}
