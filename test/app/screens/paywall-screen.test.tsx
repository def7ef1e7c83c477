import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readAccount } from '@/services/account/session';
import type { PremiumFeature } from '@/services/api/api-error';
import type { Billing } from '@/services/app-services';
import { loadProjects } from '@/services/projects/load-projects';
import { usePaywallStore } from '@/stores/paywall-store';
import { pressButton } from '@/test/support/interactions';
import {
  createDevice,
  createOwner,
  type Device,
  forwardRequest,
  refuseWrites,
} from '@/test/support/project-devices';
import { createTestServices, renderApp } from '@/test/support/render-app';
import {
  createPremiumOwner,
  dropRoute,
  RECEIPT,
  refuseRoute,
} from '@/test/support/sharing-devices';

interface PaywallOptions {
  readonly billing?: Partial<Billing>;
  readonly feature?: PremiumFeature;
}

/** Resolves to the pending action. */
async function renderPaywall(device: Device, { billing, feature }: PaywallOptions = {}) {
  const services = createTestServices(device.services);
  const pendingAction = jest.fn();
  usePaywallStore.setState({ pendingAction });
  await renderApp(
    { ...services, billing: { ...services.billing, ...billing } },
    { name: 'Paywall', params: { feature } },
  );
  return pendingAction;
}

test('names the limit that opened it', async () => {
  await renderPaywall(await createDevice(), { feature: 'widgets' });

  expect(screen.getByText(/The free plan has two widgets/)).toBeOnTheScreen();
});

test('lists the benefit that opened it first', async () => {
  await renderPaywall(await createDevice(), { feature: 'backgroundImage' });

  const [firstBenefit] = screen.getAllByText(/^(Unlimited projects|Photo backgrounds)/);

  expect(firstBenefit).toHaveTextContent('Photo backgrounds');
});

test('buys the selected offer', async () => {
  const purchase = jest.fn(async () => ({ status: 'cancelled' as const }));
  await renderPaywall(await createDevice(), { billing: { purchase } });

  fireEvent.press(await screen.findByRole('radio', { name: /Lifetime/ }));
  await pressButton('Unlock Premium');

  await waitFor(() => expect(purchase).toHaveBeenCalledWith('lifetime'));
});

test("a purchase updates the projects' limits before it resumes the pending action", async () => {
  const owner = await createOwner();
  const pendingAction = await renderPaywall(owner);
  pendingAction.mockImplementation(() => loadProjects(owner.services));

  await pressButton('Unlock Premium');

  await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
  expect(await pendingAction.mock.results[0].value).toMatchObject([{ limits: { canShare: true } }]);
});

test('a purchase sends a save that needed premium', async () => {
  const owner = await createOwner();
  owner.network.intercept = refuseWrites(402, 'premium_required');
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  await renderPaywall(owner);
  await waitFor(async () => expect((await owner.readQueue())[0].blocker).not.toBeNull());
  owner.network.intercept = forwardRequest;

  await pressButton('Unlock Premium');

  await waitFor(async () => expect(await owner.fetchWidgetNames()).toContain('Renamed'));
});

test('closing without a purchase clears the pending action', async () => {
  const pendingAction = await renderPaywall(await createDevice());

  await pressButton('Close');

  expect(usePaywallStore.getState().pendingAction).toBeNull();
  expect(pendingAction).not.toHaveBeenCalled();
});

test('says that purchases are unavailable when there are no offers', async () => {
  await renderPaywall(await createDevice(), { billing: { getOffers: async () => [] } });

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Unlock Premium' }).length).toBe(0);
});

test('loads the offers again after a failure', async () => {
  const getOffers = jest
    .fn()
    .mockRejectedValueOnce(new Error('The store is unreachable'))
    .mockResolvedValue([{ id: 'monthly', period: 'monthly', price: '€2,49' }]);
  await renderPaywall(await createDevice(), { billing: { getOffers } });

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /€2,49/ })).toBeChecked();
});

test('replaces a price failure with the offline notice while offline', async () => {
  const getOffers = () => Promise.reject(new Error('The store is unreachable'));
  await renderPaywall(await createDevice(), { billing: { getOffers } });
  await screen.findByText(/Couldn't load the prices/);

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/Connect to buy or restore/)).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn't load the prices/)).not.toBeOnTheScreen();
});

test('a restored purchase resumes the pending action', async () => {
  const billing = { restore: async () => ({ receipt: RECEIPT }) };
  const pendingAction = await renderPaywall(await createDevice(), { billing });

  await pressButton('Restore purchases');

  await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
});

test('says when a restore finds nothing', async () => {
  await renderPaywall(await createDevice());

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active purchase was found/)).toBeOnTheScreen();
});

test('says when a restored receipt belongs to another account', async () => {
  const device = await createDevice();
  refuseRoute(device, /purchases/, 409, 'receipt_in_use');
  await renderPaywall(device, { billing: { restore: async () => ({ receipt: RECEIPT }) } });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Pinrow account/)).toBeOnTheScreen();
});

test('a premium user continues without a purchase', async () => {
  const pendingAction = await renderPaywall(await createPremiumOwner());

  await pressButton('Continue');

  expect(pendingAction).toHaveBeenCalledTimes(1);
});

test('disables the purchase while offline', async () => {
  await renderPaywall(await createDevice());

  act(() => onlineManager.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Unlock Premium' })).toBeDisabled();
});

describe('a purchase whose receipt did not reach the server', () => {
  async function arrangeUnconfirmedPurchase() {
    const device = await createDevice();
    dropRoute(device, /purchases/);
    const pendingAction = await renderPaywall(device);
    await pressButton('Unlock Premium');
    await screen.findByText(/you won't be charged again/);
    device.network.intercept = forwardRequest;
    return { device, pendingAction };
  }

  test('can be finished on the paywall', async () => {
    const { pendingAction } = await arrangeUnconfirmedPurchase();

    await pressButton('Finish unlocking');

    await waitFor(() => expect(pendingAction).toHaveBeenCalledTimes(1));
  });

  test('is finished at the next launch', async () => {
    const { device } = await arrangeUnconfirmedPurchase();
    screen.unmount();

    await renderApp(createTestServices(device.services));

    await waitFor(async () =>
      expect((await readAccount(device.services))?.user.premium).toBe(true),
    );
  });
});
