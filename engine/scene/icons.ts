import { parsePath, scalePath } from '@/engine/scene/paths';
import type { Frame, PathNode } from '@/engine/scene/scene';
import { memoizeByKey } from '@/engine/table/memoize';

interface Icon {
  readonly pathData: string;
  /** Without it, the icon is filled. */
  readonly strokeWidth?: number;
}

/** The side of the square in which the icons are defined. */
const GRID_SIZE = 24;

function defineIcon(pathData: string, strokeWidth?: number): Icon {
  return { pathData, strokeWidth };
}

const CIRCLE = 'M12 1.5a10.5 10.5 0 0 1 0 21a10.5 10.5 0 0 1 0-21z';

const ICONS = {
  circle: defineIcon(CIRCLE, 2),
  check: defineIcon('M7 12.4l3.4 3.4L17 8.8', 2.4),
  allDone: defineIcon(`${CIRCLE}M7.5 12.4l3.1 3.1 6-6.4`, 1.8),
  warning: defineIcon(`${CIRCLE}M12 7v6M12 17v.1`, 2.8),
  refresh: defineIcon('M19.6 15a8.2 8.2 0 1 1-1.4-8.4L20.5 9M20.5 3.5V9H15', 2.4),
  previous: defineIcon('M15.5 5l-7 7 7 7', 2.8),
  next: defineIcon('M8.5 5l7 7-7 7', 2.8),
  flip: defineIcon('M4 8h16M16 4l4 4-4 4M20 16H4M8 12l-4 4 4 4', 2.2),
  play: defineIcon('M9 6.8l8.6 5.2L9 17.2z'),
  star: defineIcon('M12 1.5l3.2 6.8 7.4.9-5.4 5.2 1.4 7.4-6.6-3.6-6.6 3.6 1.4-7.4-5.4-5.2 7.4-.9z'),
  image: defineIcon('M3 4.5h18v15H3zM3 17l5.5-6 5 5.5 3-3L21 18M16 9v.1', 1.8),
  trash: defineIcon('M4 6.5h16M9 6.5v-3h6v3M6 6.5l1 14h10l1-14M10.2 10.5v6M13.8 10.5v6', 1.8),
  pin: defineIcon('M7.5 3h9M9 3v6.5L6 14h12l-3-4.5V3M12 14v7.5', 1.8),
  signIn: defineIcon('M14 4h6v16h-6M3.5 12H15M11 8l4 4-4 4', 1.8),
  sliders: defineIcon('M3.5 6h17M3.5 12h17M3.5 18h17M15.5 3.5v5M8 9.5v5M13.5 15.5v5', 1.8),
  download: defineIcon('M12 3.5V15M7.5 10.5L12 15l4.5-4.5M4 15.5V20h16v-4.5', 1.8),
};

export type IconName = keyof typeof ICONS;

/** Parsing every icon at start-up would add to the iOS extension's peak memory. */
const getPathCommands = memoizeByKey(parsePath);

/** `frame` must be square. */
export function drawIcon(
  name: IconName,
  frame: Frame,
  color: string,
  opacity: number = 1,
): PathNode {
  const { pathData, strokeWidth } = ICONS[name];
  const scale = frame.width / GRID_SIZE;
  const node: PathNode = {
    type: 'path',
    frame,
    color,
    opacity,
    commands: scalePath(getPathCommands(pathData), scale),
  };
  return strokeWidth === undefined ? node : { ...node, strokeWidth: strokeWidth * scale };
}
