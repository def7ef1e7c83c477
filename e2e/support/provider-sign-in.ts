import { expect, type Locator, type Page } from '@playwright/test';

import type { Provider } from '@/engine/configuration';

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
  await expect.poll(() => popup.isClosed()).toBe(true);
}
