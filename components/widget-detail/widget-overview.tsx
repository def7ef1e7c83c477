import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PreviewBackdrop } from '@/components/ui/preview-backdrop';
import { Skeleton } from '@/components/ui/skeleton';
import { SceneView } from '@/components/widget/scene-view';
import { ChartCard } from '@/components/widget-detail/chart-card';
import { FlipCard } from '@/components/widget-detail/flip-card';
import { GaugeCard } from '@/components/widget-detail/gauge-card';
import { ViewTabs } from '@/components/widget-detail/view-tabs';
import { getViewLink } from '@/engine/links';
import { WIDGET_SIZES, type WidgetAction } from '@/engine/scene/scene';
import { useTheme } from '@/hooks/use-theme';
import type { ViewRows } from '@/hooks/use-view-rows';
import type { AppWidgetData } from '@/hooks/use-widget-data';
import { useSceneFromData } from '@/hooks/use-widget-scene';

const SCREEN_MARGIN = 16;

interface LiveWidgetProps {
  readonly data: AppWidgetData;
  readonly isLoading: boolean;
  readonly maxWidth: number;
  /** Replaces the taps that would open the app, which is already open. */
  readonly onShowRows: () => void;
}

interface WidgetOverviewProps extends Omit<LiveWidgetProps, 'maxWidth'> {
  readonly rows: ViewRows | null;
}

function LiveWidget({ data, isLoading, maxWidth, onShowRows }: LiveWidgetProps): ReactElement {
  const { projectId, widget, view, onAction } = data;
  const scene = useSceneFromData(data, useTheme().colorScheme);
  const size = WIDGET_SIZES[widget.size];
  const scale = Math.min(1, maxWidth / size.width);

  function handleAction(action: WidgetAction): void {
    const appLinks = [scene?.link, getViewLink({ projectId, widgetId: widget.id }, view.id)];
    if (action.type === 'openLink' && appLinks.includes(action.url)) {
      onShowRows();
    } else {
      onAction(action);
    }
  }

  return (
    <View
      className="self-center"
      style={{ width: size.width * scale, height: size.height * scale }}
    >
      {scene && !isLoading ? (
        <SceneView scene={scene} scale={scale} onAction={handleAction} />
      ) : (
        <Skeleton className="flex-1" />
      )}
    </View>
  );
}

/** The view tabs, the widget, and a full-size chart or gauge. A flip card replaces the widget. */
export function WidgetOverview({
  data,
  rows,
  isLoading,
  onShowRows,
}: WidgetOverviewProps): ReactElement {
  const { widget, view, result, state, onAction } = data;
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;

  return (
    <>
      {widget.views.length > 1 && <ViewTabs data={data} />}
      <PreviewBackdrop className="p-4">
        {view.layout === 'flipCard' && rows && result?.rows.length ? (
          <FlipCard
            key={view.id}
            rows={rows}
            result={result}
            isFlipped={state.isFlipped}
            onAction={onAction}
          />
        ) : (
          <LiveWidget
            data={data}
            isLoading={isLoading}
            maxWidth={contentWidth}
            onShowRows={onShowRows}
          />
        )}
      </PreviewBackdrop>
      {rows && result && !result.mixedCurrencies && (
        <View key={view.id} className="px-4">
          {view.layout === 'chart' && (
            <ChartCard rows={rows} result={result} width={contentWidth} />
          )}
          {view.layout === 'gauge' && <GaugeCard rows={rows} result={result} onAction={onAction} />}
        </View>
      )}
    </>
  );
}
