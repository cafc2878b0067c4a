import type { PhotoStore } from '@/services/app-services';

export type FakePhotoStore = PhotoStore & {
  /** Bytes by photo name. */
  photos: Map<string, Uint8Array>;
  cacheClearCount: number;
};

export function createFakePhotoStore(): FakePhotoStore {
  const photos = new Map<string, Uint8Array>();
  const photoStore: FakePhotoStore = {
    photos,
    cacheClearCount: 0,
    getPhotoUri: (photoName) => `file:///photos/${photoName}`,
    async listPhotoNames() {
      return [...photos.keys()];
    },
    async readPhoto(photoName) {
      return photos.get(photoName) ?? null;
    },
    async writePhoto(bytes) {
      const photoName = `${crypto.randomUUID()}.jpg`;
      photos.set(photoName, bytes.slice());
      return photoName;
    },
    async deletePhoto(photoName) {
      photos.delete(photoName);
    },
    async clearImageCaches() {
      photoStore.cacheClearCount += 1;
    },
  };
  return photoStore;
}
