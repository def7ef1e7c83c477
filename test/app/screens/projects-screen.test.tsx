import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, FlatList, RefreshControl } from 'react-native';

import { putProject } from '@/dev/api-requests';
import { getConfiguration } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { refreshDueProjects } from '@/services/sync/refresh-project';
import { createProject } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { pressButton } from '@/test/support/interactions';
import {
  createCollaborator,
  createDevice,
  dropRequest,
  forwardRequest,
} from '@/test/support/project-devices';
import { renderApp } from '@/test/support/render-app';
import { addAppServices, createProjectOwner } from '@/test/support/render-project';

function findCard(name: string | RegExp = /^Home, /) {
  return screen.findByRole('button', { name });
}

function findThumbnailText(text: string) {
  return screen.findByText(text, { includeHiddenElements: true });
}

/** Jest performs no layout, so the list cannot work out which cards are visible. */
async function reportVisibleCard(projectId: string) {
  await screen.findAllByRole('button', { name: /^Home, / });
  const viewableItems = [{ key: projectId }];
  fireEvent(screen.UNSAFE_getByType(FlatList), 'viewableItemsChanged', { viewableItems });
  await findThumbnailText('Buy milk');
}

async function requestRemoval() {
  fireEvent(await findCard(), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
}

describe('without cached projects', () => {
  test('the empty state waits for the first pull', async () => {
    const { services, network } = addAppServices(await createDevice());
    let releaseResponses = () => {};
    const release = new Promise<void>((resolve) => (releaseResponses = resolve));
    network.intercept = (_request, forward) => release.then(forward);
    await renderApp(services);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('No projects yet')).toBeNull();

    releaseResponses();

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  test('a failed pull can be retried', async () => {
    const { services, network, client } = addAppServices(await createDevice());
    await putProject(client, getConfiguration(createProject()));
    network.intercept = dropRequest;
    await renderApp(services);
    await screen.findByText("Couldn't load your projects");
    network.intercept = forwardRequest;

    await pressButton('Try again');

    expect(await findCard()).toBeOnTheScreen();
  });

  test('an offline device asks for a connection', async () => {
    const { services } = addAppServices(await createDevice());
    onlineManager.setOnline(false);

    await renderApp(services);

    expect(await screen.findByText('Connect to load your projects.')).toBeOnTheScreen();
  });
});

test('a card names the source, widget count, time and sharing', async () => {
  const owner = await createProjectOwner();
  await createCollaborator(owner, 'viewer');

  await renderApp(owner.services);

  expect(await findCard('Home, Google Sheets, 1 widget, updated 09:41, Shared')).toBeOnTheScreen();
});

test("a card's time gains its day when the app returns after midnight", async () => {
  const { services } = await createProjectOwner({ reloadMinutes: 1440 });
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderApp(services);
  await findCard(/updated 09:41/);
  jest.spyOn(services.clock, 'getNow').mockReturnValue(new Date(2027, 0, 10, 0, 5));

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await findCard(/updated yesterday/i)).toBeOnTheScreen();
});

test('cached projects stay listed, with a notice, when the API is unreachable', async () => {
  const { services, network } = await createProjectOwner();
  network.intercept = dropRequest;

  await renderApp(services);

  expect(await screen.findByText(/These are the projects saved on this phone/)).toBeOnTheScreen();
  expect(await findCard()).toBeOnTheScreen();
});

test('a card marks an unsent save', async () => {
  const owner = await createProjectOwner();
  await owner.renameWidget(owner.widgets[0], 'Errands');
  onlineManager.setOnline(false);

  await renderApp(owner.services);

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a card marks an expired source sign-in', async () => {
  const { services } = await createProjectOwner();
  services.source.failWith(401);

  await renderApp(services);

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
});

test('only a visible card reads its snapshot', async () => {
  const { services, client, projectId } = await createProjectOwner();
  await putProject(client, getConfiguration(createProject()));
  await pullProjects(services);
  await refreshDueProjects(services, { mode: 'app' });
  const readFile = jest.spyOn(services.fileStorage, 'readFile');
  await renderApp(services);

  await reportVisibleCard(projectId);

  const snapshotNames = readFile.mock.calls
    .flat()
    .filter((name) => name.endsWith('-snapshot.json'));
  expect(snapshotNames).toEqual([`data.${projectId}.widget-snapshot.json`]);
});

test("pull to refresh fetches a visible project's source", async () => {
  const { services, projectId } = await createProjectOwner();
  await renderApp(services);
  await reportVisibleCard(projectId);
  services.source.setTable(createTable({ Task: ['Buy oat milk'] }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findThumbnailText('Buy oat milk')).toBeOnTheScreen();
});

test('the accessibility action deletes a project after a confirmation', async () => {
  const { services, client } = await createProjectOwner();
  await renderApp(services);
  await requestRemoval();

  await pressButton('Delete project');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  await waitFor(async () => expect((await client.get('/projects')).data).toEqual([]));
});

test('cancelling the confirmation keeps the project', async () => {
  const { services, readQueue } = await createProjectOwner();
  await renderApp(services);
  await requestRemoval();

  await pressButton('Cancel');

  expect(await findCard()).toBeOnTheScreen();
  expect(await readQueue()).toEqual([]);
});

test('a collaborator leaves the project instead of deleting it', async () => {
  const owner = await createProjectOwner();
  await renderApp(addAppServices(await createCollaborator(owner, 'editor')).services);
  await requestRemoval();

  await pressButton('Leave project');

  await waitFor(() =>
    expect(owner.fetchServerProject()).resolves.toMatchObject({ memberCount: 1 }),
  );
});

test('a purchase at the second-project gate resumes New Project', async () => {
  await renderApp((await createProjectOwner()).services);
  await pressButton('New project');

  await pressButton('Unlock Premium');

  expect(await screen.findByRole('heading', { name: 'New project' })).toBeOnTheScreen();
});
