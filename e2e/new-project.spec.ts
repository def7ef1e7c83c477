import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { PASSWORD, providers } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { grantConsent, openConsentPopup } from '@/e2e/support/provider-sign-in';
import type { Project } from '@/engine/configuration';

const TASK_ROWS = [
  ['Name', 'Task'],
  ['Alex', 'Buy milk'],
  ['Sam', 'Buy stamps'],
];

function createSpreadsheet(email: string) {
  const sheets = [
    { name: 'Tasks', rows: TASK_ROWS },
    { name: 'Notes', rows: [] },
  ];
  return providers.createFile({ provider: 'gsheets', email, name: 'Flat share', sheets });
}

async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
}

async function openFilePicker(page: Page) {
  await page.goto('/projects');
  await clickButtons(page, 'New from my data', 'Google Sheets');
}

/** Presses Save, and returns the project once the server has stored it. */
async function saveProject(page: Page): Promise<Project> {
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.request().method() === 'PUT'),
    clickButtons(page, 'Save'),
  ]);
  return response.json();
}

test('a sheet becomes a List of its tasks @acceptance-2', async ({ device, page }) => {
  await device.connectSource();
  await createSpreadsheet(device.email);
  await openFilePicker(page);

  await clickButtons(page, 'Flat share', 'Tasks');
  await page.getByRole('radio', { name: 'List', exact: true }).click();
  await page.getByRole('tab', { name: 'Data' }).click();
  await clickButtons(page, /^Title/);
  await page.getByRole('dialog', { name: 'Title' }).getByRole('radio', { name: 'Task' }).click();
  const project = await saveProject(page);

  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
  const preview = page.getByTestId('widget-scene').filter({ visible: true });
  await expect(preview).toContainText(/Buy milk.*Buy stamps/);
  expect(project.widgets[0].views[0].mappings).toContainEqual(
    expect.objectContaining({ slot: 'title', column: 'Task' }),
  );
});

test('a new user gets from sign-up to a widget that follows their sheet', async ({ page }) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const sheet = await createSpreadsheet(email);
  await page.goto('/');

  await clickButtons(page, 'Create an account');
  for (const [name, text] of Object.entries({ Name: 'Alex', Email: email, Password: PASSWORD })) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await clickButtons(page, 'Create account', 'New from my data');
  const popup = await openConsentPopup(page.getByRole('button', { name: 'Google Sheets' }));
  expect(new URL(popup.url()).searchParams.get('code_challenge_method')).toBe('S256');
  await grantConsent(popup, 'gsheets', email);
  await clickButtons(page, 'Flat share', 'Tasks');
  await page.getByTestId('editor-preview').waitFor();
  await saveProject(page);
  // A click can miss, because the notice of a slow save moves the button when it disappears.
  await page.getByRole('button', { name: 'Add to home' }).press('Enter');

  const homeScreen = await page.context().newPage();
  await homeScreen.goto('/home-screen');
  await homeScreen.getByText('Buy milk').waitFor();
  await providers.setCell({ ...sheet, rowIndex: 1, columnIndex: 1, cell: 'Buy oat milk' });
  await homeScreen.getByRole('button', { name: 'Refresh', exact: true }).click();

  await expect(homeScreen.getByText('Buy oat milk')).toBeVisible();
});

test('after an empty sheet, another sheet of the file can be chosen', async ({ device, page }) => {
  await device.connectSource();
  await createSpreadsheet(device.email);
  await openFilePicker(page);

  await clickButtons(page, 'Flat share', 'Notes');
  await expect(page.getByRole('heading', { name: 'This sheet is empty' })).toBeVisible();
  await clickButtons(page, 'Choose another', 'Tasks');

  await expect(page.getByTestId('editor-preview')).toContainText('Buy milk');
});

test('a pasted link finds its spreadsheet', async ({ device, page }) => {
  await device.connectSource('gsheets', { withSamples: true });
  const { sourceRef } = await createSpreadsheet(device.email);
  await openFilePicker(page);

  await page
    .getByRole('searchbox')
    .fill(`https://docs.google.com/spreadsheets/d/${sourceRef}/edit?usp=sharing`);

  await expect(page.getByRole('button', { name: /Household|Flat share/ })).toHaveText([
    /Flat share/,
  ]);
});

test('retrying a template after a lost response creates one table', async ({ device, page }) => {
  const account = { provider: 'gsheets', email: device.email } as const;
  await device.connectSource();
  await providers.injectFault({ ...account, method: 'POST', effect: { kind: 'lostResponse' } });
  await page.goto('/projects');
  await clickButtons(page, 'New from template', 'To Do List', 'Google Sheets');

  await clickButtons(page, 'Create in Google Sheets', 'Try again');

  await expect(page.getByTestId('editor-preview')).toContainText('Book the dentist');
  expect(await providers.listFiles(account)).toMatchObject([{ name: 'To Do List' }]);
});
