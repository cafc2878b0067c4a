import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { FREE_RECORD_LIMIT } from '@/constants/limits';
import { saveDetail, saveDocument } from '@/services/profile-entries';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  findButton,
  longPress,
  openTab,
  press,
  renderApp,
  saveEditor,
} from '@/tests/support/render-app';
import {
  seedBrandRecord,
  seedMeasurement,
  seedStyleRecord,
  seedStyleRecords,
} from '@/tests/support/seed';
import { seedHistory } from '@/tests/support/seed-history';
import { createTestContext, failStatements, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('timeline', () => {
  test('sections are headed "Coming up" and then by month', async () => {
    await saveDocument(context.db, SELF, { label: 'Passport', expiresAt: '2029-02-21' });
    await seedBrandRecord(context, { purchasedAt: '2026-12-18' });
    await seedStyleRecord(context, { date: '2026-12-05' });
    await seedMeasurement(context, { measuredAt: '2026-11-03' });

    await openTab(context, 'Timeline');

    const headings = await screen.findAllByRole('heading', { name: /Coming up|2026/ });
    expect(headings.map(({ children }) => children[0])).toEqual([
      'Coming up',
      'December 2026',
      'November 2026',
    ]);
  });

  test.each([
    ['2027-02-21', 'Passport, 42 days left, •••• 4821 · 21 Feb 2027'],
    ['2027-01-09', 'Passport, Expired, •••• 4821 · 9 Jan 2027'],
  ])('a document that expires on %s is flagged', async (expiresAt, expectedLabel) => {
    await saveDocument(context.db, SELF, { label: 'Passport', last4: '4821', expiresAt });

    await openTab(context, 'Timeline');

    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  test('a filter chip hides the other kinds', async () => {
    await seedBrandRecord(context);
    await seedStyleRecord(context);
    await openTab(context, 'Timeline');

    await press('Styling', 'radio');

    expect(await findButton('Haircut, 5 Dec')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Nike/ })).toBeNull();
  });

  test('a row opens its editor and shows the saved change', async () => {
    await seedBrandRecord(context);
    await openTab(context, 'Timeline');

    await press(/^Nike/);
    await enterText('Size', '40');
    await saveEditor();

    expect(await findButton('Nike, 40, Just right · Today')).toBeOnTheScreen();
  });

  test('a measurement row opens that day’s value, not the current one', async () => {
    await seedMeasurement(context, { value: 240, measuredAt: '2026-07-01' });
    await seedMeasurement(context, { value: 245, measuredAt: '2026-11-03' });
    await openTab(context, 'Timeline');

    await press('Foot length, 240 mm, 1 Jul');

    expect(await screen.findByDisplayValue('240')).toBeOnTheScreen();
  });

  test('a long press copies the value', async () => {
    await seedMeasurement(context);
    await openTab(context, 'Timeline');

    await longPress(/^Foot length/);

    expect(await getStringAsync()).toBe('245 mm');
  });

  test('a long press copies a document', async () => {
    await saveDocument(context.db, SELF, {
      label: 'Passport',
      last4: '4821',
      expiresAt: '2029-02-21',
    });
    await openTab(context, 'Timeline');

    await longPress(/^Passport/);

    expect(await getStringAsync()).toMatch(/^Passport · •••• 4821 · .*21 Feb 2029$/);
  });

  test('a sensitive value is not rendered', async () => {
    await seedMeasurement(context, { sensitive: true });

    await openTab(context, 'Timeline');

    expect(await findButton('Foot length, hidden, 3 Nov')).toBeOnTheScreen();
    expect(screen.queryByText(/245/)).toBeNull();
  });

  test('the next page is read at the end of the list', async () => {
    await seedHistory(context.db, 200);
    await openTab(context, 'Timeline');
    const heading = await screen.findByText('December 2026');
    const statementSpy = jest.spyOn(context.connection, 'getAllAsync');

    await act(async () => fireEvent(heading, 'endReached'));

    expect(statementSpy).toHaveBeenCalledWith(
      expect.stringContaining('"brandRecords"'),
      expect.arrayContaining([expect.stringMatching(/^2026-12-/)]),
    );
  });

  test('a failed read can be retried', async () => {
    silenceErrorLog();
    await seedBrandRecord(context);
    await renderApp(context);
    const restoreStatements = failStatements(context, /"documents"/);
    await press('Timeline', 'tab');
    await screen.findByText('This couldn’t be loaded');

    restoreStatements();
    await press('Retry');

    expect(await findButton(/^Nike/)).toBeOnTheScreen();
  });
});

describe('adding from the timeline', () => {
  test('the empty state of a filter adds a record of its kind', async () => {
    await openTab(context, 'Timeline');
    await press('Bought', 'radio');

    await press('Add a brand record');

    expect(await screen.findByRole('heading', { name: 'New brand record' })).toBeOnTheScreen();
  });

  test('a new measurement appears in the list', async () => {
    await openTab(context, 'Timeline');

    await press('Add a record');
    await press(/^Measurement/);
    await press('Waist');
    await enterText(/^Waist/, '71');
    await saveEditor();

    expect(await findButton('Waist, 71 cm, Today')).toBeOnTheScreen();
  });

  test('a detail that has a value opens that value', async () => {
    await saveDetail(context.db, SELF, { key: 'phone', value: '+44 7700 900142' });
    await openTab(context, 'Timeline');

    await press('Add a record');
    await press(/^Detail/);
    await press('Phone');

    expect(await screen.findByDisplayValue('+44 7700 900142')).toBeOnTheScreen();
  });

  test('a styling record at the free limit opens the Paywall', async () => {
    await seedStyleRecords(context, FREE_RECORD_LIMIT);
    await openTab(context, 'Timeline');

    await press('Add a record');
    await press(/^Styling record/);

    expect(await screen.findByText(/used all 10 free styling records/)).toBeOnTheScreen();
  });
});
