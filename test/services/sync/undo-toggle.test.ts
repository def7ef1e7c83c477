import { handleWidgetAction } from '@/services/sync/handle-widget-action';
import { getNextRefreshTime } from '@/services/sync/refresh-schedule';
import { createFilter, createView } from '@/test/factories/configuration';
import { createTable, getColumnValues } from '@/test/factories/table';
import {
  createListDevice,
  listWrittenValues,
  loadCheckboxLabels,
  MAPPINGS,
  TABLE,
  TOGGLE_MILK,
  VIEW,
} from '@/test/support/checklist-device';
import { createRefreshedDevice } from '@/test/support/sync-devices';

const OPEN_ITEMS = { filters: [createFilter('Done', 'unchecked')] };

test('a second tap writes the previous value', async () => {
  const device = await createListDevice();
  await device.tapWidget(TOGGLE_MILK);

  await device.tapWidget(TOGGLE_MILK);

  expect(listWrittenValues(device)).toEqual([true, false]);
});

test('two simultaneous taps cancel out', async () => {
  const device = await createListDevice();

  await Promise.all([device.tapWidget(TOGGLE_MILK), device.tapWidget(TOGGLE_MILK)]);

  expect(getColumnValues(device.source.getTable().rows, 'Done')).toEqual([false, false]);
});

test.each([
  [1, ['Untick Milk', 'Tick Eggs']],
  [6, ['Tick Eggs']],
])(
  '%i minutes after a row left the filter, a reload shows %j',
  async (minuteCount, expectedLabels) => {
    const device = await createListDevice(OPEN_ITEMS);
    await device.tapWidget(TOGGLE_MILK);
    device.advanceMinutes(minuteCount);

    await device.refreshInBackground();

    expect(await loadCheckboxLabels(device)).toEqual(expectedLabels);
  },
);

test('the widget wakes up when the undo window ends', async () => {
  const device = await createListDevice(OPEN_ITEMS);

  await device.tapWidget(TOGGLE_MILK);

  expect(await getNextRefreshTime(device.services, device.projectId)).toEqual(
    new Date(2027, 0, 9, 9, 47),
  );
});

test('another view shows the toggled row at once', async () => {
  const doneView = createView({ mappings: MAPPINGS, filters: [createFilter('Done', 'checked')] });
  const device = await createRefreshedDevice({
    table: TABLE,
    views: [{ ...VIEW, ...OPEN_ITEMS }, doneView],
  });
  await device.tapWidget(TOGGLE_MILK);

  await device.tapWidget({ type: 'selectView', viewId: doneView.id });

  expect(await loadCheckboxLabels(device)).toEqual(['Untick Milk']);
});

test.each(['2027-01-05', null])(
  'a task last done on %s gets today, then that value again',
  async (lastDone) => {
    const table = createTable({
      Task: ['Water', 'Dust'],
      Last: [lastDone, '2027-01-01'],
      Every: [3, 7],
    });
    const recurrence = { kind: 'interval', dateColumn: 'Last', intervalColumn: 'Every' } as const;
    const device = await createListDevice({ mappings: [MAPPINGS[0]], recurrence }, table);
    await device.tapWidget(TOGGLE_MILK);
    device.advanceMinutes(60);
    await device.refreshInBackground();

    await device.tapWidget(TOGGLE_MILK);

    expect(listWrittenValues(device)).toEqual(['2027-01-09', lastDone]);
  },
);

test.each([
  ['In progress', 'In progress'],
  ['no', false],
  [null, false],
])('the undo of a checkbox cell that held %j writes %j', async (cellValue, expectedValue) => {
  const table = createTable({ Task: ['Milk', 'Eggs'], Done: [cellValue, 'yes'] });
  const device = await createListDevice({}, table);
  await device.tapWidget(TOGGLE_MILK);

  await device.tapWidget(TOGGLE_MILK);

  expect(listWrittenValues(device)).toEqual([true, expectedValue]);
});

test('an undo in the app does not overtake a write that outlasts the lease', async () => {
  const { services, reference, source, clock, updateCell } = await createListDevice();
  const options = { mode: 'app', redraw: async () => undefined } as const;
  const tapInApp = () => handleWidgetAction(services, reference, TOGGLE_MILK, options);
  let undo = Promise.resolve();
  updateCell.mockImplementationOnce(async (...updateArguments) => {
    undo = tapInApp();
    await clock.sleep(60_000);
    await source.updateCell(...updateArguments);
  });

  await tapInApp();
  await undo;

  expect(getColumnValues(source.getTable().rows, 'Done')).toEqual([false, false]);
});
