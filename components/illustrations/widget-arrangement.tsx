import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { SAMPLE_FACTORIES, type SampleName } from '@/components/illustrations/sample-widgets';
import { SceneView } from '@/components/widget/scene-view';
import type { Size } from '@/engine/scene/scene';
import { useLocale } from '@/hooks/use-locale';
import { useSampleScene } from '@/hooks/use-sample-scene';
import { useServices } from '@/hooks/use-services';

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
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { clock } = useServices();
  const { widget, table } = useMemo(
    () => SAMPLE_FACTORIES[sample]({ t, now: clock.getNow(), locale }),
    [clock, locale, sample, t],
  );
  const scene = useSampleScene(widget, table);
  const transform = [{ rotate: `${rotationDegrees}deg` }];
  return (
    <View style={{ position: 'absolute', left: x * canvasScale, top: y * canvasScale, transform }}>
      <SceneView scene={scene} scale={scale * canvasScale} />
    </View>
  );
}
