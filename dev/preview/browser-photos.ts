import { randomUUID } from 'expo-crypto';
import { del, entries, get, set } from 'idb-keyval';

import { chooseFiles } from '@/dev/preview/browser-files';
import { getUrlParameter } from '@/dev/preview/url-parameters';
import type { PhotoPicker, PhotoStore } from '@/services/app-services';

const MAX_PHOTO_EDGE = 1600;

export async function openBrowserPhotoStore(): Promise<PhotoStore> {
  // getPhotoUri is synchronous, so every stored photo gets its object URL at start-up.
  const photoUris = new Map<string, string>();
  for (const [key, value] of await entries<string, unknown>()) {
    if (value instanceof Blob) photoUris.set(key, URL.createObjectURL(value));
  }

  return {
    getPhotoUri: (photoName) => photoUris.get(photoName) ?? 'data:,',
    async listPhotoNames() {
      return [...photoUris.keys()];
    },
    async readPhoto(photoName) {
      const photo = await get<Blob>(photoName);
      return photo ? new Uint8Array(await photo.arrayBuffer()) : null;
    },
    async writePhoto(bytes) {
      const photoName = `${randomUUID()}.jpg`;
      const photo = new Blob([bytes.slice()]);
      await set(photoName, photo);
      photoUris.set(photoName, URL.createObjectURL(photo));
      return photoName;
    },
    async deletePhoto(photoName) {
      await del(photoName);
      photoUris.delete(photoName);
    },
    clearImageCaches: () => Promise.resolve(),
  };
}

export function createBrowserPhotoPicker(photoStore: PhotoStore): PhotoPicker {
  return {
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && getUrlParameter('camera') === 'denied')
        return { status: 'denied' };

      const files = await chooseFiles({
        accept: 'image/*',
        multiple: source === 'library' && maxCount > 1,
      });
      if (files.length === 0) return { status: 'cancelled' };

      const photos = await Promise.all(files.slice(0, maxCount).map(encodeJpeg));
      return { status: 'picked', photoNames: await Promise.all(photos.map(photoStore.writePhoto)) };
    },
    recoverPendingPhotos: () => Promise.resolve([]),
  };
}

async function encodeJpeg(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}
