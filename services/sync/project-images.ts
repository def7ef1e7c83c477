import { millisecondsInHour } from 'date-fns/constants';

import type { Project, View } from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import type { ImageNeed } from '@/engine/scene/image-needs';
import { getActiveView } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import { loadProjects } from '@/services/projects/load-projects';
import {
  deleteCachedImage,
  readImageMetadata,
  readUsedImageKeys,
  writeUsedImageKeys,
} from '@/services/storage/cached-images';
import { readWidgetState } from '@/services/storage/widget-states';
import { deleteAbandonedBackgrounds } from '@/services/sync/background-images';
import { getNowMs, type SyncRun } from '@/services/sync/sync-run';
import {
  downloadImages,
  getImageKey,
  listViewImages,
  selectMissingImages,
} from '@/services/sync/widget-images';
import { loadWidgetLocale } from '@/services/sync/widget-locale';
import type { PlatformServices } from '@/services/widget-services';

/** A newer image may belong to the editor's preview, or to a refresh in another process. */
const MIN_UNUSED_IMAGE_AGE_MS = millisecondsInHour;

export function hasImageCells(view: View): boolean {
  return view.mappings.some((mapping) => mapping.render === 'image');
}

/** Covers every view, so that a tab tap needs no download. */
async function listImageNeeds(
  services: PlatformServices,
  project: Project,
  table: Table | null,
): Promise<ImageNeed[]> {
  const { locale } = await loadWidgetLocale(services);
  const now = services.clock.getNow();

  function getViewNeeds(view: View, pageIndex: number): ImageNeed[] {
    const needsRows = table !== null && hasImageCells(view);
    return listViewImages(
      view,
      needsRows ? runPipeline(table, view, { now, locale, pageIndex }) : null,
    );
  }

  const needs: ImageNeed[] = [];
  for (const widget of project.widgets) {
    const state = await readWidgetState(services, { projectId: project.id, widgetId: widget.id });
    if (state.pageIndex !== 0) {
      needs.push(...getViewNeeds(getActiveView(widget, state), state.pageIndex));
    }
    needs.push(...widget.views.flatMap((view) => getViewNeeds(view, 0)));
  }
  return needs;
}

export async function cacheProjectImages(
  services: PlatformServices,
  project: Project,
  table: Table | null,
  run: SyncRun,
): Promise<void> {
  const needs = await listImageNeeds(services, project, table);
  await writeUsedImageKeys(services, project.id, needs.map(getImageKey));
  await downloadImages(services, project.id, await selectMissingImages(services, needs), run);
}

export async function hasMissingImages(
  services: PlatformServices,
  projectId: string,
): Promise<boolean> {
  const cachedKeys = new Set(await services.imageCache.listImageKeys());
  return (await readUsedImageKeys(services, projectId)).some((key) => !cachedKeys.has(key));
}

/** Deletes the images that no project uses. Those in `releasedKeys` go whatever their age. */
export async function deleteUnusedImages(
  services: PlatformServices,
  releasedKeys: readonly string[] = [],
): Promise<void> {
  const projects = await loadProjects(services);
  const keyLists = await Promise.all(projects.map(({ id }) => readUsedImageKeys(services, id)));
  const usedKeys = new Set(keyLists.flat());
  const cachedKeys = await services.imageCache.listImageKeys();
  for (const key of cachedKeys.filter((cachedKey) => !usedKeys.has(cachedKey))) {
    const savedAt = (await readImageMetadata(services, key))?.savedAt ?? 0;
    if (releasedKeys.includes(key) || getNowMs(services) - savedAt >= MIN_UNUSED_IMAGE_AGE_MS) {
      await deleteCachedImage(services, key);
    }
  }
  await deleteAbandonedBackgrounds(services, projects);
}
