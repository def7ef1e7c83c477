import { buildColumn, type ColumnDefinition } from '@/engine/table/build-column';
import { writeCells } from '@/engine/table/column-draft';
import { listRowCurrencies } from '@/engine/table/currencies';
import type { GridOptions, GridRow } from '@/engine/table/grid';
import type { Table } from '@/engine/table/table';
import { createTableDraft } from '@/engine/table/table-draft';
import { assertWithinLimit } from '@/engine/table/table-limits';

interface SourceRecord {
  readonly id: string;
  /** In the order of the column definitions. */
  readonly cells: GridRow;
}

/** Builds a table with one row for each of `records`. */
export function normalizeRecords(
  definitions: readonly ColumnDefinition[],
  records: readonly SourceRecord[],
  { locale }: Pick<GridOptions, 'locale'>,
): Table {
  assertWithinLimit('columns', definitions.length);
  assertWithinLimit('rows', records.length);
  const { rows, addColumns, addRows } = createTableDraft();
  const drafts = addColumns(definitions);
  addRows(records);
  drafts.forEach((draft, index) => {
    const cells = records.map((record) => record.cells[index]);
    writeCells(draft, cells);
  });
  const context = { locale, rowCurrencies: listRowCurrencies(drafts) };
  const columns = drafts.map((draft, index) => buildColumn(definitions[index], draft, context));
  return { columns, rows };
}
