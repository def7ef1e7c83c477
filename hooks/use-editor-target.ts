import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Widget } from '@/engine/configuration';
import type { EditorTarget } from '@/hooks/use-editor-draft';
import { useMe } from '@/hooks/use-me';
import { useProject } from '@/hooks/use-projects';
import type { RootStackParamList } from '@/types/navigation';

export type UnavailableReason = 'widgetRemoved' | 'readOnly';

type TargetResult =
  | { readonly status: 'pending' }
  | { readonly status: 'missingProject'; readonly projectQuery: UseQueryResult }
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
  const projectQuery = useProject(projectId);
  const project = projectQuery.data;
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
  if (projectQuery.isPending) {
    return { status: 'pending' };
  }
  if (!project) {
    return { status: 'missingProject', projectQuery };
  }
  if (project.role === 'viewer') {
    return { status: 'unavailable', reason: 'readOnly' };
  }
  if (widgetId !== undefined && widget === null) {
    return { status: 'unavailable', reason: 'widgetRemoved' };
  }
  return { status: 'ready', target: { project: { ...project, isNew: false }, widget, viewId } };
}
