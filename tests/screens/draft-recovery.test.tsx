import { screen, waitFor } from '@testing-library/react-native';

import { findEditorDraft } from '@/services/editor-drafts';
import { addPhoto, deferNextPick } from '@/tests/support/pick-photos';
import {
  listStoredStyleRecords,
  openHaircutEditor,
  openNewBrandRecord,
  openNewStyleRecord,
} from '@/tests/support/record-actions';
import { enterText, findButton, mountApp, press, saveEditor } from '@/tests/support/render-app';
import { getStoredPhotoNames, seedHaircutWithPhotos } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

/** The pick never settles in the killed process. The next launch receives its photo. */
async function restartDuringPick() {
  deferNextPick(context);
  await addPhoto();
  screen.unmount();
  context.photoPicker.pendingPhotoCount = 1;
  mountApp(context);
}

test('deletes the stored draft on return from the camera', async () => {
  await openNewStyleRecord(context);

  await addPhoto();

  await findButton('Photo 1 of 1');
  expect(await findEditorDraft(context.keyValueStore)).toBeNull();
});

test('restores a styling draft with its earlier and pending photos after a kill', async () => {
  await openNewStyleRecord(context);
  await enterText('Shop', 'Studio Nine');
  await addPhoto();

  await restartDuringPick();
  await findButton('Photo 2 of 2');
  await saveEditor();

  expect(getStoredPhotoNames(context)).toHaveLength(2);
  expect(await listStoredStyleRecords(context)).toMatchObject([
    { category: 'haircut', shop: 'Studio Nine', photoNames: getStoredPhotoNames(context) },
  ]);
});

test('restores an invalid and incomplete brand draft after a kill', async () => {
  await openNewBrandRecord(context);
  await press('More details');
  await enterText('Brand', 'Nike');
  await enterText('Price', 'abc');

  await restartDuringPick();

  expect(await findButton('Photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nike');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('abc');
  expect(screen.getByRole('radio', { name: 'Shoes' })).toBeChecked();
});

test('saves a restored edit to the same record', async () => {
  await seedHaircutWithPhotos(context, 1);
  await openHaircutEditor(context);

  await restartDuringPick();
  await findButton('Photo 2 of 2');
  await saveEditor();

  expect(await listStoredStyleRecords(context)).toMatchObject([
    { category: 'haircut', photoNames: getStoredPhotoNames(context) },
  ]);
});

test('leaves no photo or draft after a restored draft is discarded', async () => {
  await openNewStyleRecord(context);
  await restartDuringPick();
  await findButton('Photo 1 of 1');

  await press('Cancel');
  await press('Discard');

  await waitFor(() => expect(getStoredPhotoNames(context)).toEqual([]));
  expect(await findEditorDraft(context.keyValueStore)).toBeNull();
});
