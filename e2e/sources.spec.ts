import { PROVIDER_NAMES, PROVIDERS } from '@/constants/providers';
import { expect, test } from '@/e2e/support/fixtures';
import { grantConsent, openConsentPopup } from '@/e2e/support/provider-sign-in';

for (const provider of PROVIDERS) {
  const name = PROVIDER_NAMES[provider];

  test(`connecting ${name} shows its account`, async ({ device, page }) => {
    await page.goto('/sources');

    const popup = await openConsentPopup(page.getByRole('button', { name: `Connect ${name}` }));
    await grantConsent(popup, provider, device.email);

    await expect(page.getByRole('button', { name: `Disconnect ${name}` })).toBeVisible();
    await expect(page.getByText(device.email)).toBeVisible();
  });
}

test('closing the sign-in leaves the provider not connected', async ({ device: { page } }) => {
  await page.goto('/sources');
  const connectButton = page.getByRole('button', { name: 'Connect Google Sheets', exact: true });
  const popup = await openConsentPopup(connectButton);

  await popup.close();

  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');
  await expect(connectButton).toBeEnabled();
});

test('after a disconnect, a widget keeps its data and asks for a sign-in', async ({
  device,
  page,
}) => {
  await device.connectSource();
  await device.placeWidget(await device.createProject({ name: 'Chores' }));
  const widget = (await device.openHomeScreen()).getByTestId('placed-widget');
  await widget.getByRole('button', { name: 'Refresh', exact: true }).click();
  await widget.getByText('Buy milk').waitFor();
  await page.goto('/sources');

  await page.getByRole('button', { name: 'Disconnect Google Sheets' }).click();
  const confirmation = page.getByRole('dialog').filter({ hasText: 'Chores' });
  await confirmation.getByRole('button', { name: 'Disconnect' }).click();

  await expect(widget.getByText('Sign in to source')).toBeVisible();
  await expect(widget.getByText('Buy milk')).toBeVisible();
});
