import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { AppWidgetData } from '@/hooks/use-widget-data';
import type { ViewRows } from '@/hooks/use-view-rows';
import type { RootStackParamList } from '@/types/navigation';

/**
 * Selects the view and speaks the cell that the route's parameters name. It then clears them, so
 * that the same link works again.
 */
export function useWidgetLink(
  { viewId, speakRowId, speakSlot }: RootStackParamList['WidgetDetail'],
  data: AppWidgetData,
  rows: ViewRows | null,
): void {
  const navigation = useAppNavigation();
  // The widget can show a row from a background refresh that the app is still reading.
  const isRowMissing =
    speakRowId !== undefined && !data.table?.rows.some(({ id }) => id === speakRowId);
  const isRowLoading = useIsFetching({ queryKey: DEVICE_KEY, predicate: () => isRowMissing }) > 0;
  const isReady = !data.isPending && !isRowLoading;

  const followLink = useEffectEvent(() => {
    const view = data.widget.views.find(({ id }) => id === (viewId ?? data.view.id));
    if (view && view.id !== data.view.id) {
      data.onAction({ type: 'selectView', viewId: view.id });
    }
    if (view && speakRowId && speakSlot) {
      rows?.speakCell(speakRowId, speakSlot, view);
    }
    navigation.setParams({ viewId: undefined, speakRowId: undefined, speakSlot: undefined });
  });

  useEffect(() => {
    if (isReady && (viewId || speakRowId)) {
      followLink();
    }
  }, [isReady, viewId, speakRowId, speakSlot]);
}
