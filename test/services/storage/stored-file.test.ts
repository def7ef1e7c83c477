import { readStoredFile, writeStoredFile } from '@/services/storage/stored-file';
import { createFakeFileStorage } from '@/test/fakes/platform-services';

const FILE = { name: 'rows.json', version: 1 };
const DATA = { Café: '€5 \\é 寿司 🍣' };

test('stores only ASCII characters', async () => {
  const fileStorage = createFakeFileStorage();

  await writeStoredFile(fileStorage, FILE, DATA);

  expect(await fileStorage.readFile(FILE.name)).toMatch(/^[ -~]+$/);
});

test('reads back text outside ASCII unchanged', async () => {
  const fileStorage = createFakeFileStorage();

  await writeStoredFile(fileStorage, FILE, DATA);

  expect(await readStoredFile(fileStorage, FILE)).toEqual(DATA);
});
