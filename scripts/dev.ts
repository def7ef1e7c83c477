import waitOn from 'wait-on';

import { registerLogins, TEST_LOGINS, TEST_PASSWORD } from '@/dev/sample-accounts/register-logins';
import { getDatabaseUrl, SetupError } from '@/scripts/dev-stack/database';
import { type StackSettings, startStack } from '@/scripts/dev-stack/start-stack';

const STARTUP_TIMEOUT_MS = 120_000;

const host = process.env.DEV_HOST || 'localhost';

const settings: StackSettings = {
  appUrl: `http://${host}:8081`,
  apiUrl: `http://${host}:8000`,
  providersUrl: `http://${host}:8090`,
  databaseUrl: process.argv.includes('--in-memory') ? null : getDatabaseUrl(),
  providerStatePath: 'dev/.data/providers.json',
  target: process.env.DEV_HOST ? 'phone' : 'browser',
};

function printSummary(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(18)}${description}`,
  );
  console.log(`
Pinrow is running. Ctrl-C stops it.

  App               ${settings.appUrl}
  API               ${settings.apiUrl}
  Source data       ${settings.providersUrl}

Test logins (password: ${TEST_PASSWORD}):

${logins.join('\n')}
`);
}

async function main(): Promise<void> {
  startStack(settings);
  const resources = [settings.apiUrl, settings.providersUrl, settings.appUrl].map(
    (url) => `tcp:${new URL(url).host}`,
  );
  await waitOn({ resources, timeout: STARTUP_TIMEOUT_MS });
  await registerLogins(settings.apiUrl, settings.providersUrl);
  printSummary();
}

main().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
