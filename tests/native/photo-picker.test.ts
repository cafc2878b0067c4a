import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from '@/services/device/photo-picker';
import { photoStore } from '@/services/device/photo-store';

import { listStoredUris, storedFiles } from './support/fake-file-system';

jest.mock('expo-crypto', (): unknown => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', (): unknown => jest.requireActual('./support/fake-file-system'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ ...mockContext, release: jest.fn() }) },
}));
jest.mock('expo-image-picker', () => ({
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ORIGINAL_BYTES = Uint8Array.of(1);
const ENCODED_BYTES = Uint8Array.of(2);

const picker = jest.mocked(ImagePicker);
const mockContext = { renderAsync: jest.fn(), resize: jest.fn() };
const saveImage = jest.fn<Promise<{ uri: string }>, [object]>();

function writeEncodedFile(): Promise<{ uri: string }> {
  const uri = 'file:///cache/ImageManipulator/encoded.jpg';
  storedFiles.set(uri, ENCODED_BYTES);
  return Promise.resolve({ uri });
}

function setImageSize(width: number, height: number): void {
  const image = { width, height, saveAsync: saveImage, release: jest.fn() };
  mockContext.renderAsync.mockResolvedValue(image);
}

function setCameraPermission(granted: boolean): void {
  const { GRANTED, DENIED } = ImagePicker.PermissionStatus;
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: true,
    expires: 'never',
  });
}

function createPickerResult(assetCount: number): ImagePicker.ImagePickerResult {
  const uris = Array.from({ length: assetCount }, (_, index) => `file:///cache/${index}.heic`);
  uris.forEach((uri) => storedFiles.set(uri, ORIGINAL_BYTES));
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 0, height: 0 })) };
}

beforeEach(() => {
  jest.resetAllMocks();
  storedFiles.clear();
  saveImage.mockImplementation(writeEncodedFile);
  setImageSize(4000, 3000);
});

describe('library', () => {
  test('returns the stored photos without asking for a permission', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(2));

    const result = await photoPicker.pickPhotos('library', 2);

    expect(result).toEqual({ status: 'picked', photoNames: await photoStore.listPhotoNames() });
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test("does not delete the user's original when the picker returns no copy", async () => {
    const uri = 'content://documents/original';
    storedFiles.set(uri, ORIGINAL_BYTES);
    const assets = [{ uri, width: 0, height: 0 }];
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    await photoPicker.pickPhotos('library', 1);

    expect(listStoredUris()).toContain(uri);
  });

  test('keeps only the re-encoded JPEG, and deletes both cache copies', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(1));
    setImageSize(800, 600);

    await photoPicker.pickPhotos('library', 1);

    expect(saveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect([...storedFiles]).toEqual([[expect.stringContaining('/photos/'), ENCODED_BYTES]]);
  });

  test.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [1600, 1200, []],
  ])('limits the long edge of a %ix%i photo', async (width, height, expectedResizeCalls) => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(1));
    setImageSize(width, height);

    await photoPicker.pickPhotos('library', 1);

    expect(mockContext.resize.mock.calls).toEqual(expectedResizeCalls);
  });

  test('leaves no file when one of several photos fails', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue(createPickerResult(3));
    saveImage.mockImplementationOnce(writeEncodedFile).mockRejectedValue(new Error('Corrupt'));

    await expect(photoPicker.pickPhotos('library', 3)).rejects.toThrow('Corrupt');

    expect(listStoredUris()).toEqual([]);
  });

  test('reports a cancelled pick', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
  });

  test('rejects a maxCount of 0', async () => {
    await expect(photoPicker.pickPhotos('library', 0)).rejects.toThrow(RangeError);
  });
});

describe('camera', () => {
  test('stores the photo when the permission is granted', async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockResolvedValue(createPickerResult(1));

    expect(await photoPicker.pickPhotos('camera', 1)).toMatchObject({ status: 'picked' });
  });

  test('reports a denied permission without launching', async () => {
    setCameraPermission(false);

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports the denied storage permission of Android 7 to 9', async () => {
    setCameraPermission(true);
    const error = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    picker.launchCameraAsync.mockRejectedValue(error);

    expect(await photoPicker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  test('propagates any other launch error', async () => {
    setCameraPermission(true);
    picker.launchCameraAsync.mockRejectedValue(new Error('No camera'));

    await expect(photoPicker.pickPhotos('camera', 1)).rejects.toThrow('No camera');
  });
});

describe('recoverPendingPhotos', () => {
  test('stores the photo of an interrupted pick', async () => {
    picker.getPendingResultAsync.mockResolvedValue(createPickerResult(1));

    expect(await photoPicker.recoverPendingPhotos()).toHaveLength(1);
  });

  test('returns no names without a pending result', async () => {
    picker.getPendingResultAsync.mockResolvedValue(null);

    expect(await photoPicker.recoverPendingPhotos()).toEqual([]);
  });

  test('rejects when the pending result is an error', async () => {
    picker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

    await expect(photoPicker.recoverPendingPhotos()).rejects.toThrow('code=ERR_READ');
  });
});
