import { getCell, setOwnProperty } from '@/engine/table/cell-values';
import { foldText } from '@/engine/table/fold-text';
import type { Row, Table } from '@/engine/table/table';

export function isSameColumnName(first: string, second: string): boolean {
  return first === second || foldText(first) === foldText(second);
}

/** Ignores letter case. An exact match wins, since database fields can differ by case alone. */
export function findColumn<Named extends { readonly name: string }>(
  columns: readonly Named[],
  name: string,
): Named | null {
  const exactMatch = columns.find((column) => column.name === name);
  if (exactMatch) {
    return exactMatch;
  }
  const foldedName = foldText(name);
  return columns.find((column) => foldText(column.name) === foldedName) ?? null;
}

function selectCells(row: Row, columnNames: readonly string[]): Row {
  const selection: Row = { id: row.id, cells: {} };
  for (const name of columnNames) {
    setOwnProperty(selection.cells, name, getCell(row, name));
    const text = row.displayText?.[name];
    if (typeof text === 'string') {
      selection.displayText ??= {};
      setOwnProperty(selection.displayText, name, text);
    }
  }
  if (row.isTotal) {
    selection.isTotal = true;
  }
  if (row.isPossibleTotal) {
    selection.isPossibleTotal = true;
  }
  return selection;
}

/** Keeps the columns in `names`, in the table's order. Unknown names are ignored. */
export function selectColumns(table: Table, names: readonly string[]): Table {
  const selectedColumns = new Set(names.map((name) => findColumn(table.columns, name)));
  const columns = table.columns.filter((column) => selectedColumns.has(column));
  if (columns.length === table.columns.length) {
    return table;
  }
  const columnNames = columns.map((column) => column.name);
  return { ...table, columns, rows: table.rows.map((row) => selectCells(row, columnNames)) };
}
