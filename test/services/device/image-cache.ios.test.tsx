import '@/test/support/mock-file-system';

import { File } from 'expo-file-system';

import { createImageCache } from '@/services/device/image-cache';

// An image file holds its size as JSON.
jest.mock('expo-image-manipulator', () => {
  const fileSystem = jest.requireActual('expo-file-system');
  function manipulate(uri: string) {
    let size = JSON.parse(new fileSystem.File(uri).textSync());
    async function saveAsync() {
      const output = new fileSystem.File(fileSystem.Paths.cache, 'output.png');
      output.write(JSON.stringify(size));
      return { ...size, uri: output.uri };
    }
    return {
      resize(newSize: object) {
        size = newSize;
        return this;
      },
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      release: jest.fn(),
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { PNG: 'png' } };
});

const LIMITS = { headers: {}, maxPixelSize: 400, maxByteCount: 1000, timeoutMs: 5000 };
const REMOTE_REQUEST = { ...LIMITS, url: 'https://images.test/photo.jpg' };

function createDataUrl(width: number, height: number) {
  return `data:image/jpeg;base64,${btoa(JSON.stringify({ width, height }))}`;
}

/** The download reports `totalBytes`, and ends only when it is aborted. */
function mockEndlessDownload(totalBytes: number) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(
    (_url, _destination, options) =>
      new Promise((_resolve, reject) => {
        options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        options?.onProgress?.({ bytesWritten: 1, totalBytes });
      }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [4000, 3000, { width: 400, height: 300 }],
  [3000, 4000, { width: 300, height: 400 }],
  [64, 48, { width: 64, height: 48 }],
])('stores a %i × %i image at %o', async (width, height, expectedSize) => {
  const cache = createImageCache();

  await cache.saveImage('photo', { ...LIMITS, url: createDataUrl(width, height) });

  const storedFile = new File(String(await cache.getImageUri('photo')));
  expect(JSON.parse(storedFile.textSync())).toEqual(expectedSize);
});

test('aborts a download that is larger than maxByteCount', async () => {
  mockEndlessDownload(LIMITS.maxByteCount + 1);

  await expect(createImageCache().saveImage('photo', REMOTE_REQUEST)).rejects.toThrow('Aborted');
});

test('aborts a download after timeoutMs', async () => {
  mockEndlessDownload(LIMITS.maxByteCount);
  const result = createImageCache().saveImage('photo', REMOTE_REQUEST);

  jest.advanceTimersByTime(LIMITS.timeoutMs);

  await expect(result).rejects.toThrow('Aborted');
});
