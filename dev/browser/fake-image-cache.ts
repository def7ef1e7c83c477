import { del, get, keys, set } from 'idb-keyval';

import { openStore } from '@/dev/browser/fake-storage';
import type { ImageCache, ImageRequest } from '@/services/widget-services';

async function downloadImage(request: ImageRequest): Promise<ImageBitmap> {
  const signal = AbortSignal.timeout(request.timeoutMs);
  const response = await fetch(request.url, { headers: request.headers, signal });
  if (!response.ok) {
    throw new Error(`The image request failed with status ${response.status}`);
  }
  const blob = await response.blob();
  if (blob.size > request.maxByteCount) {
    throw new Error(`The image has ${blob.size} bytes; maxByteCount is ${request.maxByteCount}`);
  }
  return createImageBitmap(blob);
}

export function drawOnCanvas(image: ImageBitmap, maxPixelSize: number): HTMLCanvasElement {
  const scale = Math.min(1, maxPixelSize / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function createFakeImageCache(): ImageCache {
  const store = openStore('images');
  return {
    saveImage: async (key, request) => {
      const canvas = drawOnCanvas(await downloadImage(request), request.maxPixelSize);
      await set(key, canvas.toDataURL(), store);
      return { width: canvas.width, height: canvas.height };
    },
    getImageUri: async (key) => (await get<string>(key, store)) ?? null,
    deleteImage: (key) => del(key, store),
    listImageKeys: () => keys<string>(store),
  };
}
