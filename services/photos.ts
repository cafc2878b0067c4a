import { photoNamesSchema } from '@/lib/schemas/primitives';
import type { PhotoStore } from '@/services/app-services';
import { logError } from '@/services/logging';

export function parsePhotoNames(json: string): string[] {
  return photoNamesSchema.parse(JSON.parse(json));
}

/**
 * Call it after the rows that referred to the photos are committed. A file that cannot be
 * deleted does not fail that write: it is unreferenced, and the next launch deletes it.
 */
export async function deletePhotos(photoStore: PhotoStore, photoNames: string[]): Promise<void> {
  for (const photoName of photoNames) {
    await photoStore.deletePhoto(photoName).catch((error: unknown) => {
      logError(`deletePhoto(${photoName})`, error);
    });
  }
}
