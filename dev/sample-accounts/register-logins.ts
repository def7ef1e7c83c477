import axios, { type AxiosInstance } from 'axios';

import { addMember, buyPremium, createSessionClient, putProject } from '@/dev/api-requests';
import type { FileSummary } from '@/dev/provider-servers/control';
import { createControlClient } from '@/dev/provider-servers/control-client';
import { SAMPLE_PROJECTS, type SampleProject } from '@/dev/sample-accounts/sample-projects';
import type { Project, ProjectConfiguration } from '@/engine/configuration';
import type { Session } from '@/services/api/accounts';

export const TEST_PASSWORD = 'pinrow-dev';

export const TEST_LOGINS = {
  free: { email: 'new@example.com', displayName: 'Newcomer', description: 'free, no projects' },
  owner: { email: 'alex@example.com', displayName: 'Alex', description: 'premium, every layout' },
  editor: { email: 'sam@example.com', displayName: 'Sam', description: 'editor of "Home"' },
};

const EMAIL_TAKEN = 409;

async function registerLogin(
  apiUrl: string,
  { email, displayName }: { email: string; displayName: string },
): Promise<AxiosInstance> {
  const credentials = { email, password: TEST_PASSWORD };
  const validateStatus = (status: number): boolean => status === 201 || status === EMAIL_TAKEN;
  await axios.post(`${apiUrl}/auth/users`, { ...credentials, displayName }, { validateStatus });
  const response = await axios.post<Session>(`${apiUrl}/auth/session`, credentials);
  return createSessionClient(apiUrl, response.data);
}

function buildConfiguration(sample: SampleProject, files: FileSummary[]): ProjectConfiguration {
  const file = files.find(({ name }) => name === sample.fileName);
  const sheet = file?.sheets.find(({ name }) => name === sample.sheetName);
  if (file === undefined || sheet === undefined) {
    throw new Error(`The sample file "${sample.fileName}" has no sheet "${sample.sheetName}"`);
  }
  return {
    name: sample.name,
    provider: 'gsheets',
    sourceRef: file.sourceRef,
    sourceName: file.name,
    sheetId: sheet.sheetId,
    sheetName: sheet.name,
    tableName: null,
    templateKey: null,
    reloadMinutes: 30,
    headerRowIndex: null,
    widgets: sample.widgets,
  };
}

/** Registers the test logins, and gives the owner the sample projects unless it has them. */
export async function registerLogins(apiUrl: string, providersUrl: string): Promise<void> {
  await registerLogin(apiUrl, TEST_LOGINS.free);
  const ownerApi = await registerLogin(apiUrl, TEST_LOGINS.owner);
  const memberApi = await registerLogin(apiUrl, TEST_LOGINS.editor);

  const providers = createControlClient(providersUrl);
  const account = { provider: 'gsheets', email: TEST_LOGINS.owner.email } as const;
  await providers.issueTokens({ ...account, withSamples: true });
  const files = await providers.listFiles(account);
  const { data: projects } = await ownerApi.get<Project[]>('/projects');
  // The database can outlive the fake providers' files, for example in a second clone.
  if (projects.some(({ sourceRef }) => files.some((file) => file.sourceRef === sourceRef))) {
    return;
  }

  await buyPremium(ownerApi);
  // The app lists the newest project first.
  const [sharedSample, ...otherSamples] = SAMPLE_PROJECTS;
  for (const sample of otherSamples.reverse()) {
    await putProject(ownerApi, buildConfiguration(sample, files));
  }
  const sharedProject = await putProject(ownerApi, buildConfiguration(sharedSample, files));
  await addMember({ ownerApi, memberApi }, sharedProject.id, 'editor');
  const { sourceRef } = sharedProject;
  await providers.setAccess({ sourceRef, email: TEST_LOGINS.editor.email, access: 'write' });
}
