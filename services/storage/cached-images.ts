import type { LocalImage, Size } from '@/engine/scene/scene';
import { type FileServices, getProjectFileName } from '@/services/storage/project-files';
import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';

type ImageServices = Pick<PlatformServices, 'fileStorage' | 'imageCache'>;

/** Accompanies each file of the image cache, so that drawing a widget decodes no image. */
interface ImageMetadata extends Size {
  /** Epoch milliseconds. */
  readonly savedAt: number;
}

function getMetadataFile(key: string): StoredFile {
  return { name: `image.${key}.json`, version: 1 };
}

function getUsedKeysFile(projectId: string): StoredFile {
  return { name: getProjectFileName(projectId, 'image-keys.json'), version: 1 };
}

export function readImageMetadata(
  { fileStorage }: FileServices,
  key: string,
): Promise<ImageMetadata | null> {
  return readStoredFile(fileStorage, getMetadataFile(key));
}

export function writeImageMetadata(
  { fileStorage }: FileServices,
  key: string,
  metadata: ImageMetadata,
): Promise<void> {
  return writeStoredFile(fileStorage, getMetadataFile(key), metadata);
}

export async function readCachedImage(
  services: ImageServices,
  key: string,
): Promise<LocalImage | null> {
  const metadata = await readImageMetadata(services, key);
  if (metadata === null) {
    return null;
  }
  const uri = await services.imageCache.getImageUri(key);
  return uri === null ? null : { uri, width: metadata.width, height: metadata.height };
}

export async function deleteCachedImage(services: ImageServices, key: string): Promise<void> {
  await services.fileStorage.deleteFile(getMetadataFile(key).name);
  await services.imageCache.deleteImage(key);
}

export async function readUsedImageKeys(
  { fileStorage }: FileServices,
  projectId: string,
): Promise<string[]> {
  return (await readStoredFile<string[]>(fileStorage, getUsedKeysFile(projectId))) ?? [];
}

export function writeUsedImageKeys(
  { fileStorage }: FileServices,
  projectId: string,
  keys: readonly string[],
): Promise<void> {
  return writeStoredFile(fileStorage, getUsedKeysFile(projectId), [...new Set(keys)]);
}
