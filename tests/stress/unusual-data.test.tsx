import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Image } from 'expo-image';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SIZE_LENGTH } from '@/constants/limits';
import { getStyleRecord } from '@/services/style-records';
import { createUnusualText } from '@/tests/stress/support/unusual-text';
import { t } from '@/tests/support/backup-helpers';
import {
  enterText,
  longPress,
  openScenario,
  press,
  renderApp,
  saveEditor,
} from '@/tests/support/render-app';
import { seedBrandRecord, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, grantPremium } from '@/tests/support/test-context';

describe('the longest emoji and right-to-left text', () => {
  const BRAND = createUnusualText(MAX_NAME_LENGTH);
  const BRAND_ROW_NAME = /👩🏽‍🦱🇹🇼 مقاس כחול/u;

  async function renderWithRecord() {
    const context = await createTestContext();
    await seedBrandRecord(context, {
      brand: BRAND,
      size: '👟'.repeat(MAX_SIZE_LENGTH / 2),
      note: createUnusualText(MAX_NOTE_LENGTH),
    });
    return renderApp(context);
  }

  test('is copied unchanged from the timeline', async () => {
    await renderWithRecord();
    await press('Timeline', 'tab');

    await longPress(BRAND_ROW_NAME);

    expect(await getStringAsync()).toContain(BRAND);
  });

  test.each(['👩🏽‍🦱', 'مقاس', 'כחול', '%_', '{{name}}'])(
    'is found by a search for %s',
    async (query) => {
      await renderWithRecord();
      await press('Search', 'tab');

      await enterText(t('search.placeholder'), query);

      expect(await screen.findByRole('button', { name: /Just right/ })).toBeOnTheScreen();
    },
  );

  test('is shared unchanged', async () => {
    const { shareSheet } = await renderWithRecord();
    await openScenario('Buying shoes');
    await press('Share');
    await press(t('share.templates.titles.clothes'));
    await press(t('share.checklist.preview', { count: 1 }));

    await press('Share');

    expect(shareSheet.sharedTexts).toEqual([expect.stringContaining(BRAND)]);
  });
});

describe('a record whose photo file is missing', () => {
  async function renderWithRecord() {
    const context = await createTestContext();
    await grantPremium(context);
    const recordId = await seedStyleRecord(context, { photoNames: ['missing.jpg'] });
    await renderApp(context);
    return { ...context, recordId };
  }

  async function openEditor() {
    const context = await renderWithRecord();
    await openScenario('Last hairstyle');
    await press('Edit Haircut');
    return context;
  }

  test('can be saved without the photo', async () => {
    const { db, recordId } = await openEditor();

    await press(t('photos.remove', { position: 1 }));
    await saveEditor();

    expect((await getStyleRecord(db, recordId)).photoNames).toEqual([]);
  });

  test('can be deleted', async () => {
    await openEditor();

    await press('Delete record');
    await press('Delete');

    expect(await screen.findByText(t('styling.empty.title'))).toBeOnTheScreen();
  });

  test('can be shared as an image card', async () => {
    const { shareSheet } = await renderWithRecord();
    await openScenario('Last hairstyle');
    await press('Share');
    await press(t('share.templates.titles.stylist'));
    await press(t('share.checklist.preview', { count: 2 }));
    await press(t('share.preview.media.image'), 'radio');
    const image = screen.UNSAFE_getAllByType(Image).at(-1)!;
    await act(async () => {
      fireEvent(image, 'error');
      fireEvent(image, 'loadEnd');
    });

    await press('Share');

    expect(shareSheet.sharedImageNames).toHaveLength(1);
  });

  test('is exported with a notice', async () => {
    await renderWithRecord();
    await press('Settings', 'tab');
    await press(/^Export/);

    await press('Export as text');

    expect(
      await screen.findByText(t('backup.export.missingPhotos', { count: 1 })),
    ).toBeOnTheScreen();
  });
});
