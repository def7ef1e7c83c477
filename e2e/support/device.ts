import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import axios from 'axios';

import { addMember, buyPremium, createSessionClient, putProject } from '@/dev/api-requests';
import { addPlacement } from '@/dev/home-screen/fake-home-screen';
import { createControlClient } from '@/dev/provider-servers/control-client';
import type { SheetInput } from '@/dev/provider-servers/sheet-cells';
import type { Project, ProjectConfiguration, Provider } from '@/engine/configuration';
import { API_URL, PROVIDERS_URL } from '@/e2e/support/addresses';
import { createBrowserStorage } from '@/e2e/support/browser-storage';
import { startSession, storeUser } from '@/services/account/session-lifecycle';
import type { Session } from '@/services/api/accounts';
import { writeCachedProject } from '@/services/projects/project-cache';
import { getConfiguration } from '@/services/projects/project-operations';
import { writeConnection } from '@/services/sources/connections';
import { createProject } from '@/test/factories/configuration';

export const PASSWORD = 'correct-password';

/** Edits the data, tokens and faults of the fake provider servers. */
export const providers = createControlClient(PROVIDERS_URL);

type ProjectInput = Partial<ProjectConfiguration> & Partial<Omit<SheetInput, 'name'>>;

export type Device = Awaited<ReturnType<typeof createDevice>>;

/** A phone that is signed in to a new free account. Arrange it first, then call `page.goto`. */
export async function createDevice(page: Page, displayName: string) {
  const email = `${randomUUID().slice(0, 13)}@example.com`;
  const credentials = { email, password: PASSWORD, displayName };
  const { data: session } = await axios.post<Session>(`${API_URL}/auth/users`, credentials);
  const api = createSessionClient(API_URL, session);
  const storage = await createBrowserStorage(page);
  await startSession(storage, session, randomUUID());

  return {
    page,
    email,
    userId: session.user.id,
    api,
    storage,

    async buyPremium() {
      await storeUser(storage, await buyPremium(api));
    },

    async connectSource(provider: Provider = 'gsheets', { withSamples = false } = {}) {
      const { accessToken, refreshToken } = await providers.issueTokens({
        provider,
        email,
        withSamples,
      });
      await writeConnection(storage, {
        id: randomUUID(),
        provider,
        accountLabel: email,
        accessToken,
        refreshToken,
        expiresAt: null,
        isExpired: false,
      });
    },

    /** Creates a sheet from `rows` (the header first) and a project on it. */
    async createProject({
      rows = [['Task'], ['Buy milk'], ['Book the dentist']],
      formats,
      ...overrides
    }: ProjectInput = {}) {
      const { sourceRef, sheetId } = await providers.createFile({
        provider: overrides.provider ?? 'gsheets',
        email,
        name: 'Household',
        sheets: [{ name: 'Tasks', rows, formats }],
      });
      const configuration = getConfiguration(createProject({ sourceRef, sheetId, ...overrides }));
      const project = await putProject(api, configuration);
      await writeCachedProject(storage, project.id, { status: 'available', project });
      return project;
    },

    async joinProject(owner: { api: typeof api }, { id }: Project, role: 'editor' | 'viewer') {
      const project = await addMember({ ownerApi: owner.api, memberApi: api }, id, role);
      await writeCachedProject(storage, id, { status: 'available', project });
    },

    async placeWidget(project: Project, widgetIndex = 0) {
      const { id, size } = project.widgets[widgetIndex];
      await addPlacement(storage.fileStorage, { projectId: project.id, widgetId: id }, size);
    },

    async openHomeScreen() {
      const homeScreen = await page.context().newPage();
      await homeScreen.goto('/home-screen');
      return homeScreen;
    },
  };
}
