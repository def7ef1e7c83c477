import { millisecondsInDay } from 'date-fns/constants';

import {
  createInvite,
  fetchOpenInvites,
  type Invite,
  type InviteRole,
  revokeInvite,
} from '@/services/api/invites';
import type { PlatformServices } from '@/services/widget-services';

/** A link that is sent must still work when its recipient reads the message. */
const MIN_REMAINING_LIFETIME_MS = millisecondsInDay;

export async function findOrCreateInvite(
  services: PlatformServices,
  projectId: string,
  role: InviteRole,
): Promise<Invite> {
  const invites = await fetchOpenInvites(services, projectId);
  const minExpiryMs = services.clock.getNow().getTime() + MIN_REMAINING_LIFETIME_MS;
  const reusableInvite = invites.find(
    (invite) => invite.role === role && Date.parse(invite.expiresAt) >= minExpiryMs,
  );
  return reusableInvite ?? createInvite(services, projectId, role);
}

/** Revokes the invites of both roles, including those that another device created. */
export async function revokeOpenInvites(
  services: PlatformServices,
  projectId: string,
): Promise<void> {
  for (const { code } of await fetchOpenInvites(services, projectId)) {
    await revokeInvite(services, code);
  }
}
