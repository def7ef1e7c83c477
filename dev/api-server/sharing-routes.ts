import { randomBytes } from 'node:crypto';

import { addDays, isPast } from 'date-fns';
import { Hono } from 'hono';

import {
  type Account,
  type ApiEnv,
  ApiException,
  listOpenInvites,
  type Membership,
  requireProject,
  requireRole,
  type Schemas,
  serializeProject,
  type Store,
  type StoredProject,
} from '@/dev/api-server/store';

const CODE_BYTE_COUNT = 16;
const INVITE_LIFETIME_DAYS = 7;

function requireInvite(store: Store, code: string): [StoredProject, Schemas['Invite']] {
  if (store.revokedCodes.has(code)) throw new ApiException(410, 'invite_revoked');
  for (const project of store.projects.values()) {
    const invite = project.invites.get(code);
    if (!invite) continue;
    if (isPast(invite.expiresAt)) throw new ApiException(410, 'invite_expired');
    return [project, invite];
  }
  throw new ApiException(404, 'invite_not_found');
}

function requireMember(project: StoredProject, userId: string): [Account, Membership] {
  const member = [...project.memberships].find(([account]) => account.id === userId);
  if (!member) throw new ApiException(404, 'member_not_found');
  return member;
}

function serializeMember([account, membership]: [Account, Membership]): Schemas['Member'] {
  return { userId: account.id, displayName: account.displayName, ...membership };
}

export const sharingRoutes = new Hono<ApiEnv>()
  .post('/projects/:id/invites', async (context) => {
    const project = requireProject(context.var, context.req.param('id'), ['owner']);
    const { role } = await context.req.json<Schemas['InviteRequest']>();
    const invite = {
      code: randomBytes(CODE_BYTE_COUNT).toString('base64url'),
      projectId: project.id,
      role,
      expiresAt: addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString(),
    };
    project.invites.set(invite.code, invite);
    project.revision += 1;
    return context.json(invite, 201);
  })
  .get('/projects/:id/invites', (context) => {
    const project = requireProject(context.var, context.req.param('id'), ['owner']);
    return context.json(listOpenInvites(project).reverse());
  })
  .get('/invites/:code', (context) => {
    const [project, invite] = requireInvite(context.var.store, context.req.param('code'));
    const preview: Schemas['InvitePreview'] = {
      projectId: project.id,
      projectName: project.configuration.name,
      ownerName: project.owner.displayName,
      provider: project.configuration.provider,
      widgetCount: project.configuration.widgets.length,
      role: invite.role,
      isMember: project.memberships.has(context.var.account),
    };
    return context.json(preview);
  })
  .delete('/invites/:code', (context) => {
    const { store, account } = context.var;
    const [project, invite] = requireInvite(store, context.req.param('code'));
    requireRole(project, account, ['owner']);
    project.invites.delete(invite.code);
    store.revokedCodes.add(invite.code);
    project.revision += 1;
    return context.body(null, 204);
  })
  .post('/invites/:code/join', (context) => {
    const { store, account } = context.var;
    const [project, invite] = requireInvite(store, context.req.param('code'));
    if (!project.memberships.has(account)) {
      project.memberships.set(account, { role: invite.role, joinedAt: new Date().toISOString() });
      project.revision += 1;
    }
    return context.json(serializeProject(project, account));
  })
  .get('/projects/:id/members', (context) => {
    const { memberships } = requireProject(context.var, context.req.param('id'));
    return context.json([...memberships].map(serializeMember));
  })
  .patch('/projects/:id/members/:userId', async (context) => {
    const project = requireProject(context.var, context.req.param('id'), ['owner']);
    const [account, membership] = requireMember(project, context.req.param('userId'));
    membership.role = (await context.req.json<Schemas['MemberUpdate']>()).role;
    project.revision += 1;
    return context.json(serializeMember([account, membership]));
  })
  .delete('/projects/:id/members/:userId', (context) => {
    const project = requireProject(context.var, context.req.param('id'));
    const [account] = requireMember(project, context.req.param('userId'));
    if (account !== context.var.account) requireRole(project, context.var.account, ['owner']);
    project.memberships.delete(account);
    project.revision += 1;
    return context.body(null, 204);
  });
