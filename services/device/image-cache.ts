import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';

import { downsampleImage } from '@/services/device/downsample-image';
import {
  deleteIfPresent,
  listFileNames,
  openSharedDirectory,
  withTemporaryFile,
} from '@/services/device/shared-directory';
import type { ImageCache, ImageRequest } from '@/services/widget-services';

async function downloadImage(request: ImageRequest, destination: File): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs);
  try {
    await File.downloadFileAsync(request.url, destination, {
      headers: request.headers,
      signal: controller.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (Math.max(bytesWritten, totalBytes) > request.maxByteCount) {
          controller.abort();
        }
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

async function writeOriginal(request: ImageRequest, destination: File): Promise<void> {
  if (request.url.startsWith('data:')) {
    destination.write(request.url.slice(request.url.indexOf(',') + 1), { encoding: 'base64' });
  } else {
    await downloadImage(request, destination);
  }
  if (destination.size > request.maxByteCount) {
    throw new Error(`The image is larger than maxByteCount (${request.maxByteCount})`);
  }
}

export function createImageCache(): ImageCache {
  const directory = openSharedDirectory('images');
  return {
    saveImage: (key, request) =>
      withTemporaryFile(async (original) => {
        await writeOriginal(request, original);
        // PNG keeps a logo's transparency.
        const { uri, width, height } = await downsampleImage(original.uri, request.maxPixelSize, {
          format: SaveFormat.PNG,
        });
        await new File(uri).move(new File(directory, key), { overwrite: true });
        return { width, height };
      }),
    getImageUri: async (key) => {
      const file = new File(directory, key);
      return file.exists ? file.uri : null;
    },
    deleteImage: async (key) => deleteIfPresent(new File(directory, key)),
    listImageKeys: async () => listFileNames(directory),
  };
}
