import decodeQrCode from 'jsqr';
import type { ComponentProps, ReactNode } from 'react';

import { drawOnCanvas } from '@/dev/browser/fake-image-cache';
import type { CameraPermission, QrScanner } from '@/services/app-services';
import type { FileStorage } from '@/services/widget-services';

const PERMISSION_FILE_NAME = 'device.fake-camera-permission';
const MAX_PICTURE_PIXEL_SIZE = 2000;

async function readQrCode(picture: Blob): Promise<string | null> {
  const canvas = drawOnCanvas(await createImageBitmap(picture), MAX_PICTURE_PIXEL_SIZE);
  const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height);
  return (pixels && decodeQrCode(pixels.data, pixels.width, pixels.height)?.data) ?? null;
}

/** Stands in for the camera: a click chooses a picture of a QR code, such as a screenshot. */
function FakeViewfinder({ onScan }: ComponentProps<QrScanner['Viewfinder']>): ReactNode {
  async function scanPicture(picture: File | undefined): Promise<void> {
    const text = picture === undefined ? null : await readQrCode(picture);
    if (text !== null) {
      onScan(text);
    }
  }

  return (
    <label className="fake-viewfinder">
      Choose a picture of a QR code
      <input
        type="file"
        accept="image/*"
        hidden
        onChange={(event) => scanPicture(event.target.files?.[0])}
      />
    </label>
  );
}

/** A confirmation dialog stands in for both the system's prompt and its settings page. */
export function createFakeQrScanner(fileStorage: FileStorage): QrScanner {
  async function getPermission(): Promise<CameraPermission> {
    const permission = await fileStorage.readFile(PERMISSION_FILE_NAME);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  }

  async function askForPermission(question: string): Promise<CameraPermission> {
    const permission = window.confirm(question) ? 'granted' : 'denied';
    await fileStorage.writeFile(PERMISSION_FILE_NAME, permission);
    return permission;
  }

  return {
    getPermission,
    requestPermission: async () => {
      const permission = await getPermission();
      return permission === 'undetermined' ? askForPermission('Allow the camera?') : permission;
    },
    openSettings: async () => {
      await askForPermission('Settings: allow the camera?');
      // Returning from the system's settings brings the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    Viewfinder: FakeViewfinder,
  };
}
