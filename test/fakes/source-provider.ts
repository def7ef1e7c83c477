import type { Table } from '@/engine/table/table';
import { SourceError, type SourceErrorCode } from '@/services/sources/source-error';
import { assertWithinLimits } from '@/services/sources/source-limits';
import type { SourceFile, SourceProvider, SourceSheet } from '@/services/sources/source-provider';

export const FAKE_FILE: SourceFile = { sourceRef: 'file-1', name: 'Household', modifiedAt: null };
export const FAKE_SHEET: SourceSheet = { sheetId: '0', name: 'Tasks' };

const DEFAULT_TABLE: Table = {
  columns: [
    { name: 'Task', type: 'text' },
    { name: 'Due', type: 'date' },
    { name: 'Done', type: 'boolean' },
  ],
  rows: [
    { id: 'row-1', cells: { Task: 'Pay rent', Due: '2027-01-08', Done: false } },
    { id: 'row-2', cells: { Task: 'Buy milk', Due: '2027-01-09', Done: false } },
    { id: 'row-3', cells: { Task: 'Water plants', Due: '2027-01-10', Done: true } },
  ],
};

type FakeFailure = 401 | 'timeout' | SourceErrorCode;

interface FakeSourceProvider extends SourceProvider {
  getTable(): Table;
  setTable(table: Table): void;
  /** Every later request fails in this way, until it is called with null. */
  failWith(failure: FakeFailure | null): void;
}

function getErrorCode(failure: FakeFailure): SourceErrorCode {
  if (failure === 401) {
    return 'signInNeeded';
  }
  return failure === 'timeout' ? 'unavailable' : failure;
}

function selectColumns(table: Table, keepColumns: readonly string[] | undefined): Table {
  const isKept = (name: string) =>
    keepColumns?.some((kept) => kept.toLowerCase() === name.toLowerCase()) ?? true;
  const selectEntries = <Value>(record: Record<string, Value>) =>
    Object.fromEntries(Object.entries(record).filter(([name]) => isKept(name)));
  return {
    ...table,
    columns: table.columns.filter((column) => isKept(column.name)),
    rows: table.rows.map((row) => ({
      ...row,
      cells: selectEntries(row.cells),
      ...(row.displayText && { displayText: selectEntries(row.displayText) }),
    })),
  };
}

/** A provider with one file and one sheet, which answers for every location. */
export function createFakeSourceProvider(initialTable = DEFAULT_TABLE): FakeSourceProvider {
  let table = initialTable;
  let failure: FakeFailure | null = null;

  async function handleRequest<Result>(getResult: () => Result): Promise<Result> {
    if (failure !== null) {
      throw new SourceError(getErrorCode(failure), `The fake provider fails with ${failure}`);
    }
    return getResult();
  }

  return {
    getTable: () => table,
    setTable: (nextTable) => void (table = nextTable),
    failWith: (nextFailure) => void (failure = nextFailure),
    listFiles: () => handleRequest(() => ({ files: [FAKE_FILE], nextCursor: null })),
    getFileByLink: () => handleRequest(() => FAKE_FILE),
    listSheets: () => handleRequest(() => [FAKE_SHEET]),
    createTemplateTable: () => handleRequest(() => ({ file: FAKE_FILE, sheet: FAKE_SHEET })),
    getSourceUrl: async ({ sourceRef }) => `https://source.test/${sourceRef}`,
    fetchRows: (_location, options = {}) =>
      handleRequest(() => {
        const result = selectColumns(table, options.keepColumns);
        const size = {
          rowCount: table.rows.length,
          columnCount: table.columns.length,
          retainedColumnCount: result.columns.length,
        };
        assertWithinLimits(size, options);
        options.onProgress?.(size.rowCount);
        return result;
      }),
    updateCell: (_location, { rowId, column, value }) =>
      handleRequest(() => {
        if (!table.rows.some((row) => row.id === rowId)) {
          throw new SourceError('rowMissing', `No row has id ${rowId}`);
        }
        const rows = table.rows.map((row) =>
          row.id === rowId ? { ...row, cells: { ...row.cells, [column]: value } } : row,
        );
        table = { ...table, rows };
      }),
    appendRow: (_location, newCells) =>
      handleRequest(() => {
        const getValue = (name: string) => newCells.find((cell) => cell.column === name)?.value;
        const cells = Object.fromEntries(
          table.columns.map(({ name }) => [name, getValue(name) ?? null]),
        );
        table = { ...table, rows: [...table.rows, { id: `appended-${table.rows.length}`, cells }] };
      }),
  };
}
