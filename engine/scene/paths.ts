import svgpath from 'svgpath';

import type { PathCommand } from '@/engine/scene/scene';

/** Keeps a curve off its frame's edge, which renderers snap to whole pixels and clip at. */
export const PATH_MARGIN = 0.75;

/** Converts SVG path data without quadratic curves to the four commands that renderers know. */
export function parsePath(
  pathData: string,
  offsetX: number = 0,
  offsetY: number = 0,
): PathCommand[] {
  const commands: PathCommand[] = [];
  const path = svgpath(pathData).abs().unarc().unshort().translate(offsetX, offsetY);
  path.iterate((segment, _, currentX, currentY) => {
    switch (segment[0]) {
      case 'M':
      case 'L':
      case 'C':
        commands.push(segment);
        break;
      case 'H':
        commands.push(['L', segment[1], currentY]);
        break;
      case 'V':
        commands.push(['L', currentX, segment[1]]);
        break;
      case 'Z':
        commands.push(['Z']);
        break;
      default:
        throw new Error(`Unsupported command ${segment[0]} in pathData "${pathData}"`);
    }
  });
  return commands;
}

export function scalePath(commands: readonly PathCommand[], scale: number): PathCommand[] {
  return commands.map((command) => {
    if (command[0] === 'Z') {
      return command;
    }
    if (command[0] === 'C') {
      const [, x1, y1, x2, y2, x, y] = command;
      return ['C', x1 * scale, y1 * scale, x2 * scale, y2 * scale, x * scale, y * scale];
    }
    return [command[0], command[1] * scale, command[2] * scale];
  });
}

/** Serialises `commands` as the `d` attribute of an SVG path. */
export function formatPath(commands: readonly PathCommand[]): string {
  return commands
    .map(([letter, ...values]) => letter + values.map((value) => value.toFixed(2)).join(' '))
    .join('');
}
