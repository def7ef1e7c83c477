import { useMemo } from 'react';

import type { Project, Widget } from '@/engine/configuration';
import { buildScene } from '@/engine/scene/build-scene';
import {
  type ColorScheme,
  type Scene,
  WIDGET_SIZES,
  type WidgetAction,
} from '@/engine/scene/scene';
import { useLocale } from '@/hooks/use-locale';
import { type AppWidgetData, useWidgetData } from '@/hooks/use-widget-data';
import { getWidgetLabels } from '@/locales/widget-labels';

/** Builds the scene for the result of `useWidgetData`. Returns null while that is pending. */
export function useSceneFromData(data: AppWidgetData, colorScheme: ColorScheme): Scene | null {
  const { language, locale } = useLocale();
  return useMemo(() => {
    if (data.isPending) {
      return null;
    }
    const size = WIDGET_SIZES[data.widget.size];
    return buildScene({ ...data, size, colorScheme, locale, labels: getWidgetLabels(language) });
  }, [colorScheme, data, language, locale]);
}

/** The widget as the home screen shows it, for a screen that needs none of its rows. */
export function useWidgetScene(
  project: Project,
  widget: Widget,
  colorScheme: ColorScheme,
): { scene: Scene | null; onAction: (action: WidgetAction) => void } {
  const data = useWidgetData(project, widget, 'widget');
  return { scene: useSceneFromData(data, colorScheme), onAction: data.onAction };
}
