import { createFakeBilling } from '@/dev/billing.fake';

test('succeed: a purchase grants Premium for the length of the plan', async () => {
  const billing = createFakeBilling();

  const entitlement = await billing.purchase('yearly');

  expect(entitlement).toEqual({
    premiumActive: true,
    expiresAt: expect.stringMatching(/^2028-01/),
  });
});

test('delay: a call stays pending until another behaviour is set', async () => {
  const billing = createFakeBilling();
  billing.setBehaviour('delay');
  const onResolved = jest.fn();

  const purchase = billing.purchase('monthly').then(onResolved);
  await new Promise((resolve) => setImmediate(resolve));
  expect(onResolved).not.toHaveBeenCalled();
  billing.setBehaviour('succeed');
  await purchase;

  expect(onResolved).toHaveBeenCalledWith(expect.objectContaining({ premiumActive: true }));
});

test.each([
  ['networkError', 'network'],
  ['refuse', 'refused'],
  ['unavailable', 'unavailable'],
] as const)('%s: a purchase rejects as %s and grants nothing', async (behaviour, failure) => {
  const billing = createFakeBilling();
  billing.setBehaviour(behaviour);

  await expect(billing.purchase('monthly')).rejects.toMatchObject({ failure });

  expect(billing.entitlement.premiumActive).toBe(false);
});

test('refuse: the plans still load', async () => {
  const billing = createFakeBilling();
  billing.setBehaviour('refuse');

  expect(await billing.getPlans()).toHaveLength(2);
});

test('expire: the subscription ends and cannot be restored', async () => {
  const billing = createFakeBilling();
  billing.restorablePlanId = 'monthly';
  await billing.restore();

  billing.expire();

  expect(await billing.restore()).toMatchObject({ premiumActive: false });
});
