import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';

import { DEFAULT_STYLE } from '@/engine/configuration';
import { usePendingWriteCount } from '@/hooks/use-pending-write-count';
import { useFullSnapshot } from '@/hooks/use-snapshot';
import { useWidgetData } from '@/hooks/use-widget-data';
import { useWidgetImages } from '@/hooks/use-widget-images';
import { useWidgetScene } from '@/hooks/use-widget-scene';
import { storeBackgroundImage } from '@/services/sync/background-images';
import * as toastStore from '@/stores/toast-store';
import {
  createMapping,
  createProject,
  createView,
  createWidget,
} from '@/test/factories/configuration';
import { createTable, getColumnNames, getColumnValues } from '@/test/factories/table';
import { renderSyncHook } from '@/test/support/render-sync-hook';
import { createRefreshedDevice } from '@/test/support/sync-devices';

const VIEW = createView({
  mappings: [createMapping('title', 'Task'), createMapping('checkbox', 'Done', 'checkbox')],
});
const TOGGLE = { type: 'toggleCell', viewId: VIEW.id, rowId: 'row-1', slot: 'checkbox' } as const;
const EDITED_TABLE = createTable({ Task: ['Call the bank'], Done: [false] });

async function createWidgetDevice() {
  const device = await createRefreshedDevice({ views: [VIEW] });
  const widget = createWidget({ id: device.reference.widgetId, views: [VIEW] });
  return { device, widget, project: createProject({ id: device.projectId, widgets: [widget] }) };
}

test('a toggle shows while the source is unreachable', async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.failWith('timeout');
  const { result } = renderSyncHook(device, () => useWidgetData(project, widget));

  act(() => result.current.onAction(TOGGLE));

  await waitFor(() => expect(result.current.table?.rows[0].cells.Done).toBe(true));
});

test('a refused toggle says why', async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.failWith('cellComputed');
  const showToast = jest.spyOn(toastStore, 'showToast').mockImplementation();
  const { result } = renderSyncHook(device, () => useWidgetData(project, widget));

  act(() => result.current.onAction(TOGGLE));

  await waitFor(() =>
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('formula'), 'error'),
  );
});

test('a toggle that was refused in the app reverts and leaves no warning on the widget', async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.failWith('rowAmbiguous');
  const showToast = jest.spyOn(toastStore, 'showToast').mockClear().mockImplementation();
  const { result } = renderSyncHook(device, () => useWidgetData(project, widget));

  act(() => result.current.onAction(TOGGLE));

  await waitFor(() => expect(showToast).toHaveBeenCalled());
  await waitFor(() => expect(result.current.warning).toBeNull());
  expect(result.current.table?.rows[0].cells.Done).toBe(false);
});

test('an unsent toggle is counted for the sign-out warning', async () => {
  const { device } = await createWidgetDevice();
  device.source.failWith('timeout');
  await device.tapWidget(TOGGLE);

  const { result } = renderSyncHook(device, () => usePendingWriteCount(true));

  await waitFor(() => expect(result.current).toBe(1));
});

test('a column named __proto__ keeps its cells after a refresh', async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.setTable(createTable({ Task: ['Mop'], ['__proto__']: ['Hall'] }));
  await device.refreshInApp();
  const { result } = renderSyncHook(device, () => useWidgetData(project, widget));
  await waitFor(() => expect(result.current.isPending).toBe(false));
  device.source.setTable(createTable({ Task: ['Mop'], ['__proto__']: ['Attic'] }));

  act(() => result.current.onAction({ type: 'refresh' }));

  await waitFor(() =>
    expect(getColumnValues(result.current.table?.rows ?? [], '__proto__')).toEqual(['Attic']),
  );
});

test('the app shows the rows of a later background refresh', async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.setTable(EDITED_TABLE);
  await device.refreshInBackground();

  const { result } = renderSyncHook(device, () => useWidgetData(project, widget));

  await waitFor(() => expect(result.current.result?.rows[0].cells.Task).toBe('Call the bank'));
});

test('the editor keeps every column after a background refresh', async () => {
  const { device, project } = await createWidgetDevice();
  await device.refreshInBackground();

  const { result } = renderSyncHook(device, () => useFullSnapshot(project).data);

  await waitFor(() =>
    expect(result.current && getColumnNames(result.current.table)).toEqual(['Task', 'Due', 'Done']),
  );
});

test("a tap on a scene's footer loads the new rows", async () => {
  const { device, project, widget } = await createWidgetDevice();
  device.source.setTable(EDITED_TABLE);
  const { result } = renderSyncHook(device, () => useWidgetScene(project, widget, 'light'));

  act(() => result.current.onAction({ type: 'refresh' }));

  await waitFor(() =>
    expect(result.current.scene?.accessibilitySummary).toContain('Call the bank'),
  );
});

test("the editor's preview gets a picked background image before it is saved", async () => {
  const { device } = await createWidgetDevice();
  const bgImageUri = await storeBackgroundImage(device.services, {
    imageId: randomUUID(),
    base64: 'SlBFRw==',
  });
  const view = createView({ style: { ...DEFAULT_STYLE, bgImageUri } });

  const { result } = renderSyncHook(device, () => useWidgetImages(view, null));

  await waitFor(() => expect([...result.current.keys()]).toEqual([bgImageUri]));
});
