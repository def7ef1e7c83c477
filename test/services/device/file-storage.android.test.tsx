import '@/test/support/mock-file-system';

import { File } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

import { createFileStorage } from '@/services/device/file-storage';

test('keeps the previous content when the disk fills during a write', async () => {
  const storage = createFileStorage();
  await storage.writeFile('rows.json', 'previous');
  jest.mocked(writeAsStringAsync).mockImplementationOnce(async (uri, content) => {
    new File(uri).write(content.slice(0, 2));
    throw new Error('ENOSPC');
  });

  await expect(storage.writeFile('rows.json', 'next')).rejects.toThrow('ENOSPC');

  expect(await storage.readFile('rows.json')).toBe('previous');
});
