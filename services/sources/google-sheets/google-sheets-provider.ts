import { createGoogleApi } from '@/services/sources/google-sheets/google-api';
import {
  getGoogleFileByLink,
  listGoogleFiles,
  listGoogleSheets,
} from '@/services/sources/google-sheets/google-files';
import { readGooglePages } from '@/services/sources/google-sheets/google-pages';
import { createTemplateOperation } from '@/services/sources/google-sheets/google-template';
import { insertGoogleRow, writeGoogleCell } from '@/services/sources/google-sheets/google-writes';
import type { SourceProvider } from '@/services/sources/source-provider';
import { createRowOperations } from '@/services/sources/spreadsheet/row-operations';
import type { PlatformServices } from '@/services/widget-services';

const DOCUMENT_URL = 'https://docs.google.com/spreadsheets/d';

export function createGoogleSheetsProvider(platform: PlatformServices): SourceProvider {
  const api = createGoogleApi(platform);
  return {
    listFiles: (request) => listGoogleFiles(api, request),
    getFileByLink: (link) => getGoogleFileByLink(api, link),
    listSheets: (sourceRef) => listGoogleSheets(api, sourceRef),
    createTemplateTable: createTemplateOperation(api),
    getSourceUrl: async ({ sourceRef, sheetId }) =>
      `${DOCUMENT_URL}/${encodeURIComponent(sourceRef)}/edit#gid=${encodeURIComponent(sheetId)}`,
    ...createRowOperations(platform, {
      readPages: (location, limits, onPage) => readGooglePages(api, location, limits, onPage),
      writeCell: (location, cell, limits) => writeGoogleCell(api, location, cell, limits),
      insertRow: (location, insertion) => insertGoogleRow(api, location, insertion),
    }),
  };
}
