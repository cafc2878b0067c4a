import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { listBrandRecords } from '@/services/brand-records';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { addPhoto, deferNextPick } from '@/tests/support/pick-photos';
import {
  listStoredStyleRecords,
  openHaircutEditor,
  openNewBrandRecord,
  openNewStyleRecord,
} from '@/tests/support/record-actions';
import { enterText, press, saveEditor } from '@/tests/support/render-app';
import { getStoredPhotoNames, seedHaircutWithPhotos } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(() => Promise.resolve()) }));

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('photo field', () => {
  test('stores the picked photos with the record', async () => {
    context.photoPicker.photoCount = 2;
    await openNewStyleRecord(context);

    await addPhoto('Choose from library');
    await saveEditor();

    expect(getStoredPhotoNames(context)).toHaveLength(2);
    expect(await listStoredStyleRecords(context)).toMatchObject([
      { category: 'haircut', photoNames: getStoredPhotoNames(context) },
    ]);
  });

  test('requests only as many photos as fit', async () => {
    await seedHaircutWithPhotos(context, MAX_PHOTOS_PER_RECORD - 1);
    await openHaircutEditor(context);

    await addPhoto('Choose from library');

    expect(context.photoPicker.requests).toEqual([{ source: 'library', maxCount: 1 }]);
  });

  test('stops offering photos at the maximum', async () => {
    await seedHaircutWithPhotos(context, MAX_PHOTOS_PER_RECORD - 1);
    await openHaircutEditor(context);

    await addPhoto('Choose from library');

    expect(await screen.findByText(/^A record holds 10 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('explains a denied permission', async () => {
    context.photoPicker.status = 'denied';
    await openNewStyleRecord(context);

    await addPhoto();

    expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  });

  test('links to Settings after a denied permission', async () => {
    context.photoPicker.status = 'denied';
    await openNewStyleRecord(context);
    await addPhoto();

    await press('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('saves the record after a denied permission', async () => {
    context.photoPicker.status = 'denied';
    await openNewStyleRecord(context);
    await addPhoto();

    await saveEditor();

    expect(await listStoredStyleRecords(context)).toMatchObject([
      { category: 'haircut', photoNames: [] },
    ]);
  });

  test('reports a failed pick', async () => {
    silenceErrorLog();
    jest.spyOn(context.photoPicker, 'pickPhotos').mockRejectedValue(new Error('No space left'));
    await openNewStyleRecord(context);

    await addPhoto();

    expect(await screen.findByText(/^That photo couldn’t be added/)).toBeOnTheScreen();
  });

  test('refuses a save while photos are being added', async () => {
    deferNextPick(context);
    await openNewStyleRecord(context);
    await addPhoto();

    await press('Save');

    expect(await screen.findByText(/^Your photos are still being added/)).toBeOnTheScreen();
    expect(await listStoredStyleRecords(context)).toEqual([]);
  });

  test('keeps a photo while More details is collapsed', async () => {
    await openNewBrandRecord(context);
    await press('More details');
    await enterText('Brand', 'Nike');
    await enterText('Size', '39');
    await press('Just right', 'radio');
    await addPhoto();

    await press('More details');
    await saveEditor();

    const { items } = await listBrandRecords(context.db, { ...SELF, itemTypes: ['shoes'] });
    expect(getStoredPhotoNames(context)).toHaveLength(1);
    expect(items).toMatchObject([{ photoNames: getStoredPhotoNames(context) }]);
  });
});

describe('photo files', () => {
  test('leaves no file of a photo that was picked and removed', async () => {
    await openNewStyleRecord(context);
    await addPhoto();

    await press('Remove photo 1');
    await saveEditor();

    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
  });

  test('deletes the picked photo and keeps the stored one when changes are discarded', async () => {
    const storedNames = await seedHaircutWithPhotos(context, 1);
    await openHaircutEditor(context);
    await addPhoto();
    await press('Remove photo 1');

    await press('Cancel');
    await press('Discard');

    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual(storedNames));
  });

  test('leaves no file of a pick that ends after the editor has closed', async () => {
    const finishPick = deferNextPick(context);
    await openNewStyleRecord(context);
    await addPhoto();
    await press('Cancel');

    await act(async () => finishPick());

    expect(context.photoPicker.requests).toHaveLength(1);
    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
  });
});
