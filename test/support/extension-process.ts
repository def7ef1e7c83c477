import { createContext, runInContext } from 'node:vm';

import type { LocaleSettings } from '@/locales/device-locale';
import { writeExtensionSettings } from '@/services/storage/extension-files';
import type { FakePlatformServices } from '@/test/fakes/platform-services';
import { createFakeScriptHost } from '@/test/fakes/script-host';
import type * as ScriptExports from '@/widgets/ios';
import type { HostFunction } from '@/widgets/ios/call-host';

/** Writes the file that the app writes at launch. */
export function shareSettings({ fileStorage, endpoints }: FakePlatformServices) {
  return writeExtensionSettings(fileStorage, { endpoints, fontScale: 1 });
}

/** Evaluates the bundled script in a context that has only the language's own globals. */
export function startExtensionProcess(
  script: string,
  platform: FakePlatformServices,
  localeSettings?: LocaleSettings,
) {
  const handleCall = createFakeScriptHost(platform, localeSettings);
  const hostCalls: unknown[] = [];
  const pinrowHost: HostFunction = async (callJson, body, callback) => {
    hostCalls.push(JSON.parse(callJson));
    const reply = await handleCall(callJson, body);
    callback(reply.errorCode, reply.resultJson, reply.body);
  };

  const context = createContext({ pinrowHost });
  runInContext('Date', context).now = () => platform.clock.getNow().getTime();
  runInContext(script, context);
  const scriptExports: typeof ScriptExports = context.pinrow;

  function callScript<Output>(name: keyof typeof ScriptExports, input: object = {}) {
    return new Promise<Output>((resolve, reject) => {
      scriptExports[name](JSON.stringify(input), (isSuccess, output) =>
        isSuccess ? resolve(JSON.parse(output)) : reject(new Error(output)),
      );
    });
  }

  return { callScript, hostCalls };
}
