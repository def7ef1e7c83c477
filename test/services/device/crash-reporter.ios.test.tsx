import { recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '@/services/device/crash-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => 'crashlytics',
  recordError: jest.fn(),
}));

test('reports an error without its message', () => {
  createCrashlyticsReporter().reportError(new TypeError('Bearer secret-token'));

  expect(recordError).toHaveBeenCalledWith(
    'crashlytics',
    expect.objectContaining({ message: 'TypeError' }),
  );
});

test("removes an uncaught error's message before the Crashlytics handler receives it", () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Salary 52000'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'RangeError' }),
    true,
  );
});
