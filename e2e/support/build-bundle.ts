import waitOn from 'wait-on';

import { APP_URL, PROVIDERS_URL } from '@/e2e/support/addresses';

/** Metro builds the bundle on its first request, which would use up the first test's timeout. */
export default async function buildBundle() {
  await waitOn({ resources: [APP_URL, PROVIDERS_URL], timeout: 300_000 });
  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html)!;
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The bundle failed with status ${response.status}: ${body.slice(0, 1500)}`);
  }
}
