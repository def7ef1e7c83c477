import type { Page } from '@playwright/test';

import type { PlatformServices } from '@/services/widget-services';
import { createFakePlatformServices } from '@/test/fakes/platform-services';

/** Writes to the IndexedDB databases of dev/browser/fake-storage.ts. */
function putItem(page: Page, storeName: 'files' | 'secrets', key: string, value: string) {
  return page.evaluate(
    (item) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open(`pinrow-${item.storeName}`);
        request.onupgradeneeded = () => request.result.createObjectStore('items');
        request.onsuccess = () => {
          const transaction = request.result.transaction('items', 'readwrite');
          transaction.objectStore('items').put(item.value, item.key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { storeName, key, value },
  );
}

/** Returns services whose writes reach the browser's storage, without loading the app. */
export async function createBrowserStorage(page: Page): Promise<PlatformServices> {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.unroute('/blank');
  const services = createFakePlatformServices();
  return {
    ...services,
    secureStorage: {
      ...services.secureStorage,
      setItem: async (key, value) => {
        await services.secureStorage.setItem(key, value);
        await putItem(page, 'secrets', key, value);
      },
    },
    fileStorage: {
      ...services.fileStorage,
      writeFile: async (name, content) => {
        await services.fileStorage.writeFile(name, content);
        await putItem(page, 'files', name, content);
      },
    },
  };
}
