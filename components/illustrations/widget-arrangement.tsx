import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { SAMPLE_FACTORIES, type SampleName } from '@/components/illustrations/sample-widgets';
import { SceneView } from '@/components/widget/scene-view';
import { runPipeline } from '@/engine/pipeline/run-pipeline';
import { buildScene } from '@/engine/scene/build-scene';
import { type Scene, type Size, WIDGET_SIZES } from '@/engine/scene/scene';
import { INITIAL_WIDGET_STATE } from '@/engine/scene/widget-state';
import { useLocale } from '@/hooks/use-locale';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { getWidgetLabels } from '@/locales/widget-labels';

export interface Placement {
  readonly sample: SampleName;
  /** The top left corner on the canvas, before rotation. */
  readonly x: number;
  readonly y: number;
  readonly scale: number;
  readonly rotationDegrees: number;
}

interface WidgetArrangementProps {
  readonly canvasSize: Size;
  /** In drawing order. */
  readonly placements: readonly Placement[];
  readonly className: string;
}

/** A decoration of sample widgets, scaled to fit the box that `className` gives it. */
export function WidgetArrangement({
  canvasSize,
  placements,
  className,
}: WidgetArrangementProps): ReactElement {
  const [canvasScale, setCanvasScale] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCanvasScale(Math.min(layout.width / canvasSize.width, layout.height / canvasSize.height));
  }

  return (
    <View aria-hidden onLayout={handleLayout} className={className}>
      {canvasScale > 0 && (
        <View className="absolute inset-0 items-center justify-center">
          <View
            style={{
              width: canvasSize.width * canvasScale,
              height: canvasSize.height * canvasScale,
            }}
          >
            {placements.map((placement) => (
              <PlacedSample key={placement.sample} {...placement} canvasScale={canvasScale} />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

function PlacedSample({
  sample,
  x,
  y,
  scale,
  rotationDegrees,
  canvasScale,
}: Placement & { readonly canvasScale: number }): ReactElement {
  const scene = useSampleScene(sample);
  const transform = [{ rotate: `${rotationDegrees}deg` }];
  return (
    <View style={{ position: 'absolute', left: x * canvasScale, top: y * canvasScale, transform }}>
      <SceneView scene={scene} scale={scale * canvasScale} />
    </View>
  );
}

function useSampleScene(sample: SampleName): Scene {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { language, locale } = useLocale();
  const { colorScheme } = useTheme();

  return useMemo(() => {
    const now = clock.getNow();
    const { widget, table } = SAMPLE_FACTORIES[sample](t, now);
    return buildScene({
      projectId: sample,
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
  }, [clock, colorScheme, language, locale, sample, t]);
}
