import {
  getSpreadsheetUrl,
  type GoogleApi,
  type Spreadsheet,
} from '@/services/sources/google-sheets/google-api';
import type { QueryParameters } from '@/services/sources/query-string';
import { SourceError } from '@/services/sources/source-error';
import type { FilePage, SourceFile, SourceSheet } from '@/services/sources/source-provider';

const FILE_PAGE_SIZE = 50;
const SPREADSHEET_TERMS = [
  "mimeType = 'application/vnd.google-apps.spreadsheet'",
  'trashed = false',
];
// A published sheet's link has `/d/e/` and another id, which the API does not accept.
const LINK_PATTERN = /(?:docs|drive)\.google\.com\S*?(?:\/d\/|[?&]id=)([\w-]{20,})/;

interface FileList {
  readonly files: readonly { id: string; name: string; modifiedTime: string }[];
  readonly nextPageToken?: string;
}

export function quoteDriveString(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

/** Lists the spreadsheets that match all of `terms`, which are in Drive's query language. */
export async function searchSpreadsheets(
  { platform, client }: GoogleApi,
  terms: readonly string[],
  parameters: QueryParameters,
): Promise<FilePage> {
  const { files, nextPageToken } = await client.sendRead<FileList>({
    url: `${platform.endpoints.gsheets.driveUrl}/files`,
    params: {
      q: [...SPREADSHEET_TERMS, ...terms].join(' and '),
      fields: 'nextPageToken,files(id,name,modifiedTime)',
      supportsAllDrives: true,
      includeItemsFromAllDrives: true,
      ...parameters,
    },
  });
  return {
    files: files.map((file) => ({
      sourceRef: file.id,
      name: file.name,
      modifiedAt: file.modifiedTime,
    })),
    nextCursor: nextPageToken ?? null,
  };
}

export function listGoogleFiles(
  api: GoogleApi,
  { query, cursor }: { query: string; cursor: string | null },
): Promise<FilePage> {
  const terms = query === '' ? [] : [`name contains ${quoteDriveString(query)}`];
  const pageToken = cursor ?? undefined;
  return searchSpreadsheets(api, terms, {
    orderBy: 'modifiedTime desc',
    pageSize: FILE_PAGE_SIZE,
    pageToken,
  });
}

export async function getGoogleFileByLink(api: GoogleApi, link: string): Promise<SourceFile> {
  const sourceRef = LINK_PATTERN.exec(link)?.[1];
  if (sourceRef === undefined) {
    throw new SourceError('notFound', 'link does not contain a Google spreadsheet id');
  }
  const request = {
    url: getSpreadsheetUrl(api, sourceRef),
    params: { fields: 'properties/title' },
  };
  const { properties } = await api.client.sendRead<Spreadsheet>(request);
  return { sourceRef, name: properties.title, modifiedAt: null };
}

/** Leaves out hidden sheets, chart sheets and BigQuery data source sheets. */
export async function listGoogleSheets(api: GoogleApi, sourceRef: string): Promise<SourceSheet[]> {
  const { sheets } = await api.client.sendRead<Spreadsheet>({
    url: getSpreadsheetUrl(api, sourceRef),
    params: { fields: 'sheets/properties(sheetId,title,sheetType,hidden)' },
  });
  return sheets
    .filter(({ properties }) => properties.sheetType === 'GRID' && !properties.hidden)
    .map(({ properties }) => ({ sheetId: String(properties.sheetId), name: properties.title }));
}
