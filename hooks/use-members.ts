import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Project } from '@/engine/configuration';
import { API_KEY } from '@/hooks/query-keys';
import { usePullProject } from '@/hooks/use-projects';
import { useServices } from '@/hooks/use-services';
import {
  deleteMember,
  fetchMembers,
  type Member,
  type RoleChange,
  updateMember,
} from '@/services/api/members';

function getMembersKey(projectId: string): string[] {
  return [...API_KEY, 'members', projectId];
}

export function useMembers({ id, revision }: Project): UseQueryResult<Member[]> {
  const services = useServices();
  const queryClient = useQueryClient();

  // Each membership change advances `revision`. In the key, it would persist one list per revision.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: getMembersKey(id) }, { cancelRefetch: false });
  }, [id, queryClient, revision]);

  return useQuery({ queryKey: getMembersKey(id), queryFn: () => fetchMembers(services, id) });
}

export function useChangeRole(projectId: string): UseMutationResult<Member, Error, RoleChange> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change) => updateMember(services, projectId, change),
    onSuccess: (updatedMember) =>
      queryClient.setQueryData<Member[]>(getMembersKey(projectId), (members) =>
        members?.map((member) => (member.userId === updatedMember.userId ? updatedMember : member)),
      ),
    onSettled: usePullProject(projectId),
  });
}

/** The mutation's variable is the member's `userId`. */
export function useRemoveMember(projectId: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => deleteMember(services, projectId, userId),
    onSuccess: (_result, userId) =>
      queryClient.setQueryData<Member[]>(getMembersKey(projectId), (members) =>
        members?.filter((member) => member.userId !== userId),
      ),
    onSettled: usePullProject(projectId),
  });
}
