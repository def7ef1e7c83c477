import { randomUUID } from 'node:crypto';

import { DEFAULT_STYLE } from '@/engine/configuration';
import { endSession } from '@/services/account/session-lifecycle';
import { listPendingBackgroundIds } from '@/services/storage/pending-backgrounds';
import { syncProjectChange } from '@/services/sync/apply-project-change';
import { storeBackgroundImage } from '@/services/sync/background-images';
import { getImageIdentity } from '@/services/sync/image-identity';
import { createMapping, createView } from '@/test/factories/configuration';
import { createTable } from '@/test/factories/table';
import { dropRequest } from '@/test/support/project-devices';
import {
  createRefreshedDevice,
  createSyncDevice,
  joinProject,
  recordApiRequests,
  type SyncDevice,
} from '@/test/support/sync-devices';

const CAT_URL = 'https://images.test/cat.png';
const DOG_URL = 'https://images.test/dog.png';
const PHOTO_VIEW = createView({
  layout: 'photo',
  mappings: [createMapping('image', 'Photo', 'image')],
});

function createAlbum(urls: string[]) {
  return { views: [PHOTO_VIEW], table: createTable({ Photo: urls }) };
}

async function countDrawnImages(device: SyncDevice) {
  return (await device.loadScene()).nodes.filter((node) => node.type === 'image').length;
}

describe('getImageIdentity', () => {
  test.each([
    [
      'https://s3.test/a.png?X-Amz-Date=1&X-Amz-Signature=a',
      'https://s3.test/a.png?X-Amz-Date=2&X-Amz-Signature=b',
      true,
    ],
    [
      'https://file.test/a?id=1&expirationTimestamp=1&signature=a',
      'https://file.test/a?id=1&expirationTimestamp=2&signature=b',
      true,
    ],
    [
      'https://cdn.test/v3/1/abc#attachment=att1',
      'https://cdn.test/v3/2/def#attachment=att1',
      true,
    ],
    [
      'https://cdn.test/v3/1/abc#attachment=att1',
      'https://cdn.test/v3/1/abc#attachment=att2',
      false,
    ],
    ['https://cdn.test/a#attachment=att1', 'https://other.test/a#attachment=att1', false],
    ['https://drive.test/uc?id=1', 'https://drive.test/uc?id=2', false],
  ])('%s and %s are one image: %s', (firstUrl, secondUrl, expected) => {
    expect(getImageIdentity(firstUrl) === getImageIdentity(secondUrl)).toBe(expected);
  });
});

describe("a cell's image", () => {
  test('is requested downsampled, with a size limit and without credentials', async () => {
    const device = await createSyncDevice(createAlbum([CAT_URL]));

    await device.refreshInBackground();

    expect(device.saveImage.mock.calls[0][1]).toEqual({
      url: CAT_URL,
      headers: {},
      maxPixelSize: 700,
      maxByteCount: 15 * 1024 * 1024,
      timeoutMs: 10_000,
    });
  });

  test('is drawn from its file hours later', async () => {
    const device = await createRefreshedDevice(createAlbum([`${CAT_URL}?X-Amz-Expires=3600`]));

    device.advanceMinutes(300);

    expect(await countDrawnImages(device)).toBe(1);
  });

  test('is not downloaded again under a new signature', async () => {
    const device = await createRefreshedDevice(createAlbum([`${CAT_URL}?X-Amz-Signature=first`]));
    device.source.setTable(createAlbum([`${CAT_URL}?X-Amz-Signature=second`]).table);

    await device.refreshInBackground();

    expect(device.saveImage).not.toHaveBeenCalled();
    expect(await countDrawnImages(device)).toBe(1);
  });

  test('is downloaded for a view that is not active', async () => {
    const device = await createRefreshedDevice({
      ...createAlbum([CAT_URL]),
      views: [createView(), PHOTO_VIEW],
    });

    await device.tapWidget({ type: 'selectView', viewId: PHOTO_VIEW.id });

    expect(await countDrawnImages(device)).toBe(1);
  });

  test('that fails does not fail the refresh', async () => {
    const device = await createSyncDevice(createAlbum([CAT_URL]));
    device.saveImage.mockRejectedValueOnce(new Error('The image is larger than maxByteCount'));

    const { status } = await device.refreshInBackground();

    expect(status).toBe('ok');
    expect(await countDrawnImages(device)).toBe(0);
  });

  test.each(['file:///private/photo.png', `pinrow-image:${randomUUID()}`])(
    'is never loaded from %s',
    async (url) => {
      const device = await createSyncDevice(createAlbum([url]));

      await device.refreshInBackground();

      expect(device.saveImage).not.toHaveBeenCalled();
    },
  );

  test('is deleted once no view shows it', async () => {
    const device = await createRefreshedDevice(createAlbum([CAT_URL, DOG_URL]));
    device.source.setTable(createAlbum([DOG_URL]).table);
    device.advanceMinutes(60);

    await device.refreshInBackground();

    expect(await device.services.imageCache.listImageKeys()).toHaveLength(1);
    expect(await countDrawnImages(device)).toBe(1);
  });

  test('is deleted with its project', async () => {
    const device = await createRefreshedDevice(createAlbum([CAT_URL]));

    await device.saveOffline({ type: 'deleteProject' });

    expect(await device.services.imageCache.listImageKeys()).toEqual([]);
  });

  test('is not kept when its download outlasts a sign-out', async () => {
    const device = await createSyncDevice(createAlbum([CAT_URL]));
    const { imageCache } = device.services;
    device.saveImage.mockImplementationOnce(async (key, request) => {
      await endSession(device.services);
      return imageCache.saveImage(key, request);
    });

    await device.refreshInBackground();

    expect(await imageCache.listImageKeys()).toEqual([]);
  });
});

describe('paging through photos', () => {
  function listPhotoUrls(query = '') {
    return Array.from({ length: 30 }, (_, index) => `https://images.test/${index}.png${query}`);
  }

  test('makes no request for a cached photo', async () => {
    const device = await createRefreshedDevice(createAlbum(listPhotoUrls()));

    await device.tapWidget({ type: 'selectPage', pageIndex: 1 });

    expect(device.saveImage).not.toHaveBeenCalled();
  });

  test('draws the page first, and a photo that is not cached afterwards', async () => {
    const device = await createRefreshedDevice(createAlbum(listPhotoUrls()));
    const imageCounts: number[] = [];

    await device.tapWidget(
      { type: 'selectPage', pageIndex: 15 },
      async () => void imageCounts.push(await countDrawnImages(device)),
    );

    expect(imageCounts).toEqual([0, 1]);
  });

  test('fetches new URLs when the stored ones have expired', async () => {
    const device = await createRefreshedDevice(createAlbum(listPhotoUrls('?signature=first')));
    device.source.setTable(createAlbum(listPhotoUrls('?signature=second')).table);
    device.advanceMinutes(120);

    await device.tapWidget({ type: 'selectPage', pageIndex: 15 });

    expect(device.saveImage.mock.calls[0][1].url).toBe(
      'https://images.test/15.png?signature=second',
    );
  });
});

describe('a background image', () => {
  const IMAGE = { imageId: randomUUID(), base64: 'SlBFRw==' };

  async function saveBackground(device: SyncDevice) {
    const bgImageUri = await storeBackgroundImage(device.services, IMAGE);
    await device.saveViewsOffline([createView({ style: { ...DEFAULT_STYLE, bgImageUri } })]);
    await syncProjectChange(device.services, device.projectId);
  }

  test('shows without a network', async () => {
    const device = await createRefreshedDevice();
    device.network.intercept = dropRequest;

    await saveBackground(device);

    expect(device.saveImage.mock.calls[0][1].url).toBe(`data:image/jpeg;base64,${IMAGE.base64}`);
    expect((await device.loadScene()).backgroundImage).not.toBeNull();
  });

  test('that was picked offline is uploaded once, days later', async () => {
    const device = await createRefreshedDevice();
    device.network.intercept = dropRequest;
    await saveBackground(device);
    device.advanceMinutes(3 * 24 * 60);
    await device.refreshInApp();
    const requests = recordApiRequests(device);

    await device.refreshInApp();
    await device.refreshInApp();

    expect(requests.filter(({ method }) => method === 'PUT')).toMatchObject([
      { path: `/projects/${device.projectId}/images/${IMAGE.imageId}`, status: 204 },
    ]);
  });

  test("is downloaded by a collaborator with that user's session token", async () => {
    const owner = await createRefreshedDevice();
    await saveBackground(owner);
    await owner.replayQueue();
    const collaborator = await joinProject(owner);

    await collaborator.refreshInBackground();

    expect(collaborator.saveImage.mock.calls[0][1]).toMatchObject({
      url: `http://api.test/projects/${owner.projectId}/images/${IMAGE.imageId}`,
      headers: { Authorization: `Bearer ${collaborator.session.token}` },
    });
  });

  test.each([
    [60, 1],
    [25 * 60, 0],
  ])(
    'that was never saved leaves, after %i minutes, %i files',
    async (minuteCount, expectedCount) => {
      const device = await createRefreshedDevice();
      await storeBackgroundImage(device.services, IMAGE);
      device.advanceMinutes(minuteCount);

      await device.refreshInApp();

      expect(await listPendingBackgroundIds(device.services)).toHaveLength(expectedCount);
    },
  );
});
