import { buildColumn } from '@/engine/table/build-column';
import { findDisplayText } from '@/engine/table/cell-values';
import type { ColumnDraft } from '@/engine/table/column-draft';
import { findColumn } from '@/engine/table/columns';
import { listRowCurrencies } from '@/engine/table/currencies';
import type { Row, Table } from '@/engine/table/table';
import { createTableDraft, type TableDraft } from '@/engine/table/table-draft';
import type { DatabaseField } from '@/services/sources/database/database-field';

export interface DatabaseColumn<Field extends DatabaseField = DatabaseField> {
  readonly field: Field;
  readonly draft: ColumnDraft;
}

export interface DatabaseTableBuilder<Field extends DatabaseField> {
  /** One for each field, whether or not the table keeps it. The caller writes their cells. */
  readonly columns: readonly DatabaseColumn<Field>[];
  /** One for each record so far. */
  readonly rows: readonly Row[];
  /** Adds a blank row for each of `records`. */
  addRecords(records: readonly { readonly id: string }[]): void;
  /** Adds a column after the others. The table keeps it. */
  appendKeptField(field: DatabaseField): ColumnDraft;
  /** Drops the empty records. `sortedIndexes` lists the indexes of `rows` in the table's order. */
  build(locale: string, sortedIndexes?: readonly number[]): Table;
}

function addDatabaseColumns<Field extends DatabaseField>(
  table: TableDraft,
  fields: readonly Field[],
): DatabaseColumn<Field>[] {
  return table.addColumns(fields).map((draft, index) => ({ field: fields[index], draft }));
}

/** An unchecked checkbox counts as empty, and an error does not. */
function findEmptyIndexes(indexes: readonly number[], drafts: readonly ColumnDraft[]): Set<number> {
  // Usually every record has a name, which saves the scan.
  const hasFullColumn = drafts.some(({ rows, textRows }) => textRows.length === rows.length);
  let emptyIndexes = hasFullColumn ? [] : indexes;
  for (const { name, rows } of drafts) {
    emptyIndexes = emptyIndexes.filter((index) => {
      const value = rows[index].cells[name];
      return value === null ? findDisplayText(rows[index], name) === undefined : value === false;
    });
  }
  return new Set(emptyIndexes);
}

/** No row is marked as a total, because that would depend on which fields were fetched. */
export function createDatabaseTableBuilder<Field extends DatabaseField>(
  fields: readonly Field[],
  keepColumns: readonly string[] | undefined,
): DatabaseTableBuilder<Field> {
  const namedFields = keepColumns?.map((name) => findColumn(fields, name)) ?? fields;
  const keptFields = fields.filter((field) => namedFields.includes(field));
  const otherFields = fields.filter((field) => !namedFields.includes(field));
  const table = createTableDraft();
  /** Holds the fields that `selectFields` added to `keepColumns`. Its rows align with `table`'s. */
  const auxiliaryTable = createTableDraft();
  const keptColumns = addDatabaseColumns(table, keptFields);
  const auxiliaryColumns = addDatabaseColumns(auxiliaryTable, otherFields);
  const addedColumns: DatabaseColumn[] = [];
  const { rows } = table;
  const columns = [...keptColumns, ...auxiliaryColumns].sort(
    (first, second) => fields.indexOf(first.field) - fields.indexOf(second.field),
  );

  function build(
    locale: string,
    sortedIndexes: readonly number[] = rows.map((_, index) => index),
  ): Table {
    const drafts = [...columns, ...addedColumns].map(({ draft }) => draft);
    // This runs first, because `buildColumn` parses a text such as `No` to false.
    const emptyIndexes = findEmptyIndexes(sortedIndexes, drafts);
    const rowIndexes =
      emptyIndexes.size === 0
        ? sortedIndexes
        : sortedIndexes.filter((index) => !emptyIndexes.has(index));
    const context = { locale, rowCurrencies: listRowCurrencies(drafts) };
    return {
      columns: [...keptColumns, ...addedColumns].map(({ field, draft }) =>
        buildColumn({ isComputed: field.inputType === undefined, ...field }, draft, context),
      ),
      rows: rowIndexes.map((index) => rows[index]),
    };
  }

  return {
    columns,
    rows,
    addRecords: (records) => {
      table.addRows(records);
      if (auxiliaryColumns.length > 0) {
        auxiliaryTable.addRows(records);
      }
    },
    appendKeptField: (field) => {
      const [column] = addDatabaseColumns(table, [field]);
      addedColumns.push(column);
      return column.draft;
    },
    build,
  };
}
