import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { fileService } from '@/services/device/file-service';

import { Directory, listStoredUris, storedFiles } from './support/fake-file-system';

jest.mock('expo-crypto', (): unknown => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', (): unknown => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function setPickedFile(bytes: Uint8Array): void {
  const asset = { uri: 'file:///tmp/backup.zip', name: 'backup.zip', lastModified: 0 };
  storedFiles.set(asset.uri, bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

function createCacheFiles(directoryNames: string[]): void {
  directoryNames.forEach((name) => storedFiles.set(`file:///cache/${name}/a`, Uint8Array.of(1)));
}

beforeEach(() => storedFiles.clear());
afterEach(() => jest.restoreAllMocks());

describe('createExportFile', () => {
  test('replaces an earlier export with the appended bytes', () => {
    storedFiles.set('file:///cache/exports/backup.zip', Uint8Array.of(9, 9, 9, 9));

    const file = fileService.createExportFile('backup.zip');
    file.appendBytes(Uint8Array.of(1, 2));
    file.appendBytes(Uint8Array.of(3));
    file.close();

    expect([...storedFiles]).toEqual([[file.uri, Uint8Array.of(1, 2, 3)]]);
  });

  test('discards a file that is already closed', () => {
    const file = fileService.createExportFile('backup.zip');
    file.close();

    file.discard();

    expect(listStoredUris()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('reads byte ranges in any order', async () => {
    setPickedFile(Uint8Array.of(1, 2, 3, 4));

    const file = await fileService.pickFile();

    expect(file?.byteCount).toBe(4);
    expect(file?.readBytes(3, 10)).toEqual(Uint8Array.of(4));
    expect(file?.readBytes(0, 2)).toEqual(Uint8Array.of(1, 2));
  });

  test("deletes the picker's copy on discard", async () => {
    setPickedFile(Uint8Array.of(1));

    (await fileService.pickFile())?.discard();

    expect(listStoredUris()).toEqual([]);
  });

  test('resolves to null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileService.pickFile()).toBeNull();
  });

  test.each<['android' | 'ios', boolean]>([
    ['android', true],
    ['ios', false],
  ])('on %s, sets copyToCacheDirectory to %s', async (platform, copyToCacheDirectory) => {
    jest.replaceProperty(Platform, 'OS', platform);
    setPickedFile(Uint8Array.of(1));

    await fileService.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory });
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes exports and picker copies, and no other cache', async () => {
    createCacheFiles(['exports', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'fonts']);

    await fileService.deleteTemporaryFiles();

    expect(listStoredUris()).toEqual(['file:///cache/fonts/a']);
  });

  test('deletes a picked file that iOS copied outside the cache', async () => {
    setPickedFile(Uint8Array.of(1));
    await fileService.pickFile();

    await fileService.deleteTemporaryFiles();

    expect(listStoredUris()).toEqual([]);
  });

  test('continues after a failure, and then rejects', async () => {
    createCacheFiles(['exports', 'ImagePicker']);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Busy');
    });

    await expect(fileService.deleteTemporaryFiles()).rejects.toThrow('Busy');

    expect(listStoredUris()).toEqual(['file:///cache/exports/a']);
  });
});
