import { useMemo } from 'react';

import type { Widget } from '@/engine/configuration';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import { type Scene, WIDGET_SIZES } from '@/engine/scene/scene';
import { INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import type { Table } from '@/engine/table/table';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { getWidgetLabels } from '@/locales/widget-labels';

/** Builds the first view of a widget that belongs to no project, from example rows. */
export function useSampleScene(widget: Widget, table: Table): Scene {
  const { clock } = useServices();
  const { language, locale } = useLocale();
  const { colorScheme } = useTheme();

  return useMemo(() => {
    const now = clock.getNow();
    return buildScene({
      projectId: 'sample',
      widget,
      state: INITIAL_WIDGET_STATE,
      result: runPipeline(table, widget.views[0], { now, locale }),
      fetchedAt: now.toISOString(),
      warning: null,
      images: new Map(),
      size: WIDGET_SIZES[widget.size],
      labels: getWidgetLabels(language),
      colorScheme,
      locale,
      now,
    });
  }, [clock, colorScheme, language, locale, table, widget]);
}
