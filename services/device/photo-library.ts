import { SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { downsampleImage } from '@/services/device/downsample-image';

/** Covers a large widget on a 3x screen, and keeps the file far below the API's body limit. */
const MAX_PIXEL_SIZE = 1080;
const JPEG_QUALITY = 0.8;

/**
 * Opens the system's photo picker, which needs no permission. Resolves to a base64 JPEG, or to null
 * when the user cancels. Only the pixels are encoded again, so the location and other metadata go.
 */
export async function pickBackgroundPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  if (!assets?.length) {
    return null;
  }
  const { base64 } = await downsampleImage(assets[0].uri, MAX_PIXEL_SIZE, {
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  if (!base64) {
    throw new Error('saveAsync returned no base64 data for the picked photo');
  }
  return base64;
}
