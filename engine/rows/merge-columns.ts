import { findColumn, selectColumns } from '@/engine/table/columns';
import type { Table } from '@/engine/table/table';

/** Unlike `Object.assign`, this keeps a column named `__proto__`. */
function mergeRecords<Value>(
  ...records: (Record<string, Value> | undefined)[]
): Record<string, Value> {
  return Object.fromEntries(records.flatMap((record) => Object.entries(record ?? {})));
}

/** Adds the columns that a background refresh left out of `table`, from the older `fullTable`. */
export function mergeColumns(table: Table, fullTable: Table): Table {
  const missingNames = fullTable.columns
    .map(({ name }) => name)
    .filter((name) => !findColumn(table.columns, name));
  if (missingNames.length === 0) {
    return table;
  }
  const olderRows = new Map(
    selectColumns(fullTable, missingNames).rows.map((row) => [row.id, row]),
  );
  const orderedColumns = fullTable.columns.map(
    (column) => findColumn(table.columns, column.name) ?? column,
  );
  return {
    ...table,
    columns: Array.from(new Set([...orderedColumns, ...table.columns])),
    rows: table.rows.map((row) => ({
      ...row,
      cells: mergeRecords(olderRows.get(row.id)?.cells, row.cells),
      displayText: mergeRecords(olderRows.get(row.id)?.displayText, row.displayText),
    })),
  };
}
