import type { GradientNode } from '@/engine/scene/scene';

/** Returns an SVG document of the node's size. The library's own gradient has only two stops. */
export function formatGradientSvg({ frame, color, opacity, stops }: GradientNode): string {
  const { width, height } = frame;
  const size = `width="${width}" height="${height}"`;
  const stopElements = stops.map(
    (stop) =>
      `<stop offset="${stop.offset}" stop-color="${color}" stop-opacity="${stop.opacity * opacity}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">`,
    `<linearGradient id="fill" x1="0" y1="0" x2="0" y2="1">${stopElements.join('')}</linearGradient>`,
    `<rect ${size} fill="url(#fill)"/>`,
    '</svg>',
  ].join('');
}
