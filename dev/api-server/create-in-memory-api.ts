import { Hono } from 'hono';

import { accountRoutes, requireSession, signInRoutes } from '@/dev/api-server/account-routes';
import { projectRoutes } from '@/dev/api-server/project-routes';
import { sharingRoutes } from '@/dev/api-server/sharing-routes';
import { type ApiEnv, ApiException, createStore } from '@/dev/api-server/store';

/**
 * A fake of the Pinrow API with sessions, revisions and roles. It does not validate input, enforce
 * plan limits or expire anything.
 */
export function createInMemoryApi(): Hono<ApiEnv> {
  const store = createStore();
  const api = new Hono<ApiEnv>();

  api.use(async (context, next) => {
    context.set('store', store);
    await next();
  });
  api.get('/health', (context) => context.json({ status: 'ok' }));
  api.route('/', signInRoutes);

  api.use(requireSession);
  api.route('/', accountRoutes);
  api.route('/', projectRoutes);
  api.route('/', sharingRoutes);

  api.onError((error, context) => {
    if (error instanceof ApiException) return context.json(error.body, error.status);
    throw error;
  });
  return api;
}
