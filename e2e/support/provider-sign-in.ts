import { expect, type Locator, type Page } from '@playwright/test';

import type { Provider } from '@/engine/configuration';

// The popup loads the app's bundle before it returns the authorization code.
const RETURN_TIMEOUT_MS = 45_000;

/** Clicks `button` and returns the provider's consent page that it opens. */
export async function openConsentPopup(button: Locator) {
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  await popup.getByRole('button', { name: 'Allow' }).waitFor();
  return popup;
}

export async function grantConsent(popup: Page, provider: Provider, email: string) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Allow' }).click();
  if (provider === 'airtable') {
    await popup.getByRole('link', { name: 'Open Pinrow' }).click();
  }
  await expect.poll(() => popup.isClosed(), { timeout: RETURN_TIMEOUT_MS }).toBe(true);
}
