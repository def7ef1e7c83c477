import type { Project, Widget, WidgetReference } from '@/engine/configuration';
import { getImageNeeds } from '@/engine/scene/image-needs';
import type { WidgetAction } from '@/engine/scene/scene';
import { getActiveView, reduceWidgetState } from '@/engine/scene/widget-state';
import { loadProject } from '@/services/projects/load-projects';
import { readWidgetState, writeWidgetState } from '@/services/storage/widget-states';
import { isSignedUrl, SIGNED_URL_LIFETIME_MS } from '@/services/sync/image-identity';
import { hasImageCells } from '@/services/sync/project-images';
import { refreshProject } from '@/services/sync/refresh-project';
import { sendCellWrites } from '@/services/sync/send-cell-writes';
import { bindToSession } from '@/services/sync/session-guard';
import { startRun, type SyncOptions } from '@/services/sync/sync-run';
import { toggleCell } from '@/services/sync/toggle-cell';
import { loadWidgetData, runWidgetPipeline } from '@/services/sync/widget-data';
import { downloadImages, selectMissingImages } from '@/services/sync/widget-images';
import { loadWidgetLocale } from '@/services/sync/widget-locale';
import type { WidgetServices } from '@/services/widget-services';

interface WidgetActionOptions extends Pick<SyncOptions, 'mode' | 'maxCellCount'> {
  /** Called once the action is stored, before any request, and again after its requests. */
  readonly redraw: () => Promise<void>;
}

/** Downloads images when the user has paged beyond those that the last refresh cached. */
async function fetchPageImages(
  services: WidgetServices,
  project: Project,
  widget: Widget,
  { redraw, ...options }: WidgetActionOptions,
): Promise<void> {
  const data = await loadWidgetData(services, project, widget);
  const { locale } = await loadWidgetLocale(services);
  const now = services.clock.getNow();
  const result = runWidgetPipeline(data, { now, locale });
  const pageRow = result?.rows[result.pageIndex - result.rowOffset];
  if (!result || !pageRow) {
    return;
  }
  const view = getActiveView(data.widget, data.state);
  const pageResult = { ...result, rows: [pageRow], rowOffset: result.pageIndex };
  const pageNeeds = await selectMissingImages(services, getImageNeeds(view, pageResult));
  if (pageNeeds.length === 0) {
    return;
  }

  const ageMs = now.getTime() - (data.status.fetchedAt ?? 0);
  if (ageMs >= SIGNED_URL_LIFETIME_MS && pageNeeds.some(({ url }) => isSignedUrl(url))) {
    await refreshProject(services, project.id, options);
    return redraw();
  }
  const run = startRun(services, options);
  await downloadImages(services, project.id, pageNeeds, run);
  await redraw();
  const nextNeeds = await selectMissingImages(services, getImageNeeds(view, result));
  await downloadImages(services, project.id, nextNeeds, run);
}

async function storeAction(
  services: WidgetServices,
  project: Project,
  reference: WidgetReference,
  action: WidgetAction,
): Promise<void> {
  if (action.type === 'toggleCell') {
    return toggleCell(services, project, action);
  }
  const state = await readWidgetState(services, reference);
  const nextState = reduceWidgetState(state, action);
  if (nextState !== state) {
    await writeWidgetState(services, reference, nextState);
  }
}

/** Applies a tap. The caller opens links. Rejects with a `StorageError` when the disk is full. */
export async function handleWidgetAction(
  widgetServices: WidgetServices,
  reference: WidgetReference,
  action: WidgetAction,
  { redraw, ...options }: WidgetActionOptions,
): Promise<void> {
  const services = await bindToSession(widgetServices);
  const entry = await loadProject(services, reference.projectId);
  const project = entry.status === 'available' ? entry.project : undefined;
  const widget = project?.widgets.find(({ id }) => id === reference.widgetId);
  if (project === undefined || widget === undefined) {
    // The tapped scene is out of date.
    return redraw();
  }
  await storeAction(services, project, reference, action);
  await redraw();

  if (action.type === 'refresh') {
    await refreshProject(services, project.id, options);
    await redraw();
  } else if (action.type === 'toggleCell') {
    await sendCellWrites(services, project, startRun(services, options));
    await redraw();
  } else if (action.type === 'selectPage' && widget.views.some(hasImageCells)) {
    await fetchPageImages(services, project, widget, { redraw, ...options });
  }
}
