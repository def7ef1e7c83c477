import { useEffect, useEffectEvent } from 'react';

import type { Project } from '@/engine/configuration';
import { getUtterance } from '@/engine/rows/row-fields';
import { getActiveView } from '@/engine/scene/widget-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import type { SpeakUtterance } from '@/hooks/use-speech';
import type { AppWidgetData } from '@/hooks/use-widget-data';
import { getWidgetLabels } from '@/locales/widget-labels';
import { loadWidgetData } from '@/services/sync/widget-data';
import type { RootStackParamList } from '@/types/navigation';

/**
 * Selects the view and speaks the cell that the route's parameters name. It also clears them, so
 * that the same link works again.
 */
export function useWidgetLink(
  { viewId, speakRowId, speakSlot }: RootStackParamList['WidgetDetail'],
  project: Project,
  data: AppWidgetData,
  speakUtterance: SpeakUtterance,
): void {
  const services = useServices();
  const navigation = useAppNavigation();
  const { language, locale } = useLocale();

  const followLink = useEffectEvent(async () => {
    navigation.setParams({ viewId: undefined, speakRowId: undefined, speakSlot: undefined });
    // The tapped widget can show a background refresh that `data` does not have yet.
    const { widget, state, table } = await loadWidgetData(services, project, data.widget);
    const activeView = getActiveView(widget, state);
    const view = widget.views.find(({ id }) => id === viewId) ?? activeView;
    if (view !== activeView) {
      data.onAction({ type: 'selectView', viewId: view.id });
    }
    if (speakRowId && speakSlot) {
      const context = { now: data.now, locale, labels: getWidgetLabels(language) };
      await speakUtterance(
        table && getUtterance(table, view, { rowId: speakRowId, slot: speakSlot }, context),
      );
    }
  });

  useEffect(() => {
    if (!data.isPending && (viewId || speakRowId)) {
      followLink().catch(services.crashReporter.reportError);
    }
  }, [data.isPending, services.crashReporter, speakRowId, speakSlot, viewId]);
}
