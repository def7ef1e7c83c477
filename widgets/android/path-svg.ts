import { formatPath } from '@/engine/scene/paths';
import type { PathNode } from '@/engine/scene/scene';

/** Returns an SVG document of the node's size. A path holds no user text, so nothing is escaped. */
export function formatPathSvg(node: PathNode): string {
  const { color, opacity, strokeWidth, backgroundColor } = node;
  const { width, height } = node.frame;
  const size = `width="${width}" height="${height}"`;
  const paint =
    strokeWidth === undefined
      ? `fill="${color}" fill-opacity="${opacity}"`
      : `fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">`,
    backgroundColor === undefined ? '' : `<rect ${size} fill="${backgroundColor}"/>`,
    `<path d="${formatPath(node.commands)}" ${paint}/>`,
    '</svg>',
  ].join('');
}
