import { screen } from '@testing-library/react-native';

import { findPremiumRow, setBillingBehaviour } from '@/tests/support/premium-actions';
import { openSettings, renderApp, spendTimeInBackground } from '@/tests/support/render-app';
import { seedBrandRecord } from '@/tests/support/seed';
import { createPremiumContext, createTestContext } from '@/tests/support/test-context';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('Settings', () => {
  test('shows the usage of the free plan', async () => {
    const context = await createTestContext();
    await seedBrandRecord(context);

    await openSettings(context);

    expect(await screen.findByText('1 of 10 brand · 0 of 10 styling records')).toBeOnTheScreen();
  });

  test('shows the renewal date of a subscription', async () => {
    await openSettings(await createPremiumContext());

    expect(await findPremiumRow()).toHaveTextContent(/Renews 10 Feb 2027/);
  });
});

describe('refresh', () => {
  test('a subscription is found at launch', async () => {
    const context = await createTestContext();
    context.billing.subscribe();

    await openSettings(context);

    expect(await findPremiumRow()).toBeOnTheScreen();
  });

  test('an expiry is found on return to the foreground', async () => {
    const { billing } = await openSettings(await createPremiumContext());
    billing.expire();

    await spendTimeInBackground(DAY_MS);

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test('offline, Premium lasts within seven days', async () => {
    const context = await openSettings(await createPremiumContext());
    await setBillingBehaviour(context, 'networkError');

    await spendTimeInBackground(6.9 * DAY_MS);

    expect(await findPremiumRow()).toBeOnTheScreen();
  });

  test.each(['networkError', 'delay'] as const)(
    'with %s, Premium ends after seven days',
    async (behaviour) => {
      const context = await openSettings(await createPremiumContext());
      await setBillingBehaviour(context, behaviour);

      await spendTimeInBackground(7.1 * DAY_MS);

      expect(await screen.findByText('Go online to confirm your Premium')).toBeOnTheScreen();
    },
  );

  test('an unchanged entitlement makes no screen read again', async () => {
    const { connection } = await renderApp(await createPremiumContext());
    const runStatement = jest.spyOn(connection, 'getAllAsync');

    await spendTimeInBackground(1000);

    const statements = runStatement.mock.calls.map(([sql]) => sql);
    expect(statements).toContainEqual(expect.stringContaining('into "entitlement"'));
    expect(statements.filter((sql) => !sql.includes('"entitlement"'))).toEqual([]);
  });
});
