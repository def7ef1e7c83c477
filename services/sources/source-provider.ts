import type { ProjectConfiguration } from '@/engine/configuration';
import type { CellValue, NewCell, Table } from '@/engine/table/table';
import type { TemplateTable } from '@/engine/templates/template-table';

export type { NewCell };

/** A spreadsheet, a Notion database or an Airtable base. */
export interface SourceFile {
  readonly sourceRef: string;
  readonly name: string;
  readonly modifiedAt: string | null;
  /** Whether a template's table can be created inside it. Airtable only. */
  readonly canCreateTable?: boolean;
}

export interface FilePage {
  readonly files: readonly SourceFile[];
  readonly nextCursor: string | null;
}

/** A sheet, a Notion data source or an Airtable table. */
export interface SourceSheet {
  readonly sheetId: string;
  readonly name: string;
}

export type SourceLocation = Pick<ProjectConfiguration, 'sourceRef' | 'sheetId' | 'headerRowIndex'>;

export interface RequestLimits {
  readonly signal?: AbortSignal;
  /** Epoch milliseconds. Only a token refresh that has started extends beyond it. */
  readonly deadline?: number;
}

export interface FetchRowsOptions extends RequestLimits {
  /** See `GridOptions.keepColumns`. */
  readonly keepColumns?: readonly string[];
  /** See `GridOptions.toggleColumns`. */
  readonly toggleColumns?: readonly string[];
  /** Rejects with `tooLarge` once rows × retained columns exceeds it. The iOS extension sets it. */
  readonly maxCellCount?: number;
  readonly onProgress?: (fetchedRowCount: number) => void;
}

export interface CellUpdate {
  readonly rowId: string;
  /** The `toggleColumns` of the fetch that produced `rowId`. */
  readonly toggleColumns: readonly string[];
  readonly column: string;
  /** A checkbox state, an ISO date, the value that an undo restores, or null to clear the cell. */
  readonly value: CellValue;
}

export interface TemplateTableRequest {
  readonly table: TemplateTable;
  /** The Airtable base that receives the table; null for the other providers. */
  readonly parentRef: string | null;
  /** A UUID. A retry with the same key finishes the first attempt's table and creates no second. */
  readonly idempotencyKey: string;
}

export interface CreatedTable {
  readonly file: SourceFile;
  readonly sheet: SourceSheet;
}

/** The part of `SourceProvider` that reads and writes rows. Widgets need no more. */
export interface RowOperations {
  fetchRows(location: SourceLocation, options?: FetchRowsOptions): Promise<Table>;
  /** Idempotent. Writes nothing when the row is missing or ambiguous, or the cell is computed. */
  updateCell(location: SourceLocation, update: CellUpdate, limits?: RequestLimits): Promise<void>;
  /** Never retried. Rejects with `unconfirmed` when the row may or may not have been added. */
  appendRow(location: SourceLocation, cells: readonly NewCell[]): Promise<void>;
}

/** Every method rejects with a `SourceError`. */
export interface SourceProvider extends RowOperations {
  listFiles(request: { query: string; cursor: string | null }): Promise<FilePage>;
  /** Resolves a pasted link. Spreadsheet providers only. */
  getFileByLink?(link: string): Promise<SourceFile>;
  listSheets(sourceRef: string): Promise<SourceSheet[]>;
  /** Rejects with `unconfirmed` while an earlier attempt's table may exist but cannot be found. */
  createTemplateTable(request: TemplateTableRequest): Promise<CreatedTable>;
  /** The HTTPS address of the table, or of the row where the provider has one. */
  getSourceUrl(location: SourceLocation, rowId: string | null): Promise<string>;
}
