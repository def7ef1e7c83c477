import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/support/interactions';
import { createCollaborator, forwardRequest, refuseWrites } from '@/test/support/project-devices';
import {
  addAppServices,
  createProjectOwner,
  renderProjectDetail,
} from '@/test/support/render-project';

async function openRefusedSave(status: number, code: string) {
  const owner = await createProjectOwner();
  await owner.renameWidget(owner.widgets[0], 'Errands');
  owner.network.intercept = refuseWrites(status, code);
  await renderProjectDetail(owner);
  await screen.findByText('“Errands” is saved only on this phone');
  return owner;
}

test.each([
  [402, 'premium_required', /needs Premium/],
  [422, 'validation_failed', /isn't valid/],
])('a save refused with %i gives the reason', async (status, code, message) => {
  await openRefusedSave(status, code);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a save that needs premium is sent after an upgrade', async () => {
  const owner = await openRefusedSave(402, 'premium_required');
  await pressButton('Upgrade');
  owner.network.intercept = forwardRequest;

  await pressButton('Unlock Premium');

  await waitFor(() => expect(owner.fetchWidgetNames()).resolves.toEqual(['Errands']));
});

test("discarding a refused save restores the server's version", async () => {
  await openRefusedSave(402, 'premium_required');
  await pressButton('Discard');

  await pressButton('Discard change');

  expect(await screen.findByRole('button', { name: 'Edit: Home to-do' })).toBeOnTheScreen();
});

test('an editor whose save needs premium is not offered an upgrade', async () => {
  const owner = await createProjectOwner();
  const editor = addAppServices(await createCollaborator(owner, 'editor'));
  await editor.renameWidget(owner.widgets[0], 'Errands');
  editor.network.intercept = refuseWrites(402, 'premium_required');

  await renderProjectDetail(editor);

  expect(await screen.findByText(/Ask the project's owner to upgrade/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test.each([
  ['Keep your version', ['Errands']],
  ['Keep the other version', []],
])('"%s" resolves a conflict with a deletion', async (choice, expectedNames) => {
  const owner = await createProjectOwner();
  const editor = await createCollaborator(owner, 'editor');
  await editor.enqueue({ type: 'deleteWidget', widgetId: owner.widgets[0].id });
  await editor.replayQueue();
  await owner.renameWidget(owner.widgets[0], 'Errands');
  await renderProjectDetail(owner);
  await pressButton('Choose a version');

  await pressButton(choice);

  await waitFor(() => expect(owner.readQueue()).resolves.toEqual([]));
  await waitFor(() => expect(owner.fetchWidgetNames()).resolves.toEqual(expectedNames));
});
