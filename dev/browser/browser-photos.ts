import type { PhotoAdapter } from '@/types/photos';

import { assertStorageAvailable, type SimulatedDevice } from '../fakes/simulated-device';

const STORAGE_KEY_PREFIX = 'porchlight-photo-';
const WIDTH_PIXELS = 900;

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Keeps photos in localStorage, as data URLs. */
export function createBrowserPhotos(device: SimulatedDevice): PhotoAdapter {
  return {
    async pickPhoto() {
      const file = await chooseImageFile();
      if (!file) return null;
      const bitmap = await createImageBitmap(file, { resizeWidth: WIDTH_PIXELS });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: bitmap.width,
        height: bitmap.height,
      });
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
    async savePhoto(uri) {
      assertStorageAvailable(device);
      const fileName = STORAGE_KEY_PREFIX + crypto.randomUUID();
      localStorage.setItem(fileName, uri);
      return fileName;
    },
    getPhotoUri: (fileName) => localStorage.getItem(fileName) ?? '',
    async deletePhotos(retainedFileName) {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(STORAGE_KEY_PREFIX) && key !== retainedFileName)
          localStorage.removeItem(key);
      }
    },
  };
}
