import { File } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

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

/** Writes a PNG, which keeps a logo's transparency, to the cache directory. */
async function downsampleImage(original: File, maxPixelSize: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(original.uri);
  const fullImage = await context.renderAsync();
  const { width, height } = fullImage;
  const scale = Math.min(1, maxPixelSize / Math.max(width, height));
  const image = await context
    .resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    })
    .renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.PNG });
  } finally {
    // A decoded photo takes tens of megabytes, which garbage collection would free too late.
    [context, fullImage, image].forEach((nativeObject) => nativeObject.release());
  }
}

export function createImageCache(): ImageCache {
  const directory = openSharedDirectory('images');
  return {
    saveImage: (key, request) =>
      withTemporaryFile(async (original) => {
        await writeOriginal(request, original);
        const { uri, width, height } = await downsampleImage(original, request.maxPixelSize);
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
