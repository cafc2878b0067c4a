import type { Entitlement } from '@/services/app-services';
import { listPlans, purchasePlan, refreshEntitlement, restorePurchases } from '@/services/billing';
import { getCachedEntitlement, hasPremium } from '@/services/entitlements';
import { createTestContext, grantPremium, type TestContext } from '@/tests/support/test-context';

const DAY_MS = 24 * 60 * 60 * 1000;

function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Keeps the next call pending. The returned function answers it with the free tier. */
function deferFreeAnswer({ billing }: TestContext, method: 'getEntitlement' | 'restore') {
  let resolveAnswer: (entitlement: Entitlement) => void;
  const answer = new Promise<Entitlement>((resolve) => (resolveAnswer = resolve));
  jest.spyOn(billing, method).mockReturnValueOnce(answer);
  return () => resolveAnswer({ premiumActive: false, expiresAt: null });
}

describe('refreshEntitlement', () => {
  test('caches a lapse and reports the change', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    context.billing.expire();

    expect(await refreshEntitlement(context)).toBe(true);
    expect(await hasPremium(context.db)).toBe(false);
  });

  test('reports no change on a fresh free install', async () => {
    expect(await refreshEntitlement(await createTestContext())).toBe(false);
  });

  test('restarts the seven days without reporting a change', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    advanceClock(6 * DAY_MS);

    const hasChanged = await refreshEntitlement(context);
    advanceClock(6 * DAY_MS);

    expect(hasChanged).toBe(false);
    expect(await hasPremium(context.db)).toBe(true);
  });

  test('reports a change when it confirms a cache older than seven days', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    advanceClock(8 * DAY_MS);

    expect(await refreshEntitlement(context)).toBe(true);
  });

  test('leaves the cache as it is when the call fails', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    const cached = await getCachedEntitlement(context.db);
    context.billing.setBehaviour('networkError');

    await expect(refreshEntitlement(context)).rejects.toMatchObject({ failure: 'network' });

    expect(await getCachedEntitlement(context.db)).toEqual(cached);
  });

  test('still writes after the clock is set back', async () => {
    const context = await createTestContext();
    await grantPremium(context);
    context.billing.expire();
    advanceClock(-DAY_MS);

    await refreshEntitlement(context);

    expect(await hasPremium(context.db)).toBe(false);
  });
});

test.each([
  ['getEntitlement', refreshEntitlement],
  ['restore', restorePurchases],
] as const)('a slow %s call does not overwrite a later purchase', async (method, sendRequest) => {
  const context = await createTestContext();
  const answerAsFree = deferFreeAnswer(context, method);
  const slowRequest = sendRequest(context);
  advanceClock(1000);

  await purchasePlan(context, 'monthly');
  answerAsFree();
  await slowRequest;

  expect(await hasPremium(context.db)).toBe(true);
});

test('a refresh that starts during a purchase does not overwrite it', async () => {
  const context = await createTestContext();
  context.billing.setBehaviour('delay');
  const purchase = purchasePlan(context, 'monthly');
  advanceClock(1000);
  const answerAsFree = deferFreeAnswer(context, 'getEntitlement');
  const refresh = refreshEntitlement(context);
  advanceClock(1000);

  context.billing.setBehaviour('succeed');
  await purchase;
  answerAsFree();
  await refresh;

  expect(await hasPremium(context.db)).toBe(true);
});

test('a store without plans counts as unavailable', async () => {
  const context = await createTestContext();
  jest.spyOn(context.billing, 'getPlans').mockResolvedValue([]);

  await expect(listPlans(context)).rejects.toMatchObject({ failure: 'unavailable' });
});
