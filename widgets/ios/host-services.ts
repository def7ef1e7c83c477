import { createDeviceLocale } from '@/locales/device-locale';
import { readExtensionSettings } from '@/services/storage/extension-files';
import type {
  Clock,
  FileStorage,
  ImageCache,
  SecureStorage,
  WidgetServices,
} from '@/services/widget-services';
import { callHost } from '@/widgets/ios/call-host';
import { createExtensionSources } from '@/widgets/ios/extension-sources';
import { encodeIllegalCharacters, hostHttpClient } from '@/widgets/ios/host-http-client';
import { EXTENSION_LIMITS } from '@/widgets/ios/refresh-limits';

export interface ExtensionServices extends WidgetServices {
  readonly fontScale: number;
}

const fileStorage: FileStorage = {
  readFile: async (name) => (await callHost('readFile', { name })).body,
  writeFile: async (name, content) => void (await callHost('writeFile', { name }, content)),
  createFileExclusively: async (name, content) =>
    (await callHost('createFileExclusively', { name }, content)).result,
  deleteFile: async (name) => void (await callHost('deleteFile', { name })),
  listFiles: async () => (await callHost('listFiles', {})).result,
};

const secureStorage: SecureStorage = {
  getItem: async (key) => (await callHost('getSecureItem', { key })).body,
  setItem: async (key, value) => void (await callHost('setSecureItem', { key }, value)),
  deleteItem: async (key) => void (await callHost('deleteSecureItem', { key })),
};

const imageCache: ImageCache = {
  saveImage: async (key, { url, headers, timeoutMs, maxPixelSize, maxByteCount }) => {
    const request = { method: 'GET', url: encodeIllegalCharacters(url), headers, timeoutMs };
    return (await callHost('saveImage', { key, request, maxPixelSize, maxByteCount })).result;
  },
  getImageUri: async (key) => (await callHost('getImageUri', { key })).body,
  deleteImage: async (key) => void (await callHost('deleteImage', { key })),
  listImageKeys: async () => (await callHost('listImageKeys', {})).result,
};

const clock: Clock = {
  getNow: () => new Date(Date.now()),
  sleep: async (durationMs) => void (await callHost('sleep', { durationMs })),
};

export async function loadExtensionServices(): Promise<ExtensionServices> {
  const settings = await readExtensionSettings(fileStorage);
  if (settings === null) {
    throw new Error('The extension has no settings, because the app has not run yet');
  }
  const { endpoints, fontScale } = settings;
  const { result: localeSettings } = await callHost('getLocaleSettings', {});
  const platform = {
    http: hostHttpClient,
    endpoints,
    secureStorage,
    fileStorage,
    imageCache,
    clock,
    locale: createDeviceLocale(localeSettings),
    pageByteCount: EXTENSION_LIMITS.pageByteCount,
  };
  return { ...platform, sources: createExtensionSources(platform), fontScale };
}
