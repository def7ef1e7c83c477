import type { WidgetReference, WidgetSize } from '@/engine/configuration';
import { loadProjects } from '@/services/projects/load-projects';
import type { PlatformServices } from '@/services/widget-services';

/** An entry of the system's widget picker. */
export interface WidgetChoice extends WidgetReference {
  readonly projectName: string;
  readonly widgetName: string;
  readonly size: WidgetSize;
}

/** Lists every widget, those of the most recently changed project first. */
export async function listWidgetChoices(services: PlatformServices): Promise<WidgetChoice[]> {
  const projects = await loadProjects(services);
  return projects.flatMap((project) =>
    project.widgets.map((widget) => ({
      projectId: project.id,
      widgetId: widget.id,
      projectName: project.name,
      widgetName: widget.name,
      size: widget.size,
    })),
  );
}
