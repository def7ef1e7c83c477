import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { DeviceEventEmitter, Platform } from 'react-native';

import { runPipeline } from '@/engine/pipeline/run-pipeline';
import {
  createFilter,
  createFormat,
  createMapping,
  createSort,
} from '@/test/factories/configuration';
import { createSheetTable, createTable } from '@/test/factories/table';
import { fillFields, pressButton } from '@/test/support/interactions';
import {
  openEditor,
  pressControl,
  queryPreviewText,
  saveDraft,
} from '@/test/support/render-editor';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));
jest.mock('@/engine/pipeline/run-pipeline', () => {
  const pipeline = jest.requireActual('@/engine/pipeline/run-pipeline');
  return { ...pipeline, runPipeline: jest.fn(pipeline.runPipeline) };
});

const CHECKLIST = {
  mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
};

describe('preview', () => {
  test('toggles a checkbox without writing to the source', async () => {
    const { services } = await openEditor('Layout', { view: CHECKLIST });

    await pressButton('Tick Pay rent');

    expect(screen.getByRole('button', { name: 'Untick Pay rent' })).toBeOnTheScreen();
    expect(services.source.getTable().rows[0].cells.Done).toBe(false);
  });

  test('keeps a toggled row in a filtered view, so that a second tap undoes it', async () => {
    await openEditor('Layout', {
      view: { ...CHECKLIST, filters: [createFilter('Done', 'unchecked')] },
    });
    await pressButton('Tick Pay rent');

    await pressButton('Untick Pay rent');

    expect(screen.getByRole('button', { name: 'Tick Pay rent' })).toBeOnTheScreen();
  });

  test("speaks a speech cell in the mapping's language", async () => {
    await openEditor('Data');
    await pressButton(/^Title/);
    await pressControl('radio', 'Speech');
    await pressButton(/^Spoken language/);
    await pressControl('radio', 'Français');

    await pressButton('Read aloud: Buy milk');

    expect(speak).toHaveBeenCalledWith(
      'Buy milk',
      expect.objectContaining({ language: Platform.OS === 'android' ? 'fr' : 'fr-FR' }),
    );
  });

  test('shows a style edit without running the pipeline again', async () => {
    await openEditor('Style');
    await pressControl('radio', 'Rounded');
    jest.mocked(runPipeline).mockClear();

    await pressControl('radio', 'Teal');

    expect(queryPreviewText('Pay rent')).toHaveStyle({ color: '#FFFFFF' });
    expect(runPipeline).not.toHaveBeenCalled();
  });
});

describe('Layout tab', () => {
  test('adds and renames a view', async () => {
    const { services } = await openEditor('Layout', { isPremium: true });
    await pressButton('Add view');
    await pressButton('Options for View 2');
    await pressButton('Rename');
    fillFields({ Name: ' Week ' });
    await pressButton('Done');

    const { project } = await saveDraft(services);

    expect(project.widgets[0].views.map(({ name }) => name)).toEqual(['All', 'Week']);
  });

  test.each([
    ['Enter a name.', '  '],
    ['Use 80 characters or fewer.', 'a'.repeat(81)],
  ])('refuses a widget name with "%s"', async (message, name) => {
    await openEditor('Layout');
    await pressButton(/^Name/);
    fillFields({ Name: name });

    await pressButton('Done');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('Data tab', () => {
  async function startFilter(column: RegExp, operator: string) {
    const fixture = await openEditor('Data');
    await pressButton(/^Add filter/);
    await pressControl('radio', column);
    await pressButton(/^Condition/);
    await pressControl('radio', operator);
    return fixture;
  }

  test('counts the rows that match a suggested value before the filter is added', async () => {
    await startFilter(/^Task/, 'is');

    await pressButton('Buy milk');

    expect(screen.getByText('1 of 3 rows')).toBeOnTheScreen();
  });

  test('counts the rows whose dates have no year', async () => {
    await openEditor('Data', {
      table: createTable({ Task: ['Mop', 'Dust'], Due: ['9 Jan', '20 Mar'] }),
      view: { filters: [createFilter('Due', 'today')] },
    });

    expect(screen.getByText('1 of 2 rows')).toBeOnTheScreen();
  });

  test('refuses a date that has two readings', async () => {
    await startFilter(/^Due/, 'is after');
    fillFields({ 'Date (year-month-day)': '03/02/2027' });

    await pressButton('Done');

    expect(screen.getByText(/^Start with the year/)).toBeOnTheScreen();
  });

  test('stores a day from the calendar as an ISO date', async () => {
    const { services } = await startFilter(/^Due/, 'is after');
    await pressButton('Calendar');
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 1, 3));
    await pressButton('Done');

    const { view } = await saveDraft(services);

    expect(view.filters).toMatchObject([{ column: 'Due', op: 'gt', value: '2027-02-03' }]);
  });

  test("hides the rule's column while the keyboard is open", async () => {
    await startFilter(/^Task/, 'is');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));
    const columnRow = screen.queryByRole('button', { name: /^Column/ });
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(columnRow).toBeNull();
  });

  test('keeps the other suggestions after one is chosen', async () => {
    await startFilter(/^Task/, 'is');

    await pressButton('Buy milk');

    expect(screen.getByRole('button', { name: 'Pay rent', selected: false })).toBeOnTheScreen();
  });

  test('asks for the value of a filter that has none', async () => {
    await startFilter(/^Task/, 'contains');

    await pressButton('Done');

    expect(screen.getByText('Enter a value.')).toBeOnTheScreen();
  });

  test("words a checkbox column's sample as Yes or No", async () => {
    await openEditor('Data');

    await pressButton(/^Add filter/);

    expect(await screen.findByText('Checkbox · No')).toBeOnTheScreen();
  });

  test('suggests the column that is named like an interval for a repeating task', async () => {
    const table = createTable({ Task: ['Mop'], Due: ['2027-01-09'], Cost: [12], Every: [7] });
    const { services } = await openEditor('Data', { table });
    await pressButton(/^Repeat/);

    await pressControl('radio', /^Every few days/);

    const { view } = await saveDraft(services);
    expect(view.recurrence?.intervalColumn).toBe('Every');
  });

  test('moves every use of a missing column to another', async () => {
    const { services } = await openEditor('Data', {
      view: { mappings: [createMapping('title', 'Chore')], sorts: [createSort('Chore')] },
    });
    expect(screen.getAllByText('Chore: missing column')).toHaveLength(2);
    await pressButton('Replace it everywhere');
    await pressControl('radio', /^Task/);

    const { view } = await saveDraft(services);

    expect(view).toMatchObject({ mappings: [{ column: 'Task' }], sorts: [{ column: 'Task' }] });
  });

  test('gives precedence to a colour rule that is moved up', async () => {
    const formats = [
      createFormat('Task', 'notEmpty', null, '#155E9C'),
      createFormat('Task', 'contains', 'rent', '#C2342A'),
    ];
    await openEditor('Data', { view: { formats } });

    await pressButton('Move up: Task contains rent');

    expect(queryPreviewText('Pay rent')).toHaveStyle({ color: '#C2342A' });
  });

  test('allows no more than 20 sorts', async () => {
    await openEditor('Data', {
      view: { sorts: Array.from({ length: 20 }, () => createSort('Due')) },
    });

    expect(screen.getByRole('button', { name: /^Add sort/ })).toBeDisabled();
  });

  test('names the reading of dates that only the locale decided', async () => {
    await openEditor('Data', { table: createTable({ Task: ['03/02/2027'] }, 'en-GB') });

    expect(screen.getByText(/“Task” are read day first/)).toBeOnTheScreen();
  });

  test('says that a Total row is left out of a chart', async () => {
    await openEditor('Data', {
      table: createSheetTable([
        ['Category', 'Amount'],
        ['Food', 20],
        ['Travel', 30],
        ['Total', 50],
      ]),
      view: {
        layout: 'chart',
        mappings: [createMapping('x', 'Category'), createMapping('y', 'Amount')],
      },
    });

    expect(screen.getByText(/Your Total row is left out/)).toBeOnTheScreen();
  });

  test('draws a gauge against a typed maximum', async () => {
    await openEditor('Data', {
      table: createTable({ Saved: [300] }),
      view: { layout: 'gauge', mappings: [createMapping('value', 'Saved')] },
    });
    await pressButton(/^Fixed maximum/);
    fillFields({ Maximum: '1,200' });

    await pressButton('Done');

    expect(queryPreviewText('25%')).toBeOnTheScreen();
  });

  test('saves a chosen header row as its zero-based index', async () => {
    const { services } = await openEditor('Data');
    await pressButton(/^Header row/);
    fillFields({ 'Row number': '3' });
    await pressButton('Done');
    await screen.findByText('Row 3');

    const { project } = await saveDraft(services);

    expect(project.headerRowIndex).toBe(2);
  });

  test('keeps the header row when the user cancels after a failed read', async () => {
    const { services } = await openEditor('Data');
    services.source.failWith('timeout');
    await pressButton(/^Header row/);
    fillFields({ 'Row number': '3' });
    await pressButton('Done');
    await screen.findByText("Couldn't read your data");
    await pressButton('Cancel');

    const { project } = await saveDraft(services);

    expect(project.headerRowIndex).toBeNull();
  });

  test("shows Airtable's monthly calls for an interval", async () => {
    await openEditor('Data', { provider: 'airtable' });

    await pressButton(/^Reload interval/);

    expect(screen.getByRole('radio', { name: /^Every 6 hours/ })).toHaveTextContent(/150 calls/);
  });
});

describe('Style tab', () => {
  test('applies a typed hex colour', async () => {
    await openEditor('Style');
    await pressButton('Text');

    fillFields({ 'Hex code': '155e9c' });

    expect(queryPreviewText('Pay rent')).toHaveStyle({ color: '#155E9C' });
  });

  test('refuses an incomplete hex colour', async () => {
    await openEditor('Style');
    await pressButton('Accent');
    fillFields({ 'Hex code': '#15' });

    await pressButton('Done');

    expect(screen.getByText(/^Enter six letters or digits/)).toBeOnTheScreen();
  });
});
