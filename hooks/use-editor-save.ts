import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';

import type { Widget } from '@/engine/configuration';
import { getMissingColumns } from '@/engine/views/used-columns';
import { type EditorProject, useEditor, useEditorStore } from '@/hooks/use-editor';
import { useSaveProject } from '@/hooks/use-project-saves';
import { useStoreSnapshot } from '@/hooks/use-source-table';
import {
  applyEdit,
  type ProjectEdit,
  type ProjectOperation,
  type ProjectSettings,
} from '@/services/projects/project-operations';
import { isSameLocation } from '@/services/storage/source-location';
import type { EditorState } from '@/stores/editor-store';

interface AffectedWidget extends Pick<Widget, 'id' | 'name'> {
  readonly missingColumns: readonly string[];
}

/** An unchanged setting is left out, so that it cannot overwrite another device's change. */
function getChangedSettings(
  project: EditorProject,
  { sheet, reloadMinutes }: EditorState,
): Partial<ProjectSettings> {
  const settings: Partial<ProjectSettings> = {};
  if (sheet !== null && sheet.sheetId !== project.sheetId) {
    Object.assign(settings, sheet);
  } else if (sheet !== null && sheet.headerRowIndex !== project.headerRowIndex) {
    settings.headerRowIndex = sheet.headerRowIndex;
  }
  if (reloadMinutes !== null && reloadMinutes !== project.reloadMinutes) {
    settings.reloadMinutes = reloadMinutes;
  }
  return settings;
}

function hasChangedLocation(project: EditorProject, { sheet }: EditorState): boolean {
  return !isSameLocation({ ...project, ...sheet }, project);
}

function listEdits(project: EditorProject, draft: EditorState): ProjectEdit[] {
  const { widget, baseWidget } = draft;
  const settings = getChangedSettings(project, draft);
  const edits: ProjectEdit[] = [];
  if (Object.keys(settings).length > 0) {
    edits.push({ type: 'updateSettings', settings });
  }
  if (!isDeepEqual(widget, baseWidget)) {
    edits.push({ type: 'saveWidget', widget, baseWidget });
  }
  return edits;
}

function listOperations(project: EditorProject, draft: EditorState): ProjectOperation[] {
  const { id, role, limits, isNew, ...configuration } = project;
  const edits = listEdits(project, draft);
  return isNew
    ? [{ type: 'createProject', configuration: edits.reduce(applyEdit, configuration) }]
    : edits;
}

export function useHasUnsavedEdits(project: EditorProject): boolean {
  return useEditor(
    (draft) =>
      project.isNew ||
      !isDeepEqual(draft.widget, draft.initialWidget) ||
      Object.keys(getChangedSettings(project, draft)).length > 0,
  );
}

/** The project's other widgets that use columns which the draft's sheet or header row lacks. */
export function useAffectedWidgets(project: EditorProject): AffectedWidget[] {
  const draft = useEditor((state) => state);
  if (!hasChangedLocation(project, draft)) {
    return [];
  }
  const { columns } = draft.snapshot.table;
  return project.widgets
    .filter(({ id }) => id !== draft.widget.id)
    .map(({ id, name, views }) => ({ id, name, missingColumns: getMissingColumns(views, columns) }))
    .filter(({ missingColumns }) => missingColumns.length > 0);
}

/** Queues the draft's changes, so it also succeeds offline. */
export function useEditorSave(project: EditorProject): UseMutationResult<void, Error, void> {
  const store = useEditorStore();
  const saveProject = useSaveProject();
  const storeSnapshot = useStoreSnapshot();
  return useMutation({
    mutationFn: async () => {
      const draft = store.getState();
      if (project.isNew || hasChangedLocation(project, draft)) {
        await storeSnapshot.mutateAsync({ projectId: project.id, snapshot: draft.snapshot });
      }
      for (const operation of listOperations(project, draft)) {
        await saveProject.mutateAsync({ projectId: project.id, operation });
      }
    },
  });
}
