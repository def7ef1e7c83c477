import decodeQrCode from 'jsqr';

import { type Scene, WIDGET_SIZES } from '@/engine/scene/scene';
import { createScene, getNodes, getTexts, type SceneOptions } from '@/test/factories/scene';

const PIXELS_PER_POINT = 2;
const CHANNEL_COUNT = 4;

function createCodeScene(value: string, options: SceneOptions = {}) {
  return createScene({
    layout: 'qrCode',
    cells: { Link: [value] },
    slots: { value: 'Link' },
    ...options,
  });
}

/** Paints the code's path, which consists of rectangles, black on white. */
function rasterizeCode(scene: Scene) {
  const [{ frame, commands }] = getNodes(scene, 'path');
  const toPixels = (points: number) => Math.round(points * PIXELS_PER_POINT);
  const side = toPixels(frame.width);
  const pixels = new Uint8ClampedArray(side * side * CHANNEL_COUNT).fill(255);
  commands.forEach((start, index) => {
    const end = commands[index + 2];
    if (start[0] === 'M' && end[0] === 'L') {
      for (let y = toPixels(start[2]); y < toPixels(end[2]); y += 1) {
        pixels.fill(
          0,
          (y * side + toPixels(start[1])) * CHANNEL_COUNT,
          (y * side + toPixels(end[1])) * CHANNEL_COUNT,
        );
      }
    }
  });
  return { pixels, side };
}

describe.each(Object.entries(WIDGET_SIZES))('at the %s size', (_, size) => {
  test.each([
    'https://example.com/menu?table=12&tip=10%25',
    'Größe 42 買い物 🎂',
    'BEGIN:VCARD\nFN:Front  desk\nEND:VCARD',
    '007',
  ])('the code decodes to %j', (value) => {
    const { pixels, side } = rasterizeCode(createCodeScene(value, { size }));

    expect(decodeQrCode(pixels, side, side)?.data).toBe(value);
  });
});

test('stays dark on light in dark mode', () => {
  const [code] = getNodes(createCodeScene('ticket', { colorScheme: 'dark' }), 'path');

  expect(code).toMatchObject({ color: '#000000', backgroundColor: '#FFFFFF' });
});

test.each([600, 5000])('explains that %d characters are too long', (length) => {
  expect(getTexts(createCodeScene('a'.repeat(length)))).toContain('Too long for a QR code');
});

test('does not print a Wi-Fi password', () => {
  expect(JSON.stringify(createCodeScene('WIFI:S:Guest;P:passphrase;;'))).not.toContain(
    'passphrase',
  );
});
