import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/services/device/unavailable-billing';
import { hasPremium } from '@/services/entitlements';
import { silenceErrorLog } from '@/tests/support/error-log';
import { findPremiumRow, setBillingBehaviour } from '@/tests/support/premium-actions';
import { openSettings, press, pressTwice } from '@/tests/support/render-app';
import {
  createPremiumContext,
  createTestContext,
  failStatements,
  type TestContext,
} from '@/tests/support/test-context';

async function openPaywall(seededContext?: TestContext) {
  const context = await openSettings(seededContext);
  await press(/^Free plan/);
  return context;
}

async function startSlowPurchase() {
  const context = await openPaywall();
  await screen.findByText('Start free month');
  await setBillingBehaviour(context, 'delay');
  await press('Start free month');
  return context;
}

describe('plans', () => {
  test('the monthly plan is selected', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', { name: /^Monthly.*\$1\.99/ })).toBeChecked();
  });

  test('the trial and renewal terms are shown', async () => {
    await openPaywall();

    expect(
      await screen.findByText(/^Free for a month, then .*1\.99 a month until/),
    ).toBeOnTheScreen();
  });

  test('a slow store shows progress', async () => {
    const context = await createTestContext();
    context.billing.setBehaviour('delay');

    await openPaywall(context);

    expect(await screen.findByText('Loading plans…')).toBeOnTheScreen();
  });

  test('Cancel leaves a slow store', async () => {
    const context = await createTestContext();
    context.billing.setBehaviour('delay');
    await openPaywall(context);
    await screen.findByText('Loading plans…');

    await press('Cancel');

    expect(await screen.findByRole('button', { name: /^Free plan/ })).toBeOnTheScreen();
  });

  test('offline, Retry loads the plans once the network is back', async () => {
    silenceErrorLog();
    const context = await createTestContext();
    context.billing.setBehaviour('networkError');
    await openPaywall(context);
    await screen.findByText('You seem to be offline');

    await setBillingBehaviour(context, 'succeed');
    await press('Retry');

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeOnTheScreen();
  });

  test('the release Billing reports the store as unavailable and offers no purchase', async () => {
    silenceErrorLog();
    const context = await createTestContext();
    Object.assign(context.billing, unavailableBilling);

    await openPaywall(context);

    expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a subscriber sees the subscription instead', async () => {
    await openSettings(await createPremiumContext());

    await press(/^Premium/);

    expect(await screen.findByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('purchase', () => {
  test('buys the selected plan and returns to the previous screen', async () => {
    await openPaywall();

    await press(/^Yearly/, 'radio');
    await press('Subscribe');

    expect(await findPremiumRow()).toHaveTextContent(/Renews 10 Jan 2028/);
  });

  test('a double tap sends one request', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');

    await pressTwice('Start free month');

    await findPremiumRow();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['networkError', /couldn’t be reached/],
    ['refuse', /didn’t accept that/],
    ['unavailable', /isn’t available/],
  ] as const)('%s shows a message and grants nothing', async (behaviour, message) => {
    const context = await startSlowPurchase();

    await setBillingBehaviour(context, behaviour);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await hasPremium(context.db)).toBe(false);
  });

  test('a purchase that the store has not confirmed says so', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase').mockResolvedValue({ premiumActive: false, expiresAt: null });

    await press('Start free month');

    expect(await screen.findByText(/hasn’t confirmed this yet/)).toBeOnTheScreen();
  });

  test('a purchase that cannot be cached points to Restore', async () => {
    silenceErrorLog();
    const context = await openPaywall();
    failStatements(context, /into "entitlement"/);

    await press('Start free month');

    expect(await screen.findByText(/If you were charged, tap Restore/)).toBeOnTheScreen();
  });

  test('Cancel stops waiting and enables the button again', async () => {
    await startSlowPurchase();

    await press('Cancel');

    expect(screen.queryByText('Waiting for the store…')).toBeNull();
    expect(screen.getByRole('button', { name: 'Start free month' })).toBeEnabled();
  });

  test.each(['Cancel', 'Close'])('one that completes after %s is honoured', async (buttonName) => {
    const context = await startSlowPurchase();
    await press(buttonName);

    await setBillingBehaviour(context, 'succeed');

    expect(await findPremiumRow()).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('brings back an earlier subscription', async () => {
    const { billing } = await openPaywall();
    billing.restorablePlanId = 'yearly';

    await press('Restore purchases');

    expect(await findPremiumRow()).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore purchases');

    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
  });
});
