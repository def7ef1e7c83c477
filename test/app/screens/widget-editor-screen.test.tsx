import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Widget } from '@/engine/configuration';
import { deleteProject } from '@/services/api/projects';
import { pickBackgroundPhoto } from '@/services/device/photo-library';
import { getConfiguration } from '@/services/projects/project-operations';
import { readQueuedSaves } from '@/services/projects/save-queue';
import { SourceError } from '@/services/sources/source-error';
import { readFullSnapshot } from '@/services/storage/snapshots';
import { refreshProject } from '@/services/sync/refresh-project';
import { createMapping, createProject, createWidget } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { fillFields, pressButton } from '@/test/support/interactions';
import { createSignedInServices, renderApp } from '@/test/support/render-app';
import {
  arrangeProject,
  openEditor,
  pressControl,
  queryPreviewText,
  renderEditor,
  saveDraft,
} from '@/test/support/render-editor';

jest.mock('@/services/device/photo-library', () => ({
  pickBackgroundPhoto: jest.fn(async () => null),
}));

async function openNewProject(widgets: Widget[]) {
  const services = await createSignedInServices();
  const project = createProject({ widgets });
  const params = { projectId: project.id, newProject: getConfiguration(project) };
  await renderApp(services, { name: 'WidgetEditor', params });
  await screen.findByTestId('editor-preview');
  return services;
}

describe('saving', () => {
  test('queues the changed setting, then the widget with its base version', async () => {
    const { services, project } = await openEditor('Data');
    const [baseWidget] = project.widgets;
    await pressControl('radio', 'Large');
    await pressButton(/^Reload interval/);
    await pressControl('radio', 'Daily');
    act(() => onlineManager.setOnline(false));

    const { project: savedProject } = await saveDraft(services);

    const saves = await readQueuedSaves(services, savedProject.ownerId);
    expect(saves.map(({ operation }) => operation)).toEqual([
      { type: 'updateSettings', settings: { reloadMinutes: 1440 } },
      { type: 'saveWidget', widget: { ...baseWidget, size: 'large' }, baseWidget },
    ]);
  });

  test('leads to Project Detail when the editor was opened without it', async () => {
    await openEditor('Layout');
    await pressControl('radio', 'Large');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'New widget' })).toBeOnTheScreen();
  });

  test('creates a new project with the suggested widget', async () => {
    const services = await openNewProject([]);

    const { view } = await saveDraft(services);

    expect(view.mappings.map(({ column }) => column)).toEqual(['Task', 'Done', 'Due']);
  });

  test("stores a new project's table without reading the source again", async () => {
    const services = await openNewProject([]);
    services.source.failWith('timeout');

    const { project } = await saveDraft(services);

    expect((await readFullSnapshot(services, project))?.table.rows).toHaveLength(3);
  });

  test("edits a template's first widget and keeps the others", async () => {
    const widgets = [createWidget(), createWidget({ name: 'Second' })];
    const services = await openNewProject(widgets);
    await pressControl('radio', 'Small');

    const { project } = await saveDraft(services);

    expect(project.widgets).toEqual([{ ...widgets[0], size: 'small' }, widgets[1]]);
  });

  test('keeps the draft open when the device cannot store it', async () => {
    const { services } = await openEditor('Layout');
    await pressControl('radio', 'Large');
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save to this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Large' })).toBeChecked();
  });

  test('asks before unsaved edits are dropped', async () => {
    await openEditor('Layout');
    await pressControl('radio', 'Table');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a question when nothing was edited', async () => {
    await openEditor('Layout');

    await pressButton('Close');

    expect(screen.queryByTestId('editor-preview')).not.toBeOnTheScreen();
  });
});

describe('changing the sheet', () => {
  async function changeHeaderRow(columnName: string) {
    const otherWidget = createWidget({ name: 'Chores' });
    const { services } = await openEditor('Data', { otherWidgets: [otherWidget] });
    services.source.setTable(createTable({ [columnName]: ['Lamp'] }));
    await pressButton(/^Header row/);
    fillFields({ 'Row number': '3' });
    await pressButton('Done');
    await screen.findByText('Row 3');
    return { services, otherWidget };
  }

  test('names the other widgets that lose a column, before saving', async () => {
    await changeHeaderRow('Item');

    await pressButton('Save');

    expect(screen.getByLabelText('This affects other widgets')).toHaveTextContent(
      /Chores.*Will be missing: Task/,
    );
  });

  test('keeps the settings of the other widgets', async () => {
    const { services, otherWidget } = await changeHeaderRow('Item');
    await pressButton('Save');

    const { project } = await saveDraft(services, 'Save anyway');

    expect(project).toMatchObject({ headerRowIndex: 2, widgets: [{}, otherWidget] });
  });

  test('saves without a question when the other widgets keep their columns', async () => {
    const { services } = await changeHeaderRow('Task');

    const { project } = await saveDraft(services);

    expect(project.headerRowIndex).toBe(2);
  });

  test('offers a sign-in when the list of sheets needs one', async () => {
    const { services } = await openEditor('Data');
    services.source.failWith('signInNeeded');

    await pressButton(/^Sheet/);

    expect(
      await screen.findByRole('button', { name: 'Sign in to Google Sheets' }),
    ).toBeOnTheScreen();
  });

  test('does not ask for a sheet again after one replaced an unreadable sheet', async () => {
    const { services, project } = await arrangeProject();
    const { source } = services;
    const error = new SourceError('notFound', 'The saved sheet cannot be read');
    jest.spyOn(source, 'listSheets').mockResolvedValue([{ sheetId: 'garden', name: 'Garden' }]);
    jest
      .spyOn(source, 'fetchRows')
      .mockImplementation(({ sheetId }) =>
        sheetId === 'garden' ? Promise.resolve(source.getTable()) : Promise.reject(error),
      );
    const params = { projectId: project.id, opensSheetPicker: true };
    await renderApp(services, { name: 'WidgetEditor', params });
    await pressButton('Choose another sheet');

    await pressControl('radio', /Garden/);

    await screen.findByTestId('editor-preview');
    expect(screen.queryByRole('radio', { name: /Garden/ })).not.toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('opens on the Data tab when the view has a missing column', async () => {
    await renderEditor(
      await arrangeProject({ view: { mappings: [createMapping('title', 'Chore')] } }),
    );

    expect(await screen.findByRole('tab', { name: 'Data' })).toBeSelected();
  });

  test('offers no other sheet while the source is unreachable', async () => {
    const fixture = await arrangeProject();
    fixture.services.source.failWith('unavailable');

    await renderEditor(fixture);

    await screen.findByText("Couldn't read your data");
    expect(screen.queryByRole('button', { name: 'Choose another sheet' })).toBeNull();
  });

  test('works from the cached snapshot while the source is unreachable', async () => {
    const fixture = await arrangeProject();
    await refreshProject(fixture.services, fixture.project.id, { mode: 'app' });
    fixture.services.source.failWith('timeout');

    await renderEditor(fixture);

    await screen.findByTestId('editor-preview');
    expect(queryPreviewText('Pay rent')).toBeOnTheScreen();
  });

  test('shows the progress of a slow read, and aborts it on Cancel', async () => {
    const services = await createSignedInServices();
    const fetchRows = jest
      .spyOn(services.source, 'fetchRows')
      .mockReturnValue(new Promise(() => undefined));
    const project = createProject({ widgets: [] });
    const params = { projectId: project.id, newProject: getConfiguration(project) };
    await renderApp(services, { name: 'WidgetEditor', params });
    const [, options] = fetchRows.mock.calls[0];
    act(() => options?.onProgress?.(1200));
    await screen.findByText('1,200 rows so far');

    await pressButton('Cancel');

    expect(options?.signal?.aborted).toBe(true);
  });

  test('offers a sign-in when the provider refuses the credentials', async () => {
    const fixture = await arrangeProject();
    fixture.services.source.failWith(401);

    await renderEditor(fixture);

    expect(await screen.findByRole('button', { name: 'Sign in to source' })).toBeOnTheScreen();
  });

  test('opens after a retry once an empty sheet has been filled', async () => {
    const fixture = await arrangeProject();
    const { source } = fixture.services;
    const filledTable = source.getTable();
    source.setTable({ columns: [], rows: [] });
    await refreshProject(fixture.services, fixture.project.id, { mode: 'app' });
    await renderEditor(fixture);
    await screen.findByText('This sheet is empty');
    source.setTable(filledTable);

    await pressButton('Try again');

    expect(await screen.findByTestId('editor-preview')).toBeOnTheScreen();
  });

  test('says that the project was removed', async () => {
    const fixture = await arrangeProject();
    await deleteProject(fixture.services, fixture.project.id);

    await renderEditor(fixture);

    expect(await screen.findByText('Project removed')).toBeOnTheScreen();
  });

  test('asks for a connection when an offline device lacks the project', async () => {
    const services = await createSignedInServices();
    onlineManager.setOnline(false);

    await renderEditor({ services, project: createProject() });

    expect(await screen.findByText(/This project isn't on this phone/)).toBeOnTheScreen();
  });
});

describe('roles and plans', () => {
  test('tells a viewer that the project is read-only', async () => {
    await renderEditor(await arrangeProject({ role: 'viewer' }));

    expect(await screen.findByText('View only')).toBeOnTheScreen();
  });

  test('tells an editor without source access to ask the owner', async () => {
    const { services } = await openEditor('Data', { role: 'editor', isPremium: true });
    services.source.failWith('noAccess');

    await pressButton('Refresh data');

    await waitFor(() => expect(queryPreviewText('Ask owner for source access')).not.toBeNull());
  });

  test('does not let an editor change the sheet', async () => {
    await openEditor('Data', { role: 'editor' });

    expect(screen.getByText('Only the owner can change it')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Sheet/ })).not.toBeOnTheScreen();
  });

  test('tells an editor that the owner needs Premium', async () => {
    await openEditor('Layout', { role: 'editor' });

    await pressButton('Add view');

    expect(screen.getByText(/Ask the project's owner to upgrade/)).toBeOnTheScreen();
  });

  test('adds a second view after the purchase of Premium', async () => {
    await openEditor('Layout');
    await pressButton('Add view');

    await pressButton('Unlock Premium');

    expect(await screen.findByRole('button', { name: 'Options for View 2' })).toBeOnTheScreen();
  });

  test('opens the photo library after the purchase of Premium', async () => {
    await openEditor('Style');
    await pressButton(/^Choose a photo/);

    await pressButton('Unlock Premium');

    await waitFor(() => expect(pickBackgroundPhoto).toHaveBeenCalledTimes(1));
  });

  test('selects 15 minutes after the purchase of Premium', async () => {
    await openEditor('Data');
    await pressButton(/^Reload interval/);
    await pressControl('radio', /^Every 15 minutes/);

    await pressButton('Unlock Premium');

    expect(await screen.findByText('Every 15 minutes')).toBeOnTheScreen();
  });
});
