import { createColumnBuffer } from '@/engine/table/column-buffer';
import { findColumn } from '@/engine/table/columns';
import { type BufferedColumn, buildRecordTable } from '@/engine/table/normalize-records';
import type { Table } from '@/engine/table/table';
import type { DatabaseField } from '@/services/sources/database/database-field';

interface DatabaseRecords {
  readonly ids: readonly string[];
  /** Their buffers are in the order of `ids`. */
  readonly columns: readonly BufferedColumn[];
  /** The indexes of `ids` in the table's order. The default keeps the order of `ids`. */
  readonly sortedIndexes?: readonly number[];
}

export function createBufferedColumn<Field extends DatabaseField>(
  field: Field,
): Field & BufferedColumn {
  return { isComputed: field.inputType === undefined, buffer: createColumnBuffer(), ...field };
}

/** An unchecked checkbox counts as empty. */
function findEmptyIndexes(
  indexes: readonly number[],
  columns: readonly BufferedColumn[],
): Set<number> {
  let emptyIndexes = indexes;
  for (const { buffer } of columns) {
    const { values } = buffer;
    emptyIndexes = emptyIndexes.filter(
      (index) => values[index] === undefined || values[index] === false,
    );
  }
  return new Set(emptyIndexes);
}

/** Drops the empty records, and the fields that `selectFields` added to `keepColumns`. */
export function buildDatabaseTable(
  { ids, columns, sortedIndexes = ids.map((_, index) => index) }: DatabaseRecords,
  keepColumns: readonly string[] | undefined,
  locale: string,
): Table {
  const keptColumns = keepColumns?.map((name) => findColumn(columns, name)) ?? columns;
  const isKept = (column: BufferedColumn): boolean => keptColumns.includes(column);
  // This runs first, because `buildRecordTable` parses a buffered text such as `No` to false.
  const emptyIndexes = findEmptyIndexes(sortedIndexes, columns);
  const table = buildRecordTable(ids, columns, { locale, isKept });
  const rowIndexes =
    emptyIndexes.size === 0
      ? sortedIndexes
      : sortedIndexes.filter((index) => !emptyIndexes.has(index));
  return { ...table, rows: rowIndexes.map((index) => table.rows[index]) };
}
