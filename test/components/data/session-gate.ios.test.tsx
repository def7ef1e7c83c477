import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { SESSION_TOKEN_KEY } from '@/services/account/session';
import { fillFields, pressButton } from '@/test/support/interactions';
import {
  createCollaborator,
  createOwner,
  type Device,
  dropRequest,
  forwardRequest,
} from '@/test/support/project-devices';
import { createTestServices, renderApp } from '@/test/support/render-app';

function renderDevice(device: Device) {
  return renderApp(createTestServices(device.services));
}

async function createOwnerWithQueuedSave() {
  const owner = await createOwner();
  await owner.renameWidget(owner.widgets[0], 'Renamed');
  return owner;
}

async function renderWithExpiredSession() {
  const owner = await createOwnerWithQueuedSave();
  await owner.services.secureStorage.setItem(SESSION_TOKEN_KEY, 'expired-token');
  await renderDevice(owner);
  return owner;
}

function waitForEmptyQueue(device: Device) {
  return waitFor(async () => expect(await device.readQueue()).toEqual([]));
}

test('an expired session returns to Welcome', async () => {
  await renderWithExpiredSession();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('signing in again sends the saves of the expired session', async () => {
  const owner = await renderWithExpiredSession();

  await pressButton('Sign in');
  fillFields({ Email: owner.credentials.email, Password: owner.credentials.password });
  await pressButton('Sign in');

  await waitForEmptyQueue(owner);
  expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
});

test('the app starts from the cache while the API is unreachable', async () => {
  const owner = await createOwner();
  owner.network.intercept = dropRequest;

  await renderDevice(owner);

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('reconnecting sends the queued saves', async () => {
  const owner = await createOwner();
  await renderDevice(owner);
  act(() => onlineManager.setOnline(false));
  await owner.renameWidget(owner.widgets[0], 'Renamed');

  act(() => onlineManager.setOnline(true));

  await waitForEmptyQueue(owner);
  expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
});

test('a failed replay is retried', async () => {
  const owner = await createOwnerWithQueuedSave();
  owner.network.intercept = dropRequest;
  await renderDevice(owner);

  owner.network.intercept = forwardRequest;

  await waitForEmptyQueue(owner);
  expect(await owner.fetchWidgetNames()).toEqual(['Renamed', 'Second']);
});

test("a viewer's queued save is reported as not allowed", async () => {
  const owner = await createOwner();
  const viewer = await createCollaborator(owner, 'viewer');
  await viewer.renameWidget(owner.widgets[0], 'Renamed');

  await renderDevice(viewer);

  expect(await screen.findByText(/^Not allowed/)).toBeOnTheScreen();
});
