import type { LayoutContext } from '@/engine/layouts/layout';
import { splitLeft, splitRight } from '@/engine/scene/frames';
import type { Frame } from '@/engine/scene/scene';

const FIGURE_GAP = 16;
const MAX_FIGURE_SHARE = 0.48;
const MIN_SIDE_BY_SIDE_ASPECT_RATIO = 1.7;
const MIN_SIDE_BY_SIDE_WIDTH = 180;

/** Whether a ring, gauge or code has its text beside it rather than below it. */
export function isSideBySide({ frame }: LayoutContext): boolean {
  return (
    frame.width >= Math.max(MIN_SIDE_BY_SIDE_WIDTH, frame.height * MIN_SIDE_BY_SIDE_ASPECT_RATIO)
  );
}

/** Returns the frames of a figure and of the text beside it. Right alignment swaps their sides. */
export function splitFigure({ frame, theme }: LayoutContext, aspectRatio: number): [Frame, Frame] {
  const width = Math.min(frame.height * aspectRatio, frame.width * MAX_FIGURE_SHARE);
  const split = theme.align === 'right' ? splitRight : splitLeft;
  return split(frame, width, FIGURE_GAP);
}
