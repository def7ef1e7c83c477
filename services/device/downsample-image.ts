import { ImageManipulator, type ImageResult, type SaveOptions } from 'expo-image-manipulator';

/** Writes a copy whose longest side is at most `maxPixelSize` to the cache directory. */
export async function downsampleImage(
  uri: string,
  maxPixelSize: number,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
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
    return await image.saveAsync(saveOptions);
  } finally {
    // A decoded photo takes tens of megabytes, which garbage collection would free too late.
    [context, fullImage, image].forEach((nativeObject) => nativeObject.release());
  }
}
