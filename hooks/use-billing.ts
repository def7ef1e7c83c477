import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { SYNC_KEY } from '@/hooks/query-keys';
import { useStoreUser } from '@/hooks/use-me';
import { useRetrySaves } from '@/hooks/use-project-saves';
import { PROJECTS_KEY, PROJECTS_PULL_KEY } from '@/hooks/use-projects';
import { useServices } from '@/hooks/use-services';
import { useAccount } from '@/hooks/use-session';
import {
  purchaseOffer,
  redeemDeviceEntitlement,
  restorePurchases,
  type UnlockResult,
} from '@/services/account/purchases';
import type { Offer } from '@/services/app-services';

export type UnlockRequest =
  { readonly type: 'purchase'; readonly offerId: string } | { readonly type: 'restore' };

export type UnlockMutation = UseMutationResult<UnlockResult, Error, UnlockRequest>;

export function useOffers(): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
    // A store can answer from its own cache.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/** Returns a function that applies an unlocked plan to the account, its projects and its saves. */
function useApplyUnlockResult(): (result: UnlockResult) => Promise<void> {
  const queryClient = useQueryClient();
  const storeUser = useStoreUser();
  const retrySaves = useRetrySaves();
  return async (result) => {
    if (result.status !== 'unlocked') {
      return;
    }
    await storeUser(result.user);
    await queryClient.invalidateQueries({ queryKey: PROJECTS_PULL_KEY });
    // A project whose creation is queued takes its limits from the user, not from the pull.
    await queryClient.invalidateQueries({ queryKey: PROJECTS_KEY });
    retrySaves();
  };
}

export function useUnlockPremium(): UnlockMutation {
  const services = useServices();
  return useMutation({
    mutationFn: (request) =>
      request.type === 'purchase'
        ? purchaseOffer(services, request.offerId)
        : restorePurchases(services),
    onSuccess: useApplyUnlockResult(),
  });
}

/** Completes an unconfirmed purchase at launch, on foregrounding and on reconnection. */
export function useEntitlementSync(): void {
  const services = useServices();
  const isFreePlan = useAccount()?.user.premium === false;
  const applyUnlockResult = useApplyUnlockResult();
  useQuery({
    queryKey: [...SYNC_KEY, 'entitlement'],
    queryFn: async () => {
      await applyUnlockResult(await redeemDeviceEntitlement(services));
      return null;
    },
    enabled: isFreePlan,
  });
}
