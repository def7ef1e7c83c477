import {
  fetchWorkbookUrl,
  getExcelFileByLink,
  listExcelFiles,
  listExcelSheets,
} from '@/services/sources/excel/excel-files';
import { readExcelPages } from '@/services/sources/excel/excel-pages';
import { createExcelTemplate } from '@/services/sources/excel/excel-template';
import { writeExcelCell } from '@/services/sources/excel/excel-writes';
import { createGraphApi } from '@/services/sources/excel/graph-api';
import { insertExcelRow } from '@/services/sources/excel/insert-excel-row';
import type { SourceProvider } from '@/services/sources/source-provider';
import { createRowOperations } from '@/services/sources/spreadsheet/row-operations';
import type { PlatformServices } from '@/services/widget-services';

export function createExcelProvider(platform: PlatformServices): SourceProvider {
  const api = createGraphApi(platform);
  return {
    listFiles: (request) => listExcelFiles(api, request),
    getFileByLink: (link) => getExcelFileByLink(api, link),
    listSheets: (sourceRef) => listExcelSheets(api, sourceRef),
    createTemplateTable: (request) => createExcelTemplate(api, request),
    getSourceUrl: ({ sourceRef }) => fetchWorkbookUrl(api, sourceRef),
    ...createRowOperations(platform, {
      readPages: (location, limits, onPage) => readExcelPages(api, location, limits, onPage),
      writeCell: (location, cell, limits) => writeExcelCell(api, location, cell, limits),
      insertRow: (location, insertion) => insertExcelRow(api, location, insertion),
    }),
  };
}
