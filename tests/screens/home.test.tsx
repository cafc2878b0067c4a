import { screen } from '@testing-library/react-native';

import { BUILT_IN_SCENARIO_IDS } from '@/constants/scenarios';
import { saveDocument } from '@/services/profile-entries';
import { saveScenarioLayout } from '@/services/scenarios';
import { SELF } from '@/tests/support/builders';
import { silenceErrorLog } from '@/tests/support/error-log';
import { findButton, press, renderApp } from '@/tests/support/render-app';
import { createTestContext, type TestContext } from '@/tests/support/test-context';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function seedDocuments(expiryDates: Record<string, string>) {
  for (const [label, expiresAt] of Object.entries(expiryDates)) {
    await saveDocument(context.db, SELF, { label, expiresAt });
  }
}

describe('three flagged documents', () => {
  beforeEach(() =>
    seedDocuments({ Licence: '2027-03-06', Visa: '2027-01-15', Permit: '2027-02-19' }),
  );

  test('the two that expire first are shown', async () => {
    await renderApp(context);

    expect(await findButton('5 days left')).toBeOnTheScreen();
    expect(await findButton('40 days left')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Licence/ })).toBeNull();
  });

  test('the last row leads to the third', async () => {
    await renderApp(context);

    await press('1 more document needs attention');

    expect(await findButton(/^Licence/)).toBeOnTheScreen();
  });
});

test('the travel tile shows the next expiry, not an expired document', async () => {
  await seedDocuments({ Visa: '2020-01-15', Passport: '2029-02-21' });

  await renderApp(context);

  expect(await findButton(/^Travelling abroad, Passport/)).toBeOnTheScreen();
});

test('with every scenario hidden, the empty state opens the manager', async () => {
  // The test renderer has no native view tags, so Reanimated warns about the manager's scroll view.
  silenceErrorLog();
  await saveScenarioLayout(
    context.db,
    BUILT_IN_SCENARIO_IDS.map((id) => ({ id, hidden: true })),
  );
  await renderApp(context);
  await screen.findByText('Every scenario is hidden');

  await press('Choose scenarios');

  expect(await screen.findByText('Buying shoes')).toBeOnTheScreen();
});
