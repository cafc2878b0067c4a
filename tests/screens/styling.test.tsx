import { screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { FREE_RECORD_LIMIT, MAX_NAME_LENGTH } from '@/constants/limits';
import { STYLE_CATEGORIES } from '@/constants/records';
import { listStyleRecords } from '@/services/style-records';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  longPress,
  openScenario,
  press,
  pressTwice,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { getStoredPhotoNames, seedPhoto, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

const COLOUR_RECORD = {
  category: 'colour',
  date: '2026-12-05',
  shop: 'Studio Nine',
  stylist: 'Jo',
  colourCode: '7/43',
  satisfaction: 4,
  nextTimeChange: 'Half a tone cooler',
} as const;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() => jest.restoreAllMocks());

async function listRecords() {
  return (await listStyleRecords(context.db, { ...SELF, categories: STYLE_CATEGORIES })).items;
}

async function seedRecords(recordCount: number, category: 'haircut' | 'outfit' = 'haircut') {
  for (let count = 0; count < recordCount; count += 1) await seedStyleRecord(context, { category });
}

describe('last look', () => {
  test('shows the latest record in full and earlier ones as rows', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await seedStyleRecord(context, { date: '2026-10-02', shop: 'Old Barber' });

    await renderScenario(context, 'Last hairstyle');

    expect(await screen.findByText('5 Dec 2026 · 5 weeks ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
    expect(screen.getByText('7/43')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Haircut, 2 Oct 2026 · Old Barber' }),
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

describe('editor', () => {
  test('stores every field', async () => {
    await renderScenario(context, 'Last hairstyle');
    await press('Add a visit');

    await press('Perm', 'radio');
    await enterText('Shop', ' Studio Nine ');
    await enterText('Stylist', 'Jo');
    await enterText('Colour code', '7/43');
    await press('5 stars', 'radio');
    await enterText('What to change next time', 'Looser curls');
    await enterText('Note', 'Took two hours');
    await saveEditor();

    expect(await listRecords()).toMatchObject([
      {
        category: 'perm',
        date: '2027-01-10',
        shop: 'Studio Nine',
        stylist: 'Jo',
        colourCode: '7/43',
        satisfaction: 5,
        nextTimeChange: 'Looser curls',
        note: 'Took two hours',
      },
    ]);
  });

  test('suggests a shop once, in its latest spelling', async () => {
    await seedStyleRecord(context, { date: '2026-01-01', shop: 'STUDIO NINE' });
    await seedStyleRecord(context, { date: '2026-06-01', shop: 'Studio Nine' });
    await renderScenario(context, 'Last hairstyle');
    await press('New record');

    await enterText('Shop', 'stu');
    await press(/^studio nine$/i);

    expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Studio Nine');
  });

  test('clears the rating when the selected star is pressed', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Colour');

    await press('4 stars', 'radio');
    await saveEditor();

    expect(await listRecords()).toMatchObject([{ satisfaction: null }]);
  });

  test('keeps a shop name that is too long, with a message', async () => {
    const shop = 'x'.repeat(MAX_NAME_LENGTH + 1);
    await renderScenario(context, 'Last hairstyle');
    await press('Add a visit');

    await enterText('Shop', shop);
    await press('Save');

    expect(await screen.findByText('Keep this to 120 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shop')).toHaveDisplayValue(shop);
  });

  test('stores one record on a double tap', async () => {
    await renderScenario(context, 'Last hairstyle');
    await press('Add a visit');

    await pressTwice('Save');

    await screen.findByText('Same again');
    expect(await listRecords()).toHaveLength(1);
  });

  test('stays open with its input after a failed write', async () => {
    silenceErrorLog();
    await renderScenario(context, 'Last hairstyle');
    await press('Add a visit');
    await enterText('Shop', 'Studio Nine');
    failStatements(context, /^insert into "styleRecords"/);

    await press('Save');

    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Studio Nine');
  });

  test('deletes the record and its photo files after a confirmation', async () => {
    await seedStyleRecord(context, { ...COLOUR_RECORD, photoNames: [await seedPhoto(context)] });
    await renderScenario(context, 'Last hairstyle');
    await press('Edit Colour');

    await press('Delete record');
    await screen.findByText(/^Colour from 5 Dec 2026 will be deleted/);
    await press('Delete');

    expect(await screen.findByText('Remember what worked')).toBeOnTheScreen();
    expect(getStoredPhotoNames(context)).toEqual([]);
  });

  test('shows the limit sheet after the last free record is saved', async () => {
    await seedRecords(FREE_RECORD_LIMIT - 1);
    await renderScenario(context, 'Last hairstyle');
    await press('New record');
    await screen.findByText('9 of 10 free styling records used');

    await saveEditor();

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  });
});

describe('Same again', () => {
  test('creates a record for today without the photos, rating and next-time note', async () => {
    const photoNames = [await seedPhoto(context)];
    await seedStyleRecord(context, { ...COLOUR_RECORD, photoNames });
    await renderScenario(context, 'Last hairstyle');

    await press('Same again');
    await saveEditor();

    expect(await listRecords()).toMatchObject([
      {
        ...COLOUR_RECORD,
        date: '2027-01-10',
        satisfaction: null,
        nextTimeChange: null,
        photoNames: [],
      },
      { ...COLOUR_RECORD, photoNames },
    ]);
  });

  test('shows the next-time note of the source record', async () => {
    await seedStyleRecord(context, COLOUR_RECORD);
    await renderScenario(context, 'Last hairstyle');

    await press('Same again');

    expect(
      await screen.findByLabelText('Your note from 5 Dec 2026: Half a tone cooler'),
    ).toBeOnTheScreen();
  });

  test('opens the Paywall at the free limit', async () => {
    await seedRecords(FREE_RECORD_LIMIT);
    await renderScenario(context, 'Last hairstyle');

    await press('Same again');

    expect(await screen.findByText('You’ve used all 10 free styling records')).toBeOnTheScreen();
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
    await seedRecords(5, 'outfit');
    await renderScenario(context, 'Buying clothes');
    expect(await screen.findAllByRole('button', { name: /^Outfit,/ })).toHaveLength(2);

    await press('Show more');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: /^Outfit,/ })).toHaveLength(5),
    );
  });
});
