import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { APP_GROUP_ID } from '@/constants/native';

/** Creates, if necessary, a directory that widgets can read. `AppGroup.swift` has the same names. */
export function openSharedDirectory(name: 'files' | 'images'): Directory {
  const container =
    Platform.OS === 'ios' ? Paths.appleSharedContainers[APP_GROUP_ID] : Paths.document;
  const directory = new Directory(container, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** Leaves out the temporary files of an atomic write that is in progress on iOS. */
export function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .map((entry) => entry.name)
    .filter((name) => !name.startsWith('.') && !name.includes('.sb-'));
}

/** Checks existence after the attempt, because the other process may delete the file at any time. */
export function deleteIfPresent(file: File): void {
  try {
    file.delete();
  } catch (error) {
    if (file.exists) {
      throw error;
    }
  }
}

/** Passes `action` an unused path in the cache directory, and deletes that file afterwards. */
export async function withTemporaryFile<Result>(
  action: (file: File) => Promise<Result>,
): Promise<Result> {
  const file = new File(Paths.cache, randomUUID());
  try {
    return await action(file);
  } finally {
    deleteIfPresent(file);
  }
}
