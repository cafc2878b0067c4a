import { act, screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { countRecords } from '@/services/entitlements';
import {
  enterText,
  findButton,
  press,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import { createTestContext } from '@/tests/support/test-context';

const LIMIT_TITLE = 'You’ve used all 10 free brand records';

async function openShoesWithRecords(recordCount: number) {
  const context = await createTestContext();
  for (let index = 0; index < recordCount; index += 1) {
    await seedBrandRecord(context, {
      brand: `Brand ${index + 1}`,
      purchasedAt: `${2010 + index}-06-01`,
    });
  }
  await renderScenario(context, 'Buying shoes');
  return context;
}

async function fillNewRecord() {
  await press('New brand record');
  await enterText('Brand', 'Veja');
  await enterText('Size', '40');
  await press('Just right', 'radio');
}

async function openLatestRecordEditor() {
  await press('Edit Brand 10');
}

describe('on the free tier with ten brand records', () => {
  test('"New brand record" opens the Paywall, which names the limit', async () => {
    await openShoesWithRecords(FREE_RECORD_LIMIT);

    await press('New brand record');

    expect(await screen.findByRole('button', { name: 'Start free month' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: LIMIT_TITLE })).toBeOnTheScreen();
  });

  test('"Bought again" opens the Paywall', async () => {
    await openShoesWithRecords(FREE_RECORD_LIMIT);
    await press(/^Brand 10 · /);

    await press('Bought again');

    expect(await screen.findByRole('heading', { name: LIMIT_TITLE })).toBeOnTheScreen();
  });

  test('a record can be edited', async () => {
    await openShoesWithRecords(FREE_RECORD_LIMIT);
    await openLatestRecordEditor();

    await enterText('Size', '41');
    await saveEditor();

    expect(await findButton(/^Brand 10 · 41/)).toBeOnTheScreen();
  });

  test('a record can be deleted', async () => {
    const { db } = await openShoesWithRecords(FREE_RECORD_LIMIT);
    await openLatestRecordEditor();

    await press('Delete record');
    await press('Delete');

    await screen.findByText('Deleted');
    expect(await countRecords(db, 'brandRecords')).toBe(9);
  });
});

test('saving the tenth record shows the limit sheet with its haptic', async () => {
  await openShoesWithRecords(FREE_RECORD_LIMIT - 1);
  await fillNewRecord();

  await press('Save');

  expect(await screen.findByText(/^This one is saved/)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

describe('when the limit is reached while the editor is open', () => {
  async function submitRefusedRecord() {
    const context = await openShoesWithRecords(FREE_RECORD_LIMIT - 1);
    await fillNewRecord();
    await act(() => seedBrandRecord(context));
    await press('Save');
    await screen.findByText(/^Nothing was saved/);
    return context;
  }

  test('the refused save shows the limit sheet with its haptic', async () => {
    await submitRefusedRecord();

    expect(screen.getByText(LIMIT_TITLE)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
  });

  test('the draft is kept', async () => {
    await submitRefusedRecord();

    await press('Not now');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Veja');
  });

  test('the draft saves after a purchase', async () => {
    await submitRefusedRecord();

    await press('See Premium');
    await press('Start free month');
    await saveEditor();

    expect(await screen.findByRole('button', { name: /^Veja · .*40/ })).toBeOnTheScreen();
  });
});
