import { isSpreadsheetProvider } from '@/constants/providers';
import type { ProjectConfiguration, Provider, ReloadMinutes } from '@/engine/configuration';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, truncateText } from '@/engine/configuration-limits';
import type { SourceFile, SourceSheet } from '@/services/sources/source-provider';

const DEFAULT_RELOAD_MINUTES: Record<Provider, ReloadMinutes> = {
  gsheets: 30,
  excel: 30,
  notion: 30,
  // Airtable's free plan allows 1,000 API calls a month.
  airtable: 360,
};

const DEFAULT_SHEET_NAME_PATTERN = /^(sheet|table|tabla|hoja|feuille|feuil|foglio) ?\d+$/i;

interface NewProjectInput extends Pick<ProjectConfiguration, 'name' | 'provider'> {
  readonly file: SourceFile;
  readonly sheet: SourceSheet;
  readonly templateKey?: string;
  /** Without widgets, the editor suggests one. */
  readonly widgets?: ProjectConfiguration['widgets'];
}

/** Prefers the sheet's name only where it distinguishes the sheet. */
export function suggestProjectName(
  file: SourceFile,
  sheet: SourceSheet,
  sheetCount: number,
): string {
  const sheetName = sheet.name.trim();
  const isDescriptive = sheetName !== '' && !DEFAULT_SHEET_NAME_PATTERN.test(sheetName);
  return sheetCount > 1 && isDescriptive ? sheetName : file.name.trim();
}

export function buildNewProject({
  name,
  provider,
  file,
  sheet,
  templateKey,
  widgets = [],
}: NewProjectInput): ProjectConfiguration {
  const sheetName = truncateText(sheet.name, MAX_TEXT_LENGTH);
  const isSpreadsheet = isSpreadsheetProvider(provider);
  return {
    name: truncateText(name, MAX_NAME_LENGTH),
    provider,
    sourceRef: file.sourceRef,
    sourceName: truncateText(file.name, MAX_TEXT_LENGTH),
    sheetId: sheet.sheetId,
    sheetName: isSpreadsheet ? sheetName : null,
    tableName: isSpreadsheet ? null : sheetName,
    templateKey: templateKey ?? null,
    reloadMinutes: DEFAULT_RELOAD_MINUTES[provider],
    headerRowIndex: null,
    widgets,
  };
}
