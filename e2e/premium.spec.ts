import { expect, test } from '@/e2e/support/fixtures';

// Mirrors dev/fake-billing.ts, which Node cannot import because it loads a native module.
const REFUSAL_FILE_NAME = 'device.fake-store-refuses';

test.beforeEach(async ({ device, page }) => {
  const project = await device.createProject();
  await page.goto(`/projects/${project.id}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
});

test('a purchase resumes the action that opened the paywall', async ({ page }) => {
  await page.getByRole('button', { name: 'Unlock Premium' }).click();

  await expect(page.getByRole('img', { name: 'QR code' })).toBeInViewport();
});

test('a refused purchase stays on the paywall with a message', async ({ device, page }) => {
  await device.storage.fileStorage.writeFile(REFUSAL_FILE_NAME, '');

  await page.getByRole('button', { name: 'Unlock Premium' }).click();

  await expect(page.getByText('The store declined this purchase')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Unlock Premium' })).toBeEnabled();
});

test("the paywall's Close button stays in the window after scrolling", async ({
  device: { page },
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/settings');
  await page.getByRole('button', { name: /Free plan/ }).click();
  await page.getByRole('button', { name: 'Unlock Premium' }).waitFor();

  await page.getByText('Your phone may delay reloads').scrollIntoViewIfNeeded();

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});

test('the offers do not cover the benefits in a short window', async ({ device: { page } }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await page.goto('/settings');

  await page.getByRole('button', { name: /Free plan/ }).click();

  await expect(page.getByText('Sharing by QR code')).toBeInViewport({ ratio: 1 });
});
