import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/services/app-services';
import { deleteIfExists } from '@/services/device/file-system';
import { encodePhoto } from '@/services/device/photo-encoder';
import { photoStore } from '@/services/device/photo-store';

export const photoPicker: PhotoPicker = { pickPhotos, recoverPendingPhotos };

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  // The library reads a selectionLimit of 0 as unlimited.
  if (maxCount < 1) {
    throw new RangeError(`maxCount must be at least 1: maxCount=${maxCount}`);
  }
  const result = source === 'camera' ? await launchCamera() : await launchLibrary(maxCount);
  if (result === 'denied') {
    return { status: 'denied' };
  }
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  return { status: 'picked', photoNames: await storeAssets(result.assets) };
}

async function recoverPendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  if (result !== null && 'code' in result) {
    throw new Error(`Pending photo pick failed: code=${result.code}, message=${result.message}`);
  }
  return storeAssets(result?.assets ?? []);
}

/** The system picker runs outside the app and needs no permission. */
function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

async function launchCamera(): Promise<ImagePickerResult | 'denied'> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) {
    return 'denied';
  }
  try {
    return await launchCameraAsync({ mediaTypes: 'images' });
  } catch (error) {
    // On Android 7 to 9, the launch also asks for the storage permission.
    if (isPermissionError(error)) {
      return 'denied';
    }
    throw error;
  }
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

/** Stores all assets or none. They are decoded one at a time, to bound memory use. */
async function storeAssets(assets: ImagePickerAsset[]): Promise<string[]> {
  const photoNames: string[] = [];
  try {
    for (const asset of assets) {
      photoNames.push(await photoStore.writePhoto(await encodePhoto(asset.uri)));
    }
    return photoNames;
  } catch (error) {
    await Promise.all(photoNames.map((photoName) => photoStore.deletePhoto(photoName)));
    throw error;
  } finally {
    // For a file of an unknown type, Android returns the content URI of the user's original.
    for (const { uri } of assets) {
      if (uri.startsWith('file:')) deleteIfExists(new File(uri));
    }
  }
}
