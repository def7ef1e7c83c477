import { createSummary, type RowAccumulator, type Summary } from '@/engine/pipeline/aggregate';
import { createRowComparator } from '@/engine/pipeline/compare-rows';
import { createGroup, getGroupKey, type Group } from '@/engine/pipeline/group-rows';
import type { ResolvedView } from '@/engine/pipeline/resolve-view';
import { sortGroups, sortRows } from '@/engine/pipeline/sort-rows';
import type { CellValue, Column, Row, Table } from '@/engine/table/table';

/** One point of a chart. Without a sort or a format rule to read them, `rows` is only the first. */
interface ChartGroup extends Group {
  readonly summary: Summary;
}

interface ChartGroups {
  readonly groups: readonly ChartGroup[];
  readonly excludedTotalRowCount: number;
  readonly possibleTotalRowCount: number;
}

interface ChartGroupOptions {
  readonly view: ResolvedView;
  readonly xColumn: Column;
  readonly addRow: RowAccumulator;
  /** The column that `addRow` sums, or null when it counts or finds an extreme. */
  readonly summedColumnName: string | null;
  readonly locale: string;
}

interface GroupEntry extends Summary {
  readonly firstRow: Row;
  readonly rows: Row[];
}

/** Returns one group for each x value. A second pass over a large table would double the time. */
export function summarizeByValue(
  table: Table,
  { view, xColumn, addRow, summedColumnName, locale }: ChartGroupOptions,
): ChartGroups {
  const entriesByKey = new Map<string | null, GroupEntry>();
  const entriesByValue = new Map<CellValue, GroupEntry>();
  // Most x values are texts, and a property is quicker to read than a Map entry.
  const entriesByText: Partial<Record<string, GroupEntry>> = Object.create(null);
  const keepsAllRows = view.sorts.length > 0 || view.compiledFormats.length > 0;

  function assignEntry(value: CellValue, row: Row): GroupEntry {
    const key = getGroupKey(value, xColumn, view.aggregation?.dateBucket ?? null);
    const entry = entriesByKey.get(key) ?? { firstRow: row, rows: [], ...createSummary() };
    entriesByKey.set(key, entry);
    if (typeof value === 'string') {
      entriesByText[value] = entry;
    } else {
      entriesByValue.set(value, entry);
    }
    return entry;
  }

  const { name } = xColumn;
  const { rows } = table;
  const rowCount = rows.length;
  let excludedTotalRowCount = 0;
  let possibleTotalRowCount = 0;
  for (let index = 0; index < rowCount; index++) {
    const row = rows[index];
    if (row.isTotal) {
      excludedTotalRowCount++;
      continue;
    }
    if (row.isPossibleTotal) {
      possibleTotalRowCount++;
    }
    const { cells } = row;
    const value = cells[name];
    const entry =
      typeof value === 'string'
        ? (entriesByText[value] ?? assignEntry(value, row))
        : (entriesByValue.get(value) ?? assignEntry(value, row));
    if (keepsAllRows) {
      entry.rows.push(row);
    }
    // A call to `addRow` costs more than the addition itself.
    const amount = summedColumnName === null ? null : cells[summedColumnName];
    if (typeof amount === 'number') {
      entry.accumulator += amount;
      entry.count++;
    } else {
      addRow(entry, row);
    }
  }
  const groups = Array.from(entriesByKey.values(), (entry) => ({
    ...createGroup(keepsAllRows ? entry.rows : [entry.firstRow], name),
    summary: entry,
  }));
  const compare = createRowComparator(table, view.sorts, locale);
  return { groups: sortGroups(groups, compare), excludedTotalRowCount, possibleTotalRowCount };
}

/** Returns one group for each row. Dates are chronological unless the view sorts. */
export function summarizeByRow(
  table: Table,
  { view, xColumn, addRow, locale }: ChartGroupOptions,
): ChartGroups {
  const isChronological = xColumn.type === 'date' && view.sorts.length === 0;
  const sorts = isChronological ? [{ column: xColumn.name, dir: 'asc' as const }] : view.sorts;
  const rows = sortRows(table, sorts, locale).filter((row) => !row.isTotal);
  const groups = rows.map((row) => {
    const summary = createSummary();
    addRow(summary, row);
    return { ...createGroup([row], xColumn.name), summary };
  });
  return {
    groups,
    excludedTotalRowCount: table.rows.length - rows.length,
    possibleTotalRowCount: rows.filter((row) => row.isPossibleTotal).length,
  };
}
