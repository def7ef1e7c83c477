import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { DEVICE_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { type Account, readAccount } from '@/services/account/session';
import { endSession, startSession } from '@/services/account/session-lifecycle';
import {
  confirmPasswordReset,
  createSession,
  createUser,
  deleteSession,
  type PasswordResetConfirmation,
  requestPasswordReset,
  type Session,
  type SignInRequest,
  type SignUpRequest,
} from '@/services/api/accounts';
import { getAuthorizationHeader } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';

export const ACCOUNT_KEY = [...DEVICE_KEY, 'account'];

export function useAccountQuery(): UseQueryResult<Account | null> {
  const services = useServices();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => readAccount(services) });
}

/** The signed-in account, or null after a sign-out or when the session has expired. */
export function useAccount(): Account | null {
  const { data: account } = useAccountQuery();
  return account && !account.isSessionExpired ? account : null;
}

export function useIsSessionExpired(): boolean {
  return useAccountQuery().data?.isSessionExpired ?? false;
}

/** Returns a function that drops the previous session's queries and shows the new account. */
function useSessionChange(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async () => {
    const account = await readAccount(services);
    const accountQuery = queryClient.getQueryCache().find({ queryKey: ACCOUNT_KEY });
    queryClient.removeQueries({ predicate: (query) => query !== accountQuery });
    queryClient.setQueryData(ACCOUNT_KEY, account);
    await services.homeScreen.redrawWidgets();
  };
}

function useStartSession<Request>(
  requestSession: (services: PlatformServices, request: Request) => Promise<Session>,
): UseMutationResult<void, Error, Request> {
  const services = useServices();
  return useMutation({
    mutationFn: async (request) =>
      startSession(services, await requestSession(services, request), randomUUID()),
    onSuccess: useSessionChange(),
    // The mutation's variables hold the password.
    gcTime: 0,
  });
}

export function useSignIn(): UseMutationResult<void, Error, SignInRequest> {
  return useStartSession(createSession);
}

export function useSignUp(): UseMutationResult<void, Error, SignUpRequest> {
  return useStartSession(createUser);
}

/** Sets the new password and signs in. */
export function useConfirmPasswordReset(): UseMutationResult<
  void,
  Error,
  PasswordResetConfirmation
> {
  return useStartSession(confirmPasswordReset);
}

export function useRequestPasswordReset(): UseMutationResult<void, Error, { email: string }> {
  const services = useServices();
  const { i18n } = useTranslation();
  return useMutation({
    mutationFn: ({ email }) => requestPasswordReset(services, email, i18n.language),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const tokenRevocation = useMutation({
    mutationFn: (authorization: string) => deleteSession(services, authorization),
    // Sign-out does not wait for this, so offline it can pause until the network returns.
    networkMode: 'online',
  });
  return useMutation({
    mutationFn: async () => {
      const authorization = await getAuthorizationHeader(services);
      await endSession(services);
      tokenRevocation.mutate(authorization);
    },
    onSettled: useSessionChange(),
  });
}
