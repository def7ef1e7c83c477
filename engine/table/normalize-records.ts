import { buildColumn, type ColumnDefinition, createBlankCells } from '@/engine/table/build-column';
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

interface RecordTableBuilder {
  appendRecord(record: SourceRecord): void;
  /** Call it once, after the last record. Keeps the columns for which `isKept` is true. */
  build(isKept?: (columnIndex: number) => boolean): Table;
}

/**
 * Converts a database's schema and records to a table, without retaining the records. None is
 * dropped as blank or marked as a total, because that would depend on which fields were fetched.
 */
export function createRecordTableBuilder(
  definitions: readonly ColumnDefinition[],
  locale: string,
): RecordTableBuilder {
  const columnCount = definitions.length;
  assertWithinLimit('columns', columnCount);
  const ids: string[] = [];
  const buffers = definitions.map(createColumnBuffer);
  const currencyIndex = definitions.findIndex(({ name }) => isCurrencyHeader(name));
  const rowCurrencies: string[] = [];

  return {
    appendRecord: ({ id, cells }) => {
      const rowIndex = ids.push(id) - 1;
      for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
        const cell = cells[columnIndex];
        if (cell) {
          bufferCell(buffers[columnIndex], rowIndex, cell);
        }
      }
      if (currencyIndex >= 0) {
        rowCurrencies.push(getGridCellText(cells[currencyIndex]));
      }
    },
    build: (isKept = () => true) => {
      assertWithinLimit('rows', ids.length);
      const keptIndexes = Array.from(definitions.keys()).filter(isKept);
      const blankCells = createBlankCells(keptIndexes.map((index) => definitions[index]));
      const rows = ids.map((id): Row => ({ id, cells: { ...blankCells } }));
      const columns = keptIndexes.map((index) =>
        buildColumn({ ...definitions[index], rowCurrencies }, buffers[index], rows, locale),
      );
      return { columns, rows };
    },
  };
}

export function normalizeRecords(
  definitions: readonly ColumnDefinition[],
  records: readonly SourceRecord[],
  { locale }: Pick<GridOptions, 'locale'>,
): Table {
  const builder = createRecordTableBuilder(definitions, locale);
  records.forEach(builder.appendRecord);
  return builder.build();
}
