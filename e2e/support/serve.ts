import { API_URL, APP_URL, PROVIDERS_URL } from '@/e2e/support/addresses';
import { getDatabaseUrl } from '@/scripts/dev-stack/database';
import { startStack } from '@/scripts/dev-stack/start-stack';

const databaseUrl = new URL(getDatabaseUrl());
databaseUrl.pathname += '_e2e';

startStack({
  appUrl: APP_URL,
  apiUrl: API_URL,
  providersUrl: PROVIDERS_URL,
  databaseUrl: databaseUrl.href,
  target: 'browser',
});
