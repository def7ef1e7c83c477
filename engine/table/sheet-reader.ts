import {
  getColumnLetters,
  getHeaderNames,
  getUniqueName,
  mergeHeaderRows,
} from '@/engine/table/column-names';
import { isSameColumnName } from '@/engine/table/columns';
import {
  createHeaderMatcher,
  detectHeaderRowIndex,
  HEADER_SAMPLE_ROW_COUNT,
  type IndexedRow,
  startsWithTwoRowHeader,
  startsWithUnitsRow,
} from '@/engine/table/detect-header';
import type { Grid, GridOptions, GridRow } from '@/engine/table/grid';
import { isBlankRow, isFilledCell } from '@/engine/table/grid-cells';
import { addIdColumn, hashRow, type IdColumn } from '@/engine/table/row-ids';
import { assertWithinLimit } from '@/engine/table/table-limits';

export interface SheetColumn {
  readonly name: string;
  /** Zero-based, in the sheet. */
  readonly columnIndex: number;
  /** Whether `GridOptions.toggleColumns` names the column. */
  readonly isToggled: boolean;
  /** Whether `GridOptions.keepColumns` retains the column. */
  readonly isKept: boolean;
}

/** `columns` includes every column in which `row` has a filled cell. */
type RowVisitor = (row: GridRow, rowIndex: number, columns: readonly SheetColumn[]) => void;

interface SheetReader {
  /** Pages arrive in order, blank rows included. */
  appendRows(rows: Grid): void;
  /** `row` must have reached the visitor, because only then are all of its columns known. */
  getRowId(row: GridRow): string;
  /** Provisional while the header row is undecided. */
  getProgress(): { rowCount: number; columns: readonly SheetColumn[] };
  /** Visits the rows that header detection still buffers. */
  finish(): { headerRowIndex: number; columns: readonly SheetColumn[] };
}

function createColumn(name: string, columnIndex: number, options: GridOptions): SheetColumn {
  const matchesName = (otherName: string): boolean => isSameColumnName(name, otherName);
  return {
    name,
    columnIndex,
    isToggled: options.toggleColumns?.some(matchesName) ?? false,
    isKept: options.keepColumns?.some(matchesName) ?? true,
  };
}

function splitSample(
  sample: readonly IndexedRow[],
  options: GridOptions,
): { headerRowIndex: number; headerRow: GridRow; columns: SheetColumn[]; dataRows: IndexedRow[] } {
  const headerRowIndex = options.headerRowIndex ?? detectHeaderRowIndex(sample);
  const headerRow = sample.find((row) => row.rowIndex === headerRowIndex)?.cells ?? [];
  const upperIndex = sample.findIndex((row) => row.rowIndex === headerRowIndex - 1);
  const hasGroupRow = upperIndex >= 0 && startsWithTwoRowHeader(sample.slice(upperIndex));
  const nameRow = hasGroupRow ? mergeHeaderRows(sample[upperIndex].cells, headerRow) : headerRow;
  const columns = getHeaderNames(nameRow).flatMap((name, columnIndex) =>
    name === '' ? [] : createColumn(name, columnIndex, options),
  );
  const rowsBelow = sample.filter((row) => row.rowIndex > headerRowIndex);
  const dataRows = startsWithUnitsRow(rowsBelow) ? rowsBelow.slice(1) : rowsBelow;
  return { headerRowIndex, headerRow, columns, dataRows };
}

function getFilledWidth(row: GridRow): number {
  let width = row.length;
  while (width > 0 && !isFilledCell(row[width - 1])) {
    width--;
  }
  return width;
}

/**
 * Finds a sheet's header and passes each non-blank data row to `visitRow`. Reads and writes share
 * it, so they agree on column names and row ids.
 */
export function createSheetReader(options: GridOptions, visitRow: RowVisitor): SheetReader {
  /** Null once the header row is decided. */
  let sample: IndexedRow[] | null = [];
  // The row above a chosen header can hold its group labels.
  const firstSampledRowIndex = (options.headerRowIndex ?? 0) - 1;
  let headerRowIndex = 0;
  let isRepeatedHeader = createHeaderMatcher([]);
  let nextRowIndex = 0;
  let rowCount = 0;
  const columns: SheetColumn[] = [];
  const idColumns: IdColumn[] = [];
  const columnIndexes = new Set<number>();
  let firstUnusedIndex = 0;

  function addColumn(column: SheetColumn): void {
    assertWithinLimit('columns', column.columnIndex + 1);
    columns.push(column);
    if (!column.isToggled) {
      addIdColumn(idColumns, column.name, column.columnIndex);
    }
    columnIndexes.add(column.columnIndex);
    while (columnIndexes.has(firstUnusedIndex)) {
      firstUnusedIndex++;
    }
  }

  function readDataRow(row: GridRow, rowIndex: number): void {
    if (isRepeatedHeader(row)) {
      return;
    }
    rowCount++;
    // A column with a blank header exists from its first filled cell on.
    for (let index = firstUnusedIndex; index < row.length; index++) {
      if (!columnIndexes.has(index) && isFilledCell(row[index])) {
        const usedNames = columns.map((column) => column.name);
        const name = getUniqueName(`Column ${getColumnLetters(index)}`, usedNames);
        addColumn(createColumn(name, index, options));
      }
    }
    visitRow(row, rowIndex, columns);
  }

  function flushSample(): void {
    if (sample) {
      const split = splitSample(sample, options);
      sample = null;
      headerRowIndex = split.headerRowIndex;
      isRepeatedHeader = createHeaderMatcher(split.headerRow);
      split.columns.forEach(addColumn);
      split.dataRows.forEach((row) => readDataRow(row.cells, row.rowIndex));
    }
  }

  function appendRow(row: GridRow): void {
    const rowIndex = nextRowIndex++;
    if (isBlankRow(row)) {
      return;
    }
    if (!sample) {
      readDataRow(row, rowIndex);
    } else if (rowIndex >= firstSampledRowIndex) {
      assertWithinLimit('columns', getFilledWidth(row));
      sample.push({ rowIndex, cells: row });
      if (sample.length === HEADER_SAMPLE_ROW_COUNT) {
        flushSample();
      }
    }
  }

  return {
    appendRows: (rows) => {
      rows.forEach(appendRow);
      assertWithinLimit('rows', rowCount);
    },
    getRowId: (row) => hashRow(row, idColumns),
    getProgress: () => {
      if (!sample) {
        return { rowCount, columns };
      }
      const split = splitSample(sample, options);
      return { rowCount: split.dataRows.length, columns: split.columns };
    },
    finish: () => {
      flushSample();
      columns.sort((first, second) => first.columnIndex - second.columnIndex);
      return { headerRowIndex, columns };
    },
  };
}
