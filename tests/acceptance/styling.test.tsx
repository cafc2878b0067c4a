import { screen } from '@testing-library/react-native';

import { countRecords } from '@/services/entitlements';
import { enterText, press, renderScenario, saveEditor } from '@/tests/support/render-app';
import { seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, expirePremium, grantPremium } from '@/tests/support/test-context';

const RECORD_COUNT = 14;

/** Record 1 is the oldest, and has the shop "Salon 1". */
async function openLastHairstyleAfterLapse() {
  const context = await createTestContext();
  await grantPremium(context);
  for (let position = 1; position <= RECORD_COUNT; position += 1) {
    await seedStyleRecord(context, { date: `2026-12-${10 + position}`, shop: `Salon ${position}` });
  }
  await expirePremium(context);
  await renderScenario(context, 'Last hairstyle');
  return context;
}

test('after Premium lapses with 14 styling records, an edit of record 12 saves', async () => {
  const { db } = await openLastHairstyleAfterLapse();

  await press(/Salon 12$/);
  await enterText('Shop', 'Studio Nine');
  await saveEditor();

  expect(await screen.findByText('22 Dec 2026 · Studio Nine')).toBeOnTheScreen();
  expect(await countRecords(db, 'styleRecords')).toBe(RECORD_COUNT);
});

test('after Premium lapses with 14 styling records, New record opens the Paywall', async () => {
  await openLastHairstyleAfterLapse();

  await press('New record');

  expect(await screen.findByText('You’ve used all 10 free styling records')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});
