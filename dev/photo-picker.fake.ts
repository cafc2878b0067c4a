import type {
  PhotoPicker,
  PhotoPickResult,
  PhotoSource,
  PhotoStore,
} from '@/services/app-services';

export type FakePhotoPicker = PhotoPicker & {
  status: PhotoPickResult['status'];
  /** How many photos a pick returns, up to its maxCount. */
  photoCount: number;
  /** How many photos the next recoverPendingPhotos call returns. */
  pendingPhotoCount: number;
  requests: { source: PhotoSource; maxCount: number }[];
};

/** The JPEG start-of-image, APP0 and end-of-image markers. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

export function createFakePhotoPicker(photoStore: PhotoStore): FakePhotoPicker {
  function writePhotos(photoCount: number): Promise<string[]> {
    return Promise.all(Array.from({ length: photoCount }, () => photoStore.writePhoto(JPEG_BYTES)));
  }

  const photoPicker: FakePhotoPicker = {
    status: 'picked',
    photoCount: 1,
    pendingPhotoCount: 0,
    requests: [],
    async pickPhotos(source, maxCount) {
      const { status, photoCount, requests } = photoPicker;
      requests.push({ source, maxCount });
      if (status !== 'picked') return { status };
      return { status, photoNames: await writePhotos(Math.min(photoCount, maxCount)) };
    },
    recoverPendingPhotos() {
      const { pendingPhotoCount } = photoPicker;
      photoPicker.pendingPhotoCount = 0;
      return writePhotos(pendingPhotoCount);
    },
  };
  return photoPicker;
}
