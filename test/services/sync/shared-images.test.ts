import { fetchSharedSnapshot } from '@/services/api/snapshots';
import { pullProject } from '@/services/projects/pull-projects';
import { syncProjectChange } from '@/services/sync/apply-project-change';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { createRefreshedDevice, joinProject, type SyncDevice } from '@/test/support/sync-devices';

const EXPIRED_URL = 'https://files.test/cat.png?X-Amz-Signature=first';
const CURRENT_URL = 'https://files.test/cat.png?X-Amz-Signature=second';
const PHOTO_VIEW = createView({
  layout: 'photo',
  mappings: [createMapping('image', 'Photo', 'image')],
});

/** The owner's snapshot holds `EXPIRED_URL`, and the collaborator has no source access. */
async function createSharedAlbum() {
  const table = createTable({ Photo: [EXPIRED_URL] });
  const owner = await createRefreshedDevice({ table, views: [PHOTO_VIEW], reloadMinutes: 360 });
  const collaborator = await joinProject(owner);
  collaborator.source.failWith('noAccess');
  return { owner, collaborator };
}

async function fetchUploadedUrl({ services, projectId }: SyncDevice) {
  return (await fetchSharedSnapshot(services, projectId, 15_000)).rows[0].cells.Photo;
}

test("the owner uploads an image's new signed URL", async () => {
  const { owner } = await createSharedAlbum();
  await owner.refreshInApp();
  owner.source.setTable(createTable({ Photo: [CURRENT_URL] }));

  await owner.refreshInBackground();

  expect(await fetchUploadedUrl(owner)).toBe(CURRENT_URL);
});

test('the start of sharing replaces expired URLs, although the project is not due', async () => {
  const { owner } = await createSharedAlbum();
  owner.source.setTable(createTable({ Photo: [CURRENT_URL] }));
  owner.advanceMinutes(180);
  await pullProject(owner.services, owner.projectId);

  await syncProjectChange(owner.services, owner.projectId);

  expect(await fetchUploadedUrl(owner)).toBe(CURRENT_URL);
});

test("a collaborator who lacks an image gets the owner's next URL within an hour", async () => {
  const { owner, collaborator } = await createSharedAlbum();
  await owner.refreshInApp();
  collaborator.saveImage.mockRejectedValue(new Error('The URL has expired'));
  for (let attemptCount = 0; attemptCount < 8; attemptCount += 1) {
    await collaborator.refreshInBackground();
  }
  owner.source.setTable(createTable({ Photo: [CURRENT_URL] }));
  await owner.refreshInBackground();
  collaborator.advanceMinutes(60);

  await collaborator.runBackgroundTask();

  expect(collaborator.saveImage.mock.lastCall?.[1].url).toBe(CURRENT_URL);
});
