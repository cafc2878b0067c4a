import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { listBrandRecords } from '@/services/brand-records';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { openNewBrandRecord } from '@/tests/support/record-actions';
import {
  enterText,
  longPress,
  openScenario,
  pickDate,
  press,
  pressTwice,
  renderApp,
  renderScenario,
  saveEditor,
} from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getShoeRecords() {
  return (await listBrandRecords(context.db, { ...SELF, itemTypes: ['shoes'] })).items;
}

describe('a new record', () => {
  beforeEach(() => openNewBrandRecord(context));

  async function fillRequiredFields() {
    await enterText('Brand', 'Veja');
    await enterText('Size', '39');
    await press('Just right', 'radio');
  }

  test('starts with the type of the scenario', async () => {
    expect(await screen.findByRole('radio', { name: 'Shoes' })).toBeChecked();
  });

  test('marks brand, size and fit when they are missing', async () => {
    await press('Save');

    expect(await screen.findAllByText('Fill in this field.')).toHaveLength(2);
    expect(screen.getByText('Choose an option.')).toBeOnTheScreen();
  });

  test('names the limit of a brand that is too long', async () => {
    await enterText('Brand', 'x'.repeat(MAX_NAME_LENGTH + 1));
    await press('Save');

    expect(
      await screen.findByText(`Keep this to ${MAX_NAME_LENGTH} characters or fewer.`),
    ).toBeOnTheScreen();
  });

  test('stores the fields under More details', async () => {
    await fillRequiredFields();
    await press('More details');
    await enterText('Item name', 'Campo');
    await press('EU', 'radio');
    await press('Runs small', 'radio');
    await enterText('Size for next time', '40');
    await pickDate('Bought on', '2026-12-18');
    await enterText('Price', '19,90');
    await enterText('Currency', 'eur');
    await enterText('Note', 'Narrow toe');

    await saveEditor();

    expect(await getShoeRecords()).toMatchObject([
      {
        itemName: 'Campo',
        sizeSystem: 'EU',
        cutTendency: 'runsSmall',
        suggestedNextSize: '40',
        purchasedAt: '2026-12-18',
        price: '19.90',
        currency: 'EUR',
        note: 'Narrow toe',
      },
    ]);
  });

  test('reopens More details to show an invalid price', async () => {
    await fillRequiredFields();
    await press('More details');
    await enterText('Price', 'cheap');
    await press('More details');

    await press('Save');

    expect(await screen.findByText(/Enter a price of 0 or more/)).toBeOnTheScreen();
  });

  test('is stored once after a double tap on Save', async () => {
    await fillRequiredFields();

    await pressTwice('Save');

    await screen.findByText('Saved');
    expect(await getShoeRecords()).toHaveLength(1);
  });

  test('can be saved again after a failed write', async () => {
    silenceErrorLog();
    const restoreStatements = failStatements(context, /^insert into "brandRecords"/);
    await fillRequiredFields();
    await press('Save');
    await screen.findByText(/couldn’t be saved/);
    restoreStatements();

    await saveEditor();

    expect(await getShoeRecords()).toMatchObject([{ brand: 'Veja' }]);
  });

  test('keeps its text when the user declines to discard it', async () => {
    await enterText('Brand', 'Veja');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Veja');
  });

  test('closes without a question while it is untouched', async () => {
    await press('Cancel');

    expect(await screen.findByText('My brands')).toBeOnTheScreen();
  });
});

describe('a stored record', () => {
  const SUMMARY = 'Nike · EU 39 · Slightly tight · Runs small · Next time: 40';

  beforeEach(async () => {
    await seedBrandRecord(context, {
      sizeSystem: 'EU',
      fit: 'slightlyTight',
      cutTendency: 'runsSmall',
      suggestedNextSize: '40',
    });
    await renderScenario(context, 'Buying shoes');
  });

  test('suggests its brand in a new record', async () => {
    await press('New brand record');
    await enterText('Brand', 'ni');

    await press('Nike');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Nike');
  });

  test('is copied by a long press', async () => {
    await longPress(SUMMARY);

    expect(await getStringAsync()).toBe(SUMMARY);
  });

  test('is copied by the Copy action of a screen reader', async () => {
    const card = await screen.findByRole('button', { name: SUMMARY });

    await act(async () =>
      fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'copy' } }),
    );

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
  });

  test('shows an edit in the list', async () => {
    await press('Edit Nike');
    await enterText('Size', '41');

    await saveEditor();

    expect(screen.getByText('EU 41')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation that names it', async () => {
    await press('Edit Nike');
    await press('Delete record');
    await screen.findByText(/Nike in size EU 39 will be deleted/);

    await press('Delete');

    await screen.findByText('Deleted');
    expect(await getShoeRecords()).toEqual([]);
  });

  test('leads to the size to buy and its reason', async () => {
    await press(SUMMARY);

    expect(await screen.findByText('EU 40')).toBeOnTheScreen();
    expect(screen.getByText('You noted 40 for next time.')).toBeOnTheScreen();
  });

  test('starts "Bought again" in the advised size, as a second record', async () => {
    await press(SUMMARY);
    await press('Bought again');
    await press('Just right', 'radio');

    await saveEditor();

    expect((await getShoeRecords()).map(({ size }) => size).sort()).toEqual(['39', '40']);
  });

  test('has no brand filter above it', async () => {
    await screen.findByRole('button', { name: SUMMARY });

    expect(screen.queryByRole('radio', { name: 'All' })).toBeNull();
  });
});

test('with five brands, a filter narrows the list to one', async () => {
  for (const brand of ['Asics', 'Birkenstock', 'Clarks', 'Dune', 'Ecco'])
    await seedBrandRecord(context, { brand });
  await renderScenario(context, 'Buying shoes');

  await press('Clarks', 'radio');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /Just right$/ })).toHaveLength(1),
  );
  expect(screen.getByRole('button', { name: /^Clarks · 39/ })).toBeOnTheScreen();
});

test('a failed read of the brands is shown as an error', async () => {
  silenceErrorLog();
  await renderApp(context);
  failStatements(context, /\bseek\b/);

  await openScenario('Buying shoes');

  expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
});
