import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { readAccount } from '@/services/account/session';
import { createSession, fetchUser } from '@/services/api/accounts';
import type { AppServices } from '@/services/app-services';
import { writeCachedProject } from '@/services/projects/project-cache';
import { enqueueSave } from '@/services/projects/save-queue';
import { type CellWrite, storeCellWrite } from '@/services/storage/cell-writes';
import { readWidgetLanguage } from '@/services/storage/widget-language';
import { createProject } from '@/test/factories/configuration';
import { createFakePlatformServices } from '@/test/fakes/platform-services';
import { fillFields, pressButton } from '@/test/support/interactions';
import { createSignedInServices, renderApp, TEST_USER } from '@/test/support/render-app';

async function renderSettings(services: AppServices) {
  await renderApp(services, { name: 'Tabs', params: { screen: 'Settings' } });
  return services;
}

function disconnectApi(services: AppServices) {
  return { ...services, http: createFakePlatformServices().http };
}

async function pressSheetButton(sheetTitle: string, name: string) {
  const button = within(screen.getByLabelText(sheetTitle)).getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('saves a new name', async () => {
  const services = await renderSettings(await createSignedInServices());
  await pressButton(/Alex/);
  fillFields({ Name: 'Alexandra' });

  await pressButton('Save');

  await screen.findByText('Alexandra');
  expect((await fetchUser(services)).displayName).toBe('Alexandra');
});

test('keeps the typed name when it cannot be saved', async () => {
  await renderSettings(disconnectApi(await createSignedInServices()));
  await pressButton(/Alex/);
  fillFields({ Name: 'Alexandra' });

  await pressButton('Save');

  await screen.findByText(/Can't reach Pinrow/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alexandra');
});

test.each([
  ['Free plan', false],
  ['Pinrow Premium', true],
])('shows "%s" when isPremium is %s', async (expectedPlan, isPremium) => {
  await renderSettings(await createSignedInServices({ isPremium }));

  expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
});

test('shows the chosen appearance', async () => {
  await renderSettings(await createSignedInServices());
  await pressButton(/Appearance/);

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('button', { name: /Appearance/ })).toHaveTextContent(/Dark/);
});

test('redraws the widgets in the chosen language', async () => {
  const services = await renderSettings(await createSignedInServices());
  await pressButton(/Language/);
  jest.mocked(services.homeScreen.redrawWidgets).mockClear();

  fireEvent.press(screen.getByRole('radio', { name: 'English' }));

  await waitFor(() => expect(services.homeScreen.redrawWidgets).toHaveBeenCalled());
  expect(await readWidgetLanguage(services)).toBe('en');
});

test("explains how to add a widget on the phone's platform", async () => {
  await renderSettings(await createSignedInServices());

  await pressButton('How to add a widget');

  const expectedStep = Platform.OS === 'ios' ? /tap Edit Widget/ : /drag it into place/;
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('signs out after a confirmation', async () => {
  const services = await renderSettings(await createSignedInServices());
  await pressButton('Sign out');

  await pressSheetButton('Sign out of Pinrow?', 'Sign out');

  await screen.findByText('Your sheets, on your home screen');
  expect(await readAccount(services)).toBeNull();
});

test('reopens the sign-out sheet without its earlier error', async () => {
  const services = await renderSettings(await createSignedInServices());
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
  await pressButton('Sign out');
  await pressSheetButton('Sign out of Pinrow?', 'Sign out');
  await screen.findByRole('alert');
  await pressButton('Cancel');

  await pressButton('Sign out');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

test('warns about an unsent save before signing out', async () => {
  const services = await createSignedInServices();
  const { id: userId } = await fetchUser(services);
  await enqueueSave(services, {
    userId,
    projectId: 'project-1',
    operation: { type: 'deleteProject' },
  });
  await renderSettings(disconnectApi(services));

  await pressButton('Sign out');

  expect(await screen.findByText(/1 change to your projects hasn't been sent/)).toBeOnTheScreen();
});

test('warns about an unsent toggle before signing out', async () => {
  const services = await renderSettings(disconnectApi(await createSignedInServices()));
  const project = createProject();
  await writeCachedProject(services, project.id, { status: 'available', project });
  await storeCellWrite(services, {
    projectId: project.id,
    createdAt: 1,
    outcome: { status: 'pending' },
  } as CellWrite);

  await pressButton('Sign out');

  expect(await screen.findByText(/1 tick hasn't reached/)).toBeOnTheScreen();
});

test('deletes the account after a confirmation', async () => {
  const services = await renderSettings(await createSignedInServices());
  await pressButton('Delete account');

  await pressButton('Delete my account');

  await screen.findByText('Your sheets, on your home screen');
  await expect(createSession(services, TEST_USER)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

test('stays signed in when the account cannot be deleted', async () => {
  const services = await renderSettings(disconnectApi(await createSignedInServices()));
  await pressButton('Delete account');

  await pressButton('Delete my account');

  await screen.findByText(/Can't reach Pinrow/);
  expect(await readAccount(services)).not.toBeNull();
});
