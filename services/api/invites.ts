import type { Project } from '@/engine/configuration';
import { isInviteCode } from '@/engine/links';
import { ApiError } from '@/services/api/api-error';
import { requestApi } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

type Schemas = components['schemas'];

export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];
export type InviteRole = Schemas['InviteRole'];

/** A deep link can supply any text as `code`, including a path to another route. */
function getInviteUrl(code: string): string {
  if (!isInviteCode(code)) {
    throw new ApiError({ code: 'invite_not_found' });
  }
  return `/invites/${code}`;
}

/** Resolves to the invites that are neither expired nor revoked, newest first. */
export async function fetchOpenInvites(
  services: PlatformServices,
  projectId: string,
): Promise<Invite[]> {
  const response = await requestApi<Invite[]>(services, { url: `/projects/${projectId}/invites` });
  return response.data;
}

export async function createInvite(
  services: PlatformServices,
  projectId: string,
  role: InviteRole,
): Promise<Invite> {
  const url = `/projects/${projectId}/invites`;
  const response = await requestApi<Invite>(services, { method: 'POST', url, data: { role } });
  return response.data;
}

export async function revokeInvite(services: PlatformServices, code: string): Promise<void> {
  await requestApi(services, { method: 'DELETE', url: getInviteUrl(code) });
}

export async function fetchInvitePreview(
  services: PlatformServices,
  code: string,
): Promise<InvitePreview> {
  const response = await requestApi<InvitePreview>(services, { url: getInviteUrl(code) });
  return response.data;
}

/** For an existing member it changes nothing, and still resolves to the project. */
export async function joinProject(services: PlatformServices, code: string): Promise<Project> {
  const url = `${getInviteUrl(code)}/join`;
  const response = await requestApi<Project>(services, { method: 'POST', url });
  return response.data;
}
