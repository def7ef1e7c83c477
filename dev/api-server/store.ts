import { isPast } from 'date-fns';
import { HTTPException } from 'hono/http-exception';
import type { ClientErrorStatusCode } from 'hono/utils/http-status';

import { FREE_LIMITS, PREMIUM_LIMITS } from '@/test/factories/configuration';
import type { components } from '@/types/api';

export type Schemas = components['schemas'];

export interface Account extends Omit<Schemas['User'], 'limits'> {
  password: string;
}

export interface Membership {
  role: Schemas['Role'];
  readonly joinedAt: string;
}

export interface StoredProject {
  readonly id: string;
  readonly owner: Account;
  readonly memberships: Map<Account, Membership>;
  readonly invites: Map<string, Schemas['Invite']>;
  readonly images: Map<string, string>;
  configuration: Schemas['ProjectConfiguration'];
  deletedWidgetIds: string[];
  revision: number;
  updatedAt: string;
  snapshot: Schemas['SharedSnapshot'] | null;
}

export interface Store {
  readonly accountsByEmail: Map<string, Account>;
  readonly accountsByToken: Map<string, Account>;
  readonly projects: Map<string, StoredProject>;
  readonly deletedProjectIds: Set<string>;
  readonly revokedCodes: Set<string>;
}

export interface ApiEnv {
  Variables: { store: Store; account: Account };
}

export class ApiException extends HTTPException {
  readonly body: Schemas['ErrorResponse'];

  constructor(status: ClientErrorStatusCode, code: Schemas['ErrorCode']) {
    super(status);
    this.body = { code, message: code };
  }
}

export function createStore(): Store {
  return {
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    projects: new Map(),
    deletedProjectIds: new Set(),
    revokedCodes: new Set(),
  };
}

export function listProjects(store: Store, account: Account): StoredProject[] {
  return [...store.projects.values()].filter((project) => project.memberships.has(account));
}

/** Returns the account's role. With `allowedRoles`, any other role is refused. */
export function requireRole(
  project: StoredProject,
  account: Account,
  allowedRoles?: Schemas['Role'][],
): Schemas['Role'] {
  const role = project.memberships.get(account)?.role;
  if (!role) throw new ApiException(404, 'project_not_found');
  if (allowedRoles && !allowedRoles.includes(role)) throw new ApiException(403, 'forbidden');
  return role;
}

export function requireProject(
  { store, account }: ApiEnv['Variables'],
  projectId: string,
  allowedRoles?: Schemas['Role'][],
): StoredProject {
  const project = store.projects.get(projectId);
  if (!project) throw new ApiException(404, 'project_not_found');
  requireRole(project, account, allowedRoles);
  return project;
}

export function serializeUser(account: Account): Schemas['User'] {
  const { id, email, displayName, premium, premiumUntil } = account;
  const limits = premium ? PREMIUM_LIMITS : FREE_LIMITS;
  return { id, email, displayName, premium, premiumUntil, limits };
}

export function listOpenInvites({ invites }: StoredProject): Schemas['Invite'][] {
  return [...invites.values()].filter(({ expiresAt }) => !isPast(expiresAt));
}

export function serializeProject(project: StoredProject, account: Account): Schemas['Project'] {
  return {
    ...project.configuration,
    id: project.id,
    ownerId: project.owner.id,
    revision: project.revision,
    updatedAt: project.updatedAt,
    role: requireRole(project, account),
    isShared: project.memberships.size > 1 || listOpenInvites(project).length > 0,
    memberCount: project.memberships.size,
    limits: serializeUser(project.owner).limits,
    deletedWidgetIds: project.deletedWidgetIds,
  };
}
