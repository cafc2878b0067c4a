import { createDeferred } from '@/tests/support/deferred';
import { press } from '@/tests/support/render-app';
import type { TestContext } from '@/tests/support/test-context';

export async function addPhoto(option: 'Take a photo' | 'Choose from library' = 'Take a photo') {
  await press('Add photo');
  await press(new RegExp(option));
}

/** Keeps the next pick open, as the camera does, until the returned function is called. */
export function deferNextPick({ photoPicker }: TestContext) {
  const { pickPhotos } = photoPicker;
  const deferred = createDeferred();
  jest.spyOn(photoPicker, 'pickPhotos').mockImplementationOnce(async (source, maxCount) => {
    await deferred.promise;
    return pickPhotos(source, maxCount);
  });
  return deferred.resolve;
}
