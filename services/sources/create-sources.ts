import type { Provider } from '@/engine/configuration';
import { createAirtableProvider } from '@/services/sources/airtable/airtable-provider';
import { createExcelProvider } from '@/services/sources/excel/excel-provider';
import { createGoogleSheetsProvider } from '@/services/sources/google-sheets/google-sheets-provider';
import { createNotionProvider } from '@/services/sources/notion/notion-provider';
import type { SourceProvider } from '@/services/sources/source-provider';
import type { PlatformServices } from '@/services/widget-services';

export function createSources(platform: PlatformServices): Record<Provider, SourceProvider> {
  return {
    gsheets: createGoogleSheetsProvider(platform),
    excel: createExcelProvider(platform),
    notion: createNotionProvider(platform),
    airtable: createAirtableProvider(platform),
  };
}
