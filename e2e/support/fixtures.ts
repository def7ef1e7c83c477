import { type BrowserContext, test as baseTest } from '@playwright/test';

import { createDevice, type Device } from '@/e2e/support/device';

/** Keeps Metro from reloading a page when a source file changes during a test. */
function disableFastRefresh(context: BrowserContext) {
  return context.routeWebSocket(/\/(hot|message)/, () => undefined);
}

export const test = baseTest.extend<{ device: Device; secondDevice: Device }>({
  context: async ({ context }, provide) => {
    await disableFastRefresh(context);
    await provide(context);
  },
  device: async ({ page }, provide) => provide(await createDevice(page, 'Alex')),
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await disableFastRefresh(context);
    await provide(await createDevice(await context.newPage(), 'Sam'));
    await context.close();
  },
});

export { expect } from '@playwright/test';
