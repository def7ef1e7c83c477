import { setOwnProperty } from '@/engine/table/cell-values';
import { type ColumnDraft, createColumnDraft } from '@/engine/table/column-draft';
import type { CellValue, ColumnType, Row } from '@/engine/table/table';

interface NewColumn {
  readonly name: string;
  readonly type?: ColumnType;
}

/** Rows that hold a blank cell for every column until a provider's cell replaces it. */
export interface TableDraft {
  readonly rows: Row[];
  addColumns(columns: readonly NewColumn[]): ColumnDraft[];
  addRow(id: string): Row;
  addRows(records: readonly Pick<Row, 'id'>[]): void;
}

/** Airtable omits an unchecked checkbox from its record. */
function getBlankEntry({ name, type }: NewColumn): [string, CellValue] {
  return [name, type === 'boolean' ? false : null];
}

export function createTableDraft(): TableDraft {
  const rows: Row[] = [];
  /** Copying it is quicker than adding each property to each row. */
  let blankCells: Row['cells'] = {};
  let hasProtoColumn = false;

  function addColumns(columns: readonly NewColumn[]): ColumnDraft[] {
    const entries = columns.map(getBlankEntry);
    for (const row of rows) {
      entries.forEach(([name, value]) => setOwnProperty(row.cells, name, value));
    }
    blankCells = Object.fromEntries([...Object.entries(blankCells), ...entries]);
    hasProtoColumn ||= columns.some(({ name }) => name === '__proto__');
    return columns.map(({ name }) => createColumnDraft(name, rows));
  }

  function createRow(id: string): Row {
    const row = { id, cells: { ...blankCells } };
    if (hasProtoColumn) {
      // Babel compiles a spread to `Object.assign`, which does not copy a property of this name.
      setOwnProperty(row.cells, '__proto__', blankCells.__proto__);
    }
    return row;
  }

  function addRow(id: string): Row {
    const row = createRow(id);
    rows.push(row);
    return row;
  }

  function addRows(records: readonly Pick<Row, 'id'>[]): void {
    rows.push(...records.map(({ id }) => createRow(id)));
  }

  return { rows, addColumns, addRow, addRows };
}
