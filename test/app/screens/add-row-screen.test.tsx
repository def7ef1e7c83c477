import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { View } from '@/engine/configuration';
import type { Table } from '@/engine/table/table';
import { SourceError } from '@/services/sources/source-error';
import { refreshProject } from '@/services/sync/refresh-project';
import { createMapping } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { fillFields, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/render-app';
import { arrangeProject, pressControl } from '@/test/support/render-editor';

const TABLE: Table = {
  columns: [
    { name: 'Task', type: 'text' },
    { name: 'Cost (est.)', type: 'number' },
    { name: 'List', type: 'text', options: ['Home', 'Errands'] },
    { name: 'Due', type: 'date' },
  ],
  rows: [],
};
const TAGGED_TABLE: Table = {
  columns: [
    { name: 'Task', type: 'text' },
    { name: 'Tags', type: 'text', options: ['Home', 'Urgent', 'Work'], isMultiSelect: true },
  ],
  rows: [],
};
const UNCONFIRMED_ERROR = new SourceError('unconfirmed', 'The append request timed out');

async function openForm(table = TABLE, view?: Partial<View>) {
  const { services, project } = await arrangeProject({ table, view });
  await renderApp(services, { name: 'AddRow', params: { projectId: project.id } });
  await screen.findByLabelText('Task');
  return { source: services.source, appendRow: jest.spyOn(services.source, 'appendRow') };
}

test("adds the typed and chosen values, with today's date", async () => {
  const { source } = await openForm();
  fillFields({ Task: 'Refund', 'Cost (est.)': '12,50' });
  await pressButton('Plus or minus: Cost (est.)');
  await pressButton('Errands');

  await pressButton('Add row');

  expect(await screen.findByText('Row added')).toBeOnTheScreen();
  expect(source.getTable().rows[0].cells).toEqual({
    Task: 'Refund',
    'Cost (est.)': -12.5,
    List: 'Errands',
    Due: '2027-01-09',
  });
});

test('a select column keeps only the last chosen option', async () => {
  await openForm();
  await pressButton('Home');

  await pressButton('Errands');

  expect(screen.getByRole('button', { name: 'List, Errands' })).toBeOnTheScreen();
});

test('adds every chosen option of a multi-select column', async () => {
  const { source } = await openForm(TAGGED_TABLE);
  await pressButton('Work');
  await pressButton('Home');

  await pressButton('Add row');

  await screen.findByText('Row added');
  expect(source.getTable().rows[0].cells.Tags).toBe('Home, Work');
});

test("a multi-select column's sheet stays open for a second option", async () => {
  await openForm(TAGGED_TABLE);
  await pressButton('Tags, None');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Home' }));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Urgent' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('takes stars for a column that a view shows as a rating', async () => {
  const { source } = await openForm(createTable({ Task: ['Mop', 'Dust'], Effort: [3, 1] }), {
    mappings: [createMapping('title', 'Task'), createMapping('value', 'Effort', 'rating')],
  });
  await pressControl('radio', '4 out of 5 stars');

  await pressButton('Add row');

  await screen.findByText('Row added');
  expect(source.getTable().rows.at(-1)?.cells.Effort).toBe(4);
});

test('takes a date from the calendar', async () => {
  const { source } = await openForm();
  await pressButton(/^Due/);
  fireEvent(screen.getByTestId('day-picker'), 'valueChange', {}, new Date(2027, 2, 14));

  await pressButton('Add row');

  await screen.findByText('Row added');
  expect(source.getTable().rows[0].cells.Due).toBe('2027-03-14');
});

test.each([
  [{ 'Cost (est.)': '1.2.3' }, 'Enter a number, such as 12.5.'],
  [{}, 'Fill in at least one field.'],
])('refuses %j with %p', async (values, expectedMessage) => {
  const { appendRow } = await openForm();
  fillFields(values);

  await pressButton('Add row');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(appendRow).not.toHaveBeenCalled();
});

test('a double tap adds one row', async () => {
  const { appendRow } = await openForm();
  fillFields({ Task: 'Mop' });
  const button = screen.getByRole('button', { name: 'Add row' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Row added');
  expect(appendRow).toHaveBeenCalledTimes(1);
});

test.each([
  ['noAccess', /doesn't have permission/],
  ['signInNeeded', 'Sign in to Google Sheets'],
  ['unconfirmed', 'The row may have been added'],
] as const)('keeps the typed text after the failure %s', async (code, expectedMessage) => {
  const { source } = await openForm();
  fillFields({ Task: 'Mop' });
  source.failWith(code);

  await pressButton('Add row');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Mop');
});

test('repeats an unconfirmed append only after a check and a confirmation', async () => {
  const { appendRow } = await openForm();
  appendRow.mockRejectedValueOnce(UNCONFIRMED_ERROR);
  fillFields({ Task: 'Mop' });
  await pressButton('Add row');
  await screen.findByText("The row isn't there yet");
  await pressButton('Add row');
  expect(appendRow).toHaveBeenCalledTimes(1);

  await pressButton('Add it again');

  await screen.findByText('Row added');
  expect(appendRow).toHaveBeenCalledTimes(2);
});

test('reports the failure of a refresh that Widget Detail had started', async () => {
  const { services, project } = await arrangeProject();
  await refreshProject(services, project.id, { mode: 'background' });
  let rejectFetch: (error: Error) => void;
  const fetchRows = jest
    .spyOn(services.source, 'fetchRows')
    .mockReturnValue(new Promise((_resolve, reject) => (rejectFetch = reject)));
  const params = { projectId: project.id, widgetId: project.widgets[0].id };
  await renderApp(services, { name: 'WidgetDetail', params });
  await waitFor(() => expect(fetchRows).toHaveBeenCalled());
  await pressButton('Add a row');

  await act(async () => rejectFetch(new SourceError('unavailable', 'The request timed out')));

  expect(await screen.findByText("Can't reach Google Sheets")).toBeOnTheScreen();
});

test('cannot submit while offline', async () => {
  await openForm();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Add row' })).toBeDisabled();
});

test('asks before typed text is dropped', async () => {
  await openForm();
  fillFields({ Task: 'Mop' });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
