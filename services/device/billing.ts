import type { Billing } from '@/services/app-services';

/** Pinrow is connected to no store, so the paywall says that purchases are unavailable. */
export const billingWithoutStore: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'refused' }),
  restore: async () => null,
  entitlement: async () => null,
};
