import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { putProject } from '@/dev/api-requests';
import { createDevEndpoints } from '@/dev/endpoints';
import { API_URL, APP_URL, PROVIDERS_URL } from '@/e2e/support/addresses';
import { type Device, providers } from '@/e2e/support/device';
import type { Project, Provider } from '@/engine/configuration';
import type { TemplateKey } from '@/engine/templates/build-template';
import type { User } from '@/services/account/session';
import { writeCachedProject } from '@/services/projects/project-cache';
import { getConfiguration } from '@/services/projects/project-operations';
import { createSources } from '@/services/sources/create-sources';
import { createProject } from '@/test/factories/configuration';
import { createTemplate } from '@/test/factories/template';

/** Connects `provider`, creates the template's table through its adapter, and stores the project. */
export async function createTemplateProject(
  device: Device,
  templateKey: TemplateKey,
  provider: Provider = 'gsheets',
) {
  await device.connectSource(provider);
  const { data: user } = await device.api.get<User>('/me');
  const { name, table, widgets } = createTemplate(templateKey, {
    now: new Date(),
    limits: user.limits,
  });
  const sources = createSources({
    ...device.storage,
    http: axios.create({ proxy: false }),
    endpoints: createDevEndpoints({
      apiUrl: API_URL,
      providersUrl: PROVIDERS_URL,
      returnUrl: APP_URL,
    }),
  });
  const { file, sheet } = await sources[provider].createTemplateTable({
    table,
    parentRef: null,
    idempotencyKey: randomUUID(),
  });
  const source = {
    provider,
    sourceRef: file.sourceRef,
    sheetId: sheet.sheetId,
    sheetName: sheet.name,
  };
  const project = await putProject(
    device.api,
    getConfiguration(createProject({ ...source, name, templateKey, widgets })),
  );
  await writeCachedProject(device.storage, project.id, { status: 'available', project });
  return project;
}

export function getWidgetPath(project: Project, widgetIndex = 0) {
  return `/projects/${project.id}/widgets/${project.widgets[widgetIndex].id}`;
}

/** Reads the cells of the source's row whose first cell is `title`. */
export async function readSourceRow({ sourceRef, sheetId }: Project, title: string) {
  const rows = await providers.readCells({ sourceRef, sheetId });
  return rows.find(([firstCell]) => firstCell === title);
}
