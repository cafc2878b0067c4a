import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { addPhoto } from '@/tests/support/pick-photos';
import { openHaircutEditor, openNewStyleRecord } from '@/tests/support/record-actions';
import { findButton, press, renderScenario, saveEditor } from '@/tests/support/render-app';
import { getStoredPhotoNames, seedHaircutWithPhotos } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('a stored photo', () => {
  test('opens after an update has moved the documents directory', async () => {
    await openNewStyleRecord(context);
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

  test('stays out of the disk cache', async () => {
    await seedHaircutWithPhotos(context, 1);

    await renderScenario(context, 'Last hairstyle');

    const photo = await findButton('Photo 1 of 1');
    expect(photo.findByType(Image).props).toMatchObject({ cachePolicy: 'memory' });
  });
});

describe('viewer', () => {
  test('opens at the pressed photo', async () => {
    await seedHaircutWithPhotos(context, 3);
    await openHaircutEditor(context);

    await press('Photo 2 of 3');

    expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
  });

  test('steps to the last photo', async () => {
    await seedHaircutWithPhotos(context, 3);
    await openHaircutEditor(context);

    await press('Photo 2 of 3');
    await press('Next photo');

    expect(screen.getByText('3 / 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('updates the counter on a swipe', async () => {
    await seedHaircutWithPhotos(context, 3);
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
