import { screen } from '@testing-library/react-native';

import { FREE_RECORD_LIMIT, MAX_NAME_LENGTH } from '@/constants/limits';
import { COLOUR_RECORD } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { listStoredStyleRecords, openNewStyleRecord } from '@/tests/support/record-actions';
import {
  enterText,
  press,
  pressTwice,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import {
  getStoredPhotoNames,
  seedPhoto,
  seedStyleRecord,
  seedStyleRecords,
} from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('editor', () => {
  test('stores every field', async () => {
    await openNewStyleRecord(context);

    await press('Perm', 'radio');
    await enterText('Shop', ' Studio Nine ');
    await enterText('Stylist', 'Jo');
    await enterText('Colour code', '7/43');
    await press('5 stars', 'radio');
    await enterText('What to change next time', 'Looser curls');
    await enterText('Note', 'Took two hours');
    await saveEditor();

    expect(await listStoredStyleRecords(context)).toMatchObject([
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

    expect(await listStoredStyleRecords(context)).toMatchObject([{ satisfaction: null }]);
  });

  test('keeps a shop name that is too long, with a message', async () => {
    const shop = 'x'.repeat(MAX_NAME_LENGTH + 1);
    await openNewStyleRecord(context);

    await enterText('Shop', shop);
    await press('Save');

    expect(await screen.findByText('Keep this to 120 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shop')).toHaveDisplayValue(shop);
  });

  test('stores one record on a double tap', async () => {
    await openNewStyleRecord(context);

    await pressTwice('Save');

    await screen.findByText('Same again');
    expect(await listStoredStyleRecords(context)).toHaveLength(1);
  });

  test('stays open with its input after a failed write', async () => {
    silenceErrorLog();
    await openNewStyleRecord(context);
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
    await seedStyleRecords(context, FREE_RECORD_LIMIT - 1);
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

    expect(await listStoredStyleRecords(context)).toMatchObject([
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
    await seedStyleRecords(context, FREE_RECORD_LIMIT);
    await renderScenario(context, 'Last hairstyle');

    await press('Same again');

    expect(await screen.findByText('You’ve used all 10 free styling records')).toBeOnTheScreen();
  });
});
