import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Project, View, Widget } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { createProject as putProject } from '@/services/api/projects';
import { requestApi } from '@/services/api/request-api';
import { loadProjects } from '@/services/projects/load-projects';
import { getConfiguration } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { createProject, createView, createWidget } from '@/test/factories/configuration';
import { pressButton } from '@/test/support/interactions';
import { createSignedInServices, renderApp } from '@/test/support/render-app';

interface EditorOptions extends Partial<Pick<Project, 'role' | 'provider'>> {
  readonly view?: Partial<View>;
  readonly otherWidgets?: readonly Widget[];
  readonly table?: Table;
  readonly isPremium?: boolean;
}

type EditorFixture = Awaited<ReturnType<typeof arrangeProject>>;
type Services = Awaited<ReturnType<typeof createSignedInServices>>;

async function addMember(owner: Services, projectId: string, role: Project['role']) {
  const member = await createSignedInServices({
    http: owner.http,
    user: { email: 'sam@example.com' },
  });
  const url = `/projects/${projectId}/invites`;
  const invite = await requestApi<{ code: string }>(owner, { method: 'POST', url, data: { role } });
  await requestApi(member, { method: 'POST', url: `/invites/${invite.data.code}/join` });
  return member;
}

/** Returns a device that has a project, and has not read its source yet. */
export async function arrangeProject({
  view,
  otherWidgets = [],
  table,
  isPremium,
  role = 'owner',
  provider = 'gsheets',
}: EditorOptions = {}) {
  const owner = await createSignedInServices({ isPremium });
  const project = createProject({
    provider,
    widgets: [createWidget({ views: [createView(view)] }), ...otherWidgets],
  });
  await putProject(owner, project.id, getConfiguration(project));
  const services = role === 'owner' ? owner : await addMember(owner, project.id, role);
  await pullProjects(services);
  services.source.setTable(table ?? services.source.getTable());
  return { services, project };
}

export function renderEditor({ services, project }: EditorFixture) {
  const params = { projectId: project.id, widgetId: project.widgets[0].id };
  return renderApp(services, { name: 'WidgetEditor', params });
}

export async function pressControl(role: 'tab' | 'radio' | 'menuitem', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openEditor(tab: 'Layout' | 'Data' | 'Style', options?: EditorOptions) {
  const fixture = await arrangeProject(options);
  await renderEditor(fixture);
  await pressControl('tab', tab);
  return fixture;
}

export function queryPreviewText(text: string | RegExp) {
  return within(screen.getByTestId('editor-preview')).queryByText(text, {
    includeHiddenElements: true,
  });
}

/** Presses Save, and returns the project as the device then has it. */
export async function saveDraft(services: Services, buttonName = 'Save') {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryAllByTestId('editor-preview').length).toBe(0));
  const [project] = await act(() => loadProjects(services));
  return { project, view: project.widgets[0].views[0] };
}
