import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { serve } from '@hono/node-server';

import { createProviderServer } from '@/dev/provider-servers/create-provider-server';
import { createStore } from '@/dev/provider-servers/store';

const DEFAULT_PORT = 8090;
const SAVE_INTERVAL_MS = 2000;

const hostname = process.env.HOST ?? '127.0.0.1';
const port = Number(process.env.PORT ?? DEFAULT_PORT);
const statePath = process.env.STATE_PATH;
const hasSavedState = statePath !== undefined && existsSync(statePath);
const store = createStore(hasSavedState ? JSON.parse(readFileSync(statePath, 'utf8')) : undefined);
let hasUnsavedChanges = false;

function saveState(): void {
  if (!statePath || !hasUnsavedChanges) {
    return;
  }
  hasUnsavedChanges = false;
  mkdirSync(dirname(statePath), { recursive: true });
  writeFileSync(`${statePath}.tmp`, JSON.stringify(store.state));
  renameSync(`${statePath}.tmp`, statePath);
}

const app = createProviderServer(store);

serve(
  {
    hostname,
    port,
    fetch: async (request, bindings) => {
      const response = await app.fetch(request, bindings);
      hasUnsavedChanges ||= request.method !== 'GET' && request.method !== 'OPTIONS';
      return response;
    },
  },
  (address) => console.log(`Fake provider servers: http://${hostname}:${address.port}`),
);

setInterval(saveState, SAVE_INTERVAL_MS);
process.on('exit', saveState);
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());
