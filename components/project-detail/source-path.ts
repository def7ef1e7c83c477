import type { Project } from '@/engine/configuration';

/** A Notion database and its only data source have the same name, which is shown once. */
export function formatSourcePath({ sourceName, sheetName, tableName }: Project): string {
  return [...new Set([sourceName, sheetName ?? tableName])].filter(Boolean).join(' › ');
}
