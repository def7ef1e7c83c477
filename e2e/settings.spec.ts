import { expect, test } from '@/e2e/support/fixtures';

const WELCOME_TITLE = 'Your sheets, on your home screen';
const DARK_SCHEME_TEXT_COLOR = 'rgb(237, 239, 240)';

test.beforeEach(({ device }) => device.page.goto('/settings'));

test('a new name reaches the server', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Alex' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alexandra');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await device.api.get('/me')).data.displayName).toBe('Alexandra');
});

test('the dark appearance survives a restart', async ({ page }) => {
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    DARK_SCHEME_TEXT_COLOR,
  );
});

test('a sheet opens again after a tap on its backdrop', async ({ page }) => {
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.getByRole('button', { name: 'Appearance' }).click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeInViewport();
});

test('signing out revokes the session', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText(WELCOME_TITLE)).toBeVisible();
  await expect(() => expect(device.api.get('/me')).rejects.toMatchObject({ status: 401 })).toPass();
});

test('deleting the account returns to Welcome', async ({ page, device }) => {
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText(WELCOME_TITLE)).toBeVisible();
  await expect(device.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
