import { createNotionError } from '@/dev/provider-servers/notion/notion-errors';
import {
  getAccess,
  type ProviderStore,
  type StoredFile,
  type StoredRow,
  type StoredSheet,
} from '@/dev/provider-servers/store';

export interface DataSource {
  file: StoredFile;
  sheet: StoredSheet;
}

export interface Page extends DataSource {
  row: StoredRow;
}

/** Notion gives the same answer for an object that is missing and one that is not shared. */
function requireObject<Found>(found: Found | undefined, kind: string, id: string): Found {
  if (found === undefined) {
    const advice = 'Make sure the relevant pages and databases are shared with your integration.';
    throw createNotionError(
      404,
      'object_not_found',
      `Could not find ${kind} with ID: ${id}. ${advice}`,
    );
  }
  return found;
}

export function listDataSources(store: ProviderStore, email: string): DataSource[] {
  return store
    .listFiles('notion', email)
    .flatMap((file) => file.sheets.map((sheet) => ({ file, sheet })));
}

export function getDatabase(store: ProviderStore, email: string, id: string): StoredFile {
  const database = store.listFiles('notion', email).find((file) => file.id === id);
  return requireObject(database, 'database', id);
}

export function getDataSource(store: ProviderStore, email: string, id: string): DataSource {
  const dataSource = listDataSources(store, email).find(({ sheet }) => sheet.id === id);
  return requireObject(dataSource, 'data_source', id);
}

export function getPage(store: ProviderStore, email: string, id: string): Page {
  const [page] = listDataSources(store, email).flatMap(({ file, sheet }) =>
    sheet.rows.filter((row) => row.id === id).map((row) => ({ file, sheet, row })),
  );
  return requireObject(page, 'page', id);
}

export function assertWriteAccess(file: StoredFile, email: string): void {
  if (getAccess(file, email) !== 'write') {
    throw createNotionError(
      403,
      'restricted_resource',
      'Insufficient permissions for this endpoint.',
    );
  }
}
