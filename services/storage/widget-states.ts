import type { WidgetReference } from '@/engine/configuration';
import { INITIAL_WIDGET_STATE, type WidgetState } from '@/engine/scene/widget-state';
import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';

function getStateFile({ projectId, widgetId }: WidgetReference): StoredFile {
  return { name: getProjectFileName(projectId, `widget-state.${widgetId}.json`), version: 1 };
}

export async function readWidgetState(
  { fileStorage }: FileServices,
  reference: WidgetReference,
): Promise<WidgetState> {
  const state = await readStoredFile<WidgetState>(fileStorage, getStateFile(reference));
  return state ?? INITIAL_WIDGET_STATE;
}

export function writeWidgetState(
  { fileStorage }: FileServices,
  reference: WidgetReference,
  state: WidgetState,
): Promise<void> {
  return writeStoredFile(fileStorage, getStateFile(reference), state);
}
