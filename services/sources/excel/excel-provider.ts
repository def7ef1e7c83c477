import {
  fetchWorkbookUrl,
  getExcelFileByLink,
  listExcelFiles,
  listExcelSheets,
} from '@/services/sources/excel/excel-files';
import { createExcelRowOperations } from '@/services/sources/excel/excel-rows';
import { createExcelTemplate } from '@/services/sources/excel/excel-template';
import { createGraphApi } from '@/services/sources/excel/graph-api';
import type { SourceProvider } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

export function createExcelProvider(platform: PlatformServices): SourceProvider {
  const api = createGraphApi(platform);
  return {
    listFiles: (request) => listExcelFiles(api, request),
    getFileByLink: (link) => getExcelFileByLink(api, link),
    listSheets: (sourceRef) => listExcelSheets(api, sourceRef),
    createTemplateTable: (request) => createExcelTemplate(api, request),
    getSourceUrl: ({ sourceRef }) => fetchWorkbookUrl(api, sourceRef),
    ...createExcelRowOperations(api),
  };
}
