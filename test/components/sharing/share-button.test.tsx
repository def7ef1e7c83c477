import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { getInviteLink } from '@/engine/links';
import { createInvite, fetchOpenInvites } from '@/services/api/invites';
import { loadProjects } from '@/services/projects/load-projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { enqueueSave } from '@/services/projects/save-queue';
import {
  createFilter,
  createProject,
  createSort,
  createView,
} from '@/test/factories/configuration';
import { pressButton } from '@/test/support/interactions';
import { createOwner, type Device, forwardRequest } from '@/test/support/project-devices';
import { addAppServices, renderProjectDetail } from '@/test/support/render-project';
import { createPremiumOwner, dropRoute, refuseRoute } from '@/test/support/sharing-devices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const QR_CODE_LABEL = 'QR code for joining this project';

async function pressShare(device: Device) {
  await renderProjectDetail(addAppServices(device));
  await pressButton('Share');
}

async function openShareSheet() {
  const owner = await createPremiumOwner();
  await pressShare(owner);
  await screen.findByLabelText(QR_CODE_LABEL);
  return owner;
}

function fetchInvites({ services, projectId }: Device) {
  return act(() => fetchOpenInvites(services, projectId));
}

test('opens the paywall for a free owner', async () => {
  await pressShare(await createOwner());

  expect(await screen.findByText(/The free plan has no sharing/)).toBeOnTheScreen();
});

test('names the columns that a viewer receives, including those of rules', async () => {
  const owner = await createPremiumOwner();
  const [baseWidget] = owner.widgets;
  const views = [
    createView({ filters: [createFilter('Done', 'unchecked')], sorts: [createSort('Due')] }),
  ];
  await owner.enqueue({ type: 'saveWidget', baseWidget, widget: { ...baseWidget, views } });

  await pressShare(owner);

  expect(await screen.findByText(/the data in Task, Done and Due\./)).toBeOnTheScreen();
});

test('marks the project as shared once it has an invite', async () => {
  const { services } = await openShareSheet();

  await waitFor(async () =>
    expect(await loadProjects(services)).toMatchObject([{ isShared: true }]),
  );
});

test("sends a viewer's link by default", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const owner = await openShareSheet();

  await pressButton('Send a link');

  const [{ code, role }] = await fetchInvites(owner);
  expect(role).toBe('viewer');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(getInviteLink(code)) });
});

test("copies the selected role's link", async () => {
  const owner = await openShareSheet();
  fireEvent.press(screen.getByRole('radio', { name: 'Editor' }));
  await screen.findByLabelText(QR_CODE_LABEL);

  await pressButton('Copy link');

  const [{ code, role }] = await fetchInvites(owner);
  expect(role).toBe('editor');
  expect(setStringAsync).toHaveBeenCalledWith(getInviteLink(code));
});

test('turning off also revokes an invite that is still being created', async () => {
  const owner = await openShareSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'Editor' }));
  fireEvent.press(screen.getByRole('button', { name: 'Turn off all codes' }));

  await screen.findByText(/Codes and links turned off/);
  expect(await fetchInvites(owner)).toEqual([]);
});

test('hides the code and shows the error when turning off fails', async () => {
  dropRoute(await openShareSheet(), /^DELETE/);

  await pressButton('Turn off all codes');

  expect(await screen.findByText(/Can't reach Pinrow/)).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(QR_CODE_LABEL).length).toBe(0);
});

test('an owner whose premium has ended can turn off an open invite', async () => {
  const owner = await createOwner();
  await createInvite(owner.services, owner.projectId, 'editor');
  await pullProjects(owner.services);
  refuseRoute(owner, /^POST .*invites/, 402, 'premium_required');
  await pressShare(owner);
  await screen.findByText('Inviting more people needs Premium.');

  await pressButton('Turn off all codes');

  await screen.findByText(/Codes and links turned off/);
  expect(await fetchInvites(owner)).toEqual([]);
});

test('an owner whose premium has ended is offered no link', async () => {
  const owner = await createPremiumOwner();
  refuseRoute(owner, /^POST .*invites/, 402, 'premium_required');

  await pressShare(owner);

  await screen.findByText('Inviting more people needs Premium.');
  expect(screen.queryByRole('button', { name: 'Send a link' })).toBeNull();
});

test('requests the invite again after a failure', async () => {
  const owner = await createPremiumOwner();
  dropRoute(owner, /invites/);
  await pressShare(owner);
  await screen.findByText(/Can't reach Pinrow/);
  owner.network.intercept = forwardRequest;

  await pressButton('Try again');

  expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

test('a retry shows the code although turning off failed in between', async () => {
  const owner = await createPremiumOwner();
  dropRoute(owner, /invites/);
  await pressShare(owner);
  await pressButton('Turn off all codes');
  await screen.findByText('Your codes may still work');
  owner.network.intercept = forwardRequest;

  await pressButton('Try again');

  expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

test('asks for a connection while offline', async () => {
  await openShareSheet();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Connect to share')).toBeOnTheScreen();
});

test('shows the code once a queued project reaches the server', async () => {
  const owner = await createPremiumOwner();
  const projectId = randomUUID();
  const operation = {
    type: 'createProject',
    configuration: getConfiguration(createProject()),
  } as const;
  await enqueueSave(owner.services, { userId: owner.session.user.id, projectId, operation });
  dropRoute(owner, /^PUT/);
  await pressShare({ ...owner, projectId });
  await screen.findByText('Still saving this project');

  owner.network.intercept = forwardRequest;

  expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});
