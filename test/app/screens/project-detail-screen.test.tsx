import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { putProject } from '@/dev/api-requests';
import { MAX_NAME_LENGTH, MAX_WIDGET_COUNT } from '@/engine/configuration-limits';
import { en } from '@/locales/en';
import { getConfiguration } from '@/services/projects/project-operations';
import {
  createMapping,
  createProject,
  createView,
  createWidget,
} from '@/test/factories/configuration';
import { fillFields, pressButton } from '@/test/support/interactions';
import { createCollaborator, createDevice } from '@/test/support/project-devices';
import { pressControl } from '@/test/support/render-editor';
import {
  addAppServices,
  createProjectOwner,
  renderProjectDetail,
} from '@/test/support/render-project';

function createWidgets(length: number) {
  return Array.from({ length }, (_, index) => createWidget({ name: `Widget ${index + 1}` }));
}

describe('a project that is not on the device', () => {
  test('opens once the pull has fetched it', async () => {
    const device = addAppServices(await createDevice());
    const { id } = await putProject(device.client, getConfiguration(createProject()));

    await renderProjectDetail({ ...device, projectId: id });

    expect(await screen.findByText('Household › Tasks')).toBeOnTheScreen();
  });

  test('is reported as removed when the server lacks it too', async () => {
    await renderProjectDetail(addAppServices(await createDevice()));

    expect(await screen.findByText('Project removed')).toBeOnTheScreen();
  });

  test('asks for a connection while offline', async () => {
    const device = addAppServices(await createDevice());
    onlineManager.setOnline(false);

    await renderProjectDetail(device);

    expect(await screen.findByText(/This project isn't on this phone/)).toBeOnTheScreen();
  });
});

test('the header names the project once its large title has scrolled away', async () => {
  await renderProjectDetail(await createProjectOwner());
  await screen.findByText(/rows · updated/);

  fireEvent.scroll(screen.getByTestId('widget-list'), {
    nativeEvent: {
      contentOffset: { y: 200 },
      contentSize: { height: 1200 },
      layoutMeasurement: { height: 800 },
    },
  });

  expect(screen.getAllByRole('heading', { name: 'Home' })).toHaveLength(2);
});

describe('a widget with a missing column', () => {
  const widgets = [
    createWidget({ views: [createView({ mappings: [createMapping('title', 'Chore')] })] }),
  ];

  test('names the column', async () => {
    await renderProjectDetail(await createProjectOwner({ widgets }));

    expect(
      await screen.findByText('This column is no longer in the source: Chore'),
    ).toBeOnTheScreen();
  });

  test('leads to its replacement in the editor', async () => {
    await renderProjectDetail(await createProjectOwner({ widgets }));

    await pressButton('Fix widget');

    expect(await screen.findByRole('button', { name: 'Replace it everywhere' })).toBeOnTheScreen();
  });
});

describe('widgets', () => {
  test('Add to home requests a placement of that widget and size', async () => {
    const owner = await createProjectOwner();
    await renderProjectDetail(owner);

    await pressButton('Add to home: Home to-do');

    const reference = { projectId: owner.projectId, widgetId: owner.widgets[0].id };
    expect(owner.services.homeScreen.requestPlacement).toHaveBeenCalledWith(reference, 'medium');
  });

  test('Add to home explains the steps when the system cannot place a widget', async () => {
    const owner = await createProjectOwner();
    jest.mocked(owner.services.homeScreen.requestPlacement).mockResolvedValue(false);
    await renderProjectDetail(owner);

    await pressButton('Add to home: Home to-do');

    expect(await screen.findByRole('heading', { name: 'How to add a widget' })).toBeOnTheScreen();
  });

  test('a copy gets a name within the length limit', async () => {
    const name = 'x'.repeat(MAX_NAME_LENGTH);
    const owner = await createProjectOwner({ widgets: [createWidget({ name })] });
    await renderProjectDetail(owner);

    await pressButton(/^Duplicate/);

    const copyName = `Copy of ${name}`.slice(0, MAX_NAME_LENGTH);
    await waitFor(() => expect(owner.fetchWidgetNames()).resolves.toEqual([name, copyName]));
  });

  test('a widget is deleted after a confirmation', async () => {
    const owner = await createProjectOwner({ widgets: createWidgets(2) });
    await renderProjectDetail(owner);
    await pressButton('Delete: Widget 1');

    await pressButton('Delete widget');

    await waitFor(() => expect(owner.fetchWidgetNames()).resolves.toEqual(['Widget 2']));
  });

  test.each(['New widget', 'Duplicate: Widget 1'])(
    '"%s" opens the paywall for a third widget',
    async (buttonName) => {
      await renderProjectDetail(await createProjectOwner({ widgets: createWidgets(2) }));

      await pressButton(buttonName);

      expect(await screen.findByRole('button', { name: 'Unlock Premium' })).toBeOnTheScreen();
    },
  );

  test("an editor is told that a third widget needs the owner's upgrade", async () => {
    const owner = await createProjectOwner({ widgets: createWidgets(2) });
    await renderProjectDetail(addAppServices(await createCollaborator(owner, 'editor')));

    await pressButton('New widget');

    expect(await screen.findByText(/Ask the project's owner to upgrade/)).toBeOnTheScreen();
  });

  test("a widget beyond the API's limit is refused", async () => {
    await renderProjectDetail(
      await createProjectOwner({ widgets: createWidgets(MAX_WIDGET_COUNT) }),
    );

    await pressButton('New widget');

    expect(await screen.findByText(/up to 50 widgets/)).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  async function openMenu() {
    const owner = await createProjectOwner();
    await renderProjectDetail(owner);
    await pressButton('Project options');
    return owner;
  }

  test('renames the project', async () => {
    const { fetchServerProject } = await openMenu();
    await pressButton('Rename project');
    fillFields({ Name: ' Errands ' });

    await pressButton('Done');

    await waitFor(() => expect(fetchServerProject()).resolves.toMatchObject({ name: 'Errands' }));
  });

  test('changes the reload interval', async () => {
    const { fetchServerProject } = await openMenu();
    await pressButton(/Reload interval/);

    await pressControl('radio', 'Daily');

    await waitFor(() =>
      expect(fetchServerProject()).resolves.toMatchObject({ reloadMinutes: 1440 }),
    );
  });

  test('opens the source', async () => {
    await openMenu();

    await pressButton('Open in Google Sheets');

    await waitFor(() =>
      expect(Linking.openURL).toHaveBeenCalledWith('https://source.test/household'),
    );
  });

  test('deletes the project and returns to Projects', async () => {
    await openMenu();
    await pressButton('Delete project');

    await pressButton('Delete project');

    expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  });

  test('reports a change that the device could not store', async () => {
    const { services } = await openMenu();
    await pressButton(/Reload interval/);
    jest.spyOn(services.fileStorage, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('radio', 'Daily');

    expect(await screen.findByText(en.errors.storage)).toBeOnTheScreen();
  });
});

test('a viewer has no control that changes the project', async () => {
  const viewer = addAppServices(await createCollaborator(await createProjectOwner(), 'viewer'));
  await renderProjectDetail(viewer);

  await pressButton('Project options');

  const editingLabels = /^(Edit|Duplicate|Delete|New widget|Rename|Reload interval)/;
  const options = { name: editingLabels, includeHiddenElements: true };
  expect(screen.queryAllByRole('button', options).length).toBe(0);
  expect(screen.getByText(/You can view this project/)).toBeOnTheScreen();
});
