import type { WidgetReference } from '@/engine/configuration';
import type { Scene, Size } from '@/engine/scene/scene';
import { addDays, getLocalDay, getLocalMidnight } from '@/engine/table/calendar-days';
import { isRedrawRequested } from '@/services/storage/extension-files';
import { loadSceneBuilder } from '@/services/sync/load-widget-scene';
import { refreshProjectIfDue } from '@/services/sync/refresh-project';
import { getNextRefreshTime } from '@/services/sync/refresh-schedule';
import type { ExtensionServices } from '@/widgets/ios/host-services';
import { loadRefreshOptions, refreshMutex } from '@/widgets/ios/refresh-limits';

export interface TimelineRequest {
  /** Absent until the user chooses a widget. */
  readonly widget?: WidgetReference;
  readonly size: Size;
  readonly allowsRefresh: boolean;
}

/** Times are milliseconds since 1970. */
export interface SceneTimeline {
  readonly entries: readonly { time: number; light: Scene; dark: Scene }[];
  readonly reloadTime: number;
}

/** WidgetKit's own minimum. Asking for less would only spend the daily reload budget. */
const MIN_RELOAD_DELAY_MS = 5 * 60 * 1000;

async function refreshUnlessRedrawing(
  services: ExtensionServices,
  projectId: string,
): Promise<void> {
  if (!(await isRedrawRequested(services))) {
    const options = await loadRefreshOptions(services, projectId);
    await refreshMutex.runExclusive(() => refreshProjectIfDue(services, projectId, options));
  }
}

/** Builds an entry for now and one for local midnight, when date filters and labels change. */
export async function buildTimeline(
  services: ExtensionServices,
  { widget, size, allowsRefresh }: TimelineRequest,
): Promise<SceneTimeline> {
  if (widget && allowsRefresh) {
    // A refresh rejects when it cannot even store its status. The cache is still worth drawing.
    await Promise.allSettled([refreshUnlessRedrawing(services, widget.projectId)]);
  }

  const now = services.clock.getNow();
  const midnight = getLocalMidnight(addDays(getLocalDay(now), 1));
  const buildScene = await loadSceneBuilder(services, widget ?? null);
  const entries = [now, midnight].map((entryDate) => {
    const options = { size, now: entryDate, fontScale: services.fontScale };
    return {
      time: entryDate.getTime(),
      light: buildScene({ ...options, colorScheme: 'light' }),
      dark: buildScene({ ...options, colorScheme: 'dark' }),
    };
  });

  const refreshDate = widget && (await getNextRefreshTime(services, widget.projectId));
  const earliestReloadTime = now.getTime() + MIN_RELOAD_DELAY_MS;
  return { entries, reloadTime: Math.max((refreshDate ?? midnight).getTime(), earliestReloadTime) };
}
