import type { LocaleSettings } from '@/locales/device-locale';
import type { FakePlatformServices } from '@/test/fakes/platform-services';
import type { HostCalls, HostErrorCode } from '@/widgets/ios/call-host';

interface HostReply {
  readonly errorCode: HostErrorCode | null;
  readonly resultJson: string;
  readonly body: string | null;
}

type HostHandlers = {
  [Name in keyof HostCalls]: (
    input: HostCalls[Name]['input'],
    body: string | null,
  ) => Promise<{ result?: HostCalls[Name]['result']; body?: string | null } | void>;
};

function createHandlers(
  platform: FakePlatformServices,
  localeSettings: LocaleSettings,
): HostHandlers {
  const { http, fileStorage, secureStorage, imageCache, clock } = platform;
  return {
    getLocaleSettings: async () => ({ result: localeSettings }),
    sleep: ({ durationMs }) => clock.sleep(durationMs),
    sendRequest: async ({ request: { method, url, headers } }, body) => {
      const options = { responseType: 'text', validateStatus: null } as const;
      const response = await http.request({ method, url, headers, data: body, ...options });
      const responseHeaders = Object.fromEntries(Object.entries(response.headers));
      return { result: { status: response.status, headers: responseHeaders }, body: response.data };
    },
    readFile: async ({ name }) => ({ body: await fileStorage.readFile(name) }),
    writeFile: ({ name }, body) => fileStorage.writeFile(name, body ?? ''),
    createFileExclusively: async ({ name }, body) => ({
      result: await fileStorage.createFileExclusively(name, body ?? ''),
    }),
    deleteFile: ({ name }) => fileStorage.deleteFile(name),
    listFiles: async () => ({ result: await fileStorage.listFiles() }),
    getSecureItem: async ({ key }) => ({ body: await secureStorage.getItem(key) }),
    setSecureItem: ({ key }, body) => secureStorage.setItem(key, body ?? ''),
    deleteSecureItem: ({ key }) => secureStorage.deleteItem(key),
    saveImage: async ({ key, request, ...limits }) => ({
      result: await imageCache.saveImage(key, { ...request, ...limits }),
    }),
    getImageUri: async ({ key }) => ({ body: await imageCache.getImageUri(key) }),
    deleteImage: ({ key }) => imageCache.deleteImage(key),
    listImageKeys: async () => ({ result: await imageCache.listImageKeys() }),
  };
}

/** Answers the script's host calls from `platform`, as ScriptHost.swift does on a phone. */
export function createFakeScriptHost(
  platform: FakePlatformServices,
  localeSettings: LocaleSettings = { languageTag: platform.locale },
) {
  const handlers = createHandlers(platform, localeSettings);
  return async (callJson: string, body: string | null): Promise<HostReply> => {
    const [[name, input]] = Object.entries<never>(JSON.parse(callJson));
    try {
      const reply = await handlers[name as keyof HostCalls](input, body);
      const resultJson = JSON.stringify(reply?.result ?? null);
      return { errorCode: null, resultJson, body: reply?.body ?? null };
    } catch {
      return { errorCode: 'failed', resultJson: 'null', body: null };
    }
  };
}
