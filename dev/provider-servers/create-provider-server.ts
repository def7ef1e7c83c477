import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createControl } from '@/dev/provider-servers/control';
import { drawSampleImage } from '@/dev/provider-servers/samples/sample-images';
import { createStore, type ProviderStore } from '@/dev/provider-servers/store';
import { interceptTraffic, type Traffic } from '@/dev/provider-servers/traffic';
import type { Provider } from '@/engine/configuration';

/** The four fake providers, at the paths in dev/endpoints.ts, with their control API. */
export function createProviderServer(store: ProviderStore = createStore()): Hono {
  const app = new Hono();
  const traffic: Traffic = { requests: [], faults: [] };

  function mountProvider(provider: Provider, path: string, routes: Hono): void {
    app.use(`${path}/*`, interceptTraffic(store, traffic, provider));
    app.route(path, routes);
  }

  app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 600 }));
  app.onError((error, context) => context.text(error.stack ?? error.message, 500));

  mountProvider('gsheets', '/google', new Hono());
  mountProvider('excel', '/microsoft', new Hono());

  app.get('/images/:name', (context) => {
    const image = drawSampleImage(context.req.param('name'));
    return image ? context.body(image, 200, { 'Content-Type': 'image/png' }) : context.notFound();
  });

  app.post('/control/:command', async (context) => {
    const control = createControl(store, traffic, new URL(context.req.url).origin);
    const runCommand = new Map(Object.entries(control)).get(context.req.param('command'));
    if (!runCommand) {
      return context.notFound();
    }
    return context.json(runCommand(await context.req.json()) ?? null);
  });

  return app;
}
