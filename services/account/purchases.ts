import type { User } from '@/services/account/session';
import { createPurchase, fetchUser } from '@/services/api/accounts';
import { hasErrorCode } from '@/services/api/api-error';
import type { AppServices, Entitlement } from '@/services/app-services';
import type { PlatformServices } from '@/services/widget-services';

type PurchaseServices = PlatformServices & Pick<AppServices, 'billing'>;

/** `unconfirmed` means that the store has charged the user, and the server lacks the receipt. */
export type UnlockResult =
  | { readonly status: 'unlocked'; readonly user: User }
  | { readonly status: 'cancelled' | 'refused' | 'notFound' | 'receiptInUse' | 'unconfirmed' };

async function redeemEntitlement(
  services: PlatformServices,
  entitlement: Entitlement | null,
): Promise<UnlockResult> {
  if (entitlement === null) {
    return { status: 'notFound' };
  }
  try {
    const user = await createPurchase(services, entitlement.receipt);
    // The server also accepts the receipt of a subscription that has ended.
    return user.premium ? { status: 'unlocked', user } : { status: 'notFound' };
  } catch (error) {
    if (hasErrorCode(error, 'receipt_in_use')) {
      return { status: 'receiptInUse' };
    }
    throw error;
  }
}

/** Sends the receipt that this device already holds, which an earlier attempt may have failed to. */
export async function redeemDeviceEntitlement(services: PurchaseServices): Promise<UnlockResult> {
  return redeemEntitlement(services, await services.billing.entitlement());
}

export async function restorePurchases(services: PurchaseServices): Promise<UnlockResult> {
  return redeemEntitlement(services, await services.billing.restore());
}

/** Charges the user only after the server has confirmed that no earlier purchase covers them. */
export async function purchaseOffer(
  services: PurchaseServices,
  offerId: string,
): Promise<UnlockResult> {
  const earlierResult = await redeemDeviceEntitlement(services);
  if (earlierResult.status === 'unlocked') {
    return earlierResult;
  }
  const user = await fetchUser(services);
  if (user.premium) {
    return { status: 'unlocked', user };
  }
  const purchase = await services.billing.purchase(offerId);
  if (purchase.status !== 'purchased') {
    return purchase;
  }
  // The store keeps the entitlement, so `redeemDeviceEntitlement` can send it again.
  return redeemEntitlement(services, purchase.entitlement).catch(() => ({ status: 'unconfirmed' }));
}
