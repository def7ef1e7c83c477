import type { View } from '@/engine/configuration';
import type { PipelineResult } from '@/engine/pipeline/pipeline-result';
import { getImageNeeds, type ImageNeed } from '@/engine/scene/image-needs';
import type { LocalImage } from '@/engine/scene/scene';
import { getImageUrl } from '@/engine/table/cell-values';
import { hashText } from '@/engine/table/hash-text';
import { readCachedImage, writeImageMetadata } from '@/services/storage/cached-images';
import { locateBackgroundImage, parseBackgroundImageId } from '@/services/sync/background-images';
import { getImageIdentity } from '@/services/sync/image-identity';
import { getNowMs, getRequestTimeoutMs, isRunOver, type SyncRun } from '@/services/sync/sync-run';
import type { ImageRequest, PlatformServices } from '@/services/widget-services';

const MAX_IMAGE_BYTE_COUNT = 15 * 1024 * 1024;
const IMAGE_TIMEOUT_MS = 10_000;
/** Each download is decoded in memory, of which the iOS extension has little. */
const CONCURRENT_DOWNLOAD_COUNTS = { app: 3, background: 1 };
/** WidgetKit refuses an image of more than about 700,000 pixels. */
const BACKGROUND_PIXEL_SIZE = 800;

/** Lists the view's background image, then its cells' images from the current page onward. */
export function listViewImages(view: View, result: PipelineResult | null): ImageNeed[] {
  const { bgImageUri } = view.style;
  return [
    ...(bgImageUri === null ? [] : [{ url: bgImageUri, maxPixelSize: BACKGROUND_PIXEL_SIZE }]),
    ...(result === null ? [] : getImageNeeds(view, result)),
  ];
}

export function getImageKey({ url, maxPixelSize }: ImageNeed): string {
  return `${hashText(getImageIdentity(url))}-${maxPixelSize}`;
}

/** Resolves to the cached images by URL. The layouts draw a placeholder for the others. */
export async function loadImages(
  services: PlatformServices,
  needs: readonly ImageNeed[],
): Promise<Map<string, LocalImage>> {
  const images = new Map<string, LocalImage>();
  for (const need of needs) {
    const image = await readCachedImage(services, getImageKey(need));
    if (image !== null) {
      images.set(need.url, image);
    }
  }
  return images;
}

export async function selectMissingImages(
  services: PlatformServices,
  needs: readonly ImageNeed[],
): Promise<ImageNeed[]> {
  const missingNeeds: ImageNeed[] = [];
  for (const [key, need] of new Map(needs.map((need) => [getImageKey(need), need]))) {
    if ((await readCachedImage(services, key)) === null) {
      missingNeeds.push(need);
    }
  }
  return missingNeeds;
}

/** A cell can name any host, so its request has no credentials, and it cannot name a local file. */
async function locateImage(
  services: PlatformServices,
  projectId: string | null,
  url: string,
): Promise<Pick<ImageRequest, 'url' | 'headers'> | null> {
  const imageId = parseBackgroundImageId(url);
  if (imageId !== null) {
    return locateBackgroundImage(services, projectId, imageId);
  }
  return getImageUrl(url) === null ? null : { url, headers: {} };
}

async function downloadImage(
  services: PlatformServices,
  projectId: string | null,
  need: ImageNeed,
  run: SyncRun,
): Promise<void> {
  const source = await locateImage(services, projectId, need.url);
  if (source === null) {
    return;
  }
  const key = getImageKey(need);
  const { width, height } = await services.imageCache.saveImage(key, {
    ...source,
    maxPixelSize: need.maxPixelSize,
    maxByteCount: MAX_IMAGE_BYTE_COUNT,
    timeoutMs: getRequestTimeoutMs(services, run, IMAGE_TIMEOUT_MS),
  });
  await writeImageMetadata(services, key, { width, height, savedAt: getNowMs(services) });
}

/** An image that fails, or that the deadline cuts off, is tried again at the next refresh. */
export async function downloadImages(
  services: PlatformServices,
  projectId: string | null,
  needs: readonly ImageNeed[],
  run: SyncRun,
): Promise<void> {
  const batchSize = CONCURRENT_DOWNLOAD_COUNTS[run.mode];
  for (let index = 0; index < needs.length && !isRunOver(services, run); index += batchSize) {
    const batch = needs.slice(index, index + batchSize);
    await Promise.allSettled(batch.map((need) => downloadImage(services, projectId, need, run)));
  }
}
