import type { Provider } from '@/engine/configuration';

export const PROVIDERS: readonly Provider[] = ['gsheets', 'excel', 'notion', 'airtable'];

/** Product names, which are the same in every language. */
export const PROVIDER_NAMES: Record<Provider, string> = {
  gsheets: 'Google Sheets',
  excel: 'Microsoft Excel',
  notion: 'Notion',
  airtable: 'Airtable',
};

export const PROVIDER_COLORS: Record<Provider, string> = {
  gsheets: '#188A50',
  excel: '#1B6B3E',
  notion: '#393E42',
  airtable: '#D9822B',
};

export function isSpreadsheetProvider(provider: Provider): boolean {
  return provider === 'gsheets' || provider === 'excel';
}
