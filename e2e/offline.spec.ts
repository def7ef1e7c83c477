import type { Page } from '@playwright/test';

import { API_URL } from '@/e2e/support/addresses';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import type { Project } from '@/engine/configuration';
import { getConfiguration } from '@/services/projects/project-operations';
import { enqueueSave } from '@/services/projects/save-queue';

async function renameProject(page: Page, name: string) {
  await page.getByRole('button', { name: 'Project options' }).click();
  await page.getByRole('button', { name: 'Rename project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function fetchProject({ api }: Device, { id }: Project) {
  return (await api.get<Project>(`/projects/${id}`)).data;
}

async function openProjectOffline(page: Page, { id }: Project) {
  await page.goto(`/projects/${id}`);
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Connect to load your data')).toBeVisible();
}

/** Queues the widget name "Mine" on the device, while the server has "Theirs". */
async function createConflict(device: Device) {
  const project = await device.createProject();
  const [baseWidget] = project.widgets;
  await enqueueSave(device.storage, {
    userId: device.userId,
    projectId: project.id,
    operation: { type: 'saveWidget', widget: { ...baseWidget, name: 'Mine' }, baseWidget },
  });
  await device.api.put(
    `/projects/${project.id}`,
    { ...getConfiguration(project), widgets: [{ ...baseWidget, name: 'Theirs' }] },
    { headers: { 'If-Match': `"${project.revision}"` } },
  );
  return project;
}

test('an offline save survives a restart and is sent on reconnection', async ({
  context,
  device,
  page,
}) => {
  const project = await device.createProject();
  await openProjectOffline(page, project);
  await renameProject(page, 'Errands');
  await expect(page.getByText('1 change waiting to send')).toBeVisible();

  // The browser needs the network to load the app again, so only the API stays unreachable.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await context.setOffline(false);
  await openProjectOffline(page, project);
  await expect(page.getByRole('heading', { name: 'Errands' })).toBeVisible();
  await page.unrouteAll();
  await context.setOffline(false);

  await expect.poll(() => fetchProject(device, project)).toMatchObject({ name: 'Errands' });
  await expect(page.getByText('1 change waiting to send')).toBeHidden();
});

for (const { choice, expectedName } of [
  { choice: 'Keep your version', expectedName: 'Mine' },
  { choice: 'Keep the other version', expectedName: 'Theirs' },
]) {
  test(`"${choice}" resolves a conflict on the device and the server`, async ({ device, page }) => {
    await device.connectSource();
    const project = await createConflict(device);
    await page.goto(`/projects/${project.id}`);
    await page.getByRole('button', { name: 'Choose a version' }).click();
    await expect(page.getByRole('dialog').getByTestId('widget-scene')).toContainText([
      'Mine',
      'Theirs',
    ]);

    await page.getByRole('button', { name: choice }).click();

    await expect(page.getByText('Two versions of')).toBeHidden();
    await expect(page.getByRole('button', { name: `Edit: ${expectedName}` })).toBeVisible();
    await expect
      .poll(() => fetchProject(device, project))
      .toMatchObject({ widgets: [{ name: expectedName }] });
  });
}

test('a 401 on reconnection returns to Welcome', async ({ context, device, page }) => {
  const project = await device.createProject();
  await openProjectOffline(page, project);
  await renameProject(page, 'Errands');
  await device.api.delete('/auth/session');

  await context.setOffline(false);

  await expect(page.getByText('Your session has expired. Sign in again')).toBeVisible();
});

test('a 403 says that the save is not allowed and discards it', async ({
  context,
  device,
  page,
  secondDevice: owner,
}) => {
  await owner.buyPremium();
  const project = await owner.createProject({ name: 'Flat' });
  await device.joinProject(owner, project, 'editor');
  await openProjectOffline(page, project);
  await renameProject(page, 'Errands');
  await owner.api.patch(`/projects/${project.id}/members/${device.userId}`, { role: 'viewer' });

  await context.setOffline(false);

  await expect(page.getByRole('alert').filter({ hasText: 'Not allowed' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Flat' })).toBeVisible();
});

test('offline detection sends no reachability request', async ({ device: { page } }) => {
  const methods: string[] = [];
  page.on('request', (request) => methods.push(request.method()));

  await page.goto('/projects');
  await page.getByText('No projects yet').waitFor();

  expect(methods).not.toContain('HEAD');
});
