import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Project } from '@/engine/configuration';
import { createProject as putProject } from '@/services/api/projects';
import type { AppServices } from '@/services/app-services';
import { getConfiguration } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { readConnection, writeConnection } from '@/services/sources/connections';
import { connectSource } from '@/services/sources/oauth/connect-source';
import { createProject } from '@/test/factories/configuration';
import { createConnection } from '@/test/factories/connection';
import { pressButton } from '@/test/support/interactions';
import { createSignedInServices, renderApp } from '@/test/support/render-app';

jest.mock('@/services/sources/oauth/connect-source', () => ({
  ...jest.requireActual('@/services/sources/oauth/connect-source'),
  connectSource: jest.fn(),
}));

async function renderSources(services: AppServices) {
  await renderApp(services, { name: 'Tabs', params: { screen: 'Sources' } });
  await screen.findByText('Airtable');
}

async function createConnectedServices({ isExpired = false } = {}) {
  const services = await createSignedInServices();
  await writeConnection(services, createConnection('gsheets', { isExpired }));
  return services;
}

async function addProject(services: AppServices, overrides: Partial<Project>) {
  const project = createProject(overrides);
  await putProject(services, project.id, getConfiguration(project));
  await pullProjects(services);
}

test('a connected provider shows its account', async () => {
  await renderSources(await createConnectedServices());

  expect(screen.getByLabelText('Connected as alex@provider.test')).toBeOnTheScreen();
  expect(screen.getAllByText('Not connected')).toHaveLength(3);
});

test('an expired connection offers a sign-in', async () => {
  await renderSources(await createConnectedServices({ isExpired: true }));

  expect(screen.getByText('Sign-in expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in to Google Sheets' })).toBeOnTheScreen();
});

test('connecting is disabled while offline', async () => {
  await renderSources(await createSignedInServices());

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Connect Notion' })).toBeDisabled();
});

test('a provider without an OAuth client is marked as unavailable', async () => {
  const services = await createSignedInServices();
  const excel = { ...services.endpoints.excel, clientId: null };

  await renderSources({ ...services, endpoints: { ...services.endpoints, excel } });

  expect(screen.getByText('Not available in this version of Pinrow')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Microsoft Excel' })).not.toBeOnTheScreen();
});

test.each([
  ['cancelled', /Sign-in was cancelled/],
  ['denied', /access wasn't allowed/],
  ['scopesDeclined', /allow every permission/],
  ['unavailable', /Can't reach Notion/],
] as const)('a sign-in with status %s shows its message', async (status, message) => {
  jest.mocked(connectSource).mockResolvedValue({ status });
  await renderSources(await createSignedInServices());

  await pressButton('Connect Notion');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("the disconnect confirmation names only that provider's projects", async () => {
  const services = await createConnectedServices();
  await addProject(services, { name: 'Chores', provider: 'gsheets' });
  await addProject(services, { name: 'Reading', provider: 'notion' });
  await renderSources(services);

  await pressButton('Disconnect Google Sheets');

  expect(await screen.findByText('Chores')).toBeOnTheScreen();
  expect(screen.queryByText('Reading')).not.toBeOnTheScreen();
});

test.each([false, true])('disconnecting deletes the tokens (isExpired: %s)', async (isExpired) => {
  const services = await createConnectedServices({ isExpired });
  await renderSources(services);
  await pressButton('Disconnect Google Sheets');
  await screen.findByText('Disconnect Google Sheets?');

  fireEvent.press(screen.getByLabelText('Disconnect'));

  await screen.findByText('Google Sheets is disconnected.');
  expect(await readConnection(services, 'gsheets')).toBeNull();
});
