import { purchaseOffer, restorePurchases } from '@/services/account/purchases';
import { createPurchase } from '@/services/api/accounts';
import type { Billing, Entitlement } from '@/services/app-services';
import {
  createDevice,
  dropRequest,
  dropWriteResponse,
  forwardRequest,
} from '@/test/support/project-devices';
import { dropRoute, interceptRoute, RECEIPT, refuseRoute } from '@/test/support/sharing-devices';

async function createBuyer({ hasEntitlement = false } = {}) {
  const device = await createDevice();
  let entitlement: Entitlement | null = hasEntitlement ? { receipt: RECEIPT } : null;
  const billing: Billing = {
    getOffers: async () => [],
    purchase: jest.fn(async () => {
      entitlement = { receipt: RECEIPT };
      return { status: 'purchased' as const, entitlement };
    }),
    restore: async () => entitlement,
    entitlement: async () => entitlement,
  };
  return { ...device, billing, services: { ...device.services, billing } };
}

test('a purchase resolves to the premium user', async () => {
  const { services } = await createBuyer();

  const result = await purchaseOffer(services, 'lifetime');

  expect(result).toMatchObject({ status: 'unlocked', user: { premium: true } });
});

test('a purchase whose receipt does not reach the server is unconfirmed', async () => {
  const buyer = await createBuyer();
  dropRoute(buyer, /purchases/);

  expect(await purchaseOffer(buyer.services, 'lifetime')).toEqual({ status: 'unconfirmed' });
});

test.each([
  ['request', dropRequest],
  ['response', dropWriteResponse],
])('a retry after a lost %s unlocks without a second charge', async (_description, intercept) => {
  const buyer = await createBuyer();
  interceptRoute(buyer, /purchases/, intercept);
  await purchaseOffer(buyer.services, 'lifetime');
  buyer.network.intercept = forwardRequest;

  const { status } = await purchaseOffer(buyer.services, 'lifetime');

  expect(status).toBe('unlocked');
  expect(buyer.billing.purchase).toHaveBeenCalledTimes(1);
});

test('does not charge while the server is unreachable', async () => {
  const buyer = await createBuyer();
  buyer.network.intercept = dropRequest;

  await expect(purchaseOffer(buyer.services, 'lifetime')).rejects.toThrow('unreachable');

  expect(buyer.billing.purchase).not.toHaveBeenCalled();
});

test('does not charge again when the server cannot verify the earlier receipt', async () => {
  const buyer = await createBuyer({ hasEntitlement: true });
  refuseRoute(buyer, /purchases/, 400, 'invalid_receipt');

  await expect(purchaseOffer(buyer.services, 'lifetime')).rejects.toThrow('invalid_receipt');

  expect(buyer.billing.purchase).not.toHaveBeenCalled();
});

test('does not charge a user who bought premium on another device', async () => {
  const buyer = await createBuyer();
  await createPurchase(buyer.services, RECEIPT);

  const { status } = await purchaseOffer(buyer.services, 'lifetime');

  expect(status).toBe('unlocked');
  expect(buyer.billing.purchase).not.toHaveBeenCalled();
});

describe.each([
  ['has expired', { premium: false }, 200, 'notFound'],
  ['belongs to another account', { code: 'receipt_in_use' }, 409, 'receiptInUse'],
])('with a receipt that %s', (_description, body, status, expectedStatus) => {
  async function arrangeBuyer() {
    const buyer = await createBuyer({ hasEntitlement: true });
    interceptRoute(buyer, /purchases/, async () => Response.json(body, { status }));
    return buyer;
  }

  test('a new purchase reaches the store', async () => {
    const { services, billing } = await arrangeBuyer();

    await purchaseOffer(services, 'monthly');

    expect(billing.purchase).toHaveBeenCalledWith('monthly');
  });

  test(`a restore resolves to ${expectedStatus}`, async () => {
    const { services } = await arrangeBuyer();

    expect(await restorePurchases(services)).toEqual({ status: expectedStatus });
  });
});
