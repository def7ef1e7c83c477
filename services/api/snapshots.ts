import { requestApi } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

export type SharedSnapshot = components['schemas']['SharedSnapshot'];

export async function fetchSharedSnapshot(
  services: PlatformServices,
  projectId: string,
  timeoutMs: number,
): Promise<SharedSnapshot> {
  const url = `/projects/${projectId}/snapshot`;
  const response = await requestApi<SharedSnapshot>(services, { url, timeout: timeoutMs });
  return response.data;
}

export async function uploadSharedSnapshot(
  services: PlatformServices,
  projectId: string,
  snapshot: SharedSnapshot,
  timeoutMs: number,
): Promise<void> {
  const url = `/projects/${projectId}/snapshot`;
  await requestApi(services, { method: 'POST', url, data: snapshot, timeout: timeoutMs });
}
