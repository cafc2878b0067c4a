import type { TestContext } from '@/tests/test-context';

/** Resolves to the name of a new photo file, which no record refers to yet. */
export function seedPhoto({ photoStore }: TestContext) {
  return photoStore.writePhoto(Uint8Array.of(0xff, 0xd8));
}

export function getStoredPhotoNames({ photoStore }: TestContext) {
  return [...photoStore.photos.keys()];
}
