import { strFromU8, strToU8 } from 'fflate';

import { convertToBase64Url } from '@/services/sources/base64-url';
import { getItemUrl, type GraphApi } from '@/services/sources/excel/graph-api';
import { filterFilesByName } from '@/services/sources/filter-files';
import { SourceError, SourceResponseError } from '@/services/sources/source-error';
import type { FilePage, SourceFile, SourceSheet } from '@/services/sources/source-provider';

const FILE_PAGE_SIZE = 50;
const WORKBOOK_EXTENSION_PATTERN = /\.xls[xm]$/i;
/** The search text is part of the URL's path, where Graph rejects even an encoded `/`. */
const PATH_DELIMITER_PATTERN = /[/\\:?*<>]/g;

interface ItemReference {
  readonly id: string;
  readonly parentReference: { readonly driveId: string };
  /** Absent on a directory. */
  readonly file?: object;
}

export interface DriveItem extends ItemReference {
  readonly name: string;
  readonly lastModifiedDateTime?: string;
  /** Present when the file is in someone else's drive. */
  readonly remoteItem?: ItemReference;
}

interface Collection<Item> {
  readonly value: readonly Item[];
  readonly '@odata.nextLink'?: string;
}

function isWorkbook(item: DriveItem): boolean {
  const isFile = (item.remoteItem?.file ?? item.file) !== undefined;
  return isFile && WORKBOOK_EXTENSION_PATTERN.test(item.name);
}

export function readDriveItem(item: DriveItem): SourceFile {
  const { id, parentReference } = item.remoteItem ?? item;
  return {
    sourceRef: `${parentReference.driveId}/${id}`,
    name: item.name.replace(WORKBOOK_EXTENSION_PATTERN, ''),
    modifiedAt: item.lastModifiedDateTime ?? null,
  };
}

async function fetchWorkbookPage(api: GraphApi, url: string): Promise<FilePage> {
  const page = await api.client.sendRead<Collection<DriveItem>>({ url });
  const files = page.value.filter(isWorkbook).map(readDriveItem);
  const nextCursor = page['@odata.nextLink'] ?? null;
  // Directories and other documents can fill a whole page.
  const needsNextPage = files.length === 0 && nextCursor !== null;
  return needsNextPage ? fetchWorkbookPage(api, nextCursor) : { files, nextCursor };
}

function getSearchUrl({ graphUrl }: GraphApi, query: string): string {
  const words = query.replace(PATH_DELIMITER_PATTERN, ' ').trim() || '.xlsx';
  const searchText = encodeURIComponent(words.replace(/'/g, "''"));
  return `${graphUrl}/me/drive/search(q='${searchText}')?$top=${FILE_PAGE_SIZE}`;
}

export async function listExcelFiles(
  api: GraphApi,
  { query, cursor }: { query: string; cursor: string | null },
): Promise<FilePage> {
  const page = await fetchWorkbookPage(api, cursor ?? getSearchUrl(api, query));
  if (cursor !== null || page.files.length > 0) {
    return page;
  }
  // The search finds nothing at all on some drives. Listing the root directory needs no index.
  const { files } = await fetchWorkbookPage(api, `${api.graphUrl}/me/drive/root/children`);
  return filterFilesByName(files, query);
}

function encodeSharingUrl(url: string): string {
  // btoa takes one character for each byte.
  const utf8Bytes = strFromU8(strToU8(url), true);
  return `u!${convertToBase64Url(btoa(utf8Bytes))}`;
}

export async function getExcelFileByLink(api: GraphApi, link: string): Promise<SourceFile> {
  const request = {
    url: `${api.graphUrl}/shares/${encodeSharingUrl(link.trim())}/driveItem`,
    // Redeeming the link lets later requests reach the file by its id.
    headers: { Prefer: 'redeemSharingLink' },
  };
  const item = await api.client.sendRead<DriveItem>(request).catch((error: unknown) => {
    const isInvalidLink = error instanceof SourceResponseError && error.status === 400;
    throw isInvalidLink ? new SourceError('notFound', 'link is not a sharing link') : error;
  });
  if (!isWorkbook(item)) {
    throw new SourceError('unsupportedFile', 'link does not lead to an .xlsx or .xlsm file');
  }
  return readDriveItem(item);
}

export async function listExcelSheets(api: GraphApi, sourceRef: string): Promise<SourceSheet[]> {
  const sheets = await api.client.sendRead<
    Collection<{ id: string; name: string; visibility: string }>
  >({
    url: `${getItemUrl(api, sourceRef)}/workbook/worksheets`,
    params: { $select: 'id,name,visibility' },
  });
  return sheets.value
    .filter(({ visibility }) => visibility === 'Visible')
    .map(({ id, name }) => ({ sheetId: id, name }));
}

export async function fetchWorkbookUrl(api: GraphApi, sourceRef: string): Promise<string> {
  const request = { url: getItemUrl(api, sourceRef), params: { $select: 'webUrl' } };
  return (await api.client.sendRead<{ webUrl: string }>(request)).webUrl;
}
