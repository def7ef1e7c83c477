import type { Project, Widget } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { getActiveView, type WidgetState } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import { type CellWrite, readCellWrites } from '@/services/storage/cell-writes';
import type { Snapshot, WidgetSnapshot } from '@/services/storage/snapshots';
import { readWidgetState } from '@/services/storage/widget-states';
import { applyCellWrites, getRowsBeforeToggle } from '@/services/sync/apply-cell-writes';
import { loadWidgetSnapshot } from '@/services/sync/load-snapshot';
import { readRefreshStatus, type RefreshStatus } from '@/services/sync/refresh-status';
import { coversWidgets } from '@/services/sync/snapshot-coverage';
import type { PlatformServices } from '@/services/widget-services';

/** The small files that a tap can change. */
interface WidgetActivity {
  readonly state: WidgetState;
  readonly writes: readonly CellWrite[];
  readonly status: RefreshStatus;
}

export interface WidgetContent {
  /** The version of the widget that `table` has the columns for. */
  readonly widget: Widget;
  /** Includes the user's toggles. It and `fetchedAt` are null when there is no usable snapshot. */
  readonly table: Table | null;
  /** An ISO timestamp. */
  readonly fetchedAt: string | null;
}

type WidgetData = WidgetActivity & WidgetContent;

export async function loadWidgetActivity(
  services: PlatformServices,
  project: Project,
  widgetId: string,
): Promise<WidgetActivity> {
  const state = await readWidgetState(services, { projectId: project.id, widgetId });
  const writes = await readCellWrites(services, project.id);
  return { state, writes, status: await readRefreshStatus(services, project, writes) };
}

/**
 * A configuration can arrive before the columns that it needs. Until they are fetched, the widget
 * keeps its previous version, and so never reports a column as missing that the source has.
 */
export function getWidgetContent(
  widget: Widget,
  snapshot: Snapshot | WidgetSnapshot | null,
  writes: readonly CellWrite[],
): WidgetContent {
  const previousWidgets = snapshot !== null && 'widgets' in snapshot ? snapshot.widgets : [];
  const versions = [widget, ...previousWidgets.filter(({ id }) => id === widget.id)];
  const coveredWidget = snapshot && versions.find((version) => coversWidgets(snapshot, [version]));
  if (!snapshot || !coveredWidget) {
    return { widget, table: null, fetchedAt: null };
  }
  return {
    widget: coveredWidget,
    table: applyCellWrites(snapshot, writes),
    fetchedAt: new Date(snapshot.fetchedAt).toISOString(),
  };
}

export async function loadWidgetData(
  services: PlatformServices,
  project: Project,
  widget: Widget,
): Promise<WidgetData> {
  const activity = await loadWidgetActivity(services, project, widget.id);
  const snapshot = await loadWidgetSnapshot(services, project);
  return { ...activity, ...getWidgetContent(widget, snapshot, activity.writes) };
}

/** Runs the active view's rules. Returns null when there is no table. */
export function runWidgetPipeline(
  { widget, state, table, writes }: Pick<WidgetData, 'widget' | 'state' | 'table' | 'writes'>,
  { now, locale }: { readonly now: Date; readonly locale: string },
): PipelineResult | null {
  if (table === null) {
    return null;
  }
  const view = getActiveView(widget, state);
  const rowsBeforeToggle = getRowsBeforeToggle(table, writes, view.id, now);
  return runPipeline(table, view, { now, locale, pageIndex: state.pageIndex, rowsBeforeToggle });
}
