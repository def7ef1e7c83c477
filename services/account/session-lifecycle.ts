import {
  deleteAccountFile,
  readAccount,
  SESSION_TOKEN_KEY,
  type User,
  writeAccount,
} from '@/services/account/session';
import type { Session } from '@/services/api/accounts';
import {
  deleteQueuedSave,
  readQueuedSaves,
  SAVE_FILE_PREFIX,
} from '@/services/projects/save-queue';
import { deleteConnections } from '@/services/sources/connections';
import type { PlatformServices } from '@/services/widget-services';

// `device.` files hold no user data. Queued saves wait for their own user to sign in again.
const RETAINED_FILE_PREFIXES = ['device.', SAVE_FILE_PREFIX];

async function deleteUserData(services: PlatformServices): Promise<void> {
  const { fileStorage, secureStorage, imageCache } = services;
  // This comes first, so a refresh that is still running discards its result.
  await deleteAccountFile(services);
  await secureStorage.deleteItem(SESSION_TOKEN_KEY);
  await deleteConnections(services);
  for (const fileName of await fileStorage.listFiles()) {
    if (!RETAINED_FILE_PREFIXES.some((prefix) => fileName.startsWith(prefix))) {
      await fileStorage.deleteFile(fileName);
    }
  }
  for (const imageKey of await imageCache.listImageKeys()) {
    await imageCache.deleteImage(imageKey);
  }
}

export async function startSession(
  services: PlatformServices,
  { token, user }: Session,
  sessionId: string,
): Promise<void> {
  const previousAccount = await readAccount(services);
  // This also covers a reinstall, after which the iOS Keychain still holds the earlier tokens.
  if (previousAccount?.user.id !== user.id) {
    await deleteUserData(services);
  }
  await services.secureStorage.setItem(SESSION_TOKEN_KEY, token);
  await writeAccount(services, { sessionId, user, isSessionExpired: false });
}

/** Removes the user's tokens, queued saves, snapshots and widget data from the device. */
export async function endSession(services: PlatformServices): Promise<void> {
  const account = await readAccount(services);
  await deleteUserData(services);
  for (const save of account === null ? [] : await readQueuedSaves(services, account.user.id)) {
    await deleteQueuedSave(services, save);
  }
}

export async function storeUser(services: PlatformServices, user: User): Promise<void> {
  const account = await readAccount(services);
  if (account?.user.id === user.id) {
    await writeAccount(services, { ...account, user });
  }
}
