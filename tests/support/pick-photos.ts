import { press } from '@/tests/support/render-app';
import type { TestContext } from '@/tests/support/test-context';

export async function addPhoto(option: 'Take a photo' | 'Choose from library' = 'Take a photo') {
  await press('Add photo');
  await press(new RegExp(option));
}

/** Keeps the next pick open, as the camera does, until the returned function is called. */
export function deferNextPick({ photoPicker }: TestContext) {
  const { pickPhotos } = photoPicker;
  let finishPick = () => {};
  const finished = new Promise<void>((resolve) => (finishPick = resolve));
  jest.spyOn(photoPicker, 'pickPhotos').mockImplementationOnce(async (source, maxCount) => {
    await finished;
    return pickPhotos(source, maxCount);
  });
  return finishPick;
}
