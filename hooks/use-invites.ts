import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Project } from '@/engine/configuration';
import { usePublishProjectChanges } from '@/hooks/use-project-changes';
import { usePullProject } from '@/hooks/use-projects';
import { useServices } from '@/hooks/use-services';
import {
  fetchInvitePreview,
  type Invite,
  type InvitePreview,
  type InviteRole,
  joinProject,
} from '@/services/api/invites';
import { writeCachedProject } from '@/services/projects/project-cache';
import { findOrCreateInvite, revokeOpenInvites } from '@/services/sharing/open-invites';

// Invites are never cached: a code is a credential, and its owner can revoke it at any time.

/** Mutations of one scope run in order, so a revocation covers an invite that is being created. */
function getInviteScope(projectId: string): { id: string } {
  return { id: `invites-${projectId}` };
}

export function useRequestInvite(projectId: string): UseMutationResult<Invite, Error, InviteRole> {
  const services = useServices();
  return useMutation({
    scope: getInviteScope(projectId),
    mutationFn: (role) => findOrCreateInvite(services, projectId, role),
    onSettled: usePullProject(projectId),
  });
}

export function useRevokeInvites(projectId: string): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({
    scope: getInviteScope(projectId),
    mutationFn: () => revokeOpenInvites(services, projectId),
    onSettled: usePullProject(projectId),
  });
}

export function useInvitePreview(code: string): UseQueryResult<InvitePreview> {
  const services = useServices();
  return useQuery({
    queryKey: ['invitePreview', code],
    queryFn: () => fetchInvitePreview(services, code),
    gcTime: 0,
  });
}

export function useJoinProject(code: string): UseMutationResult<Project, Error, void> {
  const services = useServices();
  const publishProjectChanges = usePublishProjectChanges();
  return useMutation({
    mutationFn: async () => {
      const project = await joinProject(services, code);
      await writeCachedProject(services, project.id, { status: 'available', project });
      await publishProjectChanges([project.id]);
      return project;
    },
  });
}
