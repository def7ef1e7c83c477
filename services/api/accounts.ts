import { requestApi, requestPublicApi } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

type Schemas = components['schemas'];
type User = Schemas['User'];

export type Session = Schemas['Session'];
export type SignInRequest = Schemas['SignInRequest'];
export type SignUpRequest = Schemas['SignUpRequest'];
export type PasswordResetConfirmation = Schemas['PasswordResetConfirmation'];
export type UserUpdate = Schemas['UserUpdate'];

async function requestSession(
  services: PlatformServices,
  url: string,
  data: object,
): Promise<Session> {
  const response = await requestPublicApi<Session>(services, { method: 'POST', url, data });
  return response.data;
}

export function createUser(services: PlatformServices, request: SignUpRequest): Promise<Session> {
  return requestSession(services, '/auth/users', request);
}

export function createSession(
  services: PlatformServices,
  request: SignInRequest,
): Promise<Session> {
  return requestSession(services, '/auth/session', request);
}

/** Takes the header as an argument, because the device has already forgotten the session. */
export async function deleteSession(
  services: PlatformServices,
  authorization: string,
): Promise<void> {
  const headers = { Authorization: authorization };
  await requestPublicApi(services, { method: 'DELETE', url: '/auth/session', headers });
}

export async function requestPasswordReset(
  services: PlatformServices,
  email: string,
  language: string,
): Promise<void> {
  await requestPublicApi(services, {
    method: 'POST',
    url: '/auth/password-resets',
    headers: { 'Accept-Language': language },
    data: { email },
  });
}

export function confirmPasswordReset(
  services: PlatformServices,
  confirmation: PasswordResetConfirmation,
): Promise<Session> {
  return requestSession(services, '/auth/password-resets/confirmation', confirmation);
}

export async function fetchUser(services: PlatformServices): Promise<User> {
  const response = await requestApi<User>(services, { url: '/me' });
  return response.data;
}

export async function updateUser(services: PlatformServices, update: UserUpdate): Promise<User> {
  const response = await requestApi<User>(services, { method: 'PATCH', url: '/me', data: update });
  return response.data;
}

export async function deleteUser(services: PlatformServices): Promise<void> {
  await requestApi(services, { method: 'DELETE', url: '/me' });
}

export async function createPurchase(services: PlatformServices, receipt: string): Promise<User> {
  const request = { method: 'POST', url: '/me/purchases', data: { receipt } };
  const response = await requestApi<User>(services, request);
  return response.data;
}
