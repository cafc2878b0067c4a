import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { COLOUR_RECORD } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  longPress,
  openScenario,
  press,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedStyleRecord, seedStyleRecords } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('last look', () => {
  test('shows the latest record in full', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await seedStyleRecord(context, { date: '2026-10-02', shop: 'Old Barber' });

    await renderScenario(context, 'Last hairstyle');

    expect(await screen.findByText('5 Dec 2026 · 5 weeks ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
    expect(screen.getByText('7/43')).toBeOnTheScreen();
  });

  test('shows an earlier record as a row', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await seedStyleRecord(context, { date: '2026-10-02', shop: 'Old Barber' });

    await renderScenario(context, 'Last hairstyle');

    expect(
      await screen.findByRole('button', { name: 'Haircut, 2 Oct 2026 · Old Barber' }),
    ).toBeOnTheScreen();
  });

  test('shows the next-time note full screen', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await renderScenario(context, 'Last hairstyle');

    await press('Next time: Half a tone cooler');

    expect(await screen.findByRole('heading', { name: 'Next time' })).toBeOnTheScreen();
    expect(screen.getByText('Half a tone cooler')).toBeOnTheScreen();
  });

  test('copies the details on a long press', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await renderScenario(context, 'Last hairstyle');

    await longPress(/^Shop: Studio Nine/);

    expect(await getStringAsync()).toBe('Shop: Studio Nine\nStylist: Jo\nColour code: 7/43');
  });

  test('shows a failed read as an error instead of the empty state', async () => {
    silenceErrorLog();
    await renderApp(context);
    await screen.findByRole('button', { name: /^Last hairstyle,/ });
    failStatements(context, /from "styleRecords"/);

    await openScenario('Last hairstyle');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('Remember what worked')).toBeNull();
  });
});

describe('outfits in Buying clothes', () => {
  test('adds an outfit', async () => {
    await renderScenario(context, 'Buying clothes');

    await press('Add Outfit');
    await saveEditor();

    expect(await screen.findByRole('button', { name: 'Outfit, Today' })).toBeOnTheScreen();
  });

  test('shows two outfits until more are requested', async () => {
    await seedStyleRecords(context, 5, { category: 'outfit' });
    await renderScenario(context, 'Buying clothes');
    expect(await screen.findAllByRole('button', { name: /^Outfit,/ })).toHaveLength(2);

    await press('Show more');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Outfit,/ })).toHaveLength(5),
    );
  });
});
