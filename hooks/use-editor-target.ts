import { useState } from 'react';

import type { Widget } from '@/engine/configuration';
import type { EditorTarget } from '@/hooks/use-editor-draft';
import { useMe } from '@/hooks/use-me';
import { useProject, useProjectsPull } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

export type UnavailableReason = 'projectRemoved' | 'widgetRemoved' | 'readOnly';

type TargetResult =
  | { readonly status: 'pending' }
  | { readonly status: 'error'; readonly error: Error; readonly retry: () => void }
  | { readonly status: 'unavailable'; readonly reason: UnavailableReason }
  | { readonly status: 'ready'; readonly target: EditorTarget };

/** Resolves the editor's route to the project and the widget that it edits. */
export function useEditorTarget({
  projectId,
  widgetId,
  viewId,
  newProject,
}: RootStackParamList['WidgetEditor']): TargetResult {
  const limits = useMe().data?.limits;
  const { data: project, error, refetch } = useProject(projectId);
  const isFirstPullRunning = useProjectsPull().isLoading;
  // Once found, the widget is kept, so that a deletion on another device does not drop the draft.
  const [foundWidget, setFoundWidget] = useState<Widget | null>(null);
  const widget = project?.widgets.find(({ id }) => id === widgetId) ?? foundWidget;
  if (widget !== foundWidget) {
    setFoundWidget(widget);
  }

  if (newProject && limits) {
    const unsavedProject = {
      ...newProject,
      id: projectId,
      role: 'owner',
      limits,
      isNew: true,
    } as const;
    return {
      status: 'ready',
      target: { project: unsavedProject, widget: newProject.widgets.at(0) ?? null },
    };
  }
  if (project === undefined && error) {
    return { status: 'error', error, retry: () => void refetch() };
  }
  if (project === undefined || (project === null && isFirstPullRunning)) {
    return { status: 'pending' };
  }
  if (project === null) {
    return { status: 'unavailable', reason: 'projectRemoved' };
  }
  if (project.role === 'viewer') {
    return { status: 'unavailable', reason: 'readOnly' };
  }
  if (widgetId !== undefined && widget === null) {
    return { status: 'unavailable', reason: 'widgetRemoved' };
  }
  return { status: 'ready', target: { project: { ...project, isNew: false }, widget, viewId } };
}
