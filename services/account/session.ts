import { readStoredFile, type StoredFile, writeStoredFile } from '@/services/storage/stored-file';
import type { PlatformServices } from '@/services/widget-services';
import type { components } from '@/types/api';

export type User = components['schemas']['User'];

/** Whose data is on this device. It is a file, so widgets can read it while the Keychain is locked. */
export interface Account {
  /** Changes at each sign-in, so work that began in an earlier session can be discarded. */
  readonly sessionId: string;
  readonly user: User;
  /** The API refused the token. The app returns to Welcome; widgets and queued saves remain. */
  readonly isSessionExpired: boolean;
}

type SessionServices = Pick<PlatformServices, 'fileStorage'>;

export const SESSION_TOKEN_KEY = 'session-token';

const ACCOUNT_FILE: StoredFile = { name: 'account.json', version: 1 };

export function readAccount({ fileStorage }: SessionServices): Promise<Account | null> {
  return readStoredFile<Account>(fileStorage, ACCOUNT_FILE);
}

export function writeAccount({ fileStorage }: SessionServices, account: Account): Promise<void> {
  return writeStoredFile(fileStorage, ACCOUNT_FILE, account);
}

export function deleteAccountFile({ fileStorage }: SessionServices): Promise<void> {
  return fileStorage.deleteFile(ACCOUNT_FILE.name);
}
