import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/services/app-services';
import { redactError } from '@/services/device/redact-error';

/** For builds without the Firebase files. */
export const disabledCrashReporter: CrashReporter = { reportError: () => undefined };

export function createCrashlyticsReporter(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- throws unless it is linked
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();

  // getCrashlytics installs a handler that would send the message of every uncaught error.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return { reportError: (error) => firebase.recordError(crashlytics, redactError(error)) };
}
