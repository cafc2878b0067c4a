import { act, fireEvent, screen } from '@testing-library/react-native';

import { THEMES } from '@/constants/theme';
import { saveDetail } from '@/services/profile-entries';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  findButton,
  openTab,
  press,
  renderApp,
  saveEditor,
} from '@/tests/support/render-app';
import { seedBrandRecord, seedMeasurement, seedStyleRecord } from '@/tests/support/seed';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('search', () => {
  async function searchFor(query: string) {
    const input = await screen.findByRole('searchbox');
    await act(async () => fireEvent.changeText(input, query));
  }

  test('Home’s search bar opens the first-use state', async () => {
    await renderApp(context);

    await press('Search sizes, brands, notes');

    expect(await screen.findByText('Find anything you’ve kept')).toBeOnTheScreen();
  });

  test('a suggestion runs its search', async () => {
    await seedMeasurement(context, { fieldKey: 'waist', value: 71, unit: 'cm' });
    await openTab(context, 'Search');

    await press('Waist');

    expect(await findButton(/^Waist, 71 cm/)).toBeOnTheScreen();
  });

  test('a match in a note is shown and highlighted', async () => {
    await seedBrandRecord(context, { note: 'Bought in Zürich' });
    await openTab(context, 'Search');

    await searchFor('zurich');

    expect(await screen.findByText('Zürich')).toHaveStyle({
      backgroundColor: THEMES.light.tones.amber.background,
    });
  });

  test('a result opens its editor and shows the saved change', async () => {
    await seedBrandRecord(context);
    await openTab(context, 'Search');
    await searchFor('nike');

    await press(/^Nike, 39/);
    await enterText('Size', '40');
    await saveEditor();

    expect(await findButton(/^Nike, 40/)).toBeOnTheScreen();
  });

  test('a brand result opens the brand screen', async () => {
    await seedBrandRecord(context);
    await openTab(context, 'Search');
    await searchFor('nike');

    await press('Nike, My size in this brand');

    expect(await screen.findByText('Size to buy')).toBeOnTheScreen();
  });

  test('a field without a value can be added from its result', async () => {
    await openTab(context, 'Search');
    await searchFor('waist');

    await press('Add Waist');
    await enterText(/^Waist/, '71');
    await saveEditor();

    expect(await findButton(/^Waist, 71 cm/)).toBeOnTheScreen();
  });

  test('"Show more" lists the rest of a group', async () => {
    for (const day of [1, 2, 3, 4, 5]) await seedStyleRecord(context, { date: `2026-12-0${day}` });
    await openTab(context, 'Search');
    await searchFor('haircut');

    await press('Show more: Styling records');

    expect(await findButton('Haircut, 1 Dec 2026')).toBeOnTheScreen();
    expect(screen.queryByText('Show more')).toBeNull();
  });

  test('a sensitive detail is found masked', async () => {
    await saveDetail(context.db, SELF, { key: 'phone', value: '+44 7700 900142' });
    await openTab(context, 'Search');

    await searchFor('phone');

    expect(await findButton('Phone, •••• 0142')).toBeOnTheScreen();
    expect(screen.queryByText(/7700/)).toBeNull();
  });

  test('a query without a match is named in the no-results state', async () => {
    await openTab(context, 'Search');

    await searchFor('xylophone');

    expect(await screen.findByText(/^Nothing matches “xylophone”/)).toBeOnTheScreen();
  });

  test('the clear button returns to the first-use state', async () => {
    await openTab(context, 'Search');
    await searchFor('waist');

    await press('Clear search');

    expect(await screen.findByText('Find anything you’ve kept')).toBeOnTheScreen();
  });

  test('a failed search is shown as an error, not as no results', async () => {
    silenceErrorLog();
    await openTab(context, 'Search');
    failStatements(context, /searchText/);

    await searchFor('nike');

    expect(await screen.findByText('This couldn’t be loaded')).toBeOnTheScreen();
  });
});
