import type { Project, ProjectConfiguration, Widget } from '@/engine/configuration';

export type ProjectSettings = Omit<ProjectConfiguration, 'widgets'>;

export type ProjectEdit =
  | {
      readonly type: 'saveWidget';
      readonly widget: Widget;
      /** The version that the user started editing; null for a new widget. */
      readonly baseWidget: Widget | null;
      /** The user chose to keep this widget after another device deleted it. */
      readonly isRestoration?: boolean;
    }
  | { readonly type: 'deleteWidget'; readonly widgetId: string }
  | { readonly type: 'updateSettings'; readonly settings: Partial<ProjectSettings> };

export type ProjectOperation =
  | ProjectEdit
  | { readonly type: 'createProject'; readonly configuration: ProjectConfiguration }
  | { readonly type: 'deleteProject' }
  | { readonly type: 'leaveProject' };

export function getConfiguration(project: Project): ProjectConfiguration {
  const {
    id,
    ownerId,
    revision,
    updatedAt,
    role,
    isShared,
    memberCount,
    limits,
    deletedWidgetIds,
    ...configuration
  } = project;
  return configuration;
}

function upsertWidget(widgets: readonly Widget[], savedWidget: Widget): Widget[] {
  if (!widgets.some(({ id }) => id === savedWidget.id)) {
    return [...widgets, savedWidget];
  }
  return widgets.map((widget) => (widget.id === savedWidget.id ? savedWidget : widget));
}

/** Idempotent: an edit that is applied twice gives the same configuration. */
export function applyEdit(
  configuration: ProjectConfiguration,
  edit: ProjectEdit,
): ProjectConfiguration {
  const { widgets } = configuration;
  switch (edit.type) {
    case 'saveWidget':
      return { ...configuration, widgets: upsertWidget(widgets, edit.widget) };
    case 'deleteWidget':
      return { ...configuration, widgets: widgets.filter(({ id }) => id !== edit.widgetId) };
    case 'updateSettings':
      return { ...configuration, ...edit.settings };
  }
}

/**
 * Combines two operations on one project into one with the effect of both.
 * Returns null when `later` does not depend on `earlier`.
 */
export function mergeOperations(
  earlier: ProjectOperation,
  later: ProjectOperation,
): ProjectOperation | null {
  if (
    later.type === 'deleteProject' ||
    later.type === 'leaveProject' ||
    later.type === 'createProject'
  ) {
    return later;
  }
  if (earlier.type === 'createProject') {
    return { ...earlier, configuration: applyEdit(earlier.configuration, later) };
  }
  if (earlier.type === 'saveWidget' && later.type === 'saveWidget') {
    const isSameWidget = earlier.widget.id === later.widget.id;
    return isSameWidget ? { ...earlier, widget: later.widget } : null;
  }
  if (earlier.type === 'saveWidget' && later.type === 'deleteWidget') {
    return earlier.widget.id === later.widgetId ? later : null;
  }
  if (earlier.type === 'updateSettings' && later.type === 'updateSettings') {
    const hasCommonSetting = Object.keys(later.settings).some((key) => key in earlier.settings);
    const settings = { ...earlier.settings, ...later.settings };
    return hasCommonSetting ? { ...later, settings } : null;
  }
  return null;
}
