// Completes expo-file-system's in-memory mock. Import this before the module under test.
import { Directory, Paths } from 'expo-file-system';

import { APP_GROUP_ID } from '@/constants/native';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-file-system/legacy', () => {
  const { File } = jest.requireActual('expo-file-system');
  return {
    writeAsStringAsync: jest.fn(async (uri, content) => new File(uri).write(content)),
    moveAsync: jest.fn(({ from, to }) => new File(from).move(new File(to), { overwrite: true })),
  };
});

beforeEach(() => {
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ [APP_GROUP_ID]: new Directory(Paths.document, 'app-group') });
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete();
  }
});
