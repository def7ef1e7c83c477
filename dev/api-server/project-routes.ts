import { Buffer } from 'node:buffer';

import { type Context, Hono } from 'hono';

import {
  type Account,
  type ApiEnv,
  ApiException,
  listProjects,
  requireProject,
  type Schemas,
  serializeProject,
  type StoredProject,
} from '@/dev/api-server/store';

function formatEtag(project: StoredProject): string {
  return `"${project.revision}"`;
}

function sendProject(
  context: Context<ApiEnv>,
  project: StoredProject,
  status: 200 | 201,
): Response {
  const body = serializeProject(project, context.var.account);
  return context.json(body, status, { ETag: formatEtag(project) });
}

function createStoredProject(
  id: string,
  owner: Account,
  configuration: Schemas['ProjectConfiguration'],
): StoredProject {
  const now = new Date().toISOString();
  return {
    id,
    owner,
    configuration,
    memberships: new Map([[owner, { role: 'owner', joinedAt: now }]]),
    invites: new Map(),
    images: new Map(),
    deletedWidgetIds: [],
    revision: 1,
    updatedAt: now,
    snapshot: null,
  };
}

function listDeletedWidgetIds(project: StoredProject, savedWidgets: Schemas['Widget'][]): string[] {
  const storedIds = project.configuration.widgets.map(({ id }) => id);
  const savedIds = savedWidgets.map(({ id }) => id);
  return [...project.deletedWidgetIds, ...storedIds].filter((id) => !savedIds.includes(id));
}

export const projectRoutes = new Hono<ApiEnv>()
  .get('/projects', (context) => {
    const { store, account } = context.var;
    const projects = listProjects(store, account);
    return context.json(projects.map((project) => serializeProject(project, account)));
  })
  .get('/projects/:id', (context) => {
    const project = requireProject(context.var, context.req.param('id'));
    if (context.req.header('If-None-Match') === formatEtag(project)) return context.body(null, 304);
    return sendProject(context, project, 200);
  })
  .put('/projects/:id', async (context) => {
    const { store, account } = context.var;
    const id = context.req.param('id');
    const configuration = await context.req.json<Schemas['ProjectConfiguration']>();

    const isNewId = !store.projects.has(id) && !store.deletedProjectIds.has(id);
    if (context.req.header('If-None-Match') === '*' && isNewId) {
      const project = createStoredProject(id, account, configuration);
      store.projects.set(id, project);
      return sendProject(context, project, 201);
    }

    const project = requireProject(context.var, id, ['owner', 'editor']);
    if (context.req.header('If-Match') !== formatEtag(project)) {
      throw new ApiException(412, 'revision_mismatch');
    }
    project.deletedWidgetIds = listDeletedWidgetIds(project, configuration.widgets);
    project.configuration = configuration;
    project.revision += 1;
    project.updatedAt = new Date().toISOString();
    return sendProject(context, project, 200);
  })
  .delete('/projects/:id', (context) => {
    const project = requireProject(context.var, context.req.param('id'), ['owner']);
    context.var.store.projects.delete(project.id);
    context.var.store.deletedProjectIds.add(project.id);
    return context.body(null, 204);
  })
  .post('/projects/:id/snapshot', async (context) => {
    const project = requireProject(context.var, context.req.param('id'), ['owner']);
    project.snapshot = await context.req.json<Schemas['SharedSnapshot']>();
    return context.body(null, 204);
  })
  .get('/projects/:id/snapshot', (context) => {
    const { snapshot } = requireProject(context.var, context.req.param('id'));
    if (!snapshot) throw new ApiException(404, 'snapshot_not_found');
    return context.json(snapshot);
  })
  .put('/projects/:id/images/:imageId', async (context) => {
    const { images } = requireProject(context.var, context.req.param('id'), ['owner', 'editor']);
    const { base64 } = await context.req.json<Schemas['ImageUpload']>();
    images.set(context.req.param('imageId'), base64);
    return context.body(null, 204);
  })
  .get('/projects/:id/images/:imageId', (context) => {
    const { images } = requireProject(context.var, context.req.param('id'));
    const base64 = images.get(context.req.param('imageId'));
    if (!base64) throw new ApiException(404, 'image_not_found');
    return context.body(Buffer.from(base64, 'base64'), 200, { 'Content-Type': 'image/jpeg' });
  });
