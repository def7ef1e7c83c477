import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateUser } from '@/services/api/accounts';
import { fetchMembers } from '@/services/api/members';
import { pressButton } from '@/test/support/interactions';
import { createCollaborator, type Device } from '@/test/support/project-devices';
import { addAppServices, renderProjectDetail } from '@/test/support/render-project';
import { createPremiumOwner, dropRoute } from '@/test/support/sharing-devices';

async function arrangeMembers() {
  const owner = await createPremiumOwner();
  const editor = await createCollaborator(owner, 'editor');
  await updateUser(editor.services, { displayName: 'Sam' });
  return { owner, editor };
}

function renderProject(device: Device) {
  return renderProjectDetail(addAppServices(device));
}

async function fetchRoles({ services, projectId }: Device) {
  return (await fetchMembers(services, projectId)).map(({ role }) => role);
}

test('lists a sole owner without a request', async () => {
  const owner = await createPremiumOwner();
  dropRoute(owner, /members/);

  await renderProject(owner);

  expect(await screen.findByText('Alex (you)')).toBeOnTheScreen();
});

test("the owner changes a member's role", async () => {
  const { owner } = await arrangeMembers();
  await renderProject(owner);

  await pressButton(/^Sam/);
  fireEvent.press(screen.getByRole('radio', { name: /^Viewer/ }));

  await screen.findByText('Sam is now a viewer');
  expect(screen.getByRole('button', { name: 'Sam' })).toHaveTextContent(/Viewer/);
});

test('a failed role change shows its error', async () => {
  const { owner } = await arrangeMembers();
  dropRoute(owner, /^PATCH/);
  await renderProject(owner);

  await pressButton(/^Sam/);
  fireEvent.press(screen.getByRole('radio', { name: /^Viewer/ }));

  expect(await screen.findByText(/Can't reach Pinrow/)).toBeOnTheScreen();
});

test('the owner removes a member after a confirmation', async () => {
  const { owner } = await arrangeMembers();
  await renderProject(owner);

  await pressButton(/^Sam/);
  await pressButton('Remove from project');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryAllByText('Sam').length).toBe(0));
  expect(await act(() => fetchRoles(owner))).toEqual(['owner']);
});

test('an editor cannot manage members', async () => {
  const { editor } = await arrangeMembers();

  await renderProject(editor);

  await screen.findByText('Sam (you)');
  expect(screen.queryAllByRole('button', { name: /^(Alex|Sam)/ }).length).toBe(0);
});

test('a collaborator leaves after a confirmation', async () => {
  const { owner, editor } = await arrangeMembers();
  await renderProject(editor);

  await pressButton('Leave project');
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Leave project' });
  fireEvent.press(confirmButton);

  await screen.findByText('No projects yet');
  await waitFor(async () => expect(await fetchRoles(owner)).toEqual(['owner']));
});

test('lists a new member after a refresh', async () => {
  const { owner } = await arrangeMembers();
  await renderProject(owner);
  await screen.findByText('Sam');
  await act(() => createCollaborator(owner, 'viewer'));

  await pressButton('Refresh data');

  expect(await screen.findByText('Viewer')).toBeOnTheScreen();
});
