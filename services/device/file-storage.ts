import { File } from 'expo-file-system';
import { moveAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import {
  deleteIfPresent,
  listFileNames,
  openSharedDirectory,
  withTemporaryFile,
} from '@/services/device/shared-directory';
import type { FileStorage } from '@/services/widget-services';

/**
 * On iOS a copy is an APFS clone, which appears whole and fails if the target exists. On Android
 * the app and its widgets share one JavaScript thread, so a synchronous copy cannot be interleaved.
 */
function createExclusively(file: File, content: string): Promise<boolean> {
  return withTemporaryFile(async (temporaryFile) => {
    temporaryFile.write(content);
    try {
      temporaryFile.copySync(file);
      return true;
    } catch (error) {
      if (file.exists) {
        return false;
      }
      throw error;
    }
  });
}

/**
 * `File.write` writes in place and `File.move` first deletes its target, so neither is atomic. In
 * the legacy API, Android's move and iOS's write are each one rename.
 */
async function writeAtomically(file: File, content: string): Promise<void> {
  if (Platform.OS === 'android') {
    return withTemporaryFile(async (temporaryFile) => {
      await writeAsStringAsync(temporaryFile.uri, content);
      await moveAsync({ from: temporaryFile.uri, to: file.uri });
    });
  }
  // The legacy API knows the App Group as /private/var/..., and `Paths` gives /var/... on a device.
  // It therefore treats the path as external, where it writes only to a file that exists.
  const isCreated = !file.exists && (await createExclusively(file, content));
  if (!isCreated) {
    await writeAsStringAsync(file.uri, content);
  }
}

async function readIfPresent(file: File): Promise<string | null> {
  try {
    return file.exists ? await file.text() : null;
  } catch (error) {
    // The file may have been deleted since the first check.
    if (file.exists) {
      throw error;
    }
    return null;
  }
}

export function createFileStorage(): FileStorage {
  const directory = openSharedDirectory('files');
  return {
    readFile: (name) => readIfPresent(new File(directory, name)),
    writeFile: (name, content) => writeAtomically(new File(directory, name), content),
    createFileExclusively: (name, content) => createExclusively(new File(directory, name), content),
    deleteFile: async (name) => deleteIfPresent(new File(directory, name)),
    listFiles: async () => listFileNames(directory),
  };
}
