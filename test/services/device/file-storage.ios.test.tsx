import '@/test/support/mock-file-system';

import { File } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import { createFileStorage } from '@/services/device/file-storage';

test('creates a file although the legacy API refuses a new path in the App Group', async () => {
  jest.mocked(writeAsStringAsync).mockImplementation(async (uri, content) => {
    if (!new File(uri).exists) {
      throw new Error(`File '${uri}' is not writable`);
    }
    new File(uri).write(content);
  });
  const storage = createFileStorage();

  await storage.writeFile('rows.json', 'rows');

  expect(await storage.readFile('rows.json')).toBe('rows');
});
