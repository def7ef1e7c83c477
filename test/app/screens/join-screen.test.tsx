import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';

import { getInviteLink } from '@/engine/links';
import { createInvite, joinProject, revokeInvite } from '@/services/api/invites';
import type { CameraPermission, QrScanner } from '@/services/app-services';
import { fillFields, pressButton } from '@/test/support/interactions';
import { createDevice, type Device, forwardRequest } from '@/test/support/project-devices';
import { createTestServices, renderApp } from '@/test/support/render-app';
import { createPremiumOwner, dropRoute, refuseRoute } from '@/test/support/sharing-devices';

async function arrangeInvite() {
  const owner = await createPremiumOwner();
  const { code } = await createInvite(owner.services, owner.projectId, 'viewer');
  return { owner, code, invitee: await createDevice(owner.api) };
}

async function renderJoin(
  device: Device,
  { code, permission = 'granted' }: { code?: string; permission?: CameraPermission } = {},
) {
  const qrScanner = {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    openSettings: jest.fn(async () => undefined),
    Viewfinder: () => <View testID="viewfinder" />,
  } satisfies QrScanner;
  await renderApp(createTestServices({ ...device.services, qrScanner }), {
    name: 'Join',
    params: { code },
  });
  return qrScanner;
}

async function scanText(text: string) {
  fireEvent(await screen.findByTestId('viewfinder'), 'scan', text);
}

test("a scan shows the project's name with Join", async () => {
  const { invitee, code } = await arrangeInvite();
  await renderJoin(invitee);

  await scanText(getInviteLink(code));

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test('a foreign code shows a message and leaves the camera on', async () => {
  await renderJoin(await createDevice());

  await scanText('https://example.com/menu');

  expect(screen.getByText(/isn't a Pinrow invitation/)).toBeOnTheScreen();
  expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
});

test('a code parameter needs no camera permission', async () => {
  const { invitee, code } = await arrangeInvite();

  const qrScanner = await renderJoin(invitee, { code });

  await screen.findByRole('heading', { name: 'Home' });
  expect(qrScanner.requestPermission).not.toHaveBeenCalled();
});

test('shows the camera after the permission is granted in the settings', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const qrScanner = await renderJoin(await createDevice(), { permission: 'denied' });
  await pressButton('Open settings');
  qrScanner.getPermission.mockResolvedValue('granted');

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test.each([
  [
    'a whole message shows its invitation',
    (code: string) => `Join: ${getInviteLink(code)}`,
    /invited you/,
  ],
  [
    'a truncated link shows an error',
    (code: string) => getInviteLink(code.slice(0, 9)),
    /isn't a complete/,
  ],
])('pasting %s', async (_description, createText, expectedText) => {
  const { invitee, code } = await arrangeInvite();
  await renderJoin(invitee, { permission: 'denied' });

  await pressButton('Paste a link instead');
  fillFields({ 'Invitation link': createText(code) });
  await pressButton('Done');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [404, 'invite_not_found', 'Invitation not found'],
  [410, 'invite_expired', 'Invitation expired'],
  [410, 'invite_revoked', 'Code turned off'],
])('%i %s shows "%s"', async (status, errorCode, expectedTitle) => {
  const { invitee, code } = await arrangeInvite();
  refuseRoute(invitee, /invites/, status, errorCode);

  await renderJoin(invitee, { code });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('an unusable code leads back to the camera', async () => {
  await renderJoin(await createDevice(), { code: 'truncated' });
  await screen.findByRole('heading', { name: 'Invitation not found' });

  await pressButton('Scan another code');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('reports a code that is revoked after its preview', async () => {
  const { owner, invitee, code } = await arrangeInvite();
  await renderJoin(invitee, { code });
  await screen.findByRole('heading', { name: 'Home' });
  await act(() => revokeInvite(owner.services, code));

  await pressButton('Join');

  expect(await screen.findByRole('heading', { name: 'Code turned off' })).toBeOnTheScreen();
});

test('a project at its member limit tells the invitee to ask the owner', async () => {
  const { invitee, code } = await arrangeInvite();
  refuseRoute(invitee, /join$/, 422, 'limit_exceeded');
  await renderJoin(invitee, { code });
  await screen.findByRole('heading', { name: 'Home' });

  await pressButton('Join');

  expect(await screen.findByText(/This project is full/)).toBeOnTheScreen();
});

test('an existing member opens the project', async () => {
  const { invitee, code } = await arrangeInvite();
  await joinProject(invitee.services, code);
  await renderJoin(invitee, { code });

  await pressButton('Open project');

  expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

test('loads the invitation again after a failure', async () => {
  const { invitee, code } = await arrangeInvite();
  dropRoute(invitee, /invites/);
  await renderJoin(invitee, { code });
  await screen.findByText(/Can't reach Pinrow/);
  invitee.network.intercept = forwardRequest;

  await pressButton('Try again');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('an invitation that fails to load leads back to the camera', async () => {
  const { invitee, code } = await arrangeInvite();
  dropRoute(invitee, /invites/);
  await renderJoin(invitee, { code });
  await screen.findByText(/Can't reach Pinrow/);

  await pressButton('Scan another code');

  expect(await screen.findByTestId('viewfinder')).toBeOnTheScreen();
});

test('a code scanned offline shows its invitation on reconnection', async () => {
  const { invitee, code } = await arrangeInvite();
  await renderJoin(invitee);
  act(() => onlineManager.setOnline(false));
  await scanText(getInviteLink(code));
  await screen.findByRole('heading', { name: 'Connect to join' });

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});
