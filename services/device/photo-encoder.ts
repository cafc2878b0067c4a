import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { deleteIfExists } from '@/services/device/file-system';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Small photos are re-encoded too, because that is what removes EXIF data such as the location. */
export async function encodePhoto(sourceUri: string): Promise<Uint8Array> {
  const image = await renderResizedImage(sourceUri);
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  const temporaryFile = new File(uri);
  return temporaryFile.bytes().finally(() => deleteIfExists(temporaryFile));
}

async function renderResizedImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const { width, height } = await measureImage(context);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The picker's own dimensions can be 0, so the decoded and rotated image is measured. */
async function measureImage(
  context: ImageManipulatorContext,
): Promise<{ width: number; height: number }> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}
