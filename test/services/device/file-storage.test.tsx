import '@/test/support/mock-file-system';

import { Paths } from 'expo-file-system';

import { createFileStorage } from '@/services/device/file-storage';

test('reads null for a missing file', async () => {
  expect(await createFileStorage().readFile('missing.json')).toBeNull();
});

test('replaces the content of a file', async () => {
  const storage = createFileStorage();
  await storage.writeFile('rows.json', 'old');

  await storage.writeFile('rows.json', 'Café');

  expect(await storage.readFile('rows.json')).toBe('Café');
});

test('deletes a missing file without an error', async () => {
  await expect(createFileStorage().deleteFile('missing.json')).resolves.toBeUndefined();
});

test('lets only the first of two concurrent exclusive creations succeed', async () => {
  const storage = createFileStorage();

  const results = await Promise.all([
    storage.createFileExclusively('lease', 'first'),
    storage.createFileExclusively('lease', 'second'),
  ]);

  expect(results).toEqual([true, false]);
  expect(await storage.readFile('lease')).toBe('first');
});

test('deletes its temporary file', async () => {
  const storage = createFileStorage();

  await storage.writeFile('rows.json', 'rows');
  await storage.createFileExclusively('rows.json', 'other rows');

  expect(await storage.listFiles()).toEqual(['rows.json']);
  expect(Paths.cache.list()).toEqual([]);
});
