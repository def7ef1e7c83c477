import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import type { Project, View, Widget } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import type { LocalImage, WidgetAction } from '@/engine/scene/scene';
import type { WidgetWarning } from '@/engine/scene/scene-input';
import { getActiveView, INITIAL_WIDGET_STATE, type WidgetState } from '@/engine/scene/widget-state';
import type { Row } from '@/engine/table/table';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { getProjectActivityKey, type SnapshotKind, useSnapshot } from '@/hooks/use-snapshot';
import { useWidgetAction } from '@/hooks/use-widget-action';
import { useWidgetImages } from '@/hooks/use-widget-images';
import { getRowsBeforeToggle } from '@/services/sync/apply-cell-writes';
import { getWidgetWarning } from '@/services/sync/refresh-status';
import {
  getWidgetContent,
  loadWidgetActivity,
  runWidgetPipeline,
  type WidgetContent,
} from '@/services/sync/widget-data';

/** A widget as the app shows it. */
export interface AppWidgetData extends WidgetContent {
  /** The files are still being read. Afterwards a null `table` means that there is no data. */
  readonly isPending: boolean;
  readonly projectId: string;
  readonly state: WidgetState;
  readonly view: View;
  readonly now: Date;
  /** For `runPipeline`, so that a list of all rows also keeps a toggled row in view. */
  readonly rowsBeforeToggle: ReadonlyMap<string, Row>;
  /** The active view's rows, up to the widget's cap. */
  readonly result: PipelineResult | null;
  readonly images: ReadonlyMap<string, LocalImage>;
  readonly warning: WidgetWarning | null;
  readonly onAction: (action: WidgetAction) => void;
}

export function useWidgetData(
  project: Project,
  widget: Widget,
  snapshotKind: SnapshotKind = 'latest',
): AppWidgetData {
  const services = useServices();
  const { locale } = useLocale();
  const { data: snapshot, isPending: isSnapshotPending } = useSnapshot(project, snapshotKind);
  const { data: activity, isPending: isActivityPending } = useQuery({
    queryKey: [...getProjectActivityKey(project.id), 'widget', widget.id],
    queryFn: async () => ({
      ...(await loadWidgetActivity(services, project, widget.id)),
      now: services.clock.getNow(),
    }),
    // Advances `now`, which ends a toggle's undo window and moves date filters at midnight.
    refetchInterval: millisecondsInMinute,
    refetchOnMount: 'always',
  });

  const data = useMemo(() => {
    const {
      state = INITIAL_WIDGET_STATE,
      writes = [],
      now = services.clock.getNow(),
    } = activity ?? {};
    const content = getWidgetContent(widget, (activity && snapshot) ?? null, writes);
    const view = getActiveView(content.widget, state);
    return {
      ...content,
      projectId: project.id,
      state,
      view,
      now,
      rowsBeforeToggle: content.table
        ? getRowsBeforeToggle(content.table, writes, view.id, now)
        : new Map(),
      result: runWidgetPipeline({ ...content, state, writes }, { now, locale }),
      warning: activity ? getWidgetWarning(project, activity.status, now) : null,
    };
  }, [activity, locale, project, services.clock, snapshot, widget]);

  const isPending = isSnapshotPending || isActivityPending;
  const images = useWidgetImages(data.view, data.result, project.id);
  const onAction = useWidgetAction({ projectId: project.id, widgetId: widget.id });
  return useMemo(
    () => ({ ...data, isPending, images, onAction }),
    [data, images, isPending, onAction],
  );
}
