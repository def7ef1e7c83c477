import { PNG } from 'pngjs';

const WIDTH = 720;
const HEIGHT = 540;
const SUN_RADIUS = 56;
const RIDGE_COUNT = 4;

type Color = readonly number[];

interface Landscape {
  readonly sky: number;
  readonly horizon: number;
  readonly ground: number;
  /** The height of the ridges, as a fraction of the image's. */
  readonly ridgeHeight: number;
}

const LANDSCAPES = new Map<string, Landscape>([
  ['dolomites.png', { sky: 0x5b7fc7, horizon: 0xffd3b0, ground: 0x27305c, ridgeHeight: 0.13 }],
  ['sahara.png', { sky: 0xf2925c, horizon: 0xffe7b3, ground: 0x9c4221, ridgeHeight: 0.04 }],
  ['lofoten.png', { sky: 0x14284b, horizon: 0x7fd6c2, ground: 0x0b1a2e, ridgeHeight: 0.11 }],
  ['tuscany.png', { sky: 0x7db9e8, horizon: 0xfdf3cf, ground: 0x3f6b2a, ridgeHeight: 0.05 }],
  ['kyoto.png', { sky: 0xd97a9c, horizon: 0xffe3dc, ground: 0x5a2748, ridgeHeight: 0.08 }],
  ['azores.png', { sky: 0x3aa0d8, horizon: 0xdcf4f5, ground: 0x0c4f5c, ridgeHeight: 0.06 }],
]);

function splitChannels(color: number): Color {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

function mixColors(from: Color, to: Color, ratio: number): Color {
  const clampedRatio = Math.min(1, Math.max(0, ratio));
  return from.map((channel, index) => channel + (to[index] - channel) * clampedRatio);
}

function getRidgeTop(landscape: Landscape, ridgeIndex: number, x: number): number {
  const phase = (x / WIDTH) * (7 - ridgeIndex) + ridgeIndex * 2.4 + landscape.sky;
  const wave = Math.sin(phase) * 0.6 + Math.sin(phase * 2.3) * 0.3 + Math.sin(phase * 5.1) * 0.1;
  return HEIGHT * (0.5 + ridgeIndex * 0.12 + wave * landscape.ridgeHeight);
}

/** Draws ridges under a sun as a PNG. Returns null for an unknown `name`. */
export function drawSampleImage(name: string): Uint8Array<ArrayBuffer> | null {
  const landscape = LANDSCAPES.get(name);
  if (!landscape) {
    return null;
  }
  const [sky, horizon, ground, sun] = [
    landscape.sky,
    landscape.horizon,
    landscape.ground,
    0xfffaf0,
  ].map(splitChannels);
  const skyColors = Array.from({ length: HEIGHT }, (_, y) =>
    mixColors(sky, horizon, y / (HEIGHT * 0.6)),
  );
  const ridgeColors = Array.from({ length: RIDGE_COUNT }, (_, index) =>
    mixColors(horizon, ground, (index + 1) / RIDGE_COUNT),
  );
  const sunX = WIDTH * (0.3 + (landscape.sky % 5) * 0.1);
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  image.data.fill(0xff);

  for (let x = 0; x < WIDTH; x++) {
    const ridgeTops = ridgeColors.map((_, index) => getRidgeTop(landscape, index, x));
    for (let y = 0; y < HEIGHT; y++) {
      const isInSun = Math.hypot(x - sunX, y - HEIGHT * 0.3) < SUN_RADIUS;
      const ridgeColor = ridgeColors[ridgeTops.findLastIndex((top) => y > top)];
      image.data.set(ridgeColor ?? (isInSun ? sun : skyColors[y]), (y * WIDTH + x) * 4);
    }
  }
  return new Uint8Array(PNG.sync.write(image, { filterType: 1 }));
}
