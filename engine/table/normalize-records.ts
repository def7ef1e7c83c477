import { buildColumn, type ColumnDefinition, createBlankCells } from '@/engine/table/build-column';
import { formatCellValue } from '@/engine/table/cell-values';
import { bufferCells, type ColumnBuffer, createColumnBuffer } from '@/engine/table/column-buffer';
import { isCurrencyHeader } from '@/engine/table/currencies';
import type { GridOptions, GridRow } from '@/engine/table/grid';
import type { Row, Table } from '@/engine/table/table';
import { assertWithinLimit } from '@/engine/table/table-limits';

interface SourceRecord {
  readonly id: string;
  /** In the order of the column definitions. */
  readonly cells: GridRow;
}

export interface BufferedColumn extends ColumnDefinition {
  readonly buffer: ColumnBuffer;
}

function listRowCurrencies(columns: readonly BufferedColumn[]): string[] {
  const values = columns.find(({ name }) => isCurrencyHeader(name))?.buffer.values ?? [];
  return values.map((value) => formatCellValue(value ?? null));
}

/**
 * Builds a table with one row for each of `rowIds`, from the columns that pass `isKept`. No row is
 * marked as a total, because that would depend on which fields were fetched.
 */
export function buildRecordTable(
  rowIds: readonly string[],
  bufferedColumns: readonly BufferedColumn[],
  { locale, isKept = () => true }: { locale: string; isKept?: (column: BufferedColumn) => boolean },
): Table {
  assertWithinLimit('columns', bufferedColumns.length);
  assertWithinLimit('rows', rowIds.length);
  const rowCurrencies = listRowCurrencies(bufferedColumns);
  const keptColumns = bufferedColumns.filter(isKept);
  const blankCells = createBlankCells(keptColumns);
  const rows = rowIds.map((id): Row => ({ id, cells: { ...blankCells } }));
  const columns = keptColumns.map((column) =>
    buildColumn({ rowCurrencies, ...column }, column.buffer, rows, locale),
  );
  return { columns, rows };
}

export function normalizeRecords(
  definitions: readonly ColumnDefinition[],
  records: readonly SourceRecord[],
  { locale }: Pick<GridOptions, 'locale'>,
): Table {
  const columns = definitions.map((definition, columnIndex) => {
    const buffer = createColumnBuffer();
    const cells = records.map((record) => record.cells[columnIndex]);
    bufferCells(buffer, cells);
    return { ...definition, buffer };
  });
  const rowIds = records.map(({ id }) => id);
  return buildRecordTable(rowIds, columns, { locale });
}
