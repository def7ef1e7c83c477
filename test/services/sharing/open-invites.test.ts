import { subHours } from 'date-fns/subHours';

import { createInvite, fetchOpenInvites } from '@/services/api/invites';
import { findOrCreateInvite, revokeOpenInvites } from '@/services/sharing/open-invites';
import { createFakeClock } from '@/test/fakes/platform-services';
import { createOwner } from '@/test/support/project-devices';

async function arrangeViewerInvite(remainingHours = 100) {
  const { services, projectId } = await createOwner();
  const invite = await createInvite(services, projectId, 'viewer');
  const clock = createFakeClock(subHours(invite.expiresAt, remainingHours));
  return { services: { ...services, clock }, projectId, invite };
}

test('reuses an open invite of the same role', async () => {
  const { services, projectId, invite } = await arrangeViewerInvite();

  expect(await findOrCreateInvite(services, projectId, 'viewer')).toEqual(invite);
});

test('creates an invite when only the other role has one', async () => {
  const { services, projectId } = await arrangeViewerInvite();

  expect(await findOrCreateInvite(services, projectId, 'editor')).toMatchObject({ role: 'editor' });
});

test('does not reuse an invite that expires within a day', async () => {
  const { services, projectId, invite } = await arrangeViewerInvite(23);

  const { code } = await findOrCreateInvite(services, projectId, 'viewer');

  expect(code).not.toBe(invite.code);
});

test('revokes the invites of both roles', async () => {
  const { services, projectId } = await arrangeViewerInvite();
  await createInvite(services, projectId, 'editor');

  await revokeOpenInvites(services, projectId);

  expect(await fetchOpenInvites(services, projectId)).toEqual([]);
});
