import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { Linking, Platform } from 'react-native';

import type { View } from '@/engine/configuration';
import { refreshProject } from '@/services/sync/refresh-project';
import { createFilter, createFormat, createMapping } from '@/test/factories/configuration';
import { createAggregation } from '@/test/factories/pipeline';
import { createNames, RULE_COLOR } from '@/test/factories/scene';
import { createTable } from '@/test/factories/table';
import { pressButton } from '@/test/support/interactions';
import { mountApp, renderApp } from '@/test/support/render-app';
import { arrangeProject } from '@/test/support/render-editor';
import type { RootStackParamList } from '@/types/navigation';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));
// The real charts leave timers running. The browser tests draw them.
jest.mock('react-native-gifted-charts', () => ({
  BarChart: 'BarChart',
  LineChart: 'LineChart',
  PieChart: 'PieChart',
}));

const OPEN_TASKS: Partial<View> = {
  mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
  filters: [createFilter('Done', 'unchecked')],
};
const DECK = {
  table: createTable({ Term: ['madrugar', 'ojalá'], Meaning: ['to get up early', 'hopefully'] }),
  view: {
    layout: 'flipCard',
    mappings: [
      { ...createMapping('front', 'Term', 'speech'), speechLanguage: 'es-ES' },
      createMapping('back', 'Meaning'),
    ],
  } satisfies Partial<View>,
};

async function openDetail(
  options?: Parameters<typeof arrangeProject>[0],
  params?: Partial<RootStackParamList['WidgetDetail']>,
) {
  const { services, project } = await arrangeProject(options);
  await refreshProject(services, project.id, { mode: 'app' });
  await renderApp(services, {
    name: 'WidgetDetail',
    params: { projectId: project.id, widgetId: project.widgets[0].id, ...params },
  });
  return services;
}

async function toggleTask(name: string, isChecked: boolean) {
  const checkbox = await screen.findByRole('checkbox', { name, checked: isChecked });
  await act(async () => fireEvent.press(checkbox));
}

beforeEach(() => jest.clearAllMocks());

test('lists the rows beyond the 200 that reach a widget', async () => {
  await openDetail({ table: createTable({ Task: createNames('Task', 230) }) });

  expect(await screen.findByText('230 rows')).toBeOnTheScreen();
});

test('colours a row that matches a format rule', async () => {
  await openDetail({ view: { formats: [createFormat('Due', 'beforeToday', null, RULE_COLOR)] } });

  expect(await screen.findByText('Pay rent')).toHaveStyle({ color: RULE_COLOR });
});

test('names a mapped column that the source lacks', async () => {
  await openDetail({ view: { mappings: [createMapping('title', 'Chore')] } });

  expect(
    await screen.findByText('This column is no longer in the source: Chore'),
  ).toBeOnTheScreen();
});

test('says when a search matches nothing', async () => {
  await openDetail();

  fireEvent.changeText(await screen.findByLabelText('Search rows'), 'zebra');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('pulling down shows the current rows of the source', async () => {
  const { source } = await openDetail();
  await screen.findByText('Pay rent');
  source.setTable(createTable({ Task: ['Call the bank'] }));

  await act(async () => screen.getByTestId('row-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Call the bank')).toBeOnTheScreen();
});

test('a second toggle undoes the first, although the row no longer matches the filter', async () => {
  const { source } = await openDetail({ view: OPEN_TASKS });
  await toggleTask('Pay rent', false);
  await waitFor(() => expect(source.getTable().rows[0].cells.Done).toBe(true));

  await toggleTask('Pay rent', true);

  await waitFor(() => expect(source.getTable().rows[0].cells.Done).toBe(false));
});

test("the editor's preview shows a toggle that no refresh has followed", async () => {
  await openDetail({ view: { mappings: OPEN_TASKS.mappings } });
  await toggleTask('Pay rent', false);

  await pressButton('Edit');

  const preview = within(await screen.findByTestId('editor-preview'));
  expect(await preview.findByRole('button', { name: 'Untick Pay rent' })).toBeOnTheScreen();
});

test('a refused toggle reverts and shows the reason', async () => {
  const { source } = await openDetail({ view: OPEN_TASKS });
  source.failWith('noAccess');

  await toggleTask('Pay rent', false);

  expect(await screen.findByText(/doesn't have permission/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Pay rent' })).not.toBeChecked();
});

test("a row's sheet dials a phone number that the view does not show", async () => {
  await openDetail({
    table: createTable({ Task: ['Call the dentist'], Phone: ['020 7946 0018'] }),
  });
  await pressButton('Call the dentist');

  fireEvent.press(screen.getByRole('link', { name: 'Call 020 7946 0018' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:02079460018');
});

test("a row's sheet opens the source", async () => {
  await openDetail();
  await pressButton('Pay rent');

  await pressButton('Open in Google Sheets');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('https://source.test/'));
});

test("a speech link speaks its cell once, in the mapping's language", async () => {
  await openDetail(DECK, { speakRowId: 'row-2', speakSlot: 'front' });

  await waitFor(() => expect(speak).toHaveBeenCalledTimes(1));
  expect(speak).toHaveBeenCalledWith(
    'ojalá',
    expect.objectContaining({ language: Platform.OS === 'android' ? 'es' : 'es-ES' }),
  );
});

test('a speech link to a deleted row says so', async () => {
  const { services, project } = await arrangeProject(DECK);
  await refreshProject(services, project.id, { mode: 'app' });
  const reference = { projectId: project.id, widgetId: project.widgets[0].id };

  mountApp(services, {
    name: 'WidgetDetail',
    params: { ...reference, speakRowId: 'row-9', speakSlot: 'front' },
  });

  expect(await screen.findByText('That text is no longer in the source.')).toBeOnTheScreen();
});

test('shows a flip card instead of its widget', async () => {
  await openDetail(DECK);

  await screen.findByTestId('flip-card');

  expect(screen.queryByTestId('widget-scene')).not.toBeOnTheScreen();
});

test('flipping a card shows only its back to screen readers', async () => {
  await openDetail(DECK);
  const card = within(await screen.findByTestId('flip-card'));

  await act(async () => fireEvent.press(card.getByText('madrugar')));

  expect(await card.findByText('to get up early')).toBeOnTheScreen();
  expect(card.queryByText('madrugar')).toBeNull();
});

test.each(['bar', 'line'] as const)(
  'a %s chart shows the selected negative value',
  async (chartType) => {
    await openDetail({
      table: createTable({ Fund: ['Energy', 'World'], Gain: [-70, 160] }),
      view: {
        layout: 'chart',
        chartType,
        aggregation: createAggregation(),
        mappings: [createMapping('x', 'Fund'), createMapping('y', 'Gain')],
      },
    });

    await pressButton('Next value');

    expect(screen.getByLabelText('Energy, -70')).toBeOnTheScreen();
  },
);

test('a gauge reports its percentage', async () => {
  await openDetail({
    table: createTable({ Saved: [1800] }),
    view: { layout: 'gauge', gaugeMax: 2500, mappings: [createMapping('value', 'Saved')] },
  });

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ text: '72%' });
});

test.each([
  ['editor', 1],
  ['viewer', 0],
] as const)('a member with the role %s has %i Edit buttons', async (role, expectedCount) => {
  await openDetail({ role });
  await screen.findByText('Pay rent');

  expect(screen.queryAllByRole('button', { name: 'Edit' })).toHaveLength(expectedCount);
});

test.each([
  [{ widgetId: 'deleted' }, 'Widget removed'],
  [{ projectId: 'deleted' }, 'Project removed'],
])('a link with %j shows %p', async (params, expectedTitle) => {
  await openDetail({}, params);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
