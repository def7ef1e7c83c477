import { getAuthorizationHeader, requestApi } from '@/services/api/request-api';
import type { ImageRequest, PlatformServices } from '@/services/widget-services';

interface ImageReference {
  readonly projectId: string;
  readonly imageId: string;
}

function getImagePath({ projectId, imageId }: ImageReference): string {
  return `/projects/${projectId}/images/${imageId}`;
}

export async function uploadImage(
  services: PlatformServices,
  image: ImageReference,
  base64: string,
  timeoutMs: number,
): Promise<void> {
  const url = getImagePath(image);
  await requestApi(services, { method: 'PUT', url, data: { base64 }, timeout: timeoutMs });
}

/** The image cache sends this request itself, because the response is binary. */
export async function createImageDownloadRequest(
  services: PlatformServices,
  image: ImageReference,
): Promise<Pick<ImageRequest, 'url' | 'headers'>> {
  return {
    url: `${services.endpoints.apiUrl}${getImagePath(image)}`,
    headers: { Authorization: await getAuthorizationHeader(services) },
  };
}
