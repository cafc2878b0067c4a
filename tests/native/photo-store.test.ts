import { photoStore } from '@/services/device/photo-store';

import { File, listStoredUris, storedFiles } from './support/fake-file-system';

jest.mock('expo-crypto', (): unknown => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', (): unknown => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-image', () => ({}));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => storedFiles.clear());
afterEach(() => jest.restoreAllMocks());

test('stores a photo as <uuid>.jpg in user-data/photos', async () => {
  const photoName = await photoStore.writePhoto(BYTES);

  expect(photoName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  expect(listStoredUris()).toEqual([`file:///documents/user-data/photos/${photoName}`]);
});

test('lists and reads a stored photo', async () => {
  const photoName = await photoStore.writePhoto(BYTES);

  expect(await photoStore.listPhotoNames()).toEqual([photoName]);
  expect(await photoStore.readPhoto(photoName)).toEqual(BYTES);
});

test('lists nothing before the directory exists', async () => {
  expect(await photoStore.listPhotoNames()).toEqual([]);
});

test('reads a missing photo as null', async () => {
  expect(await photoStore.readPhoto('missing.jpg')).toBeNull();
});

test('deletes a photo, and accepts a second delete', async () => {
  const photoName = await photoStore.writePhoto(BYTES);

  await photoStore.deletePhoto(photoName);
  await photoStore.deletePhoto(photoName);

  expect(listStoredUris()).toEqual([]);
});

test('leaves no file after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left');
  });

  await expect(photoStore.writePhoto(BYTES)).rejects.toThrow('No space left');

  expect(listStoredUris()).toEqual([]);
});

test.each(['../fitfolio.db', '../photo.jpg', 'a/b.jpg', ''])(
  'rejects the name "%s"',
  async (name) => {
    await expect(photoStore.deletePhoto(name)).rejects.toThrow('without a path');
  },
);
