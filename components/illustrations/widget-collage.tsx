import type { ReactElement } from 'react';

import { type Placement, WidgetArrangement } from '@/components/illustrations/widget-arrangement';

const CANVAS_SIZE = { width: 360, height: 500 };

const PLACEMENTS: readonly Placement[] = [
  { sample: 'toDo', x: 7, y: 8, scale: 1, rotationDegrees: -3 },
  { sample: 'savings', x: 7, y: 176, scale: 1, rotationDegrees: 3 },
  { sample: 'flashCard', x: 192, y: 172, scale: 1, rotationDegrees: -4 },
  { sample: 'spending', x: 16, y: 340, scale: 1, rotationDegrees: 2 },
];

/** Fills its parent. */
export function WidgetCollage(): ReactElement {
  return <WidgetArrangement canvasSize={CANVAS_SIZE} placements={PLACEMENTS} className="flex-1" />;
}
