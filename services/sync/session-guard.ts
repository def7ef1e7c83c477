import { readAccount } from '@/services/account/session';
import type { WidgetServices } from '@/services/widget-services';

/**
 * Returns services that store nothing once the current session has ended. A response that arrives
 * after a sign-out therefore cannot put the user's data back on the device.
 */
export async function bindToSession(services: WidgetServices): Promise<WidgetServices> {
  const { fileStorage, imageCache } = services;
  const account = await readAccount(services);

  async function isSessionCurrent(): Promise<boolean> {
    return account !== null && (await readAccount(services))?.sessionId === account.sessionId;
  }

  return {
    ...services,
    fileStorage: {
      ...fileStorage,
      writeFile: async (name, content) => {
        if (await isSessionCurrent()) {
          await fileStorage.writeFile(name, content);
        }
      },
    },
    imageCache: {
      ...imageCache,
      saveImage: async (key, request) => {
        const size = await imageCache.saveImage(key, request);
        if (!(await isSessionCurrent())) {
          await imageCache.deleteImage(key);
        }
        return size;
      },
    },
  };
}
