import type { Page } from '@playwright/test';

import { API_URL, PROVIDERS_URL } from '@/e2e/support/addresses';
import { expect, test } from '@/e2e/support/fixtures';
import { grantConsent, openConsentPopup } from '@/e2e/support/provider-sign-in';
import type { Project } from '@/engine/configuration';

function getCard(page: Page) {
  return page.getByRole('button', { name: /^Home, Google Sheets/ });
}

async function swipeCard(page: Page) {
  await getCard(page).hover({ position: { x: 320, y: 60 } });
  await page.mouse.down();
  await page.mouse.move(100, 120, { steps: 10 });
  await page.mouse.up();
}

test('a new account sees the empty state with both create buttons @acceptance-1', async ({
  device,
}) => {
  await device.page.goto('/projects');

  await expect(device.page.getByText('No projects yet')).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'New from my data' })).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'New from template' })).toBeVisible();
});

test('a second project on the free plan opens the paywall @acceptance-11', async ({
  device,
  page,
}) => {
  await device.createProject();
  await page.goto('/projects');

  await page.getByRole('button', { name: 'New project' }).click();

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('a deleted project leaves the list and its placed widget @acceptance-12', async ({
  device,
  page,
}) => {
  await device.connectSource();
  await device.placeWidget(await device.createProject());
  await page.goto('/projects');
  const homeScreen = await device.openHomeScreen();
  await expect(homeScreen.getByText('Buy milk')).toBeVisible();

  await swipeCard(page);
  await page.getByRole('button', { name: 'Delete project' }).click();

  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(homeScreen.getByText('Project removed')).toBeVisible();
  await expect.poll(async () => (await device.api.get('/projects')).data).toEqual([]);
});

test('projects and their rows survive a restart without a network', async ({ device, page }) => {
  await device.connectSource();
  await device.createProject();
  await page.goto('/projects');
  await expect(getCard(page)).toContainText('Buy milk');
  await page.route(
    ({ origin }) => [API_URL, PROVIDERS_URL].includes(origin),
    (route) => route.abort(),
  );

  await page.reload();

  await expect(getCard(page)).toContainText('Buy milk');
});

test('the server accepts a duplicated widget', async ({ device, page }) => {
  const { id } = await device.createProject();
  await page.goto(`/projects/${id}`);

  await page.getByRole('button', { name: 'Duplicate: Home to-do' }).click();

  await expect
    .poll(async () => (await device.api.get<Project>(`/projects/${id}`)).data.widgets)
    .toMatchObject([{ name: 'Home to-do' }, { name: 'Copy of Home to-do' }]);
});

test('signing in to the source from a project loads its rows', async ({ device, page }) => {
  const { id } = await device.createProject();
  await page.goto(`/projects/${id}`);

  const popup = await openConsentPopup(page.getByRole('button', { name: 'Sign in', exact: true }));
  await grantConsent(popup, 'gsheets', device.email);

  await expect(page.getByRole('button', { name: /Buy milk/ })).toBeVisible();
});
