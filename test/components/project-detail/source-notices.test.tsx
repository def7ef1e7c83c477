import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { SourceError } from '@/services/sources/source-error';
import { refreshProject } from '@/services/sync/refresh-project';
import { createMapping, createView, createWidget } from '@/test/factories/configuration';
import { pressButton } from '@/test/support/interactions';
import { createCollaborator } from '@/test/support/project-devices';
import {
  addAppServices,
  createProjectOwner,
  renderProjectDetail,
} from '@/test/support/render-project';
import { refuseRoute } from '@/test/support/sharing-devices';

const SUMMARY = '3 rows · updated 09:41';

async function openLoadedProject() {
  const mappings = [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')];
  const owner = await createProjectOwner({
    widgets: [createWidget({ views: [createView({ mappings })] })],
  });
  await renderProjectDetail(owner);
  await screen.findByText(SUMMARY);
  return owner.services.source;
}

async function startSlowRefresh() {
  jest.spyOn(await openLoadedProject(), 'fetchRows').mockImplementation((_location, options) => {
    options?.onProgress?.(1200);
    return new Promise((_resolve, reject) => {
      options?.signal?.addEventListener('abort', () =>
        reject(new SourceError('cancelled', 'The signal was aborted')),
      );
    });
  });
  await pressButton('Refresh data');
}

test('the automatic first fetch shows as a refresh', async () => {
  const owner = await createProjectOwner();
  jest.spyOn(owner.services.source, 'fetchRows').mockReturnValue(new Promise(() => undefined));

  await renderProjectDetail(owner);

  expect(await screen.findByText('Refreshing…')).toBeOnTheScreen();
});

test('a widget does not claim to have no data during the first fetch', async () => {
  const owner = await createProjectOwner();
  jest.spyOn(owner.services.source, 'fetchRows').mockReturnValue(new Promise(() => undefined));
  onlineManager.setOnline(false);
  await renderProjectDetail(owner);
  await screen.findByText('No data yet', { includeHiddenElements: true });

  await pressButton('Refresh data');

  await screen.findByText('Refreshing…');
  expect(screen.queryByText('No data yet', { includeHiddenElements: true })).toBeNull();
});

test('the reload interval stays visible during a refresh', async () => {
  await startSlowRefresh();

  await screen.findByText(/rows so far/);
  expect(screen.getByText('every 30 min')).toBeOnTheScreen();
});

test('a project without a snapshot asks for a connection while offline', async () => {
  const owner = await createProjectOwner();
  onlineManager.setOnline(false);

  await renderProjectDetail(owner);

  expect(await screen.findByText(/Connect to load your data/)).toBeOnTheScreen();
});

test('a refresh shows its progress', async () => {
  await startSlowRefresh();

  expect(await screen.findByText('1,200 rows so far')).toBeOnTheScreen();
});

test('a cancelled refresh keeps the data and reports no problem', async () => {
  await startSlowRefresh();

  await pressButton('Cancel refresh');

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't update")).toBeNull();
});

test("another screen's refresh shows no Cancel button", async () => {
  const source = await openLoadedProject();
  await pressButton('Open: Home to-do');
  jest.spyOn(source, 'fetchRows').mockReturnValue(new Promise(() => undefined));
  await pressButton('Refresh');

  await pressButton('Back');

  expect(await screen.findByText('Refreshing…')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Cancel refresh' }).length).toBe(0);
});

test.each([
  ['signInNeeded', /until you sign in to Google Sheets/, 'Sign in'],
  ['noAccess', /No access to the source/, 'Use another account'],
  ['notFound', /moved or deleted/, 'Choose another sheet'],
  ['tooLarge', /10,000 rows/, 'Open in Google Sheets'],
  ['rateLimited', /limiting requests/, 'Try again'],
  ['unavailable', /Can't reach the source/, 'Try again'],
] as const)('the failure %s is explained, with its action', async (cause, message, actionName) => {
  (await openLoadedProject()).failWith(cause);

  await pressButton('Refresh data');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: actionName })).toBeOnTheScreen();
});

test('a missing sheet leads to the sheet picker', async () => {
  const source = await openLoadedProject();
  jest
    .spyOn(source, 'fetchRows')
    .mockRejectedValue(new SourceError('notFound', 'No sheet has sheetId 0'));
  await pressButton('Refresh data');

  await pressButton('Choose another sheet');

  expect(await screen.findByRole('radio', { name: 'Tasks' })).toBeOnTheScreen();
});

test('a collaborator whom the provider refuses is told to ask the owner', async () => {
  const editor = addAppServices(await createCollaborator(await createProjectOwner(), 'editor'));
  editor.services.source.failWith('noAccess');

  await renderProjectDetail(editor);

  expect(await screen.findByText('Ask owner for source access')).toBeOnTheScreen();
});

test("a collaborator without any data is told to expect the owner's copy", async () => {
  const viewer = addAppServices(await createCollaborator(await createProjectOwner(), 'viewer'));
  viewer.services.source.failWith('signInNeeded');

  await renderProjectDetail(viewer);

  expect(await screen.findByText(/owner's copy after their next refresh/)).toBeOnTheScreen();
});

test('a refused Excel workbook offers the shared-file scope', async () => {
  const owner = await createProjectOwner({ provider: 'excel' });
  owner.services.source.failWith('noAccess');

  await renderProjectDetail(owner);

  expect(await screen.findByRole('button', { name: 'Allow shared files' })).toBeOnTheScreen();
});

test('a source beyond the background limit says that it reloads when the app opens', async () => {
  const owner = await createProjectOwner();
  await refreshProject(owner.services, owner.projectId, { mode: 'background', maxCellCount: 1 });

  await renderProjectDetail(owner);

  expect(await screen.findByText(/reloads when the app opens/)).toBeOnTheScreen();
});

test('the owner is told when the shared data is too large to upload', async () => {
  const owner = await createProjectOwner();
  await createCollaborator(owner, 'viewer');
  refuseRoute(owner, /^POST .*snapshot$/, 413, 'payload_too_large');

  await renderProjectDetail(owner);

  expect(await screen.findByText('Too much data to share')).toBeOnTheScreen();
});

describe('a toggle that could not be sent', () => {
  async function queueToggle() {
    const source = await openLoadedProject();
    source.failWith('timeout');
    await pressButton('Tick Buy milk');
    return source;
  }

  test('is shown as pending', async () => {
    await queueToggle();

    expect(
      await screen.findByText('1 tick is waiting to be sent to Google Sheets.'),
    ).toBeOnTheScreen();
  });

  test('shows the reason when it is refused later', async () => {
    const source = await queueToggle();
    await screen.findByText(/1 tick is waiting/);
    source.failWith(null);
    source.setTable({ ...source.getTable(), rows: [] });

    await pressButton('Refresh data');

    expect(await screen.findByText(/That row was changed or removed/)).toBeOnTheScreen();
  });
});
