import { createId } from '@/dev/provider-servers/ids';
import type { Provider } from '@/engine/configuration';
import type { CellValue } from '@/engine/table/table';

export type StoredType =
  | 'text'
  | 'number'
  | 'currency'
  | 'percent'
  | 'date'
  | 'checkbox'
  | 'rating'
  | 'select'
  | 'email'
  | 'phone'
  | 'url'
  | 'image';

export interface StoredFormat {
  type: StoredType;
  decimalCount?: number;
  currency?: { code: string; symbol: string };
}

export interface StoredColumn extends StoredFormat {
  id: string;
  name: string;
  options?: string[];
  formula?: string;
}

/** A spreadsheet keeps the format on each cell, and a database on its column. */
export interface StoredCell extends Partial<StoredFormat> {
  /** An ISO string for a date, and a URL for an image. */
  value: CellValue;
  formula?: string;
  /** An error text such as `#N/A`. */
  error?: string;
}

export interface StoredRow {
  id: string;
  createdAt: string;
  cells: StoredCell[];
}

export interface StoredSheet {
  id: string;
  name: string;
  description?: string;
  /** Empty for a spreadsheet, whose headers are in `rows`. */
  columns: StoredColumn[];
  rows: StoredRow[];
}

export type Access = 'read' | 'write';

export interface StoredFile {
  id: string;
  provider: Provider;
  name: string;
  ownerEmail: string;
  /** What other accounts may do, by email. */
  access: Record<string, Access>;
  modifiedAt: string;
  /** A BCP 47 tag. Only Google Sheets reports one. */
  locale?: string;
  /** An Excel workbook's named ranges and constants. */
  definedNames?: string[];
  sheets: StoredSheet[];
}

export interface Grant {
  provider: Provider;
  email: string;
  scope: string;
  accessToken: string;
  refreshToken: string;
  /** Epoch milliseconds. */
  expiresAt: number;
}

export interface AuthorizationCode {
  provider: Provider;
  email: string;
  scope: string;
  redirectUri: string;
  codeChallenge: string | null;
}

/** Everything that survives a restart. */
export interface ProviderState {
  accounts: { provider: Provider; email: string }[];
  files: StoredFile[];
  grants: Grant[];
}

export type NewFile = Pick<StoredFile, 'provider' | 'ownerEmail' | 'name' | 'sheets' | 'locale'>;

export interface ProviderStore {
  readonly state: ProviderState;
  readonly codes: Map<string, AuthorizationCode>;
  /** The files that `email` owns or was given, most recently modified first. */
  listFiles(provider: Provider, email: string): StoredFile[];
  findFile(provider: Provider, id: string): StoredFile | undefined;
  addFile(file: NewFile): StoredFile;
}

export function getAccess(file: StoredFile, email: string): Access | null {
  return file.ownerEmail === email ? 'write' : (file.access[email] ?? null);
}

export function markModified(file: StoredFile): void {
  file.modifiedAt = new Date().toISOString();
}

export function createRow(provider: Provider, cells: StoredCell[]): StoredRow {
  return { id: createId(provider, 'row'), createdAt: new Date().toISOString(), cells };
}

export function createSheet(
  provider: Provider,
  sheet: { name: string; columns: Omit<StoredColumn, 'id'>[]; rows: StoredCell[][] },
): StoredSheet {
  return {
    id: createId(provider, 'sheet'),
    name: sheet.name,
    columns: sheet.columns.map((column) => ({ ...column, id: createId(provider, 'column') })),
    rows: sheet.rows.map((cells) => createRow(provider, cells)),
  };
}

export function createStore(
  state: ProviderState = { accounts: [], files: [], grants: [] },
): ProviderStore {
  return {
    state,
    codes: new Map(),
    listFiles: (provider, email) =>
      state.files
        .filter((file) => file.provider === provider && getAccess(file, email) !== null)
        .sort((first, second) => second.modifiedAt.localeCompare(first.modifiedAt)),
    findFile: (provider, id) =>
      state.files.find((file) => file.provider === provider && file.id === id),
    addFile: (newFile) => {
      const id = createId(newFile.provider, 'file');
      const file = { ...newFile, id, access: {}, modifiedAt: new Date().toISOString() };
      state.files.push(file);
      return file;
    },
  };
}
