import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppServices } from '@/services/app-services';
import { registerBackgroundRefresh } from '@/services/device/background-refresh';
import { createFakeAppServices } from '@/test/fakes/app-services';
import { createWidgetFixture } from '@/test/support/widget-fixture';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));

function runBackgroundTask(services: AppServices) {
  jest.clearAllMocks();
  registerBackgroundRefresh(services);
  const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0];
  return runTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

test('registers one task at the shortest reload interval', async () => {
  await runBackgroundTask(createFakeAppServices());

  expect(jest.mocked(registerTaskAsync).mock.calls).toEqual([
    [expect.any(String), { minimumInterval: 15 }],
  ]);
});

test('fetches only the project that is due', async () => {
  const fixture = await createWidgetFixture({ reloadMinutes: 15 });
  const sixHourProject = await fixture.addProject({ reloadMinutes: 360 });
  fixture.advanceMinutes(15);

  await runBackgroundTask(createFakeAppServices(fixture.services));

  expect(fixture.network.requestUrls.join()).toContain(fixture.sheet.sourceRef);
  expect(fixture.network.requestUrls.join()).not.toContain(sixHourProject.sheet.sourceRef);
});

test('redraws the widgets and reports the error when the refresh throws', async () => {
  const services = createFakeAppServices();
  jest.spyOn(services.fileStorage, 'readFile').mockRejectedValue(new Error('EIO'));

  await runBackgroundTask(services);

  expect(services.homeScreen.redrawWidgets).toHaveBeenCalled();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(new Error('EIO'));
});
