import { addAccount, issueGrant, revokeGrants } from '@/dev/provider-servers/oauth';
import { addSampleFiles } from '@/dev/provider-servers/samples/sample-files';
import {
  type CellInput,
  createCell,
  createSheetFromRows,
  getCellFormat,
  getSchemaRowCount,
  readSheetCells,
  type SheetInput,
  writeSheetCell,
} from '@/dev/provider-servers/sheet-cells';
import {
  type Access,
  createRow,
  type Grant,
  markModified,
  type ProviderStore,
  type StoredCell,
  type StoredFile,
  type StoredSheet,
} from '@/dev/provider-servers/store';
import {
  type Fault,
  type LoggedRequest,
  matchesFilter,
  type RequestFilter,
  type Traffic,
} from '@/dev/provider-servers/traffic';
import type { Provider } from '@/engine/configuration';
import type { CellValue } from '@/engine/table/table';
import { OAUTH_SCOPES } from '@/services/sources/oauth/oauth-scopes';

export interface Account {
  provider: Provider;
  email: string;
}

export interface SheetReference {
  sourceRef: string;
  sheetId: string;
}

/** Also a `SheetReference` to its first sheet. */
export interface FileSummary extends SheetReference {
  name: string;
  sheets: { sheetId: string; name: string }[];
}

/** What tests and seeding can do at a provider. Row 0 is the header row, for every provider. */
export interface Control {
  issueTokens(input: Account & { withSamples?: boolean }): Grant;
  /** The access tokens stop working, and the refresh tokens stay valid. */
  expireTokens(input: Account): void;
  revokeTokens(input: Account): void;
  listFiles(input: Account): FileSummary[];
  createFile(input: Account & { name: string; locale?: string; sheets: SheetInput[] }): FileSummary;
  deleteFile(input: { sourceRef: string }): void;
  setAccess(input: { sourceRef: string; email: string; access: Access | null }): void;
  renameSheet(input: SheetReference & { name: string }): void;
  deleteSheet(input: SheetReference): void;
  readCells(input: SheetReference): CellValue[][];
  /** Includes each cell's format and formula. */
  readStoredCells(input: SheetReference): StoredCell[][];
  setCell(input: SheetReference & { rowIndex: number; columnIndex: number; cell: CellInput }): void;
  insertRow(input: SheetReference & { rowIndex: number; cells: CellInput[] }): void;
  deleteRow(input: SheetReference & { rowIndex: number }): void;
  sortRows(input: SheetReference & { columnIndex: number; direction: 'asc' | 'desc' }): void;
  injectFault(input: Fault): void;
  /** Without `email`, clears every fault. */
  clearFaults(input: { email?: string }): void;
  listRequests(input: RequestFilter): LoggedRequest[];
  clearRequests(input: RequestFilter): void;
}

function summarizeFile(file: StoredFile): FileSummary {
  const sheets = file.sheets.map((sheet) => ({ sheetId: sheet.id, name: sheet.name }));
  return { sourceRef: file.id, sheetId: sheets[0]?.sheetId, name: file.name, sheets };
}

export function getFile(store: ProviderStore, sourceRef: string): StoredFile {
  const file = store.state.files.find(({ id }) => id === sourceRef);
  if (!file) {
    throw new Error(`No file has sourceRef ${sourceRef}`);
  }
  return file;
}

export function getSheet(file: StoredFile, sheetId: string): StoredSheet {
  const sheet = file.sheets.find(({ id }) => id === sheetId);
  if (!sheet) {
    throw new Error(`File ${file.id} has no sheet with sheetId ${sheetId}`);
  }
  return sheet;
}

/** `origin` is this server's address, which the sample files' image URLs contain. */
export function createControl(store: ProviderStore, traffic: Traffic, origin: string): Control {
  function editSheet(reference: SheetReference): { provider: Provider; sheet: StoredSheet } {
    const file = getFile(store, reference.sourceRef);
    markModified(file);
    return { provider: file.provider, sheet: getSheet(file, reference.sheetId) };
  }

  function readStoredCells({ sourceRef, sheetId }: SheetReference): StoredCell[][] {
    const file = getFile(store, sourceRef);
    return readSheetCells(file.provider, getSheet(file, sheetId));
  }

  return {
    issueTokens: ({ provider, email, withSamples }) => {
      if (addAccount(store, provider, email) && withSamples) {
        addSampleFiles(store, { provider, email, origin });
      }
      return issueGrant(store, { provider, email, scope: OAUTH_SCOPES[provider].join(' ') });
    },
    expireTokens: ({ provider, email }) => {
      for (const grant of store.state.grants) {
        if (grant.provider === provider && grant.email === email) {
          grant.expiresAt = 0;
        }
      }
    },
    revokeTokens: ({ provider, email }) => revokeGrants(store, provider, email),
    listFiles: ({ provider, email }) => store.listFiles(provider, email).map(summarizeFile),
    createFile: ({ provider, email, name, locale, sheets: inputs }) => {
      const sheets = inputs.map((input) => createSheetFromRows(provider, input));
      return summarizeFile(store.addFile({ provider, ownerEmail: email, name, locale, sheets }));
    },
    deleteFile: ({ sourceRef }) => {
      store.state.files = store.state.files.filter(({ id }) => id !== sourceRef);
    },
    setAccess: ({ sourceRef, email, access }) => {
      const file = getFile(store, sourceRef);
      if (file.ownerEmail === email) {
        // An owner always has write access, so the file is left without an owner.
        file.ownerEmail = '';
      }
      if (access) {
        file.access[email] = access;
      } else {
        delete file.access[email];
      }
    },
    renameSheet: (input) => {
      editSheet(input).sheet.name = input.name;
    },
    deleteSheet: ({ sourceRef, sheetId }) => {
      const file = getFile(store, sourceRef);
      file.sheets = file.sheets.filter(({ id }) => id !== sheetId);
    },
    readCells: (input) => readStoredCells(input).map((cells) => cells.map((cell) => cell.value)),
    readStoredCells,
    setCell: (input) => {
      const format = getCellFormat(readStoredCells(input)[input.rowIndex]?.[input.columnIndex]);
      const { provider, sheet } = editSheet(input);
      writeSheetCell(provider, sheet, input, createCell(input.cell, format));
    },
    insertRow: (input) => {
      const { provider, sheet } = editSheet(input);
      const cells = input.cells.map((cell) => createCell(cell));
      sheet.rows.splice(
        input.rowIndex - getSchemaRowCount(provider),
        0,
        createRow(provider, cells),
      );
    },
    deleteRow: (input) => {
      const { provider, sheet } = editSheet(input);
      sheet.rows.splice(input.rowIndex - getSchemaRowCount(provider), 1);
    },
    sortRows: ({ columnIndex, direction, ...reference }) => {
      const { provider, sheet } = editSheet(reference);
      const headerRows = sheet.rows.splice(0, 1 - getSchemaRowCount(provider));
      const { compare } = new Intl.Collator('en', { numeric: true });
      const getSortKey = (cells: StoredCell[]): string => String(cells[columnIndex]?.value ?? '');
      sheet.rows.sort((first, second) =>
        compare(getSortKey(first.cells), getSortKey(second.cells)),
      );
      sheet.rows = [...headerRows, ...(direction === 'asc' ? sheet.rows : sheet.rows.reverse())];
    },
    injectFault: (fault) => {
      traffic.faults.push({ skipCount: 0, count: 1, ...fault });
    },
    clearFaults: ({ email }) => {
      traffic.faults = email ? traffic.faults.filter((fault) => fault.email !== email) : [];
    },
    listRequests: (filter) => traffic.requests.filter((request) => matchesFilter(request, filter)),
    clearRequests: (filter) => {
      traffic.requests = traffic.requests.filter((request) => !matchesFilter(request, filter));
    },
  };
}
