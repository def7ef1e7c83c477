import { buildColumn, type ColumnDefinition } from '@/engine/table/build-column';
import { bufferCell, createColumnBuffer } from '@/engine/table/column-buffer';
import { isCurrencyHeader } from '@/engine/table/currencies';
import type { GridOptions, GridRow } from '@/engine/table/grid';
import { getGridCellText } from '@/engine/table/grid-cells';
import type { Row, Table } from '@/engine/table/table';
import { assertWithinLimit } from '@/engine/table/table-limits';

export interface SourceRecord {
  readonly id: string;
  /** In the order of the column definitions. */
  readonly cells: GridRow;
}

/**
 * Converts a database's schema and records to a table. No record is dropped as blank or marked as a
 * total, because the result would depend on which fields were fetched.
 */
export function normalizeRecords(
  definitions: readonly ColumnDefinition[],
  records: readonly SourceRecord[],
  { locale }: Pick<GridOptions, 'locale'>,
): Table {
  assertWithinLimit('columns', definitions.length);
  assertWithinLimit('rows', records.length);
  const buffers = definitions.map(createColumnBuffer);
  const rows = records.map(({ id, cells }, rowIndex): Row => {
    for (let columnIndex = 0; columnIndex < buffers.length; columnIndex++) {
      const cell = cells[columnIndex];
      if (cell) {
        bufferCell(buffers[columnIndex], rowIndex, cell);
      }
    }
    return { id, cells: {} };
  });
  const currencyIndex = definitions.findIndex(({ name }) => isCurrencyHeader(name));
  const rowCurrencies =
    currencyIndex < 0 ? [] : records.map(({ cells }) => getGridCellText(cells[currencyIndex]));
  const columns = definitions.map((definition, columnIndex) =>
    buildColumn({ ...definition, rowCurrencies }, buffers[columnIndex], rows, locale),
  );
  return { columns, rows };
}
