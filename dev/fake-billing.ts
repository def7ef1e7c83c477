import { randomUUID } from 'expo-crypto';

import type { Billing, Entitlement, Offer } from '@/services/app-services';
import type { FileStorage } from '@/services/widget-services';

/** The fake store refuses purchases while this file exists. */
export const REFUSAL_FILE_NAME = 'device.fake-store-refuses';

const RECEIPT_FILE_NAME = 'device.fake-store-receipt';

const OFFERS: Offer[] = [
  { id: 'monthly', period: 'monthly', price: '$1.99' },
  { id: 'yearly', period: 'yearly', price: '$14.99' },
  { id: 'lifetime', period: 'lifetime', price: '$34.99' },
];

export function createFakeBilling(fileStorage: FileStorage): Billing {
  async function readEntitlement(): Promise<Entitlement | null> {
    const receipt = await fileStorage.readFile(RECEIPT_FILE_NAME);
    return receipt === null ? null : { receipt };
  }

  return {
    getOffers: async () => OFFERS,
    purchase: async (offerId) => {
      if ((await fileStorage.readFile(REFUSAL_FILE_NAME)) !== null) {
        return { status: 'refused' };
      }
      const receipt = `fake-receipt:${offerId}:${randomUUID()}`;
      await fileStorage.writeFile(RECEIPT_FILE_NAME, receipt);
      return { status: 'purchased', entitlement: { receipt } };
    },
    restore: readEntitlement,
    entitlement: readEntitlement,
  };
}
