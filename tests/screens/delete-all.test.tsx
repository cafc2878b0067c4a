import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { countRecords, hasPremium } from '@/services/entitlements';
import { silenceErrorLog } from '@/tests/support/error-log';
import {
  enterText,
  findButton,
  openSettings,
  press,
  pressTwice,
  renderApp,
} from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import {
  createTestContext,
  failStatements,
  grantPremium,
  type TestContext,
} from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('delete all', () => {
  beforeEach(() => seedBrandRecord(context));

  async function confirmDeletion() {
    await enterText('Type DELETE to confirm', ' delete ');
    await press('Delete everything');
  }

  test('the button is disabled until the confirm word is complete', async () => {
    await openSettings(context, /^Delete all data/);

    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('a cancelled prompt deletes nothing', async () => {
    await openSettings(context, /^Delete all data/);
    context.authenticator.setResult('cancelled');

    await confirmDeletion();

    expect(await countRecords(context.db, 'brandRecords')).toBe(1);
  });

  test('a double tap deletes once', async () => {
    await openSettings(context, /^Delete all data/);
    await enterText('Type DELETE to confirm', 'DELETE');

    await pressTwice('Delete everything');

    await screen.findByText('Everything was deleted');
    expect(context.photoStore.cacheClearCount).toBe(1);
  });

  test('the search text does not survive', async () => {
    await renderApp(context);
    await press('Search', 'tab');
    fireEvent.changeText(await screen.findByPlaceholderText(/^Search/), 'Nike');
    await press('Settings', 'tab');
    await press(/^Delete all data/);

    await confirmDeletion();

    await screen.findByText('Everything was deleted');
    await press('Search', 'tab');
    expect(await screen.findByPlaceholderText(/^Search/)).toHaveDisplayValue('');
  });

  test('Premium returns without a restart', async () => {
    await grantPremium(context);
    await openSettings(context, /^Delete all data/);

    await confirmDeletion();

    await screen.findByText('Everything was deleted');
    await waitFor(async () => expect(await hasPremium(context.db)).toBe(true));
  });

  test('a failed step names what is left', async () => {
    silenceErrorLog();
    await openSettings(context, /^Delete all data/);

    failStatements(context, /delete from "brandRecords"/);
    await confirmDeletion();

    expect(await screen.findByText('Your sizes, records and details')).toBeOnTheScreen();
  });

  test('a failed step is reported once', async () => {
    silenceErrorLog();
    await openSettings(context, /^Delete all data/);

    failStatements(context, /delete from "brandRecords"/);
    await confirmDeletion();
    await findButton('Retry');

    expect(screen.getAllByText('Some things couldn’t be deleted')).toHaveLength(1);
  });

  test('a failed step can be repeated', async () => {
    silenceErrorLog();
    await openSettings(context, /^Delete all data/);

    const restoreStatements = failStatements(context, /delete from "brandRecords"/);
    await confirmDeletion();
    await findButton('Retry');

    restoreStatements();
    await press('Retry');

    expect(await screen.findByText('Everything was deleted')).toBeOnTheScreen();
    expect(await countRecords(context.db, 'brandRecords')).toBe(0);
  });
});
