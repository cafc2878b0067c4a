import { screen } from '@testing-library/react-native';

import { listStyleRecords } from '@/services/style-records';
import { SELF } from '@/tests/support/builders';
import { findButton, press, renderScenario, saveEditor } from '@/tests/support/render-app';
import { seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

describe('"Add a photo" on the last look', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await createTestContext();
    await seedStyleRecord(context);
    await renderScenario(context, 'Last hairstyle');
    await press('Add a photo');
  });

  test('opens the chosen source once', async () => {
    const pickPhotos = jest.spyOn(context.photoPicker, 'pickPhotos');

    await press(/Choose from library/);
    await findButton('Photo 1 of 1');

    expect(pickPhotos.mock.calls.map(([source]) => source)).toEqual(['library']);
  });

  test('stores the photo with that record', async () => {
    await press(/Take a photo/);
    await findButton('Photo 1 of 1');

    await saveEditor();

    const { items } = await listStyleRecords(context.db, { ...SELF, categories: ['haircut'] });
    expect(items.map(({ photoNames }) => photoNames.length)).toEqual([1]);
  });

  test('stays on the last look when the choice is dismissed', async () => {
    await press('Close');

    expect(await screen.findByRole('heading', { name: 'Last hairstyle' })).toBeOnTheScreen();
  });
});
