import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { API_KEY, SYNC_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { ACCOUNT_KEY, useAccount, useSignOut } from '@/hooks/use-session';
import type { User } from '@/services/account/session';
import { storeUser } from '@/services/account/session-lifecycle';
import { deleteUser, fetchUser, updateUser, type UserUpdate } from '@/services/api/accounts';

const ME_KEY = [...SYNC_KEY, 'me'];

/** Returns a function that stores a user that the API has returned, and shows it. */
export function useStoreUser(): (user: User) => Promise<User> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async (user) => {
    await storeUser(services, user);
    queryClient.setQueryData(ME_KEY, user);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    return user;
  };
}

/** The signed-in user with their plan. It starts from the device's copy, so it works offline. */
export function useMe(): UseQueryResult<User> {
  const services = useServices();
  const account = useAccount();
  const storeFetchedUser = useStoreUser();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: async () => storeFetchedUser(await fetchUser(services)),
    enabled: account !== null,
    initialData: account?.user,
    initialDataUpdatedAt: 0,
  });
}

export function useUpdateMe(): UseMutationResult<User, Error, UserUpdate> {
  const services = useServices();
  const queryClient = useQueryClient();
  const storeUpdatedUser = useStoreUser();
  return useMutation({
    mutationFn: async (update) => storeUpdatedUser(await updateUser(services, update)),
    // Member lists show the name.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: API_KEY }),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: async () => {
      await deleteUser(services);
      await signOut.mutateAsync();
    },
  });
}
