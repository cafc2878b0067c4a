import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';

import { PHOTO_NAME_PATTERN } from '@/lib/schemas/primitives';
import type { PhotoStore } from '@/services/app-services';
import { deleteIfExists, getUserDataDirectory } from '@/services/device/file-system';

export const photoStore: PhotoStore = {
  getPhotoUri,
  listPhotoNames,
  readPhoto,
  writePhoto,
  deletePhoto,
  clearImageCaches,
};

function getPhotoUri(photoName: string): string {
  return getPhotoFile(photoName).uri;
}

async function listPhotoNames(): Promise<string[]> {
  const directory = getPhotoDirectory();
  const entries = directory.exists ? directory.list() : [];
  return entries.map((entry) => entry.name).filter((name) => PHOTO_NAME_PATTERN.test(name));
}

async function readPhoto(photoName: string): Promise<Uint8Array | null> {
  const file = getPhotoFile(photoName);
  return file.exists ? file.bytes() : null;
}

async function writePhoto(bytes: Uint8Array): Promise<string> {
  const photoName = `${randomUUID()}.jpg`;
  const file = getPhotoFile(photoName);
  file.create({ intermediates: true });
  try {
    file.write(bytes);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
  return photoName;
}

async function deletePhoto(photoName: string): Promise<void> {
  deleteIfExists(getPhotoFile(photoName));
}

async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

function getPhotoDirectory(): Directory {
  return new Directory(getUserDataDirectory(), 'photos');
}

function getPhotoFile(photoName: string): File {
  if (!PHOTO_NAME_PATTERN.test(photoName)) {
    throw new Error(`photoName must be a .jpg file name without a path: photoName=${photoName}`);
  }
  return new File(getPhotoDirectory(), photoName);
}
