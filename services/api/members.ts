import type { InviteRole } from '@/services/api/invites';
import { requestApi } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

export type Member = components['schemas']['Member'];

export interface RoleChange {
  readonly userId: string;
  readonly role: InviteRole;
}

export async function fetchMembers(
  services: PlatformServices,
  projectId: string,
): Promise<Member[]> {
  const response = await requestApi<Member[]>(services, { url: `/projects/${projectId}/members` });
  return response.data;
}

export async function updateMember(
  services: PlatformServices,
  projectId: string,
  { userId, role }: RoleChange,
): Promise<Member> {
  const url = `/projects/${projectId}/members/${userId}`;
  const response = await requestApi<Member>(services, { method: 'PATCH', url, data: { role } });
  return response.data;
}

export async function deleteMember(
  services: PlatformServices,
  projectId: string,
  userId: string,
): Promise<void> {
  await requestApi(services, { method: 'DELETE', url: `/projects/${projectId}/members/${userId}` });
}
