import { type Context, Hono } from 'hono';
import { cors } from 'hono/cors';
import { HTTPException } from 'hono/http-exception';

import { createAdminRoutes } from '@/dev/provider-servers/admin/admin-routes';
import { createAirtableRoutes } from '@/dev/provider-servers/airtable/airtable-routes';
import { type Control, createControl } from '@/dev/provider-servers/control';
import { createGoogleRoutes } from '@/dev/provider-servers/google/google-routes';
import { createMicrosoftRoutes } from '@/dev/provider-servers/microsoft/microsoft-routes';
import { createNotionRoutes } from '@/dev/provider-servers/notion/notion-routes';
import { drawSampleImage } from '@/dev/provider-servers/samples/sample-images';
import { createStore, type ProviderStore } from '@/dev/provider-servers/store';
import { interceptTraffic, type Traffic } from '@/dev/provider-servers/traffic';
import type { Provider } from '@/engine/configuration';

/** The four fake providers, at the paths in dev/endpoints.ts, with their control API. */
export function createProviderServer(store: ProviderStore = createStore()): Hono {
  const app = new Hono();
  const traffic: Traffic = { requests: [], faults: [] };

  function getControl(context: Context): Control {
    return createControl(store, traffic, new URL(context.req.url).origin);
  }

  function mountProvider(provider: Provider, path: string, routes: Hono): void {
    app.use(`${path}/*`, interceptTraffic(store, traffic, provider));
    app.route(path, routes);
  }

  app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 600 }));
  app.onError((error, context) =>
    error instanceof HTTPException
      ? error.getResponse()
      : context.text(error.stack ?? error.message, 500),
  );

  mountProvider('gsheets', '/google', createGoogleRoutes(store));
  mountProvider('excel', '/microsoft', createMicrosoftRoutes(store));
  mountProvider('notion', '/notion', createNotionRoutes(store));
  mountProvider('airtable', '/airtable', createAirtableRoutes(store));

  app.get('/images/:name', (context) => {
    const image = drawSampleImage(context.req.param('name'));
    return image ? context.body(image, 200, { 'Content-Type': 'image/png' }) : context.notFound();
  });

  app.post('/control/:command', async (context) => {
    const control = getControl(context);
    const runCommand = new Map(Object.entries(control)).get(context.req.param('command'));
    if (!runCommand) {
      return context.notFound();
    }
    return context.json(runCommand(await context.req.json()) ?? null);
  });

  return app.route('/', createAdminRoutes(store, getControl));
}
