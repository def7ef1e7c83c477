import type { ReactElement } from 'react';

import { type Placement, WidgetArrangement } from '@/components/illustrations/widget-arrangement';

const CANVAS_SIZE = { width: 400, height: 158 };

const PLACEMENTS: readonly Placement[] = [
  { sample: 'birthday', x: 8, y: 14, scale: 0.8, rotationDegrees: -9 },
  { sample: 'flashCard', x: 266, y: 14, scale: 0.8, rotationDegrees: 9 },
  { sample: 'savings', x: 121, y: 0, scale: 1, rotationDegrees: 0 },
];

/** Three overlapping widgets. `className` gives the box that they are scaled to fit. */
export function WidgetFan({
  className = 'h-[130px] w-full',
}: {
  readonly className?: string;
}): ReactElement {
  return (
    <WidgetArrangement canvasSize={CANVAS_SIZE} placements={PLACEMENTS} className={className} />
  );
}
