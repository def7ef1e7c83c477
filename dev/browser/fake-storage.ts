import { createStore, del, get, keys, set, update, type UseStore } from 'idb-keyval';

import type { FileStorage, SecureStorage } from '@/services/widget-services';

/** Opens one IndexedDB database. The app's page and the home screen's page share it. */
export function openStore(name: 'files' | 'secrets' | 'images'): UseStore {
  return createStore(`pinrow-${name}`, 'items');
}

export function createFakeFileStorage(): FileStorage {
  const store = openStore('files');
  return {
    readFile: async (name) => (await get<string>(name, store)) ?? null,
    writeFile: (name, content) => set(name, content, store),
    createFileExclusively: async (name, content) => {
      let isCreated = false;
      await update<string>(
        name,
        (existingContent) => {
          isCreated = existingContent === undefined;
          return existingContent ?? content;
        },
        store,
      );
      return isCreated;
    },
    deleteFile: (name) => del(name, store),
    listFiles: () => keys<string>(store),
  };
}

export function createFakeSecureStorage(): SecureStorage {
  const store = openStore('secrets');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    deleteItem: (key) => del(key, store),
  };
}
