import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';

import { MAX_PHOTOS_PER_RECORD } from '@/constants/limits';
import { listBrandRecords } from '@/services/brand-records';
import { findEditorDraft } from '@/services/editor-drafts';
import { listStyleRecords } from '@/services/style-records';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { addPhoto, deferNextPick } from '@/tests/support/pick-photos';
import {
  enterText,
  findButton,
  mountApp,
  press,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { getStoredPhotoNames, seedPhoto, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(() => Promise.resolve()) }));

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openStyleEditor() {
  await renderScenario(context, 'Last hairstyle');
  await press('Add a visit');
}

async function openBrandEditor() {
  await renderScenario(context, 'Buying shoes');
  await press('New brand record');
  await press('More details');
}

async function seedHaircutWithPhotos(photoCount: number) {
  const photoNames = await Promise.all(
    Array.from({ length: photoCount }, () => seedPhoto(context)),
  );
  await seedStyleRecord(context, { photoNames });
  return photoNames;
}

async function listHaircuts() {
  return (await listStyleRecords(context.db, { ...SELF, categories: ['haircut'] })).items;
}

/** The pick never settles in the killed process. The next launch receives its photo. */
async function restartDuringPick() {
  deferNextPick(context);
  await addPhoto();
  screen.unmount();
  context.photoPicker.pendingPhotoCount = 1;
  mountApp(context);
}

describe('photo field', () => {
  test('stores the picked photos with the record', async () => {
    context.photoPicker.photoCount = 2;
    await openStyleEditor();

    await addPhoto('Choose from library');
    await saveEditor();

    expect(getStoredPhotoNames(context)).toHaveLength(2);
    expect(await listHaircuts()).toMatchObject([{ photoNames: getStoredPhotoNames(context) }]);
  });

  test('requests only as many photos as fit', async () => {
    await seedHaircutWithPhotos(MAX_PHOTOS_PER_RECORD - 1);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');

    await addPhoto('Choose from library');

    expect(context.photoPicker.requests).toEqual([{ source: 'library', maxCount: 1 }]);
  });

  test('stops offering photos at the maximum', async () => {
    await seedHaircutWithPhotos(MAX_PHOTOS_PER_RECORD - 1);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');

    await addPhoto('Choose from library');

    expect(await screen.findByText(/^A record holds 10 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  test('explains a denied permission and links to Settings', async () => {
    context.photoPicker.status = 'denied';
    await openStyleEditor();

    await addPhoto();
    await screen.findByText(/isn’t allowed to use the camera/);
    await press('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('saves the record after a denied permission', async () => {
    context.photoPicker.status = 'denied';
    await openStyleEditor();
    await addPhoto();

    await saveEditor();

    expect(await listHaircuts()).toMatchObject([{ photoNames: [] }]);
  });

  test('reports a failed pick', async () => {
    silenceErrorLog();
    jest.spyOn(context.photoPicker, 'pickPhotos').mockRejectedValue(new Error('No space left'));
    await openStyleEditor();

    await addPhoto();

    expect(await screen.findByText(/^That photo couldn’t be added/)).toBeOnTheScreen();
  });

  test('refuses a save while photos are being added', async () => {
    deferNextPick(context);
    await openStyleEditor();
    await addPhoto();

    await press('Save');

    expect(await screen.findByText(/^Your photos are still being added/)).toBeOnTheScreen();
    expect(await listHaircuts()).toEqual([]);
  });

  test('keeps a photo while More details is collapsed', async () => {
    await openBrandEditor();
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
    await openStyleEditor();
    await addPhoto();

    await press('Remove photo 1');
    await saveEditor();

    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
  });

  test('deletes the picked photo and keeps the stored one when changes are discarded', async () => {
    const storedNames = await seedHaircutWithPhotos(1);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');
    await addPhoto();
    await press('Remove photo 1');

    await press('Cancel');
    await press('Discard');

    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual(storedNames));
  });

  test('leaves no file of a pick that ends after the editor has closed', async () => {
    const finishPick = deferNextPick(context);
    await openStyleEditor();
    await addPhoto();
    await press('Cancel');

    await act(async () => finishPick());

    expect(context.photoPicker.requests).toHaveLength(1);
    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
  });

  test('opens a photo after an update has moved the documents directory', async () => {
    await openStyleEditor();
    await addPhoto();
    await saveEditor();
    screen.unmount();
    context.photoStore.getPhotoUri = (photoName) => `file:///moved/${photoName}`;

    await renderScenario(context, 'Last hairstyle');

    const photo = await findButton('Photo 1 of 1');
    expect(photo.findByType(Image).props).toMatchObject({
      source: { uri: `file:///moved/${getStoredPhotoNames(context)[0]}` },
    });
  });

  test('keeps a displayed photo out of the disk cache', async () => {
    await seedHaircutWithPhotos(1);

    await renderScenario(context, 'Last hairstyle');

    const photo = await findButton('Photo 1 of 1');
    expect(photo.findByType(Image).props).toMatchObject({ cachePolicy: 'memory' });
  });
});

describe('viewer', () => {
  test('opens at the pressed photo', async () => {
    await seedHaircutWithPhotos(3);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');

    await press('Photo 2 of 3');

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });

  test('steps to the last photo', async () => {
    await seedHaircutWithPhotos(3);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');

    await press('Photo 2 of 3');
    await press('Next photo');

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('updates the counter on a swipe', async () => {
    await seedHaircutWithPhotos(3);
    await renderScenario(context, 'Last hairstyle');
    const photo = await findButton('Photo 1 of 3');
    const pageSize = { width: 390, height: 500 };

    fireEvent.scroll(photo, {
      nativeEvent: {
        contentOffset: { x: pageSize.width, y: 0 },
        contentSize: { ...pageSize, width: pageSize.width * 3 },
        layoutMeasurement: pageSize,
      },
    });

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });
});

describe('interruptions by the camera', () => {
  test('deletes the stored draft on return from the camera', async () => {
    await openStyleEditor();

    await addPhoto();

    await findButton('Photo 1 of 1');
    expect(await findEditorDraft(context.keyValueStore)).toBeNull();
  });

  test('restores a styling draft with its earlier and pending photos after a kill', async () => {
    await openStyleEditor();
    await enterText('Shop', 'Studio Nine');
    await addPhoto();

    await restartDuringPick();
    await findButton('Photo 2 of 2');
    await saveEditor();

    expect(getStoredPhotoNames(context)).toHaveLength(2);
    expect(await listHaircuts()).toMatchObject([
      { shop: 'Studio Nine', photoNames: getStoredPhotoNames(context) },
    ]);
  });

  test('restores an invalid and incomplete brand draft after a kill', async () => {
    await openBrandEditor();
    await enterText('Brand', 'Nike');
    await enterText('Price', 'abc');

    await restartDuringPick();

    expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nike');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('abc');
    expect(screen.getByRole('radio', { name: 'Shoes' })).toBeChecked();
  });

  test('saves a restored edit to the same record', async () => {
    await seedHaircutWithPhotos(1);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Haircut');

    await restartDuringPick();
    await findButton('Photo 2 of 2');
    await saveEditor();

    expect(await listHaircuts()).toMatchObject([{ photoNames: getStoredPhotoNames(context) }]);
  });

  test('asks before discarding a restored draft, and then leaves nothing behind', async () => {
    await openStyleEditor();
    await restartDuringPick();
    await findButton('Photo 1 of 1');

    await press('Cancel');
    await press('Discard');

    await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
    expect(await findEditorDraft(context.keyValueStore)).toBeNull();
  });
});
