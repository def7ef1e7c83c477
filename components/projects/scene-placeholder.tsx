import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WidgetSize } from '@/engine/configuration';
import { WIDGET_CORNER_RADIUS, WIDGET_SIZES } from '@/engine/scene/scene';

interface ScenePlaceholderProps {
  readonly size: WidgetSize;
  readonly scale: number;
}

/** Occupies a widget's exact box while its snapshot is read, so that nothing moves afterwards. */
export function ScenePlaceholder({ size, scale }: ScenePlaceholderProps): ReactElement {
  const { width, height } = WIDGET_SIZES[size];
  return (
    <View
      className="bg-surface opacity-60"
      style={{
        width: width * scale,
        height: height * scale,
        borderRadius: WIDGET_CORNER_RADIUS * scale,
      }}
    />
  );
}
