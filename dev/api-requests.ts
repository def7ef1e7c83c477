import axios, { type AxiosInstance } from 'axios';

import type { Project, ProjectConfiguration } from '@/engine/configuration';
import type { Session } from '@/services/api/accounts';
import type { components } from '@/types/api';

type Schemas = components['schemas'];

// The sample accounts and the browser tests arrange their data through these requests.

export function createSessionClient(apiUrl: string, { token }: Session): AxiosInstance {
  return axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } });
}

export async function buyPremium(api: AxiosInstance): Promise<Schemas['User']> {
  const receipt = `fake-receipt:lifetime:${crypto.randomUUID()}`;
  return (await api.post('/me/purchases', { receipt })).data;
}

export async function putProject(
  api: AxiosInstance,
  configuration: ProjectConfiguration,
): Promise<Project> {
  const options = { headers: { 'If-None-Match': '*' } };
  return (await api.put(`/projects/${crypto.randomUUID()}`, configuration, options)).data;
}

export async function addMember(
  { ownerApi, memberApi }: { ownerApi: AxiosInstance; memberApi: AxiosInstance },
  projectId: string,
  role: Schemas['InviteRole'],
): Promise<Project> {
  const invite = await ownerApi.post<Schemas['Invite']>(`/projects/${projectId}/invites`, { role });
  return (await memberApi.post(`/invites/${invite.data.code}/join`)).data;
}
