import { createAirtableProvider } from '@/services/sources/airtable/airtable-provider';
import { createExcelRowOperations } from '@/services/sources/excel/excel-rows';
import { createGraphApi } from '@/services/sources/excel/graph-api';
import { createGoogleSheetsProvider } from '@/services/sources/google-sheets/google-sheets-provider';
import { createNotionProvider } from '@/services/sources/notion/notion-provider';
import type { PlatformServices, WidgetServices } from '@/services/widget-services';

/** Excel has only its `RowOperations`: `createExcelProvider` imports fflate, which takes 0.5 MB. */
export function createExtensionSources(platform: PlatformServices): WidgetServices['sources'] {
  return {
    gsheets: createGoogleSheetsProvider(platform),
    excel: createExcelRowOperations(createGraphApi(platform)),
    notion: createNotionProvider(platform),
    airtable: createAirtableProvider(platform),
  };
}
