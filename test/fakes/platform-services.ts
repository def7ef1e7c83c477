import axios, { type AxiosInstance } from 'axios';

import { createDevEndpoints } from '@/dev/endpoints';
import type {
  FileStorage,
  ImageCache,
  PlatformServices,
  SecureStorage,
} from '@/services/widget-services';

/** Tests use more of axios than `HttpClient` declares, such as interceptors. */
export interface FakePlatformServices extends PlatformServices {
  readonly http: AxiosInstance;
}

export function createFakeFileStorage(): FileStorage {
  const files = new Map<string, string>();
  return {
    readFile: async (name) => files.get(name) ?? null,
    writeFile: async (name, content) => void files.set(name, content),
    createFileExclusively: async (name, content) => {
      if (files.has(name)) {
        return false;
      }
      files.set(name, content);
      return true;
    },
    deleteFile: async (name) => void files.delete(name),
    listFiles: async () => [...files.keys()],
  };
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createFakeImageCache(): ImageCache {
  const keys = new Set<string>();
  return {
    saveImage: async (key, request) => {
      keys.add(key);
      return { width: request.maxPixelSize, height: request.maxPixelSize };
    },
    getImageUri: async (key) => (keys.has(key) ? `file:///images/${key}` : null),
    deleteImage: async (key) => void keys.delete(key),
    listImageKeys: async () => [...keys],
  };
}

/** Starts on Saturday 9 January 2027 at 09:41 local time. `sleep` advances it without waiting. */
export function createFakeClock(start = new Date(2027, 0, 9, 9, 41)) {
  let nowMs = start.getTime();
  return {
    getNow: () => new Date(nowMs),
    setNow: (now: Date) => void (nowMs = now.getTime()),
    sleep: async (durationMs: number) => {
      nowMs += durationMs;
      await new Promise((resolve) => setTimeout(resolve));
    },
  };
}

export function createFakePlatformServices(
  overrides: Partial<FakePlatformServices> = {},
): FakePlatformServices {
  return {
    http: axios.create({
      adapter: (config) =>
        Promise.reject(new axios.AxiosError('This test has no network', 'ERR_NETWORK', config)),
    }),
    endpoints: createDevEndpoints({
      apiUrl: 'http://api.test',
      providersUrl: 'http://providers.test',
      returnUrl: 'pinrow://oauth',
    }),
    secureStorage: createFakeSecureStorage(),
    fileStorage: createFakeFileStorage(),
    imageCache: createFakeImageCache(),
    clock: createFakeClock(),
    locale: 'en-GB',
    ...overrides,
  };
}
