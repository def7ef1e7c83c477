import { addDays } from 'date-fns';

import { createInMemoryApi } from '@/dev/api-server/create-in-memory-api';
import type { Schemas } from '@/dev/api-server/store';
import { createProject } from '@/test/factories/configuration';

const project = createProject();
const projectPath = `/projects/${project.id}`;

let api: ReturnType<typeof createInMemoryApi>;
let requestAsOwner: Awaited<ReturnType<typeof signUp>>;

async function signUp(email: string) {
  const body = JSON.stringify({ email, password: 'password', displayName: 'User' });
  const response = await api.request('/auth/users', { method: 'POST', body });
  const { token }: Schemas['Session'] = await response.json();
  return async (method: string, path: string, json?: object, headers = {}) =>
    api.request(path, {
      method,
      body: JSON.stringify(json),
      headers: { Authorization: `Bearer ${token}`, ...headers },
    });
}

async function createInvitePath(role: Schemas['InviteRole']) {
  const response = await requestAsOwner('POST', `${projectPath}/invites`, { role });
  const { code }: Schemas['Invite'] = await response.json();
  return `/invites/${code}`;
}

function advanceDays(dayCount: number) {
  jest.spyOn(Date, 'now').mockReturnValue(addDays(new Date(), dayCount).getTime());
}

beforeEach(async () => {
  api = createInMemoryApi();
  requestAsOwner = await signUp('owner@example.com');
  await requestAsOwner('PUT', projectPath, project, { 'If-None-Match': '*' });
});

afterEach(() => jest.restoreAllMocks());

test('refuses a request without a session', async () => {
  const response = await api.request('/projects');

  expect(await response.json()).toMatchObject({ code: 'unauthenticated' });
});

test('hides a project from a non-member', async () => {
  const requestAsNonMember = await signUp('non-member@example.com');

  const response = await requestAsNonMember('GET', projectPath);

  expect(await response.json()).toMatchObject({ code: 'project_not_found' });
});

test('returns 304 for the current revision', async () => {
  const response = await requestAsOwner('GET', projectPath, undefined, { 'If-None-Match': '"1"' });

  expect(response.status).toBe(304);
});

test('refuses an update of a stale revision', async () => {
  await requestAsOwner('PUT', projectPath, project, { 'If-Match': '"1"' });

  const response = await requestAsOwner('PUT', projectPath, project, { 'If-Match': '"1"' });

  expect(response.status).toBe(412);
});

test.each([
  ['editor', 200],
  ['viewer', 403],
] as const)('answers a save by role %s with %d', async (role, expectedStatus) => {
  const requestAsMember = await signUp('member@example.com');
  const joinResponse = await requestAsMember('POST', `${await createInvitePath(role)}/join`);
  const { revision }: Schemas['Project'] = await joinResponse.json();

  const response = await requestAsMember('PUT', projectPath, project, {
    'If-Match': `"${revision}"`,
  });

  expect(response.status).toBe(expectedStatus);
});

test('returns 410 for a revoked invite', async () => {
  const invitePath = await createInvitePath('viewer');
  await requestAsOwner('DELETE', invitePath);

  const response = await requestAsOwner('GET', invitePath);

  expect(response.status).toBe(410);
});

test('returns 410 for an expired invite', async () => {
  const invitePath = await createInvitePath('viewer');
  advanceDays(8);

  const response = await requestAsOwner('GET', invitePath);

  expect(response.status).toBe(410);
});

test('does not list an expired invite', async () => {
  await createInvitePath('viewer');
  advanceDays(8);

  const response = await requestAsOwner('GET', `${projectPath}/invites`);

  expect(await response.json()).toEqual([]);
});

test('publishes premium limits in a new revision after a purchase', async () => {
  await requestAsOwner('POST', '/me/purchases', { receipt: 'fake-receipt:monthly:1' });

  const response = await requestAsOwner('GET', projectPath);

  expect(await response.json()).toMatchObject({ revision: 2, limits: { canShare: true } });
});

test('returns the bytes of an uploaded image', async () => {
  await requestAsOwner('PUT', `${projectPath}/images/1`, { base64: btoa('content') });

  const response = await requestAsOwner('GET', `${projectPath}/images/1`);

  expect(await response.text()).toBe('content');
});
